import { distancesAlong } from "#rules";
import { digestOf } from "../../../utils/ids.js";
import { costingsOf, graphNameOf } from "./costing.js";
import { linesAvoiding, linesKeepingOff, usesRoad } from "./dearerLines.js";
import describe, { onGrid } from "./describe.js";
import createKeptResults from "./keptResults.js";
import { edgesUnder } from "./matching.js";

/** About 70 bytes each. */
const KEPT_POINTS = 120_000;

const locationOf = ({ lat, lng, heading }) => ({ lat, lng, heading });

const sizeOf = (segment) =>
  segment
    ? 30 +
      segment.line.length +
      2 * segment.ways.length +
      segment.seconds.length / 8
    : 5;

/**
 * Returns `segmentsFor(inTurn, avoidedRoadsOf)`, which finds roads for one caller.
 * Each segment is kept, so an edit to a route costs only those that it touches.
 */
export default function createSegments({ graphs, roads }) {
  const kept = createKeptResults(KEPT_POINTS, sizeOf);

  async function pathBetween(from, to, options, dearer) {
    const ends = [from, to].map(locationOf);
    for (const costing of costingsOf(options)) {
      const graph = graphs[graphNameOf(options)];
      const path = await graph.route(...ends, costing, dearer);
      if (path) return path;
    }
    return null;
  }

  async function find(from, to, options, dearer) {
    const path = await pathBetween(from, to, options, dearer);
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
      const { segments, factor } = keepOff;
      const key = JSON.stringify([
        [from, to].map(locationOf),
        [options.style, options.avoid, factor],
        segments.map(({ line, encodedTail }) => [line[0], encodedTail]),
      ]);
      const keptAs = (fullKey, linesOf) =>
        kept(digestOf(fullKey), inTurn, () =>
          find(from, to, options, [
            ...linesOf(),
            ...linesKeepingOff(keepOff, roads),
          ]),
        );
      // An avoided road changes nothing for a segment that would not have used it.
      const usual = await keptAs(key, () => []);
      const avoided = await avoidedRoadsOf(options.avoidRoads);
      if (!usual || !avoided.some((road) => usesRoad(usual, road)))
        return usual;
      return keptAs(key + JSON.stringify(avoided.map(({ spot }) => spot)), () =>
        linesAvoiding(avoided, usual, options),
      );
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
