import { distancesAlong } from "#rules";
import { digestOf } from "../../../utils/ids.js";
import { costingsOf, graphNameOf } from "./costing.js";
import {
  linesAvoiding,
  linesKeepingOff,
  linesOfSingleTrack,
  usesRoad,
} from "./dearerLines.js";
import describe, { onGrid, sizeOfSegment } from "./describe.js";
import createKeptResults from "./keptResults.js";
import { edgesUnder } from "./matching.js";

/** About 70 bytes each. */
const KEPT_POINTS = 120_000;
const SINGLE_TRACK_TRIES = 4;

const locationOf = ({ lat, lng, heading }) => ({ lat, lng, heading });

const narrowMetersOf = ({ stretches, along }) =>
  stretches
    .filter(({ kind }) => kind === "narrow")
    .reduce((sum, { from, to }) => sum + along[to] - along[from], 0);

const sizeOf = (segment) => (segment ? sizeOfSegment(segment) : 5);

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

  async function findOnce(from, to, options, dearer) {
    const path = await pathBetween(from, to, options, dearer);
    if (!path) return null;
    const edges =
      (await graphs[graphNameOf(options)].edgesOf(path)) ??
      edgesUnder(path.line, roads);
    return describe(path.line, edges, roads);
  }

  /**
   * Where some single track can't be helped, the engine lets all of it back in.
   * So what it takes is made dearer, until it takes no other.
   */
  async function find(from, to, options, dearer) {
    const found = [await findOnce(from, to, options, dearer)];
    if (!found[0] || !options.avoid.includes("singleTrack")) return found[0];
    while (found.length < SINGLE_TRACK_TRIES && narrowMetersOf(found[0]) > 0) {
      const lines = [...dearer, ...linesOfSingleTrack(found, options)];
      const next = await findOnce(from, to, options, lines);
      if (!next || next.encodedTail === found[0].encodedTail) break;
      found.unshift(next);
    }
    return found.reduce((a, b) =>
      narrowMetersOf(a) < narrowMetersOf(b) ? a : b,
    );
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
      const { avoidRoads, ...others } = options;
      const key = JSON.stringify([
        [from, to].map(locationOf),
        [Object.entries(others).sort(), factor],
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
      const avoided = await avoidedRoadsOf(avoidRoads);
      // Each road slows the engine, so it hears only of those that it strays onto.
      const met = [];
      for (let segment = usual; ;) {
        const more = avoided.filter(
          (road) => segment && !met.includes(road) && usesRoad(segment, road),
        );
        if (more.length === 0) return segment;
        met.push(...more);
        segment = await keptAs(
          key + JSON.stringify(met.map(({ spot }) => spot)),
          () => linesAvoiding(met, usual, options),
        );
      }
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
