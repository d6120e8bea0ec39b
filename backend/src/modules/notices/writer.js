import {
  DAY,
  REMINDER_KINDS,
  TOGGLE_OF_KIND,
  cancelNotice,
  changeNotice,
  joinNotice,
  reminderNotice,
  remindersOf,
  takeDownNotice,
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

const remindersFor = (trx, where) =>
  trx("notices").where(where).whereIn("kind", REMINDER_KINDS);

const ridersOf = (trx, ride) =>
  trx("users")
    .join("rsvps", "rsvps.userId", "users.id")
    .where({ rideId: ride.id, state: "going" })
    .select("users.*");

/**
 * Writes what each event means for riders, inside the event's own transaction.
 * Each `ride` is a card, as it stands after the event.
 */
export default function createWriter({ rings, clock }) {
  const ring = (trx, userIds) =>
    afterCommit(trx, () => userIds.forEach(rings.user));
  const ringAll = (trx, users) =>
    ring(
      trx,
      users.map((user) => user.id),
    );

  function tell(trx, users, ride, { mailAlways = false, ...notice }) {
    const sendAt = clock.now();
    const fields = {
      ...notice,
      sendAt,
      expiresAt: sendAt + NOTICE_LIFE_MS,
      mailAlways,
      mailAt: mailAlways ? sendAt : sendAt + MAIL_AFTER_MS,
    };
    const rows = users
      .filter((user) => user[TOGGLE_OF_KIND[notice.kind]])
      .map((user) => rowOf(ride, user.id, fields));
    return insertAll(trx, "notices", rows);
  }

  function remind(trx, users, ride) {
    const text = reminderNotice(ride);
    const rows = remindersOf(ride.kickoffAt, clock.now()).flatMap((times) =>
      users.map((user) =>
        rowOf(ride, user.id, { ...times, ...text, mailAt: times.sendAt }),
      ),
    );
    return insertAll(trx, "notices", rows);
  }

  async function callOff(trx, ride, text) {
    const riders = await ridersOf(trx, ride);
    await remindersFor(trx, { rideId: ride.id }).delete();
    await tell(trx, riders, ride, {
      kind: "cancel",
      mailAlways: true,
      ...text,
    });
    ringAll(trx, riders);
  }

  return {
    /** Tells users' open apps to sync, once the transaction has committed. */
    ring,

    async riderJoined(trx, ride, rider, { isNews }) {
      await remind(trx, [rider], ride);
      ringAll(trx, [rider]);
      if (!isNews) return;
      const organizer = await trx("users").where({ id: ride.organizerId });
      await tell(trx, organizer, ride, {
        kind: "join",
        aboutUserId: rider.id,
        ...joinNotice(ride, rider.displayName),
      });
      ringAll(trx, organizer);
    },

    async riderLeft(trx, rideId, userId) {
      await remindersFor(trx, { rideId, userId }).delete();
      ring(trx, [userId]);
    },

    /** `change` is null for an edit that riders need not be told of. */
    async rideEdited(trx, ride, change) {
      const riders = await ridersOf(trx, ride);
      const reminders = remindersFor(trx, { rideId: ride.id });
      const mailAlways = Boolean(change?.kickoffWas);
      if (mailAlways) {
        await reminders.delete();
        await remind(trx, riders, ride);
      } else {
        await reminders.update(reminderNotice(ride));
      }
      if (change) {
        const text = changeNotice(ride, change);
        await tell(trx, riders, ride, { kind: "change", mailAlways, ...text });
      }
      ringAll(trx, riders);
    },

    rideCanceled: (trx, ride) => callOff(trx, ride, cancelNotice(ride)),

    /** Called just before a ride is erased. `announce` tells its riders so. */
    async rideRemoved(trx, ride, { announce }) {
      await trx("notices").where({ rideId: ride.id }).delete();
      if (!announce) return;
      await callOff(trx, { ...ride, shareSlug: null }, takeDownNotice(ride));
    },

    async forgetUser(trx, userId) {
      await trx("notices").where({ userId }).delete();
      await trx("notices").where({ aboutUserId: userId }).delete();
    },
  };
}
