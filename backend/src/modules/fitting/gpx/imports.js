import { fork } from "node:child_process";
import { fileURLToPath } from "node:url";
import pLimit from "p-limit";
import { MINUTE } from "#rules";
import HttpError from "../../../utils/HttpError.js";

const MOST_WAITING = 2;
const TIME_LIMIT_MS = 30_000;
const IDLE_MS = 5 * MINUTE;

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
 * Runs GPX imports one at a time in a process of their own, so that they stall
 * nobody. A thread would not do: Valhalla's addon crashes when two load it.
 */
export default function createGpxImports(regionDir) {
  const inTurn = pLimit(1);
  let child = null;
  let timer;

  function stop() {
    clearTimeout(timer);
    child?.kill("SIGKILL");
    child = null;
  }

  function stopAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(stop, ms).unref();
  }

  function ask(bytes) {
    if (!child?.connected) {
      child = fork(
        fileURLToPath(new URL("importProcess.js", import.meta.url)),
        [regionDir],
        {
          execArgv: ["--max-old-space-size=1024"],
          serialization: "advanced",
        },
      );
    }
    stopAfter(TIME_LIMIT_MS);
    return new Promise((resolve) => {
      child.removeAllListeners("exit").removeAllListeners("error");
      child.once("message", resolve);
      child.on("error", (fault) => resolve({ fault }));
      child.once("exit", () => resolve({ refusal: GAVE_UP }));
      child.send({ bytes });
    }).finally(() => stopAfter(IDLE_MS));
  }

  return {
    async run(bytes) {
      if (inTurn.pendingCount >= MOST_WAITING) throw new HttpError(BUSY);
      const { plan, refusal, fault } = await inTurn(ask, bytes);
      if (!plan) throw fault ?? new HttpError(refusal);
      return plan;
    },
    close: stop,
  };
}
