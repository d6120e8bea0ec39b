import { isInAppBrowser, platformOf, readerOf } from "#rules";
import HttpError from "../../utils/HttpError.js";
import { CALENDAR_TYPE } from "./downloads/calendar.js";
import { pack, sendPacked } from "./packed.js";
import { SCRIPT, SCRIPT_URL, WORKER, contentPolicyOf } from "./page/assets.js";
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
const SCRIPT_HEADERS = {
  ...LIVE,
  "Content-Type": "text/javascript; charset=utf-8",
};
const pageHeadersOf = (look) => ({
  ...LIVE,
  "Content-Type": "text/html; charset=utf-8",
  "Content-Security-Policy": contentPolicyOf(look),
  "Referrer-Policy": "no-referrer",
  Vary: "Accept-Encoding, Accept-Language, User-Agent",
});
const PROBLEM_HEADERS = pageHeadersOf("problem");

/** The first language that a request asks for, if it names any. */
const localeOf = ({ headers }) =>
  /^[a-z][^,]*/i.exec(headers["accept-language"] ?? "")?.[0];

/** @returns {import("./rideLink.js").PageReader} */
const readerOfRequest = (req) => ({
  ...readerOf(localeOf(req)),
  platform: platformOf(req.headers["user-agent"]),
  isInApp: isInAppBrowser(req.headers["user-agent"]),
});

/** Whose turn a request's work takes. A club shares one address, so its files and its pages wait apart. */
const askerOf = (req) => `${req.ip} ${req.route?.path}`;

const sendFile = (req, res, { packed, type, fileName }, headers) =>
  sendPacked(req, res, packed, {
    ...LIVE,
    "Content-Type": type,
    "Content-Disposition": `attachment; filename="${fileName}"`,
    ...headers,
  });

const sending = (headers, find) => async (req, res) =>
  sendPacked(req, res, await find(req.params.slug, askerOf(req)), headers);

function sendingPage(look, find) {
  const headers = pageHeadersOf(look);
  return async (req, res) => {
    const page = await find(
      req.params.slug,
      readerOfRequest(req),
      askerOf(req),
    );
    sendPacked(req, res, page, headers);
  };
}

/** An old address, which a chat may hold for ever, gets the present picture. */
const sendingPicture = (kind, find) => async (req, res) => {
  const { version, bytes } = await find(req.params.slug, kind, askerOf(req));
  res.set({
    "Cache-Control": version === req.params.version ? IMMUTABLE : "no-cache",
    "Content-Type": `image/${PICTURES[kind].format}`,
    "Content-Length": bytes.length,
    "Cross-Origin-Resource-Policy": "cross-origin",
    "X-Robots-Tag": LIVE["X-Robots-Tag"],
  });
  res.end(bytes);
};

export default function createControllers(share) {
  const { ride, organizer } = share;
  return {
    page: (openWay) =>
      sendingPage("ride", (slug, reader, asker) =>
        ride.page(slug, reader, openWay, asker),
      ),
    roadbook: sendingPage("roadbook", ride.roadbook),
    publicRide: sending(JSON_HEADERS, ride.publicRide),
    drawing: sending(JSON_HEADERS, ride.drawing),
    picture: (kind) => sendingPicture(kind, ride.picture),
    notUnderRide: (req) => ride.refuseUnder(req.params.slug, askerOf(req)),

    download: (kind) => async (req, res) =>
      sendFile(
        req,
        res,
        await ride.download(req.params.slug, kind, askerOf(req)),
      ),

    async calendar(req, res) {
      const locale = localeOf(req);
      const reader = locale && readerOf(locale);
      const file = await ride.download(
        req.params.slug,
        "calendar",
        askerOf(req),
        reader,
      );
      sendFile(req, res, file, { Vary: "Accept-Encoding, Accept-Language" });
    },

    organizerPage: sendingPage("organizer", organizer.page),
    feed: sending({ ...LIVE, "Content-Type": CALENDAR_TYPE }, organizer.feed),
    organizerPicture: sendingPicture("preview", organizer.picture),
    notUnderOrganizer: (req) => organizer.refuseUnder(req.params.slug),

    privacy: sendingPage("privacy", (_slug, _reader, asker) =>
      share.privacyPage(asker),
    ),

    async role({ params, user }, res) {
      res.json({ role: await share.roleOf(params.slug, user.id) });
    },

    /** An address with no slug, or with a broken % escape, is a link that leads nowhere. */
    nowhere: (refusal) => [
      (_req, _res, next) => next(new HttpError(refusal)),
      (error, _req, _res, next) =>
        next(error instanceof URIError ? new HttpError(refusal) : error),
    ],

    /** A reader of a page gets its failures as a page too. */
    problem(error, req, res, _next) {
      const failure = share.failureOf(error);
      if (failure.status === 503) res.set("Retry-After", "30");
      res.status(failure.status);
      sendPacked(req, res, pack(problemPage(failure)), PROBLEM_HEADERS);
    },

    script(req, res) {
      sendPacked(req, res, SCRIPT, {
        ...SCRIPT_HEADERS,
        "Cache-Control":
          req.originalUrl === SCRIPT_URL ? IMMUTABLE : "no-cache",
      });
    },

    /** A page registers it for /r/ or /p/, which lie outside its own folder. */
    worker: (req, res) =>
      sendPacked(req, res, WORKER, {
        ...SCRIPT_HEADERS,
        "Service-Worker-Allowed": "/",
        "Content-Security-Policy": "default-src 'none'; connect-src 'self'",
      }),

    appLinks(_req, res, next) {
      const links = share.appLinks();
      if (links) res.json(links);
      else next();
    },
  };
}
