import { truncateSync } from "node:fs";
import Database from "better-sqlite3";

// Node can't lock a file, and SQLite can. The system frees such a lock when its
// process ends, however it ends, and taking one writes nothing to the disk.
function lock(file, statement) {
  const db = new Database(file, { timeout: 0 });
  try {
    db.exec(`PRAGMA journal_mode = MEMORY; ${statement}`);
    return () => db.close();
  } catch (error) {
    db.close();
    if (error.code === "SQLITE_BUSY") return null;
    if (error.code !== "SQLITE_NOTADB") throw error;
    truncateSync(file);
    return lock(file, statement);
  }
}

/** Locks an empty file along with any other sharers. Gives the function that frees it, or null when it is taken. */
export const lockShared = (file) =>
  lock(file, "BEGIN; SELECT * FROM sqlite_master");

/** The same, but only when nobody else has it. */
export const lockAlone = (file) => lock(file, "BEGIN EXCLUSIVE");
