import { bearingBetween, indexAtMost, metersBetween, pointAlong } from "#rules";
import { turnBetween } from "../../../region/turns.js";

/**
 * A way round part of a line.
 *
 * @typedef {object} Detour
 * @property {number} first The index of the line at which it leaves.
 * @property {number} last And at which it is back.
 * @property {import("../line/roadLines.js").RoadLine} roads From the one to the other.
 */

/** The engine takes a spot within 5 m of a junction for the junction, and then ignores its banned turns. */
const CLEAR_METERS = 7;
const SAME_WAY_DEGREES = 60;
const BESIDE_METERS = 15;
const MOST_TRIES = 8;

/**
 * Where a detour can leave a line (`side` -1) or rejoin it (1): the first spot
 * from `meters` outward that is well inside a sound step. Null past the line's end.
 */
function edgeFrom({ line, along, isSound }, meters, side) {
  if (meters <= 0 || meters >= along.at(-1)) return null;
  let step = indexAtMost(along, meters);
  for (; step >= 0 && step < line.length - 1; step += side) {
    const least = along[step] + CLEAR_METERS;
    const most = along[step + 1] - CLEAR_METERS;
    if (!isSound[step] || least > most) continue;
    const at = Math.min(most, Math.max(least, meters));
    return { ...pointAlong(line, at, along), meters: at, step };
  }
  return null;
}

/** How far a detour runs back over the part of the line that is kept, beyond one of its edges. */
function doubledMeters(found, held, edge, side) {
  if (!edge) return 0;
  const length = found.along.at(-1);
  if (length === 0) return BESIDE_METERS;
  const onFound = (meters) =>
    pointAlong(found.line, side < 0 ? meters : length - meters, found.along);
  const onHeld = (meters) =>
    pointAlong(held.line, Math.max(0, edge.meters + side * meters), held.along);
  const [bearing, backward] = [onFound, onHeld].map((pointAt) =>
    bearingBetween(pointAt(0), pointAt(Math.min(CLEAR_METERS, length))),
  );
  if (Math.abs(turnBetween(bearing, backward)) > SAME_WAY_DEGREES) return 0;
  let meters = BESIDE_METERS;
  while (
    meters < length &&
    metersBetween(onFound(meters), onHeld(meters)) < BESIDE_METERS
  )
    meters += BESIDE_METERS;
  return meters;
}

/** The engine's segment, which ends in the middle of two steps, drawn out to those steps' far ends. */
function detourOf(found, { line }, [leaving, rejoining]) {
  const first = leaving?.step ?? 0;
  const last = rejoining ? rejoining.step + 1 : line.length - 1;
  const drawn = [...found.line];
  if (leaving) drawn[0] = line[first];
  if (rejoining) drawn[drawn.length - 1] = line[last];
  return { first, last, roads: { line: drawn, ways: found.ways } };
}

const SIDES = [-1, 1];

/**
 * Yields the router's ways between two distances along a `held` line. Where the
 * first would double back, one leaves the line earlier or rejoins it later.
 * With `mayRideOn`, another keeps the line's direction at both edges, which is
 * right where the line itself turns back, as round a roundabout.
 *
 * @param {{line: object[], along: Float64Array, isSound: boolean[]}} held `isSound` is by step.
 * @returns {AsyncGenerator<Detour>}
 */
export default async function* detoursBetween(
  held,
  distances,
  { between, mayRideOn },
) {
  const { line } = held;
  const find = ([from, to]) => between(from ?? line[0], to ?? line.at(-1));
  const headed = (edge) =>
    edge && {
      ...edge,
      heading: Math.floor(bearingBetween(line[edge.step], line[edge.step + 1])),
    };

  let edges = SIDES.map((side, i) => edgeFrom(held, distances[i], side));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const found = await find(edges);
    if (!found) return;
    const doubledOf = (segment) =>
      SIDES.map((side, i) => doubledMeters(segment, held, edges[i], side));
    const doubled = doubledOf(found);
    if (!doubled.some(Boolean)) return yield detourOf(found, held, edges);
    const onward = mayRideOn && tries === 0 && (await find(edges.map(headed)));
    if (onward && !doubledOf(onward).some(Boolean))
      yield detourOf(onward, held, edges);
    edges = SIDES.map((side, i) =>
      doubled[i]
        ? edgeFrom(held, edges[i].meters + side * doubled[i], side)
        : edges[i],
    );
  }
}
