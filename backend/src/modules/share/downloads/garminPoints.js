import {
  distancesAlong,
  indexAtMost,
  isLoopRide,
  metersBetween,
  nearestOnLine,
  placesOfRide,
  pointAlong,
} from "#rules";

const MAX_POINTS = 50;
const MIN_GAP_METERS = 150;
const SAMPLES = 40;
const JUNCTION_REACH_METERS = 60;
// How much a straight metre counts toward needing a point, against a metre of detour.
const LENGTH_WEIGHT = 0.3;

function courseOf(line, warnings) {
  const along = distancesAlong(line);
  const ferries = warnings.filter(({ kind }) => kind === "ferry");
  return {
    line,
    along,
    total: along.at(-1),
    spotAt: (meters) => ({ ...pointAlong(line, meters, along), meters }),
    isAfloat: ({ index }) =>
      ferries.some(
        (ferry) => index >= ferry.fromIndex && index < ferry.toIndex,
      ),
  };
}

/**
 * The start, stops and finish, moved onto the line so that a unit cannot snap
 * them to another road. The legs say which pass of a road a stop belongs to.
 */
function viaPointsOf(view, { line, along, total, spotAt }) {
  const legsTotal = view.legs.reduce((sum, leg) => sum + leg.distanceMeters, 0);
  const reach = 100 + total / 500;
  let ridden = 0;
  let previous = 0;
  const stopMeters = view.stops.map((stop, i) => {
    ridden += view.legs[i].distanceMeters;
    const expected = (total * ridden) / (legsTotal || 1);
    const first = Math.min(
      indexAtMost(along, expected - reach),
      line.length - 2,
    );
    const last = indexAtMost(along, expected + reach) + 1;
    const near = nearestOnLine(stop, line.slice(first, last + 1));
    const index = first + near.index;
    previous = Math.max(
      previous,
      along[index] + metersBetween(line[index], near),
    );
    return previous;
  });
  const meters = [0, ...stopMeters, total];
  return placesOfRide(view).map(({ name }, i) => ({
    ...spotAt(meters[i]),
    name,
    via: true,
  }));
}

/**
 * The middle of the longest step near a spot. Junctions are corners of the
 * line, and a point on one may be taken for the side road.
 */
function clearOfJunctions({ line, along, spotAt }, { meters }) {
  const first = indexAtMost(along, meters - JUNCTION_REACH_METERS);
  const last = indexAtMost(along, meters + JUNCTION_REACH_METERS);
  let best = { length: -1 };
  for (let i = first; i <= Math.min(last, line.length - 2); i++) {
    const from = Math.max(along[i], meters - JUNCTION_REACH_METERS);
    const length =
      Math.min(along[i + 1], meters + JUNCTION_REACH_METERS) - from;
    if (length > best.length) best = { length, middle: from + length / 2 };
  }
  return spotAt(best.middle);
}

/**
 * The best place for a point between two others, and how much it is needed. A
 * unit cuts corners, so that is where the line strays most from the direct way.
 */
function gapBetween(course, from, to) {
  const length = to.meters - from.meters;
  const direct = metersBetween(from, to);
  let best = { need: -1 };
  for (let i = 1; i < SAMPLES; i++) {
    const spot = course.spotAt(from.meters + (length * i) / SAMPLES);
    const room = Math.min(spot.meters - from.meters, to.meters - spot.meters);
    if (room < MIN_GAP_METERS || course.isAfloat(spot)) continue;
    const detour = metersBetween(from, spot) + metersBetween(spot, to) - direct;
    const need = detour + 2 * room * LENGTH_WEIGHT;
    if (need > best.need) best = { need, spot };
  }
  return best;
}

function addShapingPoints(course, points) {
  const gaps = points
    .slice(1)
    .map((to, i) => gapBetween(course, points[i], to));
  while (points.length < MAX_POINTS) {
    const needs = gaps.map(({ need }) => need);
    const i = needs.indexOf(Math.max(...needs));
    if (!gaps[i].spot) break;
    const moved = clearOfJunctions(course, gaps[i].spot);
    const point = course.isAfloat(moved) ? gaps[i].spot : moved;
    points.splice(i + 1, 0, point);
    gaps.splice(
      i,
      1,
      gapBetween(course, points[i], point),
      gapBetween(course, point, points[i + 2]),
    );
  }
}

/** A unit ends a loop at once unless a via point lies well away from its start. */
function announceFarPoint(points) {
  const away = (point) => metersBetween(points[0], point);
  const farthest = points.reduce((a, b) => (away(b) > away(a) ? b : a));
  if (!points.some((point) => point.via && away(point) >= away(farthest) / 2)) {
    Object.assign(farthest, { name: "Turning point", via: true });
  }
}

/** At most 50 points of the line, in order: `{lat, lng, name, via}`. */
export default function garminPointsOf(view, line) {
  const course = courseOf(line, view.warnings);
  const points = viaPointsOf(view, course);
  addShapingPoints(course, points);
  if (isLoopRide(view)) announceFarPoint(points);
  return points.map(({ lat, lng, name, via = false }, i) => ({
    lat,
    lng,
    name: name ?? `Shaping ${i}`,
    via,
  }));
}
