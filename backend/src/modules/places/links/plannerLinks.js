// The links of Waze, Kurviger and BRouter.
import { LIMITS } from "#rules";
import { pointOfGeohash } from "./gridCodes.js";
import { mentionOf, pointIn } from "./mentions.js";

/** `/ul?ll=LAT,LNG`, `/ul/hGEOHASH` or `/live-map/directions?from=ll.LAT,LNG&to=ll.LAT,LNG`. */
function readWaze({ host, pathname, searchParams }) {
  if (!/(^|\.)waze\.com$/.test(host)) return null;
  const pointAt = (name) =>
    pointIn(searchParams.get(name)?.replace(/^ll\./, ""));
  const hash = searchParams.get("h") ?? pathname.split("/ul/h")[1] ?? "";
  const point =
    pointAt("to") ??
    pointAt("ll") ??
    pointAt("latlng") ??
    (/^[\db-hjkmnp-z]{5,12}$/.test(hash) ? pointOfGeohash(hash) : null);
  const place = { point, text: searchParams.get("q") ?? "" };
  // Only Waze knows where a place is that it gives by its own id.
  if (!point && !place.text) return {};
  return searchParams.has("to") || searchParams.get("navigate") === "yes"
    ? { directions: [{ point: pointAt("from") }, place] }
    : { place };
}

/** A planner's route has a point for every tap. Where they are too many to be stops, those with no name shape the line. */
function contentOf(mentions) {
  if (mentions.length < 2) return mentions[0] && { place: mentions[0] };
  const areMany =
    mentions.filter(({ shaping }) => !shaping).length > LIMITS.stops + 2;
  return {
    directions: mentions.map(({ point, text, shaping }) => ({
      point,
      text,
      shaping: Boolean(point && (shaping || (areMany && !text))),
    })),
  };
}

/** `?point=LAT,LNG&point=…`, as on any site that runs GraphHopper, where `_NAME` may follow. */
function readKurviger({ searchParams }) {
  const mentions = searchParams.getAll("point").map((given, i) => {
    const { point, text } = mentionOf(
      given.replace(/^([-\d.,]+)_(.*)$/, "$1($2)"),
    );
    return {
      point,
      text: text || (searchParams.get(`pname.${i}`) ?? ""),
      shaping: searchParams.get(`shaping.${i}`) === "true",
    };
  });
  return contentOf(mentions);
}

/** `#map=…&lonlats=LNG,LAT;LNG,LAT`, on any of the sites that run it. */
function readBRouter({ searchParams, hash }) {
  const all =
    searchParams.get("lonlats") ??
    new URLSearchParams(hash.slice(1)).get("lonlats");
  const mentions = (all?.split(/[;|]/) ?? []).filter(Boolean).map((given) => {
    const [lng, lat] = given.split(",");
    return mentionOf(`${lat ?? ""},${lng}`);
  });
  return contentOf(mentions);
}

/** Nothing for any other site's link. @returns {import("./mentions.js").LinkContent | undefined} */
export const readPlannerLink = (url) =>
  readWaze(url) ?? readKurviger(url) ?? readBRouter(url);
