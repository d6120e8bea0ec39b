import { metersBetween } from "#rules";

// Lines from our router have the same points wherever they have the same road.

const gridOf = (degrees) => Math.round(degrees * 1e5);

/** One number for each point of the grid that lines are stored on. */
export const keyOfSpot = ({ lat, lng }) => gridOf(lat) * 2 ** 26 + gridOf(lng);

/** A line's length, the metres of it that repeat a road, and those of each step, whichever way it is ridden. */
export function stepsOf(line) {
  const steps = new Map();
  let [meters, repeated] = [0, 0];
  for (let i = 1; i < line.length; i++) {
    const key = keyOfSpot(line[i - 1]) + keyOfSpot(line[i]);
    const length = metersBetween(line[i - 1], line[i]);
    if (steps.has(key)) repeated += length;
    steps.set(key, length);
    meters += length;
  }
  return { steps, meters, repeated };
}

/** The share of the shorter of two lines' roads that the other rides too. Each is a `stepsOf`. */
export function sharedShareOf(a, b) {
  let shared = 0;
  for (const [key, meters] of a.steps) if (b.steps.has(key)) shared += meters;
  return shared / Math.min(a.meters - a.repeated, b.meters - b.repeated);
}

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
