/**
 * @typedef {object} Leg The way from one place to the next.
 * @property {number} distanceMeters
 * @property {number} durationSeconds
 * @property {string[]} roads The few road numbers or names that carry it, in order.
 */

/**
 * @typedef {object} Mark Where one of a plan's points falls on its line.
 * @property {number} lineIndex
 * @property {number} meters
 */

/**
 * @typedef {object} Warning A stretch of the line, and a spot on it.
 * @property {string} kind A key of `WARNING_LABELS`.
 * @property {number} distanceMeters
 * @property {number} lat
 * @property {number} lng
 * @property {number} fromIndex
 * @property {number} toIndex
 * @property {?string} place The town that it is near.
 * @property {string} [rule] The map's own words, for a closure that can't be read.
 */

/**
 * @typedef {object} Rerouted A stretch of a held line that can no longer be ridden, and a spot on it.
 * @property {"gone" | "barred"} reason The map has no open road there, or a one-way street, a banned turn or a locked gate.
 * @property {string} polyline
 * @property {number} distanceMeters
 * @property {number} lat
 * @property {number} lng
 * @property {string} road Its number or name, or "".
 * @property {?string} place The town that it is near.
 */

/**
 * @typedef {object} Cue A turn that a rider needs.
 * @property {number} atMeters
 * @property {number} lat
 * @property {number} lng
 * @property {string} turn A key of `TURN_LABELS`.
 * @property {string} road The road turned onto, or "" when it has no name.
 * @property {string} [roadName] The name of a small road that has a number too.
 * @property {string} [junction] A key of `JUNCTION_LABELS`.
 * @property {string} [crosses] The bigger road that is crossed.
 * @property {Sketch} [sketch]
 * @property {number} [exit] Which exit of a roundabout.
 * @property {string} [place] Where the turn is.
 * @property {string} [toward] The town that the road leads to.
 */

/**
 * A junction's shape. Angles are degrees from the way that the rider arrives, and right is positive.
 *
 * @typedef {object} Sketch
 * @property {{angle: number, arms: {angle: number, kind: string}[]}[]} nodes Where roads
 *   meet, in riding order: the `angle` ridden on at, and the other `arms`, each
 *   "major", "road", "minor" or "barred".
 * @property {string} [circle] For a roundabout, "clockwise" or "anticlockwise".
 */

/**
 * @typedef {object} Departure Which way a leg sets off.
 * @property {number} bearing Degrees clockwise from north.
 * @property {string} road
 * @property {string} [roadName]
 * @property {string} [toward]
 */

/**
 * What routing makes of a plan. It is stored whole, and holds no date.
 *
 * @typedef {object} Route
 * @property {string} polyline
 * @property {number} distanceMeters
 * @property {number} durationSeconds Riding only, with no pauses.
 * @property {number} bendShare
 * @property {string} timezone The start's.
 * @property {Leg[]} legs
 * @property {Mark[]} marks One for each of the plan's points.
 * @property {Warning[]} warnings Those that hold on any day.
 * @property {object[]} closures Stretches that are shut at some times, which only routing reads.
 * @property {{fromMeters: number, distanceMeters: number}[]} fuelGaps
 * @property {?import("./character.js").Character} character
 * @property {?Cue[]} cues Null until they have been read off the line.
 * @property {?Departure[]} departures One for each leg, read with the cues.
 */

/**
 * A route stored by any release, with a default for each fact that it lacks.
 *
 * @returns {Route}
 */
export const routeOf = (stored) => ({
  warnings: [],
  closures: [],
  fuelGaps: [],
  cues: null,
  departures: null,
  character: null,
  ...stored,
  legs: stored.legs.map((leg) => ({ ...leg, roads: leg.roads ?? [] })),
});

/** About how long each pace takes on good riding roads, as a share of steady's time. */
export const PACE_TIME_SHARES = { relaxed: 1.11, steady: 1, brisk: 0.94 };

/** A route at another pace, by those shares. It serves where the map can no longer time the line. */
export function roughlyRetimed(route, paceWas, pace) {
  const scale = PACE_TIME_SHARES[pace] / PACE_TIME_SHARES[paceWas];
  const legs = route.legs.map((leg) => ({
    ...leg,
    durationSeconds: Math.round(leg.durationSeconds * scale),
  }));
  const durationSeconds = legs.reduce(
    (sum, leg) => sum + leg.durationSeconds,
    0,
  );
  return { ...route, legs, durationSeconds };
}
