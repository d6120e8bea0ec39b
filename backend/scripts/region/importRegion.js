import { randomBytes } from "node:crypto";
import { mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import {
  REGION_FILES,
  REGION_FORMAT,
  currentRegionDir,
  pointerFileOf,
  readRegionJson,
  regionsDirOf,
} from "../../src/region/files.js";
import buildRegion from "./buildRegion.js";
import ImportError from "./ImportError.js";
import writeSampleRegion from "./sample/writeSampleRegion.js";
import { fetchSource, fingerprintOf, regionNameOf } from "./source.js";

/** A power cut after the swap must not find the new region half on disk. */
async function flushToDisk(dir) {
  for (const name of ["", ...(await readdir(dir, { recursive: true }))]) {
    const handle = await open(path.join(dir, name));
    await handle.sync().finally(() => handle.close());
  }
}

async function install(dataDir, identity, placeSource, progress) {
  const regionsDir = regionsDirOf(dataDir);
  const previous = currentRegionDir(dataDir);
  const id = randomBytes(6).toString("hex");
  const dir = path.join(regionsDir, id);
  await mkdir(dir, { recursive: true });
  // The region being served stays until the import after this one, since a
  // running server still reads it. Older ones and killed imports go now.
  for (const name of await readdir(regionsDir)) {
    const found = path.join(regionsDir, name);
    if (![dir, previous, pointerFileOf(dataDir)].includes(found)) {
      await rm(found, { recursive: true, force: true });
    }
  }
  try {
    await placeSource(path.join(dir, REGION_FILES.source));
    const info = await buildRegion(dir, { ...identity, id }, progress);
    const pointer = path.join(dir, "pointer");
    await writeFile(pointer, id);
    await flushToDisk(dir);
    await rename(pointer, pointerFileOf(dataDir));
    return info;
  } catch (error) {
    await rm(dir, { recursive: true, force: true });
    if (!/^(ENOSPC|SQLITE_FULL)$/.test(error.code)) throw error;
    throw new ImportError("The disk is full.");
  }
}

/**
 * Makes sure that `dataDir` has a region to serve, and returns its description:
 * `source` (a file or URL) if given, else the one it has, else the sample. Work
 * that is up to date is skipped, and a failure leaves the old region in place.
 */
export default async function importRegion(
  dataDir,
  { source, progress = () => {} } = {},
) {
  const currentDir = currentRegionDir(dataDir);
  const current = currentDir && readRegionJson(currentDir, "info");
  const from = (file) => (target) =>
    fetchSource(file, target, (share) => progress("Downloading", share));

  const fingerprint = source && (await fingerprintOf(source));
  if (source && (!fingerprint || fingerprint !== current?.fingerprint)) {
    const identity = { name: regionNameOf(source), sample: false, fingerprint };
    return install(dataDir, identity, from(source), progress);
  }
  if (!current) {
    const identity = { name: "Sample region", sample: true };
    return install(dataDir, identity, writeSampleRegion, progress);
  }
  if (current.format === REGION_FORMAT) return current;
  const { format, ...identity } = current;
  return install(
    dataDir,
    identity,
    from(path.join(currentDir, REGION_FILES.source)),
    progress,
  );
}
