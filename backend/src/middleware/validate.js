import { check, clipText } from "#rules";
import HttpError from "../utils/HttpError.js";

const MAX_MESSAGE = 200;
// Several times what the largest plan holds.
const MAX_VALUES = 10_000;

/** joi checks each item of a list before its length, which for a huge one stalls the server. */
function hasTooManyValues(input) {
  const values = [input];
  for (const value of values) {
    if (typeof value !== "object" || value === null) continue;
    const inner = Array.isArray(value) ? value : Object.values(value);
    if (values.length + inner.length > MAX_VALUES) return true;
    values.push(...inner);
  }
  return false;
}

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
      const { value, message } = hasTooManyValues(req[part])
        ? { message: `The ${part} has more than ${MAX_VALUES} values` }
        : check(schema, req[part] ?? {});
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
