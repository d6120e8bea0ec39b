import createFairQueue, { pauseFor } from "../../lib/fairQueue.js";
import { HelperEnded, createHelper } from "../../lib/helperProcess.js";
import { refuse } from "../../utils/refusals.js";
import findAddresses from "./planning/addresses.js";
import planOfFile from "./planning/planOfFile.js";

const TIME_LIMIT_MS = 30_000;
const IDLE_MS = 5000;

const GAVE_UP = {
  status: 422,
  code: "gpxTooComplex",
  message: "This file's line is too intricate to follow on our roads",
};

export const USES = ["region", "places", "routing"];

/**
 * Turns riders' files into plans, one at a time. A file is read in a process of
 * its own, since the parser would stall the server and never gives its memory back.
 */
export default function createRideFilesService({ region, places, routing }) {
  const { info } = region;
  const turnsOf = createFairQueue({
    atOnce: 1,
    mostEach: 2,
    most: 3,
    busyMessage: "Other files are being imported. Try again in a moment",
  });
  const reader = createHelper(
    new URL("reading/readingProcess.js", import.meta.url),
    {
      idleMs: IDLE_MS,
      timeLimitMs: TIME_LIMIT_MS,
    },
  );

  async function read(bytes, context) {
    const { addressed, ...first } = await reader.ask({ bytes });
    refuse(first.refusal);
    if (!addressed) return first;
    const { found, losses } = await findAddresses(addressed, context);
    const { refusal, ...file } = await reader.ask({ bytes, found });
    if (refusal?.code === "gpxEmpty" && losses.length > 0) {
      const message = `${losses[0].note}, and a ride needs two places`;
      refuse({ ...refusal, status: 422, message });
    }
    refuse(refusal);
    return { ...file, losses: [...losses, ...file.losses] };
  }

  async function importNow({ bytes, day }, { accountId, signal }) {
    const overtime = AbortSignal.timeout(TIME_LIMIT_MS);
    const caller = {
      accountId,
      signal: AbortSignal.any([overtime, ...(signal ? [signal] : [])]),
    };
    const router = routing.routerFor(caller);
    const context = { info, places, router, pause: pauseFor(caller) };
    try {
      return await planOfFile(await read(bytes, context), day, context);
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
      const found = await turnsOf(caller)(() => importNow(request, caller));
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
