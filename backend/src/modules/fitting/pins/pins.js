import { decodePolyline, optionsOf } from "#rules";
import { roundedOf } from "../../../utils/positions.js";
import { matchedShareOf } from "../likeness.js";
import createPicker, { anchorsOf } from "../picker.js";
import Track from "../track.js";
import filledByShape from "./byShape.js";
import garminPointsOf, { GARMIN_POINTS } from "./garminPoints.js";
import {
  STRETCHES_PER_PART,
  inFewestParts,
  partsFor,
  partsOfLeg,
} from "./mapsParts.js";

/**
 * @typedef {object} RideToPin
 * @property {string} polyline
 * @property {{name: string, lat: number, lng: number, lineIndex: number}[]} places The start, stops and finish.
 * @property {import("#rules").Warning[]} warnings
 * @property {string[][]} [legAvoids] The kinds of road that the plan keeps each leg off.
 * @property {(point: object) => ?import("#rules").Position} [settlementAt] The centre of the settlement around a point.
 */

/**
 * The points that keep other people's routers on a ride's line. All lie on it.
 *
 * @typedef {object} Pins
 * @property {{lat: number, lng: number, name: string, via: boolean}[]} garminPoints
 * @property {{fromMeters: number, toMeters: number, points: object[], avoid: string[]}[]} mapsParts
 *   Each has an origin, at most 3 waypoints and a destination. The ride's own places keep their `name`.
 * @property {"roads" | "shape"} basis Checked with our router, or picked from the line's shape alone.
 */

const MOST_STRETCHES = 120;
/** Adding points stops here, with enough of them to choose among. */
const AMPLE_SHARE = 0.98;
/** Below this the line was made on other roads than the region's. */
const LEAST_SHARE = 0.5;
const BY_SHAPE = { leastGapMeters: 4000, mostStretches: 24 };

const WARNING_OF_AVOID = {
  motorways: "motorway",
  tolls: "toll",
  ferries: "ferry",
};

/** @param {RideToPin} given */
function rideOf(given) {
  const { places, warnings, legAvoids = [], settlementAt = () => null } = given;
  const track = new Track(decodePolyline(given.polyline));
  const rides = (kind, fromIndex, toIndex) =>
    warnings.some(
      (warning) =>
        warning.kind === kind &&
        warning.fromIndex < toIndex &&
        warning.toIndex > fromIndex,
    );
  return {
    track,
    settlementAt,
    places: places.map((place) => ({
      meters: track.along[place.lineIndex],
      place,
    })),
    isAfloat(meters) {
      const { index } = track.pointAt(meters);
      return rides("ferry", index, index + 1);
    },
    /** What a maps app is to avoid on a leg. Told to avoid a toll that we could not, it would leave the line. */
    avoidOn: (leg) =>
      (legAvoids[leg] ?? []).filter(
        (kind) =>
          kind in WARNING_OF_AVOID &&
          !rides(
            WARNING_OF_AVOID[kind],
            places[leg].lineIndex,
            places[leg + 1].lineIndex,
          ),
      ),
    pointOf: ({ meters, place }) => ({
      ...roundedOf(track.pointAt(meters)),
      ...(place && { name: place.name }),
    }),
  };
}

/** Each of `legs` is one leg's anchors. */
const mapsPartsOf = (ride, legs) =>
  legs.flatMap((anchors, leg) =>
    partsOfLeg(ride, anchors).map((own) => ({
      fromMeters: Math.round(own[0].meters),
      toMeters: Math.round(own.at(-1).meters),
      points: own.map(ride.pointOf),
      avoid: ride.avoidOn(leg),
    })),
  );

/**
 * @param {RideToPin} given
 * @returns {Pins}
 */
export function pinsByShape(given) {
  const ride = rideOf(given);
  const gapMeters = Math.max(
    BY_SHAPE.leastGapMeters,
    ride.track.meters / BY_SHAPE.mostStretches,
  );
  const legs = ride.places.slice(1).map((to, i) => {
    const from = ride.places[i];
    const parts = partsFor((to.meters - from.meters) / gapMeters);
    return filledByShape(ride, [from, to], parts * STRETCHES_PER_PART + 1);
  });
  return {
    garminPoints: garminPointsOf(ride, ride.places),
    mapsParts: mapsPartsOf(ride, legs),
    basis: "shape",
  };
}

function byLeg(stretches) {
  const legs = [];
  for (const stretch of stretches) {
    if (stretch.from.place) legs.push([]);
    legs.at(-1).push(stretch);
  }
  return legs;
}

/**
 * Our own fastest style stands in for the other routers. It avoids nothing, since
 * a Garmin cannot be told to, and so the points hold the line by themselves.
 *
 * @param {RideToPin} given
 * @returns {Promise<Pins>}
 */
export async function pinsByRoads(given, router) {
  const ride = rideOf(given);
  const picker = createPicker(ride.track, router, { shaping: false });
  const onRoad = await Promise.all(
    ride.places.map(({ meters }) => picker.anchorAt(meters)),
  );
  if (onRoad.includes(null)) return pinsByShape(given);

  const found = await picker.withMorePoints(
    await picker.segmentsThrough(
      ride.places.map((anchor, i) => ({ ...onRoad[i], ...anchor })),
      () => optionsOf({ style: "fastest" }),
    ),
    (stretches) =>
      stretches.length >= MOST_STRETCHES ||
      matchedShareOf(stretches) >= AMPLE_SHARE,
  );
  if (matchedShareOf(found) < LEAST_SHARE) return pinsByShape(given);
  const needed = await picker.withFewerPoints(found);
  const forGarmin = await picker.withFewerPoints(needed, GARMIN_POINTS - 1);
  const forMaps = await inFewestParts(picker, byLeg(needed));
  return {
    garminPoints: garminPointsOf(ride, anchorsOf(forGarmin)),
    mapsParts: mapsPartsOf(ride, forMaps.map(anchorsOf)),
    basis: "roads",
  };
}
