import { isLane } from "../../../src/region/roadTable.js";
import { isGoodToRide } from "./roadTags.js";

const BEST_BEND_SHARE = 0.23;
/** Blind bends with no room to pass are half the fun. */
const SINGLE_TRACK_WORTH = 0.5;

/** A road that bends for this share of its length has lost about two thirds of its price. */
const GOOD_BEND_SHARE = 0.06;
const LEAST_PRICE = 0.1;
/** What multiplies a metre's price on each kind of road, and what is then added. */
const FACTORS = { lane: 1.3, trunk: 1.3 };
const SURCHARGES = { lane: 0.1, narrow: 0.2, town: 0.2, street: 3 };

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
    trunk: road.roadClass === "trunk",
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
  let price =
    LEAST_PRICE + (1 - LEAST_PRICE) * Math.exp(-bendShare / GOOD_BEND_SHARE);
  for (const kind in FACTORS) if (kinds[kind]) price *= FACTORS[kind];
  for (const kind in SURCHARGES) if (kinds[kind]) price += SURCHARGES[kind];
  return price;
}
