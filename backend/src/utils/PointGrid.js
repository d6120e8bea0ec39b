import { METERS_PER_DEGREE, boundsAround } from "#rules";

/** Finds, among many points, those near another. */
export default class PointGrid {
  #cells = new Map();
  #degrees;

  constructor(cellMeters, points = []) {
    this.#degrees = cellMeters / METERS_PER_DEGREE;
    for (const point of points) this.add(point);
  }

  #cellOf(degrees) {
    return Math.floor(degrees / this.#degrees);
  }

  // Kept to a small integer, which a Map finds fastest. Cells that share a key
  // lie far apart, and callers measure the true distance anyway.
  #keyOf(row, column) {
    return ((row & 0x7fff) << 15) | (column & 0x7fff);
  }

  add(point) {
    const key = this.#keyOf(this.#cellOf(point.lat), this.#cellOf(point.lng));
    const cell = this.#cells.get(key);
    if (cell) cell.push(point);
    else this.#cells.set(key, [point]);
  }

  /** Visits every point within `meters`, and some beyond, until `visit` returns true. */
  someAround(center, meters, visit) {
    const [west, south, east, north] = boundsAround(center, meters);
    const [firstColumn, lastColumn] = [this.#cellOf(west), this.#cellOf(east)];
    for (let row = this.#cellOf(south); row <= this.#cellOf(north); row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        if (this.#cells.get(this.#keyOf(row, column))?.some(visit)) return true;
      }
    }
    return false;
  }
}
