import {
  LIMITS,
  boundsAround,
  clipText,
  decodePolyline,
  metersBetween,
  nearestOnLine,
} from "#rules";
import { coordinatesText } from "./coordinates.js";

const LANDMARK_METERS = 60;
const STREET_METERS = 150;

function nearestOf(items, metersTo, limit) {
  let best = null;
  for (const item of items) {
    const meters = metersTo(item);
    if (meters <= limit) [best, limit] = [item, meters];
  }
  return best;
}

/** Names a dropped pin: a landmark, a street or a town, and never a house. */
export default function createNaming(db, settlements, landmarks) {
  const streetsIn = db.prepare(
    "SELECT name, line FROM streets WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?",
  );

  function spotAt(point) {
    const close = [];
    landmarks.someAround(
      point,
      LANDMARK_METERS,
      (place) => void close.push(place),
    );
    return (
      nearestOf(
        close,
        (place) => metersBetween(point, place),
        LANDMARK_METERS,
      ) ??
      nearestOf(
        streetsIn.all(boundsAround(point, STREET_METERS)),
        (street) => nearestOnLine(point, decodePolyline(street.line)).offMeters,
        STREET_METERS,
      )
    );
  }

  function nameOf(spot, town) {
    if (!town) return spot;
    if (!spot) return town.within ? town.name : `Near ${town.name}`;
    return `${spot}, ${town.within ? "" : "near "}${town.name}`;
  }

  return (point) =>
    clipText(
      nameOf(spotAt(point)?.name, settlements.around(point)) ??
        coordinatesText(point),
      LIMITS.placeName.max,
    );
}
