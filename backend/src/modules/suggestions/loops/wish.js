import { PACE_TIME_SHARES, planOf } from "#rules";

/**
 * What a search is asked for.
 *
 * @typedef {object} Wish
 * @property {import("#rules").PlanPoint[]} places The start, the stops to keep, and the finish.
 * @property {import("#rules").Position[]} rideRoads
 * @property {object} options A plan's.
 * @property {"seconds" | "meters"} measure
 * @property {number} size In that measure.
 * @property {number} timeShare How much longer its pace takes than a steady one.
 * @property {number} aboutMeters A guess at the ride's length.
 * @property {number} aboutSeconds And at its time, pauses included.
 * @property {number} [heading]
 * @property {number} seed
 */

const METERS_A_SECOND = {
  twisty: 17,
  extraTwisty: 16,
  noMotorways: 18,
  fastest: 21,
};

/** @returns {Wish} */
export default function wishOf(asked) {
  const { start, stops = [], end = start, rideRoads = [] } = asked;
  const { options, minutes, distanceMeters, heading, seed = 0 } = asked;
  const places = planOf({ points: [start, ...stops, end] }).points;
  const timeShare = PACE_TIME_SHARES[options.pace];
  const speed = METERS_A_SECOND[options.style] / timeShare;
  const seconds = minutes ? 60 * minutes : distanceMeters / speed;
  return {
    places,
    rideRoads,
    options,
    measure: minutes ? "seconds" : "meters",
    size: minutes ? seconds : distanceMeters,
    timeShare,
    aboutMeters: seconds * speed,
    aboutSeconds: places.reduce(
      (sum, { pauseMinutes = 0 }) => sum + 60 * pauseMinutes,
      seconds,
    ),
    heading,
    seed,
  };
}

/** Some `meters` and steady `seconds`, in a wish's measure. */
export const sizeOf = ({ meters, seconds }, { measure, timeShare }) =>
  measure === "seconds" ? seconds * timeShare : meters;
