import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { MINUTE } from "./limits.js";

dayjs.extend(utc);

/**
 * A time zone as plain data from the server. Hermes cannot be trusted with IANA
 * zones, so every local time on either side is worked out from these spans.
 *
 * @typedef {object} Zone
 * @property {string} name
 * @property {{from: number, offsetMinutes: number, label: string}[]} spans `from` is in epoch milliseconds.
 */

const LOCAL_FORMAT = "YYYY-MM-DDTHH:mm";

/** Epoch milliseconds of an ISO string, a Date or a number. */
export const toMillis = (time) => new Date(time).getTime();
export const toIso = (time) => new Date(time).toISOString();

export function spanAt(zone, time) {
  const millis = toMillis(time);
  let found = zone.spans[0];
  for (const span of zone.spans) if (span.from <= millis) found = span;
  return found;
}

/** A dayjs value whose fields read as the zone's wall clock. */
export const wallClock = (time, zone) =>
  dayjs.utc(toMillis(time) + spanAt(zone, time).offsetMinutes * MINUTE);

/** The zone's wall clock as `2027-03-28T09:00`. */
export const toLocalText = (time, zone) =>
  wallClock(time, zone).format(LOCAL_FORMAT);

export const isLocalText = (text) =>
  /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(text) &&
  dayjs.utc(text).format(LOCAL_FORMAT) === text;

/**
 * Epoch milliseconds of a wall-clock time: the first of the two in a repeated
 * hour, and null in a skipped one.
 */
export function fromLocalText(text, zone) {
  const asUtc = dayjs.utc(text).valueOf();
  const readings = zone.spans
    .map((span) => asUtc - span.offsetMinutes * MINUTE)
    .filter((millis) => toLocalText(millis, zone) === text);
  return readings.length > 0 ? Math.min(...readings) : null;
}

export const addLocalDays = (text, days) =>
  dayjs.utc(text).add(days, "day").format(LOCAL_FORMAT);
