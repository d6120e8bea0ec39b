import {
  RADIANS,
  bearingBetween,
  boundsOf,
  heldLinesOf,
  planOf,
  whyNotPlan,
} from "#rules";
import { waysOf } from "../../../region/network.js";
import { faultsAmong } from "../faults.js";
import { knotsIn, stepsOf, waysUnder } from "../measures.js";
import { lossOfShape, lossOfSize, qualityOf } from "./scoring.js";
import { positionOf } from "./spots.js";

/**
 * A tour as the router rides it.
 *
 * @typedef {object} RiddenTour
 * @property {import("#rules").Plan} plan
 * @property {object} route What the router traced.
 * @property {object} preview What `POST /route` says of it.
 * @property {object} steps Its `stepsOf`.
 * @property {number} score
 * @property {number} onCourse From 1 where it lies in the direction asked for, or none was, to -1.
 * @property {number} off The share by which it is longer than was asked.
 * @property {number} unforeseen How much greater its size is than the search foresaw.
 * @property {number} retraced The share of its length that is on roads ridden twice, both times counted.
 * @property {number} unwantedMeters On roads that are avoided, shut, unpaved or the like.
 * @property {import("#rules").Warning[]} faults
 */

/** The router may take another street through a village, but no more. */
const STRAY_METERS = 300;
/** From a place off the network, it may know a better way to the through roads. */
const NEAR_PLACE_METERS = 800;
const SHORTEST_PINNED_METERS = 60;
const MOST_TRACES = 4;
/** A ford has no length to speak of. */
const FAULT_METERS = 500;

const metersOf = (links) => links.reduce((sum, link) => sum + link.meters, 0);

const linksOf = (tour, { graph, paths }) =>
  paths.linksOf(tour).map((i) => graph.links[i]);

/** How much road is ridden back along its other carriageway. */
function metersAcrossOf(links) {
  const ids = new Set(links.map(({ id }) => id));
  return metersOf(links.filter(({ twin }) => ids.has(twin))) / 2;
}

function onCourseOf(line, { places: [start], heading }) {
  if (heading === undefined) return 1;
  const [west, south, east, north] = boundsOf(line);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return Math.cos((bearingBetween(start, middle) - heading) * RADIANS);
}

/** The links that the router must ride from each waypoint of a tour to the next. */
function linksToRide(tour, { graph: { links }, paths }) {
  const leewayOf = ({ lead }) =>
    lead.meters && NEAR_PLACE_METERS + 2 * lead.meters;
  const lengths = paths.listOf(tour, "meters");
  return paths.listOf(tour, "arcs").map((arcs, i) => {
    let ridden = 0;
    return arcs
      .map((arc) => links[arc >> 1])
      .filter((link) => {
        const middle = (ridden += link.meters) - link.meters / 2;
        return (
          middle > leewayOf(tour[i]) &&
          lengths[i] - middle > leewayOf(tour[i + 1])
        );
      });
  });
}

/**
 * The points that make the router ride a tour, and its `route` through them.
 * The search has the router's prices, so its waypoints are
 * mostly enough. Where the router takes another way, a point is added on the
 * longest link that it missed.
 */
async function pointsOfTour(tour, ground, options, { router, lineOf, named }) {
  const shapingAt = (spot) => ({ ...positionOf(spot, lineOf), shaping: true });
  const wanted = linksToRide(tour, ground);
  const pinned = wanted.map(() => new Set());
  let found;
  for (let traces = 0; traces < MOST_TRACES; traces++) {
    const points = tour.flatMap(({ place, spot }, i) => [
      place ? named(place) : shapingAt(spot),
      ...(wanted[i] ?? [])
        .filter((link) => pinned[i].has(link))
        .map((link) => shapingAt({ link, share: 0.5 })),
    ]);
    if (whyNotPlan({ points }) || points.length === found?.points.length) break;
    found = { points, route: await router.trace({ ...options, points }) };
    const ridden = waysUnder(found.route.segments);
    wanted.forEach((links, i) => {
      const missed = links.filter(
        (link) =>
          link.meters > SHORTEST_PINNED_METERS &&
          !link.isPart &&
          !waysOf(link).every((way) => ridden.has(way)),
      );
      if (metersOf(missed) > STRAY_METERS)
        pinned[i].add(missed.reduce((a, b) => (b.meters > a.meters ? b : a)));
    });
  }
  return found;
}

/**
 * A tour's `plan`, and the `route` that it gives. The search has already weighed
 * any road that it rides twice or was told to avoid, so the plan must not let the
 * router dodge those through back streets.
 */
export async function planOfTour(tour, ground, { options }, tools) {
  const { router } = tools;
  const links = linksOf(tour, ground);
  const twice =
    metersOf(links) - metersOf([...new Set(links)]) + metersAcrossOf(links);
  const noRetrace = options.noRetrace && twice < STRAY_METERS;
  const plain = { ...options, noRetrace, avoidRoads: [] };
  const { points, route } = await pointsOfTour(tour, ground, plain, tools);
  const plan = planOf({ ...options, points });
  const isTrue = async () =>
    (await router.trace(plan)).polyline === route.polyline;
  if (plan.avoidRoads.length === 0) {
    plan.noRetrace &&= noRetrace || (await isTrue());
    return { plan, route };
  }
  const ridden = waysUnder(route.segments);
  const avoided = await router.waysAvoided(plan.avoidRoads);
  if (!avoided.some((way) => ridden.has(way)) && (await isTrue()))
    return { plan, route };
  plan.heldLines = heldLinesOf(plan, route);
  return { plan, route: await router.trace(plan) };
}

/** @returns {Promise<RiddenTour>} */
export default async function rideOf(tour, { ground, judge, wish }, tools) {
  const { paths, isUnwanted } = ground;
  const { plan, route } = await planOfTour(tour, ground, wish, tools);
  const preview = await tools.previewOf(route, plan);
  const faults = faultsAmong(preview.warnings, wish.options, tools.kickoff);
  const links = linksOf(tour, ground);
  const steps = stepsOf(route.line);
  const size =
    wish.measure === "seconds" ? route.durationSeconds : route.distanceMeters;
  const off = size / wish.size - 1;

  const retraced = Math.min(
    1,
    (2 * (steps.repeated + metersAcrossOf(links))) / steps.meters,
  );
  const shape = { ...judge.shapes.of(tour), retraced, knots: knotsIn(route) };
  return {
    ...{ plan, route, preview, steps, faults, off, retraced },
    score:
      qualityOf(paths.sumOf(tour, "worth"), steps.meters) -
      lossOfSize(off) -
      lossOfShape(shape),
    onCourse: onCourseOf(route.line, wish),
    unforeseen: size - paths.sumOf(tour, "size"),
    unwantedMeters: faults.reduce(
      (sum, fault) => sum + FAULT_METERS + fault.distanceMeters,
      metersOf(links.filter(isUnwanted)),
    ),
  };
}
