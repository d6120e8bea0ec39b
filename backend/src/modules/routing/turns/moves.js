import {
  CORNER_DEGREES,
  angleBetween,
  isSlipRoad,
  otherRoadsOf,
} from "../../../region/turns.js";

/**
 * What a rider takes as one turn, from its `first` passage to its `last`. Each
 * move is one cue, and one of a route's `character.turns`.
 *
 * @typedef {object} Move
 * @property {string} kind That of its passages: "back" if any of them is.
 * @property {import("./passages.js").Passage} first
 * @property {import("./passages.js").Passage} last
 */

/** Turns this close together are one, as across a dual carriageway. */
const ONE_TURN_METERS = 25;
/** A left and a right are one only this close, where the far road is all but opposite. */
const STAGGER_METERS = 12;
const SLIP_LANE_METERS = 80;
const SPLAY_METERS = 60;

const angleOf = ({ from, to }) => angleBetween(from, to);
const isCorner = (passage) => Math.abs(angleOf(passage)) >= CORNER_DEGREES;
const standsAlone = ({ kind }) => kind === "roundabout" || kind === "ferry";

function reachBetween({ kind, last }, next) {
  if (kind === "back" || next.kind === "back") return ONE_TURN_METERS;
  if ([last, next].every(isCorner) && angleOf(last) * angleOf(next) < 0)
    return STAGGER_METERS;
  return isSlipRoad(last.to) ? SLIP_LANE_METERS : ONE_TURN_METERS;
}

function goesOnWith(move, next) {
  if (next.kind === "exit") return move.last.kind === "roundabout";
  return (
    ![move, next].some(standsAlone) &&
    next.meters - move.last.meters < reachBetween(move, next)
  );
}

/** Whether a move is only one road parting round an island, into a roundabout or out of one. */
function isSplay(move, before, after) {
  const isNear = (a, b) => b.first.meters - a.last.meters < SPLAY_METERS;
  const { junction, from, to } = move.first;
  return (
    move.kind === "turn" &&
    move.first === move.last &&
    ((after?.kind === "roundabout" && isNear(move, after)) ||
      (before?.kind === "roundabout" && isNear(before, move))) &&
    !isCorner(move.first) &&
    otherRoadsOf(junction, from, to).every(({ isOpen }) => !isOpen)
  );
}

/** @returns {Move[]} */
export default function movesOf(passages) {
  const moves = [];
  for (const passage of passages) {
    const { kind } = passage;
    if (!kind) continue;
    const move = moves.at(-1);
    if (move && goesOnWith(move, passage)) {
      move.last = passage;
      if (kind === "back") move.kind = kind;
    } else moves.push({ kind, first: passage, last: passage });
  }
  return moves.filter((move, i) => !isSplay(move, moves[i - 1], moves[i + 1]));
}
