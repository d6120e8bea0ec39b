import Joi from "joi";
import { FIELDS } from "#rules";
import validate from "../../middleware/validate.js";
import { LEAVE_OUT, MOST_PLACES } from "./links/directions.js";

const ANSWER = `(\\d|${LEAVE_OUT})`;

export const validateSearch = validate({
  query: Joi.object({
    q: FIELDS.query.required(),
    lat: FIELDS.lat,
    lng: FIELDS.lng,
    answers: Joi.string()
      .pattern(new RegExp(`^${ANSWER}(,${ANSWER}){0,${MOST_PLACES}}$`))
      .description(
        `For each name in a directions link that a 400 has asked about, the index of one of its choices, or "${LEAVE_OUT}". Parted by commas`,
      ),
  }).and("lat", "lng"),
});

export const validatePosition = validate({
  query: Joi.object({ lat: FIELDS.lat.required(), lng: FIELDS.lng.required() }),
});
