import { hasFlag, isMinor } from "../../../region/roadTable.js";
import { armsAt, bearingFrom, isSameNode, turnBetween } from "./junctions.js";

// A rider with no cue keeps to the road that they are on, and failing that goes
// straight on. A cue is given wherever that would be wrong, or in doubt.

const STRAIGHT_DEGREES = 20;
const TURN_DEGREES = 45;
const SHARP_DEGREES = 135;
const BACK_DEGREES = 172;
/** Another arm that turns no more than this beyond ours could be taken for it. */
const DOUBT_DEGREES = 20;
/** Turns this close together are one, as across a dual carriageway. */
const ONE_TURN_METERS = 25;
const SLIP_LANE_METERS = 80;
const SPLAY_METERS = 60;

const isRoundabout = (way) => Boolean(way) && hasFlag(way, "roundabout");
const isFerry = (way) => hasFlag(way, "ferry");
const isSlipRoad = (way) => isRoundabout(way) || hasFlag(way, "link");

/** The open arms at a point of the line, other than those that it comes and goes by. */
export function otherArmsAt(line, index, before, after, near) {
  const point = line[index];
  const meeting = near.filter(
    ({ a, b }) => isSameNode(a, point) || isSameNode(b, point),
  );
  if (meeting.length <= 2) return [];
  const arms = armsAt(point, new Set(meeting.map(({ way }) => way)));
  for (const [way, step] of [
    [before, -1],
    [after, 1],
  ]) {
    const bearing = bearingFrom(line, index, step);
    const offOf = (arm) =>
      Math.abs(turnBetween(bearing, arm.bearing)) +
      (arm.way.id === way?.id ? 0 : TURN_DEGREES);
    arms.sort((a, b) => offOf(a) - offOf(b)).shift();
  }
  return arms.filter(({ isOpen }) => isOpen);
}

const headingInto = (line, index) => bearingFrom(line, index, -1) + 180;

const angleThrough = (line, first, last) =>
  turnBetween(headingInto(line, first), bearingFrom(line, last, 1));

const turnsBack = (line, index) =>
  Math.abs(angleThrough(line, index, index)) > BACK_DEGREES;

/** Whether a junction needs a cue, and the `side` to keep to (-1 or 1) where it is a fork. */
function judge(line, index, before, after, others) {
  const angle = angleThrough(line, index, index);
  const rivals = others
    .filter(({ way }) => !isMinor(way) || isMinor(after))
    .map(({ way, bearing }) => ({
      way,
      angle: turnBetween(headingInto(line, index), bearing),
    }));
  const isSameRoad =
    before.label === after.label &&
    (after.label !== "" || before.rank === after.rank);
  const isPeer = ({ way }) =>
    way.rank <= Math.max(before.rank, after.rank) &&
    (!hasFlag(way, "link") || hasFlag(after, "link"));
  const doubtful = rivals.filter(
    (rival) =>
      Math.abs(rival.angle) < Math.abs(angle) + DOUBT_DEGREES &&
      (isPeer(rival) ||
        (!isSameRoad && Math.abs(rival.angle) < Math.abs(angle))),
  );
  const leavesRoad =
    !isSameRoad &&
    rivals.some(
      ({ way }) =>
        way.label === before.label &&
        (before.label
          ? true
          : way.rank === before.rank && way.rank < after.rank),
    );
  const turns =
    !isSameRoad && rivals.length > 0 && Math.abs(angle) >= TURN_DEGREES;
  const fork = rivals.find(
    (rival) => isPeer(rival) && Math.abs(rival.angle - angle) < TURN_DEGREES,
  );
  return {
    isNeeded: doubtful.length > 0 || leavesRoad || turns,
    side: fork && Math.sign(angle - fork.angle),
  };
}

/** Each point that calls for something, as `{first, last, turn?, exit?, side?}`. */
function* eventsOf(line, steps) {
  let circle = null;
  for (let index = 1; index < steps.length; index++) {
    const [before, after] = [steps[index - 1].way, steps[index].way];
    const { others } = steps[index];
    const at = { first: index, last: index };
    if (circle && isRoundabout(after)) {
      if (others.some(({ way }) => !isMinor(way))) circle.exit++;
    } else if (circle) {
      yield { ...circle, last: index };
      circle = null;
    } else if (!before || !after || isRoundabout(before)) continue;
    else if (isRoundabout(after))
      circle = { ...at, turn: "roundabout", exit: 1 };
    else if (isFerry(after)) {
      if (!isFerry(before)) yield { ...at, turn: "ferry" };
    } else if (before.id === after.id && turnsBack(line, index))
      yield { ...at, turn: "uTurn" };
    else if (others.length > 0) {
      const { isNeeded, side } = judge(line, index, before, after, others);
      if (isNeeded) yield { ...at, side };
    }
  }
}

/** Events, with those that a rider takes as one move joined. */
function joined(events, steps, along) {
  const moves = [];
  const isOwnMove = ({ turn }) => turn === "roundabout" || turn === "ferry";
  for (const event of events) {
    const last = moves.at(-1);
    const reach =
      last && isSlipRoad(steps[last.last].way ?? { flags: 0 })
        ? SLIP_LANE_METERS
        : ONE_TURN_METERS;
    const isClose = last && along[event.first] - along[last.last] < reach;
    if (!isClose || isOwnMove(last) || isOwnMove(event)) moves.push(event);
    else {
      last.last = event.last;
      last.turn ??= event.turn;
    }
  }
  return moves;
}

function turnOf(line, { first, last, turn, side }) {
  const angle = angleThrough(line, first, last);
  const size = Math.abs(angle);
  if (turn && (turn !== "uTurn" || first === last || size > SHARP_DEGREES))
    return turn;
  if (size < STRAIGHT_DEGREES && !side) return "straight";
  if (size < TURN_DEGREES)
    return (side || angle) > 0 ? "slightRight" : "slightLeft";
  if (size < SHARP_DEGREES) return angle > 0 ? "right" : "left";
  return angle > 0 ? "sharpRight" : "sharpLeft";
}

/** The road ridden from a step on. A slip road goes by the road that it leads to. */
function roadFrom(steps, index) {
  let at = index;
  while (steps[at + 1]?.way && steps[at].way && isSlipRoad(steps[at].way)) at++;
  return steps[at].way?.label ?? "";
}

/** Whether a move is only the road parting round an island, into a roundabout or out of one. */
function isSplay(moves, i, along) {
  const [before, move, after] = [moves[i - 1], moves[i], moves[i + 1]];
  const isNear = (a, b) => along[b.first] - along[a.last] < SPLAY_METERS;
  return (
    /^(straight|slight)/.test(move.turn) &&
    ((after?.exit && isNear(move, after)) ||
      (before?.exit && before.road === move.road && isNear(before, move)))
  );
}

/**
 * The turns that a rider needs, as `{index, turn, road, exit?}`. `steps` give the
 * `way` under each step of the line, and the `others` that meet at its start.
 * `stops` are indexes of the line.
 */
export default function turnsAlong(line, along, steps, stops) {
  const moves = joined(eventsOf(line, steps), steps, along).map((move) => ({
    ...move,
    turn: turnOf(line, move),
    road: roadFrom(steps, move.last),
  }));
  return moves
    .filter((_, i) => !isSplay(moves, i, along))
    .map(({ first, last, turn, road, exit }) => ({
      // A move with a stop in the middle of it is finished after that stop.
      index: exit
        ? first
        : (stops.find((stop) => stop > first && stop <= last) ?? first),
      turn,
      road,
      ...(exit && { exit }),
    }));
}
