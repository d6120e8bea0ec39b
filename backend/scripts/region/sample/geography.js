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
  Folly: town("village", [3.6, 21], "SA10 1KK"),
  Nevermore: town("village", [5.5, 32], "SA11 2LL"),
  Reverie: town("village", [19, 24], "SA12 3MM"),
  Moonshine: town("village", [29, 35], "SA13 4NN"),
  Folklore: town("village", [42.5, 26.5], "SA14 5PP"),
  "Rumour Mill": town("village", [44, 35], "SA15 6QQ"),
  Pipedream: town("village", [52, 29], "SA16 7RR"),
  "Nether Fib": town("village", [8, 4], "SA17 8SS"),
};

/** No road reaches it. */
export const ISLAND = { name: "Nowhere Isle", at: [35, -0.6] };
export const LAKE = { name: "Lake Mirage", at: [35, 1], radii: [7, 5] };
export const RIVER = {
  name: "River Babble",
  course: [
    [41, 40],
    [39, 29],
    [37.5, 17],
    [35.5, 5.9],
  ],
};

export const WOODS = [
  { at: [26, 38], radii: [7, 6] },
  { at: [48, 44], radii: [6, 4] },
  { at: [8, 30], radii: [5, 7] },
  { at: [50, 28], radii: [5, 3] },
  { at: [16, 3], radii: [4, 2.5] },
];

export const MOORS = [
  { name: "Moonshine Moor", at: [29.5, 29], radii: [4.5, 3] },
  { name: "Rumour Heath", at: [48, 36], radii: [5.5, 3.2] },
  { name: "Reverie Common", at: [17.5, 29], radii: [4, 3] },
];

/** Each peak's position and height in metres. */
export const PEAKS = {
  "Old Exaggeration": [[28, 43.5], 912],
  "Moonshine Fell": [[30.5, 29.5], 640],
  "Whopper Hill": [[48.5, 35.5], 587],
  "Castle-in-the-Air": [[9, 27], 455],
  "Little White Lie": [[12, 7], 310],
};

const placeOf = (name, at) => ({ name, ...pointOf(at) });

/** Every town and the island, by name, as `{name, lat, lng}`. */
export const SAMPLE_PLACES = Object.fromEntries(
  [...Object.entries(TOWNS), [ISLAND.name, ISLAND]].map(([name, { at }]) => [
    name,
    placeOf(name, at),
  ]),
);
