import { LRUCache } from "lru-cache";

/**
 * Returns `kept(key, inTurn, work)`: the result under that key, worked out in
 * the caller's turn if need be. Only finished work is shared, so nobody waits in
 * another account's queue, or fails because another request hung up.
 */
export default function createKeptResults(maxSize, sizeOf = () => 1) {
  const cache = new LRUCache({
    maxSize,
    sizeCalculation: ({ result }) => Math.ceil(sizeOf(result)),
  });
  async function find(key, work) {
    const entry = cache.get(key) ?? { result: await work() };
    cache.set(key, entry);
    return entry;
  }
  return async (key, inTurn, work) =>
    (cache.get(key) ?? (await inTurn(() => find(key, work)))).result;
}
