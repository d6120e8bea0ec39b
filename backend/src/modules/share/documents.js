import { LRUCache } from "lru-cache";
import { pack } from "./packed.js";

const CACHE_BYTES = 4 * 2 ** 20;

/** Pages and files, packed, under keys that name all that they depend on. */
export default function createDocuments(guestWork) {
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: { asker, make } }) =>
      guestWork(asker, async () => pack(await make())),
  });
  return {
    /** The one under `key`, whose text `make` gives if it is not kept. */
    find: (asker, key, make) =>
      cache.get(key) ?? cache.fetch(key, { context: { asker, make } }),
    forget: (key) => cache.delete(key),
  };
}
