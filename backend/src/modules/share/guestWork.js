import { setTimeout as sleep } from "node:timers/promises";
import createFairQueue from "../../lib/fairQueue.js";

const QUEUE = {
  atOnce: 1,
  mostEach: 500,
  crowdedAt: 1000,
  most: 2000,
  waitMs: 60_000,
  busyMessage: "The server is busy. Try again in a moment",
};
// A job that took longer than this was mostly waiting, as for the engine.
const LONGEST_REST_MS = 100;

/**
 * Reading a ride or writing a file holds the server's one thread for
 * milliseconds, and anyone can ask for hundreds at once. Returns
 * `guestWork(asker, work)`, which runs such jobs one at a time. An `asker` is
 * any text that names who wants the work, and the askers take turns.
 *
 * Each job is followed by a rest as long as itself. One turn of the event loop
 * is too little, since Node accepts only one new connection in each.
 */
export default function createGuestWork() {
  const turnsOf = createFairQueue(QUEUE);
  let restUntil = 0;

  async function runAfterRest(work) {
    const rest = restUntil - performance.now();
    if (rest > 0) await sleep(rest);
    const began = performance.now();
    try {
      return await work();
    } finally {
      const ended = performance.now();
      restUntil = ended + Math.min(ended - began, LONGEST_REST_MS);
    }
  }

  return (asker, work) =>
    turnsOf({ accountId: asker })(() => runAfterRest(work));
}
