import { distancesAlong, indexAtMost, metersBetween, pointAlong } from "#rules";
import { SAMPLE_METERS, samplesOf } from "./likeness.js";

const JUNCTION_REACH_METERS = 60;
const TURN_METERS = 60;

/** A line to be followed. Spots on it go by their metres from its start. */
export default class Track {
  #samples;

  constructor(line) {
    this.line = line;
    this.along = distancesAlong(line);
    this.meters = this.along.at(-1);
  }

  /** Its evenly spaced points. */
  get samples() {
    return (this.#samples ??= samplesOf(this.line, this.along));
  }

  sampleIndexAt(meters) {
    return meters < this.meters
      ? Math.round(meters / SAMPLE_METERS)
      : this.samples.length - 1;
  }

  samplesBetween(from, to) {
    return this.samples.slice(
      this.sampleIndexAt(from),
      this.sampleIndexAt(to) + 1,
    );
  }

  metersAtSample(index) {
    return Math.min(index * SAMPLE_METERS, this.meters);
  }

  /** `{lat, lng, index}`, with the step of the line that it lies on. */
  pointAt(meters) {
    return pointAlong(this.line, meters, this.along);
  }

  /** Whether it goes back the way that it came. */
  turnsRoundAt(meters) {
    const [before, after] = [-1, 1].map((side) =>
      this.pointAt(Math.max(0, meters + side * TURN_METERS)),
    );
    return metersBetween(before, after) < TURN_METERS;
  }

  /**
   * The middle of the longest step near a spot. Junctions are corners of the
   * line, and a point on one may be taken for the side road.
   */
  clearOfJunctions(meters, reach = JUNCTION_REACH_METERS) {
    const { along } = this;
    const last = Math.min(indexAtMost(along, meters + reach), along.length - 2);
    let best = { length: -1 };
    for (let i = indexAtMost(along, meters - reach); i <= last; i++) {
      const from = Math.max(along[i], meters - reach);
      const length = Math.min(along[i + 1], meters + reach) - from;
      if (length > best.length) best = { length, middle: from + length / 2 };
    }
    return best.middle;
  }
}
