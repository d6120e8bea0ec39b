import { locking } from "../../lib/database/index.js";
import { cellOf, vectorOf } from "./grid.js";

// A stored ride is one flat record, with times in epoch milliseconds. What a
// query filters on has a column; the rest is JSON, split by who reads it, so
// that a list never loads a line.

const COLUMNS = [
  "id",
  "organizerId",
  "shareSlug",
  "revision",
  "goingCount",
  "kickoffAt",
  "canceledAt",
  "durationSeconds",
  "createdAt",
  "updatedAt",
];
const CARD = [
  "title",
  "timezone",
  "startPoint",
  "endPoint",
  "stops",
  "style",
  "avoid",
  "distanceMeters",
  "legs",
  "bendShare",
  "cancelReason",
];
const DETAILS = [
  "notes",
  "routePolyline",
  "shapingPoints",
  "warnings",
  "fuelGaps",
  "changes",
];

const JSON_COLUMNS = new Set(["card", "details", "roadFacts"]);

const pick = (record, keys) =>
  Object.fromEntries(keys.map((key) => [key, record[key]]));

export const rideRowOf = (record) => ({
  ...pick(record, COLUMNS),
  cell: cellOf(record.startPoint),
  ...vectorOf(record.startPoint),
  card: JSON.stringify(pick(record, CARD)),
});

export const detailsOf = (record) => pick(record, DETAILS);

export const detailsRowOf = (record) => ({
  id: record.id,
  lastEdit: record.lastEdit ?? null,
  details: JSON.stringify(detailsOf(record)),
  roadFacts: JSON.stringify(record.roadFacts),
});

export function recordOf(row) {
  const record = JSON.parse(row.card);
  for (const column in row) {
    if (!JSON_COLUMNS.has(column)) record[column] = row[column];
  }
  if (row.details) Object.assign(record, JSON.parse(row.details));
  if (row.roadFacts) record.roadFacts = JSON.parse(row.roadFacts);
  return record;
}

export const selectCards = (db) =>
  db("rides")
    .join("users", "users.id", "organizerId")
    .select(COLUMNS.map((column) => `rides.${column}`))
    .select("card", "displayName as organizerName");

export const selectWithDetails = (db) =>
  selectCards(db)
    .join("rideDetails", "rideDetails.id", "rides.id")
    .select("details");

export const selectAttendees = (db, rideId) =>
  db("rsvps")
    .join("users", "users.id", "userId")
    .select("users.id", "displayName")
    .where({ rideId, state: "going" })
    .orderBy(["rsvps.updatedAt", "users.id"]);

/** The card records of some rides, held against other writers. */
export async function lockRides(trx, where) {
  const query = trx("rides").select(COLUMNS).select("card").where(where);
  return (await locking(query.orderBy("id"))).map(recordOf);
}

export async function insertRide(trx, record, requestId) {
  await trx("rides").insert({ ...rideRowOf(record), requestId });
  await trx("rideDetails").insert(detailsRowOf(record));
}

export const updateCard = (trx, record) =>
  trx("rides").where({ id: record.id }).update(rideRowOf(record));

export const updateDetails = (trx, record) =>
  trx("rideDetails").where({ id: record.id }).update(detailsRowOf(record));

/** Sets a locked ride's count from its RSVPs, and returns it. */
export async function recount(trx, rideId) {
  const going = trx("rsvps").where({ rideId, state: "going" }).count();
  const [{ goingCount }] = await trx("rides")
    .where({ id: rideId })
    .update({ goingCount: going })
    .returning("goingCount");
  return goingCount;
}
