import { insertAll, isPostgres } from "../../src/lib/database/index.js";
import { TABLES } from "../../src/migrations/index.js";

const BATCH = 2000;

async function copyTable(from, to, table) {
  for (let after = ""; ;) {
    const rows = await from(table)
      .where("id", ">", after)
      .orderBy("id")
      .limit(BATCH);
    await insertAll(to, table, rows);
    if (rows.length < BATCH) return;
    after = rows.at(-1).id;
  }
}

async function empty(trx) {
  if (isPostgres(trx)) {
    await trx.raw(`truncate ${TABLES.map(() => "??").join(", ")}`, TABLES);
    return;
  }
  for (const table of TABLES.toReversed()) await trx(table).delete();
}

/** Replaces all of `target`'s data with one moment of `source`'s, or changes nothing. */
export function copyData(source, target) {
  const snapshot = isPostgres(source)
    ? { isolationLevel: "repeatable read" }
    : {};
  return source.transaction(
    (from) =>
      target.transaction(async (to) => {
        await empty(to);
        for (const table of TABLES) await copyTable(from, to, table);
      }),
    snapshot,
  );
}

const accountsIn = (db) =>
  db("users").whereNotNull("email").orWhereNotNull("appleSubject");

export const hasAccounts = async (db) =>
  Boolean(await accountsIn(db).first("id"));

/** "accounts: 12, rides: 3" */
export async function summaryOf(db) {
  const countOf = async (query) => (await query.count({ n: "*" }))[0].n;
  return `accounts: ${await countOf(accountsIn(db))}, rides: ${await countOf(db("rides"))}`;
}
