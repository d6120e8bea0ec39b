import { colors } from "@/constants/theme";
import { DIMMED_OPACITY } from "../canvasLook";
import { ARROW_PIXEL_RATIO, arrowImage } from "./arrowImage";

const LINE = "route";
const ARROWS = "route-arrows";
const PLACES = "route-places";
const MARKER_ROOM = "marker-room";
const MARKER_PIXELS = 26;

const collectionOf = (features) => ({ type: "FeatureCollection", features });
const featureOf = (type, coordinates, properties) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});
const lngLatOf = ({ lat, lng }) => [lng, lat];

function addLayers(map) {
  const labels = map.getStyle().layers.filter(({ type }) => type === "symbol");
  for (const source of [LINE, ARROWS, PLACES]) {
    map.addSource(source, { type: "geojson", data: collectionOf([]) });
  }
  // Under the names of towns, so that the line never hides where it goes.
  map.addLayer(
    {
      id: LINE,
      source: LINE,
      type: "line",
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": ["get", "color"], "line-width": ["get", "width"] },
    },
    labels[0].id,
  );
  // An arrow gives way to any name or marker that it would touch.
  map.addImage(ARROWS, arrowImage(colors.primary), {
    pixelRatio: ARROW_PIXEL_RATIO,
  });
  map.addLayer(
    {
      id: ARROWS,
      source: ARROWS,
      type: "symbol",
      layout: {
        "icon-image": ARROWS,
        "icon-rotate": ["get", "bearing"],
        "icon-padding": 0,
      },
    },
    labels[0].id,
  );
  // A marker would half hide its town's name. So a clear image keeps labels
  // from under it, and the point's own name goes on whichever side is free.
  const side = MARKER_PIXELS;
  const data = new Uint8Array(side * side * 4);
  map.addImage(MARKER_ROOM, { width: side, height: side, data });
  map.addLayer({
    id: PLACES,
    source: PLACES,
    type: "symbol",
    layout: {
      "icon-image": MARKER_ROOM,
      "icon-allow-overlap": true,
      "text-optional": true,
      "text-field": ["get", "name"],
      "text-font": labels.at(-1).layout["text-font"],
      "text-size": 12.5,
      "text-max-width": 11,
      "text-variable-anchor": ["top", "bottom", "left", "right"],
      "text-radial-offset": 1.5,
    },
    paint: {
      "text-color": colors.slate,
      "text-halo-color": colors.ground,
      "text-halo-width": 2,
    },
  });
}

export function drawRoute(map, drawing, dimmed) {
  if (!map.getSource(LINE)) addLayers(map);
  const lines = drawing.strokes.map(({ line, color, width }) =>
    featureOf("LineString", line.map(lngLatOf), { color, width }),
  );
  const arrows = drawing.arrows.map(({ bearing, ...position }) =>
    featureOf("Point", lngLatOf(position), { bearing }),
  );
  const places = drawing.markers
    .filter(({ kind }) => kind !== "shaping")
    .map(({ name = "", ...position }) =>
      featureOf("Point", lngLatOf(position), { name }),
    );
  map.getSource(LINE).setData(collectionOf(lines));
  map.getSource(ARROWS).setData(collectionOf(dimmed ? [] : arrows));
  map.getSource(PLACES).setData(collectionOf(places));
  map.setPaintProperty(LINE, "line-opacity", dimmed ? DIMMED_OPACITY : 1);
}
