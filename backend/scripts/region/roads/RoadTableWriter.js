import { driveSide } from "@rapideditor/country-coder";
import { boundsOf } from "#rules";
import {
  ROAD_SCHEMA,
  encodeJunction,
  encodeShape,
} from "../../../src/region/roadTable.js";
import { isRoundabout } from "../../../src/region/turns.js";
import openScratchDatabase from "../scratchDatabase.js";
import { endsAtSpot, isJunction, spotsOf } from "./junctions.js";

/** Writes what `readRoadTable` reads. */
export default class RoadTableWriter {
  #db;
  #addWay;
  #addShape;
  #addJunction;
  #addBar;

  constructor(file, facts) {
    this.#db = openScratchDatabase(file, ROAD_SCHEMA);
    const insert = (table, columns) =>
      this.#db.prepare(
        `INSERT OR IGNORE INTO ${table} VALUES (${Array(columns).fill("?")})`,
      );
    this.#addWay = insert("ways", 7);
    this.#addShape = insert("shapes", 6);
    this.#addJunction = insert("junctions", 2);
    this.#addBar = insert("bars", 7);
    insert("region", 1).run(JSON.stringify(facts));
  }

  addWay(id, { road, flags, rank, label, name }, { line, spots }) {
    const { speed, closures } = road;
    this.#addWay.run(
      id,
      Math.max(3, Math.round(speed)),
      flags,
      rank,
      label,
      name,
      closures.length + spots.length > 0
        ? JSON.stringify({ closures, spots })
        : null,
    );
    const [west, south, east, north] = boundsOf(line);
    this.#addShape.run(id, west, east, south, north, encodeShape(line));
  }

  addJunctions(mesh) {
    for (const ends of mesh.joints()) {
      if (!isJunction(mesh, ends)) continue;
      const junction = mesh.junctionOf(endsAtSpot(mesh, ends));
      const point = mesh.store.pointAt(mesh.nodeOf(ends[0]));
      const keepsLeft =
        isRoundabout(junction) && driveSide([point.lng, point.lat]) === "left";
      const text = encodeJunction({ ...junction, keepsLeft });
      for (const spot of spotsOf(point)) this.#addJunction.run(spot, text);
    }
  }

  /** Notes each node of a road at which a barrier or a restriction may bar the way. */
  addBars({ store, uses, stretches }, { roadNodeTags, restrictions }) {
    const vias = restrictions.flatMap(({ members }) =>
      members.filter(({ role }) => role === "via"),
    );
    const refsOf = (type) =>
      vias.filter((via) => via.type === type).map(({ ref }) => ref);
    const locked = [...roadNodeTags.keys()].filter(
      (id) => roadNodeTags.get(id).access === "no",
    );
    const nodes = [...refsOf("node"), ...locked].map((id) => store.indexOf(id));
    const viaWays = new Set(refsOf("way"));
    for (const { way } of stretches)
      if (viaWays.has(way.osmId)) nodes.push(way.nodes[0], way.nodes.at(-1));
    for (const node of new Set(nodes.filter((each) => uses[each]))) {
      const { lat, lng } = store.pointAt(node);
      this.#addBar.run(node, lng, lng, lat, lat, lat, lng);
    }
  }

  close() {
    this.#db.exec("COMMIT");
    this.#db.close();
  }
}
