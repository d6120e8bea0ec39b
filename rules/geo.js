/** @typedef {{lat: number, lng: number}} Position */

const EARTH_RADIUS = 6371008.8;
export const RADIANS = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS * RADIANS;

/** A longitude, or a difference of two, brought into -180..180. */
export const wrapLng = (lng) => lng - 360 * Math.round(lng / 360);

/** Great-circle distance between two `{lat, lng}` points. */
export function metersBetween(a, b) {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const h =
    sinLat * sinLat +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLng * sinLng;
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(h)));
}

export const isSamePosition = (a, b) => a.lat === b.lat && a.lng === b.lng;

const SAME_PLACE_METERS = 50;

export const isSamePlace = (a, b) => metersBetween(a, b) < SAME_PLACE_METERS;

/** A place this near to a line is at its wayside. */
export const WAYSIDE_METERS = 1000;

/** How much farther it is by way of a place, as the crow flies. */
export const detourBy = (place, from, to) =>
  metersBetween(from, place) +
  metersBetween(place, to) -
  metersBetween(from, to);

/** Degrees clockwise from north, for points a short way apart. */
export function bearingBetween(a, b) {
  const east = wrapLng(b.lng - a.lng) * Math.cos(a.lat * RADIANS);
  return (Math.atan2(east, b.lat - a.lat) / RADIANS + 360) % 360;
}

export const pointBetween = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: wrapLng(a.lng + wrapLng(b.lng - a.lng) * share),
});

/** `[west, south, east, north]` of some points. */
export function boundsOf(points) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    if (lng < bounds[0]) bounds[0] = lng;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lng > bounds[2]) bounds[2] = lng;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds;
}

/** A box that holds every point within `meters` of the centre, short of the poles. */
export function boundsAround({ lat, lng }, meters) {
  const dLat = meters / METERS_PER_DEGREE;
  const farthest = Math.min(89.9, Math.abs(lat) + dLat);
  const dLng = dLat / Math.cos(farthest * RADIANS);
  return [lng - dLng, lat - dLat, lng + dLng, lat + dLat];
}

export const isInBounds = ({ lat, lng }, [west, south, east, north]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** Metres from a line's start to each of its points. */
export function distancesAlong(line) {
  const along = new Float64Array(line.length);
  for (let i = 1; i < line.length; i++) {
    along[i] = along[i - 1] + metersBetween(line[i - 1], line[i]);
  }
  return along;
}

/** The last index of a rising list whose value is at most `value`, or 0. */
export function indexAtMost(rising, value) {
  let low = 0;
  let high = rising.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (rising[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The point `meters` along a line of two or more points, and the step it lies on. */
export function pointAlong(line, meters, along = distancesAlong(line)) {
  const index = Math.min(indexAtMost(along, meters), line.length - 2);
  const step = along[index + 1] - along[index];
  const share = step > 0 ? Math.min(1, (meters - along[index]) / step) : 0;
  return { ...pointBetween(line[index], line[index + 1], share), index };
}

/** A line's points every `stepMeters`, from its start. */
export function resample(line, stepMeters, along = distancesAlong(line)) {
  const points = [line[0]];
  let next = stepMeters;
  for (let i = 1; i < line.length; i++) {
    for (; next <= along[i]; next += stepMeters) {
      const share = (next - along[i - 1]) / (along[i] - along[i - 1]);
      points.push(pointBetween(line[i - 1], line[i], share));
    }
  }
  return points;
}

/** Where a point falls on the step from `a` to `b` (0..1), and how far off it lies. */
export function projectOnStep(point, a, b) {
  const scale = Math.cos(point.lat * RADIANS);
  const ax = wrapLng(a.lng - point.lng) * scale;
  const ay = a.lat - point.lat;
  const dx = wrapLng(b.lng - a.lng) * scale;
  const dy = b.lat - a.lat;
  const squared = dx * dx + dy * dy;
  const share =
    squared > 0 ? Math.max(0, Math.min(1, -(ax * dx + ay * dy) / squared)) : 0;
  const x = ax + dx * share;
  const y = ay + dy * share;
  return { share, offMeters: Math.sqrt(x * x + y * y) * METERS_PER_DEGREE };
}

/** The spot of a line nearest to a point: `{lat, lng, index, offMeters}`. */
export function nearestOnLine(point, line) {
  let [index, share, offMeters] = [0, 0, Infinity];
  for (let i = 0; i < line.length - 1; i++) {
    const found = projectOnStep(point, line[i], line[i + 1]);
    if (!(found.offMeters < offMeters)) continue;
    ({ share, offMeters } = found);
    index = i;
  }
  const { lat, lng } = pointBetween(line[index], line[index + 1], share);
  return { lat, lng, index, offMeters };
}

/** The points needed to draw a line within `toleranceMeters` (Douglas-Peucker). */
export function simplifyLine(line, toleranceMeters) {
  const keep = new Uint8Array(line.length);
  keep[0] = keep[line.length - 1] = 1;
  const pending = [[0, line.length - 1]];
  while (pending.length > 0) {
    const [first, last] = pending.pop();
    let farthest = -1;
    let most = toleranceMeters;
    for (let i = first + 1; i < last; i++) {
      const { offMeters } = projectOnStep(line[i], line[first], line[last]);
      if (offMeters > most) [farthest, most] = [i, offMeters];
    }
    if (farthest < 0) continue;
    keep[farthest] = 1;
    pending.push([first, farthest], [farthest, last]);
  }
  return line.filter((_, i) => keep[i]);
}
