import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Lets the requests that arrive together for one key share one `read(key)`. It
 * starts after the last of them, so none gets an answer older than itself.
 */
export default function sharedRead(read) {
  const waiting = new Map();
  async function readSoon(key) {
    await nextTurn();
    waiting.delete(key);
    return read(key);
  }
  return (key) => {
    if (!waiting.has(key)) waiting.set(key, readSoon(key));
    return waiting.get(key);
  };
}
