import { LIMITS, ROUTE_STYLES, metersBetween, optionsOf } from "#rules";
import { differenceOf, runsOf, samplesOf } from "./likeness.js";

// Finds few points that make our own router follow a track. Where the route
// between two points leaves the track, a point is added; afterwards those that
// turn out not to matter are taken away again.

const FITTING_MS = 6000;
const GOOD_ENOUGH_METERS = 40;
const ON_ROAD_METERS = 20;
const NO_ROUTE_METERS = 1e9;
const MOST_TRIED_POINTS = 2 * LIMITS.shapingPoints;
const SPLIT_SHARES = [0.5, 0.25, 0.75, 0.05, 0.95];
const PROBES = 12;

const totalOf = (spans) => spans.reduce((sum, span) => sum + span.meters, 0);

/** For each of the longest stretches that a span misses, the indexes worth trying. */
function* splitIndexesOf({ from, to, missed }, samples) {
  const runs = runsOf(missed).slice(0, 3);
  if (runs.length === 0) runs.push({ first: 0, last: to.index - from.index });
  for (const { first, last } of runs) {
    const run = samples.slice(from.index + first, from.index + last + 1);
    const reaches = run.map(
      (point) =>
        metersBetween(point, run[0]) + metersBetween(point, run.at(-1)),
    );
    // The far end of a stretch ridden out and back, then even shares of it.
    const tip = reaches.indexOf(reaches.reduce((a, b) => Math.max(a, b)));
    const offsets = SPLIT_SHARES.map((share) =>
      Math.round(share * (last - first)),
    );
    if (tip > 0 && tip < last - first) offsets.unshift(tip);
    yield [...new Set(offsets)]
      .map((offset) => from.index + first + offset)
      .filter((index) => index > from.index && index < to.index);
  }
}

/**
 * `samples` is the track, and `fixed` the anchors that must stay, as
 * `{index, point, spot}` by sample index. Returns the `style` and the `spans`
 * between anchors, each with the `meters` by which it differs from the track.
 */
export default async function fitTrack(samples, fixed, planner) {
  const deadline = performance.now() + FITTING_MS;

  async function anchorAt(index) {
    const spot = await planner.snap({ ...samples[index], shaping: true });
    if (!(spot?.offMeters <= ON_ROAD_METERS)) return null;
    return {
      index,
      spot,
      point: { lat: spot.lat, lng: spot.lng, shaping: true },
    };
  }

  async function spanOf(from, to, style) {
    const wanted = samples.slice(from.index, to.index + 1);
    const segment = await planner.segmentBetween(
      from.spot,
      to.spot,
      optionsOf({ style }),
    );
    const difference = segment
      ? differenceOf(wanted, samplesOf(segment.line, segment.along))
      : { missed: wanted.map(() => true), meters: NO_ROUTE_METERS };
    return { from, to, style, segment, ...difference };
  }

  const spansThrough = (anchors, style) =>
    Promise.all(anchors.slice(1).map((to, i) => spanOf(anchors[i], to, style)));

  /** The style that keeps to the track best with no help, and failing that with even help. */
  async function chooseStyle() {
    const evenly = Array.from({ length: PROBES + 1 }, (_, i) =>
      Math.round((i * (samples.length - 1)) / PROBES),
    );
    const probes = (await Promise.all(evenly.map(anchorAt))).filter(Boolean);
    let best;
    for (const style of ROUTE_STYLES) {
      const spans = await spansThrough(fixed, style);
      if (totalOf(spans) <= GOOD_ENOUGH_METERS) return spans;
      const meters =
        totalOf(await spansThrough(probes, style)) + totalOf(spans) / 100;
      if (!best || meters < 0.9 * best.meters) best = { spans, meters };
    }
    return best.spans;
  }

  async function bestSplitOf(span) {
    let best = null;
    for (const indexes of splitIndexesOf(span, samples)) {
      for (const index of indexes) {
        const anchor = await anchorAt(index);
        if (!anchor) continue;
        const halves = await spansThrough(
          [span.from, anchor, span.to],
          span.style,
        );
        if (totalOf(halves) < (best ? totalOf(best) : NO_ROUTE_METERS))
          best = halves;
        if (best && totalOf(best) <= span.meters / 2) return best;
      }
      if (best) break;
    }
    return best;
  }

  async function addPoints(spans) {
    while (spans.length < MOST_TRIED_POINTS && performance.now() < deadline) {
      const open = spans.filter(
        (span) => !span.settled && span.meters > GOOD_ENOUGH_METERS,
      );
      if (open.length === 0) return;
      const worst = open.reduce((a, b) => (b.meters > a.meters ? b : a));
      const halves = await bestSplitOf(worst);
      if (halves) spans.splice(spans.indexOf(worst), 1, ...halves);
      else worst.settled = true;
    }
  }

  async function removePoints(spans) {
    for (;;) {
      let cheapest = null;
      for (let i = 1; i < spans.length; i++) {
        const [before, after] = [spans[i - 1], spans[i]];
        if (fixed.includes(after.from)) continue;
        if (after.merged?.from !== before.from)
          after.merged = await spanOf(before.from, after.to, after.style);
        const loss = after.merged.meters - before.meters - after.meters;
        if (!cheapest || loss < cheapest.loss) cheapest = { i, loss };
      }
      const tooMany = spans.length + 1 - fixed.length > LIMITS.shapingPoints;
      if (!cheapest || (cheapest.loss > GOOD_ENOUGH_METERS && !tooMany)) return;
      spans.splice(cheapest.i - 1, 2, spans[cheapest.i].merged);
    }
  }

  const spans = await chooseStyle();
  await addPoints(spans);
  await removePoints(spans);
  return { style: spans[0].style, spans };
}
