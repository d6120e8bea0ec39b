import { parse } from "cookie";
import { SIGNED_IN_COOKIE } from "#rules";
import { refuse } from "../../utils/refusals.js";
import { SESSION_LIFE_MS } from "./sessions.js";

// Safari clears a site's script storage after seven days without a visit, and
// spares cookies that a server set. One holds the sealed token, out of scripts'
// reach. The other holds no secret, and the first counts only beside it: the app
// deletes it to sign out, which it can do with no network.

export const RECOVERY_PATH = "/auth/recover";
const SEALED_COOKIE = "recovery";

const OTHER_ORIGIN = {
  status: 403,
  code: "otherOrigin",
  message: "Only this server's own web app can make this call",
};

export default function createCookies({ publicUrl }) {
  const flags = { sameSite: "strict", secure: publicUrl.startsWith("https:") };
  const sealedFlags = { ...flags, httpOnly: true, path: RECOVERY_PATH };
  const life = { maxAge: SESSION_LIFE_MS };

  /** Browsers send no Sec-Fetch-Site over a LAN's plain HTTP. */
  function isOwn({ origin, host, "sec-fetch-site": site }) {
    if (site) return site === "same-origin";
    return !origin || [publicUrl, `http://${host}`].includes(origin);
  }

  return {
    sameOrigin: (req, _res, next) =>
      isOwn(req.headers) ? next() : refuse(OTHER_ORIGIN),

    give: (res, sealed) =>
      res
        .cookie(SEALED_COOKIE, sealed, { ...sealedFlags, ...life })
        .cookie(SIGNED_IN_COOKIE, "1", { ...flags, ...life }),

    sealedOf(req) {
      const cookies = parse(req.headers.cookie ?? "");
      return cookies[SIGNED_IN_COOKIE] && cookies[SEALED_COOKIE];
    },

    /** A sign-out can arrive late, when the cookies are already another session's. */
    clearIfSignedOut(req, res) {
      if (!parse(req.headers.cookie ?? "")[SIGNED_IN_COOKIE])
        res.clearCookie(SEALED_COOKIE, sealedFlags);
    },
  };
}
