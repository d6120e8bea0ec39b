import { LRUCache } from "lru-cache";
import { MESSAGES } from "#rules";
import HttpError from "../../utils/HttpError.js";
import publicViewOf from "./publicView.js";

const SLUG = /^[\w-]{10}$/;
const CACHE_BYTES = 16 * 2 ** 20;
const BYTES_BESIDE_LINE = 8000;

const notFound = () =>
  new HttpError({
    status: 404,
    code: "rideNotFound",
    message: MESSAGES.rideNotFound,
  });

/**
 * `(slug) => {key, view}` for the ride as it is now; `key` changes with it.
 * The database is asked for the ride's stamp every time, so a change made
 * through any server shows on the very next request.
 */
export default function createRideCache(rides) {
  const editions = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ view }) =>
      view.routePolyline.length + BYTES_BESIDE_LINE,
    ignoreFetchAbort: true,
    async fetchMethod(key, _stale, { context: slug }) {
      const ride = await rides.findBySlug(slug);
      if (!ride) throw notFound();
      return { key, view: publicViewOf(ride) };
    },
  });

  return async (slug) => {
    const stamp = SLUG.test(slug) ? await rides.stampOf(slug) : null;
    if (stamp === null) throw notFound();
    const key = `${slug} ${stamp}`;
    return editions.get(key) ?? editions.fetch(key, { context: slug });
  };
}
