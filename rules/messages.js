import { LIMITS } from "./limits.js";

export const MESSAGES = {
  noRoute: "Couldn't find a road route between these points",
  loopNeedsStop: "Add a stop to make a loop",
  tooManyStops: `A ride can have up to ${LIMITS.stops} stops`,
  tooManyShapingPoints: `A ride can have up to ${LIMITS.shapingPoints} shaping points`,
  tooManyAvoidedRoads: `A ride can avoid up to ${LIMITS.avoidRoads} roads`,
  tooManySavedRoutes: `You can keep up to ${LIMITS.savedRoutes} routes. Remove one first`,
  gpxTooLarge: `This file is over ${LIMITS.gpxBytes / 2 ** 20} MB, the limit for an import`,
  kickoffTooSoon: `Kickoff must be at least ${LIMITS.kickoffMinMinutes} minutes from now`,
  kickoffTooFar: `Kickoff must be within ${LIMITS.kickoffMaxDays} days`,
  kickoffSkipped: "The clocks skip that time on this date. Choose another time",
  kickoffInvalid: "Choose a date and time for kickoff",
  meetingPassed: "That meeting time has already passed",
  rsvpFailed: "Couldn't update RSVP",
  offline: "You're offline",
  savedResults: "Showing saved results",
  noRidesNearby: "No upcoming rides nearby",
  rideNotFound: "Ride not found",
  rideCanceled: "This ride is canceled",
  rideStarted: "This ride has already started",
  rideOver: "This ride is over",
  organizerOnly: "Only the organizer can change this ride",
  organizerRsvp: "You're the organizer of this ride",
  staleEdit: "This ride was changed somewhere else. Reload it and edit again",
  formerRider: "Former rider",
};

/** Why one point of a route cannot be reached, by the `reason` of a 422. */
export const UNREACHABLE = {
  noRoadNear: "No road within 1 km",
  outsideRegion: "Outside the mapped region",
  notConnected: "No road connects it to the rest of the route",
};
