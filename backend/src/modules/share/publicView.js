import {
  CHANGE_FIELDS,
  decodePolyline,
  distancesAlong,
  isErasedRide,
  isPublicField,
  kindsAvoidedBy,
  ownFieldsOf,
  planOfRide,
  segmentOptionsOf,
  tidyLine,
  tidyParagraphs,
} from "#rules";
import { passOf } from "../../utils/positions.js";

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

const publicCharacter = (character) => ({
  ...pick(character, [
    "turns",
    "openBendShare",
    "laneShare",
    "townShare",
    "ferryShare",
  ]),
  via: character.via.map(line),
});

/** What a cue or a departure says of the road to take. */
const publicRoad = ({ road, roadName, toward }) => ({
  road: line(road),
  roadName: lineIfAny(roadName),
  toward: lineIfAny(toward),
});

/** Those of `RIDE_FIELDS` whose row says so. */
const publicFieldsOf = (ride) =>
  Object.fromEntries(
    Object.entries(ownFieldsOf(ride, isPublicField)).map(([key, value]) => [
      key,
      typeof value === "string" ? paragraphs(value) : value,
    ]),
  );

function publicWarningsOf({ warnings, routePolyline }) {
  if (warnings.length === 0) return [];
  const points = decodePolyline(routePolyline);
  const along = distancesAlong(points);
  // A ford is a spot, which can lie well into its stretch.
  const metersTo = ({ kind, fromIndex, toIndex, ...spot }) =>
    kind === "ford"
      ? passOf(spot, { line: points, along }, along[fromIndex], along[toIndex])
          .meters
      : along[fromIndex];
  return warnings.map((warning) => ({
    ...pick(warning, ["kind", "distanceMeters", "lat", "lng"]),
    ...pick(warning, ["fromIndex", "toIndex", "rule"]),
    atMeters: Math.round(metersTo(warning)),
    place: line(warning.place),
  }));
}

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
    "pace",
    "timezone",
    "distanceMeters",
    "durationSeconds",
    "bendShare",
    "goingCount",
    "createdAt",
    "updatedAt",
    "canceledAt",
  ]),
  ...publicFieldsOf(ride),
  title: line(ride.title),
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
  character: ride.character ? publicCharacter(ride.character) : null,
  changes: pickEach(ride.changes, CHANGE_FIELDS),
  ...(isErasedRide(ride) && { routePolyline: "" }),
});

/**
 * For a whole ride. `placeMarks` has a mark for each of `placesOfRide`, and
 * `legAvoids` the kinds of road that each leg was planned to keep off.
 */
export default function publicViewOf(ride) {
  const plan = planOfRide(ride);
  const isAtPlace = (_, i) => !plan.points[i].shaping;
  return {
    ...publicSummaryOf(ride),
    host: line(ride.host) || null,
    routePolyline: ride.routePolyline,
    placeMarks: pickEach(ride.marks.filter(isAtPlace), ["lineIndex", "meters"]),
    legAvoids: segmentOptionsOf(plan).filter(isAtPlace).map(kindsAvoidedBy),
    cues: ride.cues.map((cue) => ({
      ...pick(cue, ["atMeters", "lat", "lng", "turn", "exit"]),
      ...pick(cue, ["junction", "sketch"]),
      ...publicRoad(cue),
      crosses: lineIfAny(cue.crosses),
      place: lineIfAny(cue.place),
    })),
    departures: (ride.departures ?? []).map((departure) => ({
      bearing: departure.bearing,
      ...publicRoad(departure),
    })),
    warnings: publicWarningsOf(ride),
    fuelGaps: pickEach(ride.fuelGaps, ["fromMeters", "distanceMeters"]),
  };
}
