import { PALETTE } from "#rules";

/**
 * A small picture for MapLibre and the still pictures alike, `size` pixels
 * square. Each shape is an SVG path, whose stroke is painted under its fill.
 *
 * @typedef {{size: number, shapes: {path: string, fill?: string, stroke?: string, width?: number}[]}} MapIcon
 */

const WHITE = PALETTE.ground;

/** @type {Record<string, MapIcon>} */
export const ICONS = {
  // It points east, as MapLibre lays an icon along a line.
  arrow: {
    size: 18,
    shapes: [
      {
        path: "M15 9 4 14.5 6.5 9 4 3.5z",
        fill: PALETTE.deep,
        stroke: WHITE,
        width: 2.6,
      },
    ],
  },
};
