import { LRUCache } from "lru-cache";
import { transact } from "../../lib/database/index.js";
import {
  lacksDirections,
  lockRides,
  recordOf,
  selectWholeRides,
  updateCard,
  updateRoute,
} from "./store.js";

/** Gives roads, turns and a character to rides that lack them. Their lines never move. */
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

  // The region stays the same while the server runs, so a second try would fail too.
  const offTheMap = new LRUCache({ max: 2000 });

  /** The record, with its directions if the region can give them. Never rejects. */
  async function readDirections(record) {
    const key = `${record.id} ${record.revision}`;
    if (
      !lacksDirections(record.route) ||
      !record.route.polyline ||
      offTheMap.has(key)
    )
      return record;
    const route = await routing.withDirections(record.route).catch(report);
    if (route === null) offTheMap.set(key, true);
    return route?.departures ? { ...record, route } : record;
  }

  /** The same for a stored ride, which keeps them. */
  async function withDirections(record) {
    const completed = await readDirections(record);
    if (completed !== record) await store(completed).catch(report);
    return completed;
  }

  return {
    readDirections,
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
