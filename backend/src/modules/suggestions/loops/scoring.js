import { RADIANS } from "#rules";
import { LINK_FLAGS } from "../../../region/network.js";
import seededRandom from "../../../utils/seededRandom.js";
import { MARKS, WANTED } from "../marks.js";

/**
 * What adds up along a loop, as places in a list: its `SIZE` in the measure
 * that was asked for, its `WORTH` in metres of bends, the metres of road ridden `TWICE`,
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
  heading: 0.3,
  mood: 0.22,
  twice: 0.75,
  thrice: 8,
  shared: 0.06,
  sharedTooMuch: 10,
  off: 0.5,
  farOff: 3,
  // For each one:
  waypoint: 0.002,
  dullWaypoint: 0.03,
  crossing: 0.008,
  trouble: 0.1,
  turnAtDeadEnd: 0.15,
  turnInRoad: 0.22,
  // For the whole loop:
  retracing: 0.3,
  thin: 0.08,
};

const FREE_OFF = 0.01;
const FAR_OFF = 0.6 * MARKS.off;
const SHARED_ENOUGH = 0.88 * MARKS.shared;
/** A circle has 1, and a loop that goes out and back by roads side by side next to none. */
const ROUND_ENOUGH = 0.3;
/** Links are timed alone, and a rider slows where they meet. */
const JUNCTION_SECONDS = 2;
/** Links shorter than this are parts of one junction. */
const JUNCTION_METERS = 200;

export const retracedShareOf = (sums) => (2 * sums[TWICE]) / sums[METERS];

const over = (value, limit) => Math.max(0, value - limit);

/** Junctions count too, since they give away a town whose speed limits are not mapped. */
const dullMetersOf = (link) => link.dullMeters + JUNCTION_METERS;

/** What a waypoint takes from a score. One in a town is mostly a way to waste time there. */
export function priceOf({ links }, arc) {
  const link = links[arc >> 1];
  return dullMetersOf(link) > link.meters
    ? WEIGHTS.dullWaypoint
    : WEIGHTS.waypoint;
}

/**
 * The score of a loop that is round and like no other, which no loop with these
 * figures can beat. `off` is the share by which it misses its size. Early in a
 * search the marks count for less, by a `strictness` below 1.
 */
export function roughScoreOf(worth, twice, meters, off, price, strictness) {
  const retraced = (2 * twice) / meters;
  const marksLoss =
    WEIGHTS.off * Math.max(off / 10, off - FREE_OFF) +
    WEIGHTS.farOff * over(off, FAR_OFF) +
    WEIGHTS.retracing * Math.min(1, over((2 * retraced) / MARKS.retraced, 1));
  return (
    worth / meters - price - WEIGHTS.twice * retraced - strictness * marksLoss
  );
}

export function scoreOf(sums, off, price, strictness) {
  const meters = sums[METERS];
  const roundness = (4 * Math.PI * Math.abs(sums[SWEEP])) / (meters * meters);
  let loss = WEIGHTS.thin * over(ROUND_ENOUGH, roundness);
  for (let i = SHARED; i < SUMS; i++) {
    const shared = sums[i] / meters;
    loss +=
      WEIGHTS.shared * shared +
      strictness * WEIGHTS.sharedTooMuch * over(shared, SHARED_ENOUGH);
  }
  return (
    roughScoreOf(sums[WORTH], sums[TWICE], meters, off, price, strictness) -
    loss
  );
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

/** `SUMS` figures for each link of a graph, ridden from its `a`. Bends count `keenness` times. Every seed but 0 has a mood of its own. */
export function linkFiguresOf({ links, head, east, north }, wish, keenness) {
  const { options, heading, measure, seed, aboutMeters } = wish;
  const mood = seed > 0 ? moodOf(seededRandom(~seed), aboutMeters) : () => 0;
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
      measure === "seconds"
        ? link.seconds +
          JUNCTION_SECONDS * Math.min(1, link.meters / JUNCTION_METERS)
        : link.meters;
    figures[at + METERS] = link.meters;
    figures[at + SWEEP] = (east[a] * north[b] - east[b] * north[a]) / 2;
    figures[at + WORTH] =
      keenness * bends * link.bendMeters -
      WEIGHTS.dull * dullMetersOf(link) +
      liking * link.meters;
  });
  return figures;
}
