import { isSamePlace, metersBetween } from "#rules";
import { twinsOf, withoutName } from "./details";
import { clearEnd, setStart } from "./ends";
import { legsOf, newLeg, pointsOf, replacePlaces, turnedRound } from "./legs";
import { lacksLoopStart, lastOf, placeIndexesOf } from "./reading";

/** A name that came with a stored plan may be the rider's own, so it outlasts a nudge. */
const NUDGE_METERS = 2000;
/** On a long leg, seen from afar, a drag of this share of it is slight. */
const SLIGHT_SHARE = 0.1;

function moved(point, { lat, lng }) {
  if (isSamePlace(point, { lat, lng })) return { ...point, lat, lng };
  const isNudge = metersBetween(point, { lat, lng }) <= NUDGE_METERS;
  const keepsName = point.ownName || (isNudge && !point.mapName);
  const { detail, ...rest } = keepsName ? point : withoutName(point);
  return { ...rest, lat, lng };
}

/** A moved point loses its address, and any name that is not the rider's own. */
export function movePoint(points, index, position) {
  const twins = twinsOf(points, index).map((i) => points[i]);
  const move = (point) =>
    twins.includes(point) ? moved(point, position) : point;
  return points[index].shaping
    ? points.map(move)
    : replacePlaces(points, move, SLIGHT_SHARE);
}

/** The same roads the other way, so each leg keeps its shaping and its options. */
export function reverse(points) {
  if (lacksLoopStart(points)) {
    return clearEnd(reverse(setStart(points, lastOf(points))), 0);
  }
  return pointsOf(legsOf(points).map(turnedRound).reverse());
}

/**
 * Moves a place to another position among the places. A leg whose two ends are
 * still neighbours is kept whole. A new one has no shaping, and the options with
 * which its end was reached before.
 */
export function reorderPlaces(points, from, to) {
  const legs = legsOf(points);
  const places = placeIndexesOf(points).map((index) => points[index]);
  const order = [...places.keys()].filter((place) => place !== from);
  order.splice(to, 0, from);
  const legBetween = (a, b) => {
    if (b === a + 1) return legs[a];
    if (b === a - 1) return turnedRound(legs[b]);
    return newLeg(places[a], places[b], legs[Math.max(0, b - 1)].options);
  };
  return pointsOf(order.slice(1).map((b, i) => legBetween(order[i], b)));
}
