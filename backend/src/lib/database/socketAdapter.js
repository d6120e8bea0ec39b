import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { postgresConnection } from "./postgres.js";

/**
 * Carries socket.io's events between servers. The adapter expects a pg pool, but
 * it neither handles its listening connection's errors nor returns a dead one,
 * so that connection is made here, outside any pool.
 */
export default function createSocketAdapter(db, databaseUrl) {
  let listener;
  let closed = false;
  const pool = {
    query: (...query) => db.client.runNative(...query),
    async connect() {
      const client = new pg.Client(postgresConnection(databaseUrl));
      client.on("error", () => {});
      client.release = () => client.end();
      const failure = await client.connect().then(
        () => null,
        (error) => error,
      );
      if (closed) {
        await client.end();
        // The adapter would try again after any outcome, so it gets none.
        return new Promise(() => {});
      }
      if (failure) throw failure;
      listener = client;
      return client;
    },
  };
  return {
    adapter: createAdapter(pool),
    async close() {
      closed = true;
      await listener?.removeAllListeners("end").end();
    },
  };
}
