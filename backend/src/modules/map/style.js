import { MAP_CREDIT } from "#rules";
import { MAX_TILE_ZOOM } from "../../region/tiles.js";
import { ICONS } from "./icons.js";
import { BASE_LAYERS, GLOW_BLUR } from "./layers.js";
import {
  ROUTE_ARROWS,
  ROUTE_LINES,
  ROUTE_POSTS,
  ROUTE_SOURCES,
  routeLabelsIn,
} from "./routeLayers.js";

// With no glyph server, MapLibre draws labels in the browser's own fonts.
const fontOf = (bold) => [
  bold ? "Helvetica Neue Bold" : "Helvetica Neue",
  "Roboto",
  "Arial",
];

const PLACEMENTS = {
  along: { "symbol-placement": "line" },
  upright: {
    "symbol-placement": "line",
    "symbol-spacing": 320,
    "text-rotation-alignment": "viewport",
    "text-max-angle": 180,
  },
};

const byZoom = (stops) => [
  "interpolate",
  ["linear"],
  ["zoom"],
  ...stops.flat(),
];

function pointLayoutOf({ field, size, icon, namedFrom }) {
  const ranked = { "symbol-sort-key": ["-", ["get", "rank"]] };
  if (!icon) return ranked;
  return {
    ...ranked,
    "icon-image": icon,
    "icon-padding": namedFrom ? 3 : 0,
    "text-variable-anchor": ["left", "right", "bottom", "top"],
    "text-radial-offset": (ICONS[icon].size / 2 + 2) / size,
    "text-justify": "auto",
    "text-line-height": 1.1,
    ...(namedFrom && {
      "text-optional": true,
      "text-field": ["step", ["zoom"], "", namedFrom, ["get", field]],
    }),
  };
}

const DRAWERS = {
  background: ({ color }) => ({ paint: { "background-color": color } }),
  fill: ({ color }) => ({ paint: { "fill-color": color } }),
  glow: ({ color, opacity }) => ({
    type: "circle",
    paint: {
      "circle-color": color,
      "circle-blur": GLOW_BLUR,
      "circle-opacity": byZoom(opacity),
      // The tiles give the radius in pixels at the deepest zoom.
      "circle-radius": [
        "interpolate",
        ["exponential", 2],
        ["zoom"],
        0,
        ["/", ["get", "radius"], 2 ** MAX_TILE_ZOOM],
        MAX_TILE_ZOOM,
        ["get", "radius"],
      ],
    },
  }),
  line: ({ color, width, dash }) => ({
    layout: { "line-join": "round", "line-cap": dash ? "butt" : "round" },
    paint: {
      "line-color": color,
      "line-width": byZoom(width),
      "line-dasharray": dash,
    },
  }),
  label: (layer) => ({
    type: "symbol",
    metadata: layer.kind && {
      kind: layer.kind,
      hasIcon: layer.source === "landmarks",
    },
    layout: {
      "text-field": ["get", layer.field],
      "text-font": fontOf(layer.bold),
      "text-size": layer.size,
      "text-padding": 4,
      ...(PLACEMENTS[layer.placement] ?? pointLayoutOf(layer)),
    },
    paint: {
      "text-color": layer.color,
      "text-halo-color": "#ffffff",
      "text-halo-width": 1.8,
    },
  }),
};

const layerOf = (layer) => ({
  id: layer.id,
  type: layer.type,
  source: layer.source && "region",
  "source-layer": layer.source,
  minzoom: layer.minZoom,
  maxzoom: layer.opacity?.at(-1)[0],
  filter: layer.classes && ["in", ["get", "class"], ["literal", layer.classes]],
  ...DRAWERS[layer.type](layer),
});

/** The route's layers, each under the entry of the layer table that it names. */
const UNDER = {
  "road-numbers": ROUTE_LINES,
  "street-names": [ROUTE_POSTS],
  village: [ROUTE_ARROWS],
};

/** The layer table as a MapLibre style. */
export default function styleOf({ regionId, libraryUrl }) {
  return {
    version: 8,
    metadata: { libraryUrl, icons: ICONS },
    sources: {
      ...ROUTE_SOURCES,
      region: {
        type: "vector",
        tiles: [`/map/tiles/${regionId}/{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
        attribution: MAP_CREDIT,
      },
    },
    layers: [
      ...BASE_LAYERS.flatMap((layer) => [
        ...(UNDER[layer.id] ?? []),
        layerOf(layer),
      ]),
      ...routeLabelsIn(fontOf(true)),
    ],
  };
}
