import { MESSAGES, segmentOptionsOf, isSamePlace, metersBetween } from "#rules";
import createFairQueue from "../../lib/fairQueue.js";
import HttpError from "../../utils/HttpError.js";
import assemble from "./line/assembly.js";
import createAvoidedRoads from "./line/avoidedRoads.js";
import { indexOfSpot } from "./line/dearerLines.js";
import withoutRetracing from "./line/retracing.js";
import createSegments from "./line/segments.js";
import createSnapping, { isNearRegion } from "./line/snapping.js";
import withoutSpurs from "./line/spurs.js";

const SHORTEST_RIDE_METERS = 50;
const GAP_METERS = 2;

// Engine calls run on libuv's pool of three threads, and can't be canceled. One
// thread is left for files and compression.
const ENGINE_QUEUE = {
  atOnce: 2,
  atOnceAlone: 2,
  mostEach: 24,
  crowdedAt: 64,
  busyMessage: "The route planner is busy. Try again in a moment",
};

const noRoute = (details) =>
  new HttpError({
    status: 422,
    code: "noRoute",
    message: MESSAGES.noRoute,
    ...details,
  });

const tooShort = (points) =>
  isSamePlace(points[0], points.at(-1))
    ? noRoute({ code: "loopNeedsStop", message: MESSAGES.loopNeedsStop })
    : noRoute();

/** The point to blame for the first break in a route. */
async function strandedIndex(hops, between, reachOf) {
  const broken = hops.findIndex(({ segment }) => !segment);
  if (broken > 0) return broken + 1;
  const [first, second] = hops;
  if (second?.segment) return 0;
  const isSkippable =
    second &&
    !isSamePlace(first.from, second.to) &&
    (await between({ ...first, to: second.to }));
  if (isSkippable) return 1;
  // With no third point to judge by, the one with fewer roads around it is cut off.
  const [start, next] = await Promise.all([first.from, first.to].map(reachOf));
  return start < next ? 0 : 1;
}

const hasGap = (arriving, leaving) =>
  metersBetween(arriving.line.at(-1), leaving.line[0]) > GAP_METERS;

/**
 * On a one-way stub the engine arrives at one spot and leaves from another.
 * The point then moves to whichever of them can be both reached and left.
 */
async function closeGaps(hops, between) {
  for (let i = 1; i < hops.length; i++) {
    const [before, after] = [hops[i - 1], hops[i]];
    if (!hasGap(before.segment, after.segment)) continue;
    for (const spot of [after.segment.line[0], before.segment.line.at(-1)]) {
      const [arriving, leaving] = await Promise.all([
        between({ ...before, to: spot }),
        between({ ...after, from: spot }),
      ]);
      if (!arriving || !leaving || hasGap(arriving, leaving)) continue;
      Object.assign(before, { to: spot, segment: arriving });
      Object.assign(after, { from: spot, segment: leaving });
      break;
    }
  }
}

function passes({ segment, from, to }, road) {
  const index = indexOfSpot(segment, road);
  return index >= from && index < to;
}

/**
 * Returns `routerFor(caller)`, which turns points into a line on the region's
 * roads, in that caller's share of the engine. It knows nothing of places or dates.
 */
export function createRouters(region) {
  const turnsOf = createFairQueue(ENGINE_QUEUE);
  const snapInTurn = createSnapping(region);
  const avoidInTurn = createAvoidedRoads(region);
  const segmentsFor = createSegments(region);

  return function routerFor(caller) {
    const inTurn = turnsOf(caller);
    const snap = (point) => snapInTurn(point, inTurn);
    // Every hop of a plan asks after the same list.
    const avoidedByList = new WeakMap();
    function avoidedRoadsOf(spots = []) {
      if (!avoidedByList.has(spots))
        avoidedByList.set(spots, avoidInTurn(spots, inTurn));
      return avoidedByList.get(spots);
    }
    const { segmentBetween, lineBetween } = segmentsFor(inTurn, avoidedRoadsOf);
    const between = ({ from, to, options, keepOff }) =>
      segmentBetween(from, to, options, keepOff);
    const reachOf = (spot) => inTurn(() => region.graphs.direct.reachOf(spot));

    async function snapAll(points) {
      const spots = await Promise.all(points.map(snap));
      const pointIndex = spots.indexOf(null);
      if (pointIndex < 0) return spots;
      const inside = isNearRegion(points[pointIndex], region.info.bounds);
      throw noRoute({
        pointIndex,
        reason: inside ? "noRoadNear" : "outsideRegion",
      });
    }

    async function hopsOf(plan) {
      const spots = await snapAll(plan.points);
      const hops = await Promise.all(
        segmentOptionsOf(plan).map(async (options, i) => {
          const hop = { from: spots[i], to: spots[i + 1], options };
          return { ...hop, segment: await between(hop) };
        }),
      );
      if (hops.every(({ segment }) => segment)) return hops;
      throw noRoute({
        pointIndex: await strandedIndex(hops, between, reachOf),
        reason: "notConnected",
      });
    }

    async function trace(plan) {
      const { points } = plan;
      const avoided = await avoidedRoadsOf(plan.avoidRoads);
      let hops = await hopsOf(plan);
      if (plan.noRetrace)
        hops = await withoutRetracing(hops, between, region.roads);
      await closeGaps(hops, between);
      const pieces = await withoutSpurs(hops, points, between);
      const route = assemble(pieces, points);
      if (route.distanceMeters < SHORTEST_RIDE_METERS) throw tooShort(points);
      return Object.assign(route, {
        pieces,
        segments: pieces.map(({ segment }) => segment),
        avoided: avoided.map((road) => ({
          road: road.label,
          polylines: road.parts.map(({ polyline }) => polyline),
          isRidden: pieces.some((piece) => passes(piece, road)),
        })),
      });
    }

    /** The numbers of the ways that some spots keep a plan off. */
    const waysAvoided = async (spots) =>
      (await avoidedRoadsOf(spots)).flatMap(({ wayIds }) => [...wayIds]);

    return { snap, segmentBetween, lineBetween, trace, waysAvoided, inTurn };
  };
}

/** A router for a process that has the region to itself. */
export const createRouter = (region) => createRouters(region)();
