import { MARKS } from "../marks.js";

// A tour's score is the worth of its average metre, less its losses. So 0.01 is
// as good as one more metre of open bend in a hundred.

const LOSSES = {
  // For each share of its length:
  short: 0.25,
  long: 0.4,
  retraced: 0.2,
  shared: 0.02,
  // For missing a mark. They begin a little before it, as a search's figures are not exact.
  offMark: 0.04,
  retracedMark: 0.05,
  sharedMark: 0.5,
  // For each one:
  waypoint: 0.0004,
  knot: 0.15,
  turnAtDeadEnd: 0.01,
  turnInRoad: 0.12,
  // For enclosing nothing:
  thin: 0.02,
};

const FREE_OFF = 0.015;
/** A circle has 1, and a loop that goes out and back by roads side by side next to none. */
const ROUND_ENOUGH = 0.25;
/** Passing the same spots within this much road is one knot. */
const ONE_KNOT_METERS = 600;
/** Meeting the way out this near to the finish is only coming home. */
const HOMECOMING_METERS = 1500;

/** From 0 at `from` times a mark to 1 at the mark. */
const nearness = (value, mark, from) =>
  Math.max(0, Math.min(1, (value / mark - from) / (1 - from)));

/** `off` is the share by which a ride is longer than was asked. */
export function lossOfSize(off) {
  const miss = Math.abs(off);
  return (
    (off < 0 ? LOSSES.short : LOSSES.long) *
      Math.max(miss / 10, miss - FREE_OFF) +
    LOSSES.offMark * nearness(miss, MARKS.off, 0.6)
  );
}

/** A knot is a place that a ride comes back to: a spur, a side lap or a crossing. */
export const lossOfShape = ({ retraced, knots }) =>
  LOSSES.retraced * retraced +
  LOSSES.retracedMark * nearness(retraced, MARKS.retraced, 0.6) +
  LOSSES.knot * knots;

function lossOfTurningAt({ place, spot }) {
  if (place) return 0;
  return spot.share % 1 === 0 ? LOSSES.turnAtDeadEnd : LOSSES.turnInRoad;
}

/** Judges tours of one graph, against a wish and against the tours already chosen. */
export default class Judge {
  #size;
  #head;
  #lengths;
  /** For each link, the first part of the link that it was cut from, and of its other carriageway. */
  #wholes;
  #twins;
  // Each walk marks what it passes with a new number, so nothing needs clearing.
  #walks = 0;
  #linkMarks;
  #wholeMarks;
  #nodeMarks;
  #rivals = [];

