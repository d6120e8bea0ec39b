import {
  DAY,
  MESSAGES,
  PACE_TIME_SHARES,
  distancesAlong,
  encodePolyline,
  isSamePlace,
  roughlyRetimed,
} from "#rules";
import { timezoneAt, zoneOf } from "../../src/lib/timeZones.js";
import HttpError from "../../src/utils/HttpError.js";

const METERS_A_SECOND = 15;

/** The one point that the straight-line router can't reach. */
export const AT_SEA = { name: "At sea", lat: 54, lng: -4 };

const unroutable = (code, details) =>
  new HttpError({ status: 422, code, message: MESSAGES[code], ...details });

function legsOf(points, pace) {
  const along = distancesAlong(points);
  const stops = [...along].filter((_, i) => !points[i].shaping);
  return stops.slice(1).map((meters, i) => ({
    distanceMeters: Math.round(meters - stops[i]),
    durationSeconds: Math.round(
      (PACE_TIME_SHARES[pace] * (meters - stops[i])) / METERS_A_SECOND,
    ),
    roads: [],
  }));
}

async function route({ points, pace = "steady" }) {
  const pointIndex = points.findIndex((point) => isSamePlace(point, AT_SEA));
  if (pointIndex >= 0) {
    throw unroutable("noRoute", { pointIndex, reason: "noRoadNear" });
  }
  if (points.every((point) => isSamePlace(point, points[0]))) {
    throw unroutable("loopNeedsStop");
  }
  const legs = legsOf(points, pace);
  const total = (field) => legs.reduce((sum, leg) => sum + leg[field], 0);
  return {
    polyline: encodePolyline(points),
    distanceMeters: total("distanceMeters"),
    durationSeconds: total("durationSeconds"),
    legs,
    marks: Array.from(distancesAlong(points), (meters, lineIndex) => ({
      lineIndex,
      meters: Math.round(meters),
    })),
    cues: [],
    departures: [],
    warnings: [],
    closures: [],
    bendShare: 0,
    fuelGaps: [],
    timezone: timezoneAt(points[0]),
  };
}

async function preview(request) {
  const { closures, cues, departures, ...reply } = await route(request);
  const now = Date.now();
  const points = request.points.map((point, lineIndex) => ({
    ...point,
    ...(!point.shaping && { name: point.name || "Dropped pin" }),
    lineIndex,
    offMeters: 0,
  }));
  const zone = zoneOf(reply.timezone, now, now + 200 * DAY);
  const avoided = (request.avoidRoads ?? []).map(() => ({
    road: "",
    polylines: [],
    isRidden: false,
    riddenMeters: 0,
  }));
  return { ...reply, points, zone, avoided, rerouted: [] };
}

/** The routing service's shapes, with straight lines for roads. */
export const createStraightLineRouting = () => ({
  route,
  preview,
  retimed: async (stored, plan, pace) =>
    roughlyRetimed(stored, plan.pace, pace),
  warningsOn: async ({ warnings }) => warnings,
  withDirections: async () => null,
});
