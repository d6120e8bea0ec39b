// Times are epoch milliseconds and JSON is text, so that a row means the same
// in SQLite and PostgreSQL and moves between them unchanged.

const belongsTo = (table, column, parent) =>
  table.text(column).notNullable().references(parent).onDelete("cascade");

function mailColumns(db, table) {
  table.bigInteger("mailAt");
  table.integer("mailTries").notNullable().defaultTo(0);
  table.index("mailAt", undefined, { predicate: db.whereNotNull("mailAt") });
}

const createAccounts = (db) =>
  db.schema
    .createTable("secrets", (table) => {
      table.text("id").primary();
      table.text("value").notNullable();
    })
    .createTable("users", (table) => {
      table.text("id").primary();
      table.text("email").unique();
      table.text("appleSubject").unique();
      table.text("displayName");
      for (const toggle of ["joins", "changes", "cancels", "reminders"]) {
        table.boolean(toggle).notNullable().defaultTo(true);
      }
      table.bigInteger("createdAt").notNullable();
      table.bigInteger("blockedAt");
      table.bigInteger("deletedAt");
    })
    .createTable("signInCodes", (table) => {
      table.text("id").primary();
      table.text("email").notNullable().unique();
      table.text("codeHash");
      table.boolean("long").notNullable().defaultTo(false);
      table.integer("tries").notNullable().defaultTo(0);
      table.bigInteger("expiresAt").notNullable().defaultTo(0);
      table.text("wrongTimes").notNullable().defaultTo("[]");
      table.text("mailedTimes").notNullable().defaultTo("[]");
      table.bigInteger("keepUntil").notNullable();
      mailColumns(db, table);
    })
    .createTable("sessions", (table) => {
      table.text("id").primary();
      belongsTo(table, "userId", "users.id").index();
      table.bigInteger("expiresAt").notNullable().index();
    })
    .createTable("devices", (table) => {
      table.text("id").primary();
      belongsTo(table, "userId", "users.id").index();
      belongsTo(table, "sessionId", "sessions.id").index();
      table.text("platform");
      table.text("reminderIds").notNullable().defaultTo("[]");
      table.bigInteger("updatedAt").notNullable();
    });

const createRides = (db) =>
  db.schema
    .createTable("rides", (table) => {
      table.text("id").primary();
      belongsTo(table, "organizerId", "users.id");
      table.text("requestId");
      table.text("shareSlug").notNullable().unique();
      table.integer("revision").notNullable();
      table.integer("goingCount").notNullable();
      table.bigInteger("kickoffAt").notNullable();
      table.bigInteger("canceledAt");
      table.integer("durationSeconds").notNullable();
      table.integer("cell").notNullable();
      for (const axis of ["x", "y", "z"]) table.double(axis).notNullable();
      table.bigInteger("createdAt").notNullable();
      table.bigInteger("updatedAt").notNullable();
      table.text("card").notNullable();
      table.unique(["organizerId", "requestId"]);
      table.index(["cell", "kickoffAt", "id", "x", "y", "z"], "rides_nearby", {
        predicate: db.whereNull("canceledAt"),
      });
    })
    .createTable("rideDetails", (table) => {
      belongsTo(table, "id", "rides.id").primary();
      table.text("lastEdit");
      table.text("details").notNullable();
      table.text("roadFacts").notNullable();
    })
    .createTable("rsvps", (table) => {
      table.text("id").primary();
      belongsTo(table, "rideId", "rides.id");
      belongsTo(table, "userId", "users.id");
      table.text("state").notNullable();
      table.bigInteger("notifiedAt");
      table.bigInteger("createdAt").notNullable();
      table.bigInteger("updatedAt").notNullable();
      table.unique(["rideId", "userId"]);
      table.index(["userId", "state", "rideId"]);
    })
    .createTable("notices", (table) => {
      table.text("id").primary();
      belongsTo(table, "userId", "users.id").index();
      // No foreign key: the notice that a ride was taken down outlives the ride.
      table.text("rideId").notNullable();
      table.text("aboutUserId");
      table.text("kind").notNullable();
      table.text("title").notNullable();
      table.text("body").notNullable();
      table.text("shareSlug");
      table.bigInteger("sendAt").notNullable();
      table.bigInteger("expiresAt").notNullable().index();
      table.boolean("acknowledged").notNullable().defaultTo(false);
      table.boolean("mailAlways").notNullable().defaultTo(false);
      mailColumns(db, table);
      table.index(["rideId", "userId"]);
      table.index("aboutUserId", undefined, {
        predicate: db.whereNotNull("aboutUserId"),
      });
    });

export async function up(db) {
  await createAccounts(db);
  await createRides(db);
  if (db.client.dialect !== "postgresql") return;
  await db.schema.createTable("socket_io_attachments", (table) => {
    table.bigIncrements("id");
    table.timestamp("created_at").defaultTo(db.fn.now());
    table.binary("payload");
  });
}

export async function down() {
  throw new Error("Restore a backup to go back to before this migration.");
}
