import {
  METERS,
  SHARED,
  SIZE,
  SUMS,
  SWEEP,
  TWICE,
  WEIGHTS,
  WORTH,
} from "./scoring.js";

/** Back on a road within this, a rider has turned round, if only by a roundabout or a block. */
const TURNING_METERS = 1500;

/**
 * Adds up ways on a graph, as lists of `SUMS`. It remembers the roads of the last
 * `ride`, and what follows pays for using or crossing them again.
 */
export default class Tally {
  #graph;
  #lead = new Float64Array(SUMS);
  #loopMeters;
  #uses;
  /** How far into the last ride each link was left behind, or 0. */
  #leftAt;
  #visits;
  #totals;
  #onPath;
  #paths = 0;

  /** `figures` are the links'. */
  constructor({ graph, lead }, figures, { measure, aboutMeters }) {
    this.#graph = graph;
    this.figures = figures;
    this.#lead[SIZE] = lead[measure];
    this.#lead[METERS] = lead.meters;
    this.#lead[TWICE] = lead.meters / 2;
    this.#loopMeters = aboutMeters;
    this.#uses = new Uint8Array(graph.links.length + 1);
    this.#onPath = new Int32Array(graph.links.length + 1);
    this.#leftAt = new Float32Array(graph.links.length + 1);
    this.#visits = new Uint8Array(graph.size);
    this.#totals = [0, 1].map(() => new Float32Array(SUMS * graph.size));
  }

  /** Sets the other loops, each a list of arcs, with which sharing is counted. */
  setRivals(rivals) {
    const { meters, twins } = this.#graph;
    for (let place = SHARED; place < SUMS; place++) {
      const ridden = new Set(rivals[place - SHARED]?.map((arc) => arc >> 1));
      meters.forEach((length, link) => {
        const isShared = ridden.has(link) || ridden.has(twins[link]);
        this.figures[SUMS * link + place] = isShared ? length : 0;
      });
      this.#lead[place] = ridden.size > 0 ? this.#lead[METERS] : 0;
    }
  }

  shun(links) {
    for (const link of links)
      this.figures[SUMS * link + WORTH] -= WEIGHTS.trouble * this.#loopMeters;
  }

  #usesOf(link) {
    return this.#uses[link] + this.#uses[this.#graph.twins[link]];
  }

  /** What it takes from a loop's worth to turn round at a junction. */
  turnLossAt(node) {
    const { turnAtDeadEnd, turnInRoad } = WEIGHTS;
    return (
      this.#loopMeters *
      (this.#graph.isDeadEnd(node) ? turnAtDeadEnd : turnInRoad)
    );
  }

  /** Writes to `to` the sums in `from` with one more arc, which is ridden backwards when `inward` is 1. */
  step(from, fromAt, to, toAt, arc, inward) {
    const { figures } = this;
    const at = SUMS * (arc >> 1);
    const meters = figures[at + METERS];
    const uses = this.#usesOf(arc >> 1);
    let worth = figures[at + WORTH];
    if (uses > 1) worth = -WEIGHTS.thrice * meters;
    else if (uses === 0 && this.#visits[this.#graph.head[arc]])
      worth -= WEIGHTS.crossing * this.#loopMeters;
    const sweep =
      (arc ^ inward) & 1 ? -figures[at + SWEEP] : figures[at + SWEEP];
    to[toAt + SIZE] = from[fromAt + SIZE] + figures[at + SIZE];
    to[toAt + METERS] = from[fromAt + METERS] + meters;
    to[toAt + WORTH] = from[fromAt + WORTH] + worth;
    to[toAt + TWICE] = from[fromAt + TWICE] + (uses ? meters : 0);
    to[toAt + SWEEP] = from[fromAt + SWEEP] + sweep;
    for (let i = SHARED; i < SUMS; i++)
      to[toAt + i] = from[fromAt + i] + figures[at + i];
  }

  /** The sums of the lead and some runs of arcs. */
  ride(...runs) {
    const { head, twins } = this.#graph;
    const sums = this.#lead.slice();
    this.#uses.fill(0);
    this.#leftAt.fill(0);
    this.#visits.fill(0);
    for (const arcs of runs) {
      let turnedAt = sums[METERS];
      for (const arc of arcs) {
        const link = arc >> 1;
        const leftAt = Math.max(this.#leftAt[link], this.#leftAt[twins[link]]);
        if (leftAt > turnedAt && sums[METERS] - leftAt < TURNING_METERS) {
          sums[WORTH] -= this.turnLossAt(head[arc ^ 1]);
          turnedAt = sums[METERS] + 1;
        }
        this.step(sums, 0, sums, 0, arc, 0);
        this.#uses[link]++;
        this.#leftAt[link] = sums[METERS];
        this.#visits[head[arc]] = 1;
      }
    }
    return sums;
  }

  /**
   * The sums between a tree's root and each junction, which has an infinite size
   * when that is well over `most`. `beside` is the loop's arc at the root. The
   * list is written over by the next call for a tree of the same direction.
   */
  totalsOf({ order, arcTo }, inward, beside, most) {
    const { head } = this.#graph;
    const totals = this.#totals[inward];
    totals.fill(0, SUMS * order[0], SUMS * (order[0] + 1));
    for (let i = 1; i < order.length; i++) {
      const at = SUMS * order[i];
      const arc = arcTo[order[i]];
      const parent = head[arc ^ 1];
      if (totals[SUMS * parent + SIZE] > most) {
        totals[at + SIZE] = Infinity;
        continue;
      }
      this.step(totals, SUMS * parent, totals, at, arc, inward);
      if (arc >> 1 === beside >> 1)
        totals[at + WORTH] -= this.turnLossAt(parent);
    }
    this.#graph.work += order.length;
    return totals;
  }

  /** Adds to `sums` what the way `out` through an arc and the way `back` from it both ride. */
  addOverlap(sums, arc, out, back) {
    const { head, meters, twins } = this.#graph;
    const path = ++this.#paths;
    for (let on = arc; on >= 0; on = out.arcTo[head[on ^ 1]])
      this.#onPath[on >> 1] = path;
    let apart = 0;
    for (
      let on = back.arcTo[head[arc]];
      on >= 0;
      on = back.arcTo[head[on ^ 1]]
    ) {
      const link = on >> 1;
      if (this.#onPath[link] !== path && this.#onPath[twins[link]] !== path) {
        apart += meters[link];
        continue;
      }
      if (apart + (apart && meters[arc >> 1]) < TURNING_METERS)
        sums[WORTH] -= this.turnLossAt(head[on]);
      apart = Infinity;
      if (this.#usesOf(link)) sums[WORTH] -= WEIGHTS.thrice * meters[link];
      else sums[TWICE] += meters[link];
    }
    this.#graph.work += 4;
  }
}
