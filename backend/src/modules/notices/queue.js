import {
  DAY,
  REMINDER_KINDS,
  TOGGLE_OF_KIND,
  closingTimeOf,
  movesMeeting,
  remindersOf,
  takeDownNotice,
  withChange,
} from "#rules";
import { afterCommit, insertAll, itemsOf } from "../../lib/database/index.js";
import { newId } from "../../utils/ids.js";

const MAIL_AFTER_MS = 30_000;
const NOTICE_LIFE_MS = 7 * DAY;

const rowOf = (ride, userId, fields) => ({
  id: newId(),
  userId,
  rideId: ride.id,
  shareSlug: ride.shareSlug,
  ...fields,
});

const isUnsent = (row) => row.mailAt !== null;
const isUntold = (row) => !row.acknowledged && !row.mailed;

/** What a join's or a change's row has to tell: `{riderIds}`, or rules' `UntoldChanges`. */
export const newsIn = (row) => JSON.parse(row.news);

const ridersOf = (trx, ride) =>
  trx("users")
    .join("rsvps", "rsvps.userId", "users.id")
    .where({ rideId: ride.id, state: "going" })
    .select("users.*");

/** A notice that takes in an untold one is mailed as soon, and as surely, as that would have been. */
const mailedLike = (row, untold) =>
  untold && isUnsent(untold)
    ? {
        ...row,
        mailAlways: row.mailAlways || Boolean(untold.mailAlways),
        mailAt: Math.min(row.mailAt, untold.mailAt),
      }
    : row;

export const USES = ["sockets", "clock"];

/**
 * Records who is owed news of each event, inside the event's own transaction.
 * Of each ride a rider has one notice of joins and one of changes, which gather
 * until a device shows them or a mail is sent.
 * A row is worded when it is sent, unless its ride may be gone by then. Each
 * `ride` is the API's, as it stands after the event.
 */
