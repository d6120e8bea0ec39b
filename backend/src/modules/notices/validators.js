import Joi from "joi";
import { MAX_LISTED } from "./services.js";

const opaque = (max) =>
  Joi.string()
    .max(max)
    .pattern(/^[!-~]+$/)
    .messages({ "string.pattern.base": "{#label} must be printable ASCII" });

const deviceToken = opaque(256);
const ids = Joi.array().max(MAX_LISTED).items(opaque(100));

export const device = {
  body: Joi.object({
    token: deviceToken.required(),
    platform: Joi.string().valid("ios", "web").default("ios"),
  }),
};

export const acknowledgement = {
  body: Joi.object({
    deviceToken,
    noticeIds: ids.description("The notices that this device showed"),
    reminderIds: ids.description("Every reminder that this device now holds"),
  }),
};
