import { LRUCache } from "lru-cache";
import { DAY, placesOfPlan, toIso, whyNotOnTheClock } from "#rules";
import { kickoffOf, timezoneAt, zoneOf } from "../../lib/timeZones.js";
import { refuse } from "../../utils/refusals.js";
import closedStretches from "./closures.js";
import fuelGapsOf from "./fuelGaps.js";
import createPlanner from "./planner.js";
import { keyOfPoint } from "./snapping.js";
import { warningsOf } from "./warnings.js";

export { createPlanner };
export { isNearRegion } from "./snapping.js";
export { spurBetween } from "./spurs.js";

const MOST_AT_ONCE = 24;
const PLANNING_DAYS = 200;

const BUSY = {
  status: 503,
  code: "busy",
  message: "The route planner is busy. Try again in a moment",
};

export const USES = ["region", "places", "clock"];

export default function createRoutingService({ region, places, clock }) {
  const planner = createPlanner(region);
  const placed = (spot) => ({ ...spot, place: places.townAt(spot) });
  const names = new LRUCache({
    max: 3000,
    memoMethod: (_key, _stale, { context }) => places.nameAt(context),
  });
  let underWay = 0;

  /** The planner on one caller's behalf: `{accountId, signal}`. */
  const plannerFor = (_caller) => ({
    ...planner,
    async trace(plan) {
      if (underWay >= MOST_AT_ONCE) refuse(BUSY);
      underWay++;
      return planner.trace(plan).finally(() => underWay--);
    },
  });

  const named = (point) =>
    point.name || point.shaping
      ? point
      : { ...point, name: names.memo(keyOfPoint(point), { context: point }) };

  /** @returns {Promise<import("#rules").Route>} */
  async function route(plan, caller) {
    const { stretches, ...traced } = await plannerFor(caller).trace(plan);
    return {
      ...traced,
      warnings: warningsOf(stretches.filter((stretch) => !stretch.closure)).map(
        placed,
      ),
      closures: stretches.filter((stretch) => stretch.closure),
      fuelGaps: fuelGapsOf(traced, places),
      timezone: timezoneAt(plan.points[0]),
      cues: null,
    };
  }

  /** A route's warnings for one kickoff, and the pauses of its plan. */
  async function warningsOn({ warnings, closures, timezone }, plan, kickoffAt) {
    const pauses = placesOfPlan(plan)
      .slice(1, -1)
      .map((stop) => stop.pauseMinutes ?? 0);
    const closed = await closedStretches(closures, {
      kickoffAt,
      pauses,
      timezone,
    });
    return [...warningsOf(closed).map(placed), ...warnings];
  }

  /** The reply to `POST /route`. */
  async function preview(request, caller) {
    const found = await route(request, caller);
    const { closures, cues, ...reply } = found;
    const now = clock.now();
    reply.zone = zoneOf(found.timezone, now - DAY, now + PLANNING_DAYS * DAY);
    reply.points = request.points.map((point, i) => ({
      ...named(point),
      lineIndex: found.marks[i].lineIndex,
    }));
    const kickoffAt = kickoffOf(request, found.timezone);
    if (kickoffAt === undefined) return reply;
    refuse(whyNotOnTheClock(kickoffAt));
    const warnings = await warningsOn(found, request, kickoffAt);
    return { ...reply, warnings, kickoffAt: toIso(kickoffAt) };
  }

  return {
    route,
    warningsOn,
    preview,
    plannerFor,
    named,
    /** A stored route with its `cues` and its legs' `roads`, or null where the region lacks its line. */
    withDirections: async (_route) => null,
  };
}
