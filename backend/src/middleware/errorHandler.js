import { STATUS_CODES } from "node:http";
import { isDatabaseFault } from "../lib/database/faults.js";
import HttpError from "../utils/HttpError.js";

const DATABASE_DOWN = {
  status: 503,
  code: "unavailable",
  message: "The server can't use its database just now. Try again shortly",
};
const UNEXPECTED = {
  status: 500,
  code: "serverError",
  message: "Something went wrong on the server",
};

function failureOf(error) {
  if (error instanceof HttpError) return error;
  if (isDatabaseFault(error)) return DATABASE_DOWN;
  const { status } = error;
  if (!(status >= 400 && status < 500)) return UNEXPECTED;
  // Express's own refusals, whose messages may quote the request or a file path.
  const message =
    error instanceof URIError
      ? "The address has a broken % escape"
      : STATUS_CODES[status];
  return { status, code: "badRequest", message };
}

export default function errorHandler(logger) {
  return (error, req, res, _next) => {
    const failure = failureOf(error);
    const { status, code, message, details } = failure;
    if (status >= 500 && failure !== error) {
      logger.error("A request failed", {
        method: req.method,
        route: req.route?.path,
        status,
        error: failure === UNEXPECTED ? error.stack : error.message,
      });
    }
    if (res.headersSent) return res.destroy();
    // The route may have begun to describe the reply that it meant to send.
    for (const name of ["Content-Encoding", "Content-Disposition", "ETag"]) {
      res.removeHeader(name);
    }
    if (status === 503) res.setHeader("Retry-After", 5);
    res.setHeader("Cache-Control", "no-store");
    res.status(status).type("json");
    res.json({ success: false, code, message, ...details });
  };
}
