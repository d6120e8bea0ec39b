import { isSamePlace, nearestOnLine, pointAlong } from "#rules";
import { legsOf } from "./legs";
import { legAt, nextId } from "./reading";

/**
 * The line of some points, and where each of them falls on it.
 *
 * @typedef {object} Road
 * @property {import("#rules").Position[]} line
 * @property {number[]} lineIndexes
 */

/**
 * The spot of a road nearest to a place, with the `gap` between points in which
 * it lies. A place's `alongMeters` tells apart two passes of one road.
 */
export function spotOn({ line, lineIndexes }, place) {
  const spot = nearestOnLine(place, line);
  const { index } =
    place.alongMeters === undefined
      ? spot
      : pointAlong(line, place.alongMeters);
  const gap = lineIndexes.findIndex((at, i) => i > 0 && at > index);
  return { ...spot, gap: gap < 0 ? lineIndexes.length - 1 : gap };
}

export const insertAt = (points, index, point) => [
  ...points.slice(0, index),
  point,
  ...points.slice(index),
];

export const unshapeLeg = (points, leg) =>
  points.filter((point, i) => !point?.shaping || legAt(points, i) !== leg);

/** Unshapes a leg, unless it is a loop by itself and would be left with no line. */
export function straightenLeg(points, leg) {
  const { from, to } = legsOf(points)[leg];
  return from && to && isSamePlace(from, to) ? points : unshapeLeg(points, leg);
}

/** Pulls the line from a position on it to `target`, or else holds it there. */
export function addShapingPoint(points, position, road, target) {
  const spot = spotOn(road, position);
  const { lat, lng } = target ?? spot;
  const point = { id: nextId(points), lat, lng, shaping: true };
  return insertAt(points, spot.gap, point);
}
