import { refuse } from "../../../utils/refusals.js";
import { nearestSpot } from "./spots.js";

/** A thumb on a zoomed-out map lands this far from the road that it means. */
const REACH_METERS = 600;
/** How much of a road is ridden at least, and the most of a short ride that this may be. */
const STRETCH = { meters: 5000, share: 0.15 };
/** A point nearer than this to a junction may be taken for the side road. */
const CLEAR_METERS = 30;

/** The farther off a tap is, the likelier it is to mean a main road than a lane beside it. */
const handicapOf = ({ laneMeters, meters }, offMeters) =>
  (1.5 * offMeters * Math.min(laneMeters, meters)) / meters || 0;

/** The arcs ridden from one on, with no turn, for at least `meters` after it if the road lasts. */
function arcsOnFrom(graph, first, meters) {
  const arcs = [first];
  for (let left = meters; left > 0;) {
    const back = arcs.at(-1) ^ 1;
    const next = graph
      .arcsFrom(graph.head[back ^ 1])
      .find((arc) => arc !== back && graph.flows[arc] === graph.flows[back]);
    if (next === undefined || arcs.includes(next)) break;
    arcs.push(next);
    left -= graph.links[next >> 1].meters;
  }
  return arcs;
}

/** The spot nearest to `meters` along some arcs that is clear of their junctions. */
function spotAlong(graph, arcs, meters) {
  let [best, least, from] = [null, Infinity, 0];
  for (const arc of arcs) {
    const link = graph.links[arc >> 1];
    const clear = Math.min(CLEAR_METERS, link.meters / 2);
    const into = Math.max(clear, Math.min(link.meters - clear, meters - from));
    const loss = Math.abs(from + into - meters) + 10 * (CLEAR_METERS - clear);
    const share = into / link.meters;
    if (loss < least)
      [best, least] = [{ link, share: arc & 1 ? 1 - share : share }, loss];
    from += link.meters;
  }
  return best;
}

/**
 * For each road that a wish wants ridden, three spots: the one asked for,
 * between the two ends of a good stretch of its road.
 *
 * @returns {import("./spots.js").Spot[][]}
 */
export default function roadsToRide(graph, wish, lineOf) {
  const wanted = Math.min(STRETCH.meters, STRETCH.share * wish.aboutMeters);
  const metersOf = (arcs) =>
    arcs.reduce((sum, arc) => sum + graph.links[arc >> 1].meters, 0);
  return wish.rideRoads.map((point, roadIndex) => {
    const { link, share } =
      nearestSpot(point, graph.links, {
        meters: REACH_METERS,
        lineOf,
        handicapOf,
      }) ??
      refuse({
        status: 422,
        code: "noRoute",
        message: "There is no paved through road at that spot to ride along",
        reason: "noRoadNear",
        roadIndex,
      });
    const own = 2 * graph.links.indexOf(link);
    const behind = arcsOnFrom(graph, own ^ 1, wanted).slice(1);
    const arcs = [
      ...behind.map((arc) => arc ^ 1).reverse(),
      ...arcsOnFrom(graph, own, wanted),
    ];
    const at = metersOf(behind) + share * link.meters;
    // Where the road soon ends on one side, more of the other is taken.
    const from = Math.max(
      0,
      Math.min(at - wanted / 2, metersOf(arcs) - wanted),
    );
    return [from, at, from + wanted].map((meters) =>
      spotAlong(graph, arcs, meters),
    );
  });
}
