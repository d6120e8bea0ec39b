import { boundsOf } from "#rules";
import {
  ROAD_FLAGS,
  ROAD_RANKS,
  ROAD_SCHEMA,
  encodeShape,
} from "../../../src/region/roadTable.js";
import openScratchDatabase from "../scratchDatabase.js";
import { labelOf } from "./roadTags.js";

function flagsOf(road) {
  let flags =
    (road.oneway !== "-1" && ROAD_FLAGS.forward) |
    (road.oneway !== "yes" && ROAD_FLAGS.backward);
  for (const name in ROAD_FLAGS) if (road[name]) flags |= ROAD_FLAGS[name];
  return flags;
}

/** Writes what `readRoadTable` reads. */
export default class RoadTableWriter {
  #db;
  #addWay;
  #addShape;

  constructor(file, facts) {
    this.#db = openScratchDatabase(file, ROAD_SCHEMA);
    const insert = (table, columns) =>
      this.#db.prepare(
        `INSERT INTO ${table} VALUES (${Array(columns).fill("?")})`,
      );
    this.#addWay = insert("ways", 6);
    this.#addShape = insert("shapes", 6);
    insert("region", 1).run(JSON.stringify(facts));
  }

  add(id, road, tags, { line, speed, spots }) {
    const { closures } = road;
    this.#addWay.run(
      id,
      Math.max(3, Math.round(speed)),
      flagsOf(road),
      ROAD_RANKS.indexOf(road.roadClass),
      labelOf(tags),
      closures.length + spots.length > 0
        ? JSON.stringify({ closures, spots })
        : null,
    );
    const [west, south, east, north] = boundsOf(line);
    this.#addShape.run(id, west, east, south, north, encodeShape(line));
  }

  close() {
    this.#db.exec("COMMIT");
    this.#db.close();
  }
}
