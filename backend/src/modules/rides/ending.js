import { rideStatus, whyNotCancel } from "#rules";
import { transact } from "../../lib/database/index.js";
import withLockedRide from "./locked.js";
import { lockRides, recount, updateCard } from "./store.js";

/** The ways a ride is called off: by its organizer, their leaving, or the operator. */
export default function createEnding(deps) {
  const { db, clock, notices, viewOf, ringRide } = deps;
  const isScheduled = (ride) => rideStatus(ride, clock.now()) === "scheduled";

  async function callOff(trx, before, reason) {
    const now = clock.now();
    const ride = {
      ...before,
      revision: before.revision + 1,
      updatedAt: now,
      canceledAt: now,
      cancelReason: reason || null,
    };
    await updateCard(trx, ride);
    await notices.rideCanceled(trx, viewOf(ride));
    ringRide(trx, ride.id);
  }

  async function erase(trx, ride, { announce }) {
    await notices.rideRemoved(trx, viewOf(ride), { announce });
    await trx("rides").where({ id: ride.id }).delete();
    ringRide(trx, ride.id);
  }

  return {
    erase,

    cancel: (id, userId, reason) =>
      withLockedRide(deps, { id, userId, whyNot: whyNotCancel }, (trx, ride) =>
        callOff(trx, ride, reason),
      ),

    /** Erases a ride, and tells its riders if it was still on. */
    takeDown: (id) =>
      transact(db, async (trx) => {
        for (const ride of await lockRides(trx, { id })) {
          await erase(trx, ride, { announce: isScheduled(ride) });
        }
      }),

    /** Cancels a user's scheduled rides and removes their RSVPs. */
    async withdrawUser(trx, userId) {
      const theirs = trx("rides")
        .select("id")
        .where({ organizerId: userId })
        .unionAll(trx("rsvps").select("rideId").where({ userId }));
      const rides = await lockRides(trx, (all) => all.whereIn("id", theirs));
      await trx("rsvps").where({ userId }).delete();
      for (const ride of rides) {
        if (ride.organizerId !== userId) {
          await recount(trx, ride.id);
          ringRide(trx, ride.id);
        } else if (isScheduled(ride)) {
          await callOff(trx, ride, "The organizer deleted their account.");
        }
      }
    },
  };
}
