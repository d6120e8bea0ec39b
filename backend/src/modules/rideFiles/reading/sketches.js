// A line drawn with a few clicks runs straight across country. Its corners say
// where to go, and there is nothing between them to follow.
import { LIMITS, distancesAlong, metersBetween } from "#rules";
import { passOf } from "../../../utils/positions.js";

const LEAST_MEAN_STEP_METERS = 500;
/** Each is measured against every corner, so a larger map's lines are taken as tracks. */
const MOST_STOPS = 100;
const AT_CORNER_METERS = 150;
const BESIDE_METERS = 1000;

export const isSketch = (line, stops) =>
  stops.length <= MOST_STOPS &&
  line.length > 2 &&
  line.length <= LIMITS.shapingPoints &&
  distancesAlong(line).at(-1) / (line.length - 1) >= LEAST_MEAN_STEP_METERS;

/** A sketch's corners in order, with each of the named `stops` at its corner or between two. */
export function pointsOfSketch(line, stops) {
  const along = distancesAlong(line);
  const corners = line.map((corner, i) => ({
    meters: along[i],
    point:
      stops.find((stop) => metersBetween(stop, corner) < AT_CORNER_METERS) ??
      corner,
  }));
  const between = stops
    .filter((stop) => !corners.some(({ point }) => point === stop))
    .map((point) => ({ ...passOf(point, { line, along }), point }))
    .filter(({ offMeters }) => offMeters < BESIDE_METERS);
  return [...corners, ...between]
    .sort((a, b) => a.meters - b.meters)
    .map(({ point }) => point);
}
