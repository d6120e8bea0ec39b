import { isSamePlace } from "./geo.js";
import { MESSAGES } from "./messages.js";
import { optionsOf, placesOfPlan, planOf } from "./plan.js";

/**
 * A ride as the API gives it, which is what every describing function takes.
 * It also has each of `RIDE_FIELDS`. A card, in a list, lacks the fields in
 * brackets. /api-docs has the rest.
 *
 * @typedef {object} Ride
 * @property {string} kickoffAt
 * @property {import("./zone.js").Zone} zone
 * @property {import("./plan.js").PlanPoint} startPoint
 * @property {import("./plan.js").PlanPoint[]} stops
 * @property {import("./plan.js").PlanPoint} endPoint
 * @property {import("./route.js").Leg[]} legs
 * @property {number} distanceMeters
 * @property {number} durationSeconds
 * @property {?string} canceledAt
 * @property {string} [routePolyline] Empty once the organizer's account is deleted.
 * @property {{lat: number, lng: number, leg: number}[]} [shapingPoints]
 * @property {import("./route.js").Mark[]} [marks]
 * @property {import("./route.js").Warning[]} [warnings] Closures on its date included.
 * @property {import("./changes.js").Change[]} [changes]
 */

/** Start, stops and destination, in order. */
export const placesOfRide = (ride) => [
  ride.startPoint,
  ...ride.stops,
  ride.endPoint,
];

export const isLoopRide = (ride) => isSamePlace(ride.startPoint, ride.endPoint);

/** Whether only the ride's date, state and figures are left of it. A card has no line to tell by, and a public view no organizer. */
export const isErasedRide = (ride) =>
  ride.routePolyline === "" ||
  ride.organizer?.displayName === MESSAGES.formerRider;

/** The plan that a ride, or a request for one, holds in the spec's fields. */
export const planOfRide = (ride) =>
  planOf({
    ...optionsOf(ride),
    points: placesOfRide(ride).flatMap((place, leg) => [
      place,
      ...(ride.shapingPoints ?? [])
        .filter((point) => point.leg === leg)
        .map((point) => ({ ...point, shaping: true })),
    ]),
  });

/** The reverse of `planOfRide`. */
export function rideFieldsOfPlan(source) {
  const plan = planOf(source);
  const places = placesOfPlan(plan);
  const shapingPoints = [];
  let leg = -1;
  for (const { lat, lng, shaping } of plan.points) {
    if (shaping) shapingPoints.push({ lat, lng, leg });
    else leg += 1;
  }
  return {
    startPoint: places[0],
    stops: places.slice(1, -1),
    endPoint: places[places.length - 1],
    shapingPoints,
    ...optionsOf(plan),
  };
}
