import Joi from "joi";
import { FIELDS, POSITION } from "./fields.js";
import {
  AVOIDABLE,
  LIMITS,
  PACES,
  ROUTE_STYLES,
  STOP_PURPOSES,
} from "./limits.js";
import { MESSAGES } from "./messages.js";

/**
 * @typedef {object} PlanPoint
 * @property {number} lat
 * @property {number} lng
 * @property {true} [shaping] Pulls the line onto a road, and is no stop.
 * @property {string} [name]
 * @property {true} [ownName] The organizer typed the name, so it stays when the point moves.
 * @property {string} [detail] Its street and town.
 * @property {string} [purpose] What a stop is for.
 * @property {number} [pauseMinutes]
 * @property {string} [style] The style of the leg that ends here, in place of the plan's.
 */

/**
 * What an organizer asks for. The same plan gives the same line on the same region.
 *
 * @typedef {object} Plan
 * @property {PlanPoint[]} points The start, stops and shaping points, and the finish.
 * @property {string} style
 * @property {string[]} avoid
 * @property {import("./geo.js").Position[]} avoidRoads A spot on each road not to use.
 * @property {boolean} noRetrace Later legs keep off the roads of earlier ones.
 * @property {string} pace Changes the times, and moves no line.
 * @property {import("./heldLines.js").HeldLine[]} [heldLines] In requests and drafts only: `planOf` leaves them out.
 */

const style = Joi.string().valid(...ROUTE_STYLES);
const PLACE = ["start", "stop", "finish"];

// These two tables are the only lists of a plan's fields. Validation, storage,
// replies, drafts and caches all follow them. A row says `movesLine` when the
// field has a say in which roads are taken.

/** The options of a whole plan. */
export const PLAN_OPTIONS = {
  style: { schema: style, fallback: "fastest", movesLine: true },
  avoid: {
    schema: Joi.array()
      .max(AVOIDABLE.length)
      .items(Joi.string().valid(...AVOIDABLE))
      .unique(),
    fallback: [],
    movesLine: true,
  },
  avoidRoads: {
    schema: Joi.array()
      .max(LIMITS.avoidRoads)
      .items(Joi.object(POSITION))
      .messages({ "array.max": MESSAGES.tooManyAvoidedRoads }),
    fallback: [],
    movesLine: true,
  },
  noRetrace: { schema: Joi.boolean(), fallback: false, movesLine: true },
  pace: { schema: Joi.string().valid(...PACES), fallback: "steady" },
};

/** The options of one point, and the roles that can have each. Those that move the line are its leg's. */
export const POINT_OPTIONS = {
  name: { schema: FIELDS.placeName, roles: PLACE },
  ownName: { schema: Joi.boolean(), roles: PLACE },
  detail: { schema: FIELDS.placeDetail, roles: PLACE },
  purpose: { schema: Joi.string().valid(...STOP_PURPOSES), roles: ["stop"] },
  pauseMinutes: { schema: FIELDS.pauseMinutes, roles: ["stop"], fallback: 0 },
  style: { schema: style, roles: ["stop", "finish"], movesLine: true },
};

/** "start", "stop", "shaping" or "finish". */
function roleAt(points, index) {
  if (index === 0) return "start";
  if (index === points.length - 1) return "finish";
  return points[index].shaping ? "shaping" : "stop";
}

function pointOf(source, role) {
  const point = { lat: source.lat, lng: source.lng };
  if (role === "shaping") point.shaping = true;
  for (const [key, { roles, fallback, movesLine }] of Object.entries(
    POINT_OPTIONS,
  )) {
    // A leg's "no" must be kept, to overrule the plan's "yes".
    const value = movesLine
      ? (source[key] ?? fallback)
      : source[key] || fallback;
    if (value !== undefined && roles.includes(role)) point[key] = value;
  }
  return point;
}

/** The plan's options among any fields, with a default for each one missing. */
export const optionsOf = (source) =>
  Object.fromEntries(
    Object.entries(PLAN_OPTIONS).map(([key, { fallback }]) => [
      key,
      source[key] ?? fallback,
    ]),
  );

/**
 * A request, a draft's plan or one stored by any release, with every default
 * filled in and nothing else.
 *
 * @returns {Plan}
 */
export const planOf = (source) => ({
  points: source.points.map((point, i, points) =>
    pointOf(point, roleAt(points, i)),
  ),
  ...optionsOf(source),
});

const isLegOption = ([key]) => POINT_OPTIONS[key]?.movesLine;

/** The options that a place gives to the leg that ends there. Every edit moves them as one. */
export const legOptionsOf = (place) =>
  Object.fromEntries(Object.entries(place ?? {}).filter(isLegOption));

/** A place with these options for its leg, and no others. */
export const withLegOptions = (place, options = {}) =>
  Object.fromEntries([
    ...Object.entries(place).filter((entry) => !isLegOption(entry)),
    ...Object.entries(options).filter(([, value]) => value !== undefined),
  ]);

/** The start, stops and finish. */
export const placesOfPlan = ({ points }) =>
  points.filter((point) => !point.shaping);

/**
 * All that decides a plan's line, in one form for plans that mean the same.
 * Names, pauses, the pace and dates never move it.
 */
export function linePlanOf(source) {
  const plan = planOf(source);
  const isKept = ([key, value]) =>
    !(key in POINT_OPTIONS) ||
    (POINT_OPTIONS[key].movesLine && value !== plan[key]);
  return {
    ...Object.fromEntries(
      Object.entries(plan).filter(([key]) => PLAN_OPTIONS[key]?.movesLine),
    ),
    points: plan.points.map((point) =>
      Object.fromEntries(Object.entries(point).filter(isKept)),
    ),
    avoid: [...plan.avoid].sort(),
  };
}

/** The same text for plans that give the same line. */
export const lineKeyOf = (plan) => JSON.stringify(linePlanOf(plan));

/**
 * For each segment, the options that move its line, as its leg has
 * them: a point's own hold for the leg that ends there.
 */
export function segmentOptionsOf(source) {
  const { points, ...options } = linePlanOf(source);
  return points.slice(1).map((_, segment) => {
    const { lat, lng, ...own } = points.find(
      (point, i) => i > segment && !point.shaping,
    );
    return { ...options, ...own };
  });
}

/** The kinds of road that some options keep off: those asked for, and motorways in any style but fastest. */
export const kindsAvoidedBy = ({ style, avoid }) =>
  style === "fastest" ? avoid : [...new Set(["motorways", ...avoid])];

/** The limit that a plan breaks, as a message, or null. Its ends may be missing. */
export function whyNotPlan({ points, avoidRoads = [] }) {
  const shaping = points.filter((point) => point?.shaping).length;
  if (points[0]?.shaping || points[points.length - 1]?.shaping) {
    return "The start and finish can't be shaping points";
  }
  if (shaping > LIMITS.shapingPoints) return MESSAGES.tooManyShapingPoints;
  if (points.length - shaping > LIMITS.stops + 2) return MESSAGES.tooManyStops;
  return avoidRoads.length > LIMITS.avoidRoads
    ? MESSAGES.tooManyAvoidedRoads
    : null;
}
