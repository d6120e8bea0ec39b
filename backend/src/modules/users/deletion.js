import pLimit from "p-limit";
import { MESSAGES } from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { emptyLog, prepareRead, transact } from "../../lib/database/index.js";
import { isId } from "../../utils/ids.js";

/** Deletes accounts, and everything that would tell of them afterwards. */
export default function createDeletion(deps) {
  const { db, clock, config, mailer, logger, rides } = deps;
  const { noticeQueue, pages, savedRoutes } = deps;
  const inTurn = pLimit(1);
  let hasTraces = false;

  /** Erases all that an account wrote. */
  async function erase(trx, id) {
    const listedUntil = await rides.withdrawUser(trx, id);
    await pages.forgetUser(trx, id, listedUntil);
    await noticeQueue.forgetUser(trx, id);
    await savedRoutes.forgetUser(trx, id);
    const posted = trx("rides").select("id").where({ organizerId: id });
    await trx("reports").whereIn("rideId", posted).delete();
    await trx("users").where({ id }).update({ erasedAt: clock.now() });
  }

  const readUses = prepareRead(db, (arg) => {
    const inTable = (table) =>
      db(table)
        .select("email")
        .where({ email: arg("email") });
    return inTable("users").unionAll(inTable("signInCodes"));
  });
  const isInUse = async (email) =>
    email === config.contactEmail || (await readUses({ email })).length > 0;

  /** What the rows leave behind outside the database's tables. */
  const wipeTraces = () =>
    inTurn(async () => {
      hasTraces = true;
      await mailer.keepOnly?.(isInUse);
      hasTraces = !(await emptyLog(db));
    });

  return {
    async remove(id) {
      await transact(db, async (trx) => {
        const { email } = await lockActiveUser(trx, id);
        await erase(trx, id);
        // Its other open apps then meet a 401, and ask why.
        noticeQueue.emitSync(trx, [{ id }]);
        await trx("sessions").where({ userId: id }).delete();
        // Apple is told later, by tokens that no longer say whose they were.
        const since = clock.now();
        const dueAt = trx.raw("coalesce(??, ?)", ["dueAt", since]);
        await trx("appleGrants")
          .where({ userId: id })
          .update({ userId: null, dueAt, since });
        if (email) await trx("signInCodes").where({ email }).delete();
        await trx("users").where({ id }).update({
          email: null,
          appleSubject: null,
          displayName: MESSAGES.formerRider,
          deletedAt: clock.now(),
        });
      });
      await wipeTraces().catch((error) =>
        logger.warn("Wiping traces was put off", { error: error.message }),
      );
    },

    /** Lets a device that holds an account's drafts learn that they should go. */
    isDeleted: async (id) =>
      isId(id) && Boolean((await db("users").where({ id }).first())?.deletedAt),

    /** Finishes deletions: those in data from an earlier release, and any that a fault cut short. */
    async finishDeletions() {
      const ids = await db("users")
        .whereNotNull("deletedAt")
        .whereNull("erasedAt")
        .pluck("id");
      for (const id of ids) await transact(db, (trx) => erase(trx, id));
      if (ids.length > 0 || hasTraces) await wipeTraces();
    },
  };
}
