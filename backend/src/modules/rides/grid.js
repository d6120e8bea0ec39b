import { METERS_PER_DEGREE, RADIANS, boundsAround } from "#rules";

// The globe is cut into bands one degree high, and each band into cells about
// as wide as they are high. So a circle touches only a few, at any latitude.

const bandOf = (lat) => Math.max(0, Math.min(179, Math.floor(lat + 90)));
const cellsInBand = (band) =>
  Math.ceil(360 * Math.cos((band - 89.5) * RADIANS));
const columnOf = (lng, count) => Math.floor(((lng + 180) / 360) * count);
const cellAt = (band, column, count) =>
  band * 1000 + (((column % count) + count) % count);

export function cellOf({ lat, lng }) {
  const band = bandOf(lat);
  const count = cellsInBand(band);
  return cellAt(band, columnOf(lng, count), count);
}

/** Every cell that a circle may touch, the centre's first. */
export function cellsAround(center, meters) {
  const [west, south, east, north] = boundsAround(center, meters);
  const cells = new Set([cellOf(center)]);
  for (let band = bandOf(south); band <= bandOf(north); band++) {
    const count = cellsInBand(band);
    const first = columnOf(west, count);
    const last = Math.min(columnOf(east, count), first + count - 1);
    for (let column = first; column <= last; column++) {
      cells.add(cellAt(band, column, count));
    }
  }
  return [...cells];
}

/** A point on the unit sphere, where the date line and the poles are nothing special. */
export const vectorOf = ({ lat, lng }) => ({
  x: Math.cos(lat * RADIANS) * Math.cos(lng * RADIANS),
  y: Math.cos(lat * RADIANS) * Math.sin(lng * RADIANS),
  z: Math.sin(lat * RADIANS),
});

/** The least dot product of two vectors that lie within `meters` of each other. */
export const dotWithin = (meters) =>
  Math.cos((meters / METERS_PER_DEGREE) * RADIANS);
