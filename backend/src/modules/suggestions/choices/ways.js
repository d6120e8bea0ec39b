import { waysOf } from "../../../region/network.js";
import seededRandom from "../../../utils/seededRandom.js";
import groundOf from "../loops/ground.js";
import { planOfTour } from "../loops/riding.js";
import Judge from "../loops/scoring.js";
import wishOf from "../loops/wish.js";
import { waysUnder } from "../measures.js";

/** Unlike a loop, another way is worth having mostly for how much it differs. */
const SHARED_LOSS = 0.4;
/** A second shaping point must make a way this much better. */
const SECOND_POINT_LOSS = 0.01;

/** The indexes of the links that some segments ride. */
function linksUnder(segments, { links }) {
  const ridden = waysUnder(segments);
  return [...links.keys()].filter((i) =>
    waysOf(links[i]).every((way) => ridden.has(way)),
  );
}

/**
 * Searches the network between a leg's two `ends`, for ways that take from
 * `seconds` to `longest`. Returns `nextWay(known)`, which gives the shaping points
 * of the best one not yet given, or null. `known` lists the ways to differ from, each as segments.
 */
export default async function createWayFinder(
  { ends: [start, end], options, seconds, longest },
  tools,
) {
  const wish = wishOf({
    start,
    end,
    options: { ...options, noRetrace: false },
    minutes: longest / 60,
  });
  const ground = await groundOf(wish, { random: seededRandom(0) }, tools);
  const { graph, paths, places, free } = ground;
  const judge = new Judge(ground, seconds);
  const isReasonable = (tour) =>
    !paths.turnsRound(...tour) &&
    !paths.turnsRound(...tour.slice(-3)) &&
    paths.sumOf(tour, "size") <= longest &&
    judge.shapes.of(tour, 0).knots === 0;
  const tours = new Set();
  for (const one of free) {
    await tools.pause();
    for (const other of free) {
      const tour = [places[0], ...new Set([one, other]), places[1]];
      if (isReasonable(tour)) tours.add(tour);
    }
  }

  return async function nextWay(known) {
    judge.setRivals(
      known.map((segments) => linksUnder(segments, graph)),
      SHARED_LOSS,
    );
    let [best, least] = [null, -Infinity];
    for (const tour of tours) {
      const loss = tour.length > 3 ? SECOND_POINT_LOSS : 0;
      const score = judge.scoreOf(tour, { least }) - loss;
      if (score > least) [best, least] = [tour, score];
    }
    if (!tours.delete(best)) return null;
    const { plan } = await planOfTour(best, ground, wish, tools);
    return plan.points.slice(1, -1);
  };
}
