import { clipPolygon, clipPolyline } from "lineclip";
import { MAX_TILE_ZOOM, tileId } from "../../../src/region/tiles.js";
import openScratchDatabase from "../scratchDatabase.js";
import { boxOf } from "./shapes.js";

/** Each band of zooms is cut from one tile of its first zoom at a time: a bucket. */
export const BANDS = [
  { first: 0, last: 6 },
  { first: 7, last: 9 },
  { first: 10, last: MAX_TILE_ZOOM },
];
/** How far a tile's features reach past its edge, as a share of its width. */
export const TILE_MARGIN = 1 / 64;
const GRID = 2 ** 20;
/** Features are written in batches, a row for each bucket, of about this many numbers in all. */
const MOST_WAITING = 2 ** 18;

function clip(type, lines, box) {
  if (type === "line") return lines.flatMap((line) => clipPolyline(line, box));
  const rings = lines.map((ring) => clipPolygon(ring, box));
  if (rings[0].length < 3) return [];
  return rings
    .filter((ring) => ring.length > 2)
    .map((ring) => [...ring, ring[0]]);
}

/** Drops points closer together than a band can show. */
function thin(line, least) {
  let [x, y] = line[0];
  return line.filter((point, i) => {
    const apart = Math.abs(point[0] - x) + Math.abs(point[1] - y) >= least;
    if (apart) [x, y] = point;
    return apart || i === 0 || i === line.length - 1;
  });
}

function featuresIn({ styles, shapes }) {
  let at = 0;
  const next = () => shapes.readInt32LE(4 * at++);
  return JSON.parse(styles).map((style) => {
    const lines = [];
    for (let count = next(); count > 0; count--) {
      const line = [];
      for (let left = next(); left > 0; left--)
        line.push([next() / GRID, next() / GRID]);
      lines.push(line);
    }
    return { style, lines };
  });
}

/** Holds the map's features on disk, sorted into buckets, so that memory stays flat. */
export default class FeatureSpool {
  #db = openScratchDatabase(
    "",
    "CREATE TABLE features (z, x, y, styles, shapes)",
  );
  #insert = this.#db.prepare("INSERT INTO features VALUES (?, ?, ?, ?, ?)");

  #waiting = new Map();
  #waitingNumbers = 0;
  #bands;

  constructor(bands = BANDS) {
    this.#bands = bands;
  }

  /** `style` is `{layer, minZoom, tags}`; `type` is "point", "line" or "area" (outer ring first). */
  add(style, type, lines) {
    for (const { first, last } of this.#bands) {
      if (style.minZoom > last) continue;
      const least = last === MAX_TILE_ZOOM ? 0 : 1 / 2 ** last / 1024;
      const shown = least ? lines.map((line) => thin(line, least)) : lines;
      this.#place({ ...style, type }, shown, first);
    }
  }

  /** Halves the range of buckets that a shape touches until it is one. */
  #place(feature, lines, z, within = [0, 0, 2 ** z - 1, 2 ** z - 1]) {
    const size = 2 ** z;
    const margin = feature.type === "point" ? 0 : TILE_MARGIN;
    const range = boxOf(lines).map((side, i) =>
      i < 2
        ? Math.max(within[i], Math.floor(side * size - margin))
        : Math.min(within[i], Math.floor(side * size + margin)),
    );
    const [left, top, right, bottom] = range;
    if (left > right || top > bottom) return;
    if (left === right && top === bottom)
      return this.#store(feature, lines, z, left, top);
    const axis = right - left > bottom - top ? 0 : 1;
    const middle = (range[axis] + range[axis + 2]) >> 1;
    for (const half of [
      range.with(axis + 2, middle),
      range.with(axis, middle + 1),
    ]) {
      const box = half.map(
        (side, i) => (i < 2 ? side - margin : side + 1 + margin) / size,
      );
      const parts = clip(feature.type, lines, box);
      if (parts.length > 0) this.#place(feature, parts, z, half);
    }
  }

  #store(feature, lines, z, x, y) {
    const id = tileId(z, x, y);
    if (!this.#waiting.has(id))
      this.#waiting.set(id, { z, x, y, styles: [], numbers: [] });
    const { styles, numbers } = this.#waiting.get(id);
    const [size, before] = [2 ** z, numbers.length];
    styles.push(feature);
    numbers.push(lines.length);
    for (const line of lines) {
      numbers.push(line.length);
      for (const point of line) {
        numbers.push(
          Math.round((point[0] * size - x) * GRID),
          Math.round((point[1] * size - y) * GRID),
        );
      }
    }
    this.#waitingNumbers += numbers.length - before;
    if (this.#waitingNumbers > MOST_WAITING) this.#flush();
  }

  #flush() {
    for (const { z, x, y, styles, numbers } of this.#waiting.values())
      this.#insert.run(
        z,
        x,
        y,
        JSON.stringify(styles),
        new Int32Array(numbers),
      );
    this.#waiting.clear();
    this.#waitingNumbers = 0;
  }

  /** Yields `{z, x, y, features, share}`, with shapes on the bucket's own unit square. */
  *buckets() {
    this.#flush();
    const db = this.#db;
    db.exec("CREATE INDEX by_bucket ON features (z, x, y)");
    const buckets = db.prepare("SELECT DISTINCT z, x, y FROM features").all();
    const rowsOf = db.prepare(
      "SELECT styles, shapes FROM features WHERE z = @z AND x = @x AND y = @y",
    );
    for (const [i, bucket] of buckets.entries()) {
      const features = rowsOf.all(bucket).flatMap(featuresIn);
      yield { ...bucket, features, share: (i + 1) / buckets.length };
    }
    db.close();
  }
}
