import { BEND_COLORS, PALETTE } from "#rules";
import {
  FIRST_ZOOM,
  NUMBERED_FROM_ZOOM,
  bendClassOf,
} from "../../region/tiles.js";
import { LANDMARK_COLORS } from "./icons.js";

/**
 * One entry of the base map's look.
 *
 * @typedef {object} BaseLayer
 * @property {string} id
 * @property {"background" | "fill" | "glow" | "line" | "label"} type
 * @property {string} [source] A layer of the vector tiles.
 * @property {string[]} [classes] Only the features with one of these as their `class`.
 * @property {number} [minZoom]
 * @property {string} color
 * @property {string} [stillColor] A line's colour in a still picture, where nobody is choosing a road.
 * @property {number[][]} [width] A line's `[zoom, pixels]` stops, linear between them.
 * @property {number[][]} [opacity] The same for a glow, which is a soft disc of a point's `radius`.
 * @property {number[]} [dash] In widths.
 * @property {string} [field] What a label says, with a white halo. Of one class, a higher `rank` is placed first.
 * @property {number} [size]
 * @property {boolean} [bold]
 * @property {"along" | "upright"} [placement] For a label on a line.
 * @property {string} [icon] For a label at a point, which stands on whichever side of it is free.
 * @property {number} [namedFrom] The icon stands alone until this zoom, and where its label finds no room.
 * @property {string} [kind] What it is to a plan, as a search would say. It makes the label tappable.
 */

/** The share of a glow's radius over which it fades. */
export const GLOW_BLUR = 0.75;

const WATER = "#b9dcf2";
const LAND = "#f4f3ec";

const QUIET_BEND_COLORS = ["#f0d0d6", "#eab4c4", "#e096b2"];

const COVER = {
  grass: "#e6ecd5",
  moor: "#e9e2cc",
  rock: "#e3e1de",
  ice: "#f4f9fc",
  sand: "#f6eed2",
  built: "#e6e4e4",
  wood: "#d3e4c6",
  water: WATER,
};

const ROAD_ZOOMS = [6, 9, 11, 13, 18];

// Class, colour, casing, and at each of those zooms the width inside the casing
// and with it. From afar a lane is its casing alone: white would not show.
// prettier-ignore
const ROADS = [
  ["service",   "#ffffff", "#c6c8cb", [0, 0, 0, 0.6, 7],        [0, 0, 0, 1.5, 9]],
  ["street",    "#ffffff", "#c2c5ca", [0, 0, 0.4, 1.6, 13],     [0, 0, 1.2, 2.8, 15]],
  ["minor",     "#ffffff", "#a3a5a8", [0, 0, 0.7, 2.2, 14],     [0, 0.7, 1.8, 3.5, 16]],
  ["tertiary",  "#ffffff", "#96999e", [0, 0, 1.5, 3.2, 16],     [0.3, 1, 2.8, 4.5, 18]],
  ["secondary", "#fffbe0", "#9d977d", [0, 0.6, 2, 3.8, 18],     [0.5, 1.8, 3.3, 5.2, 20]],
  ["primary",   "#fdefb4", "#a8975f", [0.3, 1.4, 2.7, 4.4, 20], [1.3, 2.6, 4, 5.8, 22]],
  ["trunk",     "#fbe397", "#a78e48", [0.7, 1.8, 3.1, 4.8, 21], [1.7, 3, 4.4, 6.2, 23]],
  ["motorway",  "#d5cebd", "#8d846c", [1, 2.1, 3.3, 5, 22],     [2, 3.3, 4.6, 6.4, 24]],
];

const stopsOf = (widths) => ROAD_ZOOMS.map((zoom, i) => [zoom, widths[i]]);

const roadLayer = (id, name, color, widths) => ({
  id,
  type: "line",
  source: "roads",
  classes: [name],
  minZoom: FIRST_ZOOM[name],
  color,
  width: stopsOf(widths),
});

