import {
  placesOfRide,
  pointsOfRide,
  toIso,
  toLocalText,
  whyNotKickoff,
} from "#rules";
import { kickoffOf, zoneOf } from "../../lib/timeZones.js";
import { newId, newSlug } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";

const CHANGES_KEPT = 10;

const NO_SUCH_LEG = {
  status: 400,
  code: "badInput",
  message: "A shaping point names a leg that this ride doesn't have",
};

const positionsOf = (points) =>
  points.map(({ lat, lng, shaping = false }) => [lat, lng, shaping]);
const placesOf = (ride) => positionsOf(placesOfRide(ride));
const pausesOf = (ride) => ride.stops.map((stop) => stop.pauseMinutes ?? 0);
const lineInputsOf = (ride) => [
  positionsOf(pointsOfRide(ride)),
  ride.style,
  [...ride.avoid].sort(),
];
const wordsOf = (ride) => [
  ride.title,
  ride.notes,
  placesOfRide(ride).map((place) => place.name),
];

const differ = (a, b, partOf) =>
  JSON.stringify(partOf(a)) !== JSON.stringify(partOf(b));

function withFields(before, body) {
  const { kickoffAt, kickoffLocal, requestId, revision, ...fields } = body;
  const ride = { ...before, ...fields };
  // The old shaping points' legs mean nothing among a different number of stops.
  if (!body.shapingPoints && ride.stops.length !== before.stops.length) {
    ride.shapingPoints = [];
  }
  if (ride.shapingPoints.some(({ leg }) => leg > ride.stops.length)) {
    refuse(NO_SUCH_LEG);
  }
  return ride;
}

function kickoffAfter(before, body, timezone) {
  const was = before.kickoffAt;
  // The same wall clock is the same kickoff, even in an hour that comes twice.
  const sameClock =
    was &&
    timezone === before.timezone &&
    body.kickoffLocal === toLocalText(was, zoneOf(timezone, was, was));
  const asked = sameClock ? was : kickoffOf(body, timezone);
  return asked === undefined ? was : asked;
}

/** What riders should be told of an edit, or null. */
function changeOf(before, after, now) {
  const news = Object.entries({
    kickoffWas: before.kickoffAt !== after.kickoffAt && toIso(before.kickoffAt),
    route:
      before.routePolyline !== after.routePolyline ||
      differ(before, after, placesOf),
    notes: before.notes !== after.notes,
  }).filter(([, value]) => value);
  if (news.length === 0) return null;
  const kickoffAt = toIso(after.kickoffAt);
  return { at: toIso(now), kickoffAt, ...Object.fromEntries(news) };
}

/** Works out the record that a request asks for. It routes, but stores nothing. */
export default function createDrafting({ routing, clock }) {
  async function lineOf(ride) {
    const { style, avoid } = ride;
    const route = await routing.plan({
      points: pointsOfRide(ride),
      style,
      avoid,
    });
    return {
      routePolyline: route.polyline,
      distanceMeters: route.distanceMeters,
      durationSeconds: route.durationSeconds,
      legs: route.legs,
      bendShare: route.bendShare,
      fuelGaps: route.fuelGaps,
      timezone: route.timezone,
      roadFacts: { warnings: route.warnings, closures: route.closures },
    };
  }

  async function apply(before, body) {
    const ride = withFields(before, body);
    if (!before.routePolyline || differ(before, ride, lineInputsOf)) {
      Object.assign(ride, await lineOf(ride));
    }
    const { timezone, roadFacts } = ride;
    ride.kickoffAt = kickoffAfter(before, body, timezone);
    if (ride.kickoffAt !== before.kickoffAt) {
      refuse(whyNotKickoff(ride.kickoffAt, clock.now()));
    }
    ride.warnings = await routing.warningsOn(
      { ...roadFacts, timezone },
      { kickoffAt: ride.kickoffAt, pauses: pausesOf(ride) },
    );
    ride.updatedAt = clock.now();
    return ride;
  }

  return {
    async newRide(organizerId, body) {
      const blank = {
        id: newId(),
        organizerId,
        shareSlug: newSlug(),
        revision: 1,
        goingCount: 0,
        canceledAt: null,
        cancelReason: null,
        notes: "",
        stops: [],
        shapingPoints: [],
        style: "fastest",
        avoid: [],
        changes: [],
      };
      const ride = await apply(blank, body);
      return { ...ride, createdAt: ride.updatedAt };
    },

    /** `{ride, change}`, or null when the edit leaves everything as it was. */
    async editedRide(before, body) {
      const ride = await apply(before, body);
      const change = changeOf(before, ride, ride.updatedAt);
      const parts = [wordsOf, pausesOf, lineInputsOf];
      if (!change && !parts.some((part) => differ(before, ride, part))) {
        return null;
      }
      ride.revision += 1;
      if (change)
        ride.changes = [change, ...ride.changes].slice(0, CHANGES_KEPT);
      return { ride, change };
    },
  };
}
