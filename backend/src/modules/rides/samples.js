import { check, newRideSchema } from "#rules";
import { transact } from "../../lib/database/index.js";
import { insertRide, lockRides } from "./store.js";
import { SAMPLE_ORGANIZER_ID as organizerId } from "./views.js";

function checked(body) {
  const { value, message } = check(newRideSchema, body);
  if (message) throw new Error(`A sample ride is not valid: ${message}`);
  return value;
}

/** The sample region's rides. Their organizer has no address, so nobody can sign in as it. */
export default function createSamples({ db, clock, building, remove }) {
  const organizer = { id: organizerId, displayName: "Sample organizer" };

  return {
    async replaceSamples(bodies) {
      const rides = [];
      for (const body of bodies) {
        rides.push(await building.newRide(organizerId, checked(body)));
      }
      await transact(db, async (trx) => {
        await trx("users")
          .insert({ ...organizer, createdAt: clock.now() })
          .onConflict("id")
          .merge({ blockedAt: null });
        for (const old of await lockRides(trx, { organizerId })) {
          await remove(trx, old, { announce: false });
        }
        for (const ride of rides) await insertRide(trx, ride);
      });
    },

    async countUpcomingSamples() {
      const [{ count }] = await db("rides")
        .where({ organizerId, canceledAt: null })
        .where("kickoffAt", ">", clock.now())
        .count({ count: "*" });
      return count;
    },
  };
}
