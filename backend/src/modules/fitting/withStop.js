import { LIMITS, planOf, whyNotPlan } from "#rules";
import { passOf, roundedOf } from "../../utils/positions.js";
import { refuse } from "../../utils/refusals.js";
import { SAMPLE_METERS, differenceOf, runsOf } from "./likeness.js";
import createPicker from "./picker.js";
import Track from "./track.js";

// A new stop splits a leg, and the router may then prefer other roads all the
// way to it. Shaping points on the old line hold it there. Each try is traced
// as a whole plan, since with `noRetrace` one leg depends on another.

const PASS_METERS = 1500;
/** What a shaping point must save, in old line left out and other road ridden. */
const WORTH_METERS = 400;
const MOST_POINTS = 6;
const TRIED_SHARES = [0.5, 0.15, 0.85];
const BESIDE_METERS = 150;

/** The stop in place, in the style of the leg that it splits. */
function inserted(plan, stop, index) {
  const { style } = plan.points.find(
    (point, i) => i >= index && !point.shaping,
  );
  const points = plan.points.toSpliced(index, 0, { ...stop, style });
  const message = whyNotPlan({ points });
  if (message) refuse({ status: 400, code: "badInput", message });
  return planOf({ ...plan, points });
}

/**
 * Returns `judge(entries)`. An entry is a `point` with its `order` in the plan,
 * and for an old point its `meters` along the old line. The verdict has the
 * `cost` in metres, and the longest `gap` in the old line.
 */
function createJudge(track, plan, router) {
  return async function judge(unsorted) {
    const entries = unsorted.toSorted((a, b) => a.order - b.order);
    const points = entries.map(({ point }) => point);
    const { line, marks } = await router.trace({ ...plan, points });
    const got = new Track(line);
    const old = entries
      .map(({ meters }, i) => ({ meters, now: marks[i].meters }))
      .filter(({ meters }) => meters !== undefined);
    let [missedMeters, gap] = [0, { from: 0, to: 0 }];
    for (let i = 1; i < old.length; i++) {
      const [from, to] = [old[i - 1], old[i]];
      const change = to.now - from.now - (to.meters - from.meters);
      if (Math.abs(change) <= 1) continue;
      const { missed } = await differenceOf(
        track.samplesBetween(from.meters, to.meters),
        got.samplesBetween(from.now, to.now),
      );
      missedMeters += missed.filter(Boolean).length * SAMPLE_METERS;
      const [run] = runsOf(missed);
      const at = (sample) => from.meters + sample * SAMPLE_METERS;
      if (run && at(run.last) - at(run.first) > gap.to - gap.from)
        gap = { from: at(run.first), to: at(run.last) };
    }
    const otherMeters = got.meters - (track.meters - missedMeters);
    return { entries, cost: missedMeters + otherMeters, gap };
  };
}

/** The best way to the stop is the old one until just before it, so the spots beside it come first. */
function triesIn({ from, to }, pass) {
  const beside = BESIDE_METERS + pass.offMeters;
  return [
    ...[-beside, beside].map((offset) => pass.meters + offset),
    ...TRIED_SHARES.map((share) => from + share * (to - from)),
  ]
    .map((meters) => ({ meters, order: meters }))
    .concat([-1, 1].map((side) => ({ ...pass, order: pass.meters + side })))
    .filter(({ meters }) => meters > from && meters < to);
}

function unlessNoRoute(error) {
  if (error.code !== "noRoute") throw error;
  return { cost: Infinity };
}

async function heldToLine(first, { track, pass, judge, router }) {
  const picker = createPicker(track, router, { shaping: true });
  async function withPointAt(entries, { meters, order }) {
    const anchor = await picker.anchorAt(track.clearOfJunctions(meters));
    const point = anchor && { ...roundedOf(anchor.spot), shaping: true };
    const more = [...entries, { point, order, isAdded: true }];
    return point ? judge(more).catch(unlessNoRoute) : { cost: Infinity };
  }

  const shaping = first.entries.filter(({ point }) => point.shaping);
  const room = Math.min(MOST_POINTS, LIMITS.shapingPoints - shaping.length);
  let best = first;
  for (let count = 0; count < room; count++) {
    if (best.gap.to - best.gap.from < WORTH_METERS / 2) break;
    const before = best;
    for (const at of triesIn(before.gap, pass)) {
      const tried = await withPointAt(before.entries, at);
      if (tried.cost < Math.min(best.cost, before.cost - WORTH_METERS))
        best = tried;
    }
    if (best === before) break;
  }
  for (const added of best.entries.filter(({ isAdded }) => isAdded)) {
    const without = await judge(best.entries.filter((each) => each !== added));
    if (without.cost < best.cost + WORTH_METERS) best = without;
  }
  return best;
}

/** `{plan, index}`: the plan with a stop that costs only its detour, and the stop's place in it. */
export default async function withStop({ plan, stop, alongMeters }, router) {
  const old = await router.trace(plan).catch((error) => {
    if (error.code !== "loopNeedsStop") throw error;
  });
  if (!old) return { plan: inserted(plan, stop, 1), index: 1 };

  const track = new Track(old.line);
  const pass =
    alongMeters === undefined
      ? passOf(stop, track)
      : passOf(
          stop,
          track,
          alongMeters - PASS_METERS,
          alongMeters + PASS_METERS,
        );
  const next = old.marks.findIndex(({ meters }) => meters > pass.meters);
  const index = next < 0 ? old.marks.length - 1 : next;
  const { points, ...options } = inserted(plan, stop, index);
  const marks = old.marks.toSpliced(index, 0, {});
  const entries = points.map((point, i) => ({
    point,
    meters: marks[i].meters,
    order: marks[i].meters ?? pass.meters,
  }));
  // The ends stay the ends, wherever the stop is.
  [entries[0].order, entries.at(-1).order] = [-Infinity, Infinity];

  const judge = createJudge(track, options, router);
  const best = await heldToLine(await judge(entries), {
    track,
    pass,
    judge,
    router,
  });
  return {
    plan: { ...options, points: best.entries.map(({ point }) => point) },
    index: best.entries.indexOf(entries[index]),
  };
}
