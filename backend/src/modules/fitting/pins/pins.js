import { decodePolyline, isSamePlace, metersBetween, optionsOf } from "#rules";
import { roundedOf } from "../../../utils/positions.js";
import { matchedShareOf } from "../likeness.js";
import createPicker, { anchorsOf } from "../picker.js";
import Track from "../track.js";
import filledByShape from "./byShape.js";

/**
 * The points that keep other people's routers on a ride's line. All lie on it.
 *
 * @typedef {object} Pins
 * @property {{lat: number, lng: number, name: string, via: boolean}[]} garminPoints
 * @property {{fromMeters: number, toMeters: number, points: object[]}[]} mapsParts
 *   Each has an origin, at most 3 waypoints and a destination. The ride's own places keep their `name`.
 * @property {"roads" | "shape" | "busy"} basis Checked with our router; picked from
 *   the line's shape, as the region lacks its roads; or the same, only because the router was busy.
 */

const GARMIN_POINTS = 50;
const SPANS_PER_PART = 4;
const MOST_PARTS = 30;
/** 90% is promised, and the rest is a margin. */
const WANTED_SHARE = 0.925;
/** Adding points stops here, with enough of them to choose among. */
const AMPLE_SHARE = 0.98;
/** What may be given up for fewer parts, where no points reach the wanted share. */
const SPARE_SHARE = 0.02;
/** Below this the line was made on other roads than the region's. */
const LEAST_SHARE = 0.5;
const UNCHECKED = { spanMeters: 4000, mostParts: 8 };

const partsFor = (spanCount) => Math.ceil(spanCount / SPANS_PER_PART);

function rideOf({ polyline, places, warnings }) {
  const track = new Track(decodePolyline(polyline));
  const ferries = warnings.filter(({ kind }) => kind === "ferry");
  return {
    track,
    places: places.map((place) => ({
      meters: track.along[place.lineIndex],
      place,
    })),
    isAfloat(meters) {
      const { index } = track.pointAt(meters);
      return ferries.some(
        (ferry) => index >= ferry.fromIndex && index < ferry.toIndex,
      );
    },
  };
}

function pointOf(track, { meters, place }) {
  return {
    ...roundedOf(track.pointAt(meters)),
    ...(place && { name: place.name }),
  };
}

/** A unit ends a loop at once unless a via point lies well away from its start. */
function announceFarPoint(points) {
  const away = (point) => metersBetween(points[0], point);
  const farthest = points.reduce((a, b) => (away(b) > away(a) ? b : a));
  if (!points.some((point) => point.via && away(point) >= away(farthest) / 2)) {
    Object.assign(farthest, { name: "Turning point", via: true });
  }
}

/** A unit's router is not ours, so the points that ours can spare are used too. */
function garminPointsOf(ride, anchors) {
  const points = filledByShape(ride, anchors, GARMIN_POINTS).map(
    (anchor, i) => ({
      name: `Shaping ${i}`,
      ...pointOf(ride.track, anchor),
      via: Boolean(anchor.place),
    }),
  );
  if (isSamePlace(ride.places[0].place, ride.places.at(-1).place))
    announceFarPoint(points);
  return points;
}

function mapsPartsOf({ track }, anchors) {
  const spanCount = anchors.length - 1;
  const count = partsFor(spanCount);
  const startOf = (part) => Math.round((part * spanCount) / count);
  return Array.from({ length: count }, (_, part) => {
    const own = anchors.slice(startOf(part), startOf(part + 1) + 1);
    return {
      fromMeters: Math.round(own[0].meters),
      toMeters: Math.round(own.at(-1).meters),
      points: own.map((anchor) => pointOf(track, anchor)),
    };
  });
}

/** @returns {Pins} */
export function pinsByShape(given) {
  const ride = rideOf(given);
  const parts = Math.min(
    partsFor(ride.track.meters / UNCHECKED.spanMeters),
    UNCHECKED.mostParts,
  );
  const count = parts * SPANS_PER_PART + 1;
  return {
    garminPoints: garminPointsOf(ride, ride.places),
    mapsParts: mapsPartsOf(ride, filledByShape(ride, ride.places, count)),
    basis: "shape",
  };
}

/** The spans that fill the fewest parts and still hold the line. */
async function fewestPartsOf(picker, spans) {
  const least = Math.min(WANTED_SHARE, matchedShareOf(spans) - SPARE_SHARE);
  let best = spans;
  for (let parts = partsFor(spans.length) - 1; parts > 0; parts--) {
    const room = parts * SPANS_PER_PART;
    const fewer = await picker.withFewerPoints(best, room);
    if (fewer.length > room || matchedShareOf(fewer) < least) break;
    best = fewer;
  }
  return best;
}

/** @returns {Promise<Pins>} */
export async function pinsByRoads(given, router) {
  const ride = rideOf(given);
  const picker = createPicker(ride.track, router, { shaping: false });
  const onRoad = await Promise.all(
    ride.places.map(({ meters }) => picker.anchorAt(meters)),
  );
  if (onRoad.includes(null)) return pinsByShape(given);

  const found = await picker.withMorePoints(
    await picker.spansThrough(
      ride.places.map((anchor, i) => ({ ...onRoad[i], ...anchor })),
      () => optionsOf({ style: "fastest" }),
    ),
    (spans) =>
      spans.length >= MOST_PARTS * SPANS_PER_PART ||
      matchedShareOf(spans) >= AMPLE_SHARE,
  );
  if (matchedShareOf(found) < LEAST_SHARE) return pinsByShape(given);
  const needed = await picker.withFewerPoints(found);
  const forGarmin = await picker.withFewerPoints(needed, GARMIN_POINTS - 1);
  return {
    garminPoints: garminPointsOf(ride, anchorsOf(forGarmin)),
    mapsParts: mapsPartsOf(
      ride,
      anchorsOf(await fewestPartsOf(picker, needed)),
    ),
    basis: "roads",
  };
}
