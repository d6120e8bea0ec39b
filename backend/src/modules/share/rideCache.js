import { LRUCache } from "lru-cache";
import { MESSAGES } from "#rules";
import HttpError from "../../utils/HttpError.js";
import publicViewOf from "./publicView.js";

const CACHE_BYTES = 16 * 2 ** 20;
const BYTES_BESIDE_LINE = 8000;

const NOT_FOUND = {
  status: 404,
  code: "rideNotFound",
  message: MESSAGES.rideNotFound,
};

/**
 * `(slug) => {edition, view}` for the ride as it is now; `edition` changes with
 * it. The database is asked for the ride's stamp every time, so a change made
 * through any server shows on the very next request.
 */
export default function createRideCache(rides) {
  let editions = 0;
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ view }) =>
      view.routePolyline.length + BYTES_BESIDE_LINE,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: slug }) {
      const ride = await rides.findBySlug(slug);
      if (!ride) throw new HttpError(NOT_FOUND);
      const stamp = await rides.stampOf(slug);
      return { edition: ++editions, view: publicViewOf(ride), stamp };
    },
  });

  return async (slug) => {
    const stamp = await rides.stampOf(slug);
    if (stamp === null) throw new HttpError(NOT_FOUND);
    const key = `${slug} ${stamp}`;
    const ride = cache.get(key) ?? (await cache.fetch(key, { context: slug }));
    // A rider joined during the read. If one leaves, the old stamp comes back,
    // and must not find this copy.
    if (ride.stamp !== stamp) cache.delete(key);
    return ride;
  };
}
