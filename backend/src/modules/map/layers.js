import { FIRST_ZOOM } from "../../region/tiles.js";

const WATER = "#b9dcf2";
const LAND = "#f3f2ec";
const INK = "#334155";
const CASING = "#c3c9d3";

// class, colour, casing, and the width at the first zoom, at 13 and at 18
const ROADS = [
  ["service", "#ffffff", CASING, [0.6, 0.7, 7]],
  ["street", "#ffffff", CASING, [0.6, 1.6, 13]],
  ["minor", "#ffffff", CASING, [0.9, 2.2, 14]],
  ["tertiary", "#ffffff", "#b7bec9", [0.9, 3, 16]],
  ["secondary", "#fdf6d0", "#cfc594", [0.9, 3.6, 18]],
  ["primary", "#fde7a8", "#d8b86a", [0.9, 4.2, 20]],
  ["trunk", "#fbd59a", "#d5a561", [0.9, 4.6, 21]],
  ["motorway", "#f8b988", "#cf8a55", [0.8, 5, 22]],
];

const roadLayer = (id, name, color, widths, extra) => ({
  id,
  type: "line",
  source: "roads",
  classes: [name],
  minZoom: FIRST_ZOOM[name],
  color,
  width: [
    [Math.min(FIRST_ZOOM[name], 12), widths[0] + extra * 0.7],
    [13, widths[1] + extra],
    [18, widths[2] + extra * 1.5],
  ],
});

const dashedLayer = (name, color) => ({
  ...roadLayer(name, name, color, [0.9, 1.2, 3], 0),
  dash: [3, 2],
});

const townLayer = (name, size, bold) => ({
  id: name,
  type: "label",
  source: "towns",
  classes: [name],
  minZoom: FIRST_ZOOM[name],
  field: "name",
  color: bold ? "#1e293b" : INK,
  size,
  bold,
  lift: 1.5,
});

/**
 * The base map's look, bottom layer first; later labels win a collision. Both
 * MapLibre's style and the still picture are made from it.
 *
 * `source` is a layer of the vector tiles, and `classes` filters on a feature's
 * `class`. `width` is `[zoom, pixels]` stops, linear between them, and `dash`
 * is in widths. A label shows `field` at a point, or on a line when `placement`
 * is set, with a white halo; of one class, a higher `rank` is placed first.
 * `lift` raises it by that many ems, clear of a route marker on the same spot.
 */
export const BASE_LAYERS = [
  { id: "ground", type: "background", color: LAND },
  { id: "sea", type: "fill", source: "sea", color: WATER },
  { id: "land", type: "fill", source: "land", color: LAND },
  {
    id: "built",
    type: "fill",
    source: "cover",
    classes: ["built"],
    color: "#e8e6e1",
  },
  {
    id: "woods",
    type: "fill",
    source: "cover",
    classes: ["wood"],
    color: "#d4e6c9",
  },
  {
    id: "lakes",
    type: "fill",
    source: "cover",
    classes: ["water"],
    color: WATER,
  },
  {
    id: "rivers",
    type: "line",
    source: "rivers",
    color: WATER,
    width: [
      [9, 0.8],
      [13, 1.8],
      [18, 7],
    ],
  },
  dashedLayer("ferry", "#6ea6cf"),
  dashedLayer("unpaved", "#ad9873"),
  ...ROADS.map(([name, , casing, widths]) =>
    roadLayer(`${name}-casing`, name, casing, widths, 1.3),
  ),
  ...ROADS.map(([name, color, , widths]) =>
    roadLayer(name, name, color, widths, 0),
  ),
  {
    id: "street-names",
    type: "label",
    source: "roads",
    minZoom: 14,
    field: "name",
    placement: "along",
    color: "#5b6573",
    size: 11,
  },
  {
    id: "road-numbers",
    type: "label",
    source: "roads",
    minZoom: 11,
    field: "ref",
    placement: "upright",
    color: "#7c5a17",
    size: 10.5,
    bold: true,
  },
  townLayer("hamlet", 11, false),
  townLayer("suburb", 11, false),
  townLayer("village", 11.5, false),
  townLayer("town", 13, true),
  townLayer("city", 15, true),
];
