import { PALETTE } from "#rules";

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
  paint: paint ?? {
    "line-color": ["get", "color"],
    "line-width": ["get", "width"],
    "line-opacity": ["get", "opacity"],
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
  strokes("route"),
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
    "symbol-spacing": 130,
    "icon-image": "arrow",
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
