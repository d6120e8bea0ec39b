import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from "node:timers/promises";
import createFairQueue from "../../lib/fairQueue.js";

const QUEUE = {
  atOnce: 1,
  mostEach: 500,
  crowdedAt: 1000,
  most: 2000,
  waitMs: 60_000,
  busyMessage: "The server is busy. Try again in a moment",
};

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

  /** The turn ends when the work first waits, as on a database. */
  async function begin(work) {
    const rest = restUntil - performance.now();
    if (rest > 0) await sleep(rest);
    const began = performance.now();
    const result = Promise.resolve().then(work);
    await Promise.race([result.catch(() => {}), nextTurn()]);
    const ended = performance.now();
    restUntil = ended + (ended - began);
    return { result };
  }

  return async (asker, work) =>
    (await turnsOf({ accountId: asker })(() => begin(work))).result;
}
