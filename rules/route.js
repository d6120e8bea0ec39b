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
 * @typedef {object} Cue A turn that a rider needs.
 * @property {number} atMeters
 * @property {number} lat
 * @property {number} lng
 * @property {string} turn A key of `TURN_LABELS`.
 * @property {string} road The road turned onto, or "" when it has no name.
 * @property {number} [exit] Which exit of a roundabout.
 * @property {string} [place] Where the turn is.
 * @property {string} [toward] The town that the road leads to.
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
 * @property {?Cue[]} cues Null until they have been read off the line.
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
  character: null,
  ...stored,
  legs: stored.legs.map((leg) => ({ ...leg, roads: leg.roads ?? [] })),
});
