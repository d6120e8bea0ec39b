import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import svgPath from "./svgPath.js";

const BLEED = 10;

const isInFrame = (pixels, { width, height }) =>
  pixels.some(({ x }) => x > -BLEED) &&
  pixels.some(({ x }) => x < width + BLEED) &&
  pixels.some(({ y }) => y > -BLEED) &&
  pixels.some(({ y }) => y < height + BLEED);

/** What a frame shows of its tiles: `{properties, parts}` by source layer, in pixels. */
export function featuresOf(tiles, frame) {
  const sources = {};
  for (const { bytes, left, top, size } of tiles) {
    const { layers } = new VectorTile(new PbfReader(gunzipSync(bytes)));
    for (const [name, layer] of Object.entries(layers)) {
      const scale = size / layer.extent;
      const toFrame = ({ x, y }) => ({
        x: left + x * scale,
        y: top + y * scale,
      });
      for (let i = 0; i < layer.length; i++) {
        const feature = layer.feature(i);
        const parts = feature
          .loadGeometry()
          .map((part) => part.map(toFrame))
          .filter((part) => isInFrame(part, frame));
        if (parts.length === 0) continue;
        (sources[name] ??= []).push({ properties: feature.properties, parts });
      }
    }
  }
  return sources;
}

/** The features that one entry of the layer table shows. */
export const featuresFor = (
  { source, classes, minZoom = 0 },
  sources,
  frame,
) =>
  frame.detailZoom < minZoom
    ? []
    : (sources[source] ?? []).filter(
        ({ properties }) => !classes || classes.includes(properties.class),
      );

function widthAt(stops, zoom) {
  const next = stops.findIndex(([stopZoom]) => stopZoom > zoom);
  if (next <= 0) return stops.at(next)[1];
  const [[fromZoom, from], [toZoom, to]] = [stops[next - 1], stops[next]];
  return from + ((to - from) * (zoom - fromZoom)) / (toZoom - fromZoom);
}

function paintOf({ type, color, width, dash }, zoom) {
  if (type === "fill") return `fill="${color}"`;
  const pixels = widthAt(width, zoom);
  const ends = dash
    ? `stroke-dasharray="${dash.map((length) => length * pixels).join(" ")}"`
    : 'stroke-linecap="round"';
  return `fill="none" stroke="${color}" stroke-width="${pixels}" stroke-linejoin="round" ${ends}`;
}

/** The layer table's ground, areas and lines, as SVG. */
export function baseMapSvg(layers, sources, frame) {
  const draw = (layer) => {
    if (layer.type === "label") return "";
    if (layer.type === "background") {
      return `<rect width="${frame.width}" height="${frame.height}" fill="${layer.color}"/>`;
    }
    // One path for all tiles, so that no seam shows where they meet.
    const path = featuresFor(layer, sources, frame)
      .flatMap(({ parts }) => parts.map(svgPath))
      .join("");
    return path && `<path ${paintOf(layer, frame.zoom)} d="${path}"/>`;
  };
  return layers.map(draw).join("");
}
