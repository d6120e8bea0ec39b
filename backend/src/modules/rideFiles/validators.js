import express from "express";
import Joi from "joi";
import { LIMITS, MESSAGES } from "#rules";
import HttpError from "../../utils/HttpError.js";

export const fileChoice = {
  query: Joi.object({
    day: Joi.number()
      .integer()
      .min(0)
      .description("An index of the reply's days"),
  }),
};

const TOO_LARGE = {
  status: 413,
  code: "tooLarge",
  message: MESSAGES.gpxTooLarge,
};

// Phones label GPX files in many ways, so any content type is taken.
const readBytes = express.raw({
  type: () => true,
  limit: LIMITS.gpxBytes,
  inflate: false,
});

/** Reads a file's bytes into `req.body`. One declared too large is refused unread. */
export function gpxBody(req, res, next) {
  if (req.headers["content-length"] > LIMITS.gpxBytes)
    throw new HttpError(TOO_LARGE);
  readBytes(req, res, (error) =>
    next(error?.status === 413 ? new HttpError(TOO_LARGE) : error),
  );
}
