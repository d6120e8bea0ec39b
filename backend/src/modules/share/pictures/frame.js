import {
  fromMercator,
  toMercator,
  worldPixelsAt,
  wrapLng,
  zoomOf,
} from "#rules";

const MAX_ZOOM = 15;
// Room for a marker and a town's name beyond the line's ends.
const MARGIN = { x: 44, y: 28 };
// A still cannot be zoomed, so it borrows the next zoom's detail early.
const DETAIL_LEAD = 0.7;

/** The `MapView` that shows all the points, with its `zoom` and the `detailZoom` of what it draws. */
export function frameAround(points, { width, height }) {
  const origin = points[0].lng;
  let [west, north, east, south] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    // Longitudes stay near the first, also across the date line.
    const { x, y } = toMercator({ lat, lng: origin + wrapLng(lng - origin) });
    [west, east] = [Math.min(west, x), Math.max(east, x)];
    [north, south] = [Math.min(north, y), Math.max(south, y)];
  }
  const worldPixels = Math.min(
    (width - 2 * MARGIN.x) / (east - west),
    (height - 2 * MARGIN.y) / (south - north),
    worldPixelsAt(MAX_ZOOM),
  );
  const center = fromMercator({ x: (west + east) / 2, y: (north + south) / 2 });
  const zoom = zoomOf({ worldPixels });
  const detailZoom = Math.max(0, Math.floor(zoom + DETAIL_LEAD));
  return { width, height, center, worldPixels, zoom, detailZoom };
}

/** The tiles under a frame: `{z, x, y}`, and `{left, top, size}` in its pixels. */
export function tilesOf(frame, maxTileZoom) {
  const { width, height, worldPixels } = frame;
  const middle = toMercator(frame.center);
  const west = middle.x * worldPixels - width / 2;
  const north = middle.y * worldPixels - height / 2;
  const z = Math.min(frame.detailZoom, maxTileZoom);
  const count = 2 ** z;
  const size = worldPixels / count;
  const tiles = [];
  const firstRow = Math.max(0, Math.floor(north / size));
  for (let y = firstRow; y < count && y * size < north + height; y++) {
    for (let x = Math.floor(west / size); x * size < west + width; x++) {
      const [left, top] = [x * size - west, y * size - north];
      tiles.push({ z, x: ((x % count) + count) % count, y, left, top, size });
    }
  }
  return tiles;
}
