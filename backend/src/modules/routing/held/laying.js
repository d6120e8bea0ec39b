import {
  decodePolyline,
  distancesAlong,
  indexAtMost,
  isSamePosition,
  metersBetween,
  nearestOnLine,
  pointAlong,
  projectOnStep,
} from "#rules";
import { hasFlag } from "../../../region/roadTable.js";
import { paddedBoundsOf } from "../../../utils/positions.js";
import { segmentOf } from "../line/describe.js";
import { REACH_METERS, matchInTurns } from "../line/matching.js";
import { NO_WAY } from "../line/roadLines.js";

// A held line may come from an older map, or be ridden the other way. Its shape
// says which ways it lies on now. Where that can't tell whether it may still be
// ridden, as at a junction with a banned turn, the engine rides those few metres.

const STEPS_A_LOOK_UP = 50;
/** The engine is sent this far to each side of a spot in doubt. */
const TRIAL_METERS = 20;
/** One ban can span two junctions, as a banned U-turn does, so spots this close are tried as one. */
const ONE_TRIAL_METERS = 80;
/** Rounding can turn a step this short in any direction, so alone it proves nothing. */
const AIMLESS_METERS = 3;
const AT_GATE_METERS = 2;

/** Marks the steps that are on no road, or against a one-way one. */
function markPlainFaults(steps, along) {
  const isWrongWay = ({ way, forward }) =>
    way !== NO_WAY && !hasFlag(way, forward ? "forward" : "backward");
  steps.forEach((step, i) => {
    const isSure =
      along[i + 1] - along[i] > AIMLESS_METERS ||
      [steps[i - 1], steps[i + 1]].filter(Boolean).some(isWrongWay);
    if (step.way === NO_WAY) step.fault = "gone";
    else if (isWrongWay(step) && isSure) step.fault = "barred";
  });
}

const meetNear = (point, way, other) =>
  way.line.some(
    (node) =>
      metersBetween(node, point) < 2 * REACH_METERS &&
      other.line.some((each) => isSamePosition(each, node)),
  );

/** Whether the road may be cut at a point of the line, between the ways of the steps that meet there. */
function mayBeCut(point, ways) {
  if (ways.length === 0 || ways.includes(NO_WAY)) return false;
  const [way, next = way] = ways;
  return way.id === next.id
    ? ways.length === 1 &&
        nearestOnLine(point, way.line).offMeters > REACH_METERS
    : !meetNear(point, way, next);
}

/** The spots in doubt, in order, as `{from, to, fault}` in metres along the line. */
function doubtsOn({ line, along }, steps, roads) {
  const doubts = [];
  let bars;
  line.forEach((point, i) => {
    const [before, after] = [Math.max(0, i - 1), Math.min(i + 1, steps.length)];
    const ways = steps.slice(before, after).map(({ way }) => way);
    if (mayBeCut(point, ways))
      doubts.push({ from: along[before], to: along[after], fault: "gone" });
    if (i % STEPS_A_LOOK_UP === 0) {
      const ahead = line.slice(i, i + STEPS_A_LOOK_UP + 1);
      bars = roads.barsWithin(paddedBoundsOf(ahead, REACH_METERS));
    }
    for (const bar of bars) {
      const { share, offMeters } = projectOnStep(bar, point, line[after]);
      const meters = along[i] + share * (along[after] - along[i]);
      if (offMeters <= REACH_METERS && ways.some((way) => isOn(way, bar)))
        doubts.push({ from: meters, to: meters, fault: "barred" });
    }
  });
  return gathered(doubts);
}

const isOn = (way, position) =>
  way.line?.some((node) => metersBetween(node, position) < AT_GATE_METERS);

function gathered(doubts) {
  const all = [];
  for (const doubt of doubts.sort((a, b) => a.from - b.from)) {
    const last = all.at(-1);
    if (last && doubt.from - last.to < ONE_TRIAL_METERS)
      last.to = Math.max(last.to, doubt.to);
    else all.push(doubt);
  }
  return all;
}

/** Whether the engine, sent through a spot in doubt, goes the way of the line. */
async function canRide({ from, to }, { line, along }, lineBetween) {
  const start = Math.max(0, from - TRIAL_METERS);
  const end = Math.min(along.at(-1), to + TRIAL_METERS);
  const ends = [start, end].map((meters) => pointAlong(line, meters, along));
  const ridden = await lineBetween(...ends, { style: "fastest", avoid: [] });
  return (
    ridden !== null &&
    Math.abs(ridden.along.at(-1) - (end - start)) < REACH_METERS
  );
}

/** The steps, joined from junction to junction as the engine gives them. */
function stretchesOf(steps, line, roads) {
  const junctions = roads.junctionsAt(line);
  const stretches = [];
  steps.forEach(({ way, forward, fault }, i) => {
    const last = stretches.at(-1);
    const carriesOn =
      last?.way.id === way.id &&
      last.forward === forward &&
      last.fault === fault &&
      !junctions.has(i) &&
      !way.hazards?.spots.some(
        (spot) => metersBetween(spot, line[i]) < AT_GATE_METERS,
      );
    if (carriesOn) last.to++;
    else {
      const bare = { ...way, line: undefined };
      stretches.push({ way: bare, forward, from: i, to: i + 1, fault });
    }
  });
  return stretches;
}

/**
 * A stored line as a segment on today's map, with no search for roads. The
 * stretches that can no longer be ridden have a `fault`.
 *
 * @returns {Promise<import("../line/describe.js").Segment>}
 */
export default async function lay(polyline, { roads, inTurn, lineBetween }) {
  const line = decodePolyline(polyline).filter(
    (point, i, all) => i === 0 || !isSamePosition(point, all[i - 1]),
  );
  const along = distancesAlong(line);
  const steps = await matchInTurns(
    line,
    { roads, inTurn },
    ({ way, forward }) => ({ way: way ?? NO_WAY, forward }),
  );
  markPlainFaults(steps, along);
  for (const doubt of doubtsOn({ line, along }, steps, roads)) {
    const doubted = steps.slice(
      indexAtMost(along, doubt.from - 1),
      indexAtMost(along, doubt.to + 1) + 1,
    );
    if (doubted.some(({ fault }) => fault)) continue;
    if (await canRide(doubt, { line, along }, lineBetween)) continue;
    for (const step of doubted) step.fault = doubt.fault;
  }
  return segmentOf({ line, ways: stretchesOf(steps, line, roads) });
}
