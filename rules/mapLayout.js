import { RADIANS } from "./geo.js";
import { fromPixel, toPixel } from "./mapView.js";

/**
 * Something that stands on a map, as a disc or a pill.
 *
 * @typedef {object} Standing
 * @property {number} lat
 * @property {number} lng
 * @property {number} radius In pixels.
 * @property {number} [stretch] How much wider than high it is, on each side.
 * @property {string} [crowd] Where two of one crowd would touch, the later waits for a closer zoom.
 */

const STEP = 4;
const FARTHEST = 120;
const TURNS = [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180];

/** How far apart the edges of two things are: below zero if they overlap. */
export function gapBetween(a, b) {
  const stretch = (a.stretch ?? 0) + (b.stretch ?? 0);
  const across = Math.max(0, Math.abs(a.x - b.x) - stretch);
  return Math.hypot(across, a.y - b.y) - a.radius - b.radius;
}

const touching = (thing, others) =>
  others.find((other) => gapBetween(thing, other) < 0);

/** The nearest free spot, sought first on the side away from what is in the way. */
function stepAside(thing, placed, fits) {
  const inTheWay = touching(thing, placed) ?? thing;
  const away = Math.atan2(thing.y - inTheWay.y, thing.x - inTheWay.x);
  for (let distance = STEP; distance <= FARTHEST; distance += STEP) {
    for (const turn of TURNS) {
      const angle = away + turn * RADIANS;
      const x = thing.x + distance * Math.cos(angle);
      const y = thing.y + distance * Math.sin(angle);
      const moved = { ...thing, x, y };
      if (fits(moved) && !touching(moved, placed)) return moved;
    }
  }
  return thing;
}

/**
 * Stands things on a view so that none hides another. `ranks` are lists of
 * `Standing`s, and a later list gives way to an earlier. Each thing that shows
 * comes back with its pixel, and with the position `shownAt` if it stepped aside.
 */
export function spreadOut(view, ranks, fits = () => true) {
  const placed = [];
  for (const rank of ranks) {
    const waiting = [];
    for (const standing of rank) {
      const thing = { ...standing, ...toPixel(view, standing) };
      const isCrowded = (others) =>
        others.some(
          (other) =>
            other.crowd === thing.crowd && gapBetween(thing, other) < 0,
        );
      if (thing.crowd && (isCrowded(placed) || isCrowded(waiting))) continue;
      (touching(thing, placed) ? waiting : placed).push(thing);
    }
    for (const thing of waiting) {
      const moved = stepAside(thing, placed, fits);
      placed.push({ ...moved, shownAt: fromPixel(view, moved) });
    }
  }
  return placed;
}
