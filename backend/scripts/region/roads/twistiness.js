import { isGoodToRide } from "./roadTags.js";

const BEST_BEND_SHARE = 0.23;
/** Blind bends with no room to pass are half the fun. */
const SINGLE_TRACK_WORTH = 0.5;
const LEAST_HILL_COST = 0.075;
/** In the lowlands, a road that bends this much has lost two thirds of its cost. */
const LOWLAND_BENDS = 0.07;
/** There, a junction or a town's main road joins the good roads on either side of it. */
const LOWLAND_CROSSING_COST = 0.35;
/** What a residential street costs, and so a town's back road. */
const STREET_COST = 3;

const worthOf = (road, bendShare) =>
  bendShare * (road.narrow ? SINGLE_TRACK_WORTH : 1);

/** How much a twisty ride wants a road, from 0 to 1, by the share of it that bends. */
export const twistinessOf = (road, bendShare) =>
  isGoodToRide(road)
    ? Math.min(1, worthOf(road, bendShare) / BEST_BEND_SHARE)
    : 0;

function lowlandCostOf(road, bendShare, isBuiltUp) {
  if (road.link || road.roundabout) return LOWLAND_CROSSING_COST;
  if (isBuiltUp)
    return road.roadClass === "tertiary" ? 1 : LOWLAND_CROSSING_COST;
  return isGoodToRide({ ...road, inTown: false })
    ? Math.exp(-((worthOf(road, bendShare) / LOWLAND_BENDS) ** 2))
    : 1;
}

/**
 * What a metre of a through road costs a twisty ride, where a straight one costs 1.
 *
 * In the hills, cost falls evenly with bends, and only open roads count. That
 * finds little where bends are scarce. So in a `lowland` region any road that
 * bends is cheap, through villages too, and rides go a longer way to find them.
 */
export function twistyCostOf(road, bendShare, { lowland, isBuiltUp }) {
  if (isBuiltUp && road.roadClass === "unclassified") return STREET_COST;
  const inHills = isBuiltUp
    ? 1
    : Math.max(LEAST_HILL_COST, 1 - twistinessOf(road, bendShare));
  const inLowlands = lowlandCostOf(road, bendShare, isBuiltUp);
  return inHills + lowland * (inLowlands - inHills);
}
