import { distancesAlong } from "#rules";
import { LINK_FLAGS } from "../../../src/region/network.js";

/**
 * A road from one junction, or one of its own ends, to the next.
 *
 * @typedef {object} Piece
 * @property {import("./roadSpool.js").SpooledRoad} road
 * @property {number} first Where it starts in the road's run.
 * @property {number} last
 * @property {number} a The node at its start.
 * @property {number} b
 * @property {number} meters
 */

/** A dead end shorter than this is no ride, even where there is no loop. */
const WORTH_RIDING_METERS = 1500;
const LINK_METERS = 3000;

export const runOfPiece = ({ road, first, last }) =>
  Array.from(road.run.subarray(first, last + 1));

const otherEnd = (piece, node) => (piece.a === node ? piece.b : piece.a);

/** @returns {Piece[]} All but those that touch a node in `blocked`. */
export function piecesOf(roads, nodes, blocked) {
  const uses = new Uint8Array(nodes.ids.length);
  for (const { run } of roads) for (const node of run) uses[node]++;
  const pieces = [];
  for (const road of roads) {
    const { run } = road;
    const along = distancesAlong(nodes.lineOf(Array.from(run)));
    let [first, isOpen] = [0, !blocked.has(run[0])];
    for (let last = 1; last < run.length; last++) {
      const [a, b] = [run[first], run[last]];
      const isBlocked = blocked.has(b);
      isOpen &&= !isBlocked;
      if (uses[b] === 1 && last < run.length - 1) continue;
      const meters = along[last] - along[first];
      if (isOpen && a !== b) pieces.push({ road, first, last, a, b, meters });
      [first, isOpen] = [last, !isBlocked];
    }
  }
  return pieces;
}

function piecesByNode(pieces) {
  const byNode = new Map();
  for (const piece of pieces) {
    for (const node of [piece.a, piece.b])
      byNode.set(node, (byNode.get(node) ?? []).concat(piece));
  }
  return byNode;
}

/** Takes away short dead ends. A long one stays, right to its farthest tip. */
export function withoutShortDeadEnds(pieces) {
  const byNode = piecesByNode(pieces);
  const peeled = new Map();
  const deepestAt = new Map();
  const tips = [...byNode.keys()];
  while (tips.length > 0) {
    const tip = tips.pop();
    const left = byNode.get(tip).filter((piece) => !peeled.has(piece));
    if (left.length !== 1) continue;
    const [piece] = left;
    const base = otherEnd(piece, tip);
    const depth = piece.meters + (deepestAt.get(tip)?.depth ?? 0);
    const branch = { depth, deeper: deepestAt.get(tip), isKept: false };
    peeled.set(piece, branch);
    if (!(deepestAt.get(base)?.depth > depth)) deepestAt.set(base, branch);
    tips.push(base);
  }
  for (const branch of peeled.values()) {
    if (branch.depth < WORTH_RIDING_METERS) continue;
    for (let on = branch; on && !on.isKept; on = on.deeper) on.isKept = true;
  }
  return pieces.filter((piece) => peeled.get(piece)?.isKept ?? true);
}

/** Whether traffic that leaves one piece at a node simply carries on along the other. */
function carriesOn(piece, next, node) {
  const [isOneway, nextIsOneway] = [piece, next].map(
    ({ road }) => road.flags & LINK_FLAGS.oneway,
  );
  if (isOneway !== nextIsOneway) return false;
  return !isOneway || (piece.a === node) !== (next.a === node);
}

/**
 * Joins pieces that have no junction between them, up to a few kilometres.
 * Yields lists of `{piece, from, to}` in riding order, where the ends are nodes.
 */
export function* chainsOf(pieces) {
  const byNode = piecesByNode(pieces);
  const taken = new Set();
  for (const seed of pieces) {
    if (taken.has(seed)) continue;
    taken.add(seed);
    const chain = [{ piece: seed, from: seed.a, to: seed.b }];
    let { meters } = seed;
    for (const isOnward of [true, false]) {
      while (meters < LINK_METERS) {
        const [head, tail] = [chain[0], chain.at(-1)];
        const [{ piece: end }, node] = isOnward
          ? [tail, tail.to]
          : [head, head.from];
        const [piece, fork] = byNode.get(node).filter((each) => each !== end);
        if (!piece || fork || taken.has(piece)) break;
        const far = otherEnd(piece, node);
        const closesRing = far === (isOnward ? head.from : tail.to);
        if (closesRing || !carriesOn(end, piece, node)) break;
        taken.add(piece);
        meters += piece.meters;
        if (isOnward) chain.push({ piece, from: node, to: far });
        else chain.unshift({ piece, from: far, to: node });
      }
    }
    yield chain;
  }
}
