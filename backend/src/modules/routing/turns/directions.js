import { decodePolyline, distancesAlong, metersBetween } from "#rules";
import { rideProfile } from "../../../region/ridingTime.js";
import { ROAD_RANKS } from "../../../region/roadTable.js";
import { bearingFrom, isOnRing, isSlipRoad } from "../../../region/turns.js";
import legRoadsOf from "../line/legRoads.js";
import { matchSteps } from "../line/matching.js";
import { characterOf, surveyOf } from "./character.js";
import cueOf from "./cues.js";
import { isSameNode } from "./junctions.js";
import movesOf from "./moves.js";
import { passagesOf } from "./passages.js";
import { placesPassed, towardOf } from "./placesPassed.js";

/** A line with less than this on the region's roads is from another map. */
const LEAST_MATCHED = 0.9;
const STEPS_AT_ONCE = 250;
const AT_PLACE_METERS = 300;
/** A newer map may have moved a road's point this far from where a stored line has it. */
const MOVED_METERS = 10;

/** The point of a step's way that stands for the step's start: that start itself, unless the map has changed. */
function onMap(point, { way, near }) {
  const nodesOf = (steps) => steps.flatMap(({ a, b }) => [a, b]);
  if (near.some(({ a, b }) => isSameNode(a, point) || isSameNode(b, point)))
    return point;
  const offOf = (node) => metersBetween(node, point);
  const [nearest] = nodesOf(near.filter((step) => step.way.id === way?.id))
    .filter((node) => offOf(node) < MOVED_METERS)
    .sort((a, b) => offOf(a) - offOf(b));
  return nearest ?? point;
}

/** Each step's `way`, and its `start` on the map. A long line is read a little at a time, so that other requests get their turn. */
async function stepsOf(line, roads, inTurn) {
  const steps = [];
  const matches = matchSteps(line, roads);
  function readOn() {
    const end = Math.min(steps.length + STEPS_AT_ONCE, line.length - 1);
    for (let i = steps.length; i < end; i++) {
      const match = matches.next().value;
      steps.push({ way: match.way, start: onMap(line[i], match) });
    }
  }
  while (steps.length < line.length - 1) await inTurn(readOn);
  return steps;
}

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

/** `{road, roadName}` of what is ridden from one step to another. A slip road goes by the road that it leads to. */
function roadBetween(steps, from, to) {
  const ridden = steps
    .slice(from, Math.max(to, from + 1))
    .filter(({ way }) => way);
  const isRoad = (step) => !isOnRing(step) && !isSlipRoad(step);
  const { way } = ridden.find(isRoad) ?? ridden[0] ?? {};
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

function characterOfLine({ line, along, steps, passages, passed }, roads) {
  const segment = {
    line,
    along,
    // Bends are the same at any speed.
    bendMeters: rideProfile(line, along, () => 1).bendMeters,
    ways: steps
      .map(({ way }, i) => ({ way, from: i, to: i + 1 }))
      .filter(({ way }) => way),
  };
  const survey = surveyOf(segment, passages, passed);
  return characterOf([{ segment, survey, from: 0, to: steps.length }], roads);
}

/** The `cues` and `departures` of a line that has been read, whose legs start at the indexes `starts`. */
function directionsOf(read, starts, { roads, places }) {
  const { line, mapped, along, steps, passages, passed } = read;
  const moves = movesOf(passages);
  function wayOnFrom(index) {
    const next = moves.find(({ first }) => first.index > index);
    const end = next?.first.index ?? steps.length;
    return {
      ...roadBetween(steps, index, end),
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

/**
 * A stored route with its cues and departures read afresh off its line, and its
 * legs' roads and its character if it had none. Null where the region's roads
 * don't run under that line.
 */
export default async function withDirections(route, { roads, places, inTurn }) {
  const line = decodePolyline(route.polyline);
  const along = distancesAlong(line);
  const steps = await stepsOf(line, roads, inTurn);
  const stretches = steps.map(({ way }, i) => ({
    label: way?.label,
    meters: along[i + 1] - along[i],
  }));
  const matched = stretches
    .filter(({ label }) => label !== undefined)
    .reduce((sum, { meters }) => sum + meters, 0);
  if (!(matched >= LEAST_MATCHED * along.at(-1))) return null;

  // A plan's own points may lie anywhere along a road.
  const planned = new Set(route.marks.map(({ lineIndex }) => lineIndex));
  const mapped = line.map((point, i) =>
    planned.has(i) ? point : (steps[i]?.start ?? point),
  );
  const passages = passagesOf({ line: mapped, along }, roads);
  const passed = placesPassed({ line, along }, places);
  const read = { line, mapped, along, steps, passages, passed };
  const ends = legEndsOf(route);
  const starts = [0, ...ends.slice(0, -1)];
  const { cues, departures } = directionsOf(read, starts, { roads, places });
  const legs = route.legs.map((leg, i) =>
    leg.roads?.length
      ? leg
      : { ...leg, roads: legRoadsOf(stretches.slice(starts[i], ends[i])) },
  );
  const character = {
    ...(route.character ?? characterOfLine(read, roads)),
    turns: cues.length,
  };
  return { ...route, legs, character, cues, departures };
}