const dashedLayer = (name, color) => ({
  ...roadLayer(name, name, color, [0.8, 0.8, 0.9, 1.1, 3]),
  dash: [3, 2],
});

/** From afar it is the road's own colour, and close up a stripe down its middle. */
const bendLayers = (isMain, widths) =>
  BEND_COLORS.map((color, i) => ({
    id: `bends ${bendClassOf(isMain, i + 1)}`,
    type: "line",
    source: "bends",
    classes: [bendClassOf(isMain, i + 1)],
    color,
    stillColor: QUIET_BEND_COLORS[i],
    width: stopsOf(widths),
  }));

const pointLabel = (source, name, look) => ({
  id: name,
  type: "label",
  source,
  classes: [name],
  minZoom: FIRST_ZOOM[name],
  kind: name,
  ...look,
});

const townLayer = (name, size, icon) =>
  pointLabel("towns", name, {
    field: "name",
    color: icon === "town" ? PALETTE.slate : "#414c5e",
    size,
    bold: icon === "town",
    icon,
  });

const landmarkLayer = (name, look) =>
  pointLabel("landmarks", name, {
    field: "label",
    color: LANDMARK_COLORS[name],
    size: 10.5,
    icon: name,
    ...look,
  });

/**
 * The base map's look, bottom layer first; later labels win a collision. Both
 * MapLibre's style and the still pictures are made from it.
 *
 * @type {BaseLayer[]}
 */
export const BASE_LAYERS = [
  { id: "ground", type: "background", color: LAND },
  { id: "sea", type: "fill", source: "sea", color: WATER },
  { id: "land", type: "fill", source: "land", color: LAND },
  {
    id: "hills",
    type: "glow",
    source: "hills",
    color: "#e8e1ca",
    opacity: [
      [12.5, 0.6],
      [14, 0],
    ],
  },
  ...Object.entries(COVER).map(([name, color]) => ({
    id: name,
    type: "fill",
    source: "cover",
    classes: [name],
    color,
  })),
  {
    id: "rivers",
    type: "line",
    source: "rivers",
    color: WATER,
    width: stopsOf([0.5, 0.8, 1.3, 1.8, 7]),
  },
  dashedLayer("ferry", "#86b5d8"),
  dashedLayer("unpaved", "#ad9873"),
  {
    ...roadLayer("tunnel", "tunnel", "#9b9da1", [0.6, 1.2, 1.8, 2.4, 7]),
    dash: [1.5, 1.2],
  },
  ...ROADS.map(([name, , casing, , widths]) =>
    roadLayer(`${name}-casing`, name, casing, widths),
  ),
  ...ROADS.map(([name, color, , widths]) =>
    roadLayer(name, name, color, widths),
  ),
  ...bendLayers(false, [0.5, 1.2, 1.8, 2.4, 4]),
  ...bendLayers(true, [1, 2, 2.8, 3.6, 6]),
  {
    id: "road-numbers",
    type: "label",
    source: "roads",
    minZoom: NUMBERED_FROM_ZOOM,
    field: "ref",
    placement: "upright",
    color: "#665c3c",
    size: 10,
    bold: true,
  },
  {
    id: "street-names",
    type: "label",
    source: "roads",
    minZoom: 14,
    field: "name",
    placement: "along",
    color: PALETTE.muted,
    size: 11,
  },
  landmarkLayer("parking", { minZoom: 13.5, namedFrom: 16 }),
  townLayer("suburb", 11),
  townLayer("hamlet", 10.5, "village"),
  landmarkLayer("cafe", { namedFrom: 14 }),
  landmarkLayer("viewpoint", { namedFrom: 13 }),
  landmarkLayer("peak", { kind: "sight" }),
  landmarkLayer("fuel", { namedFrom: 14 }),
  townLayer("village", 11.5, "village"),
  landmarkLayer("pass", { size: 11, namedFrom: 9 }),
  townLayer("town", 13, "town"),
  townLayer("city", 15, "town"),
];
