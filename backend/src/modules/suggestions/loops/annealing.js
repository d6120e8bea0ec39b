import reroute, { arcsOf, loopOf } from "./reroute.js";
import { METERS, SIZE, scoreOf } from "./scoring.js";
import Tally from "./Tally.js";

// Simulated annealing, from many random beginnings. Effort is counted in
// junctions looked at and not in time, so the same request gives the same loops.

const BEGINNINGS = { fewest: 2, most: 12 };
/** A run makes so many moves for each waypoint, and fewer on a large graph, where each costs more. */
const MOVES = { each: 2.5, fewest: 6, timesJunctions: 40_000 };
/** How many waypoints a move replaces, drawn at random. */
const DROPS = [0, 0, 1, 1, 2, 2, 3];
/** At a run's start: how little the marks count, its luck, and the loss that it will take. */
const HOT = { strictness: 0.25, luck: 0.03, loss: 0.02 };
const COOLING_SHARE = 0.8;

const NO_LOOP = { waypoints: [], hops: [[]] };

/** Searches some ground by its links' `figures`. `pause()` is awaited before each move. */
export default function createAnnealer(
  ground,
  wish,
  { figures, random, pause },
) {
  const { graph, home } = ground;
  const tally = new Tally(ground, figures, wish);
  const space = { graph, home, tally };
  const mostWaypoints = Math.round(6 + wish.aboutMeters / 30_000);
  const moves = Math.min(
    MOVES.each * mostWaypoints,
    Math.max(MOVES.fewest, MOVES.timesJunctions / graph.size),
  );
  const below = (count) => Math.floor(random() * count);

  const judge = ({ sums, price }, size, strictness = 1) =>
    scoreOf(sums, Math.abs(sums[SIZE] / size - 1), price, strictness);

  /** Those that differ, the best first. */
  function ranked(loops, size) {
    const byLength = new Map();
    for (const loop of loops.toSorted(
      (a, b) => judge(b, size) - judge(a, size),
    )) {
      const meters = Math.round(loop.sums[METERS]);
      if (!byLength.has(meters)) byLength.set(meters, loop);
    }
    return [...byLength.values()];
  }

  function anyGapIn({ waypoints: { length } }) {
    const fewest = length < mostWaypoints ? 0 : 1;
    const dropped = Math.min(
      length,
      Math.max(fewest, DROPS[below(DROPS.length)]),
    );
    return { index: below(length - dropped + 1), dropped };
  }

  /** Every loop met in one run, the best first. */
  async function run(first, size, count) {
    const met = [first];
    for (let move = 0, loop = first; move < count; move++) {
      await pause();
      const heat = Math.max(0, 1 - move / (COOLING_SHARE * count));
      const strictness = HOT.strictness ** heat;
      const aim = { size, strictness, luck: HOT.luck * heat, random };
      let least =
        judge(loop, size, strictness) + HOT.loss * heat * Math.log(random());
      for (const other of reroute(loop, anyGapIn(loop), aim, space)) {
        met.push(other);
        const score = judge(other, size, strictness);
        if (score > least) [loop, least] = [other, score];
      }
    }
    return ranked(met, size);
  }

  /** A loop, perhaps from another search, with its sums as they are here and now. */
  const adopted = (loop) => loopOf(loop, space);

  return {
    judge,
    adopted,
    shun: (links) => tally.shun(links),
    setRivals: (rivals) => tally.setRivals(rivals.map(arcsOf)),

    /** The best loop of each of as many runs as `effort` allows. None where no road leads anywhere. */
    async fresh(size, effort) {
      const until = graph.work + effort;
      const bests = [];
      while (
        bests.length < BEGINNINGS[graph.work < until ? "most" : "fewest"]
      ) {
        await pause();
        const aim = {
          size: size * (0.4 + 0.6 * random()),
          strictness: 0.5,
          luck: 1,
          random,
        };
        const [first] = reroute(NO_LOOP, anyGapIn(NO_LOOP), aim, space);
        if (!first) break;
        bests.push((await run(first, size, moves))[0]);
      }
      return bests;
    },

    /** Some loops, and all that longer runs make of the best `count` of them, the best first. */
    async polished(loops, size, count) {
      const met = ranked(loops.map(adopted), size);
      for (const loop of met.slice(0, count))
        met.push(...(await run(loop, size, 2 * moves)));
      return ranked(met, size);
    },
  };
}
