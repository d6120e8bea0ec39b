import { METERS_PER_DEGREE, RADIANS, wrapLng } from "./geo.js";

/**
 * What a map shows. No map here rotates or tilts, so this is all of its camera.
 *
 * @typedef {object} MapView
 * @property {number} width
 * @property {number} height
 * @property {number} worldPixels The width of the whole world at this zoom.
 * @property {import("./geo.js").Position} center
 */

/** @typedef {{x: number, y: number}} Pixel */

const TILE_PIXELS = 512;
const MAX_LAT = 85;

export const worldPixelsAt = (zoom) => TILE_PIXELS * 2 ** zoom;
export const zoomOf = ({ worldPixels }) => Math.log2(worldPixels / TILE_PIXELS);

/** A position on Web Mercator's unit square, with y growing southward. */
export function toMercator({ lat, lng }) {
  const sin = Math.sin(Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sin) / (2 * Math.PI) };
}

export const fromMercator = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: wrapLng((x - 0.5) * 360),
});

/** Where a position shows in a view, also across the date line. */
export function toPixel({ width, height, worldPixels, center }, position) {
  const east = wrapLng(position.lng - center.lng) / 360;
  const south = toMercator(position).y - toMercator(center).y;
  return {
    x: width / 2 + east * worldPixels,
    y: height / 2 + south * worldPixels,
  };
}

export function fromPixel({ width, height, worldPixels, center }, pixel) {
  const { x, y } = toMercator(center);
  return fromMercator({
    x: x + (pixel.x - width / 2) / worldPixels,
    y: y + (pixel.y - height / 2) / worldPixels,
  });
}

export const metersPerPixelOf = ({ worldPixels, center }) =>
  (360 * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS)) / worldPixels;
