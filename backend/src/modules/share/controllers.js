import { readerOf } from "#rules";
import { pack, sendPacked } from "./packed.js";
import { CONTENT_SECURITY_POLICY, SCRIPT, SCRIPT_URL } from "./page/assets.js";
import { platformOf } from "./page/mapsLinks.js";
import problemPage from "./page/problemPage.js";
import { PICTURES } from "./pictures/kinds.js";

const IMMUTABLE = "public, max-age=604800, immutable";
const LIVE = {
  "Cache-Control": "no-cache",
  "X-Robots-Tag": "noindex, nofollow",
  Vary: "Accept-Encoding",
};
const JSON_HEADERS = {
  ...LIVE,
  "Content-Type": "application/json; charset=utf-8",
};
const PAGE_HEADERS = {
  ...LIVE,
  "Content-Type": "text/html; charset=utf-8",
  "Content-Security-Policy": CONTENT_SECURITY_POLICY,
  "Referrer-Policy": "no-referrer",
  Vary: "Accept-Encoding, Accept-Language, User-Agent",
};

const readerOfRequest = ({ headers }) => ({
  ...readerOf(headers["accept-language"]?.split(",", 1)[0]),
  platform: platformOf(headers["user-agent"]),
});

export default function createControllers(share) {
  return {
    async page(req, res) {
      const page = await share.page(req.params.slug, readerOfRequest(req));
      sendPacked(req, res, page, PAGE_HEADERS);
    },

    /** A reader of the page gets its failures as a page too. */
    problem(error, req, res, _next) {
      const status = share.statusOf(error);
      if (status === 503) res.set("Retry-After", "30");
      sendPacked(
        req,
        res.status(status),
        pack(problemPage(status)),
        PAGE_HEADERS,
      );
    },

    async publicRide(req, res) {
      sendPacked(
        req,
        res,
        await share.publicRide(req.params.slug),
        JSON_HEADERS,
      );
    },

    async drawing(req, res) {
      sendPacked(req, res, await share.drawing(req.params.slug), JSON_HEADERS);
    },

    download: (kind) => async (req, res) => {
      const { packed, type, fileName } = await share.download(
        req.params.slug,
        kind,
      );
      sendPacked(req, res, packed, {
        ...LIVE,
        "Content-Type": type,
        "Content-Disposition": `attachment; filename="${fileName}"`,
      });
    },

    /** An old address, which a chat may hold for ever, gets the present picture. */
    picture: (kind) => async (req, res) => {
      const { version, bytes } = await share.picture(req.params.slug, kind);
      res.set({
        "Cache-Control":
          version === req.params.version ? IMMUTABLE : "no-cache",
        "Content-Type": `image/${PICTURES[kind].format}`,
        "Content-Length": bytes.length,
        "Cross-Origin-Resource-Policy": "cross-origin",
        "X-Robots-Tag": LIVE["X-Robots-Tag"],
      });
      res.end(bytes);
    },

    script(req, res) {
      sendPacked(req, res, SCRIPT, {
        ...LIVE,
        "Cache-Control":
          req.originalUrl === SCRIPT_URL ? IMMUTABLE : "no-cache",
        "Content-Type": "text/javascript; charset=utf-8",
      });
    },

    appLinks(_req, res, next) {
      const links = share.appLinks();
      if (links) res.json(links);
      else next();
    },
  };
}
