import { pinsByRoads, pinsByShape } from "./pins/pins.js";
import withStop from "./withStop.js";

export {
  SAMPLE_METERS,
  differenceOf,
  matchedShareOf,
  stretchesOf,
  samplesOf,
} from "./likeness.js";
export { default as createPicker, totalOf } from "./picker.js";
export { fittedSegments, pointsOfSegments } from "./shapingPoints.js";
export { default as Track } from "./track.js";
export { pinsByShape };

export const USES = ["routing"];

/** Finds the few points that make our router follow a given line. */
export default function createFittingService({ routing }) {
  return {
    withStop: (request, caller) => withStop(request, routing.routerFor(caller)),

    /** The points that hold other routers to a ride, found in the guests' share of the engine. */
    pinsOf: (ride) => pinsByRoads(ride, routing.routerFor({})),
  };
}