export default function createNoticeQueue({ sockets, clock }) {
  const emitSync = (trx, users) =>
    afterCommit(trx, () => users.forEach(({ id }) => sockets.emitSync(id)));

  function newsRows(users, ride, { mailAlways = false, ...notice }) {
    const sendAt = clock.now();
    const fields = {
      sendAt,
      expiresAt: sendAt + NOTICE_LIFE_MS,
      mailAlways,
      mailAt: mailAlways ? sendAt : sendAt + MAIL_AFTER_MS,
      ...notice,
    };
    return users
      .filter((user) => user[TOGGLE_OF_KIND[notice.kind]])
      .map((user) => rowOf(ride, user.id, fields));
  }

  function remind(trx, users, ride) {
    const rows = remindersOf(ride.kickoffAt, clock.now()).flatMap((times) =>
      users.map((user) =>
        rowOf(ride, user.id, { ...times, mailAt: times.sendAt }),
      ),
    );
    return insertAll(trx, "notices", rows);
  }

  /** Puts `rows` in place of `earlier` ones. `gather` adds the event to what a user is yet to be told. */
  async function replace(trx, earlier, rows, gather) {
    const untoldOf = new Map(
      earlier.filter(isUntold).map((row) => [row.userId, row]),
    );
    if (earlier.length > 0) {
      const ids = JSON.stringify(earlier.map(({ id }) => id));
      await trx("notices").whereIn("id", itemsOf(trx, ids)).delete();
    }
    const gathered = rows.map((row) => {
      const untold = untoldOf.get(row.userId);
      const news = JSON.stringify(gather(untold && newsIn(untold)));
      return { ...mailedLike(row, untold), news };
    });
    await insertAll(trx, "notices", gathered);
  }

  async function tellChange(trx, riders, ride, change) {
    const mailAlways = movesMeeting(change);
    // A moved meeting is mailed even once shown, unless this mail is about one too.
    const keepsItsMail = (row) =>
      row.acknowledged && row.mailAlways && isUnsent(row) && !mailAlways;
    const earlier = await trx("notices").where({
      rideId: ride.id,
      kind: "change",
    });
    await replace(
      trx,
      earlier.filter((row) => !keepsItsMail(row)),
      newsRows(riders, ride, { kind: "change", mailAlways }),
      ({ changes = [], messageCount = 0 } = {}) => ({
        changes: withChange(changes, change, ride.notes),
        messageCount: messageCount + (change.message ? 1 : 0),
      }),
    );
  }

  const joinsOf = (trx, ride) =>
    trx("notices").where({
      rideId: ride.id,
      userId: ride.organizerId,
      kind: "join",
    });

  const dropAll = (trx, ride) =>
    trx("notices").where({ rideId: ride.id }).delete();

  /** The end of a ride takes the place of all other news of it. */
  async function callOff(trx, ride, wording) {
    await dropAll(trx, ride);
    emitSync(trx, [{ id: ride.organizerId }]);
    if (ride.goingCount === 0) return;
    const riders = await ridersOf(trx, ride);
    const rows = newsRows(riders, ride, {
      kind: "cancel",
      mailAlways: true,
      wording: wording ? JSON.stringify(wording) : null,
      expiresAt: Math.min(clock.now() + NOTICE_LIFE_MS, closingTimeOf(ride)),
    });
    await insertAll(trx, "notices", rows);
    emitSync(trx, riders);
  }

  return {
    /** Tells users' open apps to sync, once the transaction has committed. */
    emitSync,

    async riderJoined(trx, ride, rider, { isNews }) {
      await remind(trx, [rider], ride);
      emitSync(trx, [rider]);
      if (!isNews) return;
      const organizer = await trx("users").where({ id: ride.organizerId });
      await replace(
        trx,
        await joinsOf(trx, ride),
        newsRows(organizer, ride, { kind: "join" }),
        ({ riderIds = [] } = {}) => ({ riderIds: [...riderIds, rider.id] }),
      );
      emitSync(trx, organizer);
    },

    /** Resolves to whether their join was dropped before the organizer heard of it. */
    async riderLeft(trx, ride, userId) {
      await trx("notices").where({ rideId: ride.id, userId }).delete();
      emitSync(trx, [{ id: userId }]);
      const naming = (await joinsOf(trx, ride)).filter((row) =>
        newsIn(row).riderIds.includes(userId),
      );
      for (const row of naming) {
        const riderIds = newsIn(row).riderIds.filter((id) => id !== userId);
        const stored = trx("notices").where({ id: row.id });
        await (riderIds.length > 0
          ? stored.update({ news: JSON.stringify({ riderIds }) })
          : stored.delete());
      }
      return naming.some(isUntold);
    },

    /** `change` is null for an edit that riders need not be told of. */
    async rideEdited(trx, ride, change) {
      const riders = await ridersOf(trx, ride);
      if (change?.kickoffWas) {
        await trx("notices")
          .where({ rideId: ride.id })
          .whereIn("kind", REMINDER_KINDS)
          .delete();
        await remind(trx, riders, ride);
      }
      if (change) await tellChange(trx, riders, ride, change);
      emitSync(trx, riders);
    },

    rideCanceled: (trx, ride) => callOff(trx, ride),

    /** Called just before a ride is removed. `announce` tells its riders so. */
    rideRemoved: (trx, ride, { announce }) =>
      announce
        ? callOff(trx, { ...ride, shareSlug: null }, takeDownNotice(ride))
        : dropAll(trx, ride),

    /** Drops a user's notices, and others' that may quote them. A cancel's holds no words. */
    async forgetUser(trx, userId) {
      const posted = trx("rides").select("id").where({ organizerId: userId });
      await trx("notices").where({ userId }).delete();
      await trx("notices")
        .whereIn("rideId", posted)
        .whereNot({ kind: "cancel" })
        .delete();
    },
  };
}
