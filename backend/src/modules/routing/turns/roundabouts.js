import { bearingBetween, boundsAround, boundsOf } from "#rules";
import { hasFlag, isMinor } from "../../../region/roadTable.js";
import {
  angleBetween,
  isOnRing,
  otherArmsOf,
  turnBetween,
} from "../../../region/turns.js";
import { isSameNode } from "./junctions.js";
import { sketchedArm } from "./sketches.js";

const MOST_RING_WAYS = 40;
/** A way in and a way out this close together are one road, parted by an island. */
const ONE_ROAD_DEGREES = 55;

const sideArmsOf = ({ junction, from, to }) =>
  otherArmsOf(junction, from, to).filter((arm) => !isOnRing(arm));

const isOneWay = ({ way }) =>
  hasFlag(way, "forward") !== hasFlag(way, "backward");

/**
 * Which exit some passages leave a roundabout by. A rider counts every proper
 * road that leads off, even one that is closed to them, but no drive and no
 * road that only comes in.
 */
function exitOf(passages) {
  const [{ junction }] = passages;
  // A small ring curls too tightly to be judged by more than its first step.
  const bearingOf = (arm) =>
    passages.length > 1 ? arm.stepBearing : arm.bearing;
  const passed = passages.flatMap((passage) => {
    const { from, to } = passage;
    const angleOf = (arm) => turnBetween(bearingOf(from) + 180, bearingOf(arm));
    const isOnLeft = (arm) => angleOf(arm) < angleOf(to);
    // Where the rider joins or leaves, an arm may lie behind them or beyond their own.
    return sideArmsOf(passage).filter(
      (arm) =>
        [from, to].every(isOnRing) || isOnLeft(arm) === junction.keepsLeft,
    );
  });
  // A mini-roundabout is only built where every arm matters.
  const isMini = junction.sign === "mini_roundabout";
  const counts = (arm) => arm.isOpen && (isMini || !isMinor(arm.way));
  return 1 + passed.filter(counts).length;
}

/** The points of the whole ring through a point, which the map may have in many ways. */
function ringThrough(point, roads) {
  const ways = new Map();
  const waiting = [point];
  while (waiting.length > 0 && ways.size < MOST_RING_WAYS) {
    const end = waiting.pop();
    for (const way of roads.within(boundsAround(end, 2))) {
      if (ways.has(way.id) || !isOnRing({ way })) continue;
      if (!way.line.some((node) => isSameNode(node, end))) continue;
      ways.set(way.id, way);
      waiting.push(way.line[0], way.line.at(-1));
    }
  }
  return [...ways.values()].flatMap(({ line }) => line.slice(1));
}

const halfWay = (a, b) => a + turnBetween(a, b) / 2;

/** The roads that meet a ring, as `{bearing, spokes}`: one spoke for each arm, and the way out first. */
function roadsRound(ring, roads) {
  const [west, south, east, north] = boundsOf(ring);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const spokes = [...roads.junctionsAt(ring)].flatMap(([index, junction]) =>
    sideArmsOf({ junction }).map((arm) => ({
      arm,
      junction,
      point: ring[index],
      // Between where it joins the ring and where it heads, since roads join at a slant.
      bearing: halfWay(bearingBetween(centre, ring[index]), arm.bearing),
    })),
  );
  const isWayIn = ({ arm }) => !arm.isOpen;
  const roadOf = (spoke) => ({ bearing: spoke.bearing, spokes: [spoke] });
  const found = spokes.filter((spoke) => !isWayIn(spoke)).map(roadOf);
  for (const spoke of spokes.filter(isWayIn)) {
    const gapTo = (road) => Math.abs(turnBetween(road.bearing, spoke.bearing));
    const [own] = found
      .filter(
        ({ spokes: [{ arm }, other] }) => arm.isOpen && isOneWay(arm) && !other,
      )
      .filter((road) => gapTo(road) < ONE_ROAD_DEGREES)
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (own) {
      own.bearing = halfWay(own.bearing, spoke.bearing);
      own.spokes.push(spoke);
    } else found.push(roadOf(spoke));
  }
  return found;
}

/** A ring as the one node of a sketch, or undefined where the map's ring is broken. */
function ringNodeOf(passages, line, roads) {
  const [first, last] = [passages[0], passages.at(-1)];
  const all = roadsRound(ringThrough(line[first.index], roads), roads);
  const roadBy = ({ index }, { stepBearing }) =>
    all.find(({ spokes }) =>
      spokes.some(
        ({ point, arm }) =>
          isSameNode(point, line[index]) && arm.stepBearing === stepBearing,
      ),
    );
  const [from, to] = [roadBy(first, first.from), roadBy(last, last.to)];
  if (!from || !to) return undefined;
  return {
    angle: Math.round(angleBetween(from, to)),
    arms: all
      .filter((road) => road !== from && road !== to)
      .map((road) => {
        const [{ arm, junction }] = road.spokes;
        return sketchedArm(arm, junction, angleBetween(from, road));
      }),
  };
}

function pointNodeOf(passage) {
  const { junction, from, to } = passage;
  return {
    angle: angleBetween(from, to),
    arms: sideArmsOf(passage).map((arm) =>
      sketchedArm(arm, junction, angleBetween(from, arm)),
    ),
  };
}

/** A cue's own fields, from the passages round one roundabout. A ride that ends on it has no `exit`. */
export default function roundaboutCueOf(passages, line, roads) {
  const [{ junction }] = passages;
  if (isOnRing(passages.at(-1).to)) return { turn: "roundabout" };
  const node =
    passages.length === 1
      ? pointNodeOf(passages[0])
      : ringNodeOf(passages, line, roads);
  const circle = junction.keepsLeft ? "clockwise" : "anticlockwise";
  return {
    turn: "roundabout",
    exit: exitOf(passages),
    junction:
      junction.sign === "mini_roundabout" ? "miniRoundabout" : undefined,
    sketch: node && { nodes: [node], circle },
  };
}
