import {
  bearingBetween,
  boundsAround,
  distancesAlong,
  encodePolyline,
  metersBetween,
  nearestOnLine,
} from "#rules";
import { hasFlag } from "../../../region/roadTable.js";
import { turnBetween } from "../../../region/turns.js";
import { armsAt } from "../turns/junctions.js";
import { dearerLinesOf, wholeOf } from "./dearerLines.js";
import createKeptResults from "./keptResults.js";

/**
 * The stretch that a plan's spot keeps it off.
 *
 * @typedef {object} AvoidedRoad
 * @property {import("#rules").Position} spot On the road itself, if there is one.
 * @property {string} label
 * @property {boolean} isDated It is shut at some times.
 * @property {Set<number>} wayIds
 * @property {{polyline: string}[]} parts
 * @property {import("./dearerLines.js").DearerLine[]} dearer
 */

const REACH_METERS = 250;
/** This far each way from the spot, the road is used only when there is no other. */
const BARRED = { meters: 250, factor: 1000 };
/** This far, it is used only to save a long way round. */
const SHUNNED = { meters: 8000, factor: 5 };
/** This far, the road is followed straight on through a change of name, though not of number. */
const RENAMED_METERS = 3000;
const STRAIGHT_ON_DEGREES = 40;
const TOWN_METERS = 1000;
const MOST_WAYS = 400;
const KEPT_WAYS = 5000;

const lengthOf = (way) => distancesAlong(way.line).at(-1);

const isNumbered = ({ label, name }) => label !== name;

const isDated = ({ hazards }) =>
  hazards &&
  [hazards, ...hazards.spots].some(({ closures }) => closures.length);

function nearestWayTo(point, roads) {
  return roads
    .within(boundsAround(point, REACH_METERS))
    .map((way) => ({ way, ...nearestOnLine(point, way.line) }))
    .filter(({ offMeters }) => offMeters <= REACH_METERS)
    .sort((a, b) => a.offMeters - b.offMeters)[0];
}

/** The ways that carry a road on from the ends of one of its ways, and any closure on it. */
function waysOnFrom({ way, meters }, first, roads) {
  const isSameRoad = (other) =>
    hasFlag(other, "roundabout") ||
    (other.label !== "" && [first.label, way.label].includes(other.label));
  const { line } = way;
  const joints = hasFlag(way, "roundabout")
    ? line.map((point) => [point, point])
    : [
        [line[0], line[1]],
        [line.at(-1), line.at(-2)],
      ];
  return joints.flatMap(([end, before]) => {
    const arms = armsAt(end, roads.within(boundsAround(end, 1))).filter(
      (arm) => arm.way.id !== way.id,
    );
    const isStraightOn = (arm) =>
      meters < RENAMED_METERS &&
      end !== before &&
      !(isNumbered(first) && isNumbered(arm.way)) &&
      arm.way.rank === way.rank &&
      Math.abs(turnBetween(bearingBetween(before, end), arm.bearing)) <
        STRAIGHT_ON_DEGREES;
    const same = arms.filter((arm) => isSameRoad(arm.way));
    return [
      ...(same.length > 0 ? same : arms.filter(isStraightOn)),
      ...arms.filter((arm) => isDated(way) && isDated(arm.way)),
    ].map((arm) => ({ way: arm.way, end }));
  });
}

/** The road's ways, the nearest first, each with the `meters` from the spot at which it starts. */
function followRoad(first, spot, roads) {
  const found = new Map([[first.id, { way: first, meters: 0 }]]);
  const waiting = [...found.values()];
  while (waiting.length > 0 && found.size < MOST_WAYS) {
    const from = waiting.sort((a, b) => b.meters - a.meters).pop();
    for (const { way, end } of waysOnFrom(from, first, roads)) {
      const meters =
        from.way === first
          ? metersBetween(spot, end)
          : from.meters + lengthOf(from.way);
      // A closure is followed to its end, however far that is.
      const goesOn = meters < SHUNNED.meters || isDated(from.way);
      if (found.has(way.id) || !goesOn) continue;
      found.set(way.id, { way, meters });
      waiting.push(found.get(way.id));
    }
  }
  return [...found.values()];
}

/** @returns {AvoidedRoad} */
function avoidedRoadAt(point, roads) {
  const { way: first, lat, lng } = nearestWayTo(point, roads) ?? point;
  const spot = { lat, lng };
  const parts = first ? followRoad(first, spot, roads) : [];
  const factorOf = ({ way, meters }) => {
    if (meters < BARRED.meters || (isDated(first) && isDated(way)))
      return BARRED.factor;
    // Farther on, keeping off a high street would only mean riding through its estates.
    return hasFlag(way, "inTown") && meters > TOWN_METERS ? 1 : SHUNNED.factor;
  };
  const dear = parts.filter((part) => factorOf(part) > 1);
  return {
    spot,
    label: first?.label ?? "",
    isDated: Boolean(first && isDated(first)),
    wayIds: new Set(dear.map(({ way }) => way.id)),
    parts: dear.map((part) => ({
      polyline: encodePolyline(part.way.line),
    })),
    dearer: dearerLinesOf(
      dear.map((part) => wholeOf(part.way, factorOf(part))),
    ),
  };
}

/** Returns `avoidedRoadsOf(spots, inTurn)`, which gives an `AvoidedRoad` for each. */
export default function createAvoidedRoads({ roads }) {
  const kept = createKeptResults(KEPT_WAYS, ({ wayIds }) => 1 + wayIds.size);
  return (spots, inTurn) =>
    Promise.all(
      spots.map(({ lat, lng }) =>
        kept(`${lat} ${lng}`, inTurn, () => avoidedRoadAt({ lat, lng }, roads)),
      ),
    );
}
