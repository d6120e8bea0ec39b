import seededRandom from "../../../utils/seededRandom.js";
import { nullWhereNoRoute } from "../faults.js";
import { MARKS, WANTED, isGood } from "../marks.js";
import { sharedShareOf } from "../measures.js";
import createAnnealer from "./annealing.js";
import groundOf from "./ground.js";
import rideOf from "./riding.js";
import Judge from "./scoring.js";

/** How many fresh runs each ride gets. Later ones also choose among those of the earlier. */
const RUNS = [10, 5, 5];
/** The best few tours are run again, from this heat. */
const POLISHED = { count: 2, heat: 0.6 };
/** A ride that misses its size by this share, and was not meant to, is looked for again. */
const MISJUDGED = 0.04;
/** Beside the best ride, one whose score is this much lower is not worth a look. */
const FAR_WORSE = 0.14;
/** Where every ride has some unwanted road, one may have this much more than another. */
const MORE_UNWANTED_METERS = 1500;

function bestOf(rides) {
  const unavoidable = Math.min(...rides.map((ride) => ride.unwantedMeters));
  const allowed = unavoidable && unavoidable + MORE_UNWANTED_METERS;
  const best = [];
  const byMerit = (a, b) => isGood(b) - isGood(a) || b.score - a.score;
  for (const ride of rides.toSorted(byMerit)) {
    const isLike = ({ steps }) =>
      sharedShareOf(steps, ride.steps) > MARKS.shared;
    const isPoor =
      ride.unwantedMeters > allowed ||
      (best.some(isGood) && ride.score < best[0].score - FAR_WORSE);
    if (!isPoor && !best.some(isLike)) best.push(ride);
  }
  return best.slice(0, WANTED);
}

/** The legs through a wish's places alone. The router's own refusal says which of them it can't reach. */
const legsOf = ({ places, options }, router) =>
  router.trace({ ...options, noRetrace: false, points: places }).then(
    ({ legs }) => legs,
    (error) => {
      if (error.code !== "loopNeedsStop") throw error;
    },
  );

/**
 * Searches the network for tours, then has the router ride them. Returns up to
 * three `rides` that differ, the best first, and `isTooMuch` where what the wish
 * fixes is already more than its size.
 *
 * @param {import("./wish.js").Wish} wish
 * @returns {Promise<{rides: import("./riding.js").RiddenTour[], isTooMuch: boolean}>}
 */
export default async function findLoops(wish, tools) {
  const random = seededRandom(wish.seed);
  const legs = await legsOf(wish, tools.router);
  const ground = await groundOf(wish, { legs, random }, tools);
  const judge = new Judge(ground, wish.size);
  const linksOf = (tour) => ground.paths.linksOf(tour);
  const { bareTour, improved } = createAnnealer(ground, judge, {
    random,
    pause: tools.pause,
  });
  const ride = (tour) =>
    rideOf(tour, { ground, judge, wish }, tools).catch(nullWhereNoRoute);

  const met = [];
  const ranked = () =>
    met
      .map((tour) => ({ tour, score: judge.scoreOf(tour) }))
      .filter(({ score }) => score > -Infinity)
      .sort((a, b) => b.score - a.score)
      .map(({ tour }) => tour);

  // The router rides each tour while the next is looked for.
  const [tours, riding] = [[], []];
  for (const runs of RUNS) {
    judge.setRivals(tours.map(linksOf));
    for (let run = 0; run < runs; run++) met.push(await improved(bareTour()));
    for (const tour of ranked().slice(0, POLISHED.count))
      met.push(await improved(tour, POLISHED));
    const [best] = ranked();
    if (!best) break;
    tours.push(best);
    riding.push(ride(best));
    riding.at(-1).catch(() => {}); // Its failure is met below.
  }
  const rides = await Promise.all(riding);

  for (const [i, tour] of tours.entries()) {
    const { off, unforeseen } = rides[i] ?? {};
    if (
      !(Math.min(Math.abs(off), Math.abs(unforeseen) / wish.size) > MISJUDGED)
    )
      continue;
    judge.setRivals(tours.toSpliced(i, 1).map(linksOf));
    tours[i] = await improved(tour, {
      ...POLISHED,
      size: wish.size - unforeseen,
    });
    if (tours[i] !== tour) rides.push(await ride(tours[i]));
  }
  const best = bestOf(rides.filter(Boolean));
  const least = Math.min(
    ...met.map(() => ground.paths.sumOf(bareTour(), "size")),
  );
  return {
    rides: best,
    isTooMuch: least > wish.size && best.every(({ off }) => off > 0),
  };
}
