import { bearingBetween, metersBetween, pointBetween } from "#rules";
import { hasFlag, isMinor } from "./roadTable.js";

/**
 * One of the roads that meet at a junction.
 *
 * @typedef {object} Arm
 * @property {{rank: number, flags: number, label: string}} way
 * @property {number} bearing Away from the junction, as a rider sees it.
 * @property {number} stepBearing Of its first step, by which a line is matched to it.
 * @property {number} stepMeters
 * @property {boolean} isOpen Traffic leaves the junction by it.
 * @property {boolean} givesWay Traffic that comes by it meets a stop or give-way sign.
 */

/**
 * @typedef {object} Junction
 * @property {Arm[]} arms
 * @property {Arm[]} barred Proper roads that a motorcycle may not use, which a rider sees all the same.
 * @property {string} [sign] What the map has at the point itself, such as "mini_roundabout".
 * @property {boolean} [keepsLeft] At a roundabout, that traffic keeps to the left.
 */

/** A road's direction is judged over this much of it, as a rider sees it. */
const SIGHT_METERS = 30;
/** A road that bends less than this is followed without a thought. */
const BEND_DEGREES = 35;
export const CORNER_DEGREES = 45;
/** A road that turns this much seems to end. */
const END_DEGREES = 65;
/** Two roads that turn within this much of each other look equally straight. */
const DOUBT_DEGREES = 20;

/** Degrees from one bearing to another, from -180 to 180. Right is positive. */
export const turnBetween = (from, to) => ((to - from + 900) % 360) - 180;

/** Where a line heads from one of its points, onward (`step` 1) or back (-1). */
export function bearingFrom(line, index, step) {
  let [far, left] = [line[index], SIGHT_METERS];
  for (let i = index + step; line[i] && left > 0; i += step) {
    const meters = metersBetween(far, line[i]);
    far = meters > left ? pointBetween(far, line[i], left / meters) : line[i];
    left -= meters;
  }
  return bearingBetween(line[index], far);
}

/** Degrees turned in coming by one arm and leaving by another. */
export const angleBetween = (from, to) =>
  turnBetween(from.bearing + 180, to.bearing);

export const isOnRing = ({ way }) => hasFlag(way, "roundabout");
export const isSlipRoad = ({ way }) => hasFlag(way, "link");
export const isFerry = ({ way }) => hasFlag(way, "ferry");

export const isRoundabout = ({ arms, sign }) =>
  sign === "mini_roundabout" || arms.some(isOnRing);

export const otherArmsOf = ({ arms, barred = [] }, from, to) =>
  arms.filter((arm) => arm !== from && arm !== to).concat(barred);

/** The other arms that a rider heeds. Drives and tracks count only to one who is on such a way. */
export function otherRoadsOf(junction, from, to) {
  const isOffRoad = isMinor(from.way) || isMinor(to.way);
  return otherArmsOf(junction, from, to).filter(
    ({ way }) => isOffRoad || !isMinor(way),
  );
}

const bendBetween = (from, to) => Math.abs(angleBetween(from, to));

const isSameRoad = (a, b) =>
  (a.way.label || a.way.rank) === (b.way.label || b.way.rank);

/** Whether the rider meets a road that has the right of way. */
function givesWay(from, to, others) {
  if (from.givesWay) return true;
  // A slip road that merges leaves nothing to decide.
  if (isSlipRoad(from) && !others.some(({ isOpen }) => isOpen)) return false;
  const greater = [to, ...others].filter(({ way }) => way.rank < from.way.rank);
  const runsThrough = (arm) =>
    from.isOpen &&
    arm.isOpen &&
    arm.way.rank <= from.way.rank &&
    bendBetween(arm, to) + DOUBT_DEGREES < bendBetween(from, to);
  return (
    greater.length >= 2 || (!isSameRoad(from, to) && others.some(runsThrough))
  );
}

/** Whether a rider could take another arm for the way on. */
function misleads(arm, from, to) {
  const [ours, its] = [bendBetween(from, to), bendBetween(from, arm)];
  const isAsStraight = its < ours + DOUBT_DEGREES;
  const isLesser = arm.way.rank > Math.max(from.way.rank, to.way.rank);
  // A slip road has the class of the road that it leads to, and looks no bigger for it.
  if (isLesser && !(isSlipRoad(to) && !isSlipRoad(from) && its < ours))
    return (
      arm.isOpen &&
      ((ours >= BEND_DEGREES && its < ours - DOUBT_DEGREES) ||
        (ours >= END_DEGREES && isAsStraight))
    );
  if (its < ours) return true;
  if (ours >= CORNER_DEGREES && !isSameRoad(from, to)) return true;
  if (!arm.isOpen || (isSlipRoad(arm) && !isSlipRoad(to))) return false;
  const isOwnRoad = isSameRoad(from, arm) && !isSameRoad(from, to);
  const isMainRoad = Math.max(from.way.rank, arm.way.rank) < to.way.rank;
  return isAsStraight || isOwnRoad || isMainRoad;
}

/**
 * Whether coming by one arm and leaving by another is a turn: a spot where a
 * rider who just carried on would go wrong, or must give way. Twisty routes and
 * loops pay a price for each, a route's character counts them, and the roadbook
 * tells them.
 *
 * @param {Junction} junction
 */
export function isTurn(junction, from, to) {
  if (isOnRing(from)) return false;
  if (isRoundabout(junction)) return true;
  if (isFerry(to)) return !isFerry(from);
  const others = otherRoadsOf(junction, from, to);
  return (
    others.length > 0 &&
    (givesWay(from, to, others) ||
      others.some((arm) => misleads(arm, from, to)))
  );
}
