import { metersBetween } from "#rules";
import { matchInTurns } from "../line/matching.js";
import { isSameNode } from "./junctions.js";

/**
 * The road from one point of a line to the next.
 *
 * @typedef {object} Step
 * @property {?import("../../../region/roadTable.js").Way} way Null where the region has none.
 * @property {import("#rules").Position} start As the region's map has it.
 */

/** A newer map may have moved a road's point this far from where a stored line has it. */
const MOVED_METERS = 10;

/** The point of a step's way that stands for the step's start: that start itself, unless the map has changed. */
function onMap(point, { way, near }) {
  const nodesOf = (steps) => steps.flatMap(({ a, b }) => [a, b]);
  if (near.some(({ a, b }) => isSameNode(a, point) || isSameNode(b, point)))
    return point;
  const offOf = (node) => metersBetween(node, point);
  const [nearest] = nodesOf(near.filter((step) => step.way.id === way?.id))
    .filter((node) => offOf(node) < MOVED_METERS)
    .sort((a, b) => offOf(a) - offOf(b));
  return nearest ?? point;
}

/** @returns {Promise<Step[]>} Of a stored line, by its shape. */
export const stepsUnder = (line, roads, inTurn) =>
  matchInTurns(line, { roads, inTurn }, (match, i) => ({
    way: match.way,
    start: onMap(line[i], match),
  }));

/** @returns {Step[]} Of a segment, which knows its own roads. */
export function stepsOf({ line, ways }) {
  const steps = line.slice(0, -1).map((start) => ({ way: null, start }));
  for (const { way, from, to } of ways)
    for (let i = from; i < to; i++) steps[i].way = way;
  return steps;
}
