import { PURPOSE_PAUSES, legOptionsOf, withLegOptions } from "#rules";
import { isLoop, needsName, placeIndexesOf } from "./reading";

/** A point for a search result, a place on the map or a bare position. */
export const pointAt = (id, { lat, lng, name, ownName, address }) => ({
  id,
  lat,
  lng,
  ...(name && { name, [ownName ? "ownName" : "mapName"]: true }),
  ...(name && address && { detail: address }),
});

/** The points that change with the one at `index`: a loop's start and finish are one. */
export function twinsOf(points, index) {
  const ends = [0, points.length - 1];
  return isLoop(points) && ends.includes(index) ? ends : [index];
}

function change(points, index, changed) {
  const indexes = twinsOf(points, index);
  return points.map((point, i) =>
    indexes.includes(i) ? changed(point) : point,
  );
}

export const withoutName = ({ name, ownName, mapName, ...point }) => point;

export const renamePoint = (points, index, name) =>
  change(points, index, (point) => ({
    ...withoutName(point),
    name,
    ownName: true,
  }));

/** Takes back a renaming. `before` is the point as it was. */
export const restoreName = (points, index, { name, ownName, mapName }) =>
  change(points, index, (point) => ({
    ...withoutName(point),
    ...(name && { name }),
    ...(ownName && { ownName }),
    ...(mapName && { mapName }),
  }));

/** Gives a looked-up name to the unnamed places at a position. */
export function nameUnnamed(points, place) {
  const fits = (point) =>
    needsName(point) && point.lat === place.lat && point.lng === place.lng;
  const named = (point) => ({ ...point, ...pointAt(point.id, place) });
  return points.some(fits)
    ? points.map((point) => (fits(point) ? named(point) : point))
    : points;
}

export const setPause = (points, index, pauseMinutes) =>
  change(points, index, (point) => ({ ...point, pauseMinutes }));

/** A purpose brings its usual pause, unless the rider has chosen another. */
export function withPurpose({ purpose: old, pauseMinutes, ...point }, purpose) {
  const isUsual = !pauseMinutes || pauseMinutes === PURPOSE_PAUSES[old];
  const pause = isUsual ? PURPOSE_PAUSES[purpose] : pauseMinutes;
  return {
    ...point,
    ...(purpose && { purpose }),
    ...(pause && { pauseMinutes: pause }),
  };
}

export const setPurpose = (points, index, purpose) =>
  change(points, index, (point) => withPurpose(point, purpose));

/** Changes some of a leg's own options. */
export function setLegOptions(points, leg, changes) {
  const end = placeIndexesOf(points)[leg + 1];
  return points.map((point, i) =>
    i === end && point
      ? withLegOptions(point, { ...legOptionsOf(point), ...changes })
      : point,
  );
}

/** Leaves one option to the plan, in every leg. */
export function withoutLegOption(points, key) {
  const without = ({ [key]: _own, ...rest }) => rest;
  return points.map(
    (point) =>
      point && {
        ...without(point),
        ...(point.stopOptions && { stopOptions: without(point.stopOptions) }),
      },
  );
}
