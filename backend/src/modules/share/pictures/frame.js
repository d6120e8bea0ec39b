import { RADIANS, wrapLng } from "#rules";

const TILE_PIXELS = 512;
const MAX_ZOOM = 15;
const MAX_LAT = 85;
// Room for a marker and a town's name beyond the line's ends.
const MARGIN = { x: 44, y: 28 };
// A still cannot be zoomed, so it borrows the next zoom's detail early.
const DETAIL_LEAD = 0.7;

/** Web Mercator, 0..1. Longitudes stay near `originLng`, also across the date line. */
function toWorld({ lat, lng }, originLng) {
  const sin = Math.sin(Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS);
  return {
    x: (originLng + wrapLng(lng - originLng) + 180) / 360,
    y: 0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI),
  };
}

/** The piece of the world that shows all the points in `width` by `height` pixels. */
export function frameAround(points, { width, height }) {
  const originLng = points[0].lng;
  let [west, north, east, south] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = toWorld(point, originLng);
    [west, east] = [Math.min(west, x), Math.max(east, x)];
    [north, south] = [Math.min(north, y), Math.max(south, y)];
  }
  const worldPixels = Math.min(
    (width - 2 * MARGIN.x) / (east - west),
    (height - 2 * MARGIN.y) / (south - north),
    TILE_PIXELS * 2 ** MAX_ZOOM,
  );
  const zoom = Math.log2(worldPixels / TILE_PIXELS);
  return {
    width,
    height,
    zoom,
    detailZoom: Math.max(0, Math.floor(zoom + DETAIL_LEAD)),
    originLng,
    worldPixels,
    left: ((west + east) * worldPixels - width) / 2,
    top: ((north + south) * worldPixels - height) / 2,
  };
}

export function toPixel(frame, point) {
  const { x, y } = toWorld(point, frame.originLng);
  return {
    x: x * frame.worldPixels - frame.left,
    y: y * frame.worldPixels - frame.top,
  };
}

/** The tiles under a frame: `{z, x, y}`, and `{left, top, size}` in its pixels. */
export function tilesOf(frame, maxTileZoom) {
  const z = Math.min(frame.detailZoom, maxTileZoom);
  const count = 2 ** z;
  const size = frame.worldPixels / count;
  const tiles = [];
  const firstRow = Math.max(0, Math.floor(frame.top / size));
  for (
    let y = firstRow;
    y < count && y * size < frame.top + frame.height;
    y++
  ) {
    const firstColumn = Math.floor(frame.left / size);
    for (let x = firstColumn; x * size < frame.left + frame.width; x++) {
      const [left, top] = [x * size - frame.left, y * size - frame.top];
      tiles.push({ z, x: ((x % count) + count) % count, y, left, top, size });
    }
  }
  return tiles;
}
