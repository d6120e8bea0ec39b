import { LIMITS, metersBetween } from "#rules";
import { differenceOf, runsOf, samplesOf } from "./likeness.js";

// Finds few points that make our own router follow a track. Where the route
// between two points leaves the track, a point is added; afterwards those that
// turn out not to matter are taken away again.

const GOOD_ENOUGH_METERS = 40;
const ON_ROAD_METERS = 20;
const MOST_TRIED_POINTS = 2 * LIMITS.shapingPoints;
const SPLIT_SHARES = [0.5, 0.25, 0.75, 0.05, 0.95];

/**
 * `samples` is the track, and `fixed` the anchors that must stay:
 * `{index, point, spot}`, by sample index. Returns `{anchors, meters}`, with the
 * distance by which the route through them still differs from the track.
 */
export default async function fitTrack({
  samples,
  fixed,
  style,
  planner,
  hasTime,
}) {
  async function spanOf(from, to) {
    const wanted = samples.slice(from.index, to.index + 1);
    const segment = await planner.segmentBetween(from.spot, to.spot, {
      style,
      avoid: [],
    });
    const difference = segment
      ? differenceOf(wanted, samplesOf(segment.line, segment.along))
      : { missed: wanted.map(() => true), meters: 1e9 };
    return { from, to, segment, ...difference };
  }

  function* splitIndexesOf({ from, to, missed }) {
    const runs = runsOf(missed).slice(0, 3);
    if (runs.length === 0) runs.push({ first: 0, last: to.index - from.index });
    for (const { first, last } of runs) {
      const tip = samples
        .slice(from.index + first, from.index + last + 1)
        .map((point, i, run) => ({
          i,
          meters:
            metersBetween(point, run[0]) + metersBetween(point, run.at(-1)),
        }))
        .reduce((a, b) => (b.meters > a.meters ? b : a));
      // The far end of a stretch ridden out and back, then even shares of it.
      const offsets = [
        tip.i,
        ...SPLIT_SHARES.map((share) => Math.round(share * (last - first))),
      ];
      if (tip.i === 0 || tip.i === last - first) offsets.shift();
      yield [...new Set(offsets)]
        .map((offset) => from.index + first + offset)
        .filter((index) => index > from.index && index < to.index);
    }
  }

  async function bestSplitOf(span) {
    let best = null;
    for (const indexes of splitIndexesOf(span)) {
      for (const index of indexes) {
        const spot = await planner.snap({ ...samples[index], shaping: true });
        if (!(spot?.offMeters <= ON_ROAD_METERS)) continue;
        const anchor = {
          index,
          spot,
          point: { lat: spot.lat, lng: spot.lng, shaping: true },
        };
        const halves = await Promise.all([
          spanOf(span.from, anchor),
          spanOf(anchor, span.to),
        ]);
        const meters = halves[0].meters + halves[1].meters;
        if (!best || meters < best.meters) best = { halves, meters };
        if (meters <= span.meters / 2) return best;
      }
      if (best) break;
    }
    return best?.meters < 1e9 ? best : null;
  }

  async function addPoints(spans) {
    while (spans.length < MOST_TRIED_POINTS && hasTime()) {
      const open = spans.filter(
        (span) => !span.settled && span.meters > GOOD_ENOUGH_METERS,
      );
      if (open.length === 0) return;
      const worst = open.reduce((a, b) => (b.meters > a.meters ? b : a));
      const split = await bestSplitOf(worst);
      if (split) spans.splice(spans.indexOf(worst), 1, ...split.halves);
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
          after.merged = await spanOf(before.from, after.to);
        const loss = after.merged.meters - before.meters - after.meters;
        if (!cheapest || loss < cheapest.loss) cheapest = { i, loss };
      }
      const tooMany = spans.length + 1 - fixed.length > LIMITS.shapingPoints;
      if (!cheapest || (cheapest.loss > GOOD_ENOUGH_METERS && !tooMany)) return;
      spans.splice(cheapest.i - 1, 2, spans[cheapest.i].merged);
    }
  }

  const spans = [];
  for (let i = 1; i < fixed.length; i++)
    spans.push(await spanOf(fixed[i - 1], fixed[i]));
  await addPoints(spans);
  await removePoints(spans);
  return {
    style,
    spans,
    meters: spans.reduce((sum, span) => sum + span.meters, 0),
  };
}
