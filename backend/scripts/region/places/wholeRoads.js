// The index lists a street once for each town that it passes, which suits an
// address. A rider who asks for "A18" or "Mountain Road" means all of it, so
// each such road is also listed whole, at a spot amid its open country.
import { boundsOf, metersBetween } from "#rules";
import { foldWords } from "../../../src/region/folding.js";
import { addressText, tidyName } from "../../../src/region/placeNames.js";
import PointGrid from "../../../src/utils/PointGrid.js";
import { roundedOf } from "../../../src/utils/positions.js";
import { valuesOf } from "../osm/tagValues.js";
import { roadOf } from "../roads/roadTags.js";

const THROUGH_ROADS =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified)$/;
const LEAST_METERS = 2000;
/** A road loses its name or number for up to this far, at a roundabout or through a town. */
const GAP_METERS = 1500;
/** What a metre in a town counts for in finding a road's middle. */
const TOWN_WEIGHT = 0.05;

const SCHEMA = `
  CREATE TEMP TABLE road_ways (key, way);
  CREATE TABLE roads (key, name, address, lat, lng, west, south, east, north);
  CREATE INDEX roads_by_key ON roads (key)`;

const sumOf = (ways, sizeOf) => ways.reduce((sum, way) => sum + sizeOf(way), 0);
const metersOf = (ways) => sumOf(ways, (way) => way.meters);

/** Ways of one name, parted into the roads that they form. Namesakes lie apart. */
function roadsAmong(ways) {
  const ends = new PointGrid(
    GAP_METERS,
    ways.flatMap((way) => way.ends.map((end) => ({ ...end, way }))),
  );
  const unplaced = new Set(ways);
  const roads = [];
  for (const first of unplaced) {
    unplaced.delete(first);
    const road = [first];
    for (const way of road) {
      for (const end of way.ends) {
        ends.someAround(end, GAP_METERS, (other) => {
          if (!unplaced.has(other.way)) return;
          if (metersBetween(end, other) > GAP_METERS) return;
          unplaced.delete(other.way);
          road.push(other.way);
        });
      }
    }
    roads.push(road);
  }
  return roads;
}

function endsOf(ways) {
  const all = ways.flatMap((way) => way.ends);
  const farthestFrom = (from) =>
    all.reduce((a, b) =>
      metersBetween(from, b) > metersBetween(from, a) ? b : a,
    );
  const first = farthestFrom(all[0]);
  return [first, farthestFrom(first)];
}

function middleWayOf(ways, start) {
  const weightOf = (way) => way.meters * (way.isOpen ? 1 : TOWN_WEIGHT);
  const reach = (way) => metersBetween(start, way.middle);
  let left = sumOf(ways, weightOf) / 2;
  return ways
    .toSorted((a, b) => reach(a) - reach(b))
    .find((way) => (left -= weightOf(way)) <= 0);
}

/** A long street of a city is left out, unless it goes by a number. */
const isWorthListing = (ways) =>
  metersOf(ways) >= LEAST_METERS &&
  (ways[0].isNumber ||
    metersOf(ways.filter((way) => way.isOpen)) > metersOf(ways) / 2);

/** Hears of each named way by `add`, and then writes the `roads` table by `finish`. */
export default function createWholeRoads(db, settlements) {
  db.exec(SCHEMA);
  const insertWay = db.prepare("INSERT INTO road_ways VALUES (?, ?)");
  const insertRoad = db.prepare(
    "INSERT INTO roads VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
  );

  function add(tags, { line, middle, meters }) {
    const road = THROUGH_ROADS.test(tags.highway) && roadOf(tags);
    if (!road || road.unpaved || road.roundabout) return;
    const way = {
      meters,
      middle: roundedOf(middle),
      ends: [line[0], line.at(-1)].map(roundedOf),
      isOpen: !road.inTown && !settlements.around(middle)?.within,
    };
    const name = tidyName(tags.name ?? "");
    const numbers = valuesOf(tags.ref).map(tidyName);
    for (const label of new Set([name, ...numbers])) {
      const key = foldWords(label).join("");
      const isNumber = numbers.includes(label);
      const alias = [name, ...numbers].find((other) => other !== label);
      if (key)
        insertWay.run(key, JSON.stringify({ ...way, label, alias, isNumber }));
    }
  }

  function write(key, ways) {
    const ends = endsOf(ways);
    const { label, alias, middle } = middleWayOf(ways, ends[0]);
    const [from, to] = ends.map((end) => settlements.around(end)?.name);
    const where =
      from && to && from !== to
        ? { name: `${from} to ${to}`, within: true }
        : settlements.around(middle);
    insertRoad.run(
      key,
      label,
      addressText(alias, where),
      middle.lat,
      middle.lng,
      boundsOf(ways.flatMap((way) => [way.middle, ...way.ends])),
    );
  }

  function finish() {
    const byKey = db.prepare(
      "SELECT key, json_group_array(json(way)) AS ways FROM road_ways GROUP BY key",
    );
    for (const { key, ways } of byKey.iterate()) {
      for (const road of roadsAmong(JSON.parse(ways)).filter(isWorthListing))
        write(key, road);
    }
  }

  return { add, finish };
}
