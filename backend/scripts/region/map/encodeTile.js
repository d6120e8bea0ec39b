import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { MAX_TILE_ZOOM } from "../../../src/region/tiles.js";
import { tagsAtZoom } from "./classes.js";
import { TILE_MARGIN } from "./FeatureSpool.js";

export const EXTENT = 8192;
export const BUFFER = EXTENT * TILE_MARGIN;
/** Only the deepest tiles are shown much enlarged. The rest weigh less on a coarser grid. */
const COARSE_STEP = 4;
const [POINT, LINE, AREA] = [1, 2, 3];

/** Where there is a coast, every tile is sea with the land drawn over it. */
function seaOf(step) {
  const [low, high] = [-BUFFER / step, (EXTENT + BUFFER) / step];
  const ring = [low, high, high, low, low].map((x, i) => [
    x,
    i === 2 || i === 3 ? high : low,
  ]);
  return { features: [{ type: AREA, tags: {}, geometry: [ring] }] };
}

/** Moves a line's points onto the coarser grid, and gives those that then differ. */
function snapped(line, step) {
  let last;
  return line.filter((point) => {
    point[0] = Math.round(point[0] / step);
    point[1] = Math.round(point[1] / step);
    const isNew = !last || point[0] !== last[0] || point[1] !== last[1];
    last = point;
    return isNew;
  });
}

function geometryOf({ type, geometry }, step) {
  if (step === 1) return geometry;
  if (type === POINT) return snapped(geometry, step);
  return geometry
    .map((line) => snapped(line, step))
    .filter(({ length }) => length >= (type === LINE ? 2 : 4));
}

/** A gzipped vector tile from geojson-vt's features, which it uses up. Like lines become one feature. */
export default function encodeTile(features, zoom, hasSea) {
  const step = zoom < MAX_TILE_ZOOM ? COARSE_STEP : 1;
  const layers = hasSea ? { sea: seaOf(step) } : {};
  const lines = new Map();
  for (const cut of features) {
    const { type, tags: style } = cut;
    if (style.minZoom > zoom) continue;
    const geometry = geometryOf(cut, step);
    if (geometry.length === 0) continue;
    const tags = tagsAtZoom(style, zoom);
    const key =
      type === LINE &&
      `${style.layer}\n${tags.class}\n${tags.ref}\n${tags.name}`;
    if (lines.has(key)) {
      lines.get(key).geometry.push(...geometry);
      continue;
    }
    const feature = { type, geometry, tags };
    (layers[style.layer] ??= { features: [] }).features.push(feature);
    if (key) lines.set(key, feature);
  }
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT / step }));
}
