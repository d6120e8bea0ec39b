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

export const USES = ["routing"];

/** Finds the few points that make our router follow a given line. */
export default function createFittingService({ routing }) {
  return {
    planAlong,
    withStop: (request, caller) => withStop(request, routing.routerFor(caller)),

    /** The points that hold other routers to a ride, found in the guests' share of the engine. */
    pinsOf: (ride) => pinsByRoads(ride, routing.routerFor({})),
  };
}
