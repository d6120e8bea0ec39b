import { ANY_READER } from "./reader.js";
import { spanAt, wallClock } from "./zone.js";

export const METERS_IN = { m: 1, km: 1000, yd: 0.9144, mi: 1609.344 };

/** For each system, the unit of short distances and of the rest. */
const UNITS = {
  km: { shortBelow: 995, short: "m", long: "km" },
  mi: { shortBelow: 155, short: "yd", long: "mi" },
};

/** The step that a distance is rounded to, and the words for a number of steps. */
function scaleOf(meters, { units }) {
  const { shortBelow, short, long } = UNITS[units];
  const unit = meters < shortBelow ? short : long;
  const unitMeters = METERS_IN[unit];
  let step = meters / unitMeters < 9.95 ? 0.1 : 1;
  if (meters < shortBelow) step = 10;
  return {
    stepMeters: step * unitMeters,
    say: (steps) => `${(steps * step).toFixed(step < 1 ? 1 : 0)} ${unit}`,
  };
}

/** "8.4 km", "142 km", and "350 m" or "0.2 mi" for short ones. */
export function formatDistance(meters, reader = ANY_READER) {
  const { stepMeters, say } = scaleOf(meters, reader);
  return say(Math.round(meters / stepMeters));
}

/** One of Discover's radii, to the nearest five of the reader's units: "50 km", or "30 mi". */
export const formatRadius = (km, { units } = ANY_READER) =>
  `${5 * Math.round((km * 1000) / METERS_IN[units] / 5)} ${units}`;

/** A road's number or name. A bare number would read as one more figure, so it is "road 10". */
export const formatRoad = (road) =>
  /^\d+$/.test(road) ? `road ${road}` : road;

/** A distance as a trip meter shows it: in tenths, with no unit. */
export const tripMeterOf = (meters, { units } = ANY_READER) =>
  Math.round((10 * meters) / METERS_IN[units]) / 10;

/** Parts of a whole in whole steps. The running total is rounded, so they add up to it. */
export function wholeStepsOf(parts, step) {
  let total = 0;
  return parts.map((part) => {
    const before = Math.round(total / step);
    total += part;
    return Math.round(total / step) - before;
  });
}

/** The parts of a distance, which add up to the whole as `formatDistance` gives it. */
export function formatDistanceParts(parts, reader = ANY_READER) {
  const total = parts.reduce((sum, part) => sum + part, 0);
  const { stepMeters, say } = scaleOf(total, reader);
  return wholeStepsOf(parts, stepMeters).map((steps) =>
    steps > 0 ? say(steps) : `under ${say(1)}`,
  );
}

/** "45 min", "2 h", "2 h 10 min". */
export function formatMinutes(minutes) {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

export const formatDuration = (seconds) =>
  seconds > 0 && seconds < 30
    ? "under 1 min"
    : formatMinutes(Math.round(seconds / 60));

/** "09:15", or "9:15 AM" */
export const formatClock = (time, zone, { hour12 } = ANY_READER) =>
  wallClock(time, zone).format(hour12 ? "h:mm A" : "HH:mm");

/** "Sun 28 Mar", or "Sun, Mar 28" */
export const formatDay = (time, zone, { monthFirst } = ANY_READER) =>
  wallClock(time, zone).format(monthFirst ? "ddd, MMM D" : "ddd D MMM");

/** "Sun 09:15" */
export const formatWeekdayClock = (time, zone, reader) =>
  `${wallClock(time, zone).format("ddd")} ${formatClock(time, zone, reader)}`;

/** "Sun 28 Mar, 09:15" */
export const formatDayClock = (time, zone, reader) =>
  `${formatDay(time, zone, reader)}, ${formatClock(time, zone, reader)}`;

export const isSameDay = (a, b, zone) =>
  wallClock(a, zone).isSame(wallClock(b, zone), "day");

/** "15:30", or "Mon 01:30" when that is another day than `reference`. */
export const formatClockAfter = (time, reference, zone, reader) =>
  isSameDay(time, reference, zone)
    ? formatClock(time, zone, reader)
    : formatWeekdayClock(time, zone, reader);

/** "Sun 09:15" within six days of `now`, when a weekday says enough, and else with its date. */
export const formatRecent = (time, now, zone, reader) =>
  Math.abs(wallClock(now, zone).diff(wallClock(time, zone), "day")) < 6
    ? formatWeekdayClock(time, zone, reader)
    : formatDayClock(time, zone, reader);

/** "Sun 28 Mar, 09:15 BST" */
export const formatKickoff = (time, zone, reader) =>
  `${formatDayClock(time, zone, reader)} ${spanAt(zone, time).label}`;

/** "Peel", "Peel and Ramsey", "Peel, Sulby and Ramsey". Hermes has no `Intl.ListFormat`. */
export const formatList = (words) =>
  [words.slice(0, -1).join(", "), words[words.length - 1]]
    .filter(Boolean)
    .join(" and ");
