export const LINE_WIDTH = 5;
export const CASING_WIDTH = 9;
export const DIMMED_OPACITY = 0.35;
export const NO_INSETS = { top: 0, bottom: 0 };

/** Room for a marker and the credit around a framed route. */
const MARGIN = 32;

export const framePadding = ({ top, bottom, buttons = 0 }) => ({
  top: top + MARGIN,
  bottom: bottom + buttons + MARGIN,
  left: MARGIN,
  right: MARGIN,
});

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
