import { PACES } from "#rules";
import {
  cues,
  departures,
  listOf,
  number,
  oneOf,
  rideDetails,
  rideSummary,
  shape,
  text,
} from "../../lib/replyShapes.js";

const GPX = "application/gpx+xml";

export const OPERATIONS = {
  "GET /public/rides/{slug}": ["A ride with no names or ids", "PublicRide"],
  "GET /me/role/{slug}": ["Your part in the ride behind a link", "Role"],
  "GET /r/{slug}": ["The public page", "text/html"],
  "GET /r/{slug}/roadbook": ["The turns, for a phone or paper", "text/html"],
  "GET /r/{slug}/route.gpx": ["The exact track and the stops", GPX],
  "GET /r/{slug}/track.gpx": ["The exact track alone, for Calimoto", GPX],
  "GET /r/{slug}/garmin.gpx": ["The track, and a route for Garmin units", GPX],
  "GET /r/{slug}/ride.ics": ["The ride as a calendar event", "text/calendar"],
  "GET /p/{slug}": ["An organizer's coming rides", "text/html"],
  "GET /p/{slug}/rides.ics": ["Those rides as a feed", "text/calendar"],
  "GET /privacy": ["What is kept, and whom to contact", "text/html"],
};

const directionsUrls = {
  url: text.description("For Google Maps"),
  appleUrl: text,
};

export const REPLIES = {
  PublicRide: shape({
    ...rideSummary,
    ...rideDetails,
    host: text.allow(null).description("The title of the organizer's page"),
    cues,
    departures,
    pace: oneOf(PACES),
    mapsLinks: listOf(
      shape({
        ...directionsUrls,
        fromHere: shape(directionsUrls).description("From where the rider is"),
        fromMeters: number,
        toMeters: number,
        endsAt: text.optional().description("The stop where it ends"),
        endsNear: text.optional().description("Otherwise, the nearest town"),
      }),
    ).description(
      "The ride in parts of at most 3 waypoints. Each stop ends one",
    ),
  }),
  Role: shape({ role: oneOf(["organizer", "going"]).allow(null) }),
};
