import pLimit from "p-limit";
import { HelperEnded, createHelper } from "../../../lib/helperProcess.js";
import { refuse } from "../../../utils/refusals.js";

const MOST_WAITING = 2;
const TIME_LIMIT_MS = 30_000;
/** Long enough to choose another day of the same file. */
const IDLE_MS = 10_000;

const BUSY = {
  status: 503,
  code: "busy",
  message: "Other files are being imported. Try again in a moment",
};
const GAVE_UP = {
  status: 422,
  code: "gpxTooComplex",
  message: "This file's line is too intricate to follow on our roads",
};

/**
 * Runs imports one at a time in a process of their own, so that they stall
 * nobody. A thread would not do: Valhalla's addon crashes when two load it.
 */
export default function createImports(regionDir) {
  const inTurn = pLimit(1);
  const helper = createHelper(new URL("importProcess.js", import.meta.url), {
    args: [regionDir],
    idleMs: IDLE_MS,
    timeLimitMs: TIME_LIMIT_MS,
  });

  return {
    async run(job) {
      if (inTurn.pendingCount >= MOST_WAITING) refuse(BUSY);
      const { plan, refusal } = await inTurn(helper.ask, job).catch((error) => {
        if (!(error instanceof HelperEnded)) throw error;
        return { refusal: GAVE_UP };
      });
      refuse(refusal);
      return plan;
    },
    close: helper.close,
  };
}
