import Joi from "joi";
import { FIELDS } from "#rules";

const CODE_MESSAGE = "Enter the digits of the code in the e-mail";

const email = FIELDS.email.required();

export const codeRequest = { body: Joi.object({ email }) };

export const codeAnswer = {
  body: Joi.object({
    email,
    code: Joi.string()
      .replace(/\s/g, "")
      .pattern(/^\d{1,64}$/)
      .required()
      .messages({
        "string.empty": CODE_MESSAGE,
        "string.pattern.base": CODE_MESSAGE,
      }),
  }),
};

export const appleToken = {
  body: Joi.object({ identityToken: Joi.string().max(8192).required() }),
};
