import { LRUCache } from "lru-cache";
import { DAY, MESSAGES, toIso } from "#rules";
import { kickoffOf, timezoneAt, zoneOf } from "../../lib/timeZones.js";
import HttpError from "../../utils/HttpError.js";
import closedStretches from "./closures.js";
import createGpxImports from "./gpx/imports.js";
import createPlanner from "./planner.js";
import { keyOfPoint } from "./snapping.js";
import { warningsOf } from "./warnings.js";
import { fuelGapsOf, offersAlong } from "./wayside.js";

const MOST_AT_ONCE = 24;
const PLANNING_DAYS = 200;

export default function createRoutingService({ region, places, clock }) {
  const planner = createPlanner(region);
  const gpxImports = createGpxImports(region.dir);
  const placed = (spot) => ({ ...spot, place: places.townAt(spot) });
  const names = new LRUCache({
    max: 3000,
    memoMethod: (_key, _stale, { context }) => places.nameAt(context),
  });
  let underWay = 0;

  async function trace(request) {
    if (underWay >= MOST_AT_ONCE) {
      throw new HttpError({
        status: 503,
        code: "busy",
        message: "The route planner is busy. Try again in a moment",
      });
    }
    underWay++;
    return planner.trace(request).finally(() => underWay--);
  }

  const named = (point) =>
    point.name || point.shaping
      ? point
      : { ...point, name: names.memo(keyOfPoint(point), { context: point }) };

  async function plan(request) {
    const { marks, stretches, ...route } = await trace(request);
    return {
      ...route,
      points: request.points.map((point, i) => ({
        ...named(point),
        lineIndex: marks[i].lineIndex,
      })),
      warnings: warningsOf(stretches.filter((stretch) => !stretch.closure)).map(
        placed,
      ),
      closures: stretches.filter((stretch) => stretch.closure),
      fuelGaps: fuelGapsOf(route, places),
      timezone: timezoneAt(request.points[0]),
    };
  }

  /** A route's warnings for one kickoff. `pauses` has the minutes at each stop. */
  async function warningsOn(
    { warnings, closures, timezone },
    { kickoffAt, pauses },
  ) {
    const closed = await closedStretches(closures, {
      kickoffAt,
      pauses,
      timezone,
    });
    return [
      ...warningsOf(closed).map(placed),
      ...warnings.filter(({ kind }) => kind !== "closed"),
    ];
  }

  async function preview(request) {
    const { closures, ...route } = await plan(request);
    const now = clock.now();
    route.zone = zoneOf(route.timezone, now - DAY, now + PLANNING_DAYS * DAY);
    const kickoffAt = kickoffOf(request, route.timezone);
    if (kickoffAt === undefined) return route;
    if (kickoffAt === null) {
      throw new HttpError({
        status: 400,
        code: "kickoffSkipped",
        message: MESSAGES.kickoffSkipped,
      });
    }
    const stops = request.points.slice(1, -1).filter((point) => !point.shaping);
    const pauses = stops.map((stop) => stop.pauseMinutes ?? 0);
    const warnings = await warningsOn(
      { ...route, closures },
      { kickoffAt, pauses },
    );
    return { ...route, warnings, kickoffAt: toIso(kickoffAt) };
  }

  async function importGpx(bytes) {
    const found = await gpxImports.run(bytes);
    return {
      ...found,
      points: found.points.map(named),
      departures: found.departures.map(placed),
    };
  }

  return {
    plan,
    warningsOn,
    preview,
    importGpx,
    offersAlong: async (request) => offersAlong(await trace(request), places),
    close: gpxImports.close,
  };
}
