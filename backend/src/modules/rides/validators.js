import Joi from "joi";
import {
  DEFAULT_RADIUS_KM,
  FIELDS,
  LIMITS,
  RADII_KM,
  newRideSchema,
  rideEditSchema,
} from "#rules";
import { CURSOR } from "./discover.js";

const ID_LIST = new RegExp(
  `^[\\w-]{1,36}(,[\\w-]{1,36}){0,${LIMITS.hiddenOrganizers - 1}}$`,
);

export const nearby = {
  query: Joi.object({
    lat: FIELDS.lat.required(),
    lng: FIELDS.lng.required(),
    radiusKm: Joi.number()
      .min(1)
      .max(Math.max(...RADII_KM))
      .default(DEFAULT_RADIUS_KM),
    cursor: Joi.string()
      .pattern(CURSOR)
      .description("The `next` of the page before")
      .messages({ "string.pattern.base": "cursor must be a page's next" }),
    except: Joi.string()
      .pattern(ID_LIST)
      .description("The ids of organizers to leave out, with commas between")
      .messages({
        "string.pattern.base": `except must be up to ${LIMITS.hiddenOrganizers} ids, with commas between`,
      }),
  }).unknown(),
};

export const newRide = { body: newRideSchema };
export const rideEdit = { body: rideEditSchema };
export const cancellation = {
  body: Joi.object({ reason: FIELDS.cancelReason }),
};

export const rsvp = {
  body: Joi.object({
    state: Joi.string().valid("going", "canceled").required(),
  }),
};
