import { metersBetween } from "./geo.js";

const SAME_PLACE_METERS = 50;

export const isSamePlace = (a, b) => metersBetween(a, b) < SAME_PLACE_METERS;

/** Start, stops and destination, in order. */
export const placesOfRide = (ride) => [
  ride.startPoint,
  ...ride.stops,
  ride.endPoint,
];

/** A ride as the ordered points of `POST /route`, shaping points included. */
export const pointsOfRide = (ride) =>
  placesOfRide(ride).flatMap((place, leg) => [
    place,
    ...(ride.shapingPoints ?? [])
      .filter((point) => point.leg === leg)
      .map(({ lat, lng }) => ({ lat, lng, shaping: true })),
  ]);

/** The reverse of `pointsOfRide`: the route fields of `POST /rides`. */
export function rideFieldsOfPoints(points) {
  const places = [];
  const shapingPoints = [];
  for (const { name, lat, lng, shaping, pauseMinutes = 0 } of points) {
    if (shaping) shapingPoints.push({ lat, lng, leg: places.length - 1 });
    else places.push({ name, lat, lng, pauseMinutes });
  }
  const terminus = ({ name, lat, lng }) => ({ name, lat, lng });
  return {
    startPoint: terminus(places[0]),
    endPoint: terminus(places[places.length - 1]),
    stops: places.slice(1, -1),
    shapingPoints,
  };
}
