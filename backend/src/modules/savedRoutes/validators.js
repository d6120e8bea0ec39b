import Joi from "joi";
import { FIELDS, planSchema } from "#rules";

export const newRoute = {
  body: Joi.object({
    name: FIELDS.routeName.required(),
    plan: planSchema.required(),
    requestId: FIELDS.requestId,
  }),
};

export const routeEdit = {
  body: Joi.object({
    name: FIELDS.routeName,
    plan: planSchema,
    revision: FIELDS.revision,
  }),
};
