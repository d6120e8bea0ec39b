import { planOf } from "#rules";

/**
 * What a search is asked for.
 *
 * @typedef {object} Wish
 * @property {import("#rules").PlanPoint} start
 * @property {object} options A plan's.
 * @property {"seconds" | "meters"} measure
 * @property {number} size In that measure.
 * @property {number} aboutMeters A guess at the loop's length.
 * @property {number} aboutSeconds And at its time.
 * @property {number} [heading]
 * @property {number} seed
 */

const METERS_A_SECOND = { twisty: 16, noMotorways: 18, fastest: 21 };

/** @returns {Wish} */
export default function wishOf(asked) {
  const { start, options, minutes, distanceMeters, heading, seed = 0 } = asked;
  const pace = METERS_A_SECOND[options.style];
  const aboutSeconds = minutes ? 60 * minutes : distanceMeters / pace;
  return {
    start: planOf({ points: [start, start] }).points[0],
    options,
    measure: minutes ? "seconds" : "meters",
    size: minutes ? aboutSeconds : distanceMeters,
    aboutMeters: aboutSeconds * pace,
    aboutSeconds,
    heading,
    seed,
  };
}
