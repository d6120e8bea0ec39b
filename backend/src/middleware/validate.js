import { check, clipText } from "#rules";
import HttpError from "../utils/HttpError.js";

const MAX_MESSAGE = 200;

/**
 * Checks a request against joi schemas for `params`, `query` and `body`, and
 * leaves the tidied values in `req.valid`. /api-docs reads `schemas` off it.
 */
export default function validate(schemas) {
  const parts = Object.entries(schemas).map(([part, schema]) => [
    part,
    schema.label(`The ${part}`),
  ]);
  function validator(req, _res, next) {
    req.valid = {};
    for (const [part, schema] of parts) {
      const { value, message } = check(schema, req[part] ?? {});
      if (message) {
        throw new HttpError({
          status: 400,
          code: "badInput",
          // It may quote an unknown field's name, which the caller chose.
          message: clipText(message, MAX_MESSAGE).toWellFormed(),
        });
      }
      req.valid[part] = value;
    }
    next();
  }
  return Object.assign(validator, { schemas });
}
