import FlatQueue from "flatqueue";
import { METERS_PER_DEGREE, RADIANS, wrapLng } from "#rules";
import { LINK_FLAGS } from "../../../region/network.js";

/**
 * Some links as a graph. Link `i` is two arcs: `2i` from its `a` to its `b`, and
 * `2i + 1` back. Junctions are numbered afresh as nodes, and placed in metres
 * `east` and `north` of `origin`.
 */
export default class RoadGraph {
  #nodes = new Map();
  #leaving = [];

  constructor(links, origin) {
    const scale = Math.cos(origin.lat * RADIANS);
    const [east, north] = [[], []];
    const numberOf = (id, lat, lng) => {
      if (!this.#nodes.has(id)) {
        this.#nodes.set(id, east.length);
        this.#leaving.push([]);
        east.push(wrapLng(lng - origin.lng) * scale * METERS_PER_DEGREE);
        north.push((lat - origin.lat) * METERS_PER_DEGREE);
      }
      return this.#nodes.get(id);
    };
    /** The node that each arc leads to. */
    const head = new Int32Array(2 * links.length);
    /** The flow that each arc starts on. */
    const flows = new Int32Array(head.length);
    links.forEach((link, i) => {
      flows[2 * i] = link.aFlow;
      flows[2 * i + 1] = link.bFlow;
      head[2 * i + 1] = numberOf(link.a, link.aLat, link.aLng);
      head[2 * i] = numberOf(link.b, link.bLat, link.bLng);
    });
    head.forEach((node, arc) => this.#leaving[node].push(arc ^ 1));
    const lengths = Float64Array.from(links, ({ meters }) => meters);
    Object.assign(this, { links, lengths, head, flows, east, north });
  }

  nodeOf(junction) {
    return this.#nodes.get(junction);
  }

  /** The arcs that start at a node, open or not. */
  arcsFrom(node) {
    return this.#leaving[node] ?? [];
  }

  isOpen(arc) {
    return !(arc & 1 && this.links[arc >> 1].flags & LINK_FLAGS.oneway);
  }

  leadsNowhere(arc) {
    return this.arcsFrom(this.head[arc]).length === 1;
  }

  /** As the engine counts them: a roundabout is one, on the way out. */
  isTurn(arc, next) {
    return this.flows[next] > 0 && this.flows[next] !== this.flows[arc ^ 1];
  }

  /** The arcs that may be ridden after one. */
  arcsAfter(arc) {
    const { a, b, bans } = this.links[arc >> 1];
    const isBanned = (next) =>
      JSON.parse(bans).some(
        ([junction, id]) =>
          junction === (arc & 1 ? a : b) && id === this.links[next >> 1].id,
      );
    return this.arcsFrom(this.head[arc]).filter(
      (next) =>
        next !== (arc ^ 1) && this.isOpen(next) && !(bans && isBanned(next)),
    );
  }

  /** The links that can be ridden to from one, and back. */
  linksJoinedTo(link) {
    const [out, back] = [0, 1].map((inward) => {
      const reached = new Set([this.nodeOf(link.b)]);
      for (const node of reached)
        for (const arc of this.arcsFrom(node))
          if (this.isOpen(arc ^ inward)) reached.add(this.head[arc]);
      return reached;
    });
    return this.links.filter(
      (_, i) => out.has(this.head[2 * i + 1]) && back.has(this.head[2 * i]),
    );
  }

  /**
   * Returns `waysFrom(node, reach)`, which finds the cheapest ways of up to `reach`
   * metres. That returns `arcsTo(node)`, good until the next search: a way's arcs, or null.
   */
  createSearch(costOf, turnCost) {
    const { head, links, lengths } = this;
    const costs = Float64Array.from(links, costOf);
    // The moves from arc `i` are those from `firsts[i]` to `firsts[i + 1]`.
    const [firsts, nexts, prices] = [[0], [], []];
    for (let arc = 0; arc < head.length; arc++) {
      for (const next of this.arcsAfter(arc)) {
        nexts.push(next);
        prices.push(costs[next >> 1] + (this.isTurn(arc, next) ? turnCost : 0));
      }
      firsts.push(nexts.length);
    }
    const costTo = new Float64Array(head.length);
    const metersTo = new Float64Array(head.length);
    const before = new Int32Array(head.length);
    const queue = new FlatQueue();

    const arcsTo = (node) => {
      let [last, least] = [-1, Infinity];
      for (const arc of this.arcsFrom(node))
        if (costTo[arc ^ 1] < least) least = costTo[(last = arc ^ 1)];
      if (last < 0) return null;
      const arcs = [];
      for (let arc = last; arc >= 0; arc = before[arc]) arcs.push(arc);
      return arcs.reverse();
    };

    return (root, reach) => {
      costTo.fill(Infinity);
      for (const arc of this.arcsFrom(root)) {
        if (!this.isOpen(arc)) continue;
        before[arc] = -1;
        metersTo[arc] = lengths[arc >> 1];
        queue.push(arc, (costTo[arc] = costs[arc >> 1]));
      }
      while (queue.length > 0) {
        const cost = queue.peekValue();
        const arc = queue.pop();
        if (cost > costTo[arc] || metersTo[arc] > reach) continue;
        for (let move = firsts[arc]; move < firsts[arc + 1]; move++) {
          const next = nexts[move];
          if (cost + prices[move] >= costTo[next]) continue;
          before[next] = arc;
          metersTo[next] = metersTo[arc] + lengths[next >> 1];
          queue.push(next, (costTo[next] = cost + prices[move]));
        }
      }
      return arcsTo;
    };
  }
}
