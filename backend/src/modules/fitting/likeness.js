import { setImmediate } from "node:timers/promises";
import { distancesAlong, projectOnStep, resample } from "#rules";
import PointGrid from "../../utils/PointGrid.js";

export const SAMPLE_METERS = 20;
const NEAR_METERS = 25;
const SLICE = 2000;

/** A line's evenly spaced points, its last one included. */
export const samplesOf = (line, along = distancesAlong(line)) => [
  ...resample(line, SAMPLE_METERS, along),
  line.at(-1),
];

/** Calls `visit(index)` for each index below `count`, letting other requests in as it goes. */
async function inSlices(count, visit) {
  for (let i = 0; i < count; i++) {
    if (i > 0 && i % SLICE === 0) await setImmediate();
    visit(i);
  }
}

/** For each of `points`, whether it lies away from the line through `samples`. */
async function straysFrom(points, samples) {
  const grid = new PointGrid(4 * NEAR_METERS);
  await inSlices(samples.length - 1, (i) => {
    const { lat, lng } = samples[i + 1];
    grid.add({ lat, lng, index: i });
  });
  const isBeside = (point, index) =>
    index < samples.length - 1 &&
    projectOnStep(point, samples[index], samples[index + 1]).offMeters <=
      NEAR_METERS;
  const strays = [];
  let last = -1;
  await inSlices(points.length, (i) => {
    const point = points[i];
    // Where two lines run together, the next point is beside the next step.
    const isNear =
      isBeside(point, ++last) ||
      grid.someAround(point, NEAR_METERS + SAMPLE_METERS, ({ index }) => {
        last = index;
        return isBeside(point, index);
      });
    strays.push(!isNear);
  });
  return strays;
}

/** The unbroken stretches of true in a list, as `{first, last}`, longest first. */
export function stretchesOf(flags) {
  const stretches = [];
  flags.forEach((flag, i) => {
    if (!flag) return;
    if (flags[i - 1]) stretches.at(-1).last = i;
    else stretches.push({ first: i, last: i });
  });
  return stretches.sort((a, b) => b.last - b.first - (a.last - a.first));
}

/**
 * How a line that was got differs from the one wanted.
 *
 * @typedef {object} Difference
 * @property {boolean[]} missed For each sample of the wanted line, whether the other stays away.
 * @property {number} missedMeters
 * @property {number} extraMeters Ridden away from the wanted line.
 * @property {number} meters The two together.
 */

/**
 * Compares two sampled lines. A lap ridden once instead of twice strays
 * nowhere, so a difference in length counts too.
 *
 * @returns {Promise<Difference>}
 */
export async function differenceOf(wanted, got) {
  const missed = await straysFrom(wanted, got);
  const count = (flags) => flags.reduce((sum, flag) => sum + flag, 0);
  const [missedCount, extraCount] = [missed, await straysFrom(got, wanted)].map(
    count,
  );
  const shortfall = wanted.length - missedCount - (got.length - extraCount);
  const beyondSlack = (steps) => Math.max(0, steps - 3 - 0.03 * wanted.length);
  const missedMeters = (missedCount + beyondSlack(shortfall)) * SAMPLE_METERS;
  const extraMeters = (extraCount + beyondSlack(-shortfall)) * SAMPLE_METERS;
  return {
    missed,
    missedMeters,
    extraMeters,
    meters: missedMeters + extraMeters,
  };
}

/** The lesser of the shares of each line that keep to the other, over the differences of its parts. */
export function matchedShareOf(differences) {
  const total = (of) => differences.reduce((sum, each) => sum + of(each), 0);
  const wanted = total(({ missed }) => missed.length) * SAMPLE_METERS;
  const kept = wanted - total(({ missedMeters }) => missedMeters);
  const ridden = kept + total(({ extraMeters }) => extraMeters);
  return kept / Math.max(wanted, ridden);
}
