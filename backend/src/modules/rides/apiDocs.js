import { ownFieldSchemas } from "#rules";
import {
  cues,
  departures,
  listOf,
  marks,
  position,
  rideCard,
  rideDetails,
  rider,
  shape,
  text,
  whole,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /rides": ["Upcoming rides near a point, soonest first", "Nearby"],
  "POST /rides": ["Post a ride", "Ride", { status: 201 }],
  "GET /rides/{id}": ["One ride", "Ride"],
  "GET /rides/by-slug/{slug}": ["The ride behind a link", "Ride"],
  "PATCH /rides/{id}": [
    "Edit a ride before its kickoff. A message alone can be sent until the ride is over",
    "Ride",
  ],
  "POST /rides/{id}/cancel": ["Cancel a ride", "Ride"],
  "PUT /rides/{id}/rsvp": ["Set whether you are going", "Going"],
  "GET /me/rides": ["Rides you posted, and rides you are going to", "MyRides"],
  "GET /me/stats": ["Your statistics", "Stats"],
};

export const REPLIES = {
  Ride: shape({
    ...rideCard,
    ...rideDetails,
    ...ownFieldSchemas(),
    shapingPoints: listOf(shape({ ...position, leg: whole })),
    marks,
    cues,
    departures,
    host: text.allow(null).description("The title of the organizer's page"),
    attendees: listOf(rider),
  }),
  Nearby: shape({
    rides: listOf(shape({ ...rideCard, distanceFromMeters: whole })),
    next: text.allow(null),
  }),
  Going: shape({ goingCount: whole, attendees: listOf(rider) }),
  MyRides: shape({
    posted: listOf(shape({ ...rideCard, requestId: text.allow(null) })),
    going: listOf(shape(rideCard)),
    underWay: listOf(shape(rideCard)).description(
      "Rides you joined, from their kickoff until their timetable ends",
    ),
  }),
  Stats: shape({ joined: whole, upcoming: whole, posted: whole }),
};
