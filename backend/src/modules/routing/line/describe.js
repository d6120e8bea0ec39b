import { distancesAlong, encodePolyline, metersBetween } from "#rules";
import { rideProfile } from "../../../region/ridingTime.js";
import { WARNED_KINDS, hasFlag } from "../../../region/roadTable.js";
import { NO_WAY } from "./roadLines.js";

/**
 * The road between two snapped points. Segments are shared, so none is ever changed.
 *
 * @typedef {object} Segment
 * @property {import("#rules").Position[]} line
 * @property {Float64Array} along Metres to each point of the line.
 * @property {Float32Array} seconds A running total at a steady pace, for `totalAt`.
 * @property {Float32Array} bendMeters Likewise.
 * @property {import("./roadLines.js").WayStretch[]} ways
 * @property {{kind: string, from: number, to: number, at?: number, closure?: object}[]} stretches
 *   Those worth a warning. `at` is a gate or a ford within one.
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
  // The engine ends a stretch at every gate and ford.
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
  for (const stretch of ways) {
    const { way, from, to } = stretch;
    for (const kind of WARNED_KINDS) {
      if (!hasFlag(way, kind)) continue;
      if (latest[kind]?.to === from) latest[kind].to = to;
      else stretches.push((latest[kind] = { kind, from, to }));
    }
    if (way.hazards) stretches.push(...hazardsOf(stretch, line));
  }
  return stretches;
}

function profileOf({ line, along, ways }, pace) {
  let current = 0;
  function wayAt(meters) {
    while (current < ways.length - 1 && along[ways[current].to] <= meters)
      current++;
    return ways[current]?.way ?? NO_WAY;
  }
  return rideProfile(
    line,
    along,
    (meters) => wayAt(meters).speed,
    // A ferry sails no faster for a brisk group.
    (meters) => (hasFlag(wayAt(meters), "ferry") ? "steady" : pace),
  );
}

/**
 * Measures and times a line.
 *
 * @param {import("./roadLines.js").RoadLine} roadLine
 * @returns {Segment}
 */
export function segmentOf({ line, ways }) {
  const along = distancesAlong(line);
  return {
    line,
    along,
    ...profileOf({ line, along, ways }, "steady"),
    ways,
    stretches: stretchesOf(ways, line),
    encodedTail: encodePolyline(line.slice(1), line[0]),
  };
}

/** The segment for the engine's line and its edges. @returns {Segment} */
export default function describe(fineLine, edges, roads) {
  const { line, indexes } = onGrid(fineLine);
  const byId = roads.byIds(edges.map(({ way }) => way));
  const ways = edges.map(({ way, forward, endIndex }, i) => ({
    way: byId.get(way),
    forward,
    from: indexes[edges[i - 1]?.endIndex ?? 0],
    to: indexes[endIndex],
  }));
  return segmentOf({ line, ways });
}

const otherPaces = new WeakMap();

/** A segment's `seconds` at any pace. */
export function secondsAtPace(segment, pace = "steady") {
  if (pace === "steady") return segment.seconds;
  if (otherPaces.get(segment)?.pace !== pace)
    otherPaces.set(segment, {
      pace,
      seconds: profileOf(segment, pace).seconds,
    });
  return otherPaces.get(segment).seconds;
}

export const polylineOf = ({ line, encodedTail }) =>
  encodePolyline([line[0]]) + encodedTail;

/** A segment's memory, in points of about 70 bytes. */
export const sizeOfSegment = ({ line, ways, seconds }) =>
  30 + line.length + 2 * ways.length + seconds.length / 8;
