const ICONS = {
  city: "business-outline",
  town: "business-outline",
  village: "home-outline",
  hamlet: "home-outline",
  road: "trail-sign-outline",
  street: "trail-sign-outline",
  postcode: "mail-outline",
  fuel: "fuel",
  cafe: "cafe-outline",
  food: "restaurant-outline",
  pub: "beer-outline",
  pass: "triangle-outline",
  viewpoint: "eye-outline",
  lodging: "bed-outline",
  parking: "car-outline",
  ferry: "boat-outline",
  sight: "camera-outline",
  shop: "storefront-outline",
  coordinates: "locate-outline",
  route: "map-outline",
};

/** The icon for a place's `kind`. */
export const placeIconOf = (kind) => ICONS[kind] ?? "location-outline";
