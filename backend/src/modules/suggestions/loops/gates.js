import { totalAt } from "../../../region/ridingTime.js";
import { nearestSpot, positionOf } from "./spots.js";

/**
 * Where a place joins the network, which lacks car parks and estates.
 *
 * @typedef {object} Gate
 * @property {import("./spots.js").Spot} spot
 * @property {{meters: number, seconds: number}} lead From the place to that spot.
 * @property {import("../../../region/network.js").Link[]} joined All that can be ridden to from there, and back.
 */

const ON_LINK_METERS = 15;
const GATES_TRIED = 6;
const FARTHEST_SECOND_TRY_METERS = 5000;

const metersOf = (links) => links.reduce((sum, link) => sum + link.meters, 0);

/** `{spot, lead}` where a segment first meets one of some links. */
function firstMeeting({ line, along, ways, seconds }, links, lineOf) {
  for (const { to } of ways) {
    const spot = nearestSpot(line[to], links, { meters: 2, lineOf });
    const meters = along[to];
    if (spot)
      return { spot, lead: { meters, seconds: totalAt(seconds, meters) } };
  }
  return null;
}

/**
 * The nearest through road may be a scrap that leads nowhere, so a few are tried.
 *
 * @returns {Promise<?Gate>} Null where a snapped point reaches no through road.
 */
export default async function gateOf(point, graph, wish, tools) {
  const { router, lineOf, pause } = tools;

  /** Null where only a ferry, or with `isFussy` any road worth a warning, gets there. */
  async function wayTo(spot, among, isFussy) {
    if (spot.offMeters <= ON_LINK_METERS)
      return { spot, lead: { meters: 0, seconds: 0 } };
    const out = await router.segmentBetween(
      point,
      positionOf(spot, lineOf),
      wish.options,
    );
    if (!out || out.stretches.some(({ kind }) => isFussy || kind === "ferry"))
      return null;
    return firstMeeting(out, among, lineOf);
  }

  const enough = Math.min(wish.aboutMeters, metersOf(graph.links) / 2);
  let [best, bestWorth] = [null, -Infinity];
  for (let tries = 0, left = graph.links; tries < GATES_TRIED; tries++) {
    await pause();
    const reach = best ? FARTHEST_SECOND_TRY_METERS : wish.aboutMeters;
    const nearest = nearestSpot(point, left, { meters: reach, lineOf });
    if (!nearest) break;
    const way = await wayTo(nearest, left, Boolean(best));
    const { link } = way?.spot ?? nearest;
    const joined = graph.linksJoinedTo(link);
    const worth = Math.min(metersOf(joined), enough) - 2 * way?.lead.meters;
    if (worth > bestWorth) [best, bestWorth] = [{ ...way, joined }, worth];
    if (way && metersOf(joined) >= enough) break;
    const tried = new Set([link, ...joined]);
    left = left.filter((each) => !tried.has(each));
  }
  return best;
}
