import { segmentsOfPlan } from "#rules";
import holdsOf from "./held/choosing.js";
import { displacedMetersOf, hasFaults } from "./held/faults.js";
import { ledToEnds, mendedLeg, onHeldRoads, spotOf } from "./held/holding.js";
import assemble from "./line/assembly.js";
import { indexOfSpot } from "./line/dearerLines.js";
import { closeGaps, endToEnd } from "./line/gaps.js";
import withoutRetracing from "./line/retracing.js";
import { metersWhere } from "./line/roadLines.js";
import { pinOf } from "./line/snapping.js";
import withoutSpurs from "./line/spurs.js";
import { lostStretchesOf } from "./held/mending.js";
import { notConnected, offRoad, tooShort } from "./refusals.js";

/**
 * One segment of a plan: what was asked, and what was found.
 *
 * @typedef {object} Routed
 * @property {import("#rules").Position} from A spot on a road.
 * @property {import("#rules").Position} to
 * @property {object} options Its leg's.
 * @property {?import("./line/describe.js").Segment} segment
 * @property {boolean} [isHeld] Its roads are settled, and no other part of the plan may move them.
 */

/**
 * @typedef {import("./line/assembly.js").Assembly & TracedExtras} Traced
 *
 * @typedef {object} TracedExtras
 * @property {{road: string, polylines: string[], isRidden: boolean, riddenMeters: number}[]} avoided
 *   One for each of the plan's `avoidRoads`.
 * @property {import("./held/mending.js").LostStretch[]} lost
 * @property {number} displacedMeters The sound held road that was left, to get round something else.
 */

const SHORTEST_RIDE_METERS = 50;

/** A list with an entry for each segment, as one list for each leg. */
function byLeg(list, points) {
  const legs = [];
  list.forEach((each, i) =>
    points[i].shaping ? legs.at(-1).push(each) : legs.push([each]),
  );
  return legs;
}

async function afresh({ from, to, options }, router) {
  const segment = await router.segmentBetween(from, to, options);
  return { from, to, options, segment };
}

async function connected(finding, router) {
  const routed = await Promise.all(finding);
  if (routed.every(({ segment }) => segment)) return routed;
  throw await notConnected(routed, router);
}

/** Each segment on its held roads, faults and all, or else on the router's choice. */
async function firstRoutedOf(plan, router, region) {
  const { points } = plan;
  const segments = segmentsOfPlan(plan);
  const holds = await holdsOf(plan, segments, router);
  const spots = await Promise.all(
    points.map((point, i) => {
      const { options } = segments[i - 1] ?? segments[0];
      return spotOf(pinOf(point, options), holds[i - 1], holds[i], router);
    }),
  );
  if (spots.includes(null))
    throw offRoad(points, spots.indexOf(null), region.info.bounds);
  const finding = segments.map(async ({ options }, i) => {
    const asked = { from: spots[i], to: spots[i + 1], options };
    const held = holds[i] && (await onHeldRoads(holds[i], asked, router));
    return held ?? afresh(asked, router);
  });
  return connected(finding, router);
}

/** Mends each leg. Where that fails, its faulty segments are routed afresh. */
async function withoutFaults(routed, points, router) {
  const [finding, lost] = [[], []];
  for (const leg of byLeg(routed, points)) {
    const mended = (await mendedLeg(leg, router)) ?? {
      leg,
      lost: leg.flatMap(({ segment }) => lostStretchesOf(segment)),
    };
    finding.push(...mended.leg);
    lost.push(...mended.lost);
  }
  const sound = (each) =>
    hasFaults(each.segment) ? afresh(each, router) : each;
  return { routed: await connected(finding.map(sound), router), lost };
}

const avoidedReportOf = (road, segments) => ({
  road: road.label,
  polylines: road.parts.map(({ polyline }) => polyline),
  isRidden: segments.some((segment) => indexOfSpot(segment, road) >= 0),
  riddenMeters: Math.round(
    segments.reduce(
      (sum, segment) =>
        sum + metersWhere(segment, ({ way }) => road.wayIds.has(way.id)),
      0,
    ),
  ),
});

/**
 * A plan's line, or a 422 that says which point is the cause.
 *
 * @param {import("./router.js").Router} router
 * @returns {Promise<Traced>}
 */
export default async function trace(plan, router, region) {
  const { points } = plan;
  const segmentFor = (each) =>
    each.isHeld
      ? ledToEnds(each, router)
      : router.segmentBetween(each.from, each.to, each.options, each.keepOff);

  const first = await firstRoutedOf(plan, router, region);
  const { routed: sound, lost } = await withoutFaults(first, points, router);
  // A way round may reach past a shaping point, into a segment that had no fault.
  const replaced = first
    .filter((each, i) => each.isHeld && each !== sound[i])
    .map(({ segment }) => segment);
  const routed = plan.noRetrace
    ? await withoutRetracing(sound, segmentFor, region.roads)
    : sound;
  await closeGaps(routed, segmentFor);
  const segments = endToEnd(await withoutSpurs(routed, points, segmentFor));

  const assembly = assemble(segments, plan);
  if (assembly.distanceMeters < SHORTEST_RIDE_METERS) throw tooShort(points);
  const avoided = (await router.avoidedRoadsOf(plan.avoidRoads)).map((road) =>
    avoidedReportOf(road, segments),
  );
  const displacedMeters = displacedMetersOf(replaced, segments);
  return Object.assign(assembly, { avoided, lost, displacedMeters });
}
