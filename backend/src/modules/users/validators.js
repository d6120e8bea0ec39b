import Joi from "joi";
import { FIELDS, NOTICE_TOGGLES } from "#rules";

export const profileEdit = {
  body: Joi.object({
    displayName: FIELDS.displayName,
    pushEnabled: Joi.object(
      Object.fromEntries(NOTICE_TOGGLES.map((name) => [name, Joi.boolean()])),
    ),
  }),
};
