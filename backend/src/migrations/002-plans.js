import {
  decodePolyline,
  distancesAlong,
  indexAtMost,
  nearestOnLine,
  metersBetween,
} from "#rules";

// Keeps each ride as a plan and a route, words notices when they are sent, and
// adds audiences, saved routes and organizers' pages.

const BATCH = 500;

const belongsToUser = (table, column) =>
  table.text(column).notNullable().references("users.id").onDelete("cascade");

// knex would rebuild a SQLite table for these, and its children would cascade.
const dropColumn = (db, table, column) =>
  db.raw("alter table ?? drop column ??", [table, column]);
const renameColumn = (db, table, from, to) =>
  db.raw("alter table ?? rename column ?? to ??", [table, from, to]);

/** Where each point falls on the line. The legs say which pass of a road it belongs to. */
function marksOf(points, polyline, legs) {
  const line = decodePolyline(polyline);
  const along = distancesAlong(line);
  const reach = 20 + along.at(-1) / 2000;
  let [leg, legStart, previous] = [0, 0, { lineIndex: 0, meters: 0 }];

  function nearestBetween(point, fromMeters, toMeters) {
    const last = Math.min(indexAtMost(along, toMeters) + 1, line.length - 1);
    const first = Math.min(indexAtMost(along, fromMeters), last - 1);
    const near = nearestOnLine(point, line.slice(first, last + 1));
    const [before, after] = [first + near.index, first + near.index + 1];
    const isBefore =
      metersBetween(near, line[before]) <= metersBetween(near, line[after]);
    return Math.max(previous.lineIndex, isBefore ? before : after);
  }

  return points.map((point, i) => {
    if (i === 0) return previous;
    const legEnd = legStart + legs[leg].distanceMeters;
    if (point.shaping) {
      const lineIndex = nearestBetween(point, previous.meters, legEnd);
      previous = { lineIndex, meters: Math.round(along[lineIndex]) };
    } else {
      const lineIndex =
        i === points.length - 1
          ? line.length - 1
          : nearestBetween(point, legEnd - reach, legEnd + reach);
      previous = { lineIndex, meters: legEnd };
      [leg, legStart] = [leg + 1, legEnd];
    }
    return previous;
  });
}

function reshaped(row) {
  const { startPoint, stops, endPoint, style, avoid, ...card } = JSON.parse(
    row.card,
  );
  const { title, cancelReason, timezone, distanceMeters, legs, bendShare } =
    card;
  const { routePolyline, shapingPoints, fuelGaps, ...details } = JSON.parse(
    row.details,
  );
  const places = [startPoint, ...stops, endPoint];
  const points = places.flatMap((place, leg) => [
    place,
    ...shapingPoints
      .filter((point) => point.leg === leg)
      .map(({ lat, lng }) => ({ lat, lng, shaping: true })),
  ]);
  const { durationSeconds } = row;
  const summary = {
    distanceMeters,
    durationSeconds,
    legs,
    bendShare,
    timezone,
  };
  return {
    card: JSON.stringify({
      title,
      cancelReason,
      meetMinutes: 0,
      plan: { points: places, style, avoid },
      route: summary,
    }),
    details: JSON.stringify({ ...details, plan: { points, style, avoid } }),
    route: JSON.stringify({
      ...summary,
      ...JSON.parse(row.route),
      polyline: routePolyline,
      marks: marksOf(points, routePolyline, legs),
      fuelGaps,
    }),
  };
}

async function reshapeRides(db) {
  await renameColumn(db, "rideDetails", "roadFacts", "route");
  for (let after = ""; ;) {
    const rows = await db("rides")
      .join("rideDetails", "rideDetails.id", "rides.id")
      .select("rides.id", "durationSeconds", "card", "details", "route")
      .where("rides.id", ">", after)
      .orderBy("rides.id")
      .limit(BATCH);
    for (const row of rows) {
      const { card, ...details } = reshaped(row);
      await db("rides").where({ id: row.id }).update({ card });
      await db("rideDetails").where({ id: row.id }).update(details);
    }
    if (rows.length < BATCH) break;
    after = rows.at(-1).id;
  }
  await db.schema
    .alterTable("rideDetails", (table) => {
      table.boolean("lacksDirections").notNullable().defaultTo(true);
    })
    .raw(
      'create index rides_lacking_directions on "rideDetails" (id) where "lacksDirections"',
    )
    .alterTable("rides", (table) => {
      table.text("audience").notNullable().defaultTo("nearby");
    })
    .raw("drop index rides_nearby")
    .raw(
      `create index rides_nearby on rides (cell, "kickoffAt", id, x, y, z) where "canceledAt" is null and audience = 'nearby'`,
    );
}

/** A rider is left one notice of a ride's changes, which now says them all. */
async function mergeChangeNotices(db) {
  const rows = await db("notices")
    .whereIn("kind", ["change", "cancel"])
    .orderBy([{ column: "sendAt", order: "desc" }, "kind"]);
  const newest = new Map();
  for (const row of rows) {
    const key = `${row.userId} ${row.rideId}`;
    if (!newest.has(key)) newest.set(key, row.id);
    else if (row.kind === "change") {
      await db("notices").where({ id: row.id }).delete();
      if (!row.mailAlways || row.mailAt === null) continue;
      await db("notices")
        .where({ id: newest.get(key) })
        .update({ mailAlways: true, mailAt: row.mailAt });
    }
  }
}

async function reshapeNotices(db) {
  await mergeChangeNotices(db);
  await db.schema.alterTable("notices", (table) => {
    table.text("wording");
    table.bigInteger("untoldSince");
  });
  for (const { id, title, body } of await db("notices").where({
    kind: "cancel",
  })) {
    await db("notices")
      .where({ id })
      .update({ wording: JSON.stringify({ title, body }) });
  }
  for (const column of ["title", "body"])
    await dropColumn(db, "notices", column);
}

const addToAccounts = (db) =>
  db.schema
    .alterTable("users", (table) => table.bigInteger("erasedAt"))
    .raw(
      'create index users_to_erase on users (id) where "deletedAt" is not null and "erasedAt" is null',
    )
    .createTable("savedRoutes", (table) => {
      table.text("id").primary();
      belongsToUser(table, "userId");
      table.text("requestId");
      table.text("name").notNullable();
      table.text("plan").notNullable();
      table.text("summary").notNullable();
      table.text("polyline");
      table.bigInteger("createdAt").notNullable();
      table.bigInteger("updatedAt").notNullable();
      table.unique(["userId", "requestId"]);
    })
    .createTable("pages", (table) => {
      belongsToUser(table, "id").primary();
      table.text("slug").notNullable().unique();
      table.text("title").notNullable();
      table.bigInteger("createdAt").notNullable();
      table.bigInteger("updatedAt").notNullable();
    });

export async function up(db) {
  await reshapeRides(db);
  await reshapeNotices(db);
  await addToAccounts(db);
}

export { down } from "./001-first.js";
