import { distancesAlong, metersBetween } from "#rules";
import { lastOf, placeIndexesOf } from "./reading";

// Shaping and style belong to a leg, although a plan lists them among its
// points. An edit that moves places therefore works on legs, each
// `{from, to, shaping, style, isNew?}`.

/** An end that moves less than this, or than this share of its leg, is the same end. */
const SAME_END = { meters: 2000, share: 0.1 };

export function legsOf(points) {
  const indexes = placeIndexesOf(points);
  return indexes.slice(1).map((end, leg) => ({
    from: points[indexes[leg]],
    to: points[end],
    shaping: points.slice(indexes[leg] + 1, end),
    style: points[end]?.style,
  }));
}

export function withStyle(point, style) {
  if (!point || point.style === style) return point;
  const { style: _old, ...plain } = point;
  return style ? { ...plain, style } : plain;
}

/** A stop at the end of a new leg is no longer an addition to an older one. */
function settled(point) {
  if (!point?.wayside && !point?.olderShaping) return point;
  const { wayside, olderShaping, ...place } = point;
  return place;
}

/** The reverse of `legsOf`. */
export function pointsOf(legs) {
  const placeAt = (order, point, style) => {
    const isSettled = legs[order - 1]?.isNew || legs[order]?.isNew;
    return withStyle(isSettled ? settled(point) : point, style);
  };
  return [
    placeAt(0, legs[0].from),
    ...legs.flatMap(({ shaping, to, style }, leg) => [
      ...shaping,
      placeAt(leg + 1, to, style),
    ]),
  ];
}

export const newLeg = (from, to, style) => ({
  from,
  to,
  style,
  shaping: [],
  isNew: true,
});

export const turnedRound = ({ from, to, shaping, style }) => ({
  from: to,
  to: from,
  style,
  shaping: shaping.map(({ stopStyle, ...point }) => point).reverse(),
});

/** As the crow flies, by way of its shaping. */
export const lengthOf = ({ from, shaping, to }) =>
  lastOf(distancesAlong([from, ...shaping, to].filter(Boolean)));

/** Gives places new values. A leg whose end has gone, or gone far, loses its shaping. */
export function replacePlaces(points, replace) {
  const legs = legsOf(points).map((leg, order) => {
    const [from, to] = [replace(leg.from, order), replace(leg.to, order + 1)];
    const reach = Math.max(SAME_END.meters, SAME_END.share * lengthOf(leg));
    const holds = (was, now) =>
      !was || (now && metersBetween(was, now) <= reach);
    return holds(leg.from, from) && holds(leg.to, to)
      ? { ...leg, from, to }
      : newLeg(from, to, leg.style);
  });
  return pointsOf(legs);
}
