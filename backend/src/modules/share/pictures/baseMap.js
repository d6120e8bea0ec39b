import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { MAX_TILE_ZOOM } from "../../../region/tiles.js";
import { GLOW_BLUR } from "../../map/services.js";
import svgPath from "./svgPath.js";

const BLEED = 10;
const THIN = 3;
const UNSEEN = 0.2;
/** The base map is only a background, and can bear a rougher line than the route. */
const ROUGHNESS = 1.2;

/** A glow's radius in a frame, from its radius at the deepest zoom. */
const radiusIn = ({ zoom }, { radius = 0 }) =>
  radius * 2 ** (zoom - MAX_TILE_ZOOM);

const isInFrame = (pixels, { width, height }, bleed) =>
  pixels.some(({ x }) => x > -bleed) &&
  pixels.some(({ x }) => x < width + bleed) &&
  pixels.some(({ y }) => y > -bleed) &&
  pixels.some(({ y }) => y < height + bleed);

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
        const bleed = BLEED + radiusIn(frame, feature.properties);
        const parts = feature
          .loadGeometry()
          .map((part) => part.map(toFrame))
          .filter((part) => isInFrame(part, frame, bleed));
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

function valueAt(stops, zoom) {
  const next = stops.findIndex(([stopZoom]) => stopZoom > zoom);
  if (next <= 0) return stops.at(next)[1];
  const [[fromZoom, from], [toZoom, to]] = [stops[next - 1], stops[next]];
  return from + ((to - from) * (zoom - fromZoom)) / (toZoom - fromZoom);
}

function paintOf({ type, color, stillColor = color, width, dash }, zoom) {
  if (type === "fill") return `fill="${color}"`;
  const pixels = valueAt(width, zoom);
  // Round corners are slow to draw, and on a thin line nobody sees them.
  const corners =
    pixels < THIN ? 'stroke-linejoin="bevel"' : 'stroke-linejoin="round"';
  const ends = dash
    ? `stroke-dasharray="${dash.map((length) => length * pixels).join(" ")}"`
    : `stroke-linecap="${pixels < THIN ? "square" : "round"}"`;
  return `fill="none" stroke="${stillColor}" stroke-width="${pixels}" ${corners} ${ends}`;
}

function glowSvg({ id, color, opacity }, features, frame) {
  const stop = (offset, share) =>
    `<stop offset="${offset}" stop-color="${color}" stop-opacity="${share * valueAt(opacity, frame.zoom)}"/>`;
  // A tile repeats the points just beyond its edge, which must not glow twice.
  const discs = new Map(
    features.map(({ properties, parts: [[{ x, y }]] }) => [
      `${properties.radius} ${Math.round(x / 4)} ${Math.round(y / 4)}`,
      `<circle cx="${x}" cy="${y}" r="${radiusIn(frame, properties)}"/>`,
    ]),
  );
  return `<radialGradient id="${id}">${stop(1 - GLOW_BLUR, 1)}${stop(1, 0)}</radialGradient><g fill="url(#${id})">${[...discs.values()].join("")}</g>`;
}

/** The layer table's ground, areas and lines, as SVG. */
export function baseMapSvg(layers, sources, frame) {
  const draw = (layer) => {
    if (layer.type === "label") return "";
    if (layer.type === "background") {
      return `<rect width="${frame.width}" height="${frame.height}" fill="${layer.color}"/>`;
    }
    if (layer.width && valueAt(layer.width, frame.zoom) < UNSEEN) return "";
    const features = featuresFor(layer, sources, frame);
    if (layer.type === "glow") return glowSvg(layer, features, frame);
    // One path for all tiles, so that no seam shows where they meet.
    const path = features
      .flatMap(({ parts }) => parts.map((part) => svgPath(part, ROUGHNESS)))
      .join("");
    return path && `<path ${paintOf(layer, frame.zoom)} d="${path}"/>`;
  };
  return layers.map(draw).join("");
}
