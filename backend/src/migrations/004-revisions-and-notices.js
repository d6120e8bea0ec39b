// Gives saved routes a revision, lets a page's feed outlast its account, has
// each notice hold what its rider is yet to be told, and has cues read again.

// knex would rebuild a SQLite table for this.
const dropColumn = (db, column) =>
  db.raw("alter table notices drop column ??", [column]);

const setNews = (db, { id }, news) =>
  db("notices")
    .where({ id })
    .update({ news: JSON.stringify(news) });

async function keepUntoldChanges(db) {
  const rows = await db("notices")
    .leftJoin("rideDetails", "rideDetails.id", "notices.rideId")
    .leftJoin("rsvps", {
      "rsvps.rideId": "notices.rideId",
      "rsvps.userId": "notices.userId",
    })
    .select("notices.id", "untoldSince", "details", "updatedAt as joinedAt")
    .where({ kind: "change" });
  for (const row of rows) {
    const changes = (JSON.parse(row.details)?.changes ?? []).filter(
      ({ at }) => Date.parse(at) >= (row.untoldSince ?? row.joinedAt),
    );
    const messageCount = changes.filter(({ message }) => message).length;
    await setNews(db, row, { changes, messageCount });
  }
}

/** Each join had a notice of its own. Those of one ride that are still untold become one. */
async function gatherJoins(db) {
  const groups = new Map();
  for (const row of await db("notices")
    .where({ kind: "join" })
    .orderBy("sendAt")) {
    const key = row.acknowledged || row.mailed ? row.id : row.rideId;
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  for (const rows of groups.values()) {
    await setNews(db, rows[0], {
      riderIds: rows.map((row) => row.aboutUserId),
    });
    for (const { id } of rows.slice(1))
      await db("notices").where({ id }).delete();
  }
}

async function reshapeNotices(db) {
  await db.schema.alterTable("notices", (table) => {
    table.text("news");
    table.boolean("mailed").notNullable().defaultTo(false);
  });
  await db("notices").whereNull("mailAt").update({ mailed: true });
  await keepUntoldChanges(db);
  await gatherJoins(db);
  // A cancel is now worded from its ride, so a deleted account's words go.
  await db("notices")
    .whereIn("rideId", db("rides").select("id"))
    .update({ wording: null });
  await db.schema.alterTable("notices", (table) =>
    table.dropIndex("aboutUserId"),
  );
  await dropColumn(db, "aboutUserId");
  await dropColumn(db, "untoldSince");
}

export async function up(db) {
  await db.schema
    .alterTable("savedRoutes", (table) => {
      table.integer("revision").notNullable().defaultTo(1);
    })
    .alterTable("pages", (table) => table.bigInteger("feedUntil"))
    .alterTable("rides", (table) =>
      table.index(["organizerId", "kickoffAt", "audience"]),
    );
  await reshapeNotices(db);
  await db("rideDetails").update({ lacksDirections: true });
}

export { down } from "./001-first.js";
