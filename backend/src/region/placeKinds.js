/** How far from its centre, in metres, a settlement lends its name to a place. */
export const SETTLEMENT_REACH = {
  city: 7000,
  town: 3000,
  village: 1500,
  hamlet: 500,
  suburb: 0,
};

const kind = (label, importance, words = "") => ({ label, importance, words });

/** Each kind of place: its label, its head start in a search, and the words that ask for it. */
export const KINDS = {
  city: kind("City", 36),
  town: kind("Town", 32),
  village: kind("Village", 26),
  suburb: kind("District", 19),
  hamlet: kind("Hamlet", 17),
  pass: kind("Pass", 17, "pass passes mountain"),
  postcode: kind("Postal code", 14),
  fuel: kind("Fuel", 12, "fuel petrol gas filling station"),
  cafe: kind("Café", 12, "cafe cafes coffee"),
  viewpoint: kind("Viewpoint", 12, "viewpoint viewpoints view"),
  ferry: kind("Ferry terminal", 11, "ferry terminal"),
  sight: kind("Sight", 10),
  locality: kind("Locality", 9),
  street: kind("Street", 8),
  food: kind("Food and drink", 8, "food restaurant pub"),
  lodging: kind("Place to stay", 7, "hotel lodging"),
  parking: kind("Parking", 6, "parking"),
  shop: kind("Shop", 6, "shop"),
  place: kind("Place", 5),
  address: kind("Address", 0),
  coordinates: kind("Coordinates", 0),
};

export const isSettlement = (name) => Object.hasOwn(SETTLEMENT_REACH, name);

/** A stored row as the API gives it. */
export function placeOfRow({ name, lat, lng, kind: kindName, town }) {
  const near = isSettlement(kindName) && kindName !== "suburb" ? "near " : "";
  const detail = KINDS[kindName].label + (town ? ` · ${near}${town}` : "");
  return { name, lat, lng, detail, kind: kindName };
}
