import OsmWriter from "../osm/OsmWriter.js";
import {
  ISLAND,
  LAKE,
  MOORS,
  PEAKS,
  RIVER,
  TOWNS,
  WOODS,
  pointOf,
} from "./geography.js";
import { CROSSROADS, ROADS } from "./roads.js";
import { courseOf, outlineOf, range, shifted } from "./shapes.js";
import { BY_THE_ROAD, ON_THE_ROAD } from "./wayside.js";

const BLOCK_KM = 0.2;
const BLOCKS_EACH_WAY = { city: 5, town: 3, village: 2, hamlet: 1 };
const STREETS = [
  "Anvil",
  "Bakers",
  "Copper",
  "Dyers",
  "Elm",
  "High",
  "Forge",
  "Garden",
  "Hatters",
  "Inn",
  "Juniper",
];

/** The end of a town's main street that faces another town. A crossroads has no streets. */
function gateOf({ place, at }, toward) {
  if (!place) return at;
  const edge = BLOCKS_EACH_WAY[place] * BLOCK_KM;
  const [dx, dy] = [toward.at[0] - at[0], toward.at[1] - at[1]];
  return Math.abs(dx) > Math.abs(dy)
    ? shifted(at, Math.sign(dx) * edge, 0)
    : shifted(at, 0, Math.sign(dy) * edge);
}

function drawTown(name, { place, at, postcode }, { node, way }) {
  const blocks = BLOCKS_EACH_WAY[place];
  const offsets = range(2 * blocks + 1).map((i) => i - blocks);
  for (const across of offsets) {
    const highway = across === 0 ? "secondary" : "residential";
    const street = (suffix) => ({
      highway,
      maxspeed: "50",
      name: `${STREETS[across + 5]} ${suffix}`,
    });
    way(
      offsets.map((i) => shifted(at, i * BLOCK_KM, across * BLOCK_KM)),
      street("Street"),
    );
    way(
      offsets.map((i) => shifted(at, across * BLOCK_KM, i * BLOCK_KM)),
      street("Lane"),
    );
  }
  const radius = 1.45 * blocks * BLOCK_KM;
  way(outlineOf({ at, radii: [radius, radius] }), { landuse: "residential" });
  node(at, { place, name });
  const address = (number) => ({
    "addr:street": "High Street",
    "addr:housenumber": number,
    "addr:postcode": postcode,
  });
  node(shifted(at, 0.1, 0.02), {
    amenity: "cafe",
    name: `${name} Café`,
    ...address("7"),
  });
  if (blocks > 2)
    node(shifted(at, -0.3, 0.02), {
      amenity: "fuel",
      name: `${name} Fuel`,
      ...address("21"),
    });
}

function drawRoads({ node, way }) {
  const courses = new Map();
  const spotOn = (road, share) => {
    const course = courses.get(road);
    return course[Math.floor(course.length * share)];
  };
  for (const [from, to, winding, tags] of ROADS) {
    const [a, b] = [from, to].map(
      (name) => TOWNS[name] ?? { at: spotOn(...CROSSROADS[name]) },
    );
    const course = courseOf(gateOf(a, b), gateOf(b, a), winding);
    courses.set(tags.name, course);
    way(course, tags);
  }
  for (const [name, where] of Object.entries(CROSSROADS))
    node(shifted(spotOn(...where), 0.03, 0.03), { place: "hamlet", name });
  for (const [road, share, tags] of ON_THE_ROAD)
    node(spotOn(road, share), tags);
  for (const [road, share, tags] of BY_THE_ROAD)
    node(shifted(spotOn(road, share), 0.02, -0.02), tags);
}

function drawCountry({ node, way }) {
  for (const wood of WOODS) way(outlineOf(wood), { natural: "wood" });
  for (const moor of MOORS)
    way(outlineOf(moor), { natural: "heath", name: moor.name });
  for (const [name, [at, meters]] of Object.entries(PEAKS))
    node(at, { natural: "peak", name, ele: String(meters) });
  RIVER.course.slice(1).forEach((to, i) =>
    way(courseOf(RIVER.course[i], to, 0.5), {
      waterway: "river",
      name: RIVER.name,
    }),
  );
}

/** Writes the made-up sample region as an ordinary `.osm.pbf`. */
export default function writeSampleRegion(file) {
  const nodes = new Map();
  const ways = [];
  const node = (at, tags) => {
    const key = at.map((km) => Math.round(km * 1000)).join();
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, ...pointOf(at) });
    if (tags) nodes.get(key).tags = tags;
    return nodes.get(key).id;
  };
  const way = (course, tags) =>
    ways.push({
      id: ways.length + 1,
      tags,
      refs: course.map((at) => node(at)),
    });

  for (const [name, town] of Object.entries(TOWNS))
    drawTown(name, town, { node, way });
  drawRoads({ node, way });
  drawCountry({ node, way });
  node(ISLAND.at, { place: "locality", name: ISLAND.name });
  const members = [
    ["outer", LAKE],
    ["inner", { at: ISLAND.at, radii: [0.9, 0.6] }],
  ].map(([role, shape]) => ({
    type: "way",
    role,
    ref: way(outlineOf(shape), {}),
  }));

  const writer = new OsmWriter(file);
  for (const each of nodes.values()) writer.node(each);
  for (const each of ways) writer.way(each);
  writer.relation({
    id: 1,
    members,
    tags: { type: "multipolygon", natural: "water", name: LAKE.name },
  });
  writer.close();
}
