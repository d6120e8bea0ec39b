import {
  distancesAlong,
  metersBetween,
  pointAlong,
  pointBetween,
} from "#rules";
import { LINK_SUMS } from "../../../region/network.js";
import { passOf, roundedOf } from "../../../utils/positions.js";

/**
 * @typedef {object} Spot
 * @property {import("../../../region/network.js").Link} link
 * @property {number} share Of the way along it.
 */

const endsOf = (link) => [
  { lat: link.aLat, lng: link.aLng },
  { lat: link.bLat, lng: link.bLng },
];

/**
 * The nearest spot within `meters` of a point, with its `offMeters`, or null. A
 * link counts as farther off by its `handicapOf`.
 */
export function nearestSpot(point, links, { meters, lineOf, handicapOf }) {
  // A link can come no nearer than its two ends and its length allow.
  const near = [];
  for (const link of links) {
    const [a, b] = endsOf(link);
    const least =
      (metersBetween(point, a) + metersBetween(point, b) - link.meters) / 2;
    if (least <= meters) near.push({ link, least });
  }
  let [best, bestLoss] = [null, Infinity];
  for (const { link, least } of near.sort((a, b) => a.least - b.least)) {
    if (least > bestLoss) break;
    const line = lineOf(link);
    const along = distancesAlong(line);
    const { offMeters, meters: at } = passOf(point, { line, along });
    const loss = offMeters + (handicapOf?.(link, offMeters) ?? 0);
    if (offMeters > meters || loss >= bestLoss) continue;
    [best, bestLoss] = [
      { link, share: at / along.at(-1) || 0, offMeters },
      loss,
    ];
  }
  return best;
}

export function positionOf({ link, share }, lineOf) {
  const line = lineOf(link);
  const along = distancesAlong(line);
  return roundedOf(pointAlong(line, share * along.at(-1), along));
}

/**
 * Cuts links at some spots, of which some may be missing. Returns the new
 * `links`, in which each part has `isPart`,
 * and the `junctions` that the spots have become.
 */
export function cutAt(links, spots) {
  const cuts = new Map();
  const junctions = spots.map((spot, i) => {
    if (!spot) return undefined;
    if (!cuts.has(spot.link)) cuts.set(spot.link, new Map());
    const own = cuts.get(spot.link);
    if (!own.has(spot.share)) own.set(spot.share, -1 - i);
    return own.get(spot.share);
  });
  function partsOf(link) {
    const joints = [
      [0, link.a, link.aFlow],
      ...[...cuts.get(link)].sort(([a], [b]) => a - b),
      [1, link.b, link.bFlow],
    ];
    return joints.slice(1).map(([to, b, bFlow = 0], i) => {
      const [from, a, aFlow = 0] = joints[i];
      const [start, end] = [from, to].map((share) =>
        pointBetween(...endsOf(link), share),
      );
      const part = Object.assign(
        { ...link },
        { a, aFlow, aLat: start.lat, aLng: start.lng },
        { b, bFlow, bLat: end.lat, bLng: end.lng },
        { isPart: true },
      );
      for (const name of LINK_SUMS) part[name] *= to - from;
      return part;
    });
  }
  return {
    links: links.flatMap((link) => (cuts.has(link) ? partsOf(link) : link)),
    junctions,
  };
}
