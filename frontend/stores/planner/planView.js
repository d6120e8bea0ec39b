import { UNREACHABLE, drawingOf, placeDetailOf } from "#rules";
import {
  lacksLoopStart,
  lacksLoopStop,
  nameOf,
  placeIndexesOf,
} from "./points";

/** A pin farther than this from where the line passes is worth a word. */
const FAR_FROM_ROAD_METERS = 150;
const PASSED_BY_METERS = 50;

/** `{index, name, reason}` of the point that a failed route blames, or null. */
export function faultOf(points, { status, error }) {
  const { pointIndex, reason } = (status === "failed" && error.data) || {};
  const point = points[pointIndex];
  if (!point) return null;
  return {
    index: pointIndex,
    name: point.shaping ? "A shaping point" : nameOf(point),
    reason: UNREACHABLE[reason] ?? UNREACHABLE.notConnected,
  };
}

/** Rules' drawing, for points whose ends may be missing. */
export function drawingOfPlan(
  points,
  route,
  { faultyIndex, lost, isReady } = {},
) {
  const hidesFinish = lacksLoopStop(points) || lacksLoopStart(points);
  const shown = hidesFinish ? [...points.slice(0, -1), null] : points;
  const drawing = drawingOf({
    // A point with no position keeps the others' letters and adds no bounds.
    points: shown.map((point) =>
      point?.shaping ? { ...point, name: undefined } : (point ?? {}),
    ),
    polyline: route?.polyline,
    warnings: route?.warnings,
    avoided: route?.avoided,
    lost,
    faultyIndex,
  });
  // A shaping point on an avoided or lost road is passed by, and is shown where the line is now.
  function onLine(marker) {
    const { offMeters, lineIndex } = isReady ? route.points[marker.index] : {};
    return marker.kind === "shaping" && offMeters > PASSED_BY_METERS
      ? { ...marker, ...drawing.line[lineIndex] }
      : marker;
  }
  const markers = drawing.markers
    .filter(({ index }) => shown[index])
    .map(onLine);
  const bounds = markers.length > 0 ? drawing.bounds : null;
  return { ...drawing, markers, bounds };
}

/**
 * The start, stops and destination as rows of a list: `{index, order, point,
 * name, address, marker, role, leg, offMeters, fault}`. `order` counts places only, `leg`
 * is the one that leads there, and `offMeters` is set for a pin far from the
 * road. A missing end has no row. `route` is null until it matches the points.
 */
export function placeRowsOf(points, { markers }, route, fault) {
  const indexes = placeIndexesOf(points);
  return indexes.flatMap((index, order) => {
    const point = points[index];
    if (!point || point.closesLoop) return [];
    const isLast = order === indexes.length - 1;
    const offMeters = route?.points[index].offMeters;
    return {
      index,
      order,
      point,
      name: nameOf(point),
      address: placeDetailOf({ ...point, name: nameOf(point) }),
      marker: markers.find((marker) => marker.index === index) ?? markers[0],
      role: order === 0 ? "start" : isLast ? "finish" : "stop",
      leg: route?.legs[order - 1] ?? null,
      offMeters: offMeters > FAR_FROM_ROAD_METERS ? offMeters : null,
      fault: fault?.index === index ? fault.reason : null,
    };
  });
}
