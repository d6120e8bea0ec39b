import { metersBetween } from "#rules";

const MIN_GAP_METERS = 150;
const SAMPLES = 40;
// How much a straight metre counts toward needing a point, against a metre of detour.
const LENGTH_WEIGHT = 0.3;

/**
 * The best place for a point between two others, and how much it is needed. A
 * router cuts corners, so that is where the line strays most from the direct way.
 */
function gapBetween({ track, isAfloat }, from, to) {
  const [start, end] = [from, to].map(({ meters }) => track.pointAt(meters));
  const direct = metersBetween(start, end);
  let best = { need: -1 };
  for (let i = 1; i < SAMPLES; i++) {
    const meters = from.meters + ((to.meters - from.meters) * i) / SAMPLES;
    const room = Math.min(meters - from.meters, to.meters - meters);
    if (room < MIN_GAP_METERS || isAfloat(meters)) continue;
    const spot = track.pointAt(meters);
    const detour =
      metersBetween(start, spot) + metersBetween(spot, end) - direct;
    const need = detour + 2 * room * LENGTH_WEIGHT;
    if (need > best.need) best = { need, meters };
  }
  return best;
}

/** Adds anchors until there are `count`, judging by the line's shape alone. */
export default function filledByShape(ride, given, count) {
  const anchors = [...given];
  const gapAfter = (i) => gapBetween(ride, anchors[i], anchors[i + 1]);
  const gaps = anchors.slice(1).map((_, i) => gapAfter(i));
  while (anchors.length < count) {
    const needs = gaps.map(({ need }) => need);
    const i = needs.indexOf(Math.max(...needs));
    const { meters } = gaps[i];
    if (meters === undefined) break;
    const moved = ride.track.clearOfJunctions(meters);
    anchors.splice(i + 1, 0, { meters: ride.isAfloat(moved) ? meters : moved });
    gaps.splice(i, 1, gapAfter(i), gapAfter(i + 1));
  }
  return anchors;
}
