import Joi from "joi";
import {
  DEFAULT_RADIUS_KM,
  FIELDS,
  RADII_KM,
  newRideSchema,
  rideEditSchema,
} from "#rules";
import { CURSOR } from "./discover.js";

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
