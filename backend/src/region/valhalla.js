import { createRequire } from "node:module";
import path from "node:path";
import { Actor, GraphId } from "@valhallajs/valhallajs";
import { keyOfSpot } from "../utils/positions.js";
import { decodeShape, encodeShape } from "./roadTable.js";
import { MOST_REACH, valhallaConfig } from "./valhallaConfig.js";

const NO_PATH_CODES = new Set([170, 171, 154, 442, 443]);
const PIECES = 16;

// An Actor made after another was collected can answer from that one's graph.
// So none is ever let go. They hang on the addon itself, which outlives this
// module when a test runner loads it afresh.
const actors = (GraphId[Symbol.for("actorsByFolder")] ??= new Map());

/** The engine for a graph's folder, whose files must never change. */
export function actorFor(tileDir) {
  if (!actors.has(tileDir))
    actors.set(tileDir, new Actor(valhallaConfig(tileDir)));
  return actors.get(tileDir);
}

export const graphBuilderPath = () =>
  path.join(
    path.dirname(
      createRequire(import.meta.url).resolve("@valhallajs/valhallajs"),
    ),
    process.platform,
    process.arch,
    "valhalla_build_tiles",
  );

const locationOf = ({ lat, lng, ...options }) => ({
  lat,
  lon: lng,
  ...options,
});

/** The indexes of the lines on which the engine lost its way, and which it left out. */
const lostLinesOf = (reply) =>
  (reply?.trip.warnings ?? [])
    .filter(({ text }) => text.startsWith("Failed to edge walk"))
    .flatMap(({ text }) => text.match(/\d+/g).map(Number));

function pathOf(reply) {
  const shape = reply?.trip.legs[0].shape;
  return shape === undefined ? null : { shape, line: decodeShape(shape) };
}

function runsAlong(line, other) {
  const spots = new Set(other.map(keyOfSpot));
  const isOn = (point) => point && spots.has(keyOfSpot(point));
  return line.some((point, i) => isOn(point) && isOn(line[i + 1]));
}

/** A line cut up, so that only the piece with the fault is lost. */
function cutUp({ shape, factor }) {
  const line = decodeShape(shape);
  const steps = Math.ceil((line.length - 1) / PIECES);
  return Array.from(
    { length: Math.ceil((line.length - 1) / steps) },
    (_, i) => ({
      shape: encodeShape(line.slice(i * steps, (i + 1) * steps + 1)),
      factor,
    }),
  );
}

/**
 * One routing graph. Its calls run on libuv's pool and can't be canceled, so
 * whoever makes many must bound them.
 */
export function openGraph(tileDir) {
  const ask = (action, request) =>
    actorFor(tileDir)[action]({ costing: "motorcycle", ...request });

  /** For each location, the nearest spots on roads: `[{lat, lng, way}]`. */
  async function locate(locations) {
    const found = await ask("locate", {
      locations: locations.map((location) =>
        locationOf({ minimum_reachability: 0, ...location }),
      ),
    });
    return found.map(({ edges }) =>
      (edges ?? []).map((edge) => ({
        lat: edge.correlated_lat,
        lng: edge.correlated_lon,
        way: edge.way_id,
      })),
    );
  }

  /** How many junctions can be ridden both to and from a spot on a road, up to `MOST_REACH`. */
  async function reachOf({ lat, lng }) {
    const [{ edges }] = await ask("locate", {
      verbose: true,
      locations: [
        locationOf({
          lat,
          lng,
          minimum_reachability: MOST_REACH,
          search_cutoff: 5,
        }),
      ],
    });
    const reaches = (edges ?? []).map((edge) =>
      Math.min(edge.inbound_reach, edge.outbound_reach),
    );
    return Math.max(0, ...reaches);
  }

  /**
   * The best path, as `{shape, line}`, or null when no road joins the two.
   * `dearer` lists `{shape, factor}`: roads that cost more in that direction.
   */
  async function route(from, to, costing, dearer = []) {
    const askWith = (lines) =>
      ask("route", {
        costing_options: { motorcycle: costing },
        locations: [from, to].map(locationOf),
        directions_type: "none",
        linear_cost_factors: lines,
      }).catch((error) => {
        if (!NO_PATH_CODES.has(error.code)) throw error;
      });
    const reply = await askWith(dearer);
    const path = pathOf(reply);
    const lost = lostLinesOf(reply).filter(
      (i) => dearer[i] && runsAlong(path.line, decodeShape(dearer[i].shape)),
    );
    if (lost.length === 0) return path;
    return pathOf(
      await askWith(
        dearer.flatMap((each, i) => (lost.includes(i) ? cutUp(each) : each)),
      ),
    );
  }

  /**
   * A path's `[{way, forward, endIndex}]`. Null for the few shapes on which the
   * engine loses its way, such as some with a very short edge.
   */
  async function edgesOf({ shape, line }) {
    const { edges } = await ask("traceAttributes", {
      encoded_polyline: shape,
      shape_match: "edge_walk",
      filters: {
        action: "include",
        attributes: ["edge.way_id", "edge.forward", "edge.end_shape_index"],
      },
    }).catch(() => ({}));
    if (edges?.at(-1)?.end_shape_index !== line.length - 1) return null;
    return edges.map((edge) => ({
      way: edge.way_id,
      forward: edge.forward,
      endIndex: edge.end_shape_index,
    }));
  }

  return { locate, reachOf, route, edgesOf };
}
