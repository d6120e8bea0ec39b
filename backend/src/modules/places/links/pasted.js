import { LIMITS, clipText, whyNotPlan } from "#rules";
import { KINDS } from "../../../region/placeKinds.js";
import { tidyName } from "../../../region/placeNames.js";
import { roundedOf } from "../../../utils/positions.js";
import { refuse } from "../../../utils/refusals.js";
import { coordinatesText, parseCoordinates } from "./coordinates.js";
import { isShortLink, linkIn, readLink } from "./mapLinks.js";
import readPlusCode from "./plusCodes.js";

const badLink = (code, message) => refuse({ status: 400, code, message });

/** Each may cost a search. */
const MOST_PLACES = 25;
const SHORT_LINK =
  "A short link doesn't say where it leads. Open it in a browser and paste the long address from there, or paste the place's coordinates or Plus Code";
const NO_PLACE =
  "This link doesn't say where the place is. Paste its name, coordinates or Plus Code instead";

/**
 * Returns `readPasted(text, near)`: the places that coordinates, a Plus Code or
 * a map's link stand for, or null for any other text. No link is ever opened.
 */
export default function createPasted({ search, placeAt, region }) {
  const [west, south, east, north] = region.bounds;
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };

  function pinAt(point, { text = "", label = KINDS.coordinates.label } = {}) {
    const place = placeAt(roundedOf(point));
    // Google follows a name with its address, and Apple calls any pin this.
    const name = tidyName(text.split(/,\s/)[0]).replace(
      /^(dropped pin|marked location)$/i,
      "",
    );
    return {
      ...place,
      name: name || place.name,
      kind: "coordinates",
      detail: `${label} · ${name && place.address ? place.address : coordinatesText(point)}`,
    };
  }

  function pinsOfText(text, near) {
    const point =
      parseCoordinates(text) ??
      readPlusCode(text, (town) =>
        town.trim() ? search(town, near)[0] : (near ?? middle),
      );
    return point === undefined ? null : point ? [pinAt(point)] : [];
  }

  function placesOf({ point, text }, near) {
    if (point) return [pinAt(point, { text })];
    const words = clipText(text, LIMITS.query.max);
    return pinsOfText(words, near) ?? search(words, near);
  }

  function routeOf(mentions, near) {
    if (mentions.filter(({ shaping }) => !shaping).length > MOST_PLACES)
      badLink(
        "unreadableLink",
        `Directions can have up to ${MOST_PLACES} places`,
      );
    let room = LIMITS.stops;
    const points = mentions.map((mention, i) => {
      if (mention.shaping && i < mentions.length - 1)
        return { ...roundedOf(mention.point), shaping: true };
      const [place] = placesOf(mention, near);
      if (!place) {
        const name = clipText(tidyName(mention.text), LIMITS.title.max);
        badLink(
          "unreadableLink",
          `Couldn't find “${name}”, which these directions name, in ${region.name}`,
        );
      }
      const { lat, lng, name, address: detail, purpose } = place;
      if (i === 0 || i === mentions.length - 1)
        return { lat, lng, name, detail };
      return room-- > 0
        ? { lat, lng, name, detail, purpose }
        : { lat, lng, shaping: true };
    });
    const tooMany = whyNotPlan({ points });
    if (tooMany) badLink("unreadableLink", tooMany);
    const stops = LIMITS.stops - room;
    const detail =
      room < 0
        ? `${LIMITS.stops} of its ${stops} stops, and by way of the rest`
        : `${stops || "no"} ${stops === 1 ? "stop" : "stops"}`;
    return {
      ...roundedOf(points[0]),
      name: tidyName(`${points[0].name} to ${points.at(-1).name}`),
      kind: "route",
      detail: `Route · ${detail}`,
      address: "",
      points,
    };
  }

  return function readPasted(text, bias) {
    const url = linkIn(text);
    if (!url) return pinsOfText(text, bias);
    if (isShortLink(url)) badLink("shortLink", SHORT_LINK);
    const { mentions, view } = readLink(url);
    if (mentions.length > 1) return [routeOf(mentions, view ?? bias)];
    const found = mentions.flatMap((each) => placesOf(each, view ?? bias));
    if (found.length > 0) return found;
    if (view) return [pinAt(view, { label: "Middle of the link's map" })];
    return mentions.length > 0 ? [] : badLink("unreadableLink", NO_PLACE);
  };
}
