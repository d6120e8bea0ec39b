import { indexAtMost, nearestOnLine } from "#rules";
import { encodeShape, hasFlag } from "../../../region/roadTable.js";
import { keyOfSpot } from "../../../utils/positions.js";
import { factorFor } from "./costing.js";

/**
 * A road that the engine is told costs more, in the direction of its shape alone.
 *
 * @typedef {{shape: string, factor: number}} DearerLine
 */

/** A town road gets at most the greater of this factor and this share of its own. Any dearer, and a route would dodge a high street through the estates beside it. */
const IN_TOWN = { factor: 3, share: 1 / 6 };
/** So that a route does not hop round an avoided spot, its old line is dearer this far each way. */
const AROUND_SPOT = { meters: 8000, share: 0.33, factor: 2.5 };
const AT_SPOT_METERS = 2;

const SINGLE_TRACK_FACTOR = 10;

const factorOn = (way, factor) =>
  hasFlag(way, "inTown")
    ? Math.min(factor, Math.max(IN_TOWN.factor, IN_TOWN.share * factor))
    : factor;

export const wholeOf = (way, factor, line = way.line) => ({
  way,
  forward: true,
  line,
  factor,
});

/**
 * Takes stretches as `{way, forward, line, factor}`. The engine's time goes by the
 * number of lines, so they are joined wherever they meet.
 *
 * @returns {DearerLine[]} For each direction that can be ridden.
 */
export function dearerLinesOf(stretches) {
  const [byStart, seen] = [new Map(), new Set()];
  function add(line, factor) {
    const [start, next, end] = [0, 1, -1].map((i) => keyOfSpot(line.at(i)));
    if (seen.has(`${start} ${next} ${end}`)) return;
    seen.add(`${start} ${next} ${end}`);
    if (!byStart.has(start)) byStart.set(start, new Set());
    byStart.get(start).add({ line: [...line], factor });
  }
  for (const { way, forward, line, factor } of stretches) {
    if (line.length < 2) continue;
    if (hasFlag(way, forward ? "forward" : "backward")) add(line, factor);
    if (hasFlag(way, forward ? "backward" : "forward"))
      add(line.toReversed(), factor);
  }
  function lengthen(one) {
    const { line, factor } = one;
    const onward = byStart.get(keyOfSpot(line.at(-1))) ?? [];
    for (const other of onward) {
      const turnsBack = keyOfSpot(other.line[1]) === keyOfSpot(line.at(-2));
      if (other === one || other.factor !== factor || turnsBack) continue;
      one.line = line.concat(other.line.slice(1));
      return onward.delete(other);
    }
    return false;
  }
  for (const starting of byStart.values())
    for (const one of starting) while (lengthen(one));
  return [...byStart.values()]
    .flatMap((starting) => [...starting])
    .map(({ line, factor }) => ({ shape: encodeShape(line), factor }));
}

/** Those of a segment's stretches, from junction to junction, that `isWanted`. */
const stretchesOf = ({ line, ways }, factor, isWanted = () => true) =>
  ways.filter(isWanted).map(({ way, forward, from, to }) => ({
    way,
    forward,
    line: line.slice(from, to + 1),
    factor: factorOn(way, factor),
  }));

/** The ways across a dual carriageway from those of some segments. */
export function otherSidesOf(segments, roads) {
  const own = new Set(
    segments.flatMap(({ ways }) => ways.map(({ way }) => way.id)),
  );
  return roads.otherSidesOf([...own]).filter((id) => !own.has(id));
}

/** For keeping off the roads of other segments. */
export function linesKeepingOff({ segments, factor }, roads) {
  if (segments.length === 0) return [];
  return dearerLinesOf([
    ...segments.flatMap((segment) => stretchesOf(segment, factor)),
    ...Array.from(roads.byIds(otherSidesOf(segments, roads)).values(), (way) =>
      wholeOf(way, factorOn(way, factor), roads.lineOf(way.id)),
    ),
  ]);
}

/** For keeping off the single track of some segments. */
export const linesOfSingleTrack = (segments, options) =>
  dearerLinesOf(
    segments.flatMap((segment) =>
      stretchesOf(segment, factorFor(options, SINGLE_TRACK_FACTOR), ({ way }) =>
        hasFlag(way, "narrow"),
      ),
    ),
  );

export const usesRoad = ({ ways }, { wayIds }) =>
  ways.some(({ way }) => wayIds.has(way.id));

/** The step of a segment that passes an avoided road's spot, or -1. */
export function indexOfSpot(segment, road) {
  if (segment.line.length < 2 || !usesRoad(segment, road)) return -1;
  const { index, offMeters } = nearestOnLine(road.spot, segment.line);
  return offMeters < AT_SPOT_METERS ? index : -1;
}

function stretchesAroundSpot(usual, road, factor) {
  const index = indexOfSpot(usual, road);
  // Round a closure, the nearest way will do.
  if (index < 0 || road.isDated) return [];
  const { along } = usual;
  const reach = Math.min(AROUND_SPOT.meters, AROUND_SPOT.share * along.at(-1));
  const [first, last] = [-reach, reach].map((meters) =>
    indexAtMost(along, along[index] + meters),
  );
  return stretchesOf(
    usual,
    factor,
    ({ from, to }) => to > first && from < last,
  );
}

/** For a segment whose `usual` line runs on some of a plan's `avoided` roads. */
export const linesAvoiding = (avoided, usual, options) => [
  ...avoided
    .flatMap((road) => road.dearer)
    .map(({ shape, factor }) => ({
      shape,
      factor: factorFor(options, factor),
    })),
  ...dearerLinesOf(
    avoided.flatMap((road) =>
      stretchesAroundSpot(usual, road, factorFor(options, AROUND_SPOT.factor)),
    ),
  ),
];
