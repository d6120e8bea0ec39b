/** A rectangle in pixels, by its centre. */
export const boxAt = ({ x, y }, width, height = width) => ({
  x,
  y,
  width,
  height,
});

export const overlaps = (a, b, gap = 0) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;

export const isClear = (box, taken, gap) =>
  !taken.some((other) => overlaps(box, other, gap));

export const isInside = (box, { width, height }, margin = 3) =>
  Math.abs(box.x - width / 2) + box.width / 2 + margin <= width / 2 &&
  Math.abs(box.y - height / 2) + box.height / 2 + margin <= height / 2;
