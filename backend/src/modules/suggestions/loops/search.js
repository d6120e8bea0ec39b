import { nearestOnLine } from "#rules";
import seededRandom from "../../../utils/seededRandom.js";
import { MARKS, isGood } from "../marks.js";
import { bendShareOf } from "../measures.js";
import createAnnealer from "./annealing.js";
import courseOf from "./course.js";
import { arcsOf } from "./reroute.js";
import { SIZE, linkFiguresOf, retracedShareOf } from "./scoring.js";

/** The junctions to look at for each loop, and how many of the best runs go on. */
const FIRST = { effort: 250_000, polished: 2 };
const LATER = { effort: 100_000, polished: 1 };

const ENOUGH_BENDS = MARKS.bends + 0.01;
/**
 * While the first loop's bend share is in a round's range, it is looked for
 * again with no mood, and with bends counting `keenness` times.
 */
const KEENER_ROUNDS = [
  { ...FIRST, keenness: 3, from: MARKS.bends - 0.03, to: MARKS.surelyBends },
  ...[4, 4, 4].map((keenness) => ({
    effort: 1.5 * FIRST.effort,
    polished: FIRST.polished,
    keenness,
    from: MARKS.bends - 0.012,
    to: ENOUGH_BENDS,
  })),
];
/** What it is worth to meet every mark with room to spare, and to come nearer the bends aimed at. */
const MERITS = { marks: 0.5, bends: 3 };
const ROOM = 1.25;
const MEASURED_METERS = 800_000;
const TROUBLE_METERS = 30;

const isInRange = ({ bendShare }, { from, to }) =>
  bendShare >= from && bendShare < to;

/** Returns the search for one wish on its ground. */
export default function createSearch(ground, wish, pause) {
  const random = seededRandom(wish.seed);
  const annealerOf = (keenness, seed) =>
    createAnnealer(ground, wish, {
      figures: linkFiguresOf(ground.graph, { ...wish, seed }, keenness),
      random,
      pause,
    });
  const usual = annealerOf(1, wish.seed);
  /** The best of every run so far. */
  const kept = [];

  async function loopsBy(annealer, { effort, polished }, earlier = []) {
    const fresh = await annealer.fresh(wish.size, effort);
    kept.push(...fresh);
    return annealer.polished([...earlier, ...fresh], wish.size, polished);
  }

  function meritOf(loop, bendShare) {
    const { sums } = loop;
    const meetsMarks =
      bendShare >= ENOUGH_BENDS &&
      isGood({
        off: ROOM * (sums[SIZE] / wish.size - 1),
        retraced: ROOM * retracedShareOf(sums),
      });
    return (
      usual.judge(loop, wish.size) +
      MERITS.bends * Math.min(bendShare, MARKS.surelyBends) +
      (meetsMarks ? MERITS.marks : 0)
    );
  }

  /** Links hide the bends where they meet, so the best few loops are measured on their whole lines. */
  async function curviestOf(loops, earlier = { merit: -Infinity }) {
    let best = earlier;
    const count = Math.ceil(MEASURED_METERS / wish.aboutMeters);
    for (const loop of loops.slice(0, count).map(usual.adopted)) {
      await pause();
      const { line } = courseOf(loop, ground);
      // Measured from both ends, lest a loop win by where the steps happen to fall.
      const bendShare =
        (bendShareOf(line) + bendShareOf(line.toReversed())) / 2;
      const merit = meritOf(loop, bendShare);
      if (merit > best.merit) best = { loop, bendShare, merit };
      if (!isInRange(best, KEENER_ROUNDS[0])) break;
    }
    return best;
  }

  async function first() {
    const loops = await loopsBy(usual, FIRST);
    const isForBends =
      wish.options.style === "twisty" && wish.heading === undefined;
    if (!isForBends || loops.length === 0) return loops[0];
    let best = await curviestOf(loops);
    for (const round of KEENER_ROUNDS) {
      if (!isInRange(best, round)) break;
      best = await curviestOf(
        await loopsBy(annealerOf(round.keenness, 0), round),
        best,
      );
    }
    return best.loop;
  }

  return {
    /** The best loop that is unlike its `rivals`, or undefined where no road leads anywhere. */
    async find(rivals) {
      usual.setRivals(rivals);
      return rivals.length === 0
        ? first()
        : (await loopsBy(usual, LATER, [...kept]))[0];
    },

    /** Much the same loop, at another `size` and clear of its `troubles`, which are spots on or beside it. */
    async mended(loop, { size, troubles, rivals }) {
      usual.setRivals(rivals);
      const links = arcsOf(loop).map((arc) => arc >> 1);
      for (const spot of troubles) {
        const offs = links.map(
          (link) =>
            nearestOnLine(spot, ground.lineOf(ground.graph.links[link]))
              .offMeters,
        );
        const near = Math.min(...offs) + TROUBLE_METERS;
        usual.shun(links.filter((_, i) => offs[i] <= near));
      }
      return (await usual.polished([loop], size, 1))[0];
    },
  };
}
