import { distancesAlong, projectOnStep, resample } from "#rules";
import PointGrid from "../../../utils/PointGrid.js";

export const SAMPLE_METERS = 20;
const NEAR_METERS = 25;

/** A line's evenly spaced points, its last one included. */
export const samplesOf = (line, along = distancesAlong(line)) => [
  ...resample(line, SAMPLE_METERS, along),
  line.at(-1),
];

/** For each of `points`, whether it lies away from the line through `samples`. */
function straysFrom(points, samples) {
  const grid = new PointGrid(4 * NEAR_METERS);
  for (let i = 1; i < samples.length; i++) {
    grid.add({
      lat: samples[i].lat,
      lng: samples[i].lng,
      before: samples[i - 1],
    });
  }
  return points.map(
    (point) =>
      !grid.someAround(
        point,
        NEAR_METERS + SAMPLE_METERS,
        (step) =>
          projectOnStep(point, step.before, step).offMeters <= NEAR_METERS,
      ),
  );
}

/** The unbroken runs of true in a list, as `{first, last}`, longest first. */
export function runsOf(flags) {
  const runs = [];
  flags.forEach((flag, i) => {
    if (!flag) return;
    if (flags[i - 1]) runs.at(-1).last = i;
    else runs.push({ first: i, last: i });
  });
  return runs.sort((a, b) => b.last - b.first - (a.last - a.first));
}

/**
 * How two sampled lines differ: the `missed` flags of the wanted one, and the
 * `meters` by which either leaves the other. A lap ridden once instead of twice
 * strays nowhere, so a difference in length counts too.
 */
export function differenceOf(wanted, got) {
  const missed = straysFrom(wanted, got);
  const count = (flags) => flags.reduce((sum, flag) => sum + flag, 0);
  const [missedCount, extraCount] = [
    count(missed),
    count(straysFrom(got, wanted)),
  ];
  const shared = Math.abs(
    wanted.length - missedCount - (got.length - extraCount),
  );
  const unexplained = Math.max(0, shared - 3 - 0.03 * wanted.length);
  return {
    missed,
    meters: (missedCount + extraCount + unexplained) * SAMPLE_METERS,
    share: Math.min(
      1 - missedCount / wanted.length,
      1 - extraCount / got.length,
    ),
  };
}
