import { distancesAlong } from "#rules";
import { paceOf } from "../../../region/ridingTime.js";
import seededRandom from "../../../utils/seededRandom.js";
import { MARKS } from "../marks.js";
import courseOf from "./course.js";
import reroute, { arcsOf, loopOf } from "./reroute.js";
import { METERS, SIZE, linkFiguresOf, scoreOf } from "./scoring.js";
import Tally from "./Tally.js";

// Simulated annealing, from many random beginnings. Effort is counted in
// junctions looked at and not in time, so the same request gives the same loops.

export const EFFORT = {
  first: 400_000,
  later: 200_000,
  fewestBeginnings: 2,
  mostBeginnings: 16,
  movesForEachWaypoint: 2.5,
  polished: 2,
  measuredMeters: 800_000,
  mostRounds: 4,
  /** At a run's start: how little the marks count, and the size of its luck and of the losses that it will take. */
  rough: { strictness: 0.2, luck: 0.03, loss: 0.02 },
  fine: { strictness: 0.3, luck: 0.03, loss: 0.02 },
};

/** How many waypoints a move replaces, drawn at random. */
const DROPS = [0, 0, 1, 1, 2, 2, 3];
const COOLING_SHARE = 0.8;
/** A first loop with a bend share in this range gets more search, and each point short of its top this much loss. */
const NEARLY_CURVY = {
  from: MARKS.bends - 0.02,
  to: MARKS.bends + 0.015,
  loss: 3,
};

const NO_LOOP = { waypoints: [], hops: [[]] };

/** Returns the search for one wish on its ground. `pause()` is awaited before each move. */
export default function createSearch(ground, wish, pause) {
  const { graph, home } = ground;
  const random = seededRandom(wish.seed);
  const tally = new Tally(ground, linkFiguresOf(graph, wish, random), wish);
  const space = { graph, home, tally };
  const mostWaypoints = Math.round(6 + wish.aboutMeters / 30_000);
  const moves = Math.round(EFFORT.movesForEachWaypoint * mostWaypoints);
  const below = (count) => Math.floor(random() * count);
  /** The best of every run so far. */
  const kept = [];

  const judge = ({ sums, waypoints }, size, strictness = 1) =>
    scoreOf(
      sums,
      Math.abs(sums[SIZE] / size - 1),
      waypoints.length,
      strictness,
    );

  /** Loops that differ, the best first. */
  const ranked = (loops, size) =>
    [
      ...new Map(
        loops.map((loop) => [Math.round(loop.sums[METERS]), loop]),
      ).values(),
    ].sort((a, b) => judge(b, size) - judge(a, size));

  /** Every loop met in one run, the best first. */
  async function annealed(first, size, count, start) {
    const met = [first];
    for (let move = 0, loop = first; move < count; move++) {
      await pause();
      const heat = Math.max(0, 1 - move / (COOLING_SHARE * count));
      const strictness = start.strictness ** heat;
      const { length } = loop.waypoints;
      const fewest = length < mostWaypoints ? 0 : 1;
      const dropped = Math.min(
        length,
        Math.max(fewest, DROPS[below(DROPS.length)]),
      );
      const gap = { index: below(length - dropped + 1), dropped };
      const luck = () => start.luck * heat * random();
      let least =
        judge(loop, size, strictness) + start.loss * heat * Math.log(random());
      for (const other of reroute(
        loop,
        gap,
        { size, strictness, luck },
        space,
      )) {
        met.push(other);
        const score = judge(other, size, strictness);
        if (score > least) [loop, least] = [other, score];
      }
    }
    return ranked(met, size);
  }

  async function round(size, effort) {
    const until = graph.work + effort;
    const bests = [];
    while (
      bests.length <
      (graph.work < until ? EFFORT.mostBeginnings : EFFORT.fewestBeginnings)
    ) {
      await pause();
      const aim = {
        size: size * (0.4 + 0.6 * random()),
        strictness: 0.5,
        luck: random,
      };
      const [first] = reroute(NO_LOOP, { index: 0, dropped: 0 }, aim, space);
      if (!first) break;
      bests.push((await annealed(first, size, moves, EFFORT.rough))[0]);
    }
    return bests;
  }

  async function polished(loops, size) {
    const met = [...loops];
    for (const loop of ranked(loops, size).slice(0, EFFORT.polished))
      met.push(...(await annealed(loop, size, 2 * moves, EFFORT.fine)));
    return ranked(met, size);
  }

  /** Links hide the bends where they meet, so the best few loops are measured on their whole lines. */
  async function curviestOf(loops, size) {
    let best = { merit: -Infinity };
    for (const loop of loops.slice(
      0,
      Math.ceil(EFFORT.measuredMeters / wish.aboutMeters),
    )) {
      await pause();
      const { line } = courseOf(loop, ground);
      const { bendShare } = paceOf(line, distancesAlong(line), 1);
      const merit =
        judge(loop, size) +
        NEARLY_CURVY.loss * Math.min(bendShare, NEARLY_CURVY.to);
      if (merit > best.merit) best = { loop, bendShare, merit };
      if (bendShare >= NEARLY_CURVY.to || bendShare < NEARLY_CURVY.from / 2)
        break;
    }
    return best;
  }

  async function first(size) {
    let best = { merit: -Infinity };
    for (let rounds = 0; rounds < EFFORT.mostRounds; rounds++) {
      const bests = await round(size, EFFORT.first);
      kept.push(...bests);
      const loops = await polished(bests, size);
      if (wish.options.style !== "twisty") return loops[0];
      const found = await curviestOf(loops, size);
      if (found.merit > best.merit) best = found;
      if (!(
        best.bendShare >= NEARLY_CURVY.from && best.bendShare < NEARLY_CURVY.to
      ))
        break;
    }
    return best.loop;
  }

  return {
    /** The best loop of a size that is unlike its `rivals`, or undefined where no road leads anywhere. */
    async find(size, rivals) {
      tally.setRivals(rivals.map(arcsOf));
      if (rivals.length === 0) return first(size);
      kept.push(...(await round(size, EFFORT.later)));
      return (
        await polished(
          kept.map((loop) => loopOf(loop, tally)),
          size,
        )
      )[0];
    },

    /** Much the same loop, at another size. */
    async resized(loop, size, rivals) {
      tally.setRivals(rivals.map(arcsOf));
      return (await polished([loopOf(loop, tally)], size))[0];
    },
  };
}
