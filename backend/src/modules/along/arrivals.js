import { MINUTE, toIso } from "#rules";
import { holdsAt } from "../../lib/openingHours.js";

/** A place this near a stop, along the line, is reached before that stop's pause. */
const SAME_HALT_METERS = 100;

/** Adds to each offer when the group would get there, and whether it is shut then. */
export default function withArrivals(
  offers,
  { points, marks, kickoffAt, timezone },
) {
  const pausedBefore = (meters) =>
    points
      .filter((_, i) => marks[i].meters < meters - SAME_HALT_METERS)
      .reduce((sum, point) => sum + (point.pauseMinutes ?? 0), 0);

  return Promise.all(
    offers.map(async (offer) => {
      const { lat, lng, hours, alongMeters, ridingSeconds } = offer;
      const minutes =
        Math.round(ridingSeconds / 60) + pausedBefore(alongMeters);
      const time = kickoffAt + minutes * MINUTE;
      const open = hours
        ? await holdsAt(hours, { time, timezone, lat, lng })
        : null;
      return {
        ...offer,
        arriveAt: toIso(time),
        ...(open !== null && { shut: !open }),
      };
    }),
  );
}
