import express from "express";
import { JSON_BODY_BYTES } from "../config/limits.js";
import HttpError from "../utils/HttpError.js";

const parse = express.json({ limit: JSON_BODY_BYTES, inflate: false });

const TOO_LARGE = {
  status: 413,
  code: "tooLarge",
  message: `The request is over ${JSON_BODY_BYTES / 1024} KB`,
};
const NOT_JSON = {
  status: 400,
  code: "badJson",
  message: "Send a JSON object in UTF-8, as application/json",
};

const hasBody = ({ headers }) =>
  headers["content-length"] > 0 || "transfer-encoding" in headers;

export default function jsonBody(req, res, next) {
  if (!hasBody(req)) return next();
  parse(req, res, (error) => {
    if (!error && req.body !== undefined) return next();
    next(new HttpError(error?.status === 413 ? TOO_LARGE : NOT_JSON));
  });
}
