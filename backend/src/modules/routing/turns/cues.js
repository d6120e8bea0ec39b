import {
  CORNER_DEGREES,
  angleBetween,
  bearingFrom,
  otherRoadsOf,
  turnBetween,
} from "../../../region/turns.js";
import roundaboutCueOf from "./roundabouts.js";
import { junctionKindOf, sketchOf } from "./sketches.js";

const STRAIGHT_DEGREES = 20;
const SHARP_DEGREES = 135;
const BACK_DEGREES = 165;
const CURLED_DEGREES = 70;

const isFarOff = (a, b) => Math.abs(turnBetween(a, b)) > CURLED_DEGREES;

const otherRoadsAt = ({ junction, from, to }) =>
  otherRoadsOf(junction, from, to);

/**
 * The key of `TURN_LABELS` for an angle. Where one of the `others` would answer
 * to the same word, it is the next word that tells them apart.
 */
function turnOf(angle, others) {
  const size = Math.abs(angle);
  if (size < CORNER_DEGREES) {
    const close = others.filter(
      (other) => Math.abs(other - angle) < CORNER_DEGREES,
    );
    const [onLeft, onRight] = [-1, 1].map((side) =>
      close.some((other) => side * (other - angle) > 0),
    );
    if (onLeft !== onRight) return onLeft ? "slightRight" : "slightLeft";
    if (size < STRAIGHT_DEGREES || onLeft) return "straight";
    return angle > 0 ? "slightRight" : "slightLeft";
  }
  const sameSide = others.filter((other) => other * angle > 0).map(Math.abs);
  const isSharp =
    size >= SHARP_DEGREES ||
    (size > 90 &&
      sameSide.some((other) => other >= CORNER_DEGREES && other < size));
  const isSlight =
    size < 90 &&
    sameSide.every((other) => other > size) &&
    sameSide.some((other) => other - 90 < 90 - size);
  if (isSharp) return angle > 0 ? "sharpRight" : "sharpLeft";
  if (isSlight) return angle > 0 ? "slightRight" : "slightLeft";
  return angle > 0 ? "right" : "left";
}

/** Degrees that the line itself turns, from before some passages to after them. */
const lineAngleOf = (passages, line) =>
  angleBetween(
    { bearing: bearingFrom(line, passages[0].index, -1) },
    { bearing: bearingFrom(line, passages.at(-1).index, 1) },
  );

/** A stop just up a side road is ridden to and back, which may add up to any turn. */
const turnRoundOf = (passages, angle) =>
  Math.abs(angle) > SHARP_DEGREES || passages.length === 1
    ? "uTurn"
    : turnOf(angle, []);

/** The number or name of a bigger road that lies on both sides of some passages. */
function crossedBy(passages) {
  const [{ from }, { to }] = [passages[0], passages.at(-1)];
  const greater = passages
    .flatMap(otherRoadsAt)
    .filter(({ way }) => way.rank < Math.min(from.way.rank, to.way.rank));
  const isOnLeft = (arm) => angleBetween(from, arm) < angleBetween(from, to);
  const isCrossed = greater.some(isOnLeft) && !greater.every(isOnLeft);
  return (isCrossed && greater[0].way.label) || undefined;
}

/** What a cue says of its junction, from a move's `kind` and all of its passages. */
export default function cueOf(kind, passages, line, roads) {
  if (kind === "ferry") return { turn: "ferry" };
  if (kind === "roundabout") return roundaboutCueOf(passages, line, roads);
  const lineAngle = lineAngleOf(passages, line);
  if (kind === "back") return { turn: turnRoundOf(passages, lineAngle) };
  const [{ from }, { to }] = [passages[0], passages.at(-1)];
  const angle = angleBetween(from, to);
  // An arm that curls round a small island does not point where the rider goes.
  if (
    [from, to].some((arm) => isFarOff(arm.bearing, arm.stepBearing)) &&
    isFarOff(angle, lineAngle)
  )
    return { turn: turnOf(lineAngle, []) };
  const others = otherRoadsAt(passages[0])
    .filter(({ isOpen }) => isOpen)
    .map((arm) => angleBetween(from, arm));
  const junction = junctionKindOf(passages);
  let turn = turnOf(angle, others);
  if (passages.length > 1 && Math.abs(angle) > BACK_DEGREES) turn = "uTurn";
  if (junction === "crossroads" && Math.abs(angle) < CORNER_DEGREES)
    turn = "straight";
  return {
    turn,
    junction,
    crosses: crossedBy(passages),
    sketch: sketchOf(passages),
  };
}
