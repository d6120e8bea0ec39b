// What the engine is told costs more, as `{line, factor}`. A line counts only in
// its own direction.
import { decodePolyline, indexAtMost, nearestOnLine } from "#rules";
import { hasFlag } from "../../../region/roadTable.js";
import otherCarriagewaysOf from "./carriageways.js";
import { factorFor } from "./costing.js";

/** Dearer still, and a route would dodge a high street through the estates beside it. */
const MOST_TOWN_FACTOR = 3;
/** So that a route does not hop round an avoided spot, its old line is dearer this far each way. */
const AROUND_SPOT = { meters: 8000, share: 0.33, factor: 2.5 };
const AT_SPOT_METERS = 2;

const bothWays = (line, factor) =>
  [line, line.toReversed()].map((each) => ({ line: each, factor }));

const factorOn = (way, factor) =>
  hasFlag(way, "inTown") ? Math.min(factor, MOST_TOWN_FACTOR) : factor;

/** The roads of a segment, or of the part between two of its indexes. */
function linesOfSegment({ line, ways }, factor, first = 0, last = Infinity) {
  const runs = [];
  for (const { way, from, to } of ways) {
    if (to <= first || from >= last || from === to) continue;
    const own = factorOn(way, factor);
    if (runs.at(-1)?.factor === own) runs.at(-1).to = to;
    else runs.push({ from, to, factor: own });
  }
  return runs.flatMap((run) =>
    bothWays(line.slice(run.from, run.to + 1), run.factor),
  );
}

/** For keeping off the roads of other segments. */
export const linesKeepingOff = ({ segments, factor }, roads) =>
  segments.flatMap((segment) => [
    ...linesOfSegment(segment, factor),
    ...otherCarriagewaysOf(segment, roads).map((way) => ({
      line: hasFlag(way, "forward") ? way.line : way.line.toReversed(),
      factor: factorOn(way, factor),
    })),
  ]);

export const usesRoad = ({ ways }, { wayIds }) =>
  ways.some(({ way }) => wayIds.has(way.id));

/** The step of a segment that passes an avoided road's spot, or -1. */
export function indexOfSpot(segment, road) {
  if (!usesRoad(segment, road)) return -1;
  const { index, offMeters } = nearestOnLine(road.spot, segment.line);
  return offMeters < AT_SPOT_METERS ? index : -1;
}

function linesAroundSpot(usual, road, factor) {
  const index = indexOfSpot(usual, road);
  // Round a closure, the nearest way will do.
  if (index < 0 || road.isDated) return [];
  const { along } = usual;
  const reach = Math.min(AROUND_SPOT.meters, AROUND_SPOT.share * along.at(-1));
  const [first, last] = [-reach, reach].map((meters) =>
    indexAtMost(along, along[index] + meters),
  );
  return linesOfSegment(usual, factor, first, last);
}

/** For a segment whose `usual` line runs on some of a plan's `avoided` roads. */
export const linesAvoiding = (avoided, usual, options) =>
  avoided.flatMap((road) => [
    ...road.parts.flatMap(({ polyline, factor }) =>
      bothWays(decodePolyline(polyline), factorFor(options, factor)),
    ),
    ...linesAroundSpot(usual, road, factorFor(options, AROUND_SPOT.factor)),
  ]);
