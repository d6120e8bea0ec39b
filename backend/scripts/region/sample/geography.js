import { METERS_PER_DEGREE, RADIANS } from "#rules";

// A made-up country, laid out in kilometres east and north of its south-west corner.

const ORIGIN = { lat: 46.2, lng: 2.1 };

export const pointOf = ([east, north]) => ({
  lat: ORIGIN.lat + (north * 1000) / METERS_PER_DEGREE,
  lng:
    ORIGIN.lng +
    (east * 1000) / METERS_PER_DEGREE / Math.cos(ORIGIN.lat * RADIANS),
});

const town = (place, at, postcode) => ({ place, at, postcode });

export const TOWNS = {
  Sampleton: town("city", [8, 12], "SA1 1AA"),
  Mockford: town("town", [62, 14], "SA2 2BB"),
  "Fable Cross": town("town", [33, 21], "SA3 3CC"),
  Figment: town("village", [17, 37], "SA4 4DD"),
  "High Yarn": town("village", [38, 44], "SA5 5EE"),
  "Make-Believe": town("town", [58, 38], "SA6 6FF"),
  "Mirage Quay": town("village", [27, 3], "SA7 7GG"),
  "Far Shore": town("village", [43, 3], "SA8 8HH"),
  Whimsy: town("hamlet", [4, 46], "SA9 9JJ"),
};

/** No road reaches it. */
export const ISLAND = { name: "Nowhere Isle", at: [35, -0.6] };
export const LAKE = { name: "Lake Mirage", at: [35, 1], radii: [7, 5] };
export const PASS = {
  name: "Tall Tale Pass",
  between: ["Figment", "High Yarn"],
};

export const WOODS = [
  { at: [26, 38], radii: [7, 6] },
  { at: [48, 44], radii: [6, 4] },
  { at: [8, 30], radii: [5, 7] },
  { at: [50, 28], radii: [5, 3] },
  { at: [16, 3], radii: [4, 2.5] },
];

/** From, to, how winding it is (0 to 1), and the road's tags. */
export const ROADS = [
  [
    "Sampleton",
    "Mockford",
    0,
    {
      highway: "motorway",
      ref: "M1",
      oneway: "no",
      toll: "yes",
      maxspeed: "130",
    },
  ],
  [
    "Sampleton",
    "Fable Cross",
    0.1,
    { highway: "primary", ref: "A2", name: "Fable Road" },
  ],
  [
    "Fable Cross",
    "Mockford",
    0.1,
    { highway: "primary", ref: "A2", name: "Mockford Road" },
  ],
  [
    "Sampleton",
    "Figment",
    0.5,
    { highway: "secondary", ref: "B3", name: "Figment Road" },
  ],
  [
    "Figment",
    "High Yarn",
    1,
    { highway: "secondary", ref: "B3", name: "Tall Tale Road" },
  ],
  [
    "High Yarn",
    "Make-Believe",
    0.8,
    { highway: "secondary", ref: "B3", name: "Ridge Road" },
  ],
  [
    "Make-Believe",
    "Mockford",
    0.3,
    { highway: "primary", ref: "A4", name: "Valley Road" },
  ],
  [
    "Fable Cross",
    "High Yarn",
    0.7,
    {
      highway: "tertiary",
      name: "Yarn Climb",
      "motorcycle:conditional": "no @ (Dec-Feb)",
    },
  ],
  [
    "Fable Cross",
    "Figment",
    0.6,
    { highway: "tertiary", name: "Drovers Lane" },
  ],
  [
    "Sampleton",
    "Mirage Quay",
    0.4,
    { highway: "secondary", ref: "B5", name: "Lake Road" },
  ],
  [
    "Mirage Quay",
    "Far Shore",
    0,
    {
      route: "ferry",
      name: "Lake Mirage Ferry",
      motor_vehicle: "yes",
      duration: "0:35",
    },
  ],
  [
    "Far Shore",
    "Mockford",
    0.7,
    { highway: "secondary", ref: "B5", name: "Shore Road" },
  ],
  [
    "Figment",
    "Whimsy",
    0.6,
    { highway: "unclassified", name: "Whimsy Track", surface: "gravel" },
  ],
];

const placeOf = (name, at) => ({ name, ...pointOf(at) });

/** Every town and the island, by name, as `{name, lat, lng}`. */
export const SAMPLE_PLACES = Object.fromEntries(
  [...Object.entries(TOWNS), [ISLAND.name, ISLAND]].map(([name, { at }]) => [
    name,
    placeOf(name, at),
  ]),
);
