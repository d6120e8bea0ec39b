import OsmWriter from "../osm/OsmWriter.js";
import {
  ISLAND,
  LAKE,
  PASS,
  ROADS,
  TOWNS,
  WOODS,
  pointOf,
} from "./geography.js";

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

const range = (count) => Array.from({ length: count }, (_, i) => i);
const shifted = ([x, y], dx, dy) => [x + dx, y + dy];

/** A road's course: wide sweeps, with tighter bends the more `winding` it is. */
function courseOf(from, to, winding) {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const km = Math.hypot(dx, dy);
  const steps = Math.round(km * (4 + 46 * winding));
  return range(steps + 1).map((step) => {
    const share = step / steps;
    const at = share * km;
    const aside =
      Math.sin(Math.PI * share) ** 0.7 *
      ((0.3 + winding) * Math.sin(at / 3.7 + km) +
        winding * 0.3 * Math.sin(at * 1.3) +
        winding * 0.09 * Math.sin(at * 11 + 2 * Math.sin(at)));
    return shifted(
      from,
      dx * share - (dy / km) * aside,
      dy * share + (dx / km) * aside,
    );
  });
}

const outlineOf = ({ at, radii }) =>
  range(61).map((step) => {
    const angle = ((step % 60) * Math.PI) / 30;
    const reach =
      1 + 0.07 * Math.sin(3 * angle + at[0]) + 0.04 * Math.sin(7 * angle);
    return shifted(
      at,
      radii[0] * reach * Math.cos(angle),
      radii[1] * reach * Math.sin(angle),
    );
  });

/** The end of a town's main street that faces another town. */
function gateOf({ place, at }, toward) {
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
  for (const [from, to, winding, tags] of ROADS) {
    const [a, b] = [TOWNS[from], TOWNS[to]];
    const course = courseOf(gateOf(a, b), gateOf(b, a), winding);
    way(course, tags);
    if (from !== PASS.between[0] || to !== PASS.between[1]) continue;
    node(course[course.length >> 1], { mountain_pass: "yes", name: PASS.name });
    node(course[course.length >> 2], {
      tourism: "viewpoint",
      name: "Daydream View",
    });
  }
  for (const wood of WOODS) way(outlineOf(wood), { natural: "wood" });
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
