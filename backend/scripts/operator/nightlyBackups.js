import { existsSync, readdirSync, statSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { HOUR } from "#rules";
import { NIGHTLY_BACKUPS_KEPT } from "../../src/config/limits.js";
import { SCRATCH_PREFIX, backUp } from "./backups.js";

const NIGHTLY_NAME = /^nightly-[\d-]+T[\d.]+Z\.sqlite$/;
const ABANDONED_AFTER_MS = 12 * HOUR;

const filesIn = (dir, isWanted) =>
  (existsSync(dir) ? readdirSync(dir) : [])
    .filter(isWanted)
    .sort()
    .map((name) => path.join(dir, name));

/** Oldest first. Other files in the folder are the operator's own. */
export const nightlyBackupsIn = (dir) =>
  filesIn(dir, (name) => NIGHTLY_NAME.test(name));

/** What killed backups left behind, which holds riders' data too. */
const abandonedIn = (dir) =>
  filesIn(dir, (name) => name.startsWith(SCRATCH_PREFIX)).filter(
    (found) => statSync(found).mtimeMs < Date.now() - ABANDONED_AFTER_MS,
  );

/** Older backups go only once the new one is whole. */
export async function backUpNightly(config) {
  const { backupDir } = config;
  if (!backupDir) throw new Error("Set BACKUP_DIR to the backups' folder.");
  const time = new Date().toISOString().replaceAll(":", "");
  const older = nightlyBackupsIn(backupDir);
  const summary = await backUp(
    path.join(backupDir, `nightly-${time}.sqlite`),
    config,
  );
  const surplus = older.slice(0, 1 - NIGHTLY_BACKUPS_KEPT);
  for (const found of [...surplus, ...abandonedIn(backupDir)])
    await rm(found, { recursive: true, force: true });
  return summary;
}
