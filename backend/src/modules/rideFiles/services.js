import pLimit from "p-limit";
import { HelperEnded, createHelper } from "../../lib/helperProcess.js";
import { refuse } from "../../utils/refusals.js";
import planOfFile from "./planning/planOfFile.js";

const MOST_WAITING = 2;
const TIME_LIMIT_MS = 30_000;
const IDLE_MS = 5000;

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

export const USES = ["region", "places", "routing"];

/**
 * Turns riders' files into plans, one at a time.
 * A file is read in a process of its own, since the
 * parser would stall the server and never gives its memory back.
 */
export default function createRideFilesService({ region, places, routing }) {
  const { info } = region;
  const inTurn = pLimit(1);
  const reader = createHelper(
    new URL("reading/readingProcess.js", import.meta.url),
    {
      idleMs: IDLE_MS,
      timeLimitMs: TIME_LIMIT_MS,
    },
  );

  async function importNow({ bytes, day }, { accountId, signal }) {
    const overtime = AbortSignal.timeout(TIME_LIMIT_MS);
    const router = routing.routerFor({
      accountId,
      signal: AbortSignal.any([overtime, ...(signal ? [signal] : [])]),
    });
    try {
      const { refusal, ...file } = await reader.ask(bytes);
      refuse(refusal);
      return await planOfFile(file, day, { info, places, router });
    } catch (error) {
      if (error instanceof HelperEnded || overtime.aborted) refuse(GAVE_UP);
      throw error;
    }
  }

  function described(point) {
    if (point.shaping) return point;
    const { name, address } = places.placeAt(point);
    return { name, ...point, detail: address };
  }

  return {
    async importFile(request, caller) {
      if (inTurn.pendingCount >= MOST_WAITING) refuse(BUSY);
      const found = await inTurn(importNow, request, caller);
      return {
        ...found,
        points: found.points.map(described),
        departures: found.departures.map((spot) => ({
          ...spot,
          place: places.townAt(spot),
        })),
      };
    },
    close: reader.close,
  };
}
