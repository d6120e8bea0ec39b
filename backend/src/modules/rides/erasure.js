import { LIMITS, clipText, ownFieldsOf, planOf, routeOf } from "#rules";

const NOWHERE = "an unnamed place";

/** Within ten kilometres, for a start that the region knows no town near. */
const roughly = (degrees) => Math.round(degrees * 10) / 10;

/**
 * What is left of a ride whose organizer deleted their account: its date, state
 * and figures, in the centre of `town` if there is one.
 *
 * @param {import("./store.js").RideRecord} record
 */
export default function erased(record, town, now) {
  const start = record.plan.points[0];
  const {
    name = NOWHERE,
    lat = roughly(start.lat),
    lng = roughly(start.lng),
  } = town ?? {};
  const place = { name, lat, lng };
  const { distanceMeters, durationSeconds, bendShare, timezone } = record.route;
  const { style, pace } = record.plan;
  const figures = { distanceMeters, durationSeconds };
  const kept = ownFieldsOf(record, (field) => field.outlivesAccount);
  return {
    ...record,
    ...ownFieldsOf(kept),
    revision: record.revision + 1,
    updatedAt: now,
    requestId: null,
    lastEdit: null,
    title: clipText(`Ride from ${name}`, LIMITS.title.max),
    cancelReason: null,
    changes: [],
    warnings: [],
    plan: planOf({ points: [place, place], style, pace }),
    route: routeOf({
      ...figures,
      bendShare,
      timezone,
      polyline: "",
      legs: [figures],
      marks: [],
      cues: [],
      departures: [],
    }),
  };
}
