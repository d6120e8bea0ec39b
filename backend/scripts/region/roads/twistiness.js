import { isGoodToRide } from "./roadTags.js";

const BEST_BEND_SHARE = 0.23;
/** Blind bends with no room to pass are half the fun. */
const SINGLE_TRACK_WORTH = 0.5;

/** How much a twisty ride wants a road, from 0 to 1, by the share of it that bends. */
export const twistinessOf = (road, bendShare) =>
  isGoodToRide(road)
    ? Math.min(1, bendShare / BEST_BEND_SHARE) *
      (road.narrow ? SINGLE_TRACK_WORTH : 1)
    : 0;
