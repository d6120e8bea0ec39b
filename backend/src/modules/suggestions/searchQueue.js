import { setImmediate } from "node:timers/promises";
import pLimit from "p-limit";
import { refuse } from "../../utils/refusals.js";

// A search holds its roads in memory and takes turns with the server's other
// work, so few run at once, and never two of one account's.
const MOST_RUNNING = 2;
const MOST_WAITING = 16;
const MOST_WAITING_EACH = 8;
const SLICE_MS = 2;

const BUSY = {
  status: 503,
  code: "busy",
  message: "Too many loops are being looked for. Try again in a moment",
};

/** The router's turn is asked for because it is refused once the caller has hung up. */
function pauseOf(router) {
  let since = -Infinity;
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await setImmediate();
    await router.inTurn(() => {});
    since = performance.now();
  };
}

/**
 * Returns `queued(accountId, router, search)`, which runs `search(pause)` in
 * its turn. The search awaits `pause()` often, to let other work run.
 */
export default function createSearchQueue() {
  const running = pLimit(MOST_RUNNING);
  const accounts = new Map();

  return async function queued(accountId, router, search) {
    const own = accounts.get(accountId) ?? { inTurn: pLimit(1), count: 0 };
    if (own.count > MOST_WAITING_EACH || running.pendingCount >= MOST_WAITING)
      refuse(BUSY);
    accounts.set(accountId, own);
    own.count++;
    try {
      return await own.inTurn(running, async () => {
        const pause = pauseOf(router);
        await pause();
        return search(pause);
      });
    } finally {
      if (--own.count === 0) accounts.delete(accountId);
    }
  };
}
