import KnexClient from "knex/lib/dialects/postgres/index.js";
import pg from "pg";
import { markingFaults, rethrowAsFault } from "./faults.js";

// Times and counts are 64-bit columns whose values all fit a number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

class PostgresClient extends markingFaults(KnexClient) {
  preparedCount = 0;

  /** Runs a query in pg's own form on one of the pool's connections. */
  async runNative(...query) {
    const connection = await this.acquireConnection();
    try {
      return await connection.query(...query).catch(rethrowAsFault);
    } finally {
      this.releaseConnection(connection);
    }
  }

  prepareRead(sql) {
    const name = `read${this.preparedCount++}`;
    const text = this.positionBindings(sql);
    return async (values) =>
      (await this.runNative({ name, text, values })).rows;
  }
}

export const postgresConnection = (connectionString) => ({
  connectionString,
  types,
  keepAlive: true,
  connectionTimeoutMillis: 5000,
  query_timeout: 30_000,
  // A server that vanishes mid-write must not keep a ride locked.
  idle_in_transaction_session_timeout: 60_000,
});

export const postgresSettings = (url) => ({
  client: PostgresClient,
  connection: postgresConnection(url),
  pool: { min: 0, max: 10, propagateCreateError: true },
});
