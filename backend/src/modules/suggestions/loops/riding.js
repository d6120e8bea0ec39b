import { RADIANS, bearingBetween, boundsOf } from "#rules";
import { faultsAmong, nullWhereNoRoute } from "../faults.js";
import { MARKS, isGood } from "../marks.js";
import { bendShareOf, stepsOf, turnsRoundIn } from "../measures.js";
import courseOf from "./course.js";
import { arcsOf } from "./reroute.js";
import { METERS, SIZE, TWICE, retracedShareOf } from "./scoring.js";

/**
 * A loop as the router rides it.
 *
 * @typedef {object} RiddenLoop
 * @property {import("#rules").Plan} plan
 * @property {object} route What the router traced.
 * @property {object} steps Its `stepsOf`.
 * @property {number} matchedShare How much of it keeps to the loop that was found.
 * @property {import("#rules").Position[]} spurs Where it turns round and the loop that was found does not, as after a banned turn.
 * @property {number} onCourse From 1 where it lies in the direction asked for, or none was, to -1.
 * @property {number} off The share by which it is longer than was asked.
 * @property {number} ofForeseen Its size, over the one that the search foresaw.
 * @property {number} retraced The share of its length that is on roads ridden twice, both times counted.
 * @property {import("#rules").Warning[]} leadFaults Those between the start and the through roads, which can't be helped.
 * @property {import("#rules").Warning[]} faults The rest.
 */

/** A miss of this share is not worth more work. */
const NEAR_ENOUGH = 0.03;

/**
 * How far the router may stray between two shaping points, as a share of the
 * loop and in metres. It is first left free to take another street through a village.
 */
const LOOSELY = { share: 0.025, meters: 2000 };
const CLOSELY = { share: 0.002, meters: 300 };
/** A second try would change little for a loop followed this well, and take too long for one this long. */
const SETTLED = { matchedShare: 0.99, meters: 200_000 };
const BESIDE_LEAD_METERS = 300;

/** The spots worth another try. A long loop that misses the marks anyway keeps its spurs. */
export function troublesOf(ridden) {
  const isLost = ridden.steps.meters > SETTLED.meters && !isGood(ridden);
  return [...ridden.faults, ...(isLost ? [] : ridden.spurs)];
}

function onCourseOf(line, { start, heading }) {
  if (heading === undefined) return 1;
  const [west, south, east, north] = boundsOf(line);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return Math.cos((bearingBetween(start, middle) - heading) * RADIANS);
}

export const isMisjudged = ({ off, ofForeseen }, share) =>
  Math.min(Math.abs(off), Math.abs(ofForeseen - 1)) > share;

/**
 * Makes a loop into a plan with few points, and then, if the router made it
 * worse, into one with more.
 *
 * @returns {Promise<RiddenLoop[]>}
 */
export default async function ridesOf(loop, ground, wish, tools) {
  const { planAlong, preview, kickoff } = tools;
  const { start, options, measure, size } = wish;
  const { sums } = loop;
  const { line, hints } = courseOf(loop, ground);
  const places = [0, line.length - 1].map((lineIndex) => ({
    ...start,
    lineIndex,
  }));
  const leadMeters = ground.lead.meters + BESIDE_LEAD_METERS;
  const turnsRound = arcsOf(loop).filter(
    (arc, i, arcs) => (arc ^ 1) === arcs[i + 1],
  ).length;
  /** Ridden back along the other side of a dual carriageway. */
  const acrossMeters = Math.max(0, sums[TWICE] - stepsOf(line).repeated);

  async function ride({ share, meters }) {
    const toleranceMeters = Math.min(meters, share * sums[METERS]);
    const { plan, route, matchedShare } = await planAlong({
      line,
      places,
      options,
      hints,
      toleranceMeters,
    });
    const { along, distanceMeters, durationSeconds } = route;
    const all = faultsAmong((await preview(plan)).warnings, options, kickoff);
    const isOnLead = ({ kind, fromIndex, toIndex }) =>
      kind !== "ferry" &&
      (along[fromIndex] < leadMeters ||
        along[toIndex] > distanceMeters - leadMeters);
    const turns = turnsRoundIn(route.line);
    const steps = stepsOf(route.line);
    const got = measure === "seconds" ? durationSeconds : distanceMeters;
    return {
      ...{ plan, route, steps, matchedShare },
      leadFaults: all.filter(isOnLead),
      faults: all.filter((fault) => !isOnLead(fault)),
      spurs: turns.length > turnsRound ? turns : [],
      onCourse: onCourseOf(route.line, wish),
      off: got / size - 1,
      ofForeseen: got / sums[SIZE],
      retraced: Math.min(
        1,
        (2 * (steps.repeated + acrossMeters)) / steps.meters,
      ),
    };
  }

  const isWorse = (ridden) =>
    isMisjudged(ridden, NEAR_ENOUGH) ||
    ridden.retraced > retracedShareOf(sums) + NEAR_ENOUGH ||
    (ridden.route.bendShare < MARKS.surelyBends &&
      bendShareOf(line) >
        Math.max(MARKS.bends, ridden.route.bendShare + 0.003));

  const loose = await ride(LOOSELY).catch(nullWhereNoRoute);
  const willDo = (ridden) =>
    ridden.matchedShare > SETTLED.matchedShare ||
    sums[METERS] > SETTLED.meters ||
    !isWorse(ridden);
  if (loose && troublesOf(loose).length === 0 && willDo(loose)) return [loose];
  return [loose, await ride(CLOSELY).catch(nullWhereNoRoute)].filter(Boolean);
}
