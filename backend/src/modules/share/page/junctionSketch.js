import { RADIANS } from "#rules";
import { turnBetween } from "../../../region/turns.js";
import { markup } from "../../../utils/markup.js";

// As in a rally's roadbook: the rider comes in at the foot, and leaves by the arrow.

const BOX = 48;
const ARM = 20;
const MINOR_ARM = 13;
const ARROW_SHAFT = 16;
const BETWEEN_NODES = 16;
const RING = 8;
const BAR = 4;
/** Roads are drawn at least this far apart, so that each can be seen. */
const APART_DEGREES = 46;
/** Like junctions then have the same markup, which compresses well. */
const ROUNDED_DEGREES = 10;

/** The arrowhead that all of a page's sketches share. */
export const SKETCH_PARTS = markup`<svg class="sketch-parts" aria-hidden="true"><marker id="arrowhead" orient="auto" markerUnits="userSpaceOnUse" overflow="visible"><path d="M-1-6.5 8.5 0-1 6.5z"/></marker></svg>`;

/** The point some way from another, at an angle from straight up. */
const moved = ([x, y], angle, length) => [
  Math.round(x + length * Math.sin(angle * RADIANS)),
  Math.round(y - length * Math.cos(angle * RADIANS)),
];

/** Angles from straight on, in the same order round the junction, but clear of each other and of the way in. */
export function spreadOut(angles) {
  const gap = Math.min(APART_DEGREES, 360 / (angles.length + 1));
  const order = [...angles.keys()].sort((a, b) => angles[a] - angles[b]);
  function pushed(indexes, side) {
    const results = [];
    let last = -180;
    indexes.forEach((index, i) => {
      const most = 180 - gap * (indexes.length - i);
      last = Math.min(most, Math.max(side * angles[index], last + gap));
      results[index] = side * last;
    });
    return results;
  }
  const [rightward, leftward] = [
    pushed(order, 1),
    pushed(order.toReversed(), -1),
  ];
  return angles.map((_, i) => (rightward[i] + leftward[i]) / 2);
}

/** A node's angles as they are drawn, for a rider who comes to it on a heading. */
function drawnNodeOf({ angle, arms }, heading) {
  const [own, ...others] = spreadOut(
    [{ angle }, ...arms].map((arm) => turnBetween(heading, arm.angle)),
  ).map(
    (each) => heading + ROUNDED_DEGREES * Math.round(each / ROUNDED_DEGREES),
  );
  return {
    angle: own,
    arms: arms.map(({ kind }, i) => ({ kind, angle: others[i] })),
  };
}

function armPathOf({ kind, angle }, centre, from = 0) {
  const length = kind === "minor" ? MINOR_ARM + from / 2 : ARM;
  const end = moved(centre, angle, length);
  const bar =
    kind === "barred"
      ? `M${moved(end, angle - 90, BAR)} ${moved(end, angle + 90, BAR)}`
      : "";
  return { kind, end, path: `M${moved(centre, angle, from)} ${end}${bar}` };
}

function junctionDrawing(nodes) {
  const course = [[0, ARM]];
  const arms = [];
  let [at, heading] = [[0, 0], 0];
  nodes.forEach((node, i) => {
    if (i > 0) at = moved(at, heading, BETWEEN_NODES);
    const drawn = drawnNodeOf(node, heading);
    course.push(at);
    arms.push(...drawn.arms.map((arm) => armPathOf(arm, at)));
    heading = drawn.angle;
  });
  return {
    arms,
    course: `M${[...course, moved(at, heading, ARROW_SHAFT)].join(" ")}`,
    reach: [...course, moved(at, heading, ARM)],
  };
}

function roundaboutDrawing([node], circle) {
  const side = circle === "clockwise" ? 1 : -1;
  // The way back lies on the far side of the way in.
  const isWayBack = Math.abs(node.angle) === 180;
  const { angle, arms } = drawnNodeOf(
    isWayBack ? { ...node, angle: 179 * side } : node,
    0,
  );
  const centre = [0, 0];
  const arc = `A${RING},${RING} 0 ${Number(side * angle > 0)} ${Number(side > 0)}`;
  return {
    arms: arms.map((arm) => armPathOf(arm, centre, RING)),
    course: `M0,${ARM}V${RING}${arc} ${moved(centre, angle, RING)}L${moved(centre, angle, ARROW_SHAFT)}`,
    reach: [[0, ARM], [-RING, -RING], [RING, RING], moved(centre, angle, ARM)],
  };
}

/** A square round some points, with room for strokes and the arrow's tip. */
function viewBoxOf(points) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const sizeOf = (values) => Math.max(...values) - Math.min(...values);
  const side = BOX + Math.max(0, Math.max(sizeOf(xs), sizeOf(ys)) - 2 * ARM);
  const startOf = (values) =>
    Math.round(Math.min(...values) - (side - sizeOf(values)) / 2);
  return `${startOf(xs)} ${startOf(ys)} ${side} ${side}`;
}

/** Draws a cue's sketch, on a page that has `SKETCH_PARTS`. @param {import("#rules").Sketch} sketch */
export default function junctionSketch({ nodes, circle }) {
  const { arms, course, reach } = circle
    ? roundaboutDrawing(nodes, circle)
    : junctionDrawing(nodes);
  const roads = [...new Set(arms.map(({ kind }) => kind))].map((kind) => {
    const paths = arms
      .filter((arm) => arm.kind === kind)
      .map(({ path }) => path);
    return markup`<path class="${kind}" d="${paths.sort()}"/>`;
  });
  const viewBox = viewBoxOf([...reach, ...arms.map(({ end }) => end)]);
  return markup`<svg class="sketch" aria-hidden="true" viewBox="${viewBox}">${roads}${circle && markup`<circle r="${RING}"/>`}<path class="course" d="${course}"/></svg>`;
}
