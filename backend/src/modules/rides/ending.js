import { closingTimeOf, rideStatus, whyNotCancel } from "#rules";
import { transact } from "../../lib/database/index.js";
import erased from "./erasure.js";
import withLockedRide from "./locked.js";
import { lockRides, recount, updateCard, updateDetails } from "./store.js";

/** The ways a ride is called off: by its organizer, their leaving, or the operator. */
export default function createEnding(deps) {
  const { db, clock, places, noticeQueue, viewOf, emitRideChanged } = deps;
  const isScheduled = (ride) => rideStatus(ride, clock.now()) === "scheduled";

  /** Tells the riders, and gives the canceled record for the caller to store. */
  async function callOff(trx, before, reason) {
    const now = clock.now();
    const ride = {
      ...before,
      revision: before.revision + 1,
      updatedAt: now,
      canceledAt: now,
      cancelReason: reason || null,
    };
    await noticeQueue.rideCanceled(trx, viewOf(ride));
    return ride;
  }

  async function remove(trx, ride, { announce }) {
    await noticeQueue.rideRemoved(trx, viewOf(ride), { announce });
    await trx("rides").where({ id: ride.id }).delete();
    emitRideChanged(trx, ride.id);
  }

  async function erase(trx, before) {
    const town = places.settlementAt(before.plan.points[0]);
    const ride = erased(before, town, clock.now());
    await updateCard(trx, ride);
    await updateDetails(trx, ride);
    emitRideChanged(trx, ride.id);
  }

  return {
    remove,

    cancel: (id, userId, reason) =>
      withLockedRide(
        deps,
        { id, userId, whyNot: whyNotCancel },
        async (trx, ride) => {
          await updateCard(trx, await callOff(trx, ride, reason));
          emitRideChanged(trx, id);
        },
      ),

    /** Removes a ride, and tells its riders if it was still on. */
    takeDown: (id) =>
      transact(db, async (trx) => {
        for (const ride of await lockRides(trx, { id })) {
          await remove(trx, ride, { announce: isScheduled(ride) });
        }
      }),

    /**
     * Removes a user's RSVPs, cancels their scheduled rides, and leaves of all
     * their rides only the dates, states and figures. Resolves to when the last
     * ride on their page would have been over, or 0.
     */
    async withdrawUser(trx, userId) {
      const theirs = trx("rides")
        .select("id")
        .where({ organizerId: userId })
        .unionAll(trx("rsvps").select("rideId").where({ userId }));
      const rides = await lockRides(trx, (all) => all.whereIn("id", theirs));
      await trx("rsvps").where({ userId }).delete();
      let listedUntil = 0;
      for (const ride of rides) {
        if (ride.organizerId !== userId) {
          await recount(trx, ride.id);
          await noticeQueue.riderLeft(trx, viewOf(ride), userId);
          emitRideChanged(trx, ride.id);
          continue;
        }
        if (ride.audience !== "link") {
          listedUntil = Math.max(listedUntil, closingTimeOf(viewOf(ride)));
        }
        await erase(trx, isScheduled(ride) ? await callOff(trx, ride) : ride);
      }
      return listedUntil;
    },
  };
}
