import {
  distancesAlong,
  legOptionsOf,
  metersBetween,
  withLegOptions,
} from "#rules";
import { lastOf, placeIndexesOf } from "./reading";

// Shaping and options belong to a leg, although a plan lists them among its
// points. An edit that moves places therefore works on legs, each
// `{from, to, shaping, options, isNew?}`.

/** An end that moves less than this is still in the same town. */
const SAME_END_METERS = 2000;

export function legsOf(points) {
  const indexes = placeIndexesOf(points);
  return indexes.slice(1).map((end, leg) => ({
    from: points[indexes[leg]],
    to: points[end],
    shaping: points.slice(indexes[leg] + 1, end),
    options: legOptionsOf(points[end]),
  }));
}

/** A stop at the end of a new leg is no longer an addition to an older one. */
function settled(point) {
  if (!point?.wayside && !point?.olderShaping) return point;
  const { wayside, olderShaping, ...place } = point;
  return place;
}

/** The reverse of `legsOf`. */
export function pointsOf(legs) {
  const placeAt = (order, point, options) => {
    const isSettled = legs[order - 1]?.isNew || legs[order]?.isNew;
    return point && withLegOptions(isSettled ? settled(point) : point, options);
  };
  return [
    placeAt(0, legs[0].from),
    ...legs.flatMap(({ shaping, to, options }, leg) => [
      ...shaping,
      placeAt(leg + 1, to, options),
    ]),
  ];
}

export const newLeg = (from, to, options) => ({
  from,
  to,
  options,
  shaping: [],
  isNew: true,
});

export const turnedRound = ({ from, to, shaping, options }) => ({
  from: to,
  to: from,
  options,
  shaping: shaping.map(({ stopOptions, ...point }) => point).reverse(),
});

/** As the crow flies, by way of its shaping. */
export const lengthOf = ({ from, shaping, to }) =>
  lastOf(distancesAlong([from, ...shaping, to].filter(Boolean)));

/**
 * Gives places new values. A leg loses its shaping when an end has gone, or has
 * left its town and moved by more than `share` of the distance between the two.
 */
export function replacePlaces(points, replace, share = 0) {
  const legs = legsOf(points).map((leg, order) => {
    const [from, to] = [replace(leg.from, order), replace(leg.to, order + 1)];
    const span = lengthOf({ ...leg, shaping: [] });
    const reach = Math.max(SAME_END_METERS, share * span);
    const holds = (was, now) =>
      !was || (now && metersBetween(was, now) <= reach);
    return holds(leg.from, from) && holds(leg.to, to)
      ? { ...leg, from, to }
      : newLeg(from, to, leg.options);
  });
  return pointsOf(legs);
}
