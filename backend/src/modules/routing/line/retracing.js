import { boundsAround, isInBounds, pointAlong } from "#rules";
import { totalAt } from "../../../region/ridingTime.js";
import { factorFor, graphNameOf } from "./costing.js";
import { otherSidesOf } from "./dearerLines.js";

/** The way into a café and out again is no reason to look for another. */
export const SLIGHT_METERS = 500;
/** How much dearer ridden roads are made, in the order tried. */
const FACTORS = [8, 2.5];
/** Another way is reasonable if each minute not ridden twice costs at most this many more. A twisty ride is in less of a hurry. */
const MOST_EXTRA_EACH = { direct: 1.5, twisty: 3 };
/** How much settled road a search keeps off: this many of its own lengths. */
const KEPT_OFF = { lengths: 3, leastMeters: 60_000 };
const UNWANTED = ["unpaved", "ford", "ferry"];

const stretchKeys = new WeakMap();

/** For each of a segment's stretches, a key that is the same in both directions. */
function stretchKeysOf(segment) {
  if (!stretchKeys.has(segment)) {
    const { line, ways } = segment;
    const keyOf = ({ way, from, to }) =>
      `${way.id} ${line[from].lat + line[to].lat} ${line[from].lng + line[to].lng}`;
    stretchKeys.set(segment, ways.map(keyOf));
  }
  return stretchKeys.get(segment);
}

function weigh({ segment, options }, ridden) {
  const { along, ways, stretches } = segment;
  const secondsAt = (index) => totalAt(segment.seconds, along[index]);
  const metersOf = (some) =>
    some.reduce((sum, { from, to }) => sum + along[to] - along[from], 0);
  const keys = stretchKeysOf(segment);
  const again = ways.filter(
    ({ way }, i) => ridden.has(keys[i]) || ridden.has(way.id),
  );
  const secondsAgain = again.reduce(
    (sum, { from, to }) => sum + secondsAt(to) - secondsAt(from),
    0,
  );
  return {
    metersAgain: metersOf(again),
    price:
      secondsAt(along.length - 1) +
      MOST_EXTRA_EACH[graphNameOf(options)] * secondsAgain,
    unwanted: metersOf(stretches.filter(({ kind }) => UNWANTED.includes(kind))),
  };
}

/**
 * The settled segments that another way for this one should keep off: those that
 * it repeats most, then the latest within its reach. Each slows the search, so a
 * plan that crosses itself endlessly gets only so many.
 */
function mostInTheWay(settled, segment) {
  const { line, along } = segment;
  const meters = along.at(-1);
  const reach = boundsAround(pointAlong(line, meters / 2, along), 1.5 * meters);
  const keys = new Set(stretchKeysOf(segment));
  let room = Math.max(KEPT_OFF.leastMeters, KEPT_OFF.lengths * meters);
  return settled
    .filter((other) => other.line.some((point) => isInBounds(point, reach)))
    .map((other) => ({
      other,
      shared: stretchKeysOf(other).filter((key) => keys.has(key)).length,
    }))
    .reverse()
    .sort((a, b) => b.shared - a.shared)
    .map(({ other }) => other)
    .filter((other) => {
      const fits = room > 0;
      room -= other.along.at(-1);
      return fits;
    });
}

async function keptOff(routed, settled, ridden, segmentOf) {
  const usual = weigh(routed, ridden);
  if (usual.metersAgain <= SLIGHT_METERS) return routed;
  const segments = mostInTheWay(settled, routed.segment);
  for (const factor of FACTORS) {
    const keepOff = { segments, factor: factorFor(routed.options, factor) };
    const segment = await segmentOf({ ...routed, keepOff });
    if (!segment) continue;
    const other = weigh({ ...routed, segment }, ridden);
    if (other.metersAgain >= usual.metersAgain) break;
    if (other.price <= usual.price && other.unwanted <= usual.unwanted)
      return { ...routed, keepOff, segment };
  }
  return routed;
}

/**
 * A plan's routed segments, each kept off the roads of those before it, and of
 * held ones after it, where there is a reasonable other way. One that repeats
 * little or nothing stays as it is.
 */
export default async function withoutRetracing(all, segmentOf, roads) {
  if (all.every(({ isHeld }) => isHeld)) return all;
  const settled = [];
  // The keys of stretches, and the numbers of whole ways.
  const ridden = new Set();
  function settle(routed) {
    const { segment } = routed;
    settled.push(segment);
    for (const key of stretchKeysOf(segment)) ridden.add(key);
    for (const id of otherSidesOf([segment], roads)) ridden.add(id);
    return routed;
  }

  const found = all.map((routed) => routed.isHeld && settle(routed));
  for (const [i, routed] of all.entries())
    found[i] ||= settle(await keptOff(routed, settled, ridden, segmentOf));
  return found;
}
