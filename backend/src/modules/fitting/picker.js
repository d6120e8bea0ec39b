import { metersBetween } from "#rules";
import { SAMPLE_METERS, differenceOf, runsOf, samplesOf } from "./likeness.js";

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
 * @typedef {import("./likeness.js").Difference & {from: Anchor, to: Anchor, options: object, segment: ?{line: object[], along: Float64Array}}} Span
 */

const TOLERANCE_METERS = 40;
const ON_ROAD_METERS = 20;
const NO_ROUTE_METERS = 1e9;
const SPLIT_SHARES = [0.5, 0.25, 0.75, 0.05, 0.95];
const RUNS_TRIED = 3;

export const totalOf = (spans) =>
  spans.reduce((sum, span) => sum + span.meters, 0);

export const anchorsOf = (spans) => [
  spans[0].from,
  ...spans.map(({ to }) => to),
];

/** For each of the longest stretches that a span misses, the spots worth trying. */
function* splitsOf({ from, to, missed }, track) {
  const start = track.sampleIndexAt(from.meters);
  const runs = runsOf(missed).slice(0, RUNS_TRIED);
  if (runs.length === 0) runs.push({ first: 0, last: missed.length - 1 });
  for (const { first, last } of runs) {
    const run = track.samples.slice(start + first, start + last + 1);
    const reaches = run.map(
      (point) =>
        metersBetween(point, run[0]) + metersBetween(point, run.at(-1)),
    );
    const metersAt = (offset) => track.metersAtSample(start + first + offset);
    const tries = SPLIT_SHARES.map((share) =>
      track.clearOfJunctions(
        metersAt(share * (last - first)),
        Math.min(3, run.length / 4) * SAMPLE_METERS,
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
 * a stop may not. A span that differs by `toleranceMeters` is good enough.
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

  /** @returns {Promise<Span>} */
  async function spanOf(from, to, options) {
    const wanted = track.samplesBetween(from.meters, to.meters);
    const segment = await router.lineBetween(from.spot, to.spot, options);
    const difference = segment
      ? await differenceOf(wanted, samplesOf(segment.line, segment.along))
      : { ...(await differenceOf(wanted, [])), meters: NO_ROUTE_METERS };
    return { from, to, options, segment, ...difference };
  }

  /** `optionsAt(i)` gives a plan's options for the way from anchor `i`. */
  const spansThrough = (anchors, optionsAt) =>
    Promise.all(
      anchors.slice(1).map((to, i) => spanOf(anchors[i], to, optionsAt(i))),
    );

  async function bestSplitOf(span) {
    let best = null;
    for (const tries of splitsOf(span, track)) {
      for (const meters of tries) {
        const anchor = await anchorAt(meters);
        if (!anchor) continue;
        const halves = await spansThrough(
          [span.from, anchor, span.to],
          () => span.options,
        );
        if (totalOf(halves) < (best ? totalOf(best) : NO_ROUTE_METERS))
          best = halves;
        if (best && totalOf(best) < span.meters) return best;
      }
      if (best) break;
    }
    return best;
  }

  /** Splits the worst span, again and again, until none differs or `isEnough(spans)`. */
  async function withMorePoints(given, isEnough) {
    const spans = [...given];
    const settled = new Set();
    while (!isEnough(spans)) {
      const open = spans.filter(
        (span) => !settled.has(span) && span.meters > toleranceMeters,
      );
      if (open.length === 0) break;
      const worst = open.reduce((a, b) => (b.meters > a.meters ? b : a));
      const halves = await bestSplitOf(worst);
      if (halves) spans.splice(spans.indexOf(worst), 1, ...halves);
      else settled.add(worst);
    }
    return spans;
  }

  const joins = new Map();
  async function joinAt(before, after) {
    if (joins.get(after)?.from !== before.from)
      joins.set(after, await spanOf(before.from, after.to, after.options));
    const span = joins.get(after);
    return { before, span, loss: span.meters - totalOf([before, after]) };
  }

  /** Takes away the points that do not matter, then those that matter least until `most` spans are left. */
  async function withFewerPoints(given, most = Infinity) {
    for (let spans = given; ;) {
      const choices = await Promise.all(
        spans.flatMap((after, i) =>
          after.from.place ? [] : [joinAt(spans[i - 1], after)],
        ),
      );
      if (choices.length === 0) return spans;
      const { before, span, loss } = choices.reduce((a, b) =>
        b.loss < a.loss ? b : a,
      );
      if (loss > toleranceMeters && spans.length <= most) return spans;
      spans = spans.toSpliced(spans.indexOf(before), 2, span);
    }
  }

  return {
    toleranceMeters,
    anchorAt,
    spansThrough,
    withMorePoints,
    withFewerPoints,
  };
}
