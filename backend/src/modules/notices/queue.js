import {
  DAY,
  REMINDER_KINDS,
  TOGGLE_OF_KIND,
  cancelNotice,
  completionTimeOf,
  finishTimeOf,
  movesMeeting,
  remindersOf,
  takeDownNotice,
  toMillis,
} from "#rules";
import { afterCommit, insertAll } from "../../lib/database/index.js";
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
const isUntold = (row) => !row.acknowledged && isUnsent(row);

const ridersOf = (trx, ride) =>
  trx("users")
    .join("rsvps", "rsvps.userId", "users.id")
    .where({ rideId: ride.id, state: "going" })
    .select("users.*");

/** Later news takes on whatever the notice that it replaces still owed the rider. */
function absorbing(row, earlier) {
  if (!earlier || !isUnsent(earlier)) return row;
  return {
    ...row,
    mailAlways: row.mailAlways || Boolean(earlier.mailAlways),
    ...((isUntold(earlier) || earlier.mailAlways) && {
      mailAt: Math.min(row.mailAt, earlier.mailAt),
      untoldSince: earlier.untoldSince ?? earlier.sendAt,
    }),
  };
}

export const USES = ["sockets", "clock"];

/**
 * Records who is owed news of each event, inside the event's own transaction.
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
      untoldSince: sendAt,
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

  async function tellChange(trx, riders, ride, change) {
    const pending = () =>
      trx("notices").where({ rideId: ride.id, kind: "change" });
    const replaced = await pending();
    await pending().delete();
    const earlier = new Map(replaced.map((row) => [row.userId, row]));
    const rows = newsRows(riders, ride, {
      kind: "change",
      mailAlways: movesMeeting(change),
      untoldSince: toMillis(change.at),
    });
    await insertAll(
      trx,
      "notices",
      rows.map((row) => absorbing(row, earlier.get(row.userId))),
    );
  }

  /** The end of a ride absorbs all other news of it. With no `wording`, nobody is told. */
  async function callOff(trx, ride, wording) {
    await trx("notices").where({ rideId: ride.id }).delete();
    if (!wording) return;
    const riders = await ridersOf(trx, ride);
    const wouldHaveEnded = Math.max(finishTimeOf(ride), completionTimeOf(ride));
    const rows = newsRows(riders, ride, {
      kind: "cancel",
      mailAlways: true,
      wording: JSON.stringify(wording),
      expiresAt: Math.min(clock.now() + NOTICE_LIFE_MS, wouldHaveEnded),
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
      const join = { kind: "join", aboutUserId: rider.id };
      const organizer = await trx("users").where({ id: ride.organizerId });
      await trx("notices")
        .where({ rideId: ride.id, ...join })
        .delete();
      await insertAll(trx, "notices", newsRows(organizer, ride, join));
      emitSync(trx, organizer);
    },

    /** Resolves to whether their join was dropped before the organizer heard of it. */
    async riderLeft(trx, rideId, userId) {
      await trx("notices").where({ rideId, userId }).delete();
      emitSync(trx, [{ id: userId }]);
      const dropped = await trx("notices")
        .where({ rideId, aboutUserId: userId, acknowledged: false })
        .whereNotNull("mailAt")
        .delete();
      return dropped > 0;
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

    rideCanceled: (trx, ride) => callOff(trx, ride, cancelNotice(ride)),

    /** Called just before a ride is removed. `announce` tells its riders so. */
    rideRemoved: (trx, ride, { announce }) =>
      callOff(
        trx,
        { ...ride, shareSlug: null },
        announce && takeDownNotice(ride),
      ),

    async forgetUser(trx, userId) {
      await trx("notices").where({ userId }).delete();
      await trx("notices").where({ aboutUserId: userId }).delete();
    },
  };
}
