import { fromPixel, toPixel } from "#rules";
import { choiceShapeOf } from "./ChoiceBadge";
import { CREDIT_HEIGHT } from "./canvasLook";

// The camera's sums, for both twins. A box is `{left, top, right, bottom}` in pixels.

/** Room for a marker around a framed route. */
const MARGIN = 32;
/** At the sides, a marker's name needs room too. */
const SIDE_MARGIN = 42;
const PILL_MARGIN = 4;
const CONTROLS_MARGIN = 76;
/** A map with controls has a scale above its credit. */
const SCALE_HEIGHT = 28;
/** Margins give way before a route is squeezed into less than this. */
const LEAST_ROOM = 48;

/** The part of a view inside some insets or padding. */
export const boxInside = ({ width, height }, { top, bottom, left, right }) => ({
  left,
  top,
  right: width - right,
  bottom: height - bottom,
});

/** The padding around a framed route, or null when the map is all covered. */
export function framePadding(size, { insets, controls, choices }) {
  const open = boxInside(size, insets);
  const fit = (room, before, after) => {
    const share = Math.min(1, (room - LEAST_ROOM) / (before + after));
    return share > 0 ? [before * share, after * share] : null;
  };
  const notes = CREDIT_HEIGHT + (controls ? SCALE_HEIGHT : 0);
  const foot = Math.max(insets.buttons, notes) + MARGIN;
  const pills = choices.map(choiceShapeOf);
  const side = Math.max(
    SIDE_MARGIN,
    ...pills.map(({ radius, stretch }) => radius + stretch + PILL_MARGIN),
  );
  const down = fit(open.bottom - open.top, insets.topButtons + MARGIN, foot);
  const across = fit(
    open.right - open.left,
    side,
    Math.max(side, controls ? CONTROLS_MARGIN : 0),
  );
  if (!down || !across) return null;
  return {
    top: insets.top + down[0],
    bottom: insets.bottom + down[1],
    left: insets.left + across[0],
    right: insets.right + across[1],
  };
}

export function boxOfBounds(view, [west, south, east, north]) {
  const { x: left, y: top } = toPixel(view, { lat: north, lng: west });
  const { x: right, y: bottom } = toPixel(view, { lat: south, lng: east });
  return { left, top, right, bottom };
}

export const holds = (outer, inner) =>
  inner.left >= outer.left &&
  inner.right <= outer.right &&
  inner.top >= outer.top &&
  inner.bottom <= outer.bottom;

const middleOf = ({ left, top, right, bottom }) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const clamp = (value, least, most) =>
  Math.max(least, Math.min(most, value));

/** The view, `scale` times closer, in which what is now at the pixel `from` lies at `to`. */
function moved(view, scale, from, to) {
  const center = fromPixel(view, {
    x: from.x + (view.width / 2 - to.x) / scale,
    y: from.y + (view.height / 2 - to.y) / scale,
  });
  return { ...view, center, worldPixels: view.worldPixels * scale };
}

/** Zooms about the middle of what is not covered. */
export function zoomed(view, insets, steps) {
  const middle = middleOf(boxInside(view, insets));
  return moved(view, 2 ** steps, middle, middle);
}

/** The least move that brings a box of the view into `room`. It never zooms in. */
export function revealing(view, box, room) {
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  const scale = Math.min(
    1,
    (room.right - room.left) / width,
    (room.bottom - room.top) / height,
  );
  const [halfWidth, halfHeight] = [(scale * width) / 2, (scale * height) / 2];
  const from = middleOf(box);
  return moved(view, scale, from, {
    x: clamp(from.x, room.left + halfWidth, room.right - halfWidth),
    y: clamp(from.y, room.top + halfHeight, room.bottom - halfHeight),
  });
}
