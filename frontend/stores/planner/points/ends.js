import { pointAt } from "./details";
import { legsOf, newLeg, pointsOf, replacePlaces } from "./legs";
import { comesBack, isLoop, lastOf, nextId, placeIndexesOf } from "./reading";

function withEnds(points, start, finish) {
  const last = placeIndexesOf(points).length - 1;
  const ends = { 0: start, [last]: finish };
  return replacePlaces(points, (place, order) =>
    order in ends ? ends[order] : place,
  );
}

/** A loop's finish moves with its start. */
export function setStart(points, place) {
  const id = nextId(points);
  const finish = comesBack(points) ? pointAt(id + 1, place) : lastOf(points);
  return withEnds(points, pointAt(id, place), finish);
}

export const setDestination = (points, place) =>
  withEnds(points, points[0], pointAt(nextId(points), place));

/** Empties an end, to be chosen again. A loop with no start is still a loop. */
export function clearEnd(points, index) {
  if (index > 0) return withEnds(points, points[0], null);
  if (!isLoop(points)) return withEnds(points, null, lastOf(points));
  const open = withEnds(points, null, null);
  return [...open.slice(0, -1), { ...lastOf(points), closesLoop: true }];
}

/** Carries on to the start. The old destination becomes a stop. */
export function backToStart(points) {
  if (!points[0] || isLoop(points)) return points;
  const home = { ...points[0], id: nextId(points) };
  return lastOf(points)
    ? pointsOf([...legsOf(points), newLeg(lastOf(points), home)])
    : withEnds(points, points[0], home);
}

/** The last stop, if there is one, becomes the destination. */
export function withoutDestination(points) {
  const legs = legsOf(points).slice(0, -1);
  return legs.length > 0 ? pointsOf(legs) : [points[0], null];
}

/** The first stop becomes the start, and a loop then comes back to it. */
export function withoutStart(points) {
  const legs = legsOf(points).slice(1);
  if (legs.length === 0) return [null, isLoop(points) ? null : lastOf(points)];
  const rest = pointsOf(legs);
  if (!isLoop(points)) return rest;
  return withEnds(rest, rest[0], { ...rest[0], id: lastOf(points).id });
}
