import { distancesAlong } from "#rules";
import { hasFlag } from "../../../src/region/roadTable.js";
import { junctionOf } from "./junctions.js";

/**
 * Part of a mapped way with no junction inside it.
 *
 * @typedef {object} Stretch
 * @property {import("./readRoads.js").MappedWay} way
 * @property {number} first Where it starts among the way's nodes.
 * @property {number} last
 * @property {number} meters
 * @property {number} flow Stretches with the same number are ridden from one to the next with no turn.
 * @property {number} seconds
 * @property {number} bendMeters In bends, other than a junction's corners.
 * @property {number} bendShare Of the road around it.
 * @property {boolean} isBuiltUp It is a through road among houses.
 * @property {number} id The way that it is part of in the road table and the graphs.
 */

/** A longer road is cut up, so that each part is judged by its own bends. */
const STRETCH_METERS = 500;

/**
 * How the roads meet. Stretch `i` has two ends, `2i` and `2i + 1`. An end also
 * stands for riding its stretch from there, to the end `end ^ 1`.
 */
export default class RoadMesh {
  /** @type {Stretch[]} */
  stretches = [];
  // The ends at a node are a linked list. Each is kept plus one, so that 0 is none.
  #firstEnd;
  #nextEnd;

  constructor(ways, store, signs, barredArms) {
    Object.assign(this, { store, signs, barredArms });
    /** How many times ways pass each node. */
    this.uses = new Uint8Array(store.ids.length);
    for (const { nodes } of ways) for (const node of nodes) this.uses[node]++;
    for (const way of ways) this.#cut(way);

    this.endCount = 2 * this.stretches.length;
    this.#firstEnd = new Int32Array(store.ids.length);
    this.#nextEnd = new Int32Array(this.endCount);
    for (let end = this.endCount - 1; end >= 0; end--) {
      this.#nextEnd[end] = this.#firstEnd[this.nodeOf(end)];
      this.#firstEnd[this.nodeOf(end)] = end + 1;
    }
  }

  #cut(way) {
    const along = distancesAlong(this.store.lineOf(way.nodes));
    for (let first = 0, last = 1; last < along.length; last++) {
      const meters = along[last] - along[first];
      const isLong =
        meters > STRETCH_METERS &&
        along.at(-1) - along[last] > STRETCH_METERS / 2;
      const isJoint =
        this.uses[way.nodes[last]] > 1 ||
        this.barredArms.has(way.nodes[last]) ||
        last === along.length - 1;
      if (!isLong && !isJoint) continue;
      this.stretches.push({
        way,
        first,
        last,
        meters,
        flow: 0,
        seconds: 0,
        bendMeters: 0,
        bendShare: 0,
        isBuiltUp: false,
        id: 0,
      });
      first = last;
    }
  }

  stretchOf(end) {
    return this.stretches[end >> 1];
  }

  nodeOf(end) {
    const { way, first, last } = this.stretchOf(end);
    return way.nodes[end & 1 ? last : first];
  }

  /** Whether its stretch may be ridden from this end. */
  isOpen(end) {
    return hasFlag(this.stretchOf(end).way, end & 1 ? "backward" : "forward");
  }

  endsAt(node) {
    const ends = [];
    for (let at = this.#firstEnd[node]; at; at = this.#nextEnd[at - 1])
      ends.push(at - 1);
    return ends;
  }

  /** The ends at each node that has any. */
  *joints() {
    for (let end = 0; end < this.endCount; end++) {
      const node = this.nodeOf(end);
      if (this.#firstEnd[node] === end + 1) yield this.endsAt(node);
    }
  }

  /** @returns {import("../../../src/region/turns.js").Junction} With an arm for each of a joint's ends. */
  junctionOf(ends) {
    return junctionOf(this, ends);
  }

  /** The nodes passed in riding a chain of ends. */
  nodesOf(chain) {
    const passed = [this.nodeOf(chain[0])];
    for (const end of chain) {
      const { way, first, last } = this.stretchOf(end);
      for (let i = 1; i <= last - first; i++)
        passed.push(way.nodes[end & 1 ? last - i : first + i]);
    }
    return passed;
  }

  lineOf(chain) {
    return this.store.lineOf(this.nodesOf(chain));
  }

  /** Every stretch once, in chains of ends. `partners` has the end that each one is joined to, or -1. */
  *chainsBy(partners) {
    const isTaken = new Uint8Array(this.stretches.length);
    function onFrom(seed) {
      const ends = [];
      let end = partners[seed ^ 1];
      for (; end >= 0 && !isTaken[end >> 1]; end = partners[end ^ 1]) {
        isTaken[end >> 1] = 1;
        ends.push(end);
      }
      return ends;
    }
    for (let seed = 0; seed < this.endCount; seed += 2) {
      if (isTaken[seed >> 1]) continue;
      isTaken[seed >> 1] = 1;
      const [after, before] = [onFrom(seed), onFrom(seed ^ 1)];
      yield [...turnedRound(before), seed, ...after];
    }
  }
}

export const turnedRound = (chain) => chain.map((end) => end ^ 1).reverse();
