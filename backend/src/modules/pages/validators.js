import Joi from "joi";
import { FIELDS } from "#rules";

export const pageEdit = {
  body: Joi.object({ title: FIELDS.title.required() }),
};