  constructor({ links, head, east }, { size }) {
    const firsts = new Map(links.map(({ id }, i) => [id, i]));
    this.#size = size;
    this.#head = head;
    this.#lengths = Float64Array.from(links, ({ meters }) => meters);
    this.#wholes = Int32Array.from(links, ({ id }) => firsts.get(id));
    this.#twins = Int32Array.from(
      links,
      ({ twin }) => firsts.get(twin) ?? links.length,
    );
    this.#linkMarks = new Int32Array(links.length);
    this.#wholeMarks = new Int32Array(links.length + 1);
    this.#nodeMarks = new Int32Array(east.length);
  }

  /** Sets the rides that the next should differ from, each as the indexes of its links, and the `loss` for each share in common. */
  setRivals(rivals, loss = LOSSES.shared) {
    this.#rivals = rivals.map((links) => {
      const lengths = new Float64Array(this.#lengths.length);
      let meters = 1;
      for (const link of links) meters += lengths[link] = this.#lengths[link];
      return { lengths, meters, loss, byPath: new Map() };
    });
  }

  /** A tour's `knots`, and the share of it that is `retraced`, both times counted. */
  shapeOf(tour, meters = sumOf(tour, "meters")) {
    const [head, lengths, linkMarks, nodeMarks] = [
      this.#head,
      this.#lengths,
      this.#linkMarks,
      this.#nodeMarks,
    ];
    const walk = ++this.#walks;
    let [ridden, twice, knots, metAt] = [0, 0, 0, -Infinity];
    for (let i = 1; i < tour.length; i++) {
      const { arcs } = tour[i - 1].paths[tour[i].index];
      for (let at = 0; at < arcs.length; at++) {
        const arc = arcs[at];
        const link = arc >> 1;
        const isAgain =
          linkMarks[link] === walk ||
          this.#wholeMarks[this.#twins[link]] === walk;
        if (isAgain) twice += lengths[link];
        if (isAgain || nodeMarks[head[arc]] === walk) {
          if (ridden + (isAgain ? 0 : lengths[link]) - metAt > ONE_KNOT_METERS)
            knots++;
          metAt = ridden + lengths[link];
        }
        ridden += lengths[link];
        linkMarks[link] = nodeMarks[head[arc ^ 1]] = walk;
        this.#wholeMarks[this.#wholes[link]] = walk;
      }
    }
    if (ridden - metAt < HOMECOMING_METERS) knots--;
    // What is off the network leads to a place, and is mostly ridden both ways.
    const leads = tour.reduce((sum, { lead }) => sum + lead.meters, 0);
    return { knots, retraced: (2 * twice + leads) / meters };
  }

  /** Whether a tour neither turns round nor has a knot. */
  isUntangled(tour) {
    const paths = pathsOf(tour);
    const turnsRound = paths.some(
      ({ arcs }, i) => i > 0 && arcs[0] === (paths[i - 1].arcs.at(-1) ^ 1),
    );
    return !turnsRound && this.shapeOf(tour).knots === 0;
  }

  #lossOfSharing(tour, meters) {
    let loss = 0;
    for (const rival of this.#rivals) {
      let both = 0;
      for (let i = 1; i < tour.length; i++) {
        const path = tour[i - 1].paths[tour[i].index];
        if (!rival.byPath.has(path))
          rival.byPath.set(
            path,
            path.arcs.reduce((sum, arc) => sum + rival.lengths[arc >> 1], 0),
          );
        both += rival.byPath.get(path);
      }
      const shared = both / Math.min(meters, rival.meters);
      loss +=
        rival.loss * shared +
        LOSSES.sharedMark * shared * nearness(shared, MARKS.shared, 0.88);
    }
    return loss;
  }

  /**
   * A tour's score. One that can't beat `least` is not looked at closely. Early
   * in a search its size counts for less, by a `strictness` below 1.
   */
  scoreOf(
    tour,
    { least = -Infinity, strictness = 1, size: wanted = this.#size } = {},
  ) {
    let [size, meters, worth, sweep, loss, last] = [0, 0, 0, 0, 0, -1];
    for (let i = 1; i < tour.length; i++) {
      const path = tour[i - 1].paths[tour[i].index];
      if (!path) return -Infinity;
      const { arcs } = path;
      if (arcs.length > 0) {
        if (arcs[0] === (last ^ 1)) loss += lossOfTurningAt(tour[i - 1]);
        last = arcs[arcs.length - 1];
      }
      size += path.size;
      meters += path.meters;
      worth += path.worth;
      sweep += path.sweep;
    }
    if (meters === 0) return -Infinity;
    const roundness = (4 * Math.PI * Math.abs(sweep)) / (meters * meters);
    let score =
      worth / meters -
      loss -
      LOSSES.waypoint * tour.length -
      LOSSES.thin * Math.max(0, 1 - roundness / ROUND_ENOUGH) -
      strictness * lossOfSize(size / wanted - 1);
    if (score > least) score -= this.#lossOfSharing(tour, meters);
    if (score > least) score -= lossOfShape(this.shapeOf(tour, meters));
    return score;
  }
}

/** @returns {import("./ground.js").Path[]} */
export const pathsOf = (tour) =>
  tour.slice(1).map(({ index }, i) => tour[i].paths[index]);

export const linksOf = (tour) =>
  pathsOf(tour).flatMap(({ arcs }) => arcs.map((arc) => arc >> 1));

export const sumOf = (tour, figure) =>
  pathsOf(tour).reduce((sum, path) => sum + (path?.[figure] ?? Infinity), 0);
