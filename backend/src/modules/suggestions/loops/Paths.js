import { sizeOf } from "./wish.js";
import { TASTES } from "./worth.js";

/** Links are timed alone, and a rider slows for a turn. */
const TURN_SECONDS = 5;

/**
 * The way that the router will take from each waypoint to each other. A search
 * reads these a great deal, so each figure is a flat list, read at `keyOf(from, to)`.
 */
export default class Paths {
  #count;
  #graph;
  #turn;
  #links;

  constructor(count, graph, wish, worths) {
    const figures = () => new Float32Array(count * count);
    const { links } = graph;
    const turnSize = sizeOf({ meters: 0, seconds: TURN_SECONDS }, wish);
    this.#count = count;
    this.#graph = graph;
    this.#turn = { size: turnSize, worth: TASTES[wish.options.style].turns };
    this.#links = {
      worths,
      sizes: Float64Array.from(
        links,
        (link) => sizeOf(link, wish) + link.turns * turnSize,
      ),
    };
    this.arcs = Array(count * count).fill([]);
    this.firstArc = new Int32Array(count * count).fill(-1);
    this.lastArc = new Int32Array(count * count).fill(-1);
    /** In the wish's measure. It is infinite where no way is known. */
    this.size = figures().fill(Infinity);
    this.meters = figures();
    this.worth = figures();
    /** The area between a way and the start, to the left less to the right. */
    this.sweep = figures();
  }

  keyOf(from, to) {
    return from.index * this.#count + to.index;
  }

  has(from, to) {
    return this.size[this.keyOf(from, to)] < Infinity;
  }

  /** `size` and `meters` are what is ridden off the network. */
  set(from, to, arcs, { size, meters }) {
    const graph = this.#graph;
    const { head, east, north, lengths } = graph;
    const { sizes, worths } = this.#links;
    let worth = 0;
    let sweep = 0;
    let turns = 0;
    for (let i = 0; i < arcs.length; i++) {
      const arc = arcs[i];
      const tail = head[arc ^ 1];
      if (i > 0 && graph.isTurn(arcs[i - 1], arc)) turns++;
      size += sizes[arc >> 1];
      meters += lengths[arc >> 1];
      worth += worths[arc >> 1];
      sweep += east[tail] * north[head[arc]] - east[head[arc]] * north[tail];
    }
    const key = this.keyOf(from, to);
    this.arcs[key] = arcs;
    this.firstArc[key] = arcs[0] ?? -1;
    this.lastArc[key] = arcs.at(-1) ?? -1;
    this.size[key] = size + turns * this.#turn.size;
    this.meters[key] = meters;
    this.worth[key] = worth + turns * this.#turn.worth;
    this.sweep[key] = sweep / 2;
  }

  /** Whether a ride through three waypoints goes back the way that it came at the second. */
  turnsRound(before, at, after) {
    return (
      (this.lastArc[this.keyOf(before, at)] ^ 1) ===
      this.firstArc[this.keyOf(at, after)]
    );
  }

  /** One figure of each of a tour's paths. */
  listOf(tour, figure) {
    return tour.slice(1).map((to, i) => this[figure][this.keyOf(tour[i], to)]);
  }

  sumOf(tour, figure) {
    return this.listOf(tour, figure).reduce((sum, each) => sum + each, 0);
  }

  /** The indexes of a tour's links, in riding order. */
  linksOf(tour) {
    return this.listOf(tour, "arcs")
      .flat()
      .map((arc) => arc >> 1);
  }
}
