import Joi from "joi";
import { AVOIDABLE, LIMITS, ROUTE_STYLES } from "./limits.js";
import { MESSAGES } from "./messages.js";
import {
  isStorableText,
  textLength,
  tidyLine,
  tidyParagraphs,
} from "./text.js";
import { isLocalText, toIso } from "./zone.js";

const JOI_OPTIONS = { errors: { wrap: { label: false } } };

/** `{value, message}`: the tidied value, or a message fit to show a rider. */
export function check(schema, input) {
  const { value, error } = schema.validate(input, JOI_OPTIONS);
  return { value, message: error ? error.details[0].message : null };
}

function text(label, { min, max }, tidy = tidyLine) {
  const lengthMessage =
    min > 0
      ? `${label} must be ${min} to ${max} characters`
      : `${label} can be up to ${max} characters`;
  return Joi.string()
    .min(0)
    .description(lengthMessage)
    .custom((raw, helpers) => {
      if (!isStorableText(raw)) {
        return helpers.message(`${label} has a character that isn't text`);
      }
      const value = tidy(raw);
      const length = textLength(value);
      return length < min || length > max
        ? helpers.message(lengthMessage)
        : value;
    });
}

const INSTANT =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const isNearOurTime = (time) => time >= "2000" && time < "2200";

const kickoffAt = Joi.string()
  .description("ISO 8601, with Z or an offset")
  .custom((value, helpers) =>
    isLocalText(INSTANT.exec(value)?.[1]) &&
    isNearOurTime(value) &&
    !Number.isNaN(Date.parse(value))
      ? toIso(value)
      : helpers.message("kickoffAt must be a time like 2027-03-28T08:00:00Z"),
  );

const kickoffLocal = Joi.string()
  .description("The wall clock at the start, like 2027-03-28T09:00")
  .custom((value, helpers) =>
    isLocalText(value) && isNearOurTime(value)
      ? value
      : helpers.message(MESSAGES.kickoffInvalid),
  );

/** Single fields, for forms and for the validators that the server builds. */
export const FIELDS = {
  lat: Joi.number().min(-90).max(90).unsafe(),
  lng: Joi.number().min(-180).max(180).unsafe(),
  email: Joi.string()
    .trim()
    .lowercase()
    .max(254)
    .email({ tlds: false, allowUnicode: false })
    .messages({
      "string.empty": "Enter your e-mail address",
      "string.email": "Enter an e-mail address like name@example.com",
    }),
  displayName: text("Name", LIMITS.displayName),
  title: text("Title", LIMITS.title),
  notes: text("Notes", LIMITS.notes, tidyParagraphs),
  cancelReason: text("The reason", LIMITS.cancelReason),
  placeName: text("A place name", LIMITS.placeName),
  query: text("A search", LIMITS.query),
  pauseMinutes: Joi.number().integer().min(0).max(LIMITS.pauseMinutes),
};

const position = { lat: FIELDS.lat.required(), lng: FIELDS.lng.required() };
const place = Joi.object({ ...position, name: FIELDS.placeName.required() });
const routeOptions = {
  style: Joi.string().valid(...ROUTE_STYLES),
  avoid: Joi.array()
    .max(AVOIDABLE.length)
    .items(Joi.string().valid(...AVOIDABLE))
    .unique(),
  kickoffAt,
  kickoffLocal,
};

function checkPointCounts(points, helpers) {
  const shaping = points.filter((point) => point.shaping).length;
  if (points[0].shaping || points[points.length - 1].shaping) {
    return helpers.message("The start and finish can't be shaping points");
  }
  if (shaping > LIMITS.shapingPoints) {
    return helpers.message(MESSAGES.tooManyShapingPoints);
  }
  return points.length - shaping > LIMITS.stops + 2
    ? helpers.message(MESSAGES.tooManyStops)
    : points;
}

export const routeSchema = Joi.object({
  points: Joi.array()
    .min(2)
    .max(LIMITS.stops + LIMITS.shapingPoints + 2)
    .items(
      Joi.object({
        ...position,
        name: FIELDS.placeName.allow("", null),
        shaping: Joi.boolean(),
        pauseMinutes: FIELDS.pauseMinutes,
      }),
    )
    .custom(checkPointCounts)
    .required(),
  ...routeOptions,
}).oxor("kickoffAt", "kickoffLocal");

export const rideEditSchema = Joi.object({
  title: FIELDS.title,
  notes: FIELDS.notes,
  startPoint: place,
  endPoint: place,
  stops: Joi.array()
    .max(LIMITS.stops)
    .items(place.keys({ pauseMinutes: FIELDS.pauseMinutes.default(0) }))
    .messages({ "array.max": MESSAGES.tooManyStops }),
  shapingPoints: Joi.array()
    .max(LIMITS.shapingPoints)
    .items(
      Joi.object({
        ...position,
        leg: Joi.number().integer().min(0).max(LIMITS.stops).required(),
      }),
    )
    .messages({ "array.max": MESSAGES.tooManyShapingPoints }),
  ...routeOptions,
  requestId: text("requestId", { min: 1, max: 100 }),
  revision: Joi.number()
    .integer()
    .min(0)
    .max(2 ** 31 - 1),
}).oxor("kickoffAt", "kickoffLocal");

export const newRideSchema = rideEditSchema
  .fork(["title", "startPoint", "endPoint"], (field) => field.required())
  .or("kickoffAt", "kickoffLocal")
  .messages({ "object.missing": MESSAGES.kickoffInvalid });
