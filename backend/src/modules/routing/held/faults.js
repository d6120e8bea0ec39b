import {
  distancesAlong,
  indexAtMost,
  metersBetween,
  nearestOnLine,
} from "#rules";
import { NO_WAY, isPointOf, joined, sliceOf } from "../line/roadLines.js";

// Whatever stops a held line from being ridden as it is becomes a `fault` on
// some of its stretches, and mending.js then finds a way round each.

/** Spots this close are one, as lines are rounded to about a metre. */
export const SAME_SPOT_METERS = 2;

/** How much road may lead only to a stop, each way, and how far apart the ways in and out may lie. */
const VISIT = { leastMeters: 300, mostMeters: 3000, apartMeters: 40 };

export const hasFaults = ({ ways }) => ways.some(({ fault }) => fault);

/** Some roads, with a fault on the sound stretches that pass a test. */
export function withFault(roads, fault, isFaulty) {
  if (!roads.ways.some(isFaulty)) return roads;
  const ways = roads.ways.map((stretch) =>
    !stretch.fault && isFaulty(stretch) ? { ...stretch, fault } : stretch,
  );
  return { line: roads.line, ways };
}

const leapBetween = (from, to) => ({
  line: [from, to].map(({ lat, lng }) => ({ lat, lng })),
  ways: [{ way: NO_WAY, forward: true, from: 0, to: 1, fault: "moved" }],
});

/**
 * Some roads, cut where they pass nearest to two spots and joined to each by a
 * straight step for mending. Null when none of them lies between the two.
 */
export function withEnds(roads, from, to) {
  const { line } = roads;
  const keepsStart = metersBetween(from, line[0]) <= SAME_SPOT_METERS;
  const keepsEnd = metersBetween(to, line.at(-1)) <= SAME_SPOT_METERS;
  if (keepsStart && keepsEnd) return roads;
  if (line.length < 2) return null;
  const first = keepsStart ? 0 : nearestOnLine(from, line).index + 1;
  const last = keepsEnd ? line.length - 1 : nearestOnLine(to, line).index;
  if (first >= last) return null;
  return joined([
    ...(keepsStart ? [] : [leapBetween(from, line[first])]),
    sliceOf(roads, first, last),
    ...(keepsEnd ? [] : [leapBetween(line[last], to)]),
  ]);
}

/** The segments to and from a stop as one line, with a fault on the roads that only served the stop. */
export function withoutVisit(arriving, leaving) {
  const whole = joined([arriving, leaving]);
  const along = distancesAlong(whole.line);
  const stop = arriving.along.at(-1);
  const [first, joint, last] = [-1, 0, 1].map((side) =>
    indexAtMost(along, stop + side * VISIT.mostMeters),
  );
  const isNear = (i) => (point) =>
    metersBetween(point, whole.line[i]) < VISIT.apartMeters;
  const wayOut = whole.line.slice(joint, last + 1);
  let parting = first;
  while (!wayOut.some(isNear(parting))) parting++;
  const meeting = joint + wayOut.findLastIndex(isNear(parting));
  return withFault(
    whole,
    "moved",
    ({ from, to }) =>
      along[to] >= along[parting] - VISIT.leastMeters &&
      along[from] <= along[meeting] + VISIT.leastMeters,
  );
}

/** How much of some `held` roads had no fault, and yet is not among the `mended` ones. */
export function displacedMetersOf(held, mended) {
  if (held.length === 0) return 0;
  const isKept = isPointOf(mended);
  let meters = 0;
  for (const { line, ways } of held)
    for (const { from, to } of ways.filter(({ fault }) => !fault))
      for (let i = from; i < to; i++)
        if (!isKept(line[i]) || !isKept(line[i + 1]))
          meters += metersBetween(line[i], line[i + 1]);
  return Math.round(meters);
}
