import { metersBetween } from "#rules";
import {
  SAMPLE_METERS,
  differenceOf,
  stretchesOf,
  samplesOf,
} from "./likeness.js";

// Finds few points that make our own router follow a track. Where the route
// between two points leaves the track, a point is added; afterwards those that
// turn out not to matter are taken away again.

/**
 * @typedef {object} Anchor A point that the route is sent through.
 * @property {number} meters Along the track.
 * @property {import("#rules").Position} spot Where it meets a road.
 * @property {import("#rules").PlanPoint} [place] A start, stop or finish, which always stays.
 */

/**
 * The route between two anchors, and how it differs from the track.
 *
 * @typedef {import("./likeness.js").Difference & {from: Anchor, to: Anchor, options: object, found: ?{line: object[], along: Float64Array}}} FittedSegment
 */

const TOLERANCE_METERS = 40;
const ON_ROAD_METERS = 20;
const NO_ROUTE_METERS = 1e9;
const SPLIT_SHARES = [0.5, 0.25, 0.75, 0.05, 0.95];
const STRETCHES_TRIED = 3;

export const totalOf = (segments) =>
  segments.reduce((sum, segment) => sum + segment.meters, 0);

export const anchorsOf = (segments) => [
  segments[0].from,
  ...segments.map(({ to }) => to),
];

/** For each of the longest stretches that a segment misses, the spots worth trying. */
function* splitsOf({ from, to, missed }, track) {
  const start = track.sampleIndexAt(from.meters);
  const stretches = stretchesOf(missed).slice(0, STRETCHES_TRIED);
  if (stretches.length === 0)
    stretches.push({ first: 0, last: missed.length - 1 });
  for (const { first, last } of stretches) {
    const stretch = track.samples.slice(start + first, start + last + 1);
    const reaches = stretch.map(
      (point) =>
        metersBetween(point, stretch[0]) + metersBetween(point, stretch.at(-1)),
    );
    const metersAt = (offset) => track.metersAtSample(start + first + offset);
    const tries = SPLIT_SHARES.map((share) =>
      track.clearOfJunctions(
        metersAt(share * (last - first)),
        Math.min(3, stretch.length / 4) * SAMPLE_METERS,
      ),
    );
    // The far end of a stretch ridden out and back comes before even shares of it.
    const tip = reaches.indexOf(reaches.reduce((a, b) => Math.max(a, b)));
    if (reaches[tip] > 2 * reaches[0]) tries.unshift(metersAt(tip));
    yield tries.filter(
      (meters) =>
        meters >= from.meters + SAMPLE_METERS &&
        meters <= to.meters - SAMPLE_METERS,
    );
  }
}

/**
 * `shaping` says whether the points will be shaping points, which may lie where
 * a stop may not. A segment that differs by `toleranceMeters` is good enough.
 */
export default function createPicker(
  track,
  router,
  { shaping, toleranceMeters = TOLERANCE_METERS },
) {
  /** @returns {Promise<?Anchor>} Null where the track is on no road. */
  async function anchorAt(meters) {
    const { lat, lng } = track.pointAt(meters);
    const spot = await router.snap({ lat, lng, shaping });
    return spot?.offMeters <= ON_ROAD_METERS ? { meters, spot } : null;
  }

  /** @returns {Promise<FittedSegment>} */
  async function segmentOf(from, to, options) {
    const wanted = track.samplesBetween(from.meters, to.meters);
    const found = await router.lineBetween(from.spot, to.spot, options);
    const difference = found
      ? await differenceOf(wanted, samplesOf(found.line, found.along))
      : { ...(await differenceOf(wanted, [])), meters: NO_ROUTE_METERS };
    return { from, to, options, found, ...difference };
  }

  /** `optionsAt(i)` gives a plan's options for the way from anchor `i`. */
  const segmentsThrough = (anchors, optionsAt) =>
    Promise.all(
      anchors.slice(1).map((to, i) => segmentOf(anchors[i], to, optionsAt(i))),
    );

  async function bestSplitOf(segment) {
    let best = null;
    for (const tries of splitsOf(segment, track)) {
      for (const meters of tries) {
        const anchor = await anchorAt(meters);
        if (!anchor) continue;
        const halves = await segmentsThrough(
          [segment.from, anchor, segment.to],
          () => segment.options,
        );
        if (totalOf(halves) < (best ? totalOf(best) : NO_ROUTE_METERS))
          best = halves;
        if (best && totalOf(best) < segment.meters) return best;
      }
      if (best) break;
    }
    return best;
  }

  /** Splits the worst segment, again and again, until none differs or `isEnough(segments)`. */
  async function withMorePoints(given, isEnough) {
    const segments = [...given];
    const settled = new Set();
    while (!isEnough(segments)) {
      const open = segments.filter(
        (segment) => !settled.has(segment) && segment.meters > toleranceMeters,
      );
      if (open.length === 0) break;
      const worst = open.reduce((a, b) => (b.meters > a.meters ? b : a));
      const halves = await bestSplitOf(worst);
      if (halves) segments.splice(segments.indexOf(worst), 1, ...halves);
      else settled.add(worst);
    }
    return segments;
  }

  const joins = new Map();
  async function joinAt(before, after) {
    if (joins.get(after)?.from !== before.from)
      joins.set(after, await segmentOf(before.from, after.to, after.options));
    const segment = joins.get(after);
    return { before, segment, loss: segment.meters - totalOf([before, after]) };
  }

  /** Takes away the points that do not matter, then those that matter least until `most` segments are left. */
  async function withFewerPoints(given, most = Infinity) {
    for (let segments = given; ;) {
      const choices = await Promise.all(
        segments.flatMap((after, i) =>
          after.from.place ? [] : [joinAt(segments[i - 1], after)],
        ),
      );
      if (choices.length === 0) return segments;
      const { before, segment, loss } = choices.reduce((a, b) =>
        b.loss < a.loss ? b : a,
      );
      if (loss > toleranceMeters && segments.length <= most) return segments;
      segments = segments.toSpliced(segments.indexOf(before), 2, segment);
    }
  }

  return {
    toleranceMeters,
    anchorAt,
    segmentsThrough,
    withMorePoints,
    withFewerPoints,
  };
}
