import {
  boundsOf,
  decodePolyline,
  encodePolyline,
  heldLinesOf,
  metersBetween,
  planOf,
  simplifyLine,
} from "#rules";

// A saved route's line is in two columns: `polyline`, and a `summary` that
// holds what a list shows and where each of the plan's points falls.

const SKETCH_STEPS = 100;

/** The line with as few points as a thumbnail needs. */
function sketchOf(polyline) {
  const line = decodePolyline(polyline);
  const [west, south, east, north] = boundsOf(line);
  const across = metersBetween(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
  return encodePolyline(simplifyLine(line, across / SKETCH_STEPS));
}

/** The columns for a route, or for a plan that has none. */
export function lineColumnsOf(route) {
  const summary = route && {
    distanceMeters: route.distanceMeters,
    durationSeconds: route.durationSeconds,
    bendShare: route.bendShare,
    character: route.character,
    sketch: sketchOf(route.polyline),
    lineIndexes: route.marks.map(({ lineIndex }) => lineIndex),
  };
  return {
    summary: JSON.stringify(summary ?? {}),
    polyline: route?.polyline ?? null,
  };
}

export function figuresIn(row) {
  const { lineIndexes, ...figures } = JSON.parse(row.summary);
  return figures;
}

/**
 * Where a plan's points fall on its line, for routes that were saved without
 * that. A loop may pass a point twice, so the points are placed together: in
 * order, and with the least distance in all.
 */
function lineIndexesOf(points, line) {
  // The least distance of the points so far, with the latest at or before each index.
  const least = new Float64Array(line.length);
  const choices = points.slice(1, -1).map((point) => {
    let best = { meters: Infinity };
    return Uint32Array.from(line, (position, index) => {
      const meters = least[index] + metersBetween(point, position);
      if (meters < best.meters) best = { meters, index };
      least[index] = best.meters;
      return best.index;
    });
  });
  const indexes = [line.length - 1];
  for (const choice of choices.reverse()) indexes.unshift(choice[indexes[0]]);
  return [0, ...indexes];
}

/** A row's plan, held to the line that it was saved with. */
export function heldPlanIn({ polyline, ...row }) {
  const plan = planOf(JSON.parse(row.plan));
  if (!polyline) return plan;
  const indexes =
    JSON.parse(row.summary).lineIndexes ??
    lineIndexesOf(plan.points, decodePolyline(polyline));
  const marks = indexes.map((lineIndex) => ({ lineIndex }));
  return { ...plan, heldLines: heldLinesOf(plan, { polyline, marks }) };
}
