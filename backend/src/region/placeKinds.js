import { PURPOSE_OF_KIND } from "#rules";

/** How far from its centre, in metres, a settlement lends its name to a place. */
export const SETTLEMENT_REACH = {
  city: 7000,
  town: 3000,
  village: 1500,
  hamlet: 500,
  suburb: 0,
};

export const SETTLEMENT_KINDS = Object.keys(SETTLEMENT_REACH);

const kind = (label, importance, rest) => ({
  label,
  importance,
  words: "",
  beside: "",
  ...rest,
});

/**
 * Each kind of place: its label and its head start in a search. `words` ask for
 * it, and those `beside` may go with them.
 */
export const KINDS = {
  city: kind("City", 36),
  town: kind("Town", 32),
  village: kind("Village", 26),
  airport: kind("Airport", 20, { words: "airport" }),
  suburb: kind("District", 19),
  hamlet: kind("Hamlet", 17),
  pass: kind("Pass", 17, {
    words: "pass passes",
    beside: "mountain",
  }),
  postcode: kind("Postal code", 14),
  fuel: kind("Fuel", 12, {
    words: "fuel petrol gas filling",
    beside: "station stations",
  }),
  cafe: kind("Café", 12, {
    words: "cafe cafes coffee",
    beside: "shop",
  }),
  viewpoint: kind("Viewpoint", 12, {
    words: "viewpoint viewpoints view",
  }),
  ferry: kind("Ferry terminal", 11, { words: "ferry terminal" }),
  sight: kind("Sight", 10),
  locality: kind("Locality", 9),
  road: kind("Road", 8),
  street: kind("Street", 8),
  food: kind("Food and drink", 8, {
    words: "food restaurant restaurants",
  }),
  pub: kind("Pub", 8, { words: "food pub pubs" }),
  lodging: kind("Place to stay", 7, { words: "hotel hotels lodging" }),
  parking: kind("Parking", 6, {
    words: "parking",
    beside: "car park lot",
  }),
  shop: kind("Shop", 6, { words: "shop" }),
  place: kind("Place", 5),
  address: kind("Address", 0),
  junction: kind("Junction", 0),
  pin: kind("Dropped pin", 0),
  coordinates: kind("Coordinates", 0),
};

/** The kinds that a route offers as stops. */
export const WAYSIDE_KINDS = ["fuel", "cafe", "food", "pub", "viewpoint"];

/** The kinds that can be looked up by position. */
export const LANDMARK_KINDS = [
  ...SETTLEMENT_KINDS,
  ...WAYSIDE_KINDS,
  "pass",
  "ferry",
];

export const isSettlement = (name) => Object.hasOwn(SETTLEMENT_REACH, name);

/**
 * @typedef {object} Place
 * @property {string} name
 * @property {number} lat
 * @property {number} lng
 * @property {string} kind A key of `KINDS`.
 * @property {string} address Its street and town, as far as they are known.
 * @property {string} detail Its kind and address, for a list.
 * @property {string} [purpose]
 * @property {string} [phone]
 * @property {string} [website] Always a whole http or https address.
 */

/** @returns {Place} */
export function placeOfRow(row) {
  const { name, lat, lng, kind: kindName, address, phone, website } = row;
  const { label } = KINDS[kindName];
  const purpose = PURPOSE_OF_KIND[kindName];
  const detail = address ? `${label} · ${address}` : label;
  // A village's neighbour tells it from a namesake in a list, and is no part of its address.
  const own = kindName === "village" ? "" : address;
  return {
    name,
    lat,
    lng,
    detail,
    kind: kindName,
    address: own,
    purpose,
    ...(phone && { phone }),
    ...(website && { website }),
  };
}
