import { totalAt } from "../../../region/ridingTime.js";
import { hasFlag, isInTown, isLane } from "../../../region/roadTable.js";
import movesOf from "./moves.js";
import { passageAt, passagesOf } from "./passages.js";
import { placesPassed, viaOf } from "./placesPassed.js";

/** A bend this near a turn is only the junction's corner. */
const CORNER_METERS = 60;

const isOnWater = (way) => hasFlag(way, "ferry");

const ROAD_KINDS = {
  open: (way) =>
    !(isInTown(way) || isOnWater(way) || hasFlag(way, "roundabout")),
  lane: isLane,
  town: (way) => isInTown(way) && !isOnWater(way),
  ferry: isOnWater,
};

const sumOf = (items, numberOf) =>
  items.reduce((sum, item) => sum + numberOf(item), 0);

/** The stretches of a segment that are of one kind, each as metres `[from, to]`. */
function stretchesOf({ ways, along }, isOfKind) {
  const stretches = [];
  for (const { way, from, to } of ways) {
    if (!isOfKind(way)) continue;
    const last = stretches.at(-1);
    if (last?.[1] === along[from]) last[1] = along[to];
    else stretches.push([along[from], along[to]]);
  }
  return stretches;
}

/** What two lists of stretches have in common. */
function overlapsOf(some, others) {
  const overlaps = [];
  for (let i = 0, j = 0; some[i] && others[j];) {
    const from = Math.max(some[i][0], others[j][0]);
    const to = Math.min(some[i][1], others[j][1]);
    if (from < to) overlaps.push([from, to]);
    if (some[i][1] < others[j][1]) i++;
    else j++;
  }
  return overlaps;
}

/**
 * All that a character needs to know of a segment, from its `line`, `along` and
 * `ways`, its passages and the places that it has passed.
 */
export const surveyOf = (segment, passages, passed) => ({
  turns: passages.filter(({ kind }) => kind),
  passed,
  stretches: Object.fromEntries(
    Object.entries(ROAD_KINDS).map(([kind, isOfKind]) => [
      kind,
      stretchesOf(segment, isOfKind),
    ]),
  ),
});

/** Gives each ridden segment its `range` in its own metres, and the `shift` from those to the route's. */
function placed(ridden) {
  let meters = 0;
  return ridden.map((each) => {
    const range = [each.from, each.to].map((i) => each.segment.along[i]);
    const shift = meters - range[0];
    meters = shift + range[1];
    return { ...each, range, shift };
  });
}

/** A segment can't know what is ridden before it, so the spots where two meet are read here. */
function turnsOf(ridden, roads) {
  const starts = ridden.map(({ segment, from }) => segment.line[from]);
  const junctions = roads.junctionsAt(starts);
  return ridden.flatMap(({ segment, from, to, survey, range, shift }, i) => {
    const before = ridden[i - 1];
    const joint =
      before &&
      passageAt(
        before.segment.line[before.to - 1],
        starts[i],
        segment.line[from + 1],
        junctions.get(i),
      );
    return [
      ...(joint ? [{ ...joint, meters: range[0] }] : []),
      ...survey.turns.filter(({ index }) => index > from && index < to),
    ].map((passage) => ({ ...passage, meters: passage.meters + shift }));
  });
}

const placesOf = ({ survey, range: [from, to], shift }) =>
  survey.passed
    .filter(({ alongMeters }) => alongMeters >= from && alongMeters <= to + 1)
    .map((place) => ({ ...place, alongMeters: place.alongMeters + shift }));

function openBendMetersOf({ segment, survey, range, shift }, moves) {
  const betweenTurns = [...moves, null].map((move, i) => [
    (moves[i - 1]?.last.meters ?? -Infinity) + CORNER_METERS - shift,
    (move?.first.meters ?? Infinity) - CORNER_METERS - shift,
  ]);
  const open = overlapsOf(survey.stretches.open, [range]);
  return sumOf(
    overlapsOf(open, betweenTurns),
    ([from, to]) =>
      totalAt(segment.bendMeters, to) - totalAt(segment.bendMeters, from),
  );
}

/**
 * Takes the segments ridden, in order, as `{segment, survey, from, to}`.
 *
 * @returns {import("#rules").Character}
 */
export function characterOf(surveyed, roads) {
  const ridden = placed(surveyed);
  const [first, last] = [ridden[0], ridden.at(-1)];
  const ends = [first.segment.line[first.from], last.segment.line[last.to]];
  const distanceMeters = last.shift + last.range[1];
  const moves = movesOf(turnsOf(ridden, roads));
  const shareOf = (metersOf) =>
    Math.round((1000 * sumOf(ridden, metersOf)) / distanceMeters) / 1000;
  const shareOfKind = (kind) =>
    shareOf(({ survey, range }) =>
      sumOf(overlapsOf(survey.stretches[kind], [range]), ([a, b]) => b - a),
    );
  const ferryShare = shareOfKind("ferry");
  return {
    turns: moves.length,
    openBendShare: shareOf((each) => openBendMetersOf(each, moves)),
    laneShare: shareOfKind("lane"),
    townShare: shareOfKind("town"),
    ...(ferryShare > 0 && { ferryShare }),
    via: viaOf(ridden.flatMap(placesOf), ends, distanceMeters),
  };
}

/** Returns the function that gives a traced plan's character. It surveys each segment once, for as long as that is kept. */
export default function createCharacters({ roads, places }) {
  const surveys = new WeakMap();
  function surveyed({ segment, from, to }) {
    if (!surveys.has(segment)) {
      const passages = passagesOf(segment, roads);
      const passed = placesPassed(segment, places);
      surveys.set(segment, surveyOf(segment, passages, passed));
    }
    return { segment, survey: surveys.get(segment), from, to };
  }
  return ({ segments }) =>
    characterOf(
      segments
        .map((segment) => ({ segment, from: 0, to: segment.line.length - 1 }))
        .filter(({ from, to }) => to > from)
        .map(surveyed),
      roads,
    );
}
