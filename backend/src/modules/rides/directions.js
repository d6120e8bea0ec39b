import { transact } from "../../lib/database/index.js";
import {
  lockRides,
  recordOf,
  selectWholeRides,
  updateCard,
  updateRoute,
} from "./store.js";

/** Gives roads and turns to rides that were stored without them. Their lines never move. */
export default function createDirections({ db, clock, routing, logger }) {
  const store = (record) =>
    transact(db, async (trx) => {
      const [card] = await lockRides(trx, { id: record.id });
      if (card?.revision !== record.revision) return;
      await updateCard(trx, { ...card, route: record.route });
      await updateRoute(trx, record);
    });

  const report = (error) =>
    logger.warn("A ride's directions were put off", { error: error.message });

  /** The record, with its directions if the region can give them. Never rejects. */
  async function withDirections(record) {
    if (record.route.cues !== null) return record;
    const route = await routing.withDirections(record.route).catch(report);
    if (!route?.cues) return record;
    const completed = { ...record, route };
    await store(completed).catch(report);
    return completed;
  }

  return {
    withDirections,

    /** So that lists name the roads of coming rides that nobody has opened. */
    async addDirections() {
      const ids = await db("rideDetails")
        .join("rides", "rides.id", "rideDetails.id")
        .whereRaw("??", ["lacksDirections"])
        .where("kickoffAt", ">", clock.now())
        .orderBy("kickoffAt")
        .limit(500)
        .pluck("rides.id");
      for (const id of ids) {
        const row = await selectWholeRides(db).where("rides.id", id).first();
        if (row) await withDirections(recordOf(row));
      }
    },
  };
}
