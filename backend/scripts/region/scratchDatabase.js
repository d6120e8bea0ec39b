import Database from "better-sqlite3";

/** A database being built. A failed import is thrown away, so it needs no journal. */
export default function openScratchDatabase(file, schema) {
  const db = new Database(file);
  db.unsafeMode();
  db.pragma("journal_mode = OFF");
  db.pragma("synchronous = OFF");
  db.pragma("cache_size = -64000");
  db.exec(`${schema}; BEGIN`);
  return db;
}
