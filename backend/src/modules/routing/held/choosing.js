import {
  WAYSIDE_METERS,
  detourBy,
  hasSameEnds,
  hasSameOptions,
  includesPosition,
  isLineOf,
  isSamePosition,
  metersBetween,
  nearestOnLine,
  optionsOfLine,
  reversedLine,
} from "#rules";
import { pauseFor } from "../../../lib/fairQueue.js";
import { polylineOf } from "../line/describe.js";
import { withoutVisit } from "./faults.js";
import { KEEPING_OFF, goesRoundNeedlessly } from "./keepingOff.js";

/**
 * The held roads for one segment of a plan.
 *
 * @typedef {object} Hold
 * @property {import("../line/roadLines.js").RoadLine} roads
 * @property {object} options Those that they were chosen with.
 * @property {boolean} sharesStart They were made to start at the segment's own first point.
 * @property {boolean} sharesEnd
 */

/** A place that is moved less than this has only gone round the corner. */
const NUDGE_METERS = 300;
/** A place that is moved less than this is still in the same town. */
const SAME_TOWN_METERS = 2 * WAYSIDE_METERS;
/** A shaping point that is any farther from the line was put there to move it. */
const ON_LINE_METERS = 30;

/** A stop was on the way if, as the crow flies, it adds less than this share of the roads on either side. */
const ON_THE_WAY_SHARE = 0.15;

const suits = (line, segment) => hasSameOptions(line, segment, KEEPING_OFF);

const holdOf = (line, roads, segment) => ({
  roads,
  options: optionsOfLine(line),
  sharesStart: isSamePosition(line.from, segment.from),
  sharesEnd: isSamePosition(line.to, segment.to),
});

/** Whether the router would choose a held line anyway, so that nothing is lost by letting it go. */
async function isUsual(line, router) {
  const { line: points } = await router.lay(line.polyline);
  const ends = [points[0], points.at(-1)];
  const usual = await router.segmentBetween(...ends, optionsOfLine(line));
  return usual !== null && polylineOf(usual) === line.polyline;
}

/** Of the lines between a segment's own two points, the one to use. */
function ownLineOf(segment, lines) {
  const own = lines.filter(
    (line) => hasSameEnds(line, segment) && suits(line, segment),
  );
  return own.find((line) => isLineOf(line, segment)) ?? own[0];
}

/** Where one of a plan's points lies beside some roads, or null when it is too far from them. */
function passBy(point, { line, along }) {
  const spot = nearestOnLine(point, line);
  const meters = along[spot.index] + metersBetween(line[spot.index], spot);
  const reach = point.shaping ? ON_LINE_METERS : SAME_TOWN_METERS;
  return spot.offMeters <= reach ? { ...spot, meters } : null;
}

/** The line that passes nearest to both points of a segment: one whose end was moved, or that a new stop splits. */
async function passingHoldOf(segment, ends, { spare, points, router }) {
  let best = null;
  for (const line of spare) {
    const roads = await router.lay(line.polyline);
    if (roads.line.length < 2) continue;
    const hold = holdOf(line, roads, segment);
    const start = hold.sharesStart
      ? { meters: 0, offMeters: 0 }
      : passBy(ends[0], roads);
    const end = hold.sharesEnd
      ? { meters: roads.along.at(-1), offMeters: 0 }
      : passBy(ends[1], roads);
    if (!(start?.meters < end?.meters)) continue;
    const offMeters = Math.round(start.offMeters + end.offMeters);
    if (!(best?.offMeters <= offMeters)) best = { line, hold, offMeters };
  }
  if (!best) return null;
  const { line, hold, offMeters } = best;
  const isSplit = [line.from, line.to].every((end) =>
    includesPosition(points, end),
  );
  const isKept =
    isSplit || offMeters <= NUDGE_METERS || !(await isUsual(line, router));
  return isKept ? hold : null;
}

/** The two lines that met at a wayside stop which has been removed, less the way in to it and out. */
async function rejoinedHoldOf(segment, { spare, router }) {
  const arriving = spare.find(({ from }) => isSamePosition(from, segment.from));
  const leaving =
    arriving &&
    !arriving.to.shaping &&
    spare.find((line) => hasSameEnds(line, { ...segment, from: arriving.to }));
  if (!leaving) return null;
  const before = await router.lay(arriving.polyline);
  const after = await router.lay(leaving.polyline);
  const meters = before.along.at(-1) + after.along.at(-1);
  if (
    detourBy(arriving.to, segment.from, segment.to) >
    ON_THE_WAY_SHARE * meters
  )
    return null;
  if ((await isUsual(arriving, router)) && (await isUsual(leaving, router)))
    return null;
  const roads = withoutVisit(before, after);
  return holdOf({ ...arriving, to: leaving.to }, roads, segment);
}

/** Held lines, turned round if the plan's points have been reversed and they have not. */
function facing(segments, lines) {
  const isHeld = (segment) => lines.some((line) => hasSameEnds(line, segment));
  const isReversed =
    !segments.every(isHeld) &&
    segments.every(({ from, to }) => isHeld({ from: to, to: from }));
  return isReversed ? lines.map(reversedLine) : lines;
}

/**
 * For each of a plan's `segments`, the held roads that it keeps to, or null.
 *
 * @param {import("../router.js").Router} router
 * @returns {Promise<(?Hold)[]>}
 */
export default async function holdsOf(plan, segments, router) {
  if (!plan.heldLines?.length) return segments.map(() => null);
  const { points } = plan;
  const heldLines = facing(segments, plan.heldLines);
  const pause = pauseFor();
  const unused = new Set(heldLines);
  const ownerless = heldLines.filter(
    (line) => !segments.some((segment) => hasSameEnds(line, segment)),
  );
  async function borrowedHoldOf(segment, ends) {
    const spare = ownerless.filter((line) => suits(line, segment));
    if (spare.length === 0) return null;
    await pause();
    const among = { spare, points, router };
    return (
      (await rejoinedHoldOf(segment, among)) ??
      passingHoldOf(segment, ends, among)
    );
  }

  const holds = [];
  for (const [i, segment] of segments.entries()) {
    const ends = points.slice(i, i + 2);
    const own = ownLineOf(segment, [...unused]);
    const hold = unused.delete(own)
      ? holdOf(own, await router.lay(own.polyline), segment)
      : await borrowedHoldOf(segment, ends);
    const earlier = holds.filter(Boolean).map(({ roads }) => roads);
    const isFreed =
      hold &&
      (await goesRoundNeedlessly(
        hold,
        { ...segment, points: ends, earlier },
        router,
      ));
    holds.push(isFreed ? null : hold);
  }
  return holds;
}
