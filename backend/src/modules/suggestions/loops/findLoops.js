import { faultsAmong } from "../faults.js";
import { MARKS, WANTED, isGood } from "../marks.js";
import { sharedShareOf, stepsOf } from "../measures.js";
import { allowedLinks, linksAround } from "./area.js";
import courseOf from "./course.js";
import groundOf from "./home.js";
import { SIZE } from "./scoring.js";
import createSearch from "./search.js";

/**
 * A loop as the router rides it.
 *
 * @typedef {object} FoundLoop
 * @property {import("./Rerouter.js").Loop} loop
 * @property {import("#rules").Plan} plan
 * @property {object} route What the planner traced.
 * @property {object} steps Its `stepsOf`.
 * @property {number} off The share by which it is longer than was asked.
 * @property {number} retraced
 * @property {import("#rules").Warning[]} faults
 */

/** The router may take another street through a town without a point to stop it. */
const TOLERANCE_METERS = 300;
const NEAR_ENOUGH = 0.04;
/** Beside a good loop, one this far from what was asked is not worth a look. */
const FAR_OFF = 0.3;
/** A ride may be slower than was guessed. */
const SLOW_RIDE = 1.25;

/** Good loops first, and of those the one with most bends. */
const meritOf = (found) =>
  (isGood(found) ? 1 : 0) +
  found.route.bendShare -
  Math.max(0, Math.abs(found.off) - NEAR_ENOUGH) -
  Math.max(0, found.retraced - MARKS.retraced / 2);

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
  const { network, planner, isShut, pause } = tools;
  const { start, options, aboutMeters, aboutSeconds } = wish;
  const spot = await planner.snap(start);
  // The router's own refusal says why the start is on no road.
  if (!spot) await planner.trace({ ...options, points: [start, start] });
  const links = await allowedLinks(
    await linksAround(network, spot, aboutMeters, pause),
    options,
    await planner.waysAvoided(options.avoidRoads),
    (way) => isShut(way, SLOW_RIDE * aboutSeconds),
  );
  const lineOf = (link) => link.line ?? network.lineOf(link.id);
  return groundOf(spot, links, wish, { planner, lineOf, pause });
}

/** @returns {Promise<?FoundLoop>} Null where the router can't be kept to good roads. */
async function routed(loop, ground, wish, { planAlong, preview, kickoff }) {
  const { start, options, measure, size } = wish;
  const { line, hints } = courseOf(loop, ground);
  const places = [0, line.length - 1].map((lineIndex) => ({
    ...start,
    lineIndex,
  }));
  const leadMeters = ground.lead.meters + TOLERANCE_METERS;
  for (const toleranceMeters of [TOLERANCE_METERS, undefined]) {
    const { plan, route } = await planAlong({
      line,
      places,
      options,
      hints,
      toleranceMeters,
    });
    const { along, distanceMeters, durationSeconds } = route;
    const faults = faultsAmong(
      (await preview(plan)).warnings,
      options,
      kickoff,
    );
    const isOnLead = ({ fromIndex, toIndex }) =>
      along[fromIndex] < leadMeters ||
      along[toIndex] > distanceMeters - leadMeters;
    if (!faults.every(isOnLead)) continue;
    const steps = stepsOf(route.line);
    const off =
      (measure === "seconds" ? durationSeconds : distanceMeters) / size - 1;
    return {
      loop,
      plan,
      route,
      steps,
      faults,
      off,
      retraced: steps.repeated / steps.meters,
    };
  }
  return null;
}

/**
 * Searches the network for loops, then has the router ride them.
 *
 * @returns {Promise<FoundLoop[]>} Up to three that differ, the best first.
 */
export default async function findLoops(wish, tools) {
  const ground = await groundFor(wish, tools);
  if (!ground) return [];
  const search = createSearch(ground, wish, tools.pause);
  const ride = (loop) =>
    loop &&
    routed(loop, ground, wish, tools).catch((error) => {
      if (error.status !== 422) throw error;
    });

  const loops = [];
  while (loops.length < WANTED) {
    const loop = await search.find(wish.size, loops);
    if (!loop) break;
    loops.push(loop);
  }
  const found = (await Promise.all(loops.map(ride))).filter(Boolean);

  // Where the router's time is not the one foreseen, the search aims off by as much.
  for (const { loop, off } of [...found]) {
    const misjudged = ((1 + off) * wish.size) / loop.sums[SIZE];
    if (Math.min(Math.abs(off), Math.abs(misjudged - 1)) <= NEAR_ENOUGH)
      continue;
    const rivals = loops.filter((other) => other !== loop);
    found.push(
      await ride(await search.resized(loop, wish.size / misjudged, rivals)),
    );
  }
  return bestOf(found.filter(Boolean));
}
