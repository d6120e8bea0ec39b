import { decodePolyline, encodePolyline } from "#rules";
import { keyOfSpot } from "../utils/positions.js";

/**
 * One exception to a road's usual state.
 *
 * @typedef {object} ClosureRule
 * @property {?boolean} open Null when the map's word for it can't be read.
 * @property {string} when
 * @property {string} [text] The whole rule as mapped. The first release kept none.
 */

/**
 * When a road or a gate is shut. Stored routes hold these.
 *
 * @typedef {object} Closure
 * @property {boolean} closed Its usual state.
 * @property {ClosureRule[]} rules The last one that holds wins.
 */

/**
 * Up to about two kilometres of one road, under the number that the graphs know it by.
 *
 * @typedef {object} Way
 * @property {number} id
 * @property {number} speed A group's km/h where it is straight.
 * @property {number} flags Of `ROAD_FLAGS`.
 * @property {number} rank Its place in `ROAD_RANKS`.
 * @property {string} label Its number, or else its name, or "".
 * @property {string} name Or "".
 * @property {?object} hazards `closures` as `{direction, closure}`, and the
 *   gates and fords on it as `spots`: `{lat, lng, ford, closures}`.
 * @property {import("#rules").Position[]} [line]
 */

export const WARNED_KINDS = [
  "ford",
  "unpaved",
  "motorway",
  "toll",
  "ferry",
  "narrow",
];

/** `forward` and `backward` are the directions of its line that can be ridden. */
export const ROAD_FLAGS = Object.fromEntries(
  [...WARNED_KINDS, "forward", "backward", "inTown", "link", "roundabout"].map(
    (name, bit) => [name, 1 << bit],
  ),
);

/** The classes of road, the greatest first. */
export const ROAD_RANKS = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "ferry",
  "unclassified",
  "road",
  "residential",
  "living_street",
  "service",
  "track",
];

export const hasFlag = (way, name) => (way.flags & ROAD_FLAGS[name]) !== 0;

/** A drive, a car park's aisle, a farm track or the like. */
export const isMinor = (way) => way.rank >= ROAD_RANKS.indexOf("service");

/** An unclassified or lesser road, or a single-track one of any class. */
export const isLane = (way) =>
  way.rank >= ROAD_RANKS.indexOf("unclassified") || hasFlag(way, "narrow");

/** Slow or lit, or a street of houses. */
export const isInTown = (way) =>
  hasFlag(way, "inTown") ||
  ["residential", "living_street"].includes(ROAD_RANKS[way.rank]);

export const ROAD_SCHEMA = `
  CREATE TABLE ways (id INTEGER PRIMARY KEY, speed, flags, rank, label, name, hazards);
  CREATE VIRTUAL TABLE shapes USING rtree(id, west, east, south, north, +line);
  CREATE TABLE junctions (spot INTEGER PRIMARY KEY, junction);
  CREATE VIRTUAL TABLE bars USING rtree(id, west, east, south, north, +lat, +lng);
  CREATE TABLE region (facts)`;

/** A line to six decimals, as the engine keeps its shapes. */
export const encodeShape = (line) =>
  encodePolyline(
    line.map(({ lat, lng }) => ({ lat: 10 * lat, lng: 10 * lng })),
  );
export const decodeShape = (text) => decodePolyline(text, 6);

const packArm = ({
  way,
  bearing,
  stepBearing,
  stepMeters,
  isOpen,
  givesWay,
}) => [
  way.rank,
  way.flags,
  way.label,
  bearing,
  stepBearing,
  stepMeters,
  Number(isOpen),
  Number(givesWay),
];

const armOf = ([
  rank,
  flags,
  label,
  bearing,
  stepBearing,
  stepMeters,
  open,
  yields,
]) => ({
  way: { rank, flags, label },
  bearing,
  stepBearing,
  stepMeters,
  isOpen: open === 1,
  givesWay: yields === 1,
});

/** A junction is stored with all that judges it, since every new route reads hundreds. */
export const encodeJunction = ({ arms, barred, sign, keepsLeft }) =>
  JSON.stringify([
    arms.map(packArm),
    barred.map(packArm),
    sign,
    Number(keepsLeft),
  ]);

function decodeJunction(text) {
  const [arms, barred, sign, left] = JSON.parse(text);
  return {
    arms: arms.map(armOf),
    barred: barred.map(armOf),
    sign,
    keepsLeft: left === 1,
  };
}

// Rows come as lists, which the driver makes much faster than objects.
const wayOf = ([id, speed, flags, rank, label, name, hazards, shape]) => ({
  id,
  speed,
  flags,
  rank,
  label,
  name,
  hazards: hazards && JSON.parse(hazards),
  line: shape && decodeShape(shape),
});

/**
 * Reads the ways that the importer wrote beside the graphs. With them come the
 * names of the `states` that the region touches.
 */
export function readRoadTable(db) {
  const ways = db
    .prepare("SELECT * FROM ways WHERE id IN (SELECT value FROM json_each(?))")
    .raw();
  const within = db
    .prepare(
      `SELECT ways.*, line FROM shapes JOIN ways USING (id)
     WHERE east >= ? AND north >= ? AND west <= ? AND south <= ? ORDER BY id`,
    )
    .raw();
  const lineOf = db.prepare("SELECT line FROM shapes WHERE id = ?").pluck();
  const bars = db.prepare(
    "SELECT lat, lng FROM bars WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?",
  );
  const junctions = db
    .prepare(
      "SELECT key, junction FROM json_each(?) JOIN junctions ON spot = value",
    )
    .raw();

  /** @returns {Map<number, Way>} Without their lines. */
  const byIds = (ids) =>
    new Map(
      ways
        .all(JSON.stringify([...new Set(ids)]))
        .map((row) => [row[0], wayOf(row)]),
    );

  /** @returns {Map<number, import("./turns.js").Junction>} By index, for those of some points at which roads meet. */
  const junctionsAt = (points) =>
    new Map(
      junctions
        .all(JSON.stringify(points.map(keyOfSpot)))
        .map(([index, text]) => [index, decodeJunction(text)]),
    );

  return {
    ...JSON.parse(db.prepare("SELECT facts FROM region").pluck().get()),
    byIds,
    junctionsAt,
    /** The positions of locked barriers and banned turns within some bounds. */
    barsWithin: (bounds) => bars.all(bounds),
    lineOf: (id) => decodeShape(lineOf.get(id)),
    /** @returns {Way[]} Those whose boxes touch some bounds, with their lines. */
    within: (bounds) => within.all(bounds).map(wayOf),
  };
}
