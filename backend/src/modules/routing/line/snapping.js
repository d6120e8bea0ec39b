import { boundsAround, kindsAvoidedBy, metersBetween } from "#rules";
import { hasFlag, isMinor } from "../../../region/roadTable.js";
import createKeptResults from "./keptResults.js";

/** The farthest that a pin can be from its road. */
export const PIN_REACH_METERS = 1000;
const REGION_MARGIN_METERS = 5000;
/** A pin this close to a road was put on it on purpose. */
const ON_ROAD_METERS = 3;
const BESIDE_ROAD_METERS = 25;
const PREFER_METERS = 150;
const KEPT_SPOTS = 3000;

// Nobody stops at sea or underground: a pin on a pass means the pass, not its tunnel.
const IN_THE_OPEN = { exclude_ferry: true, exclude_tunnel: true };
const PROPER_ROAD = {
  ...IN_THE_OPEN,
  min_road_class: "residential",
  max_road_class: "trunk",
};

export const keyOfPoint = ({ lat, lng }) => `${lat} ${lng}`;

export function isNearRegion(point, [west, south, east, north]) {
  const near = boundsAround(point, REGION_MARGIN_METERS);
  return (
    near[0] <= east && near[2] >= west && near[1] <= north && near[3] >= south
  );
}

/** A plan's point, to be snapped for a leg with these options. */
export const pinOf = (point, options) => ({
  ...point,
  avoidsMotorways: kindsAvoidedBy(options).includes("motorways"),
});

/** How much farther than an awkward or minor `way` a proper road may be, and still be meant. */
function leewayOf(pin, way, offMeters) {
  if (offMeters <= BESIDE_ROAD_METERS) return BESIDE_ROAD_METERS;
  if (hasFlag(way, "motorway"))
    return pin.avoidsMotorways ? PIN_REACH_METERS : PREFER_METERS;
  return hasFlag(way, "unpaved") ? PREFER_METERS : BESIDE_ROAD_METERS;
}

/** Returns `snap(point, inTurn)`: the spot on a road that a pin means, with `offMeters`, or null. */
export default function createSnapping({ graphs, roads, info }) {
  async function nearest(point, searches) {
    const { lat, lng } = point;
    const found = await graphs.direct.locate(
      searches.map((search) => ({ lat, lng, ...search })),
    );
    return found.map(
      (spots) =>
        spots
          .map((spot) => ({ ...spot, offMeters: metersBetween(point, spot) }))
          .filter((spot) => spot.offMeters <= PIN_REACH_METERS)
          .sort((a, b) => a.offMeters - b.offMeters)[0],
    );
  }

  async function choose(point) {
    // Near a pole the engine would search for a minute, and it cannot be stopped.
    if (!isNearRegion(point, info.bounds)) return null;
    const [any, covered] = await nearest(point, [
      { search_filter: IN_THE_OPEN },
      ...(point.shaping ? [{ search_cutoff: BESIDE_ROAD_METERS }] : []),
    ]);
    // A shaping point may ride the line through a tunnel or onto a ferry.
    const coveredOff = covered?.offMeters ?? Infinity;
    if (coveredOff < Math.min(BESIDE_ROAD_METERS, any?.offMeters ?? Infinity))
      return covered;
    if (!any || any.offMeters <= ON_ROAD_METERS) return any ?? null;

    const way = roads.byIds([any.way]).get(any.way);
    const awkward = hasFlag(way, "unpaved") || hasFlag(way, "motorway");
    if (!awkward && !isMinor(way)) return any;
    if (hasFlag(way, "motorway") && point.shaping) return any;
    const leeway = leewayOf(point, way, any.offMeters);
    const [proper] = await nearest(point, [{ search_filter: PROPER_ROAD }]);
    return proper?.offMeters <= any.offMeters + leeway ? proper : any;
  }

  const kept = createKeptResults(KEPT_SPOTS);
  return (point, inTurn) =>
    kept(
      `${keyOfPoint(point)} ${[point.shaping, point.avoidsMotorways].map(Boolean)}`,
      inTurn,
      () => choose(point),
    );
}
