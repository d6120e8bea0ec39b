import { haltsThatSuit, longestUnbrokenSeconds } from "#rules";
import { FUEL_RANGE_METERS } from "../routing/services.js";

/** Two hours, less the tenth by which a suggested ride may fall short of them. */
const HALT_FROM_SECONDS = 0.9 * 2 * 60 * 60;
/** Nobody fills up again this soon, or this close to where they will anyway. */
const SOONEST_FILL_METERS = 15_000;
const LATEST_FILL_METERS = 1500;
/** A metre off the line is as bad as this many from the best spot along it. */
const OFF_LINE_FACTOR = 15;

/** The fewest stations, evenly spread, that take a tank filled at one distance to another. */
function fillsBetween(stations, from, to) {
  const meters = to - from;
  if (meters <= FUEL_RANGE_METERS) return [];
  const best = from + meters / Math.ceil(meters / FUEL_RANGE_METERS);
  const missOf = ({ alongMeters, offMeters }) =>
    Math.abs(alongMeters - best) + OFF_LINE_FACTOR * offMeters;
  const ahead = stations.filter(
    ({ alongMeters }) =>
      alongMeters > from + SOONEST_FILL_METERS &&
      alongMeters < to - LATEST_FILL_METERS,
  );
  const [fill = ahead[0]] = ahead
    .filter(({ alongMeters }) => alongMeters <= from + FUEL_RANGE_METERS)
    .sort((a, b) => missOf(a) - missOf(b));
  return fill ? [fill, ...fillsBetween(stations, fill.alongMeters, to)] : [];
}

function fillsAmong(places, { points, marks }) {
  const stations = places.filter(({ kind, shut }) => kind === "fuel" && !shut);
  const ends = marks.filter(
    (_, i) => i === 0 || i === marks.length - 1 || points[i].purpose === "fuel",
  );
  return ends
    .slice(1)
    .flatMap((end, i) => fillsBetween(stations, ends[i].meters, end.meters));
}

const needsHalt = (ride) => longestUnbrokenSeconds(ride) >= HALT_FROM_SECONDS;

/** False for a ride so short that nothing along it need be looked up. */
export const mayNeedStops = (ride) =>
  needsHalt(ride) || ride.marks.at(-1).meters > FUEL_RANGE_METERS;

/** The stops that a ride lacks, in riding order: a halt in its longest riding, and fuel. */
export function offersAmong(places, ride) {
  const halts = needsHalt(ride) ? haltsThatSuit(places, ride) : [];
  return [...halts.slice(0, 1), ...fillsAmong(places, ride)].sort(
    (a, b) => a.alongMeters - b.alongMeters,
  );
}
