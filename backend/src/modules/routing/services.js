import { LRUCache } from "lru-cache";
import {
  DAY,
  distancesAlong,
  encodePolyline,
  metersBetween,
  placesOfPlan,
  pointAlong,
  toIso,
  whyNotOnTheClock,
} from "#rules";
import { kickoffOf, timezoneAt, zoneOf } from "../../lib/timeZones.js";
import { refuse } from "../../utils/refusals.js";
import {
  closedStretches,
  unreadableStretches,
  verdictDuring,
} from "./warnings/closures.js";
import createDirections from "./turns/directions.js";
import fuelGapsOf from "./warnings/fuelGaps.js";
import retimed from "./held/retiming.js";
import { createRouters } from "./router.js";
import { keyOfPoint } from "./line/snapping.js";
import { warningsOf } from "./warnings/warnings.js";

export { FUEL_RANGE_METERS } from "./warnings/fuelGaps.js";
export { createRouter } from "./router.js";
export { isNearRegion, pinOf } from "./line/snapping.js";
export { spurBetween } from "./line/spurs.js";

const PLANNING_DAYS = 200;

/** Where a traced plan's line passes one of its points. */
const spotOf = ({ segments }, index) =>
  segments[index - 1]?.line.at(-1) ?? segments[0].line[0];

/** Keeps a look-up's answers, since each edit asks again about the points that it left alone. */
function keptByPoint(lookUp) {
  const kept = new LRUCache({
    max: 3000,
    memoMethod: (_key, _stale, { context }) => lookUp(context),
  });
  return (point) => kept.memo(keyOfPoint(point), { context: point });
}

export const USES = ["region", "places", "clock"];

export default function createRoutingService({ region, places, clock }) {
  const { roads } = region;
  const routerFor = createRouters(region);
  const { characterOf, withDirections } = createDirections({ roads, places });
  const [nameAt, townAt] = [places.nameAt, places.townAt].map(keptByPoint);
  const placed = (spot) => ({ ...spot, place: townAt(spot) });
  const named = (point) =>
    point.name || point.shaping ? point : { ...point, name: nameAt(point) };

  /** What is kept of a traced plan. @returns {import("#rules").Route} */
  function routeOf(traced, plan) {
    const { polyline, distanceMeters, durationSeconds, bendShare } = traced;
    const { legs, marks, stretches } = traced;
    return {
      polyline,
      distanceMeters,
      durationSeconds,
      bendShare,
      legs,
      marks,
      warnings: warningsOf(stretches.filter(({ closure }) => !closure)).map(
        placed,
      ),
      closures: stretches.filter(({ closure }) => closure),
      fuelGaps: fuelGapsOf(traced, places),
      timezone: timezoneAt(plan.points[0]),
      character: characterOf(traced),
      cues: null,
      departures: null,
    };
  }

  /** @returns {import("#rules").Rerouted} */
  function reroutedOf({ line, ...stretch }) {
    const meters = distancesAlong(line).at(-1);
    const { lat, lng } = pointAlong(line, meters / 2);
    return placed({
      ...stretch,
      polyline: encodePolyline(line),
      distanceMeters: Math.round(meters),
      lat,
      lng,
    });
  }

  const withClosed = (closed, warnings) => [
    ...warningsOf(closed).map(placed),
    ...warnings,
  ];

  /** A route's warnings for one kickoff, and the pauses of its plan. */
  async function warningsOn({ warnings, closures, timezone }, plan, kickoffAt) {
    const pauses = placesOfPlan(plan)
      .slice(1, -1)
      .map((stop) => stop.pauseMinutes ?? 0);
    const closed = await closedStretches(closures, {
      kickoffAt,
      pauses,
      timezone,
      states: roads.states,
    });
    return withClosed(closed, warnings);
  }

  /** The reply to `POST /route`, for a request that has been traced. */
  async function previewOf(traced, request) {
    const found = routeOf(traced, request);
    const { closures, cues, departures, ...reply } = found;
    const now = clock.now();
    reply.zone = zoneOf(found.timezone, now - DAY, now + PLANNING_DAYS * DAY);
    reply.avoided = traced.avoided;
    reply.displacedMeters = traced.displacedMeters || undefined;
    reply.rerouted = traced.lost.map(reroutedOf);
    reply.points = request.points.map((point, i) => {
      const { lineIndex } = found.marks[i];
      const offMeters = Math.round(metersBetween(point, spotOf(traced, i)));
      return { ...named(point), lineIndex, offMeters };
    });
    const kickoffAt = kickoffOf(request, found.timezone);
    if (kickoffAt === undefined) {
      const doubtful = await unreadableStretches(closures);
      return { ...reply, warnings: withClosed(doubtful, found.warnings) };
    }
    refuse(whyNotOnTheClock(kickoffAt));
    const warnings = await warningsOn(found, request, kickoffAt);
    return { ...reply, warnings, kickoffAt: toIso(kickoffAt) };
  }

  /** Whether a way or a gate on it is shut, or may be, in either direction at any time of a span. */
  async function isShutDuring(wayId, { from, to, timezone }) {
    const { hazards } = roads.byIds([wayId]).get(wayId);
    const closures = [
      ...(hazards?.closures.map(({ closure }) => closure) ?? []),
      ...(hazards?.spots.flatMap((spot) => spot.closures) ?? []),
    ];
    const place = { ...roads.lineOf(wayId)[0], timezone, states: roads.states };
    for (const closure of closures)
      if (await verdictDuring(closure, from, to, place)) return true;
    return false;
  }

  return {
    route: async (plan, caller) =>
      routeOf(await routerFor(caller).trace(plan), plan),
    retimed: (route, plan, pace, caller) =>
      retimed(route, plan, pace, routerFor(caller)),
    warningsOn,
    previewOf,
    preview: async (request, caller) =>
      previewOf(await routerFor(caller).trace(request), request),
    routerFor,
    named,
    isShutDuring,
    /** A stored route with its `cues`, `departures`, `character` and legs' `roads`, or null where the region lacks its line. */
    withDirections: (route) => withDirections(route, routerFor().inTurn),
  };
}
