import { decodePolyline } from "#rules";
import { keptShareOf, riddenTwiceOf } from "./lineMeasures.js";

/** The most that any of some routes has in common with another. */
export function mostSharedOf(routes) {
  const lines = routes.map(({ polyline }) => decodePolyline(polyline));
  return Math.max(
    0,
    ...lines.flatMap((a) =>
      lines.filter((b) => b !== a).map((b) => keptShareOf(a, b)),
    ),
  );
}

/** How a loop measures against the `minutes` or `distanceMeters` that were asked for. */
export function measureLoop(loop, { minutes, distanceMeters }) {
  const line = decodePolyline(loop.polyline);
  const size = minutes
    ? loop.durationSeconds / 60 / minutes
    : loop.distanceMeters / distanceMeters;
  return {
    off: Math.abs(size - 1),
    twice: riddenTwiceOf(line),
  };
}
