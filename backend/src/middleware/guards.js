import { SIGN_IN_NEEDED } from "../utils/refusals.js";
import HttpError from "../utils/HttpError.js";
import jsonBody from "./jsonBody.js";
import createRateLimiter from "./rateLimiter.js";

export const tokenOf = (req) =>
  /^Bearer (\S+)$/i.exec(req.headers.authorization)?.[1];

/** What a route line puts before its validator: `signedIn`, `limit(kind)` and `json`. */
export default function createGuards({ auth, config }) {
  async function identify(req) {
    if (req.user === undefined) {
      req.user = await auth.userOfToken(tokenOf(req));
    }
    return req.user;
  }

  async function signedIn(req, res, next) {
    if (await identify(req)) return next();
    res.setHeader("WWW-Authenticate", "Bearer");
    throw new HttpError(SIGN_IN_NEEDED);
  }

  return {
    signedIn,
    json: jsonBody,
    ...createRateLimiter({ enabled: config.rateLimits, identify }),
  };
}
