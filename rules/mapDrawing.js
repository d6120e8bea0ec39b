import {
  bearingBetween,
  boundsOf,
  distancesAlong,
  isSamePlace,
  pointAlong,
} from "./geo.js";
import { PALETTE } from "./palette.js";
import { decodePolyline } from "./polyline.js";
import { WARNING_LABELS } from "./warnings.js";

/** The base map's roads, from some bends to the most. */
export const BEND_COLORS = ["#f3b5c6", "#e886a7", "#d1558a"];
export const DIMMED_OPACITY = 0.35;
export const MARKER_RADIUS = 15;

/** In widths of the line. */
export const AVOIDED_DASH = [1, 2];

const ARROWS = 9;
const MARKER_COLORS = {
  start: PALETTE.success,
  loop: PALETTE.success,
  stop: PALETTE.deep,
  finish: PALETTE.slate,
  shaping: PALETTE.primary,
};

function markersOf(points, faultyIndex) {
  const last = points.length - 1;
  const isLoop = last > 0 && isSamePlace(points[0], points[last]);
  let stops = 0;
  const describe = (point, index) => {
    if (index === 0) return [isLoop ? "loop" : "start", "A"];
    if (point.shaping) return ["shaping", ""];
    return index === last ? ["finish", "B"] : ["stop", String(++stops)];
  };
  return (isLoop ? points.slice(0, -1) : points).map((point, index) => {
    const [kind, label] = describe(point, index);
    const faulty =
      index === faultyIndex || (kind === "loop" && faultyIndex === last);
    const color = faulty ? PALETTE.danger : MARKER_COLORS[kind];
    const { lat, lng, name } = point;
    return { index, kind, label, color, faulty, lat, lng, name };
  });
}

function arrowsOf(line) {
  if (line.length < 2) return [];
  const along = distancesAlong(line);
  const total = along[along.length - 1];
  // The heading is taken over a stretch, so that it matches the line as seen from afar.
  const reach = total / 300;
  return Array.from({ length: ARROWS }, (_, i) => {
    const meters = (total * (i + 0.4)) / ARROWS;
    const { lat, lng } = pointAlong(line, meters, along);
    const bearing = bearingBetween(
      pointAlong(line, meters - reach, along),
      pointAlong(line, meters + reach, along),
    );
    return { lat, lng, bearing };
  });
}

const GRAVEST_FIRST = Object.keys(WARNING_LABELS);

/** Warnings outline the line, which in amber would pass for a motorway. */
function strokesOf(line, warnings) {
  const outlines = [...warnings]
    .sort(
      (a, b) => GRAVEST_FIRST.indexOf(b.kind) - GRAVEST_FIRST.indexOf(a.kind),
    )
    .map(({ kind, fromIndex, toIndex }) => ({
      kind,
      color: kind === "closed" ? PALETTE.danger : PALETTE.caution,
      width: 13,
      line: line.slice(fromIndex, toIndex + 1),
    }));
  return [
    ...outlines,
    { kind: "casing", color: PALETTE.ground, width: 8, line },
    { kind: "route", color: PALETTE.primary, width: 5, line },
  ];
}

/** A road that is not ridden is dashed, on a white bed that hides the base map's own colours. */
function dashedStrokesOf(polylines, color) {
  const lines = polylines.map((polyline) => decodePolyline(polyline));
  return [
    { kind: "casing", color: PALETTE.ground, width: 6 },
    { kind: "avoided", color, width: 2.5, dash: AVOIDED_DASH },
  ].flatMap((look) => lines.map((line) => ({ ...look, line })));
}

/**
 * Everything a map shows of a route, as plain data. `points` are ordered as for
 * `POST /route`, and a marker's `index` is its place among them. A loop's start
 * and finish share one marker. `strokes` are the lines to paint, bottom first.
 * `lost` are stretches that the route had, and that can no longer be ridden.
 */
export function drawingOf({
  points,
  polyline,
  warnings = [],
  avoided = [],
  lost = [],
  faultyIndex,
}) {
  const line = polyline ? decodePolyline(polyline) : [];
  const everything = [...line, ...points];
  return {
    line,
    strokes: [
      ...dashedStrokesOf(
        avoided.flatMap(({ polylines }) => polylines),
        PALETTE.slate,
      ),
      ...strokesOf(line, warnings),
      ...dashedStrokesOf(
        lost.map((stretch) => stretch.polyline),
        PALETTE.danger,
      ),
    ].filter((stroke) => stroke.line.length > 1),
    arrows: arrowsOf(line),
    markers: markersOf(points, faultyIndex),
    bounds: everything.length > 0 ? boundsOf(everything) : null,
  };
}

/** The thin lines from things that `spreadOut` moved aside to where they belong. */
export const leadersOf = (placed) =>
  placed
    .filter(({ shownAt }) => shownAt)
    .map(({ lat, lng, shownAt, color = PALETTE.slate }) => ({
      kind: "leader",
      color,
      width: 2,
      line: [{ lat, lng }, shownAt],
    }));
