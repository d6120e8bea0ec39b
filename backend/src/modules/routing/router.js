import createFairQueue from "../../lib/fairQueue.js";
import createLaidLines from "./held/laidLines.js";
import createAvoidedRoads from "./line/avoidedRoads.js";
import createSegments from "./line/segments.js";
import createSnapping from "./line/snapping.js";
import trace from "./tracing.js";

/**
 * Turns points into lines on the region's roads, in one caller's share of the
 * engine. It knows nothing of places or dates.
 *
 * @typedef {object} Router
 * @property {(plan: import("#rules").Plan) => Promise<import("./tracing.js").Traced>} trace
 *   A whole plan's line, on its `heldLines` where it has them.
 * @property {(point: import("#rules").PlanPoint) => Promise<?(Position & {offMeters: number})>} snap
 *   The spot on a road that a pin means. `pinOf` makes one that minds its leg's options.
 * @property {(from: Position, to: Position, options: object, keepOff?: object) => Promise<?Segment>} segmentBetween
 *   The router's choice between two such spots, timed at a steady pace.
 * @property {(from: Position, to: Position, options: object) => Promise<?Pick<Segment, "line" | "along">>} lineBetween
 *   Only the line of that, which is quicker.
 * @property {(polyline: string) => Promise<Segment>} lay A stored line on today's map.
 * @property {(spot: Position) => Promise<number>} reachOf How many junctions a spot is joined to, up to a limit.
 * @property {(spots: Position[]) => Promise<import("./line/avoidedRoads.js").AvoidedRoad[]>} avoidedRoadsOf
 * @property {(spots: Position[]) => Promise<number[]>} waysAvoided The numbers of those roads' ways.
 * @property {import("../../lib/fairQueue.js").InTurn} inTurn
 *
 * @typedef {import("#rules").Position} Position
 * @typedef {import("./line/describe.js").Segment} Segment
 */

// Engine calls run on libuv's pool of three threads, and can't be canceled. One
// thread is left for files and compression.
const ENGINE_QUEUE = {
  atOnce: 2,
  atOnceAlone: 2,
  mostEach: 24,
  crowdedAt: 64,
  busyMessage: "The route planner is busy. Try again in a moment",
};

function onceEach(find) {
  const found = new Map();
  return (key) => found.get(key) ?? found.set(key, find(key)).get(key);
}

/** @returns {(caller?: import("../../middleware/caller.js").Caller) => Router} */
export function createRouters(region) {
  const turnsOf = createFairQueue(ENGINE_QUEUE);
  const snapInTurn = createSnapping(region);
  const avoidInTurn = createAvoidedRoads(region);
  const segmentsFor = createSegments(region);
  const laidLines = createLaidLines();

  return function routerFor(caller) {
    const inTurn = turnsOf(caller);
    // Every segment of a plan asks after the same avoided roads and held lines.
    const avoidedRoadsOf = onceEach((spots = []) => avoidInTurn(spots, inTurn));
    const lay = onceEach((polyline) =>
      laidLines.lay(polyline, { ...router, roads: region.roads }),
    );

    const router = {
      ...segmentsFor(inTurn, avoidedRoadsOf),
      async trace(plan) {
        const traced = await trace(plan, router, region);
        traced.segments.forEach(laidLines.remember);
        return traced;
      },
      snap: (point) => snapInTurn(point, inTurn),
      lay,
      reachOf: (spot) => inTurn(() => region.graphs.direct.reachOf(spot)),
      avoidedRoadsOf,
      waysAvoided: async (spots) =>
        (await avoidedRoadsOf(spots)).flatMap(({ wayIds }) => [...wayIds]),
      inTurn,
    };
    return router;
  };
}

/** A router for a process that has the region to itself. */
export const createRouter = (region) => createRouters(region)();
