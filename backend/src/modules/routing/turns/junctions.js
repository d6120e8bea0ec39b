import { bearingBetween, metersBetween } from "#rules";
import { hasFlag } from "../../../region/roadTable.js";

/**
 * One of the roads that leave a point.
 *
 * @typedef {object} Arm
 * @property {import("../../../region/roadTable.js").Way} way
 * @property {number} bearing
 * @property {boolean} isOpen It can be ridden away from the point.
 */

/** A stored line is rounded to about a metre. */
const SAME_NODE_DEGREES = 0.000008;
/** A road's direction is judged over this much of it, as a rider sees it. */
const SIGHT_METERS = 20;

export const isSameNode = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_NODE_DEGREES &&
  Math.abs(a.lng - b.lng) < SAME_NODE_DEGREES;

/** Degrees from one bearing to another, from -180 to 180. Right is positive. */
export const turnBetween = (from, to) => ((to - from + 540) % 360) - 180;

/** Where a line heads from one of its points, onward (`step` 1) or back (-1). */
export function bearingFrom(line, index, step) {
  let far = index + step;
  while (
    line[far + step] &&
    metersBetween(line[index], line[far]) < SIGHT_METERS
  )
    far += step;
  return bearingBetween(line[index], line[far]);
}

/** The arms that some ways have at a point. @returns {Arm[]} */
export function armsAt(point, ways) {
  const arms = [];
  for (const way of ways) {
    way.line.forEach((node, index) => {
      if (!isSameNode(node, point)) return;
      for (const step of [1, -1]) {
        const next = way.line[index + step];
        if (!next || isSameNode(next, point)) continue;
        arms.push({
          way,
          bearing: bearingFrom(way.line, index, step),
          isOpen: hasFlag(way, step > 0 ? "forward" : "backward"),
        });
      }
    });
  }
  return arms;
}
