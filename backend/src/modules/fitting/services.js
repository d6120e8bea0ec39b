import pLimit from "p-limit";
import createImports from "./gpx/imports.js";
import { pinsByRoads, pinsByShape } from "./pins/pins.js";
import planAlong from "./planAlong.js";
import withStop from "./withStop.js";

export { pinsByShape };

const MOST_PINNED_AT_ONCE = 2;
const MOST_WAITING = 8;

export const USES = ["region", "places", "routing"];

/** Finds the few points that make our router follow a given line. */
export default function createFittingService({ region, places, routing }) {
  const imports = createImports({
    info: region.info,
    places,
    routerFor: routing.routerFor,
  });
  const inTurn = pLimit(MOST_PINNED_AT_ONCE);

  function described(point) {
    if (point.shaping) return point;
    const { name, address } = places.placeAt(point);
    return { name, ...point, detail: address };
  }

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

    async importFile(request, caller) {
      const found = await imports.run(request, caller);
      return {
        ...found,
        points: found.points.map(described),
        departures: found.departures.map((spot) => ({
          ...spot,
          place: places.townAt(spot),
        })),
      };
    },
    close: imports.close,
  };
}
