// The region's `roads` hold two bytes for each way of the graphs: km/h, then flags.

/** `minor` is a drive, a car park's aisle or the like. The rest are kinds of warning. */
export const ROAD_FLAGS = {
  unpaved: 1,
  motorway: 2,
  toll: 4,
  ferry: 8,
  minor: 16,
};
export const WARNED_KINDS = ["unpaved", "motorway", "toll", "ferry"];

export const speedOfWay = (roads, way) => roads[2 * way];
export const flagsOfWay = (roads, way) => roads[2 * way + 1];
