import { PALETTE } from "#rules";

/**
 * A small picture for MapLibre and the still pictures alike, `size` pixels
 * square. Each shape is an SVG path, whose stroke is painted under its fill.
 *
 * @typedef {{size: number, shapes: {path: string, fill?: string, stroke?: string, width?: number}[]}} MapIcon
 */

const WHITE = PALETTE.ground;

/** Each landmark's icon and label. None is as strong as the route's blue. */
export const LANDMARK_COLORS = {
  pass: "#6b3f2a",
  peak: "#75624b",
  viewpoint: "#39704f",
  fuel: "#4a5a72",
  cafe: "#8a5a2b",
  parking: "#5d7391",
};

const circle = (middle, radius) =>
  `M${middle - radius} ${middle}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const dot = (radius, fill) => ({
  size: 8,
  shapes: [{ path: circle(4, radius), fill, stroke: WHITE, width: 2 }],
});

/** A sign in a landmark's colour on a white disc: `solid` is filled, and `lines` are stroked. */
function sign(name, { solid, lines }) {
  const color = LANDMARK_COLORS[name];
  const shapes = [
    { path: circle(9, 8), fill: WHITE, stroke: `${color}80`, width: 1.6 },
    solid && { path: solid, fill: color },
    lines && { path: lines, stroke: color, width: 1.2 },
  ];
  return { size: 18, shapes: shapes.filter(Boolean) };
}

/** @type {Record<string, MapIcon>} */
export const ICONS = {
  town: dot(2.8, PALETTE.slate),
  village: dot(1.9, PALETTE.muted),
  peak: {
    size: 12,
    shapes: [
      {
        path: "M6 2 10.5 9.5h-9z",
        fill: LANDMARK_COLORS.peak,
        stroke: WHITE,
        width: 2,
      },
    ],
  },
  // A saddle between two summits.
  pass: sign("pass", { solid: "M3.2 12 6 5.6 9 9.6l3-4 2.8 6.4z" }),
  viewpoint: sign("viewpoint", {
    solid: circle(9, 1.8),
    lines: "M3.4 9Q9 2.4 14.6 9Q9 15.6 3.4 9z",
  }),
  fuel: sign("fuel", {
    solid: "M5.2 4.4h5.4v9.2H5.2zM6.4 5.6v2.6h3V5.6z",
    lines: "M10.6 9.4h.9v2.2a.95.95 0 0 0 1.9 0V7.2L12.2 6",
  }),
  cafe: sign("cafe", {
    solid: "M4.8 5.6h6.8v3.2a2.6 2.6 0 0 1-2.6 2.6H7.4a2.6 2.6 0 0 1-2.6-2.6z",
    lines: "M11.6 6.4h.6a1.4 1.4 0 0 1 0 2.8h-.8M5 12.8h7",
  }),
  parking: {
    size: 14,
    shapes: [
      { path: "M2 2h10v10H2z", fill: "#93a5bd", stroke: "#93a5bd", width: 2 },
      {
        path: "M5.3 10.4V3.8h2.2a1.95 1.95 0 0 1 0 3.9H5.3",
        stroke: WHITE,
        width: 1.4,
      },
    ],
  },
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
