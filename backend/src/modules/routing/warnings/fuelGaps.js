export const FUEL_RANGE_METERS = 150_000;
const FUEL_REACH_METERS = 2000;

const stationsBySegment = new WeakMap();

/** Metres along a segment to each station. An edit looks only along the segments that it changes. */
function stationsOn(segment, places) {
  if (!stationsBySegment.has(segment)) {
    const { line, along } = segment;
    const found = places.along(line, along, ["fuel"], FUEL_REACH_METERS);
    stationsBySegment.set(
      segment,
      found.map(({ alongMeters }) => alongMeters),
    );
  }
  return stationsBySegment.get(segment);
}

/** Each stretch of 150 km or more of a traced plan with no fuel station near the line. */
export default function fuelGapsOf(
  { segments, marks, distanceMeters },
  places,
) {
  if (distanceMeters < FUEL_RANGE_METERS) return [];
  const stations = segments.flatMap((segment, i) =>
    (segment.line.length > 1 ? stationsOn(segment, places) : []).map((meters) =>
      Math.min(marks[i].meters + Math.round(meters), marks[i + 1].meters),
    ),
  );
  const fills = [0, ...stations, distanceMeters];
  return fills
    .slice(1)
    .map((meters, i) => ({
      fromMeters: fills[i],
      distanceMeters: meters - fills[i],
    }))
    .filter((gap) => gap.distanceMeters >= FUEL_RANGE_METERS);
}
