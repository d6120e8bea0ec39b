import { metersBetween, pointAlong } from "#rules";

/** Each kind of place worth naming: its head start, and how near its middle a line must come. */
const KINDS = {
  city: { worth: 4, meters: 1500 },
  town: { worth: 3, meters: 1000 },
  pass: { worth: 3, meters: 200 },
  village: { worth: 2, meters: 600 },
  hamlet: { worth: 0, meters: 400 },
};
const MOST_NAMED = 4;
/** A place is worth up to 3 more for lying 15% of the ride from those already named. */
const APART = { share: 0.15, worth: 3 };
/** A road may wind this much farther from a place, and still lead to it. */
const WINDING_METERS = 100;

const reachOf = ({ kind }) => KINDS[kind].meters;
const isAt = (place, point) => metersBetween(place, point) <= reachOf(place);

const bestBy = (items, worthOf) =>
  items.reduce((a, b) => (worthOf(b) > worthOf(a) ? b : a), items[0]);

/** The settlements and passes that a line goes through, in order, each with its `alongMeters`. */
export const placesPassed = ({ line, along }, places) =>
  places
    .along(line, along, Object.keys(KINDS), KINDS.city.meters)
    .filter((place) => place.offMeters <= reachOf(place))
    .map(({ name, kind, lat, lng, alongMeters }) => ({
      name,
      kind,
      lat,
      lng,
      alongMeters,
    }));

/** The names of a few of the places passed, spread along the ride. Those at its two `ends` are no news. */
export function viaOf(passed, ends, distanceMeters) {
  let left = passed.filter((place) => !ends.some((end) => isAt(place, end)));
  const named = [];
  function worthOf({ kind, alongMeters }) {
    const taken = [0, distanceMeters, ...named.map((each) => each.alongMeters)];
    const gap = Math.min(...taken.map((at) => Math.abs(at - alongMeters)));
    const apart = Math.min(1, gap / distanceMeters / APART.share);
    return KINDS[kind].worth + APART.worth * apart;
  }
  while (named.length < MOST_NAMED && left.length > 0) {
    const best = bestBy(left, worthOf);
    named.push(best);
    left = left.filter(({ name }) => name !== best.name);
  }
  return named
    .sort((a, b) => a.alongMeters - b.alongMeters)
    .map(({ name }) => name);
}

/**
 * The greatest place that the road from one index of a line to another leads
 * to: it gets there before that second index, and never heads away first.
 */
export function towardOf(passed, { line, along }, from, to) {
  function isLedTo(place) {
    if (place.alongMeters <= along[from] || isAt(place, line[from]))
      return false;
    if (place.alongMeters > along[to] + 2 * reachOf(place)) return false;
    const first = metersBetween(place, line[from]);
    const end = Math.min(place.alongMeters, along[to]);
    for (let i = from + 1; along[i] < end; i++)
      if (metersBetween(place, line[i]) > first + WINDING_METERS) return false;
    const last = metersBetween(place, pointAlong(line, end, along));
    return last <= Math.min(reachOf(place), first / 3);
  }
  return bestBy(passed.filter(isLedTo), ({ kind }) => KINDS[kind].worth)?.name;
}
