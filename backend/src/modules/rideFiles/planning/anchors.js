import { setImmediate } from "node:timers/promises";
import { isSamePlace, metersBetween } from "#rules";
import PointGrid from "../../../utils/PointGrid.js";
import { roundedOf } from "../../../utils/positions.js";
import { isNearRegion } from "../../routing/services.js";
import { SAMPLE_METERS } from "../../fitting/services.js";
import { evenly, stopsThatFit } from "./stops.js";

const ON_ROAD_METERS = 50;
const STOP_REACH_METERS = 1000;
const SAME_PASS_METERS = 40;
const END_METERS = 100;
const SNAP_TRIES = 400;
const MOST_STOPS_PLACED = 100;

/** The first of some indexes at which the track is on a road, or null. */
async function firstOnRoad(samples, indexes, router) {
  const stride = Math.ceil(indexes.length / SNAP_TRIES);
  for (let i = 0; i < indexes.length; i += i < 50 ? 1 : stride) {
    const point = samples[indexes[i]];
    const spot = await router.snap(point);
    if (spot?.offMeters <= ON_ROAD_METERS)
      return { index: indexes[i], point, spot };
  }
  return null;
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

/** Moves to each end of the track the name of the point that stands there. */
function nameEnds(start, finish, named, unordered) {
  const reach = unordered ? END_METERS : STOP_REACH_METERS;
  for (const [end, pick] of [
    [start, "findIndex"],
    [finish, "findLastIndex"],
  ]) {
    const at = named[pick]((point) => metersBetween(point, end.point) <= reach);
    const isEnd = unordered || at === (end === start ? 0 : named.length - 1);
    if (at >= 0 && isEnd)
      end.point = { ...end.point, name: named.splice(at, 1)[0].name };
  }
  // A loop's ends are one place, whatever a file calls them to tell them apart.
  if (isSamePlace(start.point, finish.point)) {
    const name = start.point.name ?? finish.point.name;
    for (const end of [start, finish]) end.point = { ...end.point, name };
  }
}

function nearTo(samples, points) {
  const grid = new PointGrid(
    STOP_REACH_METERS,
    samples.filter((_, i) => i % 5 === 0),
  );
  return points.filter((point) =>
    grid.someAround(
      point,
      STOP_REACH_METERS,
      (sample) => metersBetween(point, sample) <= STOP_REACH_METERS,
    ),
  );
}

/**
 * A track's start, named stops and finish, or null when it is on no road.
 *
 * @returns {Promise<?import("../../fitting/picker.js").Anchor[]>}
 */
export default async function anchorsOf(
  { points, unordered },
  track,
  { router, bounds, losses },
) {
  const { samples } = track;
  const inside = samples.flatMap((sample, i) =>
    isNearRegion(sample, bounds) ? [i] : [],
  );
  const start = await firstOnRoad(samples, inside, router);
  const finish =
    start && (await firstOnRoad(samples, inside.reverse(), router));
  if (!finish || finish.index <= start.index) return null;

  const named = [...points];
  nameEnds(start, finish, named, unordered);
  const near = nearTo(samples, named);
  const tried = evenly(near, MOST_STOPS_PLACED);
  const stops = [];
  const margin = Math.ceil(END_METERS / SAMPLE_METERS);
  for (const point of tried) {
    await setImmediate();
    const after = unordered ? start.index : (stops.at(-1) ?? start).index;
    const index = passingIndex(samples, point, after, finish.index);
    if (index < start.index + margin || index > finish.index - margin) continue;
    // A stop stays where it was put only if that does not pull the line off the track.
    const own = await router.snap(point);
    const isOnTrack =
      own && metersBetween(own, samples[index]) <= SAMPLE_METERS;
    const spot = isOnTrack ? own : await router.snap(samples[index]);
    if (spot)
      stops.push({
        index,
        spot,
        point: isOnTrack ? point : { ...samples[index], name: point.name },
      });
  }
  stops.sort((a, b) => a.index - b.index);
  const total = tried.length < near.length ? near.length : stops.length;
  return [start, ...stopsThatFit(stops, losses, total), finish].map(
    ({ index, point, spot }) => ({
      meters: track.metersAtSample(index),
      spot,
      place: { ...roundedOf(point), ...(point.name && { name: point.name }) },
    }),
  );
}
