import { metersBetween } from "#rules";
import { FUEL_RANGE_METERS } from "../../routing/services.js";

const MOST_PASSED = 4;
const PASSING_METERS = 1500;
/** Each kind of place worth naming: its head start, and how near its middle a loop must come. */
const PASSED_KINDS = {
  city: { rank: 4, meters: PASSING_METERS },
  town: { rank: 3, meters: 1000 },
  pass: { rank: 3, meters: 200 },
  village: { rank: 2, meters: 600 },
  hamlet: { rank: 0, meters: 400 },
};

const BREAK_FROM_SECONDS = 2 * 60 * 60;
/** How far from half way a break may be, as a share of the ride. */
const BREAK_LEEWAY = 0.3;
/** A café is worth this much more of that leeway than each other kind. */
const BREAK_KINDS = { cafe: 0, food: 0.18, pub: 0.22 };
/** A kilometre off the line is as bad as a tenth of the ride from the right spot. */
const OFF_LINE_METERS = 10_000;

const leastBy = (items, lossOf) =>
  items.toSorted((a, b) => lossOf(a) - lossOf(b))[0];

/** The names of a few places spread along a loop, in riding order. The start's own town is not news. */
export function placesPassed({ line, along, distanceMeters }, places) {
  const own = places.settlementAt(line[0]);
  let left = places
    .along(line, along, Object.keys(PASSED_KINDS), PASSING_METERS)
    .filter(
      (place) =>
        place.offMeters <= PASSED_KINDS[place.kind].meters &&
        metersBetween(place, line[0]) > PASSED_KINDS.village.meters &&
        !(own?.within && place.name === own.name),
    );
  const named = [];
  const gapAt = ({ alongMeters }) =>
    Math.min(
      ...[0, distanceMeters, ...named.map((place) => place.alongMeters)].map(
        (meters) => Math.abs(meters - alongMeters) / distanceMeters,
      ),
    );
  while (named.length < MOST_PASSED && left.length > 0) {
    const best = leastBy(
      left,
      (place) =>
        -PASSED_KINDS[place.kind].rank - 20 * Math.min(0.15, gapAt(place)),
    );
    named.push(best);
    left = left.filter(({ name }) => name !== best.name);
  }
  return named
    .sort((a, b) => a.alongMeters - b.alongMeters)
    .map(({ name }) => name);
}

function breakAmong(open, { durationSeconds }) {
  const offHalfWay = (place) =>
    Math.abs(place.ridingSeconds / durationSeconds - 0.5);
  return leastBy(
    open.filter(
      (place) => place.kind in BREAK_KINDS && offHalfWay(place) <= BREAK_LEEWAY,
    ),
    (place) =>
      offHalfWay(place) +
      BREAK_KINDS[place.kind] +
      place.offMeters / OFF_LINE_METERS,
  );
}

/** The fewest stations that keep a full tank from running dry, evenly spread. */
function fillsAmong(open, { distanceMeters }) {
  const fills = [];
  for (let filled = 0; distanceMeters - filled > FUEL_RANGE_METERS;) {
    const rest = distanceMeters - filled;
    const ideal = filled + rest / Math.ceil(rest / FUEL_RANGE_METERS);
    const ahead = open.filter(
      ({ kind, alongMeters }) =>
        kind === "fuel" &&
        alongMeters > filled + 0.1 * FUEL_RANGE_METERS &&
        alongMeters < distanceMeters - 0.01 * FUEL_RANGE_METERS,
    );
    const fill =
      leastBy(
        ahead.filter(
          ({ alongMeters }) => alongMeters <= filled + FUEL_RANGE_METERS,
        ),
        ({ alongMeters, offMeters }) =>
          Math.abs(alongMeters - ideal) / FUEL_RANGE_METERS +
          offMeters / OFF_LINE_METERS,
      ) ?? ahead[0];
    if (!fill) break;
    fills.push(fill);
    filled = fill.alongMeters;
  }
  return fills;
}

/** For a long loop, a café near half way and fuel where needed. `placesOn(kinds)` lists what it passes. */
export async function offersOn(route, wish, placesOn) {
  const asked = wish.measure === "seconds" ? wish.size : 0;
  const isLong =
    Math.max(asked, route.durationSeconds) >= BREAK_FROM_SECONDS ||
    route.distanceMeters > FUEL_RANGE_METERS;
  if (!isLong) return [];
  const open = (await placesOn(["fuel", ...Object.keys(BREAK_KINDS)])).filter(
    ({ shut }) => !shut,
  );
  const chosen = [breakAmong(open, route), ...fillsAmong(open, route)];
  return open.filter((place) => chosen.includes(place));
}
