import { CHANGE_FIELDS, planOfRide, tidyLine, tidyParagraphs } from "#rules";

// XML has no way to write a control character or half a surrogate pair, and
// names from map data have not been through the ride's validator.
const line = (text) => tidyLine((text ?? "").toWellFormed());
const paragraphs = (text) => tidyParagraphs((text ?? "").toWellFormed());
const lineIfAny = (text) => line(text) || undefined;

const pick = (source, keys) =>
  Object.fromEntries(keys.map((key) => [key, source[key]]));
const pickEach = (list, keys) => list.map((item) => pick(item, keys));

const publicPlace = ({ name, detail, lat, lng }) => ({
  name: line(name),
  detail: lineIfAny(detail),
  lat,
  lng,
});

// Between them, these two list all that a link may reveal of a ride, and are
// the only input to the pages, JSON, pictures and files. Nested objects are
// picked too, so that a field added to a ride stays private until it is listed.

/** For a ride without its line, as an organizer's page lists it. */
export const publicSummaryOf = (ride) => ({
  ...pick(ride, [
    "shareSlug",
    "shareUrl",
    "revision",
    "sample",
    "kickoffAt",
    "meetMinutes",
    "timezone",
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
    purpose: stop.purpose,
    pauseMinutes: stop.pauseMinutes ?? 0,
  })),
  legs: ride.legs.map((leg) => ({
    ...pick(leg, ["distanceMeters", "durationSeconds"]),
    roads: leg.roads.map(line),
  })),
  changes: pickEach(ride.changes, CHANGE_FIELDS),
});

/** For a whole ride. `placeMarks` has a mark for each of `placesOfRide`. */
export default function publicViewOf(ride) {
  const { points } = planOfRide(ride);
  return {
    ...publicSummaryOf(ride),
    host: line(ride.host) || null,
    routePolyline: ride.routePolyline,
    placeMarks: pickEach(
      ride.marks.filter((_, i) => !points[i].shaping),
      ["lineIndex", "meters"],
    ),
    cues: ride.cues.map((cue) => ({
      ...pick(cue, ["atMeters", "lat", "lng", "turn", "exit"]),
      road: line(cue.road),
      place: lineIfAny(cue.place),
      toward: lineIfAny(cue.toward),
    })),
    warnings: ride.warnings.map((warning) => ({
      ...pick(warning, ["kind", "distanceMeters", "lat", "lng"]),
      ...pick(warning, ["fromIndex", "toIndex", "rule"]),
      place: line(warning.place),
    })),
    fuelGaps: pickEach(ride.fuelGaps, ["fromMeters", "distanceMeters"]),
  };
}
