import path from "node:path";
import Database from "better-sqlite3";
import { boundsAround, decodePolyline } from "#rules";

// The network is what a loop is searched on: the paved through roads, as links
// from junction to junction, each already timed and judged.

/**
 * @typedef {object} Link
 * @property {number} id
 * @property {number} a The junction at its start.
 * @property {number} b The junction at its end.
 * @property {number} aLat
 * @property {number} aLng
 * @property {number} bLat
 * @property {number} bLng
 * @property {number} aFlow Going from one link to another is a turn where these differ. A roundabout's is negative.
 * @property {number} bFlow
 * @property {?string} bans As JSON, each `[junction, link]` that may not be turned into from this one.
 * @property {number} flags Of `LINK_FLAGS`.
 * @property {string} ways The numbers of its ways in the routing graphs, as JSON.
 * @property {?number} twin The other side of its dual carriageway.
 * @property {number} meters
 * @property {number} seconds
 * @property {number} bendMeters In open bends.
 * @property {number} laneMeters On lanes. Single track counts twice.
 * @property {number} dullMeters In towns, on dual carriageways and the like, each at its weight.
 * @property {number} turns Those inside it.
 * @property {number} direct What it costs on that routing graph, in metres of straight main road.
 * @property {number} twisty Likewise.
 */

/** A one-way link runs from `a` to `b`. A dated one is shut at some times. */
export const LINK_FLAGS = {
  oneway: 1,
  motorway: 2,
  toll: 4,
  dated: 8,
  narrow: 16,
};

/** The figures of a link that add up along it. */
export const LINK_SUMS = [
  "meters",
  "seconds",
  "bendMeters",
  "laneMeters",
  "dullMeters",
  "turns",
  "direct",
  "twisty",
];

export const LINK_COLUMNS = [
  ...["id", "a", "b", "aLat", "aLng", "bLat", "bLng", "aFlow", "bFlow"],
  ...["bans", "flags", "ways", "twin"],
  ...LINK_SUMS,
];

/** Unclassified lanes are kept apart, so that a wide search can leave them out. */
export const NETWORK_SCHEMA = `
  CREATE TABLE links (isLane, cell, ${LINK_COLUMNS}, PRIMARY KEY (isLane, cell, id)) WITHOUT ROWID;
  CREATE TABLE lines (id INTEGER PRIMARY KEY, polyline);
  CREATE TABLE carriageways (way, other, PRIMARY KEY (way, other)) WITHOUT ROWID`;

export const waysOf = (link) => JSON.parse(link.ways);

export const networkFileOf = (dir) => path.join(dir, "network.sqlite");

const CELL_DEGREES = 0.02;
const CELLS_IN_ROW = 360 / CELL_DEGREES;
const CELLS_IN_READ = 25;
const CACHE_KB = 1000;

const rowOf = (lat) => Math.floor((lat + 90) / CELL_DEGREES);
const columnOf = (lng) => Math.floor((lng + 180) / CELL_DEGREES);

export const cellOf = ({ lat, lng }) =>
  rowOf(lat) * CELLS_IN_ROW + columnOf(lng);

/** The cells that cover a circle, as `[first, last]` runs that are each quick to read. */
export function* cellRunsAround(center, meters) {
  const [, south, east, north] = boundsAround(center, meters);
  for (let row = rowOf(south); row <= rowOf(north); row++) {
    const rows = Math.max(0, Math.abs(row - rowOf(center.lat)) - 1);
    const out = Math.min(1, (rows * CELL_DEGREES) / (north - center.lat));
    const half = (east - center.lng) * Math.sqrt(1 - out * out);
    const [first, last] = [-half, half].map(
      (side) => row * CELLS_IN_ROW + columnOf(center.lng + side),
    );
    for (let cell = first; cell <= last; cell += CELLS_IN_READ)
      yield [cell, Math.min(last, cell + CELLS_IN_READ - 1)];
  }
}

// Rows come as lists, which the driver makes much faster than objects.
const BLANK_LINK = Object.fromEntries(
  [...LINK_COLUMNS, "line"].map((name) => [name, null]),
);
function linkOf(row) {
  const link = { ...BLANK_LINK };
  for (let i = 0; i < row.length; i++) link[LINK_COLUMNS[i]] = row[i];
  return link;
}

/** Opens a region's network, read-only. */
export function openNetwork(dir) {
  const db = new Database(networkFileOf(dir), { readonly: true });
  db.pragma(`cache_size = -${CACHE_KB}`);
  const links = db
    .prepare(
      `SELECT ${LINK_COLUMNS} FROM links WHERE isLane = ? AND cell BETWEEN ? AND ?`,
    )
    .raw();
  const line = db.prepare("SELECT polyline FROM lines WHERE id = ?").pluck();
  const others = db
    .prepare(
      "SELECT DISTINCT other FROM carriageways WHERE way IN (SELECT value FROM json_each(?))",
    )
    .pluck();
  return {
    /** @returns {Link[]} */
    linksIn: (cells, { lanes }) =>
      links.all(Number(lanes), ...cells).map(linkOf),
    lineOf: (id) => decodePolyline(line.get(id)),
    /** The ways across a dual carriageway from some ways, which a rider counts as the same road. */
    otherSidesOf: (ways) => others.all(JSON.stringify(ways)),
    close: () => db.close(),
  };
}
