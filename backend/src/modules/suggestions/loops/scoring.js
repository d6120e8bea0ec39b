import { MARKS } from "../marks.js";
import Shapes from "./Shapes.js";

// A tour's score is the worth of its average metre, less its losses. So 0.01 is
// as good as one more metre of open bend in a hundred.

const LOSSES = {
  // For each share of its length:
  short: 0.25,
  stunted: 1.5,
  long: 0.4,
  retraced: 0.2,
  lapped: 2,
  shared: 0.02,
  // For missing a mark. They begin a little before it, as a search's figures are not exact.
  offMark: 0.04,
  retracedMark: 0.05,
  sharedMark: 0.5,
  // For each one:
  waypoint: 0.0004,
  knot: 0.14,
  pinch: 0.015,
  turnAtDeadEnd: 0.05,
  turnInRoad: 0.15,
  // For enclosing nothing:
  thin: 0.02,
};

/** Short by more than this share, it is not the day that was asked for. */
const STUNTED = 0.55;
const FREE_OFF = 0.015;
/** A circle has 1, and a loop that goes out and back by roads side by side next to none. */
const ROUND_ENOUGH = 0.25;

/** From 0 at `from` times a mark to 1 at the mark. */
const nearness = (value, mark, from) =>
  Math.max(0, Math.min(1, (value / mark - from) / (1 - from)));

/** Past this, a ride is all bends, and more of them make up for little. */
const PLENTY = { worth: 0.12, beyond: 0.2 };

export function qualityOf(worth, meters) {
  const beyond = Math.max(0, worth / meters - PLENTY.worth);
  return worth / meters - (1 - PLENTY.beyond) * beyond;
}

/** `off` is the share by which a ride is longer than was asked. */
export function lossOfSize(off) {
  const miss = Math.abs(off);
  return (
    (off < 0 ? LOSSES.short : LOSSES.long) *
      Math.max(miss / 10, miss - FREE_OFF) +
    LOSSES.stunted * Math.max(0, -off - STUNTED) +
    LOSSES.offMark * nearness(miss, MARKS.off, 0.6)
  );
}

/** @param {import("./Shapes.js").Shape} shape */
export const lossOfShape = ({ retraced, lapped, knots, pinches }) =>
  LOSSES.retraced * retraced +
  LOSSES.retracedMark * nearness(retraced, MARKS.retraced, 0.6) +
  LOSSES.lapped * lapped +
  LOSSES.knot * knots +
  LOSSES.pinch * pinches;

function lossOfTurningAt({ place, spot }) {
  if (place) return 0;
  return spot.share % 1 === 0 ? LOSSES.turnAtDeadEnd : LOSSES.turnInRoad;
}

/** Judges tours of one ground, against a size and against the rides already chosen. */
export default class Judge {
  #ground;
  #size;
  #rivals = [];

  constructor(ground, size) {
    this.#ground = ground;
    this.#size = size;
    this.shapes = new Shapes(ground);
  }

  /** Sets the rides that the next should differ from, each as the indexes of its links, and the `loss` for each share in common. */
  setRivals(rivals, loss = LOSSES.shared) {
    const { graph, paths } = this.#ground;
    this.#rivals = rivals.map((links) => {
      const lengths = new Float64Array(graph.links.length);
      let meters = 1;
      for (const link of links) meters += lengths[link] = graph.lengths[link];
      const byPath = new Float32Array(paths.arcs.length).fill(-1);
      return { lengths, meters, loss, byPath };
    });
  }

  #lossOfSharing(tour, meters) {
    const { paths } = this.#ground;
    let loss = 0;
    for (const rival of this.#rivals) {
      const { byPath, lengths } = rival;
      let both = 0;
      for (let i = 1; i < tour.length; i++) {
        const key = paths.keyOf(tour[i - 1], tour[i]);
        if (byPath[key] < 0)
          byPath[key] = paths.arcs[key].reduce(
            (sum, arc) => sum + lengths[arc >> 1],
            0,
          );
        both += byPath[key];
      }
      const shared = both / Math.min(meters, rival.meters);
      loss +=
        shared *
        (rival.loss + LOSSES.sharedMark * nearness(shared, MARKS.shared, 0.88));
    }
    return loss;
  }

  /**
   * A tour's score. One that can't beat `least` is not looked at closely. Early
   * in a search its shape and what it shares count for less, by a `strictness` below 1.
   */
  scoreOf(
    tour,
    { least = -Infinity, strictness = 1, size: wanted = this.#size } = {},
  ) {
    const { paths } = this.#ground;
    let size = 0;
    let meters = 0;
    let worth = 0;
    let sweep = 0;
    let loss = LOSSES.waypoint * tour.length;
    for (let i = 1; i < tour.length; i++) {
      const key = paths.keyOf(tour[i - 1], tour[i]);
      if (i > 1 && paths.turnsRound(tour[i - 2], tour[i - 1], tour[i]))
        loss += lossOfTurningAt(tour[i - 1]);
      size += paths.size[key];
      meters += paths.meters[key];
      worth += paths.worth[key];
      sweep += paths.sweep[key];
    }
    if (meters === 0 || size === Infinity) return -Infinity;
    const roundness = (4 * Math.PI * Math.abs(sweep)) / (meters * meters);
    loss += LOSSES.thin * Math.max(0, 1 - roundness / ROUND_ENOUGH);
    let score = qualityOf(worth, meters) - loss - lossOfSize(size / wanted - 1);
    if (score > least) score -= strictness * this.#lossOfSharing(tour, meters);
    if (score <= least) return score;
    const mostKnots = (score - least) / (strictness * LOSSES.knot);
    return (
      score - strictness * lossOfShape(this.shapes.of(tour, mostKnots, meters))
    );
  }
}
