import { LRUCache } from "lru-cache";
import { distancesAlong, encodePolyline } from "#rules";
import { rideProfile } from "../../region/ridingTime.js";
import {
  ROAD_FLAGS,
  WARNED_KINDS,
  flagsOfWay,
  speedOfWay,
} from "../../region/roadTable.js";

const CACHED_POINTS = 400_000;

const SHUNNING = {
  motorways: { firm: { exclude_highways: true }, soft: { use_highways: 0 } },
  tolls: { firm: { exclude_tolls: true }, soft: { use_tolls: 0 } },
  ferries: { firm: { exclude_ferries: true }, soft: { use_ferry: 0 } },
};

/**
 * The engine's options, in the order to try them. Avoided roads are ruled out;
 * where that leaves no way, the fewest kinds are let back in, as a last resort.
 */
function costingsOf({ style, avoid }) {
  const shunned = style === "fastest" ? avoid : ["motorways", ...avoid];
  const always = {
    use_trails: 0,
    use_tracks: 0,
    service_factor: style === "twisty" ? 3 : 1,
  };
  const allowing = (allowed) =>
    Object.assign(
      { ...always },
      ...shunned.map(
        (kind) => SHUNNING[kind][allowed.includes(kind) ? "soft" : "firm"],
      ),
    );
  const singly = shunned.map((kind) => [kind]);
  return [[], ...singly, ...(shunned.length > 1 ? [shunned] : [])].map(
    allowing,
  );
}

/** The engine's path on the precision-5 grid that rides are stored in, with no repeated points. */
function onGrid({ line: fine, edges }) {
  const line = [];
  const indexes = new Uint32Array(fine.length);
  fine.forEach((point, i) => {
    const lat = Math.round(point.lat * 1e5) / 1e5;
    const lng = Math.round(point.lng * 1e5) / 1e5;
    const last = line[line.length - 1];
    if (last?.lat !== lat || last.lng !== lng) line.push({ lat, lng });
    indexes[i] = line.length - 1;
  });
  return {
    line,
    edges: edges.map(({ way, endIndex }) => ({ way, to: indexes[endIndex] })),
  };
}

function stretchesOf(edges, { roads, closures }) {
  const stretches = [];
  const latest = {};
  let from = 0;
  for (const { way, to } of edges) {
    const flags = flagsOfWay(roads, way);
    if (closures[way])
      stretches.push({ kind: "closed", from, to, closure: closures[way] });
    for (const kind of flags ? WARNED_KINDS : []) {
      if (!(flags & ROAD_FLAGS[kind])) continue;
      if (latest[kind]?.to === from) latest[kind].to = to;
      else stretches.push((latest[kind] = { kind, from, to }));
    }
    from = to;
  }
  return stretches;
}

function describe(path, region) {
  const { line, edges } = onGrid(path);
  const along = distancesAlong(line);
  let edge = 0;
  const speedAt = (meters) => {
    while (edge < edges.length - 1 && along[edges[edge].to] <= meters) edge++;
    return speedOfWay(region.roads, edges[edge].way);
  };
  return {
    line,
    along,
    ...rideProfile(line, along, speedAt),
    stretches: stretchesOf(edges, region),
    encodedTail: encodePolyline(line.slice(1), line[0]),
  };
}

const locationOf = ({ lat, lng, heading }) => ({ lat, lng, heading });

/**
 * Returns `segmentBetween(from, to, options)`: the road between two snapped
 * points, measured and timed, or null. Each is kept, so an edit to a route
 * costs only the segments it touches. A point may carry a `heading` to keep to.
 */
export default function createSegments(region) {
  async function find({ from, to, options }) {
    const graph =
      region.graphs[options.style === "twisty" ? "twisty" : "direct"];
    for (const costing of costingsOf(options)) {
      const path = await graph.route(locationOf(from), locationOf(to), costing);
      if (path) return describe(path, region);
    }
    return null;
  }

  const cache = new LRUCache({
    maxSize: CACHED_POINTS,
    sizeCalculation: ({ segment }) =>
      (30 + (segment ? segment.line.length + segment.seconds.length / 10 : 0)) |
      0,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => ({
      segment: await find(context),
    }),
  });

  return async function segmentBetween(from, to, options) {
    const key = JSON.stringify([locationOf(from), locationOf(to), options]);
    return (await cache.fetch(key, { context: { from, to, options } })).segment;
  };
}
