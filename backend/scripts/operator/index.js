import path from "node:path";
import { NIGHTLY_BACKUPS_KEPT } from "../../src/config/limits.js";
import listAffectedRides from "../listAffectedRides.js";
import prepareRegion from "../prepareRegion.js";
import keepingOwner from "./keepingOwner.js";

// Loaded when used, since the server and an import have no need of them.
const lazily =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);
const backUp = lazily("./backups.js", "backUp");
const backUpNightly = lazily("./nightlyBackups.js", "backUpNightly");
const restore = lazily("./backups.js", "restore");
const block = lazily("./moderation.js", "block");
const unblock = lazily("./moderation.js", "unblock");
const takeDown = lazily("./moderation.js", "takeDown");
const moveToPostgres = lazily("./moveToPostgres.js", "default");

/** Checks the arguments against `usage`, then prints what `act` returns. */
function command(usage, summary, act) {
  const isFlag = (word) => /^\[?--/.test(word);
  const wanted = usage
    .split(" ")
    .slice(1)
    .filter((word) => !isFlag(word));
  async function run(args, config) {
    const flags = args.filter(isFlag);
    const words = args.filter((arg) => !isFlag(arg));
    const flagsKnown = flags.every((flag) => usage.includes(`[${flag}]`));
    if (words.length !== wanted.length || !flagsKnown) {
      throw new Error(`Usage: ${usage}`);
    }
    console.log(
      await keepingOwner(config, () => act({ word: words[0], flags, config })),
    );
  }
  return { usage, summary, run };
}

export const COMMANDS = {
  "import-region": command(
    "import-region FILE_OR_URL",
    "Import an .osm.pbf extract, which the server uses from its next start",
    async ({ word, config }) => {
      const region = await prepareRegion(config, word);
      if (region.isNew) await listAffectedRides(config);
      return `${region.name} is imported. Restart the server to serve it.`;
    },
  ),
  backup: command(
    "backup FILE",
    "Copy all ride data into one file, while serving",
    ({ word, config }) => backUp(path.resolve(config.workDir, word), config),
  ),
  "nightly-backup": command(
    "nightly-backup",
    `Back up into BACKUP_DIR, and keep the last ${NIGHTLY_BACKUPS_KEPT} there`,
    ({ config }) => backUpNightly(config),
  ),
  restore: command(
    "restore FILE [--replace]",
    "Load a backup; --replace erases the present data",
    ({ word, flags, config }) =>
      restore(path.resolve(config.workDir, word), config, {
        replace: flags.includes("--replace"),
      }),
  ),
  "move-to-postgres": command(
    "move-to-postgres",
    "Copy the SQLite data into the database at DATABASE_URL",
    ({ config }) => moveToPostgres(config),
  ),
  "take-down": command(
    "take-down LINK",
    "Erase a ride, and tell its riders that it is off",
    ({ word, config }) => takeDown(word, config),
  ),
  block: command(
    "block EMAIL_OR_LINK",
    "Sign an account, or a ride's organizer, out and refuse its sign-ins",
    ({ word, config }) => block(word, config),
  ),
  unblock: command(
    "unblock EMAIL_OR_LINK",
    "Let a blocked account sign in again",
    ({ word, config }) => unblock(word, config),
  ),
};
