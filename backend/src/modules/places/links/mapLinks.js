import { unescape } from "node:querystring";
import { parseCoordinates } from "./coordinates.js";
import { pinInData, stopsInData } from "./googleData.js";

/**
 * What a link says of one place: where it is, or what to search for, or both.
 *
 * @typedef {object} Mention
 * @property {?import("#rules").Position} [point]
 * @property {string} [text]
 * @property {true} [shaping]
 */

const LINK =
  /^(https?:\/\/|geo:|(www|maps)\.\S+\/|(google\.[a-z.]+|goo\.gl|g\.co|g\.page|share\.google|osm\.org|openstreetmap\.org)\/)/i;
const SHORT_LINK =
  /^(maps\.app\.goo\.gl|goo\.gl|g\.co|g\.page|share\.google|maps\.apple(\.com)?\/p|bit\.ly|tinyurl\.com)\//;
const OSM_DIGITS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~";

const pointIn = (text) => (text ? parseCoordinates(text) : null);

/** The first link in some text, as a URL, or null. */
export function linkIn(text) {
  const word = text.split(/[\s<>"]+/).find((each) => LINK.test(each));
  const address = /^(https?|geo):/i.test(word) ? word : `https://${word}`;
  return word && URL.canParse(address) ? new URL(address) : null;
}

/** Only the site that made a short link knows where it leads. */
export const isShortLink = (url) => SHORT_LINK.test(url.host + url.pathname);

/** OpenStreetMap's short links hold their position: the bits of east and north, turn about. */
function pointOfOsmCode(code) {
  let [east, north, size] = [0, 0, 1];
  for (const letter of code) {
    const digit = OSM_DIGITS.indexOf(letter.replace("@", "~"));
    for (let shift = 4; shift >= 0; shift -= 2) {
      size /= 2;
      east += size * ((digit >> (shift + 1)) & 1);
      north += size * ((digit >> shift) & 1);
    }
  }
  return { lat: north * 180 - 90, lng: east * 360 - 180 };
}

/** "54.1,-4.4", "loc:54.1,-4.4", "54.1,-4.4 (Name)", "Name@54.1,-4.4" or a name alone. */
function mentionOf(given) {
  const text = given.trim().replace(/^loc:|^'(.*)'$/, "$1");
  const [, before, label] = /^([-\d., ]+)\((.*)\)$/.exec(text) ?? [];
  if (pointIn(before)) return { point: pointIn(before), text: label };
  const at = text.lastIndexOf("@");
  const point = pointIn(text.slice(at + 1));
  return point ? { point, text: text.slice(0, Math.max(0, at)) } : { text };
}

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

function directionsIn({ searchParams }, path) {
  const values = (...names) =>
    names.flatMap((name) => searchParams.getAll(name));
  const stops = stopsInData(path.data);
  const inPath = path.mentions.flatMap((mention, i) => [
    { ...mention, point: stops[i]?.point ?? mention.point },
    ...(stops[i]?.dragged ?? []).map((point) => ({ point, shaping: true })),
  ]);
  const inQuery = [
    ...values("route").flatMap((both) => both.split(";").filter(pointIn)),
    ...values("origin", "source", "saddr", "from"),
    ...values("waypoints", "waypoint").flatMap((some) => some.split("|")),
    ...values("destination", "daddr", "to").flatMap((some) =>
      some.split(" to:"),
    ),
  ].map(mentionOf);
  // A start left empty means wherever the sender was.
  const isGiven = ({ point, text }) =>
    point || (text && !/^(my|current|your) location$/i.test(text));
  const given = [...(path.isDirections ? inPath : []), ...inQuery].filter(
    isGiven,
  );
  return given.slice(given.findIndex(({ shaping }) => !shaping));
}

/**
 * Reads a link from Google Maps, Apple Maps or OpenStreetMap, or a `geo:` one.
 * `view` is the middle of the map that it shows, which is seldom the place meant.
 *
 * @returns {{mentions: Mention[], view: ?import("#rules").Position}}
 */
export function readLink(url) {
  const param = (...names) =>
    names.map((name) => url.searchParams.get(name)).find(Boolean);
  const path = readPath(url);
  const view =
    pointIn(param("ll", "sll", "center", "near")) ??
    pointIn(`${param("lat")},${param("lon", "lng")}`) ??
    pointIn(unescape(url.pathname + url.search + url.hash));
  const directions = directionsIn(url, path);
  if (directions.length > 0) return { mentions: directions, view };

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
  return { mentions: point || text ? [{ point, text }] : [], view };
}
