import {
  RADIANS,
  bearingBetween,
  metersBetween,
  pointBetween,
  projectOnStep,
} from "#rules";
import { paddedBoundsOf } from "../../../utils/positions.js";

/** A line this near to a way lies on it, as a new map may draw a road a little to one side. */
export const REACH_METERS = 15;
/** How much of a line shares one look-up of the ways around it. */
const AT_ONCE = { steps: 16, meters: 2000 };
const STEPS_A_TURN = 250;
/** A way at right angles counts as this much farther off, or the step's length if that is less. */
const CROSSWISE_METERS = 10;
const STAYING_METERS = 0.5;

/** The steps of the ways that pass some points, as `{way, index, a, b}`. */
function wayStepsAround(points, roads) {
  const bounds = paddedBoundsOf(points, REACH_METERS);
  const [west, south, east, north] = bounds;
  const steps = [];
  for (const way of roads.within(bounds)) {
    for (let index = 0; index < way.line.length - 1; index++) {
      const [a, b] = [way.line[index], way.line[index + 1]];
      const isOutside =
        Math.max(a.lng, b.lng) < west ||
        Math.min(a.lng, b.lng) > east ||
        Math.max(a.lat, b.lat) < south ||
        Math.min(a.lat, b.lat) > north;
      if (!isOutside) steps.push({ way, index, a, b });
    }
  }
  return steps;
}

/** The way steps `near` a line, from one index `until` another. */
function surroundingsFrom(line, first, roads) {
  const last = Math.min(first + AT_ONCE.steps, line.length - 1);
  let until = first;
  while (
    until < last &&
    metersBetween(line[first], line[until + 1]) < AT_ONCE.meters
  )
    until++;
  if (until > first)
    return { near: wayStepsAround(line.slice(first, until + 1), roads), until };
  // The box round one long step could hold the whole region.
  const spots = [line[first], pointBetween(line[first], line[first + 1], 0.5)];
  return {
    near: spots.flatMap((spot) => wayStepsAround([spot], roads)),
    until: first + 1,
  };
}

function bestMatchOf(from, to, near, lastWay) {
  const middle = pointBetween(from, to, 0.5);
  const crosswise = Math.min(CROSSWISE_METERS, metersBetween(from, to));
  let best = { cost: Infinity, way: null };
  for (const { way, a, b } of near) {
    const { offMeters } = projectOnStep(middle, a, b);
    if (offMeters > REACH_METERS) continue;
    const angle = (bearingBetween(a, b) - bearingBetween(from, to)) * RADIANS;
    const cost =
      offMeters +
      crosswise * Math.abs(Math.sin(angle)) -
      (way.id === lastWay?.id ? STAYING_METERS : 0);
    if (cost < best.cost) best = { cost, way, forward: Math.cos(angle) > 0 };
  }
  return best;
}

/**
 * Lays a line on the region's ways by its shape alone, whatever their rules now
 * are. Yields, for each step, the `way` under it (null for none), whether it runs
 * `forward`, and the steps of all the ways `near`.
 */
function* matchSteps(line, roads) {
  let [near, way, forward] = [];
  for (let i = 0, until = 0; i < line.length - 1; i++) {
    if (i === until) ({ near, until } = surroundingsFrom(line, i, roads));
    ({ way, forward } = bestMatchOf(line[i], line[i + 1], near, way));
    yield { way, forward, near };
  }
}

/** What `stepOf(match, index)` makes of each step. A long line is read in turns, so that other requests get theirs. */
export async function matchInTurns(line, { roads, inTurn }, stepOf) {
  const steps = [];
  const matches = matchSteps(line, roads);
  function readOn() {
    const end = Math.min(steps.length + STEPS_A_TURN, line.length - 1);
    for (let i = steps.length; i < end; i++)
      steps.push(stepOf(matches.next().value, i));
  }
  while (steps.length < line.length - 1) await inTurn(readOn);
  return steps;
}

/** The engine's own line as its `edgesOf` would give it, a step to each edge. */
export const edgesUnder = (line, roads) =>
  Array.from(matchSteps(line, roads), ({ way, forward }, i) => ({
    way: way.id,
    forward,
    endIndex: i + 1,
  }));
