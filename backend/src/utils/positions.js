import { indexAtMost, metersBetween, nearestOnLine } from "#rules";

/** A position to a tenth of a metre, with no other field. */
export const roundedOf = ({ lat, lng }) => ({
  lat: Math.round(lat * 1e6) / 1e6,
  lng: Math.round(lng * 1e6) / 1e6,
});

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
