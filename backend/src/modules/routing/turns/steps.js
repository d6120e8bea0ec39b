import { metersBetween } from "#rules";
import { matchSteps } from "../line/matching.js";
import { isSameNode } from "./junctions.js";

/**
 * The road from one point of a line to the next.
 *
 * @typedef {object} Step
 * @property {?import("../../../region/roadTable.js").Way} way Null where the region has none.
 * @property {import("#rules").Position} start As the region's map has it.
 */

const STEPS_AT_ONCE = 250;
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

/**
 * Finds the roads under a stored line, a little at a time, so that other requests get their turn.
 *
 * @returns {Promise<Step[]>}
 */
export async function stepsUnder(line, roads, inTurn) {
  const steps = [];
  const matches = matchSteps(line, roads);
  function readOn() {
    const end = Math.min(steps.length + STEPS_AT_ONCE, line.length - 1);
    for (let i = steps.length; i < end; i++) {
      const match = matches.next().value;
      steps.push({ way: match.way, start: onMap(line[i], match) });
    }
  }
  while (steps.length < line.length - 1) await inTurn(readOn);
  return steps;
}

/** @returns {Step[]} Of a segment, which knows its own roads. */
export function stepsOf({ line, ways }) {
  const steps = line.slice(0, -1).map((start) => ({ way: null, start }));
  for (const { way, from, to } of ways)
    for (let i = from; i < to; i++) steps[i].way = way;
  return steps;
}
