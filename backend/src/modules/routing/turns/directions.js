import { LRUCache } from "lru-cache";
import { decodePolyline, distancesAlong } from "#rules";
import { rideProfile } from "../../../region/ridingTime.js";
import { ROAD_RANKS } from "../../../region/roadTable.js";
import { bearingFrom, isOnRing, isSlipRoad } from "../../../region/turns.js";
import legRoadsOf from "../line/legRoads.js";
import createCharacters from "./character.js";
import cueOf from "./cues.js";
import movesOf from "./moves.js";
import { passagesOf } from "./passages.js";
import { placesPassed, towardOf } from "./placesPassed.js";
import { stepsOf, stepsUnder } from "./steps.js";

/** A line with less than this on the region's roads is from another map. */
const LEAST_MATCHED = 0.9;
const AT_PLACE_METERS = 300;
/** How many points of the latest routes' segments are kept, for the rides that will be posted on them. */
const LATEST_POINTS = 50_000;

/** The index of the line at which each leg ends: the mark that its distance reaches, since marks don't say which are stops. */
function legEndsOf({ legs, marks }) {
  let meters = 0;
  return legs.map((leg) => {
    meters += leg.distanceMeters;
    return marks.reduce((a, b) =>
      Math.abs(b.meters - meters) < Math.abs(a.meters - meters) ? b : a,
    ).lineIndex;
  });
}

function placeAt(point, places) {
  const [close] = places.placesNear(point, AT_PLACE_METERS);
  const town = places.settlementAt(point);
  return close?.name ?? (town?.within ? town.name : undefined);
}

/** The `{road, roadName}` ridden from a step on. A slip road goes by the road that it leads to. */
function roadFrom(steps, index) {
  const isLinking = (step) => step.way && (isOnRing(step) || isSlipRoad(step));
  let at = index;
  while (steps[at + 1] && isLinking(steps[at])) at++;
  const { way } = steps[at];
  if (!way) return { road: "" };
  const isSignedByName =
    way.rank >= ROAD_RANKS.indexOf("secondary") && way.name !== way.label;
  return {
    road: way.label,
    roadName: (isSignedByName && way.name) || undefined,
  };
}

const withoutBlanks = (fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );

/** A line that has been read, as one segment whose character can be told. */
const segmentOf = ({ line, mapped, along, steps }) => ({
  line: mapped,
  along,
  // Bends are the same at any speed.
  bendMeters: rideProfile(line, along, () => 1).bendMeters,
  ways: steps
    .map(({ way }, i) => ({ way, from: i, to: i + 1 }))
    .filter(({ way }) => way),
});

/** The `cues` and `departures` of a line that has been read, whose legs start at the indexes `starts`. */
function directionsOf(read, starts, { roads, places }) {
  const { line, mapped, along, steps } = read;
  const passages = passagesOf({ line: mapped, along }, roads);
  const passed = placesPassed(read, places);
  const moves = movesOf(passages);
  function wayOnFrom(index) {
    const next = moves.find(({ first }) => first.index > index);
    const end = next?.first.index ?? steps.length;
    return {
      ...roadFrom(steps, index),
      toward: towardOf(passed, read, index, end),
    };
  }

  const cues = moves.map(({ kind, first, last }) => {
    // A turn with a stop in the middle of it is finished after that stop.
    const stop = starts.find((at) => at > first.index && at <= last.index);
    const index = (kind !== "roundabout" && stop) || first.index;
    const own = passages.slice(
      passages.indexOf(first),
      passages.indexOf(last) + 1,
    );
    const place = placeAt(line[index], places);
    const { toward, ...road } = wayOnFrom(last.index);
    return withoutBlanks({
      atMeters: Math.round(along[index]),
      ...line[index],
      ...cueOf(kind, own, mapped, roads),
      ...road,
      place,
      toward: toward === place ? undefined : toward,
    });
  });
  const departures = starts.map((start) => {
    const move = moves.find(
      ({ first, last }) => first.index <= start && start <= last.index,
    );
    const index = Math.min(move?.last.index ?? start, steps.length - 1);
    return withoutBlanks({
      bearing: Math.round(bearingFrom(line, index, 1)) % 360,
      ...wayOnFrom(index),
    });
  });
  return { cues, departures };
}

/** Reads what a rider is told of a route off the region's `roads` and `places`. */
export default function createDirections({ roads, places }) {
  const characterOf = createCharacters({ roads, places });
  const latest = new LRUCache({
    maxSize: LATEST_POINTS,
    sizeCalculation: (segments) =>
      segments.reduce((sum, { line }) => sum + line.length, 0),
  });

  async function readLine({ polyline, marks }, inTurn) {
    const line = decodePolyline(polyline);
    const steps =
      latest.get(polyline)?.flatMap(stepsOf) ??
      (await stepsUnder(line, roads, inTurn));
    // A plan's own points may lie anywhere along a road, so they are not moved onto the map's.
    const planned = new Set(marks.map(({ lineIndex }) => lineIndex));
    const mapped = line.map((point, i) =>
      planned.has(i) ? point : (steps[i]?.start ?? point),
    );
    return { line, mapped, along: distancesAlong(line), steps };
  }

  /**
   * A stored route with its cues and departures read afresh off its line, and its
   * legs' roads and its character if it had none. Null where the region's roads
   * don't run under that line.
   */
  async function withDirections(route, inTurn) {
    const read = await readLine(route, inTurn);
    const { along, steps } = read;
    const stretches = steps.map(({ way }, i) => ({
      label: way?.label,
      meters: along[i + 1] - along[i],
    }));
    const matched = stretches
      .filter(({ label }) => label !== undefined)
      .reduce((sum, { meters }) => sum + meters, 0);
    if (!(matched >= LEAST_MATCHED * along.at(-1))) return null;

    const ends = legEndsOf(route);
    const starts = [0, ...ends.slice(0, -1)];
    const { cues, departures } = directionsOf(read, starts, { roads, places });
    const legs = route.legs.map((leg, i) =>
      leg.roads?.length
        ? leg
        : { ...leg, roads: legRoadsOf(stretches.slice(starts[i], ends[i])) },
    );
    const character = {
      ...(route.character ?? characterOf([segmentOf(read)])),
      turns: cues.length,
    };
    return { ...route, legs, character, cues, departures };
  }

  return {
    withDirections,
    /** The character of a plan that has just been traced. */
    characterOf({ polyline, segments }) {
      latest.set(polyline, segments);
      return characterOf(segments);
    },
  };
}
