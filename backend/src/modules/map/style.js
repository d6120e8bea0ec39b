import { MAP_CREDIT } from "#rules";
import { MAX_TILE_ZOOM } from "../../region/tiles.js";
import { ICONS } from "./icons.js";
import { BASE_LAYERS } from "./layers.js";
import {
  ROUTE_ARROWS,
  ROUTE_LINES,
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
    "symbol-spacing": 400,
    "text-rotation-alignment": "viewport",
    "text-max-angle": 180,
  },
};

const DRAWERS = {
  background: ({ color }) => ({ paint: { "background-color": color } }),
  fill: ({ color }) => ({ paint: { "fill-color": color } }),
  line: ({ color, width, dash }) => ({
    layout: { "line-join": "round", "line-cap": dash ? "butt" : "round" },
    paint: {
      "line-color": color,
      "line-width": ["interpolate", ["linear"], ["zoom"], ...width.flat()],
      "line-dasharray": dash,
    },
  }),
  label: ({ field, color, size, bold, placement, lift = 0 }) => ({
    type: "symbol",
    layout: {
      "text-field": ["get", field],
      "text-font": fontOf(bold),
      "text-size": size,
      "text-padding": 6,
      "text-offset": [0, -lift],
      ...(PLACEMENTS[placement] ?? {
        "symbol-sort-key": ["-", ["get", "rank"]],
      }),
    },
    paint: {
      "text-color": color,
      "text-halo-color": "#ffffff",
      "text-halo-width": 1.4,
    },
  }),
};

const layerOf = (layer) => ({
  id: layer.id,
  type: layer.type,
  source: layer.source && "region",
  "source-layer": layer.source,
  metadata: layer.source === "towns" ? { kind: layer.id } : undefined,
  minzoom: layer.minZoom,
  filter: layer.classes && ["in", ["get", "class"], ["literal", layer.classes]],
  ...DRAWERS[layer.type](layer),
});

const isLabel = ({ type }) => type === "label";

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
      ...BASE_LAYERS.filter((layer) => !isLabel(layer)).map(layerOf),
      ...ROUTE_LINES,
      ROUTE_ARROWS,
      ...BASE_LAYERS.filter(isLabel).map(layerOf),
      ...routeLabelsIn(fontOf(true)),
    ],
  };
}
