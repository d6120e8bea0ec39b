import pLimit from "p-limit";
import { MESSAGES } from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { emptyLog, prepareRead, transact } from "../../lib/database/index.js";

/** Deletes accounts, and everything that would tell of them afterwards. */
export default function createDeletion(deps) {
  const { db, clock, config, mailer, logger, rides } = deps;
  const keepers = [deps.noticeQueue, deps.pages, deps.savedRoutes];
  const inTurn = pLimit(1);
  let hasTraces = false;

  async function eraseRides(trx, id) {
    await rides.eraseRidesOf(trx, id);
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
        await rides.withdrawUser(trx, id);
        await eraseRides(trx, id);
        for (const keeper of keepers) await keeper.forgetUser(trx, id);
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

    /** Finishes deletions: those in data from an earlier release, and any that a fault cut short. */
    async finishDeletions() {
      const ids = await db("users")
        .whereNotNull("deletedAt")
        .whereNull("erasedAt")
        .pluck("id");
      for (const id of ids) await transact(db, (trx) => eraseRides(trx, id));
      if (ids.length > 0 || hasTraces) await wipeTraces();
    },
  };
}
