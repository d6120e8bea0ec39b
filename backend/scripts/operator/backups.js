import { existsSync } from "node:fs";
import {
  chmod,
  copyFile,
  mkdir,
  mkdtemp,
  open,
  rename,
  rm,
} from "node:fs/promises";
import path from "node:path";
import Database from "better-sqlite3";
import { sqliteFileIn } from "../../src/lib/database/sqlite.js";
import { isDiskFull } from "../../src/utils/diskFull.js";
import { copyData, hasAccounts, summaryOf } from "./copyData.js";
import { requireInstallation, withDatabase } from "./opening.js";

export const SCRATCH_PREFIX = ".partial-";

async function withScratchDir(parent, work) {
  await mkdir(parent, { recursive: true });
  const dataDir = await mkdtemp(path.join(parent, SCRATCH_PREFIX));
  try {
    return await work(dataDir);
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
}

async function flush(file) {
  const handle = await open(file);
  await handle.sync().finally(() => handle.close());
}

const copyPostgres = (config, dataDir) =>
  withDatabase(config, (db) =>
    withDatabase({ dataDir }, (copy) => copyData(db, copy)),
  );

async function copySqlite(config, dataDir) {
  const [from, to] = [config.dataDir, dataDir].map(sqliteFileIn);
  const db = new Database(from, { readonly: true });
  try {
    db.pragma("schema_version");
  } catch (error) {
    db.close();
    if (!isDiskFull(error)) throw error;
    // There is no room for the index that every reader and writer shares. So
    // nothing has the files open, and they can be copied as they are.
    await copyFile(from, to);
    if (existsSync(`${from}-wal`)) await copyFile(`${from}-wal`, `${to}-wal`);
    return;
  }
  try {
    db.prepare("vacuum into ?").run(to);
  } finally {
    db.close();
  }
}

/** Writes one SQLite file, from either database. The file appears only when whole. */
export async function backUp(file, config) {
  requireInstallation(config);
  if (existsSync(file)) throw new Error(`${file} exists. Name a new file.`);
  return withScratchDir(path.dirname(file), async (dataDir) => {
    const partial = sqliteFileIn(dataDir);
    if (config.databaseUrl) await copyPostgres(config, dataDir);
    else await copySqlite(config, dataDir);
    const summary = await withDatabase({ dataDir }, summaryOf);
    await chmod(partial, 0o600);
    await flush(partial);
    await rename(partial, file);
    await flush(path.dirname(file));
    return `Backed up to ${file} (${summary}).`;
  }).catch((cause) => {
    if (!isDiskFull(cause) && !isDiskFull(cause.cause)) throw cause;
    throw new Error(
      `There is no room for ${file}. Name a file on another disk.`,
      { cause },
    );
  });
}

export function isSoundBackup(file) {
  const db = new Database(file);
  try {
    db.prepare("select count(*) from knex_migrations, rides where false").get();
    return db.pragma("integrity_check", { simple: true }) === "ok";
  } catch {
    return false;
  } finally {
    db.close();
  }
}

export async function restore(file, config, { replace }) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  return withDatabase(config, async (db) => {
    if (!replace && (await hasAccounts(db))) {
      throw new Error(
        `This installation has data (${await summaryOf(db)}). Add --replace to erase it and restore.`,
      );
    }
    // A copy is opened, since opening migrates an older backup.
    await withScratchDir(config.dataDir, async (dataDir) => {
      await copyFile(file, sqliteFileIn(dataDir));
      await chmod(sqliteFileIn(dataDir), 0o600);
      if (!isSoundBackup(sqliteFileIn(dataDir))) {
        throw new Error(
          `${file} is damaged, or is not a backup. Nothing was changed.`,
        );
      }
      await withDatabase({ dataDir }, (backup) => copyData(backup, db));
    });
    return `Restored ${file} (${await summaryOf(db)}).`;
  });
}
