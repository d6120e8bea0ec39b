import { UNREACHABLE, drawingOf } from "#rules";
import { lacksLoopStop, nameOf, placeIndexesOf } from "./points";

/** `{index, name, reason}` of the point that a failed route blames, or null. */
export function faultOf(points, { status, error }) {
  const { pointIndex, reason } = (status === "failed" && error.data) || {};
  if (pointIndex === undefined) return null;
  const point = points[pointIndex];
  return {
    index: pointIndex,
    name: point.shaping ? "A shaping point" : nameOf(point),
    reason: UNREACHABLE[reason] ?? UNREACHABLE.notConnected,
  };
}

/** Rules' drawing, for points whose ends may be missing. */
export function drawingOfPlan(points, route, faultyIndex) {
  const shown = lacksLoopStop(points) ? [points[0], null] : points;
  const drawing = drawingOf({
    // A point with no position keeps the others' letters and adds no bounds.
    points: shown.map((point) => point ?? {}),
    polyline: route?.polyline,
    warnings: route?.warnings,
    faultyIndex,
  });
  const markers = drawing.markers.filter(({ index }) => shown[index]);
  const bounds = markers.length > 0 ? drawing.bounds : null;
  return { ...drawing, markers, bounds };
}

/**
 * The start, stops and destination as rows of a list:
 * `{index, order, point, name, marker, role, leg, fault}`. `order` counts places
 * only, and `leg` is the one that leads there. A missing end has no row.
 */
export function placeRowsOf(points, { markers }, legs, fault) {
  const indexes = placeIndexesOf(points);
  return indexes.flatMap((index, order) => {
    const point = points[index];
    if (!point) return [];
    const isLast = order === indexes.length - 1;
    return {
      index,
      order,
      point,
      name: nameOf(point),
      marker: markers.find((marker) => marker.index === index) ?? markers[0],
      role: order === 0 ? "start" : isLast ? "finish" : "stop",
      leg: legs?.[order - 1] ?? null,
      fault: fault?.index === index ? fault.reason : null,
    };
  });
}
