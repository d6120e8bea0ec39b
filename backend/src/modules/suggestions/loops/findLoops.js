import { MARKS, WANTED, isGood } from "../marks.js";
import { sharedShareOf } from "../measures.js";
import { allowedLinks, linksAround } from "./area.js";
import groundOf from "./home.js";
import ridesOf, { isMisjudged, troublesOf } from "./riding.js";
import createSearch from "./search.js";

/** Beside a good loop, one this far from what was asked is not worth a look. */
const FAR_OFF = 0.3;
const SPUR_LOSS = 0.1;
const COURSE_MERIT = 0.15;
/** A ride may be slower than was guessed. */
const SLOW_RIDE = 1.25;

/** Good loops come first, the one with most bends at their head. The rest go by how little they miss. */
function meritOf(found) {
  const misses = Math.abs(found.off) + found.retraced;
  return (
    (isGood(found) ? 1 - misses / 20 : -misses) +
    found.route.bendShare +
    COURSE_MERIT * found.onCourse -
    SPUR_LOSS * found.spurs.length
  );
}

function bestOf(candidates) {
  const best = [];
  for (const found of candidates.toSorted((a, b) => meritOf(b) - meritOf(a))) {
    const isLike = ({ steps }) =>
      sharedShareOf(steps, found.steps) > MARKS.shared;
    const isFarOff = best.some(isGood) && Math.abs(found.off) > FAR_OFF;
    if (!isFarOff && !best.some(isLike)) best.push(found);
  }
  return best.slice(0, WANTED);
}

async function groundFor(wish, tools) {
  const { network, router, isShut, pause } = tools;
  const { start, options, aboutMeters, aboutSeconds } = wish;
  const spot = await router.snap(start);
  // The router's own refusal says why the start is on no road.
  if (!spot) await router.trace({ ...options, points: [start, start] });
  const links = await allowedLinks(
    await linksAround(network, spot, aboutMeters, pause),
    options,
    await router.waysAvoided(options.avoidRoads),
    (way) => isShut(way, SLOW_RIDE * aboutSeconds),
  );
  const lineOf = (link) => (link.line ??= network.lineOf(link.id));
  return groundOf(spot, links, wish, { router, lineOf, pause });
}

/**
 * Searches the network for loops, then has the router ride them.
 *
 * @param {import("./wish.js").Wish} wish
 * @returns {Promise<import("./riding.js").RiddenLoop[]>} Up to three that differ, the best first.
 */
export default async function findLoops(wish, tools) {
  const ground = await groundFor(wish, tools);
  if (!ground) return [];
  const search = createSearch(ground, wish, tools.pause);
  const ride = (loop) => ridesOf(loop, ground, wish, tools);

  // The router rides each loop while the next is looked for.
  const loops = [];
  const riding = [];
  while (loops.length < WANTED) {
    const loop = await search.find(loops);
    if (!loop) break;
    loops.push(loop);
    riding.push(ride(loop));
    riding.at(-1).catch(() => {}); // Its failure is met below.
  }
  const rides = await Promise.all(riding);

  // Where the router did not do as foreseen, the search keeps clear of the spot, or aims off by as much.
  for (const [i, loop] of loops.entries()) {
    const last = rides[i].at(-1);
    if (!last) continue;
    const troubles = troublesOf(last);
    const isOff =
      isMisjudged(last, MARKS.off / 2) && Math.abs(last.off) < FAR_OFF;
    if (!isOff && troubles.length === 0) continue;
    loops[i] = await search.mended(loop, {
      size: wish.size / (troubles.length > 0 ? 1 : last.ofForeseen),
      troubles,
      rivals: loops.toSpliced(i, 1),
    });
    if (loops[i].hops !== loop.hops) rides.push(await ride(loops[i]));
  }
  return bestOf(rides.flat().filter(({ faults }) => faults.length === 0));
}
