import { rideStatus, whyNotCancel } from "#rules";
import { transact } from "../../lib/database/index.js";
import erased from "./erasure.js";
import withLockedRide from "./locked.js";
import { lockRides, recount, updateCard, updateDetails } from "./store.js";

/** The ways a ride is called off: by its organizer, their leaving, or the operator. */
export default function createEnding(deps) {
  const { db, clock, places, noticeQueue, viewOf, emitRideChanged } = deps;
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
    await noticeQueue.rideCanceled(trx, viewOf(ride));
    emitRideChanged(trx, ride.id);
  }

  async function remove(trx, ride, { announce }) {
    await noticeQueue.rideRemoved(trx, viewOf(ride), { announce });
    await trx("rides").where({ id: ride.id }).delete();
    emitRideChanged(trx, ride.id);
  }

  return {
    remove,

    cancel: (id, userId, reason) =>
      withLockedRide(deps, { id, userId, whyNot: whyNotCancel }, (trx, ride) =>
        callOff(trx, ride, reason),
      ),

    /** Removes a ride, and tells its riders if it was still on. */
    takeDown: (id) =>
      transact(db, async (trx) => {
        for (const ride of await lockRides(trx, { id })) {
          await remove(trx, ride, { announce: isScheduled(ride) });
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
          emitRideChanged(trx, ride.id);
        } else if (isScheduled(ride)) {
          await callOff(trx, ride, "The organizer deleted their account.");
        }
      }
    },

    /** Leaves of a deleted account's rides only their dates, states and figures. */
    async eraseRidesOf(trx, organizerId) {
      for (const before of await lockRides(trx, { organizerId })) {
        const town = places.settlementAt(before.plan.points[0]);
        const ride = erased(before, town, clock.now());
        await updateCard(trx, ride);
        await updateDetails(trx, ride);
        emitRideChanged(trx, ride.id);
      }
    },
  };
}
