import { setImmediate as nextTurn } from "node:timers/promises";
import HttpError from "../utils/HttpError.js";

/**
 * @typedef {object} QueueLimits
 * @property {number} atOnce Jobs that run at a time.
 * @property {number} [atOnceAlone] How many of those an account may run while
 *   it has only one request under way. Otherwise it runs one, as all guests do together.
 * @property {number} mostEach Requests that one account may have under way.
 * @property {number} [crowdedAt] With this many requests under way, an account may have only one.
 * @property {number} [most] With this many, every other request is refused.
 * @property {number} [waitMs] A job that has waited this long is refused.
 * @property {string} busyMessage What a refusal says.
 */

/**
 * Runs `work` when its turn comes, or refuses it with a 503 "busy", or with a
 * 499 once the caller has hung up. `work` must not wait for a turn in the same queue.
 *
 * @typedef {<T>(work: () => T | Promise<T>) => Promise<T>} InTurn
 */

const SLICE_MS = 2;

const abandoned = () =>
  new HttpError({
    status: 499,
    code: "abandoned",
    message: "The request was given up",
  });

/**
 * Returns `pause()`, for long work to await often. Every few milliseconds it
 * lets other work run, and throws if the caller has hung up.
 */
export function pauseFor({ signal } = {}) {
  let since = performance.now();
  return async function pause() {
    if (performance.now() - since >= SLICE_MS) {
      await nextTurn();
      since = performance.now();
    }
    if (signal?.aborted) throw abandoned();
  };
}

/**
 * Shares something scarce between accounts: the one that has waited longest
 * goes next. Returns `turnsOf(caller)`, to be called once for each request.
 *
 * @param {QueueLimits} limits
 * @returns {(caller?: import("../middleware/caller.js").Caller) => InTurn}
 */
export default function createFairQueue({
  atOnce,
  atOnceAlone = 1,
  mostEach,
  crowdedAt = Infinity,
  most = Infinity,
  waitMs,
  busyMessage,
}) {
  /** Those with work to do, in the order that they will be served. */
  const accounts = new Map();
  let [running, requests] = [0, 0];

  const busy = () =>
    new HttpError({ status: 503, code: "busy", message: busyMessage });

  const mayStart = ({ id, ...account }) =>
    account.waiting.size > 0 &&
    account.running < (id && account.requests === 1 ? atOnceAlone : 1);

  function startNext() {
    while (running < atOnce) {
      const ready = [...accounts.values()].filter(mayStart);
      const account = ready.find((each) => each.running === 0) ?? ready[0];
      if (!account) return;
      const [job] = account.waiting;
      account.waiting.delete(job);
      run(job, account);
    }
  }

  async function run({ work, resolve, reject }, account) {
    running++;
    account.running++;
    // Work that never waits for anything would otherwise starve the event loop.
    await nextTurn().then(work).then(resolve, reject);
    running--;
    account.running--;
    if (accounts.get(account.id) === account) {
      accounts.delete(account.id);
      accounts.set(account.id, account);
    }
    startNext();
  }

  return function turnsOf({ accountId: id, signal } = {}) {
    const jobs = new Set();
    let isAdmitted = false;

    function enter() {
      const account = accounts.get(id) ?? {
        id,
        running: 0,
        requests: 0,
        waiting: new Set(),
      };
      if (jobs.size > 0) return account;
      const isFull =
        requests >= most ||
        account.requests >= (requests >= crowdedAt ? 1 : mostEach);
      if (isFull && !isAdmitted) throw busy();
      isAdmitted = true;
      requests++;
      account.requests++;
      accounts.set(id, account);
      return account;
    }

    function leave(job, account) {
      clearTimeout(job.deadline);
      jobs.delete(job);
      if (jobs.size > 0) return;
      requests--;
      if (--account.requests === 0) accounts.delete(id);
    }

    function refuseIfWaiting(job, refusal) {
      if (accounts.get(id).waiting.delete(job)) job.reject(refusal());
    }

    signal?.addEventListener("abort", () => {
      for (const job of jobs) refuseIfWaiting(job, abandoned);
    });

    return async function inTurn(work) {
      if (signal?.aborted) throw abandoned();
      const account = enter();
      const job = { work };
      job.deadline = waitMs && setTimeout(refuseIfWaiting, waitMs, job, busy);
      jobs.add(job);
      return new Promise((resolve, reject) => {
        account.waiting.add(Object.assign(job, { resolve, reject }));
        startNext();
      }).finally(() => leave(job, account));
    };
  };
}
