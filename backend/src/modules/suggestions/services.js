import { LIMITS, optionsOf, whyNotOnTheClock } from "#rules";
import createFairQueue, { pauseFor } from "../../lib/fairQueue.js";
import { kickoffOf, timezoneAt } from "../../lib/timeZones.js";
import { refuse } from "../../utils/refusals.js";
import choicesOf from "./choices/choicesOf.js";
import findLoops from "./loops/findLoops.js";
import noteOn from "./loops/notes.js";
import wishOf from "./loops/wish.js";
import { figuresOf } from "./measures.js";

/**
 * What one request works with.
 *
 * @typedef {object} Tools
 * @property {object} router The caller's share of the router.
 * @property {{kickoffAt?: string, kickoffLocal?: string}} kickoff
 * @property {(way: number, seconds: number) => Promise<boolean>} isShut At any time within so long of the kickoff.
 * @property {(traced: object, plan: import("#rules").Plan) => Promise<object>} previewOf What `POST /route` says of a traced plan, on that day.
 * @property {(point: object) => object} named The point with a name.
 * @property {object} network
 * @property {(link: object) => import("#rules").Position[]} lineOf
 * @property {() => Promise<void>} pause Lets other work run, and throws once the caller has hung up.
 */

// A search holds its roads in memory, so few run at once. One that has waited
// this long would not be done before the app gave up.
const SEARCH_QUEUE = {
  atOnce: 2,
  mostEach: 9,
  crowdedAt: 16,
  waitMs: LIMITS.routeTimeoutMs / 2,
  busyMessage: "Too many rides are being looked for. Try again in a moment",
};

export const USES = ["region", "routing", "along"];

export default function createSuggestionsService({ region, routing, along }) {
  const turnsOf = createFairQueue(SEARCH_QUEUE);

  /** @returns {Tools} */
  function toolsFor({ kickoffAt, kickoffLocal }, start, caller) {
    const router = routing.routerFor(caller);
    const kickoff = { kickoffAt, kickoffLocal };
    const timezone = timezoneAt(start);
    const from = kickoffOf(kickoff, timezone);
    if (from !== undefined) refuse(whyNotOnTheClock(from));
    return {
      router,
      kickoff,
      isShut: async (way, seconds) =>
        from !== undefined &&
        routing.isShutDuring(way, {
          from,
          to: from + 1000 * seconds,
          timezone,
        }),
      previewOf: (traced, plan) =>
        routing.previewOf(traced, { ...plan, ...kickoff }),
      named: routing.named,
      network: region.network,
      lineOf: (link) => (link.line ??= region.network.lineOf(link.id)),
      pause: pauseFor(caller),
    };
  }

  async function loops(request, caller) {
    const tools = toolsFor(request, request.start, caller);
    const options = optionsOf({ style: "twisty", noRetrace: true, ...request });
    const wish = wishOf({ ...request, options });
    const found = await findLoops(wish, tools);
    const described = found.rides.map(
      async ({ plan, route, preview, retraced }) => ({
        plan,
        ...figuresOf(route),
        character: preview.character,
        retracedShare: Math.round(1000 * retraced) / 1000,
        via: preview.character.via,
        offers: await along.offersOn(route, { ...plan, ...tools.kickoff }),
      }),
    );
    return { loops: await Promise.all(described), note: noteOn(found, wish) };
  }

  const choices = (request, caller) =>
    choicesOf(request, toolsFor(request, request.points[0], caller));

  const inTurn = (search) => (request, caller) =>
    turnsOf(caller)(() => search(request, caller));
  return { loops: inTurn(loops), choices: inTurn(choices) };
}
