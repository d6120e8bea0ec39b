import { hasFlag } from "../../../region/roadTable.js";
import { bearingFrom } from "../../../region/turns.js";

/** A stored line is rounded to about a metre. */
const SAME_NODE_DEGREES = 0.000008;

export const isSameNode = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_NODE_DEGREES &&
  Math.abs(a.lng - b.lng) < SAME_NODE_DEGREES;

/** The arms that some ways have at any point, junction or not, as `{way, bearing, isOpen}`. */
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
