import { decodePolyline, nearestOnLine } from "#rules";
import { marker, planRoute, rerouted } from "./steps.js";
import { projectionBy } from "./touch.js";

export const KIRK_MICHAEL = { lat: 54.2835, lng: -4.587 };
export const BALLAUGH = { lat: 54.3095, lng: -4.5405 };
export const LAXEY = { lat: 54.2305, lng: -4.405 };
export const IRISH_SEA = { lat: 54.175, lng: -4.345 };

const byTouch = (page) => planRoute(page, { from: "Douglas", to: "Ramsey" });

/** Plans Douglas to Ramsey, and gives its route, its `summit` and the map's projection. */
export async function overTheMountain(page, plan = byTouch) {
  const route = await rerouted(page, () => plan(page));
  const pixelOf = await projectionBy(
    [marker(page, "Start"), route.points[0]],
    [marker(page, "Destination"), route.points[1]],
  );
  const line = decodePolyline(route.polyline);
  return { route, summit: line[line.length >> 1], pixelOf };
}

export const metersOff = (position, { polyline }) =>
  nearestOnLine(position, decodePolyline(polyline)).offMeters;

/** The share of one route's points that another passes too. */
export function shareKept(before, after) {
  const [old, line] = [before, after].map(({ polyline }) =>
    decodePolyline(polyline),
  );
  const kept = old.filter((point) => nearestOnLine(point, line).offMeters < 20);
  return kept.length / old.length;
}
