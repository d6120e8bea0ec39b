import { randomBytes } from "node:crypto";
import knex from "knex";
import migrationSource from "../../migrations/index.js";
import { isDiskFull } from "../../utils/diskFull.js";
import { spendReserve } from "./reserve.js";
import { sqliteSettings } from "./sqlite.js";

const MIGRATION_LOCK = 7_433_001;
const DEADLOCK = "40P01";

export const isPostgres = (db) => db.client.dialect === "postgresql";

/** Asked without writing, so that a server can start on a full disk. */
async function isMigrated(db) {
  if (!(await db.schema.hasTable("knex_migrations"))) return false;
  const done = await db("knex_migrations").orderBy("id").pluck("name");
  return String(done) === String(await migrationSource.getMigrations());
}

// One transaction, so that a kill leaves no half schema and no stuck lock, and
// servers that start together take turns.
const migrate = (db) =>
  db.transaction(async (trx) => {
    if (isPostgres(db)) {
      await trx.raw("select pg_advisory_xact_lock(?)", [MIGRATION_LOCK]);
    }
    await trx.migrate.latest({ migrationSource });
    await trx("secrets")
      .insert({ id: "signInCodes", value: randomBytes(32).toString("hex") })
      .onConflict("id")
      .ignore();
  });

/** A migrated knex on PostgreSQL when `databaseUrl` is set, otherwise on SQLite. */
export async function openDatabase({ databaseUrl, dataDir }) {
  const settings = databaseUrl
    ? (await import("./postgres.js")).postgresSettings(databaseUrl)
    : sqliteSettings(dataDir);
  const db = knex({
    ...settings,
    acquireConnectionTimeout: 20_000,
    // Errors are logged by whoever catches them, and without riders' data.
    compileSqlOnError: false,
    log: { warn() {}, error() {} },
  });
  try {
    if (await isMigrated(db)) return db;
    await migrate(db);
    // A migration may have erased what a deleted account wrote.
    await emptyLog(db);
    return db;
  } catch (cause) {
    await db.destroy();
    if (isDiskFull(cause) && (await spendReserve(dataDir))) {
      return openDatabase({ databaseUrl, dataDir });
    }
    const where = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`;
    const why = isDiskFull(cause)
      ? "the disk is full."
      : cause.message || cause.code;
    throw new Error(`Can't open the database ${where}: ${why}`, { cause });
  }
}

/** Runs `work(trx)` in a transaction, again if PostgreSQL ends it to break a deadlock. */
export async function transact(db, work, triesLeft = 3) {
  try {
    return await db.transaction(work);
  } catch (error) {
    if (error.code !== DEADLOCK || triesLeft === 1) throw error;
    return transact(db, work, triesLeft - 1);
  }
}

/** Holds a query's rows against other writers. A SQLite transaction already does. */
export const locking = (query) =>
  isPostgres(query) ? query.forNoKeyUpdate() : query;

export const afterCommit = (trx, action) => {
  trx.executionPromise.then(action, () => {});
};

/** Overwrites the old rows in SQLite's log. Resolves to false when a reader still needs them. */
export async function emptyLog(db) {
  if (isPostgres(db)) return true;
  const [{ busy }] = await db.raw("pragma wal_checkpoint(truncate)");
  return !busy;
}

/** Inserts any number of rows, within both databases' limits on one statement. */
export async function insertAll(trx, table, rows) {
  for (let from = 0; from < rows.length; from += 400) {
    await trx(table).insert(rows.slice(from, from + 400));
  }
}

/** For `whereIn`: the texts in a JSON array, so that one statement serves a list of any length. */
export const itemsOf = (db, json) =>
  db
    .select("value")
    .fromRaw(isPostgres(db) ? "json_array_elements_text(?)" : "json_each(?)", [
      json,
    ]);

/**
 * For reads that run often: compiles a query once,
 * and returns a function from its named arguments to a promise of its rows.
 * `build` gets `arg(name)` to put where each argument goes.
 */
export function prepareRead(db, build) {
  const { sql, bindings } = build((name) => `:${name}`).toSQL();
  const names = bindings.map((value) => /^:(\w+)$/.exec(value)?.[1]);
  const read = db.client.prepareRead(sql);
  return (args) =>
    read(names.map((name, i) => (name ? args[name] : bindings[i])));
}
