import {
  FIELDS,
  LIMITS,
  MINUTE,
  check,
  formatMinutes,
  toLocalText,
} from "#rules";
import { kickoffOf } from "./drafts";
import { commonStyleOf } from "./planChanges";
import { isLoop, lastOf, stopsOf } from "./points";

/**
 * What a captain asks of suggestions, beyond the places in the plan.
 *
 * @typedef {object} Wish
 * @property {?({minutes: number} | {distanceMeters: number} | {backBy: string})} length
 *   Null until it is chosen. `backBy` is a wall clock such as "14:00".
 * @property {{lat: number, lng: number, name?: string}[]} rideRoads A spot on each road to ride.
 * @property {number} [heading]
 * @property {string} [style]
 */

const USUAL_LENGTH = { minutes: 120 };
const DAY_MINUTES = 24 * 60;

/** Until there is a route the start's zone is unknown, so a wish's times are reckoned on a clock that never changes. */
export const PLAIN_ZONE = { spans: [{ from: 0, offsetMinutes: 0 }] };

export const pauseMinutesOf = (points) =>
  stopsOf(points).reduce((sum, stop) => sum + (stop.pauseMinutes ?? 0), 0);

/** When so many minutes of riding would end, pauses included, in `PLAIN_ZONE`. It needs a kickoff. */
export function finishAfter(draft, minutes) {
  const kickoff = kickoffOf(draft, PLAIN_ZONE);
  return (
    kickoff && kickoff + (minutes + pauseMinutesOf(draft.plan.points)) * MINUTE
  );
}

function minutesOfDay(clock) {
  const [hours, minutes] = clock.split(":").map(Number);
  return hours * 60 + minutes;
}

/** `{minutes}` or `{distanceMeters}`. "Back by" is the first such time after the kickoff, and NaN while either is half typed. */
export function lengthOf({ wish, kickoffLocal, plan }) {
  const length = wish.length ?? USUAL_LENGTH;
  if (length.backBy === undefined) return length;
  const leave = minutesOfDay(lastOf(kickoffLocal.split("T")));
  const away =
    (minutesOfDay(length.backBy) - leave + DAY_MINUTES) % DAY_MINUTES;
  return { minutes: away - pauseMinutesOf(plan.points) };
}

/** The "back by" that was set, or else the one that the riding time comes to, or "". */
export function backByOf(draft) {
  const finish = finishAfter(draft, lengthOf(draft).minutes);
  return (
    draft.wish.length?.backBy ??
    (finish ? lastOf(toLocalText(finish, PLAIN_ZONE).split("T")) : "")
  );
}

/** By how many minutes so much riding misses "back by". Zero if it doesn't, or none is set. */
export const minutesLate = (draft, minutes) =>
  (draft.wish.length?.backBy &&
    Math.max(0, minutes - lengthOf(draft).minutes)) ||
  0;

/** An answer's rides in their order, but with those that miss "back by" last. */
export function punctualFirst(draft, { loops, note }) {
  // A note may speak of "the first" or "the third".
  if (note) return loops;
  const lateOf = ({ durationSeconds }) =>
    minutesLate(draft, Math.round(durationSeconds / 60));
  return [...loops].sort((a, b) => lateOf(a) - lateOf(b));
}

/** Why no ride can be looked for in the time given, or null. */
export function whyNotSuggest(draft) {
  const { minutes } = lengthOf(draft);
  const { min, max } = LIMITS.loopMinutes;
  if (Number.isNaN(minutes))
    return "Fill in when you leave and when you are back";
  if (minutes < min) {
    return `That leaves under ${formatMinutes(min)} to ride. Leave earlier, finish later or pause less`;
  }
  return minutes > max
    ? `That is ${formatMinutes(minutes)} of riding, and suggestions go up to ${formatMinutes(max)}`
    : null;
}

/** Nobody asks for a suggestion to get there soonest, so a fastest plan gets twisty ones. */
export function suggestedStyleOf({ wish, plan }) {
  const style = wish.style ?? commonStyleOf(plan) ?? "fastest";
  return style === "fastest" ? "twisty" : style;
}

/** The whole hours that give a route room for better roads, in minutes. */
export function roomyMinutesOf({ durationSeconds }) {
  const hours = Math.ceil((1.15 * durationSeconds) / 3600);
  return Math.min(
    LIMITS.loopMinutes.max,
    Math.max(USUAL_LENGTH.minutes, 60 * hours),
  );
}

const positionOf = ({ lat, lng }) => ({ lat, lng });

/** The body of `POST /route/loops`, for a draft that has a start. */
export function loopsRequestOf(draft, seed) {
  const { plan, wish, kickoffLocal } = draft;
  const { points, avoid, avoidRoads, pace } = plan;
  const end = !isLoop(points) && lastOf(points);
  const hasDate =
    kickoffLocal && !check(FIELDS.kickoffLocal, kickoffLocal).message;
  return {
    start: positionOf(points[0]),
    stops: stopsOf(points).map(({ lat, lng, purpose, pauseMinutes }) => ({
      lat,
      lng,
      purpose,
      pauseMinutes,
    })),
    ...(end && { end: positionOf(end) }),
    rideRoads: wish.rideRoads.map(positionOf),
    ...lengthOf(draft),
    heading: wish.heading,
    style: suggestedStyleOf(draft),
    ...{ avoid, avoidRoads, pace, seed },
    ...(hasDate && { kickoffLocal }),
  };
}
