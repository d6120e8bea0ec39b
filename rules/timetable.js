import { getTimes } from "suncalc";
import {
  formatClock,
  formatClockAfter,
  formatDistanceParts,
  formatMinutes,
  formatRoad,
  wholeStepsOf,
} from "./format.js";
import { MINUTE } from "./limits.js";
import { isLoopRide, placesOfRide } from "./ride.js";
import { toMillis } from "./zone.js";

/**
 * @typedef {object} TimetableRow
 * @property {import("./plan.js").PlanPoint} place
 * @property {?number} arriveAt Epoch milliseconds. Null at the start.
 * @property {?number} leaveAt Null at the finish.
 */

const legMinutesOf = (legs) =>
  wholeStepsOf(
    legs.map((leg) => leg.durationSeconds),
    60,
  );

/**
 * Each leg's `distance` and `duration` in words, with its `roads`. They add up
 * to the route's figures, and to the timetable's clock times, as shown.
 */
export function legTextsOf(legs, reader) {
  const distances = formatDistanceParts(
    legs.map((leg) => leg.distanceMeters),
    reader,
  );
  return legMinutesOf(legs).map((minutes, i) => ({
    distance: distances[i],
    duration: minutes > 0 ? formatMinutes(minutes) : "under 1 min",
    roads: legs[i].roads?.map(formatRoad).join(", ") ?? "",
  }));
}

/** A row for the start, each stop and the finish. @returns {TimetableRow[]} */
export function timetableOf(ride) {
  const minutes = legMinutesOf(ride.legs);
  let clock = toMillis(ride.kickoffAt);
  return placesOfRide(ride).map((place, i) => {
    if (i === 0) return { place, arriveAt: null, leaveAt: clock };
    const arriveAt = clock + minutes[i - 1] * MINUTE;
    clock = arriveAt + (place.pauseMinutes ?? 0) * MINUTE;
    return { place, arriveAt, leaveAt: i < minutes.length ? clock : null };
  });
}

export const finishTimeOf = (ride) => timetableOf(ride).pop().arriveAt;

/** When the group gathers, which is the kickoff unless the organizer set a time. */
export const meetTimeOf = (ride) =>
  toMillis(ride.kickoffAt) - (ride.meetMinutes ?? 0) * MINUTE;

/** A time of the ride's day, which names its weekday when that isn't the kickoff's. */
export const rideClockOf = (ride, reader) => (time) =>
  formatClockAfter(time, ride.kickoffAt, ride.zone, reader);

/** "Meet 08:45, leave 09:00", or null when the two are one. */
export function meetText(ride, reader) {
  if (!ride.meetMinutes) return null;
  const clock = rideClockOf(ride, reader);
  return `Meet ${clock(meetTimeOf(ride))}, leave ${clock(ride.kickoffAt)}`;
}

/** `{label: "Back about", time: "15:30"}` for a loop, and "Arrives about" otherwise. */
export const finishPartsOf = (ride, reader) => ({
  label: isLoopRide(ride) ? "Back about" : "Arrives about",
  time: rideClockOf(ride, reader)(finishTimeOf(ride)),
});

export function finishText(ride, reader) {
  const { label, time } = finishPartsOf(ride, reader);
  return `${label} ${time}`;
}

/** A sentence when the ride finishes with the sun down, otherwise null. */
export function darknessText(ride, reader) {
  const finish = finishTimeOf(ride);
  const { lat, lng } = ride.endPoint;
  const sun = getTimes(new Date(finish), lat, lng);
  const clock = (time) => formatClock(time, ride.zone, reader);
  if (!sun.sunset) return sun.alwaysDown ? "Finishes in the dark" : null;
  if (finish > sun.sunset) {
    return `Finishes after sunset (${clock(sun.sunset)})`;
  }
  return finish < sun.sunrise
    ? `Finishes in the dark (sunrise is at ${clock(sun.sunrise)})`
    : null;
}
