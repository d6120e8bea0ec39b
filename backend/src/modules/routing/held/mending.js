import {
  distancesAlong,
  isSamePosition,
  metersBetween,
  nearestOnLine,
} from "#rules";
import { segmentOf } from "../line/describe.js";
import legRoadsOf from "../line/legRoads.js";
import {
  joined,
  labeledLengthsOf,
  metersWhere,
  sharingWith,
  sliceOf,
} from "../line/roadLines.js";
import detoursBetween from "./detours.js";

/**
 * A stretch of a held line that had to be left, though no edit asked for that.
 *
 * @typedef {object} LostStretch
 * @property {"gone" | "barred"} reason
 * @property {import("#rules").Position[]} line
 * @property {string} road
 */

/** How far before and after a fault a detour may start and end, in the order tried. */
const MARGINS = [20, 300, 1500, 6000];
/** Faults with less sound road than this between them are one. */
const ONE_FAULT_METERS = 100;
/** In metres of detour: a metre ridden twice, a metre of avoided road, and turning round in the road. */
const WORTH = { riddenTwice: 1, avoided: 8, turningRound: 3000 };
const FIRM_FACTOR = 100;
/** A loop can be cut down to nothing by a short cut. One that leaves less than this of a leg is no way round. */
const LEAST_SHARE_LEFT = 0.2;
/** A line with more faults than this, or more of it gone, is not worth keeping to. */
const MOST_DETOURS = 300;
const MOST_GONE_SHARE = 0.8;
/** A detour that stays this close, as round the other side of a roundabout, is on the same road. */
const SAME_ROAD_METERS = 60;

const LOST = ["gone", "barred"];

function measured(roads) {
  const isSound = new Array(roads.line.length - 1);
  for (const { from, to, fault } of roads.ways) isSound.fill(!fault, from, to);
  return { ...roads, along: distancesAlong(roads.line), isSound };
}

/** A line's faults in order, as `{from, to, reasons}`. */
function faultsOn({ ways, along }, isCounted = () => true) {
  const faults = [];
  for (const { from, to, fault } of ways) {
    if (!fault || !isCounted(fault)) continue;
    if (!(along[from] - along[faults.at(-1)?.to] < ONE_FAULT_METERS))
      faults.push({ from, reasons: new Set() });
    faults.at(-1).to = to;
    faults.at(-1).reasons.add(fault);
  }
  return faults;
}

const turnsRoundIn = (line) =>
  line.filter((point, i) => i > 1 && isSamePosition(point, line[i - 2])).length;

/** How far a detour moves a line: the sound road that it leaves and the new road that it rides, with more for what a group would mind. */
function costOf({ first, last, roads }, held, isAvoided) {
  const [old, found] = [sliceOf(held, first, last), roads].map(measured);
  const shared = sharingWith([old])(found);
  const sound = metersWhere(old, ({ fault }) => !fault);
  const meters = held.along.at(-1);
  if (
    meters - old.along.at(-1) + found.along.at(-1) <
    LEAST_SHARE_LEFT * meters
  )
    return Infinity;
  return (
    Math.max(0, sound - shared) +
    (found.along.at(-1) - shared) +
    WORTH.riddenTwice * (held.sharedMetersOf(found) - shared) +
    WORTH.avoided * metersWhere(found, isAvoided) +
    WORTH.turningRound * turnsRoundIn(found.line)
  );
}

/** The way into a café or round a one-way street is the plain one, in any style. */
const plainOptionsOf = (options) =>
  options.style === "fastest" ? options : { ...options, style: "noMotorways" };

/** The detour that moves the line least, as `{cost, detour}`, of those that one kind of search finds. */
async function leastOf(search, held, fault, isAvoided) {
  const { along } = held;
  let best = { cost: Infinity, detour: null };
  for (const margin of MARGINS) {
    if (best.cost <= margin) break;
    const distances = [along[fault.from] - margin, along[fault.to] + margin];
    for await (const detour of detoursBetween(held, distances, search)) {
      const cost = costOf(detour, held, isAvoided);
      if (cost < best.cost) best = { cost, detour };
    }
  }
  return best;
}

