import { distancesAlong } from "#rules";
import { hasFlag } from "../../region/roadTable.js";
import { digestOf } from "../../utils/ids.js";
import { costingsOf, factorFor, graphNameOf } from "./costing.js";
import describe, { onGrid } from "./describe.js";
import createKeptResults from "./keptResults.js";
import { edgesUnder } from "./matching.js";

/** About 70 bytes each. */
const KEPT_POINTS = 120_000;
/** Dearer still, and a route would dodge a high street through the estates beside it. */
const MOST_TOWN_FACTOR = 2;

const locationOf = ({ lat, lng, heading }) => ({ lat, lng, heading });

const sizeOf = (segment) =>
  segment
    ? 30 +
      segment.line.length +
      2 * segment.ways.length +
      segment.seconds.length / 8
    : 5;

/** A segment's roads, both ways, as lines that cost more. */
function dearerLinesOf({ line, ways }, factor) {
  const runs = [];
  for (const { way, from, to } of ways) {
    const own = hasFlag(way, "inTown")
      ? Math.min(factor, MOST_TOWN_FACTOR)
      : factor;
    if (runs.at(-1)?.factor === own) runs.at(-1).to = to;
    else runs.push({ from, to, factor: own });
  }
  return runs.flatMap(({ from, to, factor }) => {
    const part = line.slice(from, to + 1);
    return part.length > 1
      ? [part, part.toReversed()].map((each) => ({ line: each, factor }))
      : [];
  });
}

/**
 * Returns `segmentsFor(inTurn, avoidedRoadsOf)`, which finds roads for one caller.
 * Each segment is kept, so an edit to a route costs only those that it touches.
 */
export default function createSegments({ graphs, roads }) {
  const kept = createKeptResults(KEPT_POINTS, sizeOf);

  async function pathBetween(from, to, options, dearer) {
    const ends = [from, to].map(locationOf);
    for (const costing of costingsOf(options, roads)) {
      const graph = graphs[graphNameOf(options)];
      const path = await graph.route(...ends, costing, dearer);
      if (path) return path;
    }
    return null;
  }

  async function find(from, to, options, avoided, { segments, factor }) {
    const path = await pathBetween(from, to, options, [
      ...avoided
        .flatMap((road) => road.dearer)
        .map((each) => ({ ...each, factor: factorFor(options, each.factor) })),
      ...segments.flatMap((segment) => dearerLinesOf(segment, factor)),
    ]);
    if (!path) return null;
    const edges =
      (await graphs[graphNameOf(options)].edgesOf(path)) ??
      edgesUnder(path.line, roads);
    return describe(path.line, edges, roads);
  }

  return function segmentsFor(inTurn, avoidedRoadsOf) {
    /**
     * The segment between two snapped points, or null. A point may carry a
     * `heading` to keep to. `keepOff` makes the roads of other `segments` dearer
     * by a `factor`.
     *
     * @returns {Promise<?import("./describe.js").Segment>}
     */
    async function segmentBetween(
      from,
      to,
      options,
      keepOff = { segments: [] },
    ) {
      const avoiding = (avoided) => {
        const key = JSON.stringify([
          [from, to].map(locationOf),
          [options.style, options.avoid, keepOff.factor],
          avoided.map(({ spot }) => spot),
          keepOff.segments.map(({ line, encodedTail }) => [
            line[0],
            encodedTail,
          ]),
        ]);
        return kept(digestOf(key), inTurn, () =>
          find(from, to, options, avoided, keepOff),
        );
      };
      // An avoided road changes nothing for a segment that would not have used it.
      const usual = await avoiding([]);
      const avoided = await avoidedRoadsOf(options.avoidRoads);
      const isOnOne = avoided.some(({ wayIds }) =>
        usual?.ways.some(({ way }) => wayIds.has(way.id)),
      );
      return isOnOne ? avoiding(avoided) : usual;
    }

    /** Only the `{line, along}` of that segment, which is quicker, and is not kept. */
    async function lineBetween(from, to, options) {
      if (options.avoidRoads?.length) return segmentBetween(from, to, options);
      const path = await inTurn(() => pathBetween(from, to, options));
      if (!path) return null;
      const { line } = onGrid(path.line);
      return { line, along: distancesAlong(line) };
    }

    return { segmentBetween, lineBetween };
  };
}
