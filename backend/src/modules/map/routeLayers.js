import { AVOIDED_DASH, PALETTE } from "#rules";

// The style's layers for a route. Their sources start empty, and a page fills
// them from rules/mapSources.js.

const emptySource = (options) => ({
  type: "geojson",
  data: { type: "FeatureCollection", features: [] },
  ...options,
});

export const ROUTE_SOURCES = {
  route: emptySource(),
  // Smoothed, so that an arrow points the way that the line is seen to go.
  "route-course": emptySource({ tolerance: 2 }),
  "route-leaders": emptySource(),
  "route-pull": emptySource(),
  "route-pins": emptySource(),
  fence: emptySource(),
};

const strokes = (source, paint) => ({
  id: source,
  source,
  type: "line",
  layout: { "line-cap": "round", "line-join": "round" },
  paint: {
    "line-color": ["get", "color"],
    "line-width": ["get", "width"],
    "line-opacity": ["get", "opacity"],
    ...paint,
  },
});

/** A clear image that holds its ground against every label. */
const room = (id, source) => ({
  id,
  source,
  type: "symbol",
  layout: {
    "icon-image": ["get", "room"],
    "icon-allow-overlap": true,
    "icon-padding": 0,
  },
});

/** These go under the base map's labels, so that the line never hides where it goes. */
export const ROUTE_LINES = [
  { ...strokes("route"), filter: ["!=", ["get", "kind"], "avoided"] },
  {
    ...strokes("route", { "line-dasharray": AVOIDED_DASH }),
    id: "route-avoided",
    filter: ["==", ["get", "kind"], "avoided"],
  },
  strokes("route-leaders"),
  strokes("route-pull", {
    "line-color": PALETTE.primary,
    "line-width": 2.5,
    "line-dasharray": [0.1, 2.2],
  }),
];

export const ROUTE_ARROWS = {
  id: "route-arrows",
  source: "route-course",
  type: "symbol",
  layout: {
    "symbol-placement": "line",
    "symbol-spacing": 110,
    "icon-image": "arrow",
    "icon-padding": 0,
  },
};

/** Unseen posts along the line, which keep the labels under them in the style off it. */
export const ROUTE_POSTS = {
  id: "route-posts",
  source: "route-course",
  type: "symbol",
  layout: {
    "symbol-placement": "line",
    "symbol-spacing": 14,
    "icon-image": "room 4 4",
    "icon-allow-overlap": true,
    "icon-padding": 0,
  },
};

/** These go on top, where labels are placed first. A pin's title takes whichever side is free. */
export const routeLabelsIn = (font) => [
  {
    id: "route-titles",
    source: "route-pins",
    type: "symbol",
    layout: {
      "text-field": ["get", "title"],
      "text-font": font,
      "text-size": 12.5,
      "text-max-width": 11,
      "text-padding": 1,
      "text-justify": "auto",
      "text-variable-anchor": ["top", "bottom", "left", "right"],
      "text-radial-offset": 1.5,
    },
    paint: {
      "text-color": PALETTE.slate,
      "text-halo-color": PALETTE.ground,
      "text-halo-width": 2,
    },
  },
  room("route-rooms", "route-pins"),
  room("fence", "fence"),
];
