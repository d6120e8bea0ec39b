// Simulated annealing over tours. Effort is counted in moves and not in time, so
// the same request always gives the same rides.

const MOVES = 1500;
const MOVES_A_PAUSE = 150;
/** The loss that a move may take, and how strictly tours are judged, at a run's start and at its end. */
const HOT = { loss: 0.03, strictness: 0.4 };
const COLD = { loss: 0.001 };
const MOST_FREE = 14;
/** How many waypoints a move drops and adds, drawn at random. */
const CHANGES = [
  [0, 1],
  [0, 1],
  [1, 1],
  [1, 1],
  [1, 1],
  [1, 0],
  [2, 1],
  [2, 1],
  [0, 2],
  [1, 2],
  [2, 2],
  [3, 1],
];
const ORDERS_TRIED = 4;
const DRAWS = 8;

const isFree = ({ place, road }) => !place && road < 0;

/** Returns what makes and improves tours of some ground. `pause()` is awaited often. */
export default function createAnnealer(
  { paths, places, roads, free },
  judge,
  { random, pause },
) {
  const below = (count) => Math.floor(random() * count);
  const isInRoad = (tour, gap) =>
    tour[gap].road >= 0 && tour[gap].road === tour[gap - 1].road;

  function withRoadsAnywhere() {
    let tour = places;
    for (const road of roads) {
      const gaps = [...tour.keys()].filter(
        (gap) => gap > 0 && !isInRoad(tour, gap),
      );
      tour = tour.toSpliced(
        gaps[below(gaps.length)],
        0,
        ...(below(2) ? road : road.toReversed()),
      );
    }
    return tour;
  }

  /** Only what is fixed, in the shortest of a few random orders. */
  const bareTour = (
    tries = ORDERS_TRIED ** (roads.length - 1) * (places.length - 1),
  ) =>
    Array.from({ length: Math.ceil(tries) }, withRoadsAnywhere).reduce(
      (a, b) => (paths.sumOf(b, "size") < paths.sumOf(a, "size") ? b : a),
    );

  /** A free waypoint to follow some others. If one is soon drawn, it needs no turning round, there or on the way to `next`. */
  function anyAfter(tour, next) {
    const last = tour[tour.length - 1];
    for (let draws = 1; ; draws++) {
      const one = free[below(free.length)];
      const fits =
        one !== last &&
        paths.has(last, one) &&
        !(
          tour.length > 1 && paths.turnsRound(tour[tour.length - 2], last, one)
        ) &&
        !(next && paths.turnsRound(last, one, next));
      if (fits || draws === DRAWS) return one;
    }
  }

  function changed(tour) {
    const gap = 1 + below(tour.length - 1);
    if (isInRoad(tour, gap)) return null;
    const [drops, adds] = CHANGES[below(CHANGES.length)];
    let end = gap;
    while (end < gap + drops && isFree(tour[end])) end++;
    const next = tour.slice(0, gap);
    for (let i = 0; i < adds; i++)
      next.push(anyAfter(next, i === adds - 1 ? tour[end] : null));
    for (let i = end; i < tour.length; i++) next.push(tour[i]);
    return next.length > places.length + 3 * roads.length + MOST_FREE
      ? null
      : next;
  }

  /** The best tour met on a run from `first`. A `heat` below 1 keeps nearer to it. */
  async function improved(first, { heat = 1, size } = {}) {
    let [tour, best, bestScore] = [
      first,
      first,
      judge.scoreOf(first, { size }),
    ];
    for (let done = 0; done < MOVES && free.length > 0; done += MOVES_A_PAUSE) {
      await pause();
      const warmth = heat * (1 - done / (MOVES - MOVES_A_PAUSE));
      const loss = COLD.loss * (HOT.loss / COLD.loss) ** warmth;
      const aim = {
        least: -Infinity,
        strictness: HOT.strictness ** warmth,
        size,
      };
      let score = judge.scoreOf(tour, aim);
      for (let move = 0; move < MOVES_A_PAUSE; move++) {
        const next = changed(tour);
        if (!next) continue;
        aim.least = score + loss * Math.log(random());
        const nextScore = judge.scoreOf(next, aim);
        if (!(nextScore > aim.least)) continue;
        [tour, score] = [next, nextScore];
        const strict =
          score > bestScore ? judge.scoreOf(tour, { size }) : score;
        if (strict > bestScore) [best, bestScore] = [tour, strict];
      }
    }
    return best;
  }

  return { bareTour, improved };
}
