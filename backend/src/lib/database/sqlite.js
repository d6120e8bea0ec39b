import { appendFileSync, existsSync, mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import KnexClient from "knex/lib/dialects/better-sqlite3/index.js";
import KnexTransaction from "knex/lib/dialects/sqlite3/execution/sqlite-transaction.js";
import { LRUCache } from "lru-cache";
import { markingFaults, rethrowAsFault } from "./faults.js";

export const sqliteFileIn = (dataDir) => path.join(dataDir, "rides.sqlite");

// In kilobytes for each connection. The system's own cache holds the rest.
const CACHE_SIZE = "cache_size = -4000";

const PRAGMAS = [
  CACHE_SIZE,
  "journal_mode = WAL",
  // A commit reaches the disk before it is acknowledged.
  "synchronous = FULL",
  // A deleted account's address is overwritten, not just unlinked.
  "secure_delete = ON",
  `journal_size_limit = ${2 ** 25}`,
];

// An operator command may write while the server does. A transaction that
// starts as a reader would then fail, where one that starts as a writer waits.
class WriteTransaction extends KnexTransaction {
  begin(connection) {
    return this.query(connection, "BEGIN IMMEDIATE;");
  }
}

/** knex compiles a statement anew for each query, which costs as much as running it. */
function keepingStatements(connection) {
  const prepare = connection.prepare.bind(connection);
  const kept = new LRUCache({
    max: 100,
    maxSize: 100_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepare(sql),
  });
  return Object.assign(connection, { prepare: (sql) => kept.memo(sql) });
}

class SqliteClient extends markingFaults(KnexClient) {
  async acquireRawConnection() {
    const connection = new Database(this.connectionSettings.filename);
    try {
      for (const pragma of PRAGMAS) connection.pragma(pragma);
    } catch (error) {
      connection.close();
      throw error;
    }
    return keepingStatements(connection);
  }

  transaction(...args) {
    return new WriteTransaction(this, ...args);
  }

  // Its own connection, so it never waits behind a write or sees half of one.
  prepareRead(sql) {
    if (!this.reader) {
      const { filename } = this.connectionSettings;
      this.reader = new Database(filename, { readonly: true });
      this.reader.pragma(CACHE_SIZE);
    }
    const statement = this.reader.prepare(sql);
    return async (bindings) => {
      try {
        return statement.all(bindings);
      } catch (error) {
        return rethrowAsFault(error);
      }
    };
  }

  destroy(callback) {
    this.reader?.close();
    return super.destroy(callback);
  }
}

export function sqliteSettings(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const filename = sqliteFileIn(dataDir);
  // It holds riders' addresses, and SQLite would make it readable by anyone.
  if (!existsSync(filename)) appendFileSync(filename, "", { mode: 0o600 });
  return {
    client: SqliteClient,
    connection: { filename },
    useNullAsDefault: true,
  };
}
