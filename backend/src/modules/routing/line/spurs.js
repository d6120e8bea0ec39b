import { bearingBetween } from "#rules";

// A shaping point that lands up a side road would be ridden to and back: a spur.
// A short one is cut off. For a longer one the road is ridden through, if it
// leads on at a fair price. What is left is cut off, unless it is long enough
// to have been meant.

const SLIP_METERS = 80;
const MEANT_METERS = 500;
const DETOUR_PER_SPUR_METER = 6;

const isSame = (a, b) => a.lat === b.lat && a.lng === b.lng;
const lengthOf = (segment) => segment.along.at(-1);

/** How `leaving` retraces the end of `arriving`: `{steps, meters}`. */
export function spurBetween(arriving, leaving) {
  const most = Math.min(arriving.line.length, leaving.line.length) - 1;
  let steps = 0;
  if (isSame(arriving.line.at(-1), leaving.line[0])) {
    while (
      steps < most &&
      isSame(arriving.line.at(-2 - steps), leaving.line[steps + 1])
    )
      steps++;
  }
  return { steps, meters: leaving.along[steps] };
}

/** Looks for a way through the point between segments `i - 1` and `i`, and takes it. */
async function rideThrough(hops, i, segmentOf) {
  const [before, after] = [hops[i - 1], hops[i]];
  const spur = spurBetween(before.segment, after.segment);
  if (spur.meters <= SLIP_METERS) return;
  const [tip, next] = after.segment.line;
  const outward = Math.round(bearingBetween(tip, next)) % 360;
  const tries = [
    [i, { ...after, from: { ...after.from, heading: (outward + 180) % 360 } }],
    [i - 1, { ...before, to: { ...before.to, heading: outward } }],
  ];
  const nearBase = after.segment.line[Math.max(1, spur.steps - 1)];
  let best = { extra: DETOUR_PER_SPUR_METER * spur.meters };
  for (const [index, hop] of tries) {
    const segment = await segmentOf(hop);
    if (!segment || segment.line.some((point) => isSame(point, nearBase)))
      continue;
    const extra = lengthOf(segment) - lengthOf(hops[index].segment);
    if (extra < best.extra) best = { extra, index, hop: { ...hop, segment } };
  }
  if (best.hop) hops[best.index] = best.hop;
}

/**
 * Takes `hops` (`{from, to, segment}`, one between each two points) and returns
 * the part of each segment to ride, as `{segment, from, to}` indexes of its line.
 */
export default async function withoutSpurs(hops, points, segmentOf) {
  const shaped = hops.map((_, i) => i).filter((i) => points[i].shaping);
  const settled = [...hops];
  for (const i of shaped) await rideThrough(settled, i, segmentOf);

  const pieces = settled.map(({ segment }) => ({
    segment,
    from: 0,
    to: segment.line.length - 1,
  }));
  for (const i of shaped) {
    const [before, after] = [pieces[i - 1], pieces[i]];
    const { steps, meters } = spurBetween(before.segment, after.segment);
    if (meters >= MEANT_METERS) continue;
    after.from = Math.min(steps, before.to - before.from);
    before.to -= after.from;
  }
  return pieces;
}
