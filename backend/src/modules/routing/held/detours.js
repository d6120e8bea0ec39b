import { bearingBetween, indexAtMost, metersBetween, pointAlong } from "#rules";
import { turnBetween } from "../../../region/turns.js";
import { REACH_METERS } from "../line/matching.js";
import { isPointOf } from "../line/roadLines.js";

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
/** The two directions of a road may part for this long, as at a roundabout or through a village. */
const PARTED_METERS = 400;
const LEAST_MOVE_METERS = 15;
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

const headingAt = ({ step }, { line }) =>
  Math.floor(bearingBetween(line[step], line[step + 1]));

/** Whether a detour faces the wrong way at an edge, or falls short of it because that road is cut off. */
function failsToMeet(found, held, edge, side) {
  if (!edge) return false;
  const length = found.along.at(-1);
  if (length === 0) return true;
  const [end, inside] = [0, Math.min(CLEAR_METERS, length)].map((meters) =>
    pointAlong(found.line, side < 0 ? meters : length - meters, found.along),
  );
  if (metersBetween(end, edge) > REACH_METERS) return true;
  const outward = headingAt(edge, held) + (side < 0 ? 180 : 0);
  return (
    Math.abs(turnBetween(bearingBetween(end, inside), outward)) <
    SAME_WAY_DEGREES
  );
}

/** How much of the line that is kept, from an edge outward, a detour rides as well. */
function doubledMeters(found, { line, along }, edge, side) {
  if (!edge) return 0;
  const isRidden = isPointOf([found]);
  let [doubled, missed] = [0, 0];
  const first = side < 0 ? edge.step : edge.step + 1;
  for (let i = first; line[i] && missed - doubled < PARTED_METERS; i += side) {
    missed = Math.abs(along[i] - edge.meters);
    if (isRidden(line[i])) doubled = missed;
  }
  return doubled;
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
  const headed = (edge) => edge && { ...edge, heading: headingAt(edge, held) };
  let edges = SIDES.map((side, i) => edgeFrom(held, distances[i], side));
  const atEdges = (measure, found) =>
    SIDES.map((side, i) => measure(found, held, edges[i], side));

  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const found = await find(edges);
    if (!found) return;
    const isApart = atEdges(failsToMeet, found);
    if (!isApart.includes(true)) yield detourOf(found, held, edges);
    else if (mayRideOn && tries === 0) {
      const onward = await find(edges.map(headed));
      if (onward && !atEdges(failsToMeet, onward).includes(true))
        yield detourOf(onward, held, edges);
    }
    const doubled = atEdges(doubledMeters, found);
    if (![...isApart, ...doubled].some(Boolean)) return;
    edges = SIDES.map((side, i) =>
      isApart[i] || doubled[i]
        ? edgeFrom(
            held,
            edges[i].meters +
              side * (doubled[i] + LEAST_MOVE_METERS * 2 ** tries),
            side,
          )
        : edges[i],
    );
  }
}
