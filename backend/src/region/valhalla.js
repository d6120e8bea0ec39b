import { createRequire } from "node:module";
import path from "node:path";
import { Actor, GraphId } from "@valhallajs/valhallajs";
import pLimit from "p-limit";
import { decodePolyline, pointBetween } from "#rules";
import { MOST_LOCATIONS, valhallaConfig } from "./valhallaConfig.js";

const NO_PATH_CODES = new Set([170, 171, 154, 442, 443]);

// Calls run on libuv's pool of four and cannot be canceled. Some of the pool is
// left for files and compression.
const inTurn = pLimit(2);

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

/** One routing graph. */
export function openGraph(tileDir) {
  const actor = actorFor(tileDir);
  const ask = (action, request) =>
    inTurn(() => actor[action]({ costing: "motorcycle", ...request }));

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

  /** Quick, but it loses its way on a few shapes, such as ones with a very short edge. */
  async function edgesByWalking(shape, line) {
    const { edges } = await ask("traceAttributes", {
      encoded_polyline: shape,
      shape_match: "edge_walk",
      filters: {
        action: "include",
        attributes: ["edge.way_id", "edge.end_shape_index"],
      },
    }).catch(() => ({}));
    if (edges?.at(-1)?.end_shape_index !== line.length - 1) return null;
    return edges.map((edge) => ({
      way: edge.way_id,
      endIndex: edge.end_shape_index,
    }));
  }

  async function edgesByLocating(line) {
    const middles = line
      .slice(1)
      .map((point, i) => pointBetween(line[i], point, 0.5));
    const edges = [];
    while (edges.length < middles.length) {
      for (const [spot] of await locate(
        middles.slice(edges.length, edges.length + MOST_LOCATIONS),
      )) {
        edges.push({ way: spot.way, endIndex: edges.length + 1 });
      }
    }
    return edges;
  }

  /** `{line, edges: [{way, endIndex}]}`, or null when no road joins the two. */
  async function route(from, to, costing) {
    const reply = await ask("route", {
      costing_options: { motorcycle: costing },
      locations: [from, to].map(locationOf),
      directions_type: "none",
    }).catch((error) => {
      if (!NO_PATH_CODES.has(error.code)) throw error;
    });
    if (!reply) return null;
    const { shape } = reply.trip.legs[0];
    const line = decodePolyline(shape, 6);
    return {
      line,
      edges:
        (await edgesByWalking(shape, line)) ?? (await edgesByLocating(line)),
    };
  }

  return { locate, route };
}
