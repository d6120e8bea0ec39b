import { drawingOf } from "#rules";
import { routeOf } from "../pictures/subjects.js";

const lineFeature = (line, color, width) => ({
  type: "Feature",
  properties: { color, width },
  geometry: {
    type: "LineString",
    coordinates: line.map(({ lat, lng }) => [lng, lat]),
  },
});

/** What the interactive map draws, with its lines as GeoJSON, lowest first. */
export default function liveDrawingOf(view) {
  const { line, lineColor, casingColor, stretches, ...rest } = drawingOf(
    routeOf(view),
  );
  const features = [
    lineFeature(line, casingColor, 8),
    lineFeature(line, lineColor, 5),
    ...stretches.map((stretch) => lineFeature(stretch.line, stretch.color, 5)),
  ];
  return { ...rest, lines: { type: "FeatureCollection", features } };
}
