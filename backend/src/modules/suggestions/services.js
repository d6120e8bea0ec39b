import { optionsOf, whyNotOnTheClock } from "#rules";
import { kickoffOf, timezoneAt } from "../../lib/timeZones.js";
import { openNetwork } from "../../region/network.js";
import { refuse } from "../../utils/refusals.js";
import choicesOf from "./choices/choicesOf.js";
import findLoops from "./loops/findLoops.js";
import noteOn from "./loops/notes.js";
import { offersOn, placesPassed } from "./loops/wayside.js";
import wishOf from "./loops/wish.js";
import { figuresOf } from "./measures.js";
import createSearchQueue from "./searchQueue.js";

/**
 * What one request works with.
 *
 * @typedef {object} Tools
 * @property {object} router The caller's share of the router.
 * @property {{kickoffAt?: string, kickoffLocal?: string}} kickoff
 * @property {(way: number, seconds: number) => Promise<boolean>} isShut At any time within so long of the kickoff.
 * @property {(course: object) => Promise<object>} planAlong
 * @property {(plan: import("#rules").Plan) => Promise<object>} preview What `POST /route` says of a plan, on that day.
 */

export const USES = ["region", "places", "routing", "along", "fitting"];

export default function createSuggestionsService(used) {
  const { region, places, routing, along, fitting } = used;
  const queued = createSearchQueue();
  let network;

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
      planAlong: (course) => fitting.planAlong(course, router),
      preview: (plan) => routing.preview({ ...plan, ...kickoff }, caller),
    };
  }

  const search = (wish, tools, caller) =>
    queued(caller?.accountId, tools.router, (pause) => {
      network ??= openNetwork(region.dir);
      return findLoops(wish, { ...tools, network, pause });
    });

  async function loops(request, caller) {
    const tools = toolsFor(request, request.start, caller);
    const options = optionsOf({ style: "twisty", noRetrace: true, ...request });
    const wish = wishOf({ ...request, options });
    const found = await search(wish, tools, caller);
    const described = found.map(async ({ plan, route, retraced }) => ({
      plan,
      ...figuresOf(route),
      retracedShare: Math.round(1000 * retraced) / 1000,
      via: placesPassed(route, places),
      offers: await offersOn(route, wish, (kinds) =>
        along.placesOnRoute(route, { ...plan, ...tools.kickoff }, kinds),
      ),
    }));
    return { loops: await Promise.all(described), note: noteOn(found) };
  }

  async function choices(request, caller) {
    const tools = toolsFor(request, request.points[0], caller);
    return choicesOf(request, {
      ...tools,
      loopsFrom: (asked) => search(wishOf(asked), tools, caller),
    });
  }

  return { loops, choices, close: () => network?.close() };
}
