import { distancesAlong, encodePolyline, metersBetween } from "#rules";
import { rideProfile } from "../../../region/ridingTime.js";
import { WARNED_KINDS, hasFlag } from "../../../region/roadTable.js";

/**
 * The road between two snapped points. Segments are shared, so none is ever changed.
 *
 * @typedef {object} Segment
 * @property {import("#rules").Position[]} line
 * @property {Float64Array} along Metres to each point of the line.
 * @property {Float32Array} seconds A running total, for `totalAt`.
 * @property {Float32Array} bendMeters Likewise.
 * @property {{way: import("../../../region/roadTable.js").Way, forward: boolean, from: number, to: number}[]} ways
 *   The way under each run of the line, from one junction to the next.
 * @property {{kind: string, from: number, to: number, at?: number, closure?: object}[]} stretches
 *   The runs worth a warning. `at` is a gate or a ford within one.
 * @property {string} encodedTail The polyline after its first point.
 */

const AT_SPOT_METERS = 2;

/** A line on the precision-5 grid that rides are stored in, with no repeated points, and where each point went. */
export function onGrid(fine) {
  const line = [];
  const indexes = new Uint32Array(fine.length);
  fine.forEach((point, i) => {
    const lat = Math.round(point.lat * 1e5) / 1e5;
    const lng = Math.round(point.lng * 1e5) / 1e5;
    const last = line[line.length - 1];
    if (last?.lat !== lat || last.lng !== lng) line.push({ lat, lng });
    indexes[i] = line.length - 1;
  });
  return { line, indexes };
}

function* hazardsOf({ way, forward, from, to }, line) {
  for (const { direction, closure } of way.hazards.closures) {
    if (forward === (direction === "forward"))
      yield { kind: "closed", from, to, closure };
  }
  // The engine ends a run at every gate and ford.
  const spot = way.hazards.spots.find(
    (each) => metersBetween(each, line[to]) < AT_SPOT_METERS,
  );
  if (!spot) return;
  const around = {
    from: Math.max(0, to - 1),
    at: to,
    to: Math.min(to + 1, line.length - 1),
  };
  if (spot.ford) yield { kind: "ford", ...around };
  for (const closure of spot.closures)
    yield { kind: "closed", ...around, closure };
}

function stretchesOf(ways, line) {
  const stretches = [];
  const latest = {};
  for (const run of ways) {
    const { way, from, to } = run;
    for (const kind of WARNED_KINDS) {
      if (!hasFlag(way, kind)) continue;
      if (latest[kind]?.to === from) latest[kind].to = to;
      else stretches.push((latest[kind] = { kind, from, to }));
    }
    if (way.hazards) stretches.push(...hazardsOf(run, line));
  }
  return stretches;
}

/** Measures and times the engine's line and its edges. @returns {Segment} */
export default function describe(fineLine, edges, roads) {
  const { line, indexes } = onGrid(fineLine);
  const along = distancesAlong(line);
  const byId = roads.byIds(edges.map(({ way }) => way));
  const ways = edges.map(({ way, forward, endIndex }, i) => ({
    way: byId.get(way),
    forward,
    from: indexes[edges[i - 1]?.endIndex ?? 0],
    to: indexes[endIndex],
  }));
  let run = 0;
  const speedAt = (meters) => {
    while (run < ways.length - 1 && along[ways[run].to] <= meters) run++;
    return ways[run].way.speed;
  };
  return {
    line,
    along,
    ...rideProfile(line, along, speedAt),
    ways,
    stretches: stretchesOf(ways, line),
    encodedTail: encodePolyline(line.slice(1), line[0]),
  };
}
