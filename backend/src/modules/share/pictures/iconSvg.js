import { ICONS } from "../../map/services.js";

const shapeSvg = ({ path, fill, stroke, width }) =>
  (stroke
    ? `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linejoin="round" stroke-linecap="round"/>`
    : "") + (fill ? `<path d="${path}" fill="${fill}"/>` : "");

/** A picture is smaller than a live map. */
export const PICTURE_SCALE = 0.8;

export const iconSizeOf = (name) => ICONS[name].size * PICTURE_SCALE;

/** One of the map's icons, centred on a pixel and turned clockwise. */
export default function iconSvg(name, { x, y }, degrees = 0) {
  const { size, shapes } = ICONS[name];
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${PICTURE_SCALE}) translate(${-size / 2} ${-size / 2})`;
  return `<g transform="${transform}">${shapes.map(shapeSvg).join("")}</g>`;
}