async function detourRound(fault, held, { options, isAvoided, router }) {
  const { reasons } = fault;
  const isLong = reasons.has("gone") || reasons.has("avoided");
  const asked = isLong ? options : plainOptionsOf(options);
  function least(keepOff) {
    const between = (from, to) =>
      router.segmentBetween(from, to, asked, keepOff);
    return leastOf(
      { between, mayRideOn: reasons.has("barred") },
      held,
      fault,
      isAvoided,
    );
  }
  const plain = await least();
  if (!reasons.has("avoided") || !plain.detour?.roads.ways.some(isAvoided))
    return plain.detour;
  // Far from its spot an avoided road is only dearer, and a good one may still be the router's choice.
  const stretch = segmentOf(sliceOf(held, fault.from, fault.to));
  const firm = await least({ segments: [stretch], factor: FIRM_FACTOR });
  return (firm.cost < plain.cost ? firm : plain).detour;
}

/** What the road of a fault is called. One that has gone is named only where both sides agree. */
function roadAt({ line, ways }, { from, to, reasons }) {
  if (!reasons.has("gone"))
    return (
      legRoadsOf(
        labeledLengthsOf(measured(sliceOf({ line, ways }, from, to))),
      )[0] ?? ""
    );
  const before = ways.findLast((each) => each.to <= from)?.way.label;
  const after = ways.find((each) => each.from >= to)?.way.label;
  return before && before === after ? before : "";
}

/** Those between two indexes of a line. @returns {LostStretch[]} */
export const lostStretchesOf = (roads, first = 0, last = Infinity) =>
  faultsOn(measured(roads), (fault) => LOST.includes(fault))
    .filter(({ from, to }) => to > first && from < last)
    .map((fault) => ({
      reason: LOST.find((reason) => fault.reasons.has(reason)),
      line: roads.line.slice(fault.from, fault.to + 1),
      road: roadAt(roads, fault),
    }));

function isSameRoad({ first, last, roads }, held) {
  const old = held.line.slice(first, last + 1);
  const staysBy = (points, line) =>
    line.length > 1 &&
    points.every(
      (point) => nearestOnLine(point, line).offMeters <= SAME_ROAD_METERS,
    );
  return staysBy(old, roads.line) && staysBy(roads.line, old);
}

/** Where shaping points fall once a detour is taken. One that it passes by moves to its nearest point. */
function cutsAfter({ first, last, roads: { line } }, cuts, points) {
  let earliest = 0;
  return cuts.map((cut, i) => {
    if (cut <= first) return cut;
    if (cut >= last) return cut + first + line.length - 1 - last;
    const offOf = (index) => metersBetween(points[i], line[index]);
    for (let index = earliest + 1; index < line.length; index++)
      if (offOf(index) < offOf(earliest)) earliest = index;
    return first + earliest;
  });
}

/**
 * Finds the least way round each fault on the segments of one leg. They are
 * mended as one line, since a shaping point may itself lie on a fault.
 *
 * @param {import("../line/roadLines.js").RoadLine[]} segments
 * @returns {Promise<?{segments: import("../line/describe.js").Segment[], lost: LostStretch[]}>}
 *   Null when there is no way round.
 */
export default async function mended(segments, tools) {
  let held = measured(joined(segments));
  const joints = segments.slice(0, -1).map(({ line }) => line.at(-1));
  let end = 0;
  let cuts = joints.map((_, i) => {
    const { line } = segments[i];
    const meets = i === 0 || isSamePosition(joints[i - 1], line[0]);
    return (end += meets ? line.length - 1 : line.length);
  });
  const gone = metersWhere(held, ({ fault }) => fault === "gone");
  if (gone > MOST_GONE_SHARE * held.along.at(-1)) return null;
  const sharedMetersOf = sharingWith([held]);
  const lost = [];
  for (let count = 0; count < MOST_DETOURS; count++) {
    const [fault] = faultsOn(held);
    if (!fault) {
      const cut = (from, i) => segmentOf(sliceOf(held, from, cuts[i]));
      return { segments: [0, ...cuts].map(cut), lost };
    }
    const detour = await detourRound(fault, { ...held, sharedMetersOf }, tools);
    if (!detour) break;
    const { first, last, roads } = detour;
    if (!isSameRoad(detour, held))
      lost.push(...lostStretchesOf(held, first, last));
    cuts = cutsAfter(detour, cuts, joints);
    const kept = [sliceOf(held, 0, first), roads, sliceOf(held, last)];
    // A detour to either end of the line has its own end.
    held = measured(
      joined(kept.filter((each) => each === roads || each.line.length > 1)),
    );
  }
  return null;
}
