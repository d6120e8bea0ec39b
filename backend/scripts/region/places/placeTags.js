import { LIMITS, clipText, tidyLine } from "#rules";
import { isSettlement } from "../../../src/region/placeKinds.js";

/** Tried in order: a kind, the tag it is read from, and that tag's values. */
const KIND_TAGS = [
  ["fuel", "amenity", /^fuel$/],
  ["cafe", "amenity", /^cafe$/],
  ["pass", "mountain_pass", /^yes$/],
  ["viewpoint", "tourism", /^viewpoint$/],
  ["ferry", "amenity", /^ferry_terminal$/],
  ["suburb", "place", /^(quarter|neighbourhood|borough)$/],
  ["locality", "place", /^(locality|isolated_dwelling|farm|island|square)$/],
  ["food", "amenity", /^(restaurant|pub|bar|fast_food|biergarten|ice_cream)$/],
  ["lodging", "tourism", /^(hotel|motel|hostel|guest_house|camp_site|chalet)$/],
  ["parking", "amenity", /^(motorcycle_)?parking$/],
  ["parking", "highway", /^(services|rest_area)$/],
  ["sight", "tourism", /^(?!information$)/],
  ["sight", "historic", /./],
  ["sight", "natural", /^(peak|saddle|beach|cape|volcano|water|bay)$/],
  ["sight", "man_made", /^(lighthouse|tower|bridge)$/],
  ["shop", "shop", /./],
  ...["amenity", "leisure", "office", "craft", "building"].map((key) => [
    "place",
    key,
    /./,
  ]),
  ["place", "railway", /^(station|halt)$/],
  ["place", "aeroway", /^(aerodrome|terminal)$/],
];

const NAME_KEYS =
  /^((alt|short|official|loc|int)_name|name:(en|zh|zh-Hans|de|fr|es|it)|brand)$/;
const UNNAMED = { fuel: "Fuel station", viewpoint: "Viewpoint", cafe: "Café" };

export const tidyName = (text) =>
  clipText(tidyLine(text), LIMITS.placeName.max).trim();

function kindOf(tags) {
  if (isSettlement(tags.place)) return tags.place;
  return KIND_TAGS.find(
    ([, key, values]) => tags[key] && values.test(tags[key]),
  )?.[0];
}

export const otherNamesOf = (tags) =>
  Object.keys(tags)
    .filter((key) => NAME_KEYS.test(key))
    .flatMap((key) => tags[key].split(";"));

/** `{kind, name}` of something that riders may look for by name, or null. */
export function namedPlaceOf(tags) {
  if (!tags.name && !tags.amenity && !tags.tourism) return null;
  const kind = kindOf(tags);
  if (kind === "fuel" && /^(private|no)$/.test(tags.access)) return null;
  const name = tags.name ?? (UNNAMED[kind] && (tags.brand ?? UNNAMED[kind]));
  return kind && name ? { kind, name } : null;
}

export function addressOf(tags) {
  const street = tags["addr:street"] ?? tags["addr:place"];
  const number = tags["addr:housenumber"];
  return street && number ? `${number} ${street}` : null;
}

export const postcodeOf = (tags) =>
  tags["addr:postcode"] ?? tags.postal_code ?? tags["tiger:zip_left"];

export const isPlaceOfInterest = (tags) =>
  Boolean(namedPlaceOf(tags) ?? addressOf(tags) ?? postcodeOf(tags));
