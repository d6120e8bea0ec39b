import { bearingBetween, metersBetween, pointBetween } from "#rules";
import { hasFlag, isMinor } from "./roadTable.js";

/**
 * One of the roads that meet at a junction.
 *
 * @typedef {object} Arm
 * @property {{rank: number, flags: number, label: string}} way
 * @property {number} bearing Away from the junction.
 * @property {boolean} isOpen It can be ridden away from the junction.
 */

/**
 * @typedef {object} Junction
 * @property {Arm[]} arms
 * @property {string} [sign] What the map has at the point itself, such as "mini_roundabout".
 */

/** A road's direction is judged over this much of it, as a rider sees it. */
const SIGHT_METERS = 30;
const CORNER_DEGREES = 45;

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

/**
 * Whether coming by one arm and leaving by another is a turn: a spot where a
 * rider who just carried on would go wrong, or must give way. Twisty routes and
 * loops pay a price for each.
 *
 * @param {Junction} junction
 */
export function isTurn({ arms, sign }, from, to) {
  if (hasFlag(from.way, "roundabout")) return false;
  if (hasFlag(to.way, "roundabout") || sign === "mini_roundabout") return true;
  const others = arms.filter(
    (arm) => arm !== from && arm !== to && !isMinor(arm.way),
  );
  const angleOf = (arm) =>
    Math.abs(turnBetween(from.bearing + 180, arm.bearing));
  const ranks = [from.way.rank, to.way.rank];
  const peers = others.filter(({ way }) => way.rank <= Math.max(...ranks));
  const greater = others.filter(({ way }) => way.rank < Math.min(...ranks));
  const isSameRoad =
    (from.way.label || from.way.rank) === (to.way.label || to.way.rank);
  return (
    greater.length >= 2 ||
    peers.some((arm) => angleOf(arm) < angleOf(to)) ||
    (peers.length > 0 && !isSameRoad && angleOf(to) >= CORNER_DEGREES)
  );
}
