import { isSamePosition } from "#rules";
import { keyOfSpot } from "../../../utils/positions.js";

/**
 * A line with the ways under it: the part of a `Segment` that can be cut and joined.
 *
 * @typedef {object} RoadLine
 * @property {import("#rules").Position[]} line
 * @property {WayStretch[]} ways In order, covering the whole line.
 */

/**
 * The stretch of a line that lies on one way, from one junction to the next.
 *
 * @typedef {object} WayStretch
 * @property {import("../../../region/roadTable.js").Way} way
 * @property {boolean} forward
 * @property {number} from An index of the line.
 * @property {number} to
 * @property {"gone" | "barred" | "avoided" | "moved"} [fault] Why a held line can't stay on it.
 */

/** Stands for the way under a stretch that the map has no road for. */
export const NO_WAY = {
  id: 0,
  speed: 50,
  flags: 0,
  rank: Infinity,
  label: "",
  name: "",
  hazards: null,
};

/** The part between two indexes. @returns {RoadLine} */
export const sliceOf = ({ line, ways }, first, last = line.length - 1) => ({
  line: line.slice(first, last + 1),
  ways: ways
    .filter(({ from, to }) => to > first && from < last)
    .map((stretch) => ({
      ...stretch,
      from: Math.max(stretch.from, first) - first,
      to: Math.min(stretch.to, last) - first,
    })),
});

const carriesOn = (before, after) =>
  before.way.id === after.way.id &&
  before.forward === after.forward &&
  before.fault === after.fault;

/** Several lines as one. A step is added between two that do not meet. @returns {RoadLine} */
export function joined(roadLines) {
  const [line, ways] = [[], []];
  for (const next of roadLines) {
    if (line.length > 0 && isSamePosition(line.at(-1), next.line[0]))
      line.pop();
    next.ways.forEach((stretch, i) => {
      const [before, to] = [ways.at(-1), line.length + stretch.to];
      if (i === 0 && before && carriesOn(before, stretch)) before.to = to;
      else ways.push({ ...stretch, from: before?.to ?? 0, to });
    });
    for (const point of next.line) line.push(point);
  }
  if (ways.length === 0) ways.push({ way: NO_WAY, forward: true, from: 0 });
  ways.at(-1).to = line.length - 1;
  return { line, ways };
}

/** The length of the stretches of a segment that pass a test. */
export const metersWhere = ({ ways, along }, isCounted) =>
  ways
    .filter(isCounted)
    .reduce((sum, { from, to }) => sum + along[to] - along[from], 0);

/** A segment's stretches, as `legRoadsOf` takes them. */
export const labeledLengthsOf = ({ ways, along }) =>
  ways.map(({ way, from, to }) => ({
    label: way.label,
    meters: along[to] - along[from],
  }));

/** Returns a test for whether a point is one of some lines' own. */
export function isPointOf(others) {
  const known = new Set(others.flatMap(({ line }) => line.map(keyOfSpot)));
  return (point) => known.has(keyOfSpot(point));
}

/** Returns `sharedMetersOf({line, along})`: how much of it runs on some other lines, in either direction. */
export function sharingWith(others) {
  const isKnown = isPointOf(others);
  return ({ line, along }) =>
    line.reduce(
      (sum, point, i) =>
        i > 0 && isKnown(point) && isKnown(line[i - 1])
          ? sum + along[i] - along[i - 1]
          : sum,
      0,
    );
}
