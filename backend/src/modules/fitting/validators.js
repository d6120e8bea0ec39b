import Joi from "joi";
import { planSchema, pointSchema } from "#rules";

export const newStop = {
  body: Joi.object({
    plan: planSchema.required(),
    stop: pointSchema.keys({ shaping: Joi.valid(false) }).required(),
    alongMeters: Joi.number().min(0).unsafe(),
  }),
};
