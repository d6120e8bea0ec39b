import { bearingBetween, isSamePosition } from "#rules";
import { segmentOf } from "./describe.js";
import { sliceOf } from "./roadLines.js";

// A shaping point that lands up a side road would be ridden to and back: a spur.
// A short one is cut off. For a longer one the road is ridden through, if it
// leads on at a fair price. What is left is cut off, unless it is long enough
// to have been meant.

const SLIP_METERS = 80;
const MEANT_METERS = 500;
const DETOUR_PER_SPUR_METER = 6;

const lengthOf = (segment) => segment.along.at(-1);

/** How `leaving` retraces the end of `arriving`: `{steps, meters}`. */
export function spurBetween(arriving, leaving) {
  const most = Math.min(arriving.line.length, leaving.line.length) - 1;
  let steps = 0;
  if (isSamePosition(arriving.line.at(-1), leaving.line[0])) {
    while (
      steps < most &&
      isSamePosition(arriving.line.at(-2 - steps), leaving.line[steps + 1])
    )
      steps++;
  }
  return { steps, meters: leaving.along[steps] };
}

/** Looks for a way through the point between segments `i - 1` and `i`, and takes it. */
async function rideThrough(routed, i, segmentFor) {
  const [before, after] = [routed[i - 1], routed[i]];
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
  for (const [index, other] of tries) {
    const segment = !other.isHeld && (await segmentFor(other));
    if (
      !segment ||
      segment.line.some((point) => isSamePosition(point, nearBase))
    )
      continue;
    const extra = lengthOf(segment) - lengthOf(routed[index].segment);
    if (extra < best.extra)
      best = { extra, index, other: { ...other, segment } };
  }
  if (best.other) routed[best.index] = best.other;
}

/**
 * The segments to ride, one between each two points.
 *
 * @param {import("../tracing.js").Routed[]} routed
 */
export default async function withoutSpurs(routed, points, segmentFor) {
  const shaped = [...routed.keys()].filter((i) => points[i].shaping);
  const settled = [...routed];
  for (const i of shaped) await rideThrough(settled, i, segmentFor);

  const segments = settled.map(({ segment }) => segment);
  for (const i of shaped) {
    const [before, after] = [segments[i - 1], segments[i]];
    const { steps, meters } = spurBetween(before, after);
    if (steps === 0 || meters >= MEANT_METERS) continue;
    segments[i - 1] = segmentOf(
      sliceOf(before, 0, before.line.length - 1 - steps),
    );
    segments[i] = segmentOf(sliceOf(after, steps));
  }
  return segments;
}
