import { unescape } from "node:querystring";
import { pinInData, stopsInData } from "./googleData.js";
import { pointOfOsmCode } from "./gridCodes.js";
import { isGiven, mentionOf, pointIn } from "./mentions.js";
import { readPlannerLink } from "./plannerLinks.js";

const LINK =
  /^(https?:\/\/|geo:|(www|maps|consent|ul)\.\S+\/|((google|kurviger|brouter|bikerouter)\.[a-z\d.]+|goo\.gl|g\.co|g\.page|share\.google|osm\.org|openstreetmap\.org|waze\.com|kurv\.gr)\/)/i;
const SHORT_LINK =
  /^(maps\.app\.goo\.gl|goo\.gl|g\.co|g\.page|share\.google|maps\.apple(\.com)?\/p|kurv\.gr|bit\.ly|tinyurl\.com)\//;

/** Google's page about cookies in Europe, and its redirect around a link in a mail. */
const WRAPPER = /^(consent\.google\.|(www\.)?google\.[a-z.]+\/url$)/;

function unwrapped(url) {
  const meant =
    WRAPPER.test(url.host + url.pathname) &&
    (url.searchParams.get("continue") ?? url.searchParams.get("q"));
  return meant && URL.canParse(meant) ? unwrapped(new URL(meant)) : url;
}

/** The first link in some text, as a URL, or null. */
export function linkIn(text) {
  const word = text.split(/[\s<>"]+/).find((each) => LINK.test(each));
  const address = /^(https?|geo):/i.test(word) ? word : `https://${word}`;
  return word && URL.canParse(address) ? unwrapped(new URL(address)) : null;
}

/** Only the site that made a short link knows where it leads. */
export const isShortLink = (url) => SHORT_LINK.test(url.host + url.pathname);

/** Google's `/maps/dir/A/B/@view/data=…`, `/maps/place/NAME/…` and `/maps/search/WORDS/…`. */
function readPath({ pathname }) {
  const parts = pathname
    .split("/")
    .map((part) => unescape(part.replaceAll("+", " ")));
  const at = parts.findIndex((part) => /^(dir|place|search)$/.test(part));
  const rest = at < 0 ? [] : parts.slice(at + 1);
  const end = rest.findIndex((part) => /^(@|data=|am=)/.test(part));
  return {
    isDirections: parts[at] === "dir",
    mentions: (end < 0 ? rest : rest.slice(0, end)).map(mentionOf),
    data: parts.find((part) => part.startsWith("data=")) ?? "",
  };
}

function directionsInPath({ mentions, data }) {
  const stops = stopsInData(data);
  return mentions.flatMap((mention, i) => [
    { ...mention, point: stops[i]?.point ?? mention.point },
    ...(stops[i]?.dragged ?? []).map((point) => ({ point, shaping: true })),
  ]);
}

function directionsInQuery({ searchParams }) {
  const values = (...names) =>
    names.flatMap((name) => searchParams.getAll(name));
  const route = values("route").flatMap((all) => all.split(";"));
  if (route.some(pointIn)) return route.map(mentionOf);
  return [
    values("origin", "source", "saddr", "from")[0] ?? "",
    ...values("waypoints", "waypoint").flatMap((some) => some.split("|")),
    ...values("destination", "daddr", "to").flatMap((some) =>
      some.split(" to:"),
    ),
  ].map(mentionOf);
}

/**
 * Reads a link from a maps app or a route planner, or a `geo:` one. `view` is the
 * middle of the map that it shows, which is seldom the place meant.
 *
 * @returns {import("./mentions.js").LinkContent & {view: ?import("#rules").Position}}
 */
export function readLink(url) {
  const planned = readPlannerLink(url);
  if (planned) return planned;
  const param = (...names) =>
    names.map((name) => url.searchParams.get(name)).find(Boolean);
  const path = readPath(url);
  const view =
    pointIn(param("ll", "sll", "center", "near")) ??
    pointIn(`${param("lat")},${param("lon", "lng")}`) ??
    pointIn(unescape(url.pathname + url.search + url.hash));
  const directions = [
    path.isDirections ? directionsInPath(path) : [],
    directionsInQuery(url),
  ].find((some) => some.some((each) => isGiven(each) && !each.shaping));
  if (directions) return { directions, view };

  const asked = param("name", "q", "query", "address");
  const mention = asked ? mentionOf(asked) : (path.mentions[0] ?? {});
  const osmCode = /^\/go\/([\w~@]{4,12})/.exec(url.pathname)?.[1];
  const isOsm = /(^|\.)(osm|openstreetmap)\.org$/.test(url.host);
  const geo =
    url.protocol === "geo:" && pointIn(url.pathname.split(/[,;]/, 2).join());
  const point =
    pointIn(pinInData(path.data)) ??
    pointIn(`${param("mlat")},${param("mlon")}`) ??
    pointIn(param("coordinate")) ??
    mention.point ??
    // Apple's `ll` is the pin, where Google's is the view.
    (url.host.startsWith("maps.apple") ? pointIn(param("ll")) : null) ??
    (isOsm && osmCode ? pointOfOsmCode(osmCode) : null) ??
    (geo?.lat || geo?.lng ? geo : null);
  const text = point ? mention.text : (param("address") ?? mention.text);
  return { ...((point || text) && { place: { point, text } }), view };
}
