import { rideDetails, rideSummary, shape } from "../../lib/replyShapes.js";

const GPX = "application/gpx+xml";

export const OPERATIONS = {
  "GET /public/rides/{slug}": ["A ride with no names or ids", "PublicRide"],
  "GET /r/{slug}": ["The public page", "text/html"],
  "GET /r/{slug}/route.gpx": ["The exact track and the stops", GPX],
  "GET /r/{slug}/garmin.gpx": ["The track, and a route for Garmin units", GPX],
  "GET /r/{slug}/ride.ics": ["The ride as a calendar event", "text/calendar"],
};

export const REPLIES = {
  PublicRide: shape({ ...rideSummary, ...rideDetails }),
};
