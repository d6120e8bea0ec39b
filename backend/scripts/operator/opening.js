import { existsSync } from "node:fs";
import { openDatabase } from "../../src/lib/database/index.js";
import { sqliteFileIn } from "../../src/lib/database/sqlite.js";
import createLogger from "../../src/lib/logger.js";
import createSockets from "../../src/lib/socket.js";
import { DATA_SERVICES, createServices } from "../../src/services.js";

export async function withDatabase(where, work) {
  const db = await openDatabase(where);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export const hasInstallation = ({ databaseUrl, dataDir }) =>
  Boolean(databaseUrl) || existsSync(sqliteFileIn(dataDir));

/** Opening would make an empty database, and hide that DATA_DIR is wrong. */
export function requireInstallation({ databaseUrl, dataDir }) {
  if (hasInstallation({ databaseUrl, dataDir })) return;
  throw new Error(
    `There is no ride data in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}

/** Runs `work(services)`. Any mail that it causes is left for the server to send. */
export function withServices(config, work) {
  requireInstallation(config);
  return withDatabase(config, async (db) => {
    const sockets = await createSockets({ db, config });
    const clock = { now: Date.now };
    const logger = createLogger(config);
    const routing = { withDirections: async () => null };
    const deps = { db, sockets, config, clock, logger, routing };
    try {
      return await work(createServices(deps, {}, DATA_SERVICES));
    } finally {
      await sockets.close();
    }
  });
}
