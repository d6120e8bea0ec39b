import { tidyLine } from "#rules";
import { isSettlement } from "../../../src/region/placeKinds.js";
import { valuesOf } from "../osm/tagValues.js";

/** Tried in order: a kind, the tag it is read from, and that tag's values. */
const KIND_TAGS = [
  ["fuel", "amenity", /^fuel$/],
  ["cafe", "amenity", /^cafe$/],
  ["pass", "mountain_pass", /^yes$/],
  ["viewpoint", "tourism", /^viewpoint$/],
  ["ferry", "amenity", /^ferry_terminal$/],
  ["suburb", "place", /^(quarter|neighbourhood|borough)$/],
  ["locality", "place", /^(locality|isolated_dwelling|farm|island|square)$/],
  ["pub", "amenity", /^(pub|bar|biergarten)$/],
  ["food", "amenity", /^(restaurant|fast_food|food_court|ice_cream)$/],
  ["lodging", "tourism", /^(hotel|motel|hostel|guest_house|camp_site|chalet)$/],
  ["parking", "amenity", /^(motorcycle_)?parking$/],
  ["parking", "highway", /^(services|rest_area)$/],
  ["sight", "tourism", /^(?!information$)/],
  ["sight", "historic", /./],
  [
    "sight",
    "natural",
    /^(peak|saddle|beach|cape|volcano|water|bay|sound|strait)$/,
  ],
  ["sight", "man_made", /^(lighthouse|tower|bridge)$/],
  ["shop", "shop", /./],
  ["place", "railway", /^(station|halt)$/],
  ["place", "aeroway", /^(aerodrome|terminal)$/],
  ...["amenity", "leisure", "office", "craft", "building"].map((key) => [
    "place",
    key,
    /./,
  ]),
];

/** Tag values that people call something else. Other values of one word are their own name. */
const CALLED = {
  aerodrome: "airfield aerodrome",
  camp_site: "campsite camping",
  place_of_worship: "church",
  motorcycle_repair: "motorcycle",
};
const TELLING_KEYS = [
  "amenity",
  "shop",
  "tourism",
  "historic",
  "aeroway",
  "railway",
];

const NAME_KEYS =
  /^((alt|short|official|loc|int|old)_name|name:(en|zh|zh-Hans|de|fr|es|it)|brand)$/;
export const UNNAMED = {
  fuel: "Fuel station",
  viewpoint: "Viewpoint",
  cafe: "Café",
};

function kindOf(tags) {
  if (isSettlement(tags.place)) return tags.place;
  const hasFlights = tags.iata || /airport/i.test(tags.name);
  if (tags.aeroway === "aerodrome" && hasFlights) return "airport";
  return KIND_TAGS.find(
    ([, key, values]) => tags[key] && values.test(tags[key]),
  )?.[0];
}

export const otherNamesOf = (tags) =>
  Object.keys(tags)
    .filter((key) => NAME_KEYS.test(key))
    .flatMap((key) => valuesOf(tags[key]));

/** The words for what a place is, such as "museum", where its kind is too broad to say. */
const typeWordsOf = (tags) =>
  TELLING_KEYS.map((key) => tags[key] ?? "")
    .map((value) => (Object.hasOwn(CALLED, value) ? CALLED[value] : value))
    .filter((words) => /^[a-z ]{4,}$/.test(words))
    .join(" ");

/** `{kind, name, typeWords}` of something that riders may look for by name, or null. */
export function namedPlaceOf(tags) {
  if (!tags.name && !tags.amenity && !tags.tourism) return null;
  const kind = kindOf(tags);
  if (kind === "fuel" && /^(private|no)$/.test(tags.access)) return null;
  const name = tags.name ?? (UNNAMED[kind] && (tags.brand ?? UNNAMED[kind]));
  return kind && name ? { kind, name, typeWords: typeWordsOf(tags) } : null;
}

export const streetOf = (tags) => tags["addr:street"] ?? tags["addr:place"];

export function addressOf(tags) {
  const [number, street] = [tags["addr:housenumber"], streetOf(tags)];
  return street && number ? `${number} ${street}` : null;
}

export const postcodeOf = (tags) =>
  tags["addr:postcode"] ?? tags.postal_code ?? tags["tiger:zip_left"];

export const isPlaceOfInterest = (tags) =>
  Boolean(namedPlaceOf(tags) ?? addressOf(tags) ?? postcodeOf(tags));

export const hoursOf = (tags) => tidyLine(tags.opening_hours ?? "") || null;
