import { nearestOnLine, pointBetween } from "#rules";
import { hasFlag } from "../../../region/roadTable.js";
import { paddedBoundsOf } from "../../../utils/positions.js";

const BESIDE_METERS = 60;

const isCarriageway = (way) =>
  way.label !== "" && hasFlag(way, "forward") !== hasFlag(way, "backward");

const middleOf = (line) =>
  pointBetween(line[(line.length - 1) >> 1], line[line.length >> 1], 0.5);

const bySegment = new WeakMap();

/** The ways on the other side of a segment's dual carriageways, which a rider counts as the same road. */
export default function otherCarriagewaysOf(segment, roads) {
  if (bySegment.has(segment)) return bySegment.get(segment);
  const own = new Set(segment.ways.map(({ way }) => way.id));
  const found = new Map();
  for (const { way, from, to } of segment.ways) {
    if (from === to || !isCarriageway(way)) continue;
    const part = segment.line.slice(from, to + 1);
    for (const other of roads.within(paddedBoundsOf(part, BESIDE_METERS))) {
      const isBeside =
        other.label === way.label &&
        isCarriageway(other) &&
        !own.has(other.id) &&
        nearestOnLine(middleOf(other.line), part).offMeters < BESIDE_METERS;
      if (isBeside) found.set(other.id, other);
    }
  }
  return bySegment.set(segment, [...found.values()]).get(segment);
}
