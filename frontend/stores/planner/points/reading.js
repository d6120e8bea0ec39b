import { isSamePlace } from "#rules";

/**
 * One of rules' `PlanPoint`s while it is edited. It keeps what its role has no
 * use for, so that a stop which is ridden through still has its name and pause.
 *
 * @typedef {object} DraftPoint
 * @property {number} id
 * @property {true} [mapName] Its name is known to be the map's.
 * @property {true} [closesLoop] A finish that waits for its loop's new start.
 * @property {true} [wayside] A stop that was added beside the line.
 * @property {number[]} [olderShaping] The shaping that a stop's leg had before it.
 * @property {object} [stopOptions] The options that a shaping point gave its leg as a stop.
 */

export const NO_POINTS = [null, null];

export const lastOf = (list) => list[list.length - 1];
const isPlace = (point) => !point?.shaping;

export const placeIndexesOf = (points) =>
  [...points.keys()].filter((index) => isPlace(points[index]));
export const stopsOf = (points) => points.slice(1, -1).filter(isPlace);
export const shapingOf = (points) => points.filter((point) => point?.shaping);
export const hasEnds = (points) => Boolean(points[0] && lastOf(points));
export const isLoop = (points) =>
  hasEnds(points) && isSamePlace(points[0], lastOf(points));
export const lacksLoopStop = (points) => points.length === 2 && isLoop(points);
export const lacksLoopStart = (points) => Boolean(lastOf(points)?.closesLoop);

/** Whether the ride ends where it starts, wherever that is to be. */
export const comesBack = (points) => isLoop(points) || lacksLoopStart(points);

export const needsName = (point) =>
  Boolean(point) && !point.shaping && !point.name;

export const nameOf = (point) => point.name ?? "Dropped pin";

export const nextId = (points) =>
  Math.max(0, ...points.map((point) => point?.id ?? 0)) + 1;

/** The number of the leg that leads to a point, or that it lies in. */
export const legAt = (points, index) =>
  placeIndexesOf(points).filter((place) => place < index).length - 1;

/** Each leg's style, where `planStyle` is that of a leg with none of its own. */
export const legStylesOf = (points, planStyle) =>
  placeIndexesOf(points)
    .slice(1)
    .map((index) => points[index]?.style ?? planStyle);

export const isStopAt = (points, { lat, lng }) =>
  points.some(
    (point) => point?.lat === lat && point.lng === lng && !point.shaping,
  );
