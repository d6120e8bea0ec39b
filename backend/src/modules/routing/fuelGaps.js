export const FUEL_RANGE_METERS = 150_000;
const FUEL_REACH_METERS = 2000;

/** Each run of 150 km or more with no fuel station near the line. */
export default function fuelGapsOf({ line, along, distanceMeters }, places) {
  if (distanceMeters < FUEL_RANGE_METERS) return [];
  const stations = places.along(line, along, ["fuel"], FUEL_REACH_METERS);
  const fills = [
    0,
    ...stations.map((station) => station.alongMeters),
    distanceMeters,
  ];
  return fills
    .slice(1)
    .map((meters, i) => ({
      fromMeters: fills[i],
      distanceMeters: meters - fills[i],
    }))
    .filter((gap) => gap.distanceMeters >= FUEL_RANGE_METERS);
}
