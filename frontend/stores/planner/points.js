import { isSamePlace, metersBetween, nearestOnLine, planOf } from "#rules";

// A plan's points run start, stops and shaping points, destination. Each is
// `{id, lat, lng, name?, ownName?, shaping?, pauseMinutes?}`, and either end is
// null until it is chosen. Every edit here returns a new list.

export const NO_POINTS = [null, null];

/** A place this near the line is on the way, whichever points lie nearest. */
const ON_THE_WAY_METERS = 500;

const lastOf = (points) => points[points.length - 1];
const middleOf = (points) => points.slice(1, -1);
const isPlace = (point) => !point?.shaping;

export const placeIndexesOf = (points) =>
  [...points.keys()].filter((index) => isPlace(points[index]));
export const stopsOf = (points) => middleOf(points).filter(isPlace);
export const shapingOf = (points) => points.filter((point) => point?.shaping);
export const hasEnds = (points) => Boolean(points[0] && lastOf(points));
export const isLoop = (points) =>
  hasEnds(points) && isSamePlace(points[0], lastOf(points));
export const lacksLoopStop = (points) => points.length === 2 && isLoop(points);

function nextId(points) {
  return Math.max(0, ...points.map((point) => point?.id ?? 0)) + 1;
}

const pointAt = (id, { lat, lng, name }) => ({
  id,
  lat,
  lng,
  ...(name && { name }),
});

/** The points of a plan, each with an id. */
export const pointsFrom = (points) =>
  planOf({ points }).points.map(({ pauseMinutes, ...point }, index) => ({
    id: index + 1,
    ...point,
    ...(pauseMinutes && { pauseMinutes }),
  }));

/** Changes one point. A loop's start and finish change as one. */
function change(points, index, changed) {
  const ends = [0, points.length - 1];
  const indexes = isLoop(points) && ends.includes(index) ? ends : [index];
  return points.map((point, i) =>
    indexes.includes(i) ? changed(point) : point,
  );
}

export const setStart = (points, place) =>
  points[0]
    ? change(points, 0, ({ id }) => pointAt(id, place))
    : [pointAt(nextId(points), place), ...points.slice(1)];

export const setDestination = (points, place) => [
  ...points.slice(0, -1),
  pointAt(nextId(points), place),
];

/** Carries on to `place`. The old destination becomes a stop. */
const extendTo = (points, place) =>
  setDestination(lastOf(points) ? [...points, null] : points, place);

export const backToStart = (points) =>
  points[0] && !isLoop(points) ? extendTo(points, points[0]) : points;

export const insertStop = (points, index, place) => [
  ...points.slice(0, index),
  pointAt(nextId(points), place),
  ...points.slice(index),
];

function cheapestGap(points, place) {
  let best = { index: points.length - 1, detour: Infinity };
  for (let index = 1; index < points.length; index++) {
    const [before, after] = [points[index - 1], points[index]];
    if (!before || !after) continue;
    const detour =
      metersBetween(before, place) +
      metersBetween(place, after) -
      metersBetween(before, after);
    // Out and back cost the same. The later gap keeps stops in the order added.
    if (detour < best.detour + 1) best = { index, detour };
  }
  return best.index;
}

/** The gap in which a spot of the line lies. `road` is `{line, lineIndexes}`. */
function gapAlong({ lineIndexes }, spot) {
  const index = lineIndexes.findIndex((at, i) => i > 0 && at > spot.index);
  return index < 0 ? lineIndexes.length - 1 : index;
}

/** Adds a stop where it adds least. `road` is the line for these points, if known. */
export function addStop(points, place, road) {
  const spot = road && nearestOnLine(place, road.line);
  const index =
    spot && spot.offMeters <= ON_THE_WAY_METERS
      ? gapAlong(road, spot)
      : cheapestGap(points, place);
  return insertStop(points, index, place);
}

/** A dropped pin is the start, then the destination, then a stop. */
export function dropPin(points, place, road) {
  if (!points[0]) return setStart(points, place);
  if (!lastOf(points)) return setDestination(points, place);
  return addStop(points, place, road);
}

export function addShapingPoint(points, position, road) {
  const spot = nearestOnLine(position, road.line);
  const index = gapAlong(road, spot);
  return [
    ...points.slice(0, index),
    { id: nextId(points), lat: spot.lat, lng: spot.lng, shaping: true },
    ...points.slice(index),
  ];
}

/** A moved point loses its name, unless the rider chose it or it is still there. */
export const movePoint = (points, index, { lat, lng }) =>
  change(points, index, (point) => {
    const { name, ...unnamed } = point;
    const keepsName = point.ownName || isSamePlace(point, { lat, lng });
    return { ...(keepsName ? point : unnamed), lat, lng };
  });

export const renamePoint = (points, index, name) =>
  change(points, index, (point) => ({ ...point, name, ownName: true }));

export const setPause = (points, index, pauseMinutes) =>
  change(points, index, (point) => ({ ...point, pauseMinutes }));

/** Turns a shaping point into a stop, or a stop into a shaping point. */
export const toggleShaping = (points, index) =>
  change(points, index, ({ id, lat, lng, shaping }) =>
    shaping ? { id, lat, lng } : { id, lat, lng, shaping: true },
  );

/** Gives a looked-up name to the unnamed places at a position. */
export function nameUnnamed(points, { lat, lng, name }) {
  const fits = (point) =>
    needsName(point) && point.lat === lat && point.lng === lng;
  return points.some(fits)
    ? points.map((point) => (fits(point) ? { ...point, name } : point))
    : points;
}

export const needsName = (point) =>
  Boolean(point) && !point.shaping && !point.name;

export const nameOf = (point) => point.name ?? "Dropped pin";

export const reverse = (points) => [...points].reverse();

/** Empties an end, to be chosen again. */
export const clearEnd = (points, index) =>
  points.map((point, i) => (i === index ? null : point));

function withoutDestination(points) {
  const lastStop = lastOf(stopsOf(points));
  return lastStop
    ? points.slice(0, points.indexOf(lastStop) + 1)
    : [points[0], null];
}

const withoutStart = (points) => reverse(withoutDestination(reverse(points)));

/**
 * Removes a point. The nearest stop takes the place of a removed end, and a
 * loop that loses its start is still a loop, from its first stop.
 */
export function removePoint(points, index) {
  if (index === points.length - 1) return withoutDestination(points);
  if (index > 0) return points.filter((_, i) => i !== index);
  return isLoop(points)
    ? backToStart(withoutDestination(withoutStart(points)))
    : withoutStart(points);
}

/**
 * Moves a place to another position among the places. Shaping points stay with
 * a leg whose two ends are still neighbours, and go with any other.
 */
export function reorderPlaces(points, from, to) {
  const places = placeIndexesOf(points);
  const shapingBetween = (a, b) => {
    if (b === a - 1) return reverse(shapingBetween(b, a));
    return b === a + 1 ? points.slice(places[a] + 1, places[b]) : [];
  };
  const order = [...places.keys()].filter((place) => place !== from);
  order.splice(to, 0, from);
  return order.flatMap((place, i) => [
    ...(i > 0 ? shapingBetween(order[i - 1], place) : []),
    points[places[place]],
  ]);
}
