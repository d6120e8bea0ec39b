import {
  WAYSIDE_METERS,
  detourBy,
  legOptionsOf,
  metersBetween,
  withLegOptions,
} from "#rules";
import { pointAt, withPurpose } from "./details";
import {
  setDestination,
  setStart,
  withoutDestination,
  withoutStart,
} from "./ends";
import { legsOf, lengthOf, pointsOf } from "./legs";
import { hasEnds, lastOf, legAt, nextId } from "./reading";
import { insertAt, spotOn } from "./shaping";

/** A stop is at the wayside if it lengthens the way between its neighbours by less than this share. */
const WAYSIDE_SHARE = 0.1;

function cheapestGap(points, place) {
  let best = { detour: Infinity };
  for (let index = 1; index < points.length; index++) {
    const detour = detourBy(place, points[index - 1], points[index]);
    // Out and back cost the same. The later gap keeps stops in the order added.
    if (detour < best.detour + 1) best = { index, detour };
  }
  return best.index;
}

/** Both halves of the leg that a stop splits keep its options. */
function insertStop(points, index, place, isWayside) {
  const { options, shaping } = legsOf(points)[legAt(points, index)];
  const stop = {
    ...withPurpose(pointAt(nextId(points), place), place.purpose),
    ...(isWayside
      ? { wayside: true }
      : shaping.length > 0 && { olderShaping: shaping.map(({ id }) => id) }),
  };
  return insertAt(points, index, withLegOptions(stop, options));
}

/**
 * Adds a stop where it adds least, or after the others while an end is missing.
 * `road` is the line for these points, if known.
 */
export function addStop(points, place, road) {
  if (!hasEnds(points)) return insertStop(points, points.length - 1, place);
  const spot = road && spotOn(road, place);
  const isWayside =
    spot &&
    (place.alongMeters !== undefined || spot.offMeters <= WAYSIDE_METERS);
  const index = isWayside ? spot.gap : cheapestGap(points, place);
  return insertStop(points, index, place, isWayside);
}

/** A dropped pin is the start, then the destination, then a stop. */
export function dropPin(points, place, road) {
  if (!points[0]) return setStart(points, place);
  if (!lastOf(points)) return setDestination(points, place);
  return addStop(points, place, road);
}

/** Two legs that become one take the options of the longer. */
const joinedOptionsOf = (arriving, leaving) =>
  (lengthOf(arriving) > lengthOf(leaving) ? arriving : leaving).options;

const isWayside = (stop, from, to) =>
  stop.wayside ||
  detourBy(stop, from, to) <= WAYSIDE_SHARE * metersBetween(from, to);

/** A stored plan does not say which stops were added beside its line, but the points around one do. */
function isBetweenShaping(points, index) {
  const [before, stop, after] = points.slice(index - 1, index + 2);
  return (
    (before.shaping || after.shaping) &&
    (Boolean(stop.purpose) || isWayside(stop, before, after)) &&
    !stop.olderShaping
  );
}

/** The line outlasts a wayside stop. Any other takes along the shaping made for it. */
function withoutStop(points, index) {
  const [stop, legs, at] = [
    points[index],
    legsOf(points),
    legAt(points, index),
  ];
  const [arriving, leaving] = [legs[at], legs[at + 1]];
  const [from, to] = [arriving.from, leaving.to];
  const keepsLine =
    from &&
    to &&
    (isWayside(stop, from, to) || isBetweenShaping(points, index));
  const shaping = [...arriving.shaping, ...leaving.shaping].filter(
    ({ id }) => keepsLine || stop.olderShaping?.includes(id),
  );
  const options = joinedOptionsOf(arriving, leaving);
  legs.splice(at, 2, { from, to, shaping, options, isNew: !keepsLine });
  return pointsOf(legs);
}

/** Removes a point. The nearest stop takes the place of a removed end. */
export function removePoint(points, index) {
  if (index === 0) return withoutStart(points);
  if (index === points.length - 1) return withoutDestination(points);
  return points[index].shaping
    ? points.filter((_, i) => i !== index)
    : withoutStop(points, index);
}

const replaceAt = (points, index, point) =>
  points.map((old, i) => (i === index ? point : old));

/** Turns a shaping point into a stop, or a stop into a shaping point. */
export function toggleShaping(points, index) {
  const { shaping, stopOptions, ...point } = points[index];
  if (!shaping) {
    const through = { shaping: true, stopOptions: legOptionsOf(point) };
    return replaceAt(points, index, { ...withLegOptions(point), ...through });
  }
  const stop = stopOptions
    ? withLegOptions(point, stopOptions)
    : withLegOptions(
        { ...point, wayside: true },
        legsOf(points)[legAt(points, index)].options,
      );
  return replaceAt(points, index, stop);
}
