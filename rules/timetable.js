import { getTimes } from "suncalc";
import { formatClock, formatClockAfter } from "./format.js";
import { MINUTE } from "./limits.js";
import { isSamePlace, placesOfRide } from "./ridePoints.js";
import { toMillis } from "./zone.js";

const roundTo = (millis, step) => Math.round(millis / step) * step;

/**
 * One row for the start, each stop and the finish:
 * `{place, leg, arriveAt, leaveAt}`, in epoch milliseconds on whole minutes.
 * `leg` is the one that leads there. The start has no `leg` or `arriveAt`, and
 * the finish no `leaveAt`.
 */
export function timetableOf(ride) {
  const places = placesOfRide(ride);
  let clock = toMillis(ride.kickoffAt);
  return places.map((place, i) => {
    if (i === 0) return { place, leg: null, arriveAt: null, leaveAt: clock };
    const leg = ride.legs[i - 1];
    clock += leg.durationSeconds * 1000;
    const arriveAt = roundTo(clock, MINUTE);
    if (i === places.length - 1) return { place, leg, arriveAt, leaveAt: null };
    clock += (place.pauseMinutes ?? 0) * MINUTE;
    return { place, leg, arriveAt, leaveAt: roundTo(clock, MINUTE) };
  });
}

export const finishTimeOf = (ride) => timetableOf(ride).pop().arriveAt;

/** "Back about 15:30" for a loop, otherwise "Arrives about 15:30". */
export function finishText(ride) {
  const verb = isSamePlace(ride.startPoint, ride.endPoint) ? "Back" : "Arrives";
  const about = roundTo(finishTimeOf(ride), 5 * MINUTE);
  return `${verb} about ${formatClockAfter(about, ride.kickoffAt, ride.zone)}`;
}

/** A sentence when the ride finishes with the sun down, otherwise null. */
export function darknessText(ride) {
  const finish = finishTimeOf(ride);
  const { lat, lng } = ride.endPoint;
  const sun = getTimes(new Date(finish), lat, lng);
  if (!sun.sunset) return sun.alwaysDown ? "Finishes in the dark" : null;
  if (finish > sun.sunset) {
    return `Finishes after sunset (${formatClock(sun.sunset, ride.zone)})`;
  }
  return finish < sun.sunrise
    ? `Finishes in the dark (sunrise is at ${formatClock(sun.sunrise, ride.zone)})`
    : null;
}
