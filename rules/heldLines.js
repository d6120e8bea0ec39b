import Joi from "joi";
import { POSITION } from "./fields.js";
import { distancesAlong, isSamePosition } from "./geo.js";
import { LIMITS } from "./limits.js";
import {
  PLAN_OPTIONS,
  POINT_OPTIONS,
  lineKeyOf,
  planOf,
  segmentOptionsOf,
} from "./plan.js";
import { decodePolyline, encodePolyline } from "./polyline.js";
import { planOfRide } from "./ride.js";

/**
 * The line that one segment of a plan was shown with. A plan that carries it in
 * `heldLines` keeps those roads, whatever the router would choose today. It is
 * found by its ends and options, so one that no longer fits is just not used.
 *
 * @typedef {object} HeldLine
 * @property {{lat: number, lng: number, shaping?: true}} from The plan's point, which may lie off the line.
 * @property {{lat: number, lng: number, shaping?: true}} to
 * @property {object} options Those that it was made for, as `segmentOptionsOf` gives them.
 * @property {string} polyline
 */

const POLYLINE = /^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$/;

const isOnEarth = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

const metersOf = (line) => distancesAlong(line)[line.length - 1];

/** The first of some lines, as many as one request may carry. */
function withinLimits(lines) {
  let [characters, meters] = [0, 0];
  return lines.slice(0, LIMITS.heldLines.count).filter(({ polyline }) => {
    characters += polyline.length;
    if (characters > LIMITS.heldLines.characters) return false;
    const line = decodePolyline(polyline);
    meters += line.every(isOnEarth) ? metersOf(line) : Infinity;
    return meters <= LIMITS.heldLines.meters;
  });
}

const optionKeys = Object.entries({ ...PLAN_OPTIONS, ...POINT_OPTIONS })
  .filter(([, { movesLine }]) => movesLine)
  .map(([key, { schema }]) => [key, schema]);

const endSchema = Joi.object({
  ...POSITION,
  shaping: Joi.boolean(),
}).required();

export const heldLinesSchema = Joi.array()
  .max(LIMITS.heldLines.count)
  .items(
    Joi.object({
      from: endSchema,
      to: endSchema,
      options: Joi.object(Object.fromEntries(optionKeys)).required(),
      polyline: Joi.string()
        .pattern(POLYLINE)
        .required()
        .messages({ "string.pattern.base": "{#label} is not a polyline" }),
    }),
  )
  .custom((lines, helpers) =>
    withinLimits(lines).length === lines.length
      ? lines
      : helpers.message("The held lines are too long, or leave the map"),
  )
  .description("The lines that the plan was shown with, whose roads it keeps");

const endOf = ({ lat, lng, shaping }) => ({
  lat,
  lng,
  ...(shaping && { shaping }),
});

/** A plan's segments, as `{from, to, options}`. */
export const segmentsOfPlan = (plan) =>
  segmentOptionsOf(plan).map((options, i) => ({
    from: endOf(plan.points[i]),
    to: endOf(plan.points[i + 1]),
    options,
  }));

const filledOptions = new WeakMap();

/** A held line's options, with a default for any that is newer than the line. */
export function optionsOfLine({ options }) {
  if (!filledOptions.has(options)) {
    const [filled] = segmentOptionsOf({ ...options, points: [{}, options] });
    filledOptions.set(options, filled);
  }
  return filledOptions.get(options);
}

export const hasSameEnds = (a, b) =>
  isSamePosition(a.from, b.from) && isSamePosition(a.to, b.to);

/** Whether two held lines or segments agree in all options but some. */
export function hasSameOptions(a, b, ignored = []) {
  const [one, other] = [a, b].map(optionsOfLine);
  return Object.keys({ ...one, ...other }).every(
    (key) =>
      ignored.includes(key) ||
      JSON.stringify(one[key]) === JSON.stringify(other[key]),
  );
}

export const includesPosition = (list, position) =>
  list.some((each) => isSamePosition(each, position));

/** Whether a line was made for a segment, before or after any road was avoided. */
export const isLineOf = (line, segment) =>
  hasSameEnds(line, segment) &&
  hasSameOptions(line, segment, ["avoidRoads"]) &&
  optionsOfLine(line).avoidRoads.every((spot) =>
    includesPosition(segment.options.avoidRoads, spot),
  );

/** Each segment's own held line, if it has one. A segment that comes twice has two. */
function ownLinesOf(plan) {
  const unused = new Set(plan.heldLines);
  return segmentsOfPlan(plan).map((segment) => {
    const own = [...unused].find((line) => isLineOf(line, segment));
    unused.delete(own);
    return own;
  });
}

/**
 * What a plan holds once it has been shown with a route: a line for each segment,
 * in order. After those come its older lines between points that it still has,
 * so that removing a stop, or allowing a road again, brings their roads back.
 *
 * @returns {HeldLine[]}
 */
export function heldLinesOf(plan, { polyline, marks, avoided = [] }) {
  if (!polyline) return [];
  const whole = decodePolyline(polyline);
  const before = ownLinesOf(plan);
  const shown = segmentsOfPlan(plan).map(({ options, ...ends }, i) => {
    const line = whole.slice(marks[i].lineIndex, marks[i + 1].lineIndex + 1);
    const own = encodePolyline(line);
    // An avoided road that did not move a line is no reason to move it when it is allowed again.
    const avoidRoads = options.avoidRoads.filter(
      (spot, road) =>
        before[i]?.polyline !== own ||
        includesPosition(optionsOfLine(before[i]).avoidRoads, spot) ||
        avoided[road]?.riddenMeters > 0,
    );
    return { ...ends, options: { ...options, avoidRoads }, polyline: own };
  });
  const isShown = (old) =>
    shown.some(
      (line) =>
        line.polyline === old.polyline &&
        hasSameEnds(line, old) &&
        hasSameOptions(line, old),
    );
  const older = (plan.heldLines ?? []).filter(
    (old) =>
      [old.from, old.to].every((end) => includesPosition(plan.points, end)) &&
      !isShown(old),
  );
  return withinLimits([...shown, ...older]);
}

/** `planOf` with the held lines, for a request. Nothing that is stored or listed has them. */
export const heldPlanOf = (source) => ({
  ...planOf(source),
  ...(source.heldLines && { heldLines: source.heldLines }),
});

/** A ride's plan, held to its stored line. */
export function heldPlanOfRide(ride) {
  const plan = planOfRide(ride);
  const route = { polyline: ride.routePolyline, marks: ride.marks };
  return { ...plan, heldLines: heldLinesOf(plan, route) };
}

export const isWhollyHeld = (plan) => ownLinesOf(plan).every(Boolean);

/** The same roads, the other way. @returns {HeldLine} */
export const reversedLine = ({ from, to, options, polyline }) => ({
  from: to,
  to: from,
  options,
  polyline: encodePolyline(decodePolyline(polyline).reverse()),
});

const digests = new WeakMap();

/** A number that stands for a held line's roads (FNV-1a). */
export function digestOfLine(line) {
  if (!digests.has(line)) {
    let hash = 0x811c9dc5;
    for (let i = 0; i < line.polyline.length; i++)
      hash = Math.imul(hash ^ line.polyline.charCodeAt(i), 0x01000193);
    digests.set(line, hash >>> 0);
  }
  return digests.get(line);
}

/** The same text for plans that ask for the same line and hold the same roads. */
export const roadsKeyOf = (plan) =>
  lineKeyOf(plan) + ownLinesOf(plan).map((line) => line && digestOfLine(line));
