import Joi from "joi";
import { FIELDS } from "#rules";

export const newReport = {
  body: Joi.object({ reason: FIELDS.reportReason.default("") }),
};
