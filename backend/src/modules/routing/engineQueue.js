import { setImmediate as nextTurn } from "node:timers/promises";
import HttpError from "../../utils/HttpError.js";

// Engine calls run on libuv's pool of four threads and can't be canceled. One
// thread is left for files and compression, and no account can fill the rest.
const MOST_RUNNING = 3;
const MOST_RUNNING_EACH = 2;
/** Requests with work under way: from all accounts, and from one. */
const MOST_CALLERS = 64;
const MOST_CALLERS_EACH = 24;

const busy = () =>
  new HttpError({
    status: 503,
    code: "busy",
    message: "The route planner is busy. Try again in a moment",
  });

const abandoned = () =>
  new HttpError({
    status: 499,
    code: "abandoned",
    message: "The request was given up",
  });

/**
 * Shares the engine between accounts. Returns `turnsOf(caller)`, which gives one
 * request its `inTurn(work)`. The account that has waited longest goes next, and
 * work whose caller has hung up is never started. `work` must not wait for a turn.
 */
export default function createEngineQueue() {
  /** Those with work to do, in the order that they will be served. */
  const accounts = new Map();
  let [running, callers] = [0, 0];

  function startNext() {
    for (const [id, account] of accounts) {
      if (running === MOST_RUNNING) return;
      if (account.running === MOST_RUNNING_EACH || account.waiting.size === 0)
        continue;
      const [job] = account.waiting;
      account.waiting.delete(job);
      accounts.delete(id);
      accounts.set(id, account);
      run(job, account);
    }
  }

  async function run({ work, resolve, reject }, account) {
    running++;
    account.running++;
    // Work that never reaches the engine would otherwise starve the event loop.
    await nextTurn().then(work).then(resolve, reject);
    running--;
    account.running--;
    startNext();
  }

  return function turnsOf({ accountId, signal } = {}) {
    const jobs = new Set();
    let isAdmitted = false;

    function enter() {
      const account = accounts.get(accountId) ?? {
        running: 0,
        callers: 0,
        waiting: new Set(),
      };
      if (jobs.size > 0) return account;
      // An account with nothing under way is always heard.
      const isFull =
        account.callers >= MOST_CALLERS_EACH ||
        (account.callers > 0 && callers >= MOST_CALLERS);
      if (isFull && !isAdmitted) throw busy();
      isAdmitted = true;
      callers++;
      account.callers++;
      accounts.set(accountId, account);
      return account;
    }

    function leave(job, account) {
      jobs.delete(job);
      if (jobs.size > 0) return;
      callers--;
      if (--account.callers === 0) accounts.delete(accountId);
    }

    signal?.addEventListener("abort", () => {
      for (const job of jobs) {
        if (accounts.get(accountId).waiting.delete(job))
          job.reject(abandoned());
      }
    });

    return async function inTurn(work) {
      if (signal?.aborted) throw abandoned();
      const account = enter();
      const job = { work };
      jobs.add(job);
      return new Promise((resolve, reject) => {
        account.waiting.add(Object.assign(job, { resolve, reject }));
        startNext();
      }).finally(() => leave(job, account));
    };
  };
}
