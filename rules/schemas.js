import Joi from "joi";
import { FIELDS, POSITION } from "./fields.js";
import { heldLinesSchema } from "./heldLines.js";
import { LIMITS } from "./limits.js";
import { MESSAGES } from "./messages.js";
import { PLAN_OPTIONS, POINT_OPTIONS, whyNotPlan } from "./plan.js";
import { ownFieldSchemas, rideFieldKeys } from "./rideFields.js";

const schemasOf = (options, isWanted = () => true) =>
  Object.fromEntries(
    Object.entries(options)
      .filter(([, option]) => isWanted(option))
      .map(([key, { schema }]) => [key, schema]),
  );

/** The keys of any schema that takes a plan's options. */
export const PLAN_OPTION_KEYS = schemasOf(PLAN_OPTIONS);

const KICKOFF = {
  kickoffAt: FIELDS.kickoffAt,
  kickoffLocal: FIELDS.kickoffLocal,
};

/** Any point of a plan. An option that its role can't have is ignored. */
export const pointSchema = Joi.object({
  ...POSITION,
  ...schemasOf(POINT_OPTIONS),
  name: FIELDS.placeName.allow("", null),
  shaping: Joi.boolean(),
});

export const planSchema = Joi.object({
  points: Joi.array()
    .min(2)
    .max(LIMITS.stops + LIMITS.shapingPoints + 2)
    .items(pointSchema)
    .custom((points, helpers) => {
      const message = whyNotPlan({ points });
      return message ? helpers.message(message) : points;
    })
    .required(),
  ...PLAN_OPTION_KEYS,
  heldLines: heldLinesSchema,
});

/** Adds to a schema the day for which closures are checked. */
export const withKickoff = (schema) =>
  schema.keys(KICKOFF).oxor(...Object.keys(KICKOFF));

export const routeSchema = withKickoff(planSchema);

const placeSchema = (role) =>
  Joi.object({
    ...POSITION,
    ...schemasOf(POINT_OPTIONS, ({ roles }) => roles.includes(role)),
    name: FIELDS.placeName.required(),
  });

const rideSchema = withKickoff(
  Joi.object({
    ...ownFieldSchemas(),
    startPoint: placeSchema("start"),
    endPoint: placeSchema("finish"),
    stops: Joi.array()
      .max(LIMITS.stops)
      .items(placeSchema("stop"))
      .messages({ "array.max": MESSAGES.tooManyStops }),
    shapingPoints: Joi.array()
      .max(LIMITS.shapingPoints)
      .items(
        Joi.object({
          ...POSITION,
          leg: Joi.number().integer().min(0).max(LIMITS.stops).required(),
        }),
      )
      .messages({ "array.max": MESSAGES.tooManyShapingPoints }),
    ...PLAN_OPTION_KEYS,
    heldLines: heldLinesSchema,
    requestId: FIELDS.requestId,
    revision: FIELDS.revision,
  }),
);

export const rideEditSchema = rideSchema.keys({ message: FIELDS.message });

const REQUIRED = [
  ...rideFieldKeys(({ fallback }) => fallback === undefined),
  "startPoint",
  "endPoint",
];

export const newRideSchema = rideSchema
  .fork(REQUIRED, (field) => field.required())
  .or(...Object.keys(KICKOFF))
  .messages({ "object.missing": MESSAGES.kickoffInvalid });
