import FlatQueue from "flatqueue";
import { LRUCache } from "lru-cache";
import { METERS_PER_DEGREE, RADIANS, wrapLng } from "#rules";
import { LINK_FLAGS } from "../../../region/network.js";

const CACHED_TREE_NODES = 300_000;
/** The router dislikes turns, so of two like ways it takes the one with fewer junctions. */
const JUNCTION_COST = 20;

/**
 * The router's own ways between one junction and all that are near enough.
 *
 * @typedef {object} Tree
 * @property {Int32Array} order The junctions, the cheapest first.
 * @property {Int32Array} arcTo For each junction, the arc that leads to it from the root's side, or -1.
 * @property {Float32Array} costTo
 */

/**
 * Some links as a graph. Link `i` is two arcs: `2i` from its `a` to its `b`, and
 * `2i + 1` back. Junctions are numbered afresh, and placed in metres from `origin`.
 */
export default class RoadGraph {
  #queue = new FlatQueue();
  #trees;

  /** `costKey` names the link's figure that the router minimises. No way is followed past `reach` metres. */
  constructor(links, { costKey, origin, reach }) {
    const scale = Math.cos(origin.lat * RADIANS);
    const numbers = new Map();
    const [east, north] = [[], []];
    function numberOf(id, lat, lng) {
      if (!numbers.has(id)) {
        numbers.set(id, numbers.size);
        east.push(wrapLng(lng - origin.lng) * scale * METERS_PER_DEGREE);
        north.push((lat - origin.lat) * METERS_PER_DEGREE);
      }
      return numbers.get(id);
    }
    const head = new Int32Array(2 * links.length);
    const isOpen = new Uint8Array(2 * links.length).fill(1);
    const costs = new Float32Array(links.length);
    const meters = new Float32Array(links.length);
    links.forEach((link, i) => {
      head[2 * i + 1] = numberOf(link.a, link.aLat, link.aLng);
      head[2 * i] = numberOf(link.b, link.bLat, link.bLng);
      if (link.flags & LINK_FLAGS.oneway) isOpen[2 * i + 1] = 0;
      costs[i] = link[costKey] + JUNCTION_COST;
      meters[i] = link.meters;
    });
    Object.assign(this, { links, head, isOpen, costs, meters, east, north });
    const indexes = new Map(links.map(({ id }, i) => [id, i]));
    /** For each link, the other side of its dual carriageway, or else a number past the last link. */
    this.twins = Int32Array.from(
      links,
      ({ twin }) => indexes.get(twin) ?? links.length,
    );
    this.size = numbers.size;
    this.reach = reach;

    // The arcs that leave a junction are a list: `firstArc`, then each one's `nextArc`.
    this.firstArc = new Int32Array(this.size).fill(-1);
    this.nextArc = new Int32Array(head.length);
    for (let arc = 0; arc < head.length; arc++) {
      this.nextArc[arc] = this.firstArc[head[arc ^ 1]];
      this.firstArc[head[arc ^ 1]] = arc;
    }
    /** How many junctions have been looked at: a clock that is the same in every run. */
    this.work = 0;
    this.#trees = new LRUCache({
      max: Math.max(8, Math.min(500, (CACHED_TREE_NODES / this.size) | 0)),
      memoMethod: (_key, _stale, { context }) => this.#grow(...context),
    });
  }

  isDeadEnd(node) {
    return this.nextArc[this.firstArc[node]] < 0;
  }

  /**
   * The ways from `root`, or to it when `inward` is 1.
   *
   * @returns {Tree}
   */
  treeOf(root, inward, reach = this.reach) {
    return this.#trees.memo(`${root} ${inward} ${reach}`, {
      context: [root, inward, reach],
    });
  }

  #grow(root, inward, reach) {
    const { head, isOpen, costs, meters, firstArc, nextArc, size } = this;
    const order = new Int32Array(size);
    const arcTo = new Int32Array(size).fill(-1);
    const costTo = new Float32Array(size).fill(Infinity);
    const metersTo = new Float32Array(size);
    const queue = this.#queue;
    let count = 0;
    queue.push(root, (costTo[root] = 0));
    while (queue.length > 0) {
      const cost = queue.peekValue();
      const node = queue.pop();
      if (cost > costTo[node]) continue;
      order[count++] = node;
      if (metersTo[node] > reach) continue;
      for (let arc = firstArc[node]; arc >= 0; arc = nextArc[arc]) {
        const next = head[arc];
        const further = Math.fround(cost + costs[arc >> 1]);
        if (further >= costTo[next] || !isOpen[arc ^ inward]) continue;
        arcTo[next] = arc;
        metersTo[next] = metersTo[node] + meters[arc >> 1];
        queue.push(next, (costTo[next] = further));
      }
    }
    this.work += 3 * count;
    return { order: order.subarray(0, count), arcTo, costTo };
  }

  /** The arcs ridden between a tree's root and a junction, in riding order. */
  pathOf({ arcTo }, node, inward) {
    const arcs = [];
    for (let arc = arcTo[node]; arc >= 0; arc = arcTo[this.head[arc ^ 1]])
      arcs.push(arc ^ inward);
    return inward ? arcs : arcs.reverse();
  }
}
