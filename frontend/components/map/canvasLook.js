export const DIMMED_OPACITY = 0.35;
export const CREDIT_HEIGHT = 20;
export const NO_INSETS = { top: 0, bottom: 0 };

/** Room for a marker around a framed route. */
const MARGIN = 32;
/** At the sides, a marker's name needs room too. */
const SIDE_MARGIN = 42;

export const framePadding = ({ top, bottom, buttons = 0 }) => ({
  top: top + MARGIN,
  bottom: bottom + Math.max(buttons, CREDIT_HEIGHT) + MARGIN,
  left: SIDE_MARGIN,
  right: SIDE_MARGIN,
});

/** How far to lift the map so that a marker at `y` clears what covers the foot. */
export const liftFor = (y, height, insets) =>
  y > height ? 0 : Math.max(0, y - height + framePadding(insets).bottom);

/** The bounds to keep in view: by default the drawing's, or else the region's. */
export const frameOf = ({ frame, drawing, region }) =>
  frame === undefined ? (drawing.bounds ?? region?.bounds ?? null) : frame;

const ROLES = {
  start: "Start",
  loop: "Start and finish",
  finish: "Destination",
  shaping: "Shaping point",
};

export const roleOf = ({ kind, label }) => ROLES[kind] ?? `Stop ${label}`;

/** "Stop 2: Peel", for screen readers. */
export function describeMarker(marker) {
  const { name, faulty } = marker;
  return `${roleOf(marker)}${name ? `: ${name}` : ""}${faulty ? ", can't be reached" : ""}`;
}
