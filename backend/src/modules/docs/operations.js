const GPX = "application/gpx+xml";

/**
 * What a route's line can't say about it: `[summary, reply, extras]`, where
 * `reply` names a schema in replies.js or is a media type.
 */
export default {
  "GET /health": ["Whether the server is ready", "Health"],
  "GET /region": ["The region that this server routes in", "Region"],

  "GET /auth/methods": ["Which ways of signing in are on", "Methods"],
  "POST /auth/code": ["Mail a sign-in code", "Done", { status: 202 }],
  "POST /auth/verify": ["Trade a code for a session", "Session"],
  "POST /auth/apple": ["Trade Apple's identity token for a session", "Session"],
  "POST /auth/sign-out": ["Revoke this token", "Done"],

  "POST /route": ["Route through ordered points", "Route"],
  "POST /route/places": ["Fuel and cafés along a route", "Places"],
  "POST /route/gpx": [
    "Turn a GPX file into points",
    "ImportedPlan",
    { takes: GPX },
  ],
  "GET /geocode": ["Search the region's places", "Places"],
  "GET /geocode/reverse": ["Name a position", "Place"],

  "GET /rides": ["Upcoming rides near a point, soonest first", "Nearby"],
  "POST /rides": ["Post a ride", "Ride", { status: 201 }],
  "GET /rides/{id}": ["One ride", "Ride"],
  "GET /rides/by-slug/{slug}": ["The ride behind a link", "Ride"],
  "PATCH /rides/{id}": ["Edit a ride before its kickoff", "Ride"],
  "POST /rides/{id}/cancel": ["Cancel a ride", "Ride"],
  "PUT /rides/{id}/rsvp": ["Set whether you are going", "Going"],

  "GET /me": ["Your account", "User"],
  "PATCH /me": ["Change your name or notification toggles", "User"],
  "DELETE /me": ["Delete your account", "Done"],
  "GET /me/rides": ["Rides you posted, and rides you are going to", "MyRides"],
  "GET /me/stats": ["Your statistics", "Stats"],
  "GET /me/notices": [
    "Unacknowledged notices, and reminders to come",
    "Notices",
  ],
  "POST /me/notices/ack": ["Say what this device showed and holds", "Done"],
  "PUT /me/device": ["Register this device", "Done"],

  "GET /public/rides/{slug}": ["A ride with no names or ids", "PublicRide"],
  "GET /r/{slug}": ["The public page", "text/html"],
  "GET /r/{slug}/route.gpx": ["The exact track and the stops", GPX],
  "GET /r/{slug}/garmin.gpx": ["The track, and a route for Garmin units", GPX],
  "GET /r/{slug}/ride.ics": ["The ride as a calendar event", "text/calendar"],
};
