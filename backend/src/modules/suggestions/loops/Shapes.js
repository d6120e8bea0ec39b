import { HOME_METERS, isNewKnot } from "../measures.js";

/**
 * @typedef {object} Shape How a ride meets itself.
 * @property {number} knots Places that it comes back to: spurs, side laps and crossings.
 * @property {number} pinches Places that it comes back to, or very nearly.
 * @property {number} retraced The share of it that is on roads ridden twice, both times counted.
 * @property {number} lapped The share of it that repeats a road in the same direction.
 */

/** Junctions in one square of this size are the same place to a rider. */
const PINCH_METERS = 400;

/** Finds the shapes of tours on one ground. */
export default class Shapes {
  #ground;
  /** For each link, a part of the link that it was cut from, and of its other carriageway. */
  #wholes;
  #twins;
  /** For each node, another that stands for its square. */
  #squares;
  // Each walk marks what it passes with a new number, so nothing needs clearing.
  #walks = 0;
  #marks;

  constructor(ground) {
    const { links, east, north } = ground.graph;
    const parts = new Map(links.map(({ id }, i) => [id, i]));
    const squareOf = (node) =>
      Math.round(east[node] / PINCH_METERS) * 4096 +
      Math.round(north[node] / PINCH_METERS);
    const squares = new Map(east.map((_, node) => [squareOf(node), node]));
    this.#ground = ground;
    this.#wholes = Int32Array.from(links, ({ id }) => parts.get(id));
    this.#twins = Int32Array.from(
      links,
      ({ twin }) => parts.get(twin) ?? links.length,
    );
    this.#squares = Int32Array.from(east, (_, node) =>
      squares.get(squareOf(node)),
    );
    this.#marks = {
      arc: new Int32Array(2 * links.length),
      whole: new Int32Array(links.length + 1),
      node: new Int32Array(east.length),
      square: new Int32Array(east.length),
      squareAt: new Float64Array(east.length),
    };
  }

  /**
   * The walk is cut short once it is sure of more than `mostKnots`.
   *
   * @returns {Shape}
   */
  of(
    tour,
    mostKnots = Infinity,
    meters = this.#ground.paths.sumOf(tour, "meters"),
  ) {
    const { graph, paths } = this.#ground;
    const { head, lengths } = graph;
    const marks = this.#marks;
    const walk = ++this.#walks;
    const shape = { knots: 0, pinches: 0, retraced: 0, lapped: 0 };
    let ridden = 0;
    let twice = 0;
    let lapped = 0;
    let knotAt = -Infinity;
    let pinchAt = -Infinity;
    // What is off the network leads to a place, and is mostly ridden both ways.
    let leads = 0;
    for (let i = 1; i < tour.length; i++) {
      const arcs = paths.arcs[paths.keyOf(tour[i - 1], tour[i])];
      leads += tour[i - 1].lead.meters + tour[i].lead.meters;
      for (let at = 0; at < arcs.length; at++) {
        const link = arcs[at] >> 1;
        const node = head[arcs[at]];
        const square = this.#squares[node];
        const isLap = marks.arc[arcs[at]] === walk;
        const isAgain =
          isLap ||
          marks.arc[arcs[at] ^ 1] === walk ||
          marks.whole[this.#twins[link]] === walk;
        const again = isAgain ? lengths[link] : 0;
        twice += again;
        if (isLap) lapped += again;
        const isAway =
          ridden + leads > HOME_METERS &&
          meters - leads - ridden - lengths[link] + again > HOME_METERS;
        ridden += lengths[link];
        if (isAgain || marks.node[node] === walk) {
          const isNew = isNewKnot(ridden - again - knotAt, twice - again);
          if (isNew && isAway) shape.knots++;
          if (isAway || !isNew) knotAt = ridden;
        } else if (
          shape.knots > mostKnots &&
          isNewKnot(ridden - knotAt - HOME_METERS, twice)
        )
          return shape;
        if (marks.square[square] !== walk) {
          marks.square[square] = walk;
          marks.squareAt[square] = ridden;
        } else if (ridden - marks.squareAt[square] > HOME_METERS) {
          if (ridden - again - pinchAt > HOME_METERS) shape.pinches++;
          pinchAt = ridden;
        }
        marks.arc[arcs[at]] = marks.node[head[arcs[at] ^ 1]] = walk;
        marks.whole[this.#wholes[link]] = walk;
      }
    }
    if (ridden - knotAt < HOME_METERS) shape.knots--;
    if (ridden - pinchAt < HOME_METERS) shape.pinches--;
    shape.retraced = (2 * twice + leads) / (ridden + leads) || 0;
    shape.lapped = lapped / ridden || 0;
    return shape;
  }
}
