import { LRUCache } from "lru-cache";
import { MINUTE } from "#rules";
import { refuse } from "../../utils/refusals.js";
import publicViewOf from "./publicView.js";
import { RIDE_NOT_FOUND } from "./refusals.js";
import sharedRead from "./sharedRead.js";

const CACHE_BYTES = 8 * 2 ** 20;
const BYTES_A_CUE = 600;
const BYTES_BESIDE_LINE = 8000;

/**
 * `(slug, asker) => {edition, view, asker}` for the ride as it is now; `edition`
 * changes with it. The database is asked for the ride's stamp every time, so a
 * change made through any server shows on the very next request.
 */
export default function createRideCache({ rides, guestWork }) {
  const stampOf = sharedRead((slug) => rides.stampOf(slug));
  let editions = 0;

  async function read(slug) {
    const ride = (await rides.findBySlug(slug)) ?? refuse(RIDE_NOT_FOUND);
    const stamp = await rides.stampOf(slug);
    return { edition: `r${++editions}`, view: publicViewOf(ride), stamp };
  }

  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ view }) =>
      view.routePolyline.length +
      view.cues.length * BYTES_A_CUE +
      BYTES_BESIDE_LINE,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { slug, asker }, options }) {
      const ride = await guestWork(asker, () => read(slug));
      // An old ride's turns may yet be read off its line, which moves no stamp.
      if (ride.view.departures.length === 0) options.ttl = MINUTE;
      return ride;
    },
  });

  return async function currentRide(slug, asker) {
    const stamp = (await stampOf(slug)) ?? refuse(RIDE_NOT_FOUND);
    const key = `${slug} ${stamp}`;
    const ride =
      cache.get(key) ?? (await cache.fetch(key, { context: { slug, asker } }));
    // A rider joined during the read. If one leaves, the old stamp comes back,
    // and must not find this copy.
    if (ride.stamp !== stamp) cache.delete(key);
    return { edition: ride.edition, view: ride.view, asker };
  };
}
