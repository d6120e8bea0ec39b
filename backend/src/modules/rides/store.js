import {
  isCardField,
  isLongField,
  ownFieldsOf,
  rideFieldKeys,
  placesOfPlan,
  planOf,
  routeOf,
} from "#rules";
import { locking } from "../../lib/database/index.js";
import { cellOf, vectorOf } from "./grid.js";

/**
 * A stored ride, with times in epoch milliseconds. What a query filters on has
 * a column. The rest is JSON, split by who reads it, so that a list never loads
 * a line: a card has its plan's places and its route's figures, and none of the
 * fields in brackets. It also has each of `RIDE_FIELDS`.
 *
 * @typedef {object} RideRecord
 * @property {string} id
 * @property {number} kickoffAt
 * @property {import("#rules").Plan} plan
 * @property {import("#rules").Route} route
 * @property {import("#rules").Warning[]} [warnings] The route's, and the closures on its date.
 * @property {import("#rules").Change[]} [changes]
 * @property {number} [toldMinutes] The length of the day as riders last heard it.
 */

const COLUMNS = [
  "id",
  "organizerId",
  "requestId",
  "shareSlug",
  "revision",
  "audience",
  "goingCount",
  "kickoffAt",
  "canceledAt",
  "durationSeconds",
  "createdAt",
  "updatedAt",
];
const CARD = [
  ...rideFieldKeys(isCardField).filter((key) => !COLUMNS.includes(key)),
  "cancelReason",
];
const ROUTE_FIGURES = [
  "distanceMeters",
  "durationSeconds",
  "legs",
  "bendShare",
  "character",
  "timezone",
];
const DETAILS = [
  ...rideFieldKeys(isLongField),
  "plan",
  "warnings",
  "changes",
  "toldMinutes",
];

const pick = (record, keys) =>
  Object.fromEntries(keys.map((key) => [key, record[key]]));

export function rideRowOf(record) {
  const { plan, route } = record;
  return {
    ...pick(record, COLUMNS),
    cell: cellOf(plan.points[0]),
    ...vectorOf(plan.points[0]),
    card: JSON.stringify({
      ...pick(record, CARD),
      plan: { ...plan, points: placesOfPlan(plan) },
      route: pick(route, ROUTE_FIGURES),
    }),
  };
}

/** True of a new route, and of one whose cues were read by a release that missed some turns. */
export const lacksDirections = (route) => !route.departures;

const routeColumnsOf = ({ route }) => ({
  route: JSON.stringify(route),
  lacksDirections: lacksDirections(route),
});

export const detailsRowOf = (record) => ({
  id: record.id,
  lastEdit: record.lastEdit ?? null,
  details: JSON.stringify(pick(record, DETAILS)),
  ...routeColumnsOf(record),
});

/** @returns {RideRecord} */
export function recordOf({ card, details, route, ...columns }) {
  const record = Object.assign(
    columns,
    JSON.parse(card),
    details && JSON.parse(details),
  );
  Object.assign(record, ownFieldsOf(record, details ? undefined : isCardField));
  record.plan = planOf(record.plan);
  record.route = routeOf(route ? JSON.parse(route) : record.route);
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

/** `host` is the title of the organizer's page. */
export const selectWholeRides = (db) =>
  selectWithDetails(db)
    .leftJoin("pages", "pages.id", "organizerId")
    .select("route", "lastEdit", "pages.title as host");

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

export async function insertRide(trx, record) {
  await trx("rides").insert(rideRowOf(record));
  await trx("rideDetails").insert(detailsRowOf(record));
}

export const updateCard = (trx, record) =>
  trx("rides").where({ id: record.id }).update(rideRowOf(record));

export const updateDetails = (trx, record) =>
  trx("rideDetails").where({ id: record.id }).update(detailsRowOf(record));

export const updateRoute = (trx, record) =>
  trx("rideDetails").where({ id: record.id }).update(routeColumnsOf(record));

/** Sets a locked ride's count from its RSVPs, and returns it. */
export async function recount(trx, rideId) {
  const going = trx("rsvps").where({ rideId, state: "going" }).count();
  const [{ goingCount }] = await trx("rides")
    .where({ id: rideId })
    .update({ goingCount: going })
    .returning("goingCount");
  return goingCount;
}
