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

/**
 * Adds up ways on a graph, as lists of `SUMS`. It remembers the roads of the last
 * `ride`, and what follows pays for using or crossing them again.
 */
export default class Tally {
  #graph;
  #figures;
  #lead = new Float64Array(SUMS);
  #loopMeters;
  #uses;
  #visits;
  #totals;
  #onPath;
  #paths = 0;

  /** `figures` are the links'. */
  constructor({ graph, lead }, figures, { measure, aboutMeters }) {
    this.#graph = graph;
    this.#figures = figures;
    this.#lead[SIZE] = 2 * lead[measure];
    this.#lead[METERS] = 2 * lead.meters;
    this.#lead[TWICE] = lead.meters;
    this.#loopMeters = aboutMeters;
    this.#uses = new Uint8Array(graph.links.length);
    this.#onPath = new Int32Array(graph.links.length);
    this.#visits = new Uint8Array(graph.size);
    this.#totals = [0, 1].map(() => new Float32Array(SUMS * graph.size));
  }

  /** Sets the other loops, each a list of arcs, with which sharing is counted. */
  setRivals(rivals) {
    const figures = this.#figures;
    for (let place = SHARED; place < SUMS; place++) {
      const arcs = rivals[place - SHARED] ?? [];
      for (let at = place; at < figures.length; at += SUMS) figures[at] = 0;
      for (const arc of arcs)
        figures[SUMS * (arc >> 1) + place] = this.#graph.meters[arc >> 1];
      this.#lead[place] = arcs.length > 0 ? this.#lead[METERS] : 0;
    }
  }

  sizeOf(arc) {
    return this.#figures[SUMS * (arc >> 1) + SIZE];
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
    const figures = this.#figures;
    const at = SUMS * (arc >> 1);
    const meters = figures[at + METERS];
    const uses = this.#uses[arc >> 1];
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
    const { head } = this.#graph;
    const sums = this.#lead.slice();
    this.#uses.fill(0);
    this.#visits.fill(0);
    for (const arcs of runs) {
      arcs.forEach((arc, i) => {
        this.step(sums, 0, sums, 0, arc, 0);
        if ((arc ^ 1) === arcs[i + 1])
          sums[WORTH] -= this.turnLossAt(head[arc]);
        this.#uses[arc >> 1]++;
        this.#visits[head[arc]] = 1;
      });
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
    const { head, meters } = this.#graph;
    const path = ++this.#paths;
    for (let on = arc; on >= 0; on = out.arcTo[head[on ^ 1]])
      this.#onPath[on >> 1] = path;
    for (
      let on = back.arcTo[head[arc]];
      on >= 0;
      on = back.arcTo[head[on ^ 1]]
    ) {
      if (this.#onPath[on >> 1] !== path) continue;
      if (this.#uses[on >> 1]) sums[WORTH] -= WEIGHTS.thrice * meters[on >> 1];
      else sums[TWICE] += meters[on >> 1];
    }
    this.#graph.work += 4;
  }
}
