import Database from "better-sqlite3";
import { sqliteFileIn } from "../../src/lib/database/sqlite.js";
import { copyData, hasAccounts, summaryOf } from "./copyData.js";
import { requireInstallation, withDatabase } from "./opening.js";

// What a running server took after the copy would be left behind.
function requireStopped(dataDir) {
  const db = new Database(sqliteFileIn(dataDir), { timeout: 0 });
  try {
    db.pragma("locking_mode = EXCLUSIVE");
    db.exec("BEGIN EXCLUSIVE; COMMIT");
  } catch (cause) {
    if (cause.code !== "SQLITE_BUSY") throw cause;
    throw new Error("The server is using the SQLite file. Stop it first.", {
      cause,
    });
  } finally {
    db.close();
  }
}

export default async function moveToPostgres({ dataDir, databaseUrl }) {
  if (!databaseUrl) {
    throw new Error(
      "Set DATABASE_URL to the PostgreSQL database to move into.",
    );
  }
  requireInstallation({ dataDir });
  requireStopped(dataDir);
  return withDatabase({ databaseUrl }, async (postgres) => {
    if (await hasAccounts(postgres)) {
      throw new Error("That database already has accounts. Use an empty one.");
    }
    await withDatabase({ dataDir }, (sqlite) => copyData(sqlite, postgres));
    return `Moved to PostgreSQL (${await summaryOf(postgres)}). Start the server with DATABASE_URL set. ${sqliteFileIn(dataDir)} is no longer used.`;
  });
}
