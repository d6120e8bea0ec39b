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

const plainText = (most) =>
  Joi.string()
    .max(most)
    .pattern(/^[ -~]+$/)
    .messages({ "string.pattern.base": "{#label} must be plain ASCII" });

export const appleToken = {
  body: Joi.object({
    identityToken: Joi.string().max(8192).required(),
    nonce: plainText(256).description(
      "The token's nonce, or the text whose SHA-256 in hex it is",
    ),
    authorizationCode: plainText(1024).description(
      "From Apple's sheet. Lets a deletion revoke the sign-in",
    ),
  }),
};
