import Joi from "joi";
import { FIELDS } from "#rules";
import validate from "../../middleware/validate.js";

export const validateSearch = validate({
  query: Joi.object({
    q: FIELDS.query.required(),
    lat: FIELDS.lat,
    lng: FIELDS.lng,
  }).and("lat", "lng"),
});

export const validatePosition = validate({
  query: Joi.object({ lat: FIELDS.lat.required(), lng: FIELDS.lng.required() }),
});
