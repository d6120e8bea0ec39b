import { distancesAlong, metersBetween } from "#rules";
import { paceOf } from "../../region/ridingTime.js";
import { keyOfSpot } from "../../utils/positions.js";

// Lines from our router have the same points wherever they have the same road.

/** A line's length, the metres of it that repeat a road, and those of each step, whichever way it is ridden. */
export function stepsOf(line) {
  const steps = new Map();
  let [meters, repeated] = [0, 0];
  for (let i = 1; i < line.length; i++) {
    const key = keyOfSpot(line[i - 1]) + keyOfSpot(line[i]);
    const length = metersBetween(line[i - 1], line[i]);
    if (steps.has(key)) repeated += length;
    steps.set(key, length + (steps.get(key) ?? 0));
    meters += length;
  }
  return { steps, meters, repeated };
}

function shareOn(own, other) {
  let shared = 0;
  for (const [key, meters] of own.steps)
    if (other.steps.has(key)) shared += meters;
  return shared / own.meters;
}

/** The larger of the shares of two lines that are on the other's roads. Each is a `stepsOf`. */
export const sharedShareOf = (a, b) => Math.max(shareOn(a, b), shareOn(b, a));

export const waysUnder = (segments) =>
  new Set(segments.flatMap(({ ways }) => ways.map(({ way }) => way.id)));

export const figuresOf = ({
  polyline,
  distanceMeters,
  durationSeconds,
  bendShare,
}) => ({
  polyline,
  distanceMeters,
  durationSeconds,
  bendShare,
});

/** A road's speed has no bearing on it. */
export const bendShareOf = (line) =>
  paceOf(line, distancesAlong(line), 1).bendShare;

const ONE_KNOT_METERS = { least: 500, most: 5000 };
/** Whether meeting itself again, after a `gap`, is a ride's next knot. One that is already going back the way that it came may part from it for longer, as at a bypass. */
export const isNewKnot = (gap, metersTwice) =>
  gap >
  Math.max(ONE_KNOT_METERS.least, Math.min(ONE_KNOT_METERS.most, metersTwice));

/** Meeting itself this near to its start or finish is only leaving town, or coming home. */
export const HOME_METERS = 1000;

/** How many places a line comes back to, other than on its way home. */
export function knotsIn({ line, along }) {
  const seen = new Set();
  let [knots, twice, last] = [0, 0, -Infinity];
  line.forEach((point, i) => {
    if (seen.size < seen.add(keyOfSpot(point)).size) return;
    const isAway = Math.min(along[i], along.at(-1) - along[i]) > HOME_METERS;
    if (isNewKnot(along[i - 1] - last, twice)) {
      if (!isAway) return;
      knots++;
    }
    if (last === along[i - 1]) twice += along[i] - last;
    last = along[i];
  });
  return along.at(-1) - last < HOME_METERS ? knots - 1 : knots;
}

/** The spots at which a line goes straight back the way that it came. */
export const turnsRoundIn = (line) =>
  line.filter(
    (_, i) =>
      i > 0 &&
      i < line.length - 1 &&
      keyOfSpot(line[i - 1]) === keyOfSpot(line[i + 1]),
  );
