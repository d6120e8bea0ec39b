import { metersBetween, nearestOnLine } from "#rules";
import { NO_WAY, joined, sliceOf } from "../line/roadLines.js";

// Whatever stops a held line from being ridden as it is becomes a `fault` on
// some of its stretches, and mending.js then finds a way round each.

/** Spots this close are one, as lines are rounded to about a metre. */
export const SAME_SPOT_METERS = 2;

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
