import { LIMITS, clipText } from "#rules";
import { KINDS } from "../../../region/placeKinds.js";
import { tidyName } from "../../../region/placeNames.js";
import { roundedOf } from "../../../utils/positions.js";
import { refuse } from "../../../utils/refusals.js";
import { coordinatesText, parseCoordinates } from "./coordinates.js";
import createDirections, { unreadableLink } from "./directions.js";
import { isShortLink, linkIn, readLink } from "./mapLinks.js";
import readPlusCode from "./plusCodes.js";

const SHORT_LINK =
  "A short link doesn't say where it leads. Open it in a browser and paste the long address from there, or paste the place's coordinates or Plus Code";
const NO_PLACE =
  "This link doesn't say where the place is. Paste its name, coordinates or Plus Code instead";

/**
 * `readPasted(text, near, answers)` gives the places that coordinates, a Plus
 * Code or a map's link stand for, or null for any other text. No link is ever
 * opened. `surePlaceOf(text)` gives the one place that an address must mean.
 */
export default function createPasted({ search, matchName, placeAt, region }) {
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

  /** The places that some words may mean, as `found`, and the one that they must, as `sure`. */
  function match(text, near) {
    const words = clipText(text, LIMITS.query.max);
    const pins = pinsOfText(words, near);
    return pins ? { found: pins, sure: pins[0] } : matchName(words, near);
  }
  const directionsResultOf = createDirections({
    pinAt,
    match,
    regionName: region.name,
  });

  function readPasted(text, bias, answers = []) {
    const url = linkIn(text);
    if (!url) return pinsOfText(text, bias);
    if (isShortLink(url))
      refuse({ status: 400, code: "shortLink", message: SHORT_LINK });
    const { place, directions, view } = readLink(url);
    // Not by `bias`: an answer must mean the same choice after the rider's map has moved.
    if (directions)
      return [directionsResultOf(directions, { near: view, answers })];
    if (place?.point) return [pinAt(place.point, place)];
    const found = place ? match(place.text, view ?? bias).found : [];
    if (found.length > 0) return found;
    if (view) return [pinAt(view, { label: "Middle of the link's map" })];
    return place ? [] : unreadableLink(NO_PLACE);
  }

  return { readPasted, surePlaceOf: (text) => match(text).sure };
}
