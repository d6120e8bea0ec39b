import Joi from "joi";
import {
  LIMITS,
  MESSAGES,
  PLAN_OPTION_KEYS,
  POSITION,
  placesOfPlan,
  pointSchema,
  routeSchema,
  withKickoff,
} from "#rules";

const within = ({ min, max }) => Joi.number().min(min).max(max);

const place = pointSchema.keys({ shaping: Joi.valid(false) });

export const loops = {
  body: withKickoff(
    Joi.object({
      start: pointSchema.required(),
      stops: Joi.array()
        .max(LIMITS.stops)
        .items(place)
        .description("Places to keep, in order")
        .messages({ "array.max": MESSAGES.tooManyStops }),
      end: place.description("Where to finish. Otherwise the start"),
      rideRoads: Joi.array()
        .max(LIMITS.rideRoads)
        .items(Joi.object(POSITION))
        .description("A spot on each road to ride along")
        .messages({
          "array.max": `A ride can be asked to take up to ${LIMITS.rideRoads} roads`,
        }),
      minutes: within(LIMITS.loopMinutes).description("The riding time"),
      distanceMeters: within(LIMITS.loopMeters),
      heading: within({ min: 0, max: 360 }).description(
        "Degrees clockwise from north",
      ),
      seed: within({ min: 0, max: 2 ** 32 - 1 })
        .integer()
        .description("Another seed gives other loops"),
      ...PLAN_OPTION_KEYS,
    }).xor("minutes", "distanceMeters"),
  ).messages({
    "object.missing": "Give a loop's minutes or its distanceMeters",
    "object.xor": "Give a loop's minutes or its distanceMeters, not both",
  }),
};

export const choices = {
  body: routeSchema
    .keys({
      leg: within({ min: 0, max: LIMITS.stops })
        .integer()
        .required()
        .description("0 is the way from the start to the next stop"),
    })
    .custom((request, helpers) => {
      const last = placesOfPlan(request).length - 2;
      return request.leg <= last
        ? request
        : helpers.message(`leg can be at most ${last} for this plan`);
    }),
};
