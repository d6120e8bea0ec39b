import { spanAt, wallClock } from "./zone.js";

const METERS_PER_MILE = 1609.344;
const MILE_REGIONS = new Set("US GB IM JE GG LR MM PR GU VI AS MP".split(" "));

/** "mi" or "km" for a language tag such as "en-GB". */
export function unitsForLocale(locale = "") {
  const region = /[-_]([a-z]{2})(?![a-z0-9])/i.exec(locale)?.[1];
  return MILE_REGIONS.has(region?.toUpperCase()) ? "mi" : "km";
}

/** "8.4 km", "142 km", and "350 m" or "0.2 mi" for short ones. */
export function formatDistance(meters, units = "km") {
  if (units === "km" && meters < 995) {
    return `${Math.round(meters / 10) * 10} m`;
  }
  if (units === "mi" && meters < 155) {
    return `${Math.round(meters / 9.144) * 10} yd`;
  }
  const amount = meters / (units === "mi" ? METERS_PER_MILE : 1000);
  return `${amount.toFixed(amount < 9.95 ? 1 : 0)} ${units}`;
}

/** "45 min", "2 h", "2 h 10 min". */
export function formatDuration(seconds) {
  const minutes = Math.max(seconds > 0 ? 1 : 0, Math.round(seconds / 60));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

/** "09:15" */
export const formatClock = (time, zone) =>
  wallClock(time, zone).format("HH:mm");

/** "Sun 28 Mar" */
export const formatDay = (time, zone) =>
  wallClock(time, zone).format("ddd D MMM");

/** "Sun 09:15" */
export const formatWeekdayClock = (time, zone) =>
  wallClock(time, zone).format("ddd HH:mm");

/** "15:30", or "Mon 01:30" when that is another day than `reference`. */
export const formatClockAfter = (time, reference, zone) =>
  formatDay(time, zone) === formatDay(reference, zone)
    ? formatClock(time, zone)
    : formatWeekdayClock(time, zone);

/** "Sun 28 Mar, 09:15 BST" */
export const formatKickoff = (time, zone) =>
  `${formatDay(time, zone)}, ${formatClock(time, zone)} ${spanAt(zone, time).label}`;
