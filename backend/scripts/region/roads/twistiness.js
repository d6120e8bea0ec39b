import { isLane } from "../../../src/region/roadTable.js";
import { isGoodToRide } from "./roadTags.js";

const BEST_BEND_SHARE = 0.23;
/** Blind bends with no room to pass are half the fun. */
const SINGLE_TRACK_WORTH = 0.5;

/** A road that bends for this share of its length is as cheap as any. */
const CHEAPEST = { bendShare: 0.15, price: 0.15 };
/** What each kind of road adds to a metre's price. */
const SURCHARGES = { lane: 0.2, narrow: 0.2, town: 0.3, street: 3 };

export const isThroughRoad = (road) =>
  /^(motorway|trunk|primary|secondary|tertiary|unclassified)$/.test(
    road.roadClass,
  ) && !(road.unpaved || road.localOnly || road.lastResort);

/** How strongly the map colours a road, from 0 to 1, by the share of it that bends. */
export function twistinessOf(road, bendShare) {
  const worth = bendShare * (road.narrow ? SINGLE_TRACK_WORTH : 1);
  return isGoodToRide(road) ? Math.min(1, worth / BEST_BEND_SHARE) : 0;
}

/** What a stretch is to a group. Only the bends of an `open` one count. */
export function kindsOf({ way, isBuiltUp }) {
  const { road } = way;
  return {
    open: isGoodToRide(road) && !isBuiltUp,
    lane: isLane(way),
    narrow: road.narrow,
    town: road.inTown || isBuiltUp,
    street:
      !isThroughRoad(road) || (isBuiltUp && road.roadClass === "unclassified"),
  };
}

/** What a metre of a stretch costs a twisty ride, where a straight main road costs 1. */
export function twistyPriceOf(stretch) {
  const kinds = kindsOf(stretch);
  const bendShare = kinds.open ? stretch.bendShare : 0;
  let price = Math.max(CHEAPEST.price, 1 - bendShare / CHEAPEST.bendShare);
  for (const kind in SURCHARGES) if (kinds[kind]) price += SURCHARGES[kind];
  return price;
}
