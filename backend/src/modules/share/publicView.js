import { CHANGE_FIELDS, tidyLine, tidyParagraphs } from "#rules";

// XML has no way to write a control character or half a surrogate pair, and
// names from map data have not been through the ride's validator.
const line = (text) => tidyLine((text ?? "").toWellFormed());
const paragraphs = (text) => tidyParagraphs((text ?? "").toWellFormed());

const pick = (source, keys) =>
  Object.fromEntries(keys.map((key) => [key, source[key]]));
const pickEach = (list, keys) => list.map((item) => pick(item, keys));

const publicPlace = ({ name, lat, lng }) => ({ name: line(name), lat, lng });

/**
 * All that a link may reveal of a ride, and the only input to the page, JSON,
 * pictures and files. Nested objects are picked too, so that a field added to
 * a ride stays private until it is listed here.
 */
export default function publicViewOf(ride) {
  return {
    ...pick(ride, [
      "shareSlug",
      "shareUrl",
      "revision",
      "sample",
      "kickoffAt",
      "meetMinutes",
      "timezone",
      "routePolyline",
      "distanceMeters",
      "durationSeconds",
      "bendShare",
      "goingCount",
      "createdAt",
      "updatedAt",
      "canceledAt",
    ]),
    title: line(ride.title),
    notes: paragraphs(ride.notes),
    cancelReason: line(ride.cancelReason) || null,
    zone: {
      name: ride.zone.name,
      spans: pickEach(ride.zone.spans, ["from", "offsetMinutes", "label"]),
    },
    startPoint: publicPlace(ride.startPoint),
    endPoint: publicPlace(ride.endPoint),
    stops: ride.stops.map((stop) => ({
      ...publicPlace(stop),
      pauseMinutes: stop.pauseMinutes ?? 0,
    })),
    legs: pickEach(ride.legs, ["distanceMeters", "durationSeconds", "roads"]),
    warnings: ride.warnings.map((warning) => ({
      ...pick(warning, ["kind", "distanceMeters", "lat", "lng"]),
      ...pick(warning, ["fromIndex", "toIndex", "rule"]),
      place: line(warning.place),
    })),
    fuelGaps: pickEach(ride.fuelGaps, ["fromMeters", "distanceMeters"]),
    changes: pickEach(ride.changes, CHANGE_FIELDS),
  };
}
