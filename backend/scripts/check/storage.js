import { existsSync, statSync, statfsSync } from "node:fs";
import path from "node:path";
import dayjs from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime.js";
import { PbfReader } from "pbf";
import { DAY, HOUR } from "#rules";
import { sqliteFileIn } from "../../src/lib/database/sqlite.js";
import { REGION_FILES, currentRegionDir } from "../../src/region/files.js";
import { isSoundBackup } from "../operator/backups.js";
import { nightlyBackupsIn } from "../operator/nightlyBackups.js";
import { readBlocks } from "../region/osm/blocks.js";
import planImport from "../region/planImport.js";

dayjs.extend(relativeTime);

const OLD_REGION_MS = 365 * DAY;
// A day, and enough over for the night on which the clocks go back.
const OLD_BACKUP_MS = 26 * HOUR;
const SPARE_BYTES = 500e6;
// `osmosis_replication_timestamp`, in an extract's header.
const MAP_TIME_FIELD = 32;

const IMPORT_ONE = "ride-organizer setup --region FILE_OR_URL";
const BACK_UP_NOW =
  "Make one with: ride-organizer nightly-backup. See why the timer did not with: journalctl -u ride-organizer-backup";

const ageOf = (time) => dayjs(time).fromNow(true);
const gigabytes = (bytes) => `${(bytes / 1e9).toFixed(1)} GB`;

/** When an extract was cut from OpenStreetMap, if it says. */
async function mapTimeOf(extract) {
  if (!existsSync(extract)) return null;
  const blocks = readBlocks(extract);
  const header = new PbfReader((await blocks.next()).value.bytes);
  await blocks.return();
  for (let field; (field = header.nextField());) {
    if (field === MAP_TIME_FIELD) return header.readVarint() * 1000;
  }
  return null;
}

export async function checkRegion({ dataDir }) {
  const { ready, why } = await planImport(dataDir);
  if (!ready) throw new Error(`${why} Restart the server, which builds it.`);
  if (ready.sample)
    return { warn: `It is the made-up sample. For real roads: ${IMPORT_ONE}` };
  const at = (name) => path.join(currentRegionDir(dataDir), REGION_FILES[name]);
  const mapTime = await mapTimeOf(at("source"));
  const builtTime = statSync(at("manifest")).mtimeMs;
  const map = mapTime ? `a map ${ageOf(mapTime)} old` : "a map with no date";
  const words = `${ready.name}, built ${ageOf(builtTime)} ago from ${map}.`;
  return Date.now() - (mapTime || builtTime) > OLD_REGION_MS
    ? { warn: `${words} Import a newer one: ${IMPORT_ONE}` }
    : { ok: words };
}

export async function checkBackup({ backupDir }) {
  if (!backupDir) {
    return {
      warn: "None is made nightly. Run ride-organizer setup, or set BACKUP_DIR and schedule nightly-backup.",
    };
  }
  const last = nightlyBackupsIn(backupDir).at(-1);
  if (!last) throw new Error(`There is none in ${backupDir}. ${BACK_UP_NOW}`);
  const { mtimeMs } = statSync(last);
  const words = `The last is ${ageOf(mtimeMs)} old`;
  if (!isSoundBackup(last))
    throw new Error(`${words}, but ${last} is damaged. ${BACK_UP_NOW}`);
  if (Date.now() - mtimeMs > OLD_BACKUP_MS)
    throw new Error(`${words}. ${BACK_UP_NOW}`);
  return { ok: `${words}, and opens.` };
}

function freeBytesAt(dir) {
  if (!existsSync(dir)) return freeBytesAt(path.dirname(dir));
  const { bavail, bsize } = statfsSync(dir);
  return bavail * bsize;
}

export async function checkDisk({ dataDir, backupDir }) {
  const [fullest] = [dataDir, backupDir ?? dataDir].sort(
    (a, b) => freeBytesAt(a) - freeBytesAt(b),
  );
  const free = freeBytesAt(fullest);
  const database = statSync(sqliteFileIn(dataDir), { throwIfNoEntry: false });
  // The next backup is about as large as the database.
  const needed = SPARE_BYTES + (database?.size ?? 0);
  const words = `${gigabytes(free)} is free for ${fullest}.`;
  if (free >= needed) return { ok: words };
  throw new Error(`${words} Make room, so that ${gigabytes(needed)} is free.`);
}
