import { createReadStream } from "node:fs";
import { readFile, readdir, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { crc32 } from "node:zlib";
import { REGION_FILES } from "../../src/region/files.js";

async function checksumOf(file) {
  let sum = 0;
  for await (const chunk of createReadStream(file)) sum = crc32(chunk, sum);
  return sum;
}

/** Records what a finished region is and what its files hold. It is the last thing written. */
export async function writeManifest(dir, info) {
  const files = {};
  for (const name of await readdir(dir, { recursive: true })) {
    const file = path.join(dir, name);
    const found = await stat(file);
    if (!found.isFile()) continue;
    const { size, mtimeMs } = found;
    files[name] = { size, mtimeMs, checksum: await checksumOf(file) };
  }
  await writeFile(
    path.join(dir, REGION_FILES.manifest),
    JSON.stringify({ info, files }),
  );
}

const readJson = (dir, name) =>
  readFile(path.join(dir, REGION_FILES[name]), "utf8")
    .then(JSON.parse)
    .catch((error) => {
      if (/^E(ACCES|PERM)$/.test(error.code)) throw error;
      return null;
    });

/** A region's description, from whichever copy is left, or null. */
export const descriptionOf = async (dir) =>
  (await readJson(dir, "manifest"))?.info ?? readJson(dir, "info");

/**
 * The names of a region's files that are lost or changed. Unless `thorough`, a
 * file with its own size and date is not read.
 */
export async function damagedFilesOf(dir, { thorough }) {
  const { files } = (await readJson(dir, "manifest")) ?? {};
  if (!files) return [REGION_FILES.manifest];
  const damaged = [];
  for (const [name, { size, mtimeMs, checksum }] of Object.entries(files)) {
    const file = path.join(dir, name);
    const found = await stat(file).catch(() => null);
    const isSound =
      found?.size === size &&
      ((!thorough && found.mtimeMs === mtimeMs) ||
        (await checksumOf(file)) === checksum);
    if (!isSound) damaged.push(name);
  }
  return damaged;
}
