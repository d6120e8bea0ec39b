import { randomBytes } from "node:crypto";
import { mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import {
  REGION_FILES,
  currentRegionDir,
  pointerFileOf,
  regionsDirOf,
} from "../../src/region/files.js";
import { isRegionHeld } from "../../src/region/inUse.js";
import { isDiskFull } from "../../src/utils/diskFull.js";
import { lockAlone } from "../../src/utils/fileLock.js";
import buildRegion from "./buildRegion.js";
import ImportError from "./ImportError.js";
import { writeManifest } from "./manifest.js";
import requireMemoryFor from "./memoryNeeded.js";
import planImport from "./planImport.js";
import writeSampleRegion from "./sample/writeSampleRegion.js";
import { fetchSource } from "./source.js";

/** A power cut after the swap must not find the new region half on disk. */
async function flushToDisk(dir) {
  for (const name of ["", ...(await readdir(dir, { recursive: true }))]) {
    const handle = await open(path.join(dir, name));
    await handle.sync().finally(() => handle.close());
  }
}

/** Removes older regions and killed imports, but none that a server still reads. */
async function sweep(dataDir, source) {
  const kept = [
    currentRegionDir(dataDir),
    pointerFileOf(dataDir),
    source,
    source && path.dirname(source),
  ];
  for (const name of await readdir(regionsDirOf(dataDir))) {
    const found = path.join(regionsDirOf(dataDir), name);
    if (kept.includes(found) || isRegionHeld(found)) continue;
    await rm(found, { recursive: true, force: true });
  }
}

async function install(dataDir, { identity, source }, { progress, memoryMb }) {
  await sweep(dataDir, source);
  const id = randomBytes(6).toString("hex");
  const dir = path.join(regionsDirOf(dataDir), id);
  const extract = path.join(dir, REGION_FILES.source);
  await mkdir(dir);
  try {
    if (source) {
      await fetchSource(source, extract, (share) =>
        progress("Downloading", share),
      );
      await requireMemoryFor(extract, memoryMb);
    } else {
      await writeSampleRegion(extract);
    }
    const info = await buildRegion(dir, { ...identity, id }, progress);
    await writeManifest(dir, info);
    await writeFile(path.join(dir, REGION_FILES.inUse), "");
    const pointer = path.join(dir, "pointer");
    await writeFile(pointer, id);
    await flushToDisk(dir);
    await rename(pointer, pointerFileOf(dataDir));
    return info;
  } catch (error) {
    await rm(dir, { recursive: true, force: true });
    throw error;
  }
}

/** Imports into one folder take turns. Gives the function that ends this one's. */
async function takeTurn(dataDir, progress) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await mkdir(regionsDirOf(dataDir), { recursive: true });
  for (;;) {
    const release = lockAlone(path.join(dataDir, "import.lock"));
    if (release) return release;
    progress("Waiting for another import", 0);
    await sleep(200);
  }
}

/**
 * Makes sure that `dataDir` has a region to serve, and returns its description:
 * `source` (a file or URL) if given, else the one it has, else the sample. Work
 * that is up to date is skipped, and a failure leaves the old region in place.
 * `memoryMb` stands in for the memory that the machine has free.
 */
export default async function importRegion(
  dataDir,
  { source, progress = () => {}, memoryMb } = {},
) {
  let endTurn;
  try {
    endTurn = await takeTurn(dataDir, progress);
    const plan = await planImport(dataDir, source);
    return plan.ready ?? (await install(dataDir, plan, { progress, memoryMb }));
  } catch (error) {
    throw isDiskFull(error) ? new ImportError("The disk is full.") : error;
  } finally {
    endTurn?.();
  }
}
