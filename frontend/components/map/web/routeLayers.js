import { CASING_WIDTH, DIMMED_OPACITY, LINE_WIDTH } from "../canvasLook";

const SOURCE = "route";

const featureOf = (line, color, width) => ({
  type: "Feature",
  properties: { color, width },
  geometry: {
    type: "LineString",
    coordinates: line.map(({ lat, lng }) => [lng, lat]),
  },
});

function addLayer(map) {
  map.addSource(SOURCE, { type: "geojson", data: collectionOf([]) });
  // Under the names of towns, so that the line never hides where it goes.
  const firstLabel = map
    .getStyle()
    .layers.find(({ type }) => type === "symbol");
  map.addLayer(
    {
      id: SOURCE,
      source: SOURCE,
      type: "line",
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": ["get", "color"], "line-width": ["get", "width"] },
    },
    firstLabel?.id,
  );
}

const collectionOf = (features) => ({ type: "FeatureCollection", features });

export function drawLine(map, drawing, dimmed) {
  if (!map.getSource(SOURCE)) addLayer(map);
  const features = [
    featureOf(drawing.line, drawing.casingColor, CASING_WIDTH),
    featureOf(drawing.line, drawing.lineColor, LINE_WIDTH),
    ...drawing.stretches.map(({ line, color }) =>
      featureOf(line, color, LINE_WIDTH),
    ),
  ].filter(({ geometry }) => geometry.coordinates.length > 1);
  map.getSource(SOURCE).setData(collectionOf(features));
  map.setPaintProperty(SOURCE, "line-opacity", dimmed ? DIMMED_OPACITY : 1);
}
