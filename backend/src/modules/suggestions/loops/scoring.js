import { RADIANS } from "#rules";
import { LINK_FLAGS } from "../../../region/network.js";
import { MARKS, WANTED } from "../marks.js";

/**
 * What adds up along a loop, as places in a list: its `SIZE` in the measure
 * that was asked for, its `WORTH` in metres of bends, the metres ridden `TWICE`,
 * the area that it `SWEEP`s, and the metres `SHARED` with each rival loop.
 */
export const [SIZE, METERS, WORTH, TWICE, SWEEP, SHARED] = [0, 1, 2, 3, 4, 5];
export const SUMS = SHARED + WANTED - 1;

/** A score is a bend share: 0.01 is worth one more metre of bends in a hundred. */
export const WEIGHTS = {
  // For each share of the loop's length:
  twistyBends: 1,
  otherBends: 0.15,
  dull: 0.05,
  dated: 0.1,
  heading: 0.2,
  mood: 0.16,
  twice: 1.2,
  thrice: 8,
  shared: 0.06,
  sharedTooMuch: 2.5,
  off: 0.7,
  farOff: 3,
  // For each one:
  waypoint: 0.002,
  crossing: 0.005,
  turnAtDeadEnd: 0.04,
  turnInRoad: 0.12,
  // For the whole loop:
  retracing: 0.3,
  roundness: 0.08,
};

const FREE_OFF = 0.01;
const FAR_OFF = 0.6 * MARKS.off;
const SHARED_ENOUGH = 0.85 * MARKS.shared;
/** A circle has 1, and a loop that goes out and back by roads side by side next to none. */
const ROUND_ENOUGH = 0.3;
/** Links are timed alone, and a rider slows where they meet. */
const JUNCTION_SECONDS = 2;

/** No loop scores more than this before its loss for missing the size. */
export const BEST_SCORE = 1;

const over = (value, limit) => Math.max(0, value - limit);

export const lossForMissing = (off) =>
  WEIGHTS.off * Math.max(off / 10, off - FREE_OFF) +
  WEIGHTS.farOff * over(off, FAR_OFF);

/**
 * `off` is the share by which a loop misses its size. Early in a search the
 * marks count for less, by a `strictness` below 1.
 */
export function scoreOf(sums, off, waypoints, strictness) {
  const meters = sums[METERS];
  const twice = sums[TWICE] / meters;
  const roundness = (4 * Math.PI * Math.abs(sums[SWEEP])) / (meters * meters);
  let score =
    sums[WORTH] / meters +
    WEIGHTS.roundness * Math.min(roundness, ROUND_ENOUGH) -
    WEIGHTS.waypoint * waypoints -
    WEIGHTS.twice * twice;
  let marksLoss =
    lossForMissing(off) +
    WEIGHTS.retracing * Math.min(1, over((2 * twice) / MARKS.retraced, 1));
  for (let i = SHARED; i < SUMS; i++) {
    score -= (WEIGHTS.shared * sums[i]) / meters;
    marksLoss += WEIGHTS.sharedTooMuch * over(sums[i] / meters, SHARED_ENOUGH);
  }
  return score - strictness * marksLoss;
}

/** A liking for some parts of the map over others, from -1 to 1, that differs with each draw. */
function moodOf(random, loopMeters) {
  const waves = [1, 2, 4].map((count) => {
    const [angle, phase] = [random(), random()].map((n) => 2 * Math.PI * n);
    const pitch = (4 * Math.PI * count) / loopMeters;
    return [pitch * Math.sin(angle), pitch * Math.cos(angle), phase];
  });
  return (east, north) =>
    waves.reduce(
      (sum, [x, y, phase]) => sum + Math.sin(x * east + y * north + phase),
      0,
    ) / waves.length;
}

/** `SUMS` figures for each link of a graph, ridden from its `a`. Every seed but 0 has a mood of its own. */
export function linkFiguresOf({ links, head, east, north }, wish, random) {
  const { options, heading, measure, seed, aboutMeters } = wish;
  const mood = seed > 0 ? moodOf(random, aboutMeters) : () => 0;
  const bends =
    options.style === "twisty" ? WEIGHTS.twistyBends : WEIGHTS.otherBends;
  const figures = new Float32Array(SUMS * links.length);
  links.forEach((link, i) => {
    const [a, b] = [head[2 * i + 1], head[2 * i]];
    const [x, y] = [(east[a] + east[b]) / 2, (north[a] + north[b]) / 2];
    const onCourse =
      heading === undefined
        ? 0
        : Math.cos(Math.atan2(x, y) - heading * RADIANS);
    const liking =
      WEIGHTS.heading * onCourse +
      WEIGHTS.mood * mood(x, y) -
      (link.flags & LINK_FLAGS.dated ? WEIGHTS.dated : 0);
    const at = SUMS * i;
    figures[at + SIZE] =
      measure === "seconds" ? link.seconds + JUNCTION_SECONDS : link.meters;
    figures[at + METERS] = link.meters;
    figures[at + SWEEP] = (east[a] * north[b] - east[b] * north[a]) / 2;
    figures[at + WORTH] =
      bends * link.bendMeters -
      WEIGHTS.dull * link.dullMeters +
      liking * link.meters;
  });
  return figures;
}
