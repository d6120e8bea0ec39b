import { boundsAround, isInBounds, pointAlong } from "#rules";
import { totalAt } from "../../../region/ridingTime.js";
import { factorFor } from "./costing.js";
import { otherSidesOf } from "./dearerLines.js";

/** The way into a café and out again is no reason to look for another. */
const SLIGHT_METERS = 500;
/** How much dearer ridden roads are made, in the order tried. */
const FACTORS = [8, 4, 2];
/** Another way is reasonable if each minute not ridden twice costs at most this many more. */
const MOST_EXTRA_EACH = 1.5;
/** How much earlier road a search keeps off: this many of its own lengths. */
const KEPT_OFF = { lengths: 3, leastMeters: 60_000 };
const UNWANTED = ["unpaved", "ford", "ferry"];

const runKeys = new WeakMap();

/** For each of a segment's runs, a key that is the same in both directions. */
function runKeysOf(segment) {
  if (!runKeys.has(segment)) {
    const { line, ways } = segment;
    const keyOf = ({ way, from, to }) =>
      `${way.id} ${line[from].lat + line[to].lat} ${line[from].lng + line[to].lng}`;
    runKeys.set(segment, ways.map(keyOf));
  }
  return runKeys.get(segment);
}

function weigh(segment, ridden) {
  const { along, ways, stretches } = segment;
  const secondsAt = (index) => totalAt(segment.seconds, along[index]);
  const metersOf = (runs) =>
    runs.reduce((sum, { from, to }) => sum + along[to] - along[from], 0);
  const keys = runKeysOf(segment);
  const again = ways.filter(
    ({ way }, i) => ridden.has(keys[i]) || ridden.has(way.id),
  );
  const secondsAgain = again.reduce(
    (sum, { from, to }) => sum + secondsAt(to) - secondsAt(from),
    0,
  );
  return {
    metersAgain: metersOf(again),
    price: secondsAt(along.length - 1) + MOST_EXTRA_EACH * secondsAgain,
    unwanted: metersOf(stretches.filter(({ kind }) => UNWANTED.includes(kind))),
  };
}

/**
 * The earlier segments that another way for this one should keep off: those that
 * it repeats most, then the latest within its reach. Each slows the search, so a
 * plan that crosses itself endlessly gets only so many.
 */
function mostInTheWay(earlier, segment) {
  const { line, along } = segment;
  const meters = along.at(-1);
  const reach = boundsAround(pointAlong(line, meters / 2, along), 1.5 * meters);
  const keys = new Set(runKeysOf(segment));
  let room = Math.max(KEPT_OFF.leastMeters, KEPT_OFF.lengths * meters);
  return earlier
    .filter((other) => other.line.some((point) => isInBounds(point, reach)))
    .map((other) => ({
      other,
      shared: runKeysOf(other).filter((key) => keys.has(key)).length,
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

async function freshHop(hop, earlier, ridden, segmentOf) {
  const usual = weigh(hop.segment, ridden);
  if (usual.metersAgain <= SLIGHT_METERS) return hop;
  const segments = mostInTheWay(earlier, hop.segment);
  for (const factor of FACTORS) {
    const keepOff = { segments, factor: factorFor(hop.options, factor) };
    const segment = await segmentOf({ ...hop, keepOff });
    if (!segment) continue;
    const other = weigh(segment, ridden);
    if (other.metersAgain >= usual.metersAgain) break;
    if (other.price <= usual.price && other.unwanted <= usual.unwanted)
      return { ...hop, keepOff, segment };
  }
  return hop;
}

/**
 * The hops, each kept off the roads of those before it where there is a
 * reasonable other way. One that repeats little or nothing stays as it is.
 */
export default async function withoutRetracing(hops, segmentOf, roads) {
  const settled = [];
  // The keys of runs, and the numbers of whole ways.
  const ridden = new Set();
  for (const hop of hops) {
    const earlier = settled.map(({ segment }) => segment);
    settled.push(
      hop.isHeld ? hop : await freshHop(hop, earlier, ridden, segmentOf),
    );
    const { segment } = settled.at(-1);
    for (const key of runKeysOf(segment)) ridden.add(key);
    for (const id of otherSidesOf([segment], roads)) ridden.add(id);
  }
  return settled;
}
