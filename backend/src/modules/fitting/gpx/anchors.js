import { LIMITS, isSamePlace, metersBetween } from "#rules";
import { isNearRegion } from "../../routing/services.js";
import { SAMPLE_METERS } from "../likeness.js";
import { badFile } from "./readGpx.js";

const ON_ROAD_METERS = 50;
const STOP_REACH_METERS = 1000;
const SAME_PASS_METERS = 40;
const END_METERS = 100;
const SNAP_TRIES = 400;

/** The first of some indexes at which the track is on a road. */
async function firstOnRoad(samples, indexes, planner) {
  const stride = Math.ceil(indexes.length / SNAP_TRIES);
  for (let i = 0; i < indexes.length; i += i < 50 ? 1 : stride) {
    const point = samples[indexes[i]];
    const spot = await planner.snap(point);
    if (spot?.offMeters <= ON_ROAD_METERS)
      return { index: indexes[i], point, spot };
  }
  throw badFile(
    "gpxOffRoad",
    "This file's line follows no road that a motorcycle may use",
    422,
  );
}

/** Where the track first comes about as near to a point as it ever does, or -1. */
function passingIndex(samples, point, first, last) {
  const meters = samples
    .slice(first, last + 1)
    .map((sample) => metersBetween(sample, point));
  const least = meters.reduce((a, b) => Math.min(a, b), Infinity);
  if (least > STOP_REACH_METERS) return -1;
  let at = meters.findIndex((value) => value <= least + SAME_PASS_METERS);
  while (meters[at + 1] < meters[at]) at++;
  return first + at;
}

/** Keeps the stops a ride has room for, spread evenly, and says so. */
export function stopsThatFit(stops, notes) {
  if (stops.length <= LIMITS.stops) return stops;
  notes.push(
    `The file names ${stops.length} stops. A ride has room for ${LIMITS.stops}, and the line is kept without the rest`,
  );
  return Array.from(
    { length: LIMITS.stops },
    (_, i) => stops[Math.floor(((i + 0.5) * stops.length) / LIMITS.stops)],
  );
}

/** A track's start, named stops and finish, as `{index, point, spot}`. */
export default async function anchorsOf(
  { points, unordered, notes },
  samples,
  planner,
  bounds,
) {
  const inside = samples.flatMap((sample, i) =>
    isNearRegion(sample, bounds) ? [i] : [],
  );
  const start = await firstOnRoad(samples, inside, planner);
  const finish = await firstOnRoad(samples, inside.reverse(), planner);

  const named = points
    .slice(0, 200)
    .map(({ lat, lng, name }) => ({ lat, lng, name }));
  for (const [end, pick] of [
    [start, "findIndex"],
    [finish, "findLastIndex"],
  ]) {
    const at = named[pick](
      (point) =>
        metersBetween(point, end.point) <=
        (unordered ? END_METERS : STOP_REACH_METERS),
    );
    const isEnd = unordered || at === (end === start ? 0 : named.length - 1);
    if (at >= 0 && isEnd)
      end.point = { ...end.point, name: named.splice(at, 1)[0].name };
  }

  if (isSamePlace(start.point, finish.point)) {
    finish.point = { name: start.point.name, ...finish.point };
  }

  const stops = [];
  const margin = Math.ceil(END_METERS / SAMPLE_METERS);
  for (const point of named) {
    const after = unordered ? start.index : (stops.at(-1) ?? start).index;
    const index = passingIndex(samples, point, after, finish.index);
    if (index < start.index + margin || index > finish.index - margin) continue;
    // A stop stays where it was put only if that does not pull the line off the track.
    const own = await planner.snap(point);
    const isOnTrack =
      own && metersBetween(own, samples[index]) <= SAMPLE_METERS;
    const spot = isOnTrack ? own : await planner.snap(samples[index]);
    if (spot)
      stops.push({
        index,
        spot,
        point: isOnTrack ? point : { ...samples[index], name: point.name },
      });
  }
  stops.sort((a, b) => a.index - b.index);
  return [start, ...stopsThatFit(stops, notes), finish];
}
