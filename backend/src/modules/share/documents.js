import { LRUCache } from "lru-cache";
import { pack } from "./packed.js";

const CACHE_BYTES = 4 * 2 ** 20;

/** Pages and files, packed, under keys that name all that they depend on. */
export default function createDocuments() {
  return new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    memoMethod: (_key, _stale, { context: make }) => pack(make()),
  });
}
