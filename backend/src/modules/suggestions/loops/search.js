import seededRandom from "../../../utils/seededRandom.js";
import { MARKS } from "../marks.js";
import { bendShareOf } from "../measures.js";
import createAnnealer from "./annealing.js";
import courseOf from "./course.js";
import { linkFiguresOf } from "./scoring.js";

/** The junctions to look at for each loop, and how many of the best runs go on. */
const FIRST = { effort: 250_000, polished: 2 };
const LATER = { effort: 100_000, polished: 1 };

/** A first loop that has nearly the bends that it should is looked for again, with bends counting for more. */
const NEARLY_BENDS = MARKS.bends - 0.025;
const KEENER_ROUNDS = [2, 2, 3, 3];
/** How much it counts that a loop falls short of each bend share. */
const SHORTFALLS = [
  [MARKS.surelyBends, 2],
  [MARKS.bends + 0.005, 8],
];
const MEASURED_METERS = 800_000;

/** Returns the search for one wish on its ground. */
export default function createSearch(ground, wish, pause) {
  const random = seededRandom(wish.seed);
  const annealerOf = (keenness) =>
    createAnnealer(ground, wish, {
      figures: linkFiguresOf(ground.graph, wish, keenness),
      random,
      pause,
    });
  const usual = annealerOf(1);
  /** The best of every run so far. */
  const kept = [];

  async function loopsBy(annealer, { effort, polished }, earlier = []) {
    const fresh = await annealer.fresh(wish.size, effort);
    kept.push(...fresh);
    return annealer.polished([...earlier, ...fresh], wish.size, polished);
  }

  /** Links hide the bends where they meet, so the best few loops are measured on their whole lines. */
  async function curviestOf(loops, earlier = { merit: -Infinity }) {
    let best = earlier;
    const count = Math.ceil(MEASURED_METERS / wish.aboutMeters);
    for (const loop of loops.slice(0, count).map(usual.adopted)) {
      await pause();
      const bendShare = bendShareOf(courseOf(loop, ground).line);
      const merit = SHORTFALLS.reduce(
        (left, [share, loss]) => left - loss * Math.max(0, share - bendShare),
        usual.judge(loop, wish.size),
      );
      if (merit > best.merit) best = { loop, bendShare, merit };
      if (best.bendShare >= MARKS.surelyBends || best.bendShare < NEARLY_BENDS)
        break;
    }
    return best;
  }

  async function first() {
    const loops = await loopsBy(usual, FIRST);
    if (wish.options.style !== "twisty" || loops.length === 0) return loops[0];
    let best = await curviestOf(loops);
    for (const [round, keenness] of KEENER_ROUNDS.entries()) {
      const enough = SHORTFALLS[Math.min(round, 1)][0];
      if (best.bendShare < NEARLY_BENDS || best.bendShare >= enough) break;
      best = await curviestOf(await loopsBy(annealerOf(keenness), FIRST), best);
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

    /** Much the same loop, at another size. */
    async resized(loop, size, rivals) {
      usual.setRivals(rivals);
      return (await usual.polished([loop], size, 1))[0];
    },
  };
}
