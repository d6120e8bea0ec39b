import { metersBetween } from "#rules";
import { matchedShareOf } from "../likeness.js";
import { totalOf } from "../picker.js";

// A maps app takes 3 waypoints in a link, so a ride goes to it in parts. Opening
// one needs a hand on the phone: every stop ends a part, and a leg is split only
// where it needs more waypoints.

export const STRETCHES_PER_PART = 4;
/** 90% is promised, and the rest is a margin. */
const WANTED_SHARE = 0.925;
/** What may be given up for fewer parts, where no points reach the wanted share. */
const SPARE_SHARE = 0.02;
/** This near a settlement's centre, there is somewhere to pull in. */
const IN_TOWN_METERS = 400;
const SPOTS_TRIED = 60;

export const partsFor = (stretchCount) =>
  Math.ceil(stretchCount / STRETCHES_PER_PART);

/**
 * Takes a part away from the leg that misses it least, for as long as the ride
 * still keeps to its line. Each of `given` is one leg's stretches.
 */
export async function inFewestParts(picker, given) {
  const shareOf = (legs) => matchedShareOf(legs.flat());
  const least = Math.min(WANTED_SHARE, shareOf(given) - SPARE_SHARE);
  async function lessOnePart(leg) {
    const room = (partsFor(leg.length) - 1) * STRETCHES_PER_PART;
    if (room === 0) return { loss: Infinity };
    const fewer = await picker.withFewerPoints(leg, room);
    return { fewer, loss: totalOf(fewer) - totalOf(leg) };
  }

  const offers = await Promise.all(given.map(lessOnePart));
  for (let legs = given; ;) {
    const best = offers.reduce((a, b) => (b.loss < a.loss ? b : a));
    const i = offers.indexOf(best);
    if (!best.fewer || shareOf(legs.with(i, best.fewer)) < least) return legs;
    legs = legs.with(i, best.fewer);
    offers[i] = await lessOnePart(best.fewer);
  }
}

/** The anchor between two others that is nearest a settlement's centre, if any is in one. */
function inTownBetween({ track, isAfloat, settlementAt }, from, to) {
  let best = { away: IN_TOWN_METERS };
  for (let i = 1; i < SPOTS_TRIED && from !== to; i++) {
    const meters = from.meters + ((to.meters - from.meters) * i) / SPOTS_TRIED;
    const spot = track.pointAt(meters);
    const town = !isAfloat(meters) && settlementAt(spot);
    const away = town ? metersBetween(spot, town) : Infinity;
    if (away < best.away) best = { away, meters };
  }
  const meters = best.meters && track.clearOfJunctions(best.meters);
  return meters > from.meters && meters < to.meters ? { meters } : undefined;
}

/** One leg's anchors, as those of each of its parts. A part ends in a town where that costs no further part. */
export function partsOfLeg(ride, anchors) {
  const stretchCount = anchors.length - 1;
  const count = partsFor(stretchCount);
  if (count === 1) return [anchors];
  const earliest = anchors[stretchCount - (count - 1) * STRETCHES_PER_PART];
  const end =
    inTownBetween(ride, earliest, anchors[STRETCHES_PER_PART]) ??
    anchors[Math.round(stretchCount / count)];
  return [
    [...anchors.filter(({ meters }) => meters < end.meters), end],
    ...partsOfLeg(ride, [
      end,
      ...anchors.filter(({ meters }) => meters > end.meters),
    ]),
  ];
}
