import { totalAt } from "../../../region/ridingTime.js";
import { hasFlag, isInTown, isLane } from "../../../region/roadTable.js";
import movesOf from "./moves.js";
import { passageAt, passagesOf } from "./passages.js";
import { placesPassed, viaOf } from "./placesPassed.js";

/** A bend this near a turn is only the junction's corner. */
const CORNER_METERS = 60;

const isOnWater = (way) => hasFlag(way, "ferry");

const isOpenRoad = (way) =>
  !(isInTown(way) || isOnWater(way) || hasFlag(way, "roundabout"));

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
 * All that a character needs to know of a segment, from its `line`, `along`,
 * `ways` and `bendMeters`.
 */
function surveyOf(segment, { roads, places }) {
  const metersOf = (isOfKind) =>
    sumOf(stretchesOf(segment, isOfKind), ([from, to]) => to - from);
  return {
    turns: passagesOf(segment, roads).filter(({ kind }) => kind),
    passed: placesPassed(segment, places),
    open: stretchesOf(segment, isOpenRoad),
    laneMeters: metersOf(isLane),
    townMeters: metersOf((way) => isInTown(way) && !isOnWater(way)),
    ferryMeters: metersOf(isOnWater),
  };
}

/** A segment can't know what is ridden before it, so the spots where two meet are read here. */
function turnsOf(ridden, roads) {
  const junctions = roads.junctionsAt(ridden.map(({ line }) => line[0]));
  return ridden.flatMap(({ line, turns, startMeters }, i) => {
    const joint =
      i > 0 &&
      passageAt(
        [ridden[i - 1].line.at(-2), ...line.slice(0, 4)],
        1,
        junctions.get(i),
      );
    return [...(joint ? [{ ...joint, meters: 0 }] : []), ...turns].map(
      (passage) => ({ ...passage, meters: startMeters + passage.meters }),
    );
  });
}

const placesOf = ({ passed, startMeters }) =>
  passed.map((place) => ({
    ...place,
    alongMeters: startMeters + place.alongMeters,
  }));

function openBendMetersOf({ open, bendMeters, startMeters }, moves) {
  const betweenTurns = [...moves, null].map((move, i) => [
    (moves[i - 1]?.last.meters ?? -Infinity) + CORNER_METERS - startMeters,
    (move?.first.meters ?? Infinity) - CORNER_METERS - startMeters,
  ]);
  return sumOf(
    overlapsOf(open, betweenTurns),
    ([from, to]) => totalAt(bendMeters, to) - totalAt(bendMeters, from),
  );
}

/** Returns `characterOf(segments)`. It surveys each segment once, so an edit costs only those that it changes. */
export default function createCharacters(sources) {
  const surveys = new WeakMap();
  function surveyed(segment) {
    if (!surveys.has(segment)) surveys.set(segment, surveyOf(segment, sources));
    return surveys.get(segment);
  }

  /** @returns {import("#rules").Character} */
  return function characterOf(segments) {
    let distanceMeters = 0;
    const ridden = segments
      .filter(({ line }) => line.length > 1)
      .map((segment) => {
        const { line, along, bendMeters } = segment;
        const startMeters = distanceMeters;
        distanceMeters += along.at(-1);
        return { ...surveyed(segment), line, bendMeters, startMeters };
      });
    const ends = [ridden[0].line[0], ridden.at(-1).line.at(-1)];
    const moves = movesOf(turnsOf(ridden, sources.roads));
    const shareOf = (metersOf) =>
      Math.round((1000 * sumOf(ridden, metersOf)) / distanceMeters) / 1000;
    const ferryShare = shareOf(({ ferryMeters }) => ferryMeters);
    return {
      turns: moves.length,
      openBendShare: shareOf((each) => openBendMetersOf(each, moves)),
      laneShare: shareOf(({ laneMeters }) => laneMeters),
      townShare: shareOf(({ townMeters }) => townMeters),
      ...(ferryShare > 0 && { ferryShare }),
      via: viaOf(ridden.flatMap(placesOf), ends, distanceMeters),
    };
  };
}
