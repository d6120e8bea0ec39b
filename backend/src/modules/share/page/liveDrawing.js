import { PALETTE, drawingOf } from "#rules";
import { routeOf } from "../pictures/subjects.js";

const position = ({ lat, lng }) => [lng, lat];

const sourceOf = (items, toFeature) => ({
  type: "geojson",
  data: {
    type: "FeatureCollection",
    features: items.map((item) => ({ type: "Feature", ...toFeature(item) })),
  },
});

const lineFeature = ({ line, color, width }) => ({
  properties: { color, width },
  geometry: { type: "LineString", coordinates: line.map(position) },
});

const markerFeature = (marker) => ({
  properties: { name: marker.name },
  geometry: { type: "Point", coordinates: position(marker) },
});

const LINE_LAYER = {
  id: "route",
  source: "route",
  type: "line",
  layout: { "line-join": "round", "line-cap": "round" },
  paint: { "line-color": ["get", "color"], "line-width": ["get", "width"] },
};

const LABEL_LAYERS = [
  {
    id: "stop-names",
    source: "stops",
    type: "symbol",
    layout: {
      "text-field": ["get", "name"],
      "text-size": 13,
      "text-variable-anchor": ["left", "right", "top", "bottom"],
      "text-radial-offset": 1.3,
    },
    paint: {
      "text-color": PALETTE.slate,
      "text-halo-color": PALETTE.ground,
      "text-halo-width": 2,
    },
  },
  // Unseen text the size of a marker, so that no town's name is put under one.
  {
    id: "stop-spaces",
    source: "stops",
    type: "symbol",
    layout: { "text-field": "M", "text-size": 16, "text-allow-overlap": true },
    paint: { "text-opacity": 0 },
  },
];

/** What the interactive map draws, with the sources and layers that it adds to the style. */
export default function liveDrawingOf(view) {
  const drawing = drawingOf(routeOf(view));
  const { bounds, markers, arrows } = drawing;
  return {
    bounds,
    markers,
    arrows,
    sources: {
      route: sourceOf(drawing.strokes, lineFeature),
      stops: sourceOf(markers, markerFeature),
    },
    lineLayers: [LINE_LAYER],
    labelLayers: LABEL_LAYERS,
  };
}
