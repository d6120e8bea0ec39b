import {
  boundsAround,
  boundsOf,
  indexAtMost,
  metersBetween,
  nearestOnLine,
} from "#rules";

/** A position to a tenth of a metre, with no other field. */
export const roundedOf = ({ lat, lng }) => ({
  lat: Math.round(lat * 1e6) / 1e6,
  lng: Math.round(lng * 1e6) / 1e6,
});

/** One number for each point of the grid that lines are stored on. */
export const keyOfSpot = ({ lat, lng }) =>
  Math.round(lat * 1e5) * 2 ** 26 + Math.round(lng * 1e5);

/** The bounds of all that lies within `meters` of some points. */
export function paddedBoundsOf(points, meters) {
  const [west, south, east, north] = boundsOf(points);
  return [
    ...boundsAround({ lat: south, lng: west }, meters).slice(0, 2),
    ...boundsAround({ lat: north, lng: east }, meters).slice(2),
  ];
}

/** Where a line comes nearest to a point, between two distances along it: `{meters, offMeters}`. */
export function passOf(point, { line, along }, from = 0, to = Infinity) {
  const first = Math.min(indexAtMost(along, from), line.length - 2);
  const spot = nearestOnLine(
    point,
    line.slice(first, indexAtMost(along, to) + 2),
  );
  const index = first + spot.index;
  const meters = along[index] + metersBetween(line[index], spot);
  return { meters, offMeters: spot.offMeters };
}
