import pLimit from "p-limit";
import { pinsByRoads, pinsByShape } from "./pins/pins.js";
import planAlong from "./planAlong.js";
import withStop from "./withStop.js";

export {
  SAMPLE_METERS,
  differenceOf,
  matchedShareOf,
  runsOf,
  samplesOf,
} from "./likeness.js";
export { default as createPicker, totalOf } from "./picker.js";
export { fittedSpans, pointsOfSpans } from "./planAlong.js";
export { default as Track } from "./track.js";
export { pinsByShape };

const MOST_PINNED_AT_ONCE = 2;
const MOST_WAITING = 8;

export const USES = ["routing"];

/** Finds the few points that make our router follow a given line. */
export default function createFittingService({ routing }) {
  const inTurn = pLimit(MOST_PINNED_AT_ONCE);

  return {
    planAlong,
    withStop: (request, caller) => withStop(request, routing.routerFor(caller)),

    /**
     * `places` are the ride's start, stops and finish, each with a `lineIndex`.
     *
     * @returns {Promise<import("./pins/pins.js").Pins>}
     */
    async pinsOf(ride) {
      const stopgap = () => ({ ...pinsByShape(ride), basis: "busy" });
      if (inTurn.pendingCount >= MOST_WAITING) return stopgap();
      try {
        return await inTurn(pinsByRoads, ride, routing.routerFor({}));
      } catch (error) {
        if (error.code !== "busy") throw error;
        return stopgap();
      }
    },
  };
}
