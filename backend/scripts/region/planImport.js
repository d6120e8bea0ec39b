import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import {
  REGION_FILES,
  REGION_FORMAT,
  currentRegionDir,
  regionsDirOf,
} from "../../src/region/files.js";
import ImportError from "./ImportError.js";
import { damagedFilesOf, descriptionOf } from "./manifest.js";
import { fingerprintOf, regionNameOf } from "./source.js";

const SAMPLE = { name: "Sample region", sample: true };

/** With the pointer lost, the region that was finished last. */
function newestRegionDir(dataDir) {
  const regionsDir = regionsDirOf(dataDir);
  const timeOf = (dir) =>
    statSync(path.join(dir, REGION_FILES.manifest), { throwIfNoEntry: false })
      ?.mtimeMs;
  return (existsSync(regionsDir) ? readdirSync(regionsDir) : [])
    .map((name) => path.join(regionsDir, name))
    .filter((dir) => statSync(dir).isDirectory() && timeOf(dir))
    .sort((a, b) => timeOf(b) - timeOf(a))[0];
}

/** The stored region: `why` it can't be served as it is, if so, and the `extract` that it kept. */
async function inspect(dataDir, thorough) {
  const pointed = currentRegionDir(dataDir);
  const dir = pointed ?? newestRegionDir(dataDir);
  if (!dir) return { info: SAMPLE, why: "There is no region yet." };
  const info = await descriptionOf(dir);
  const damaged = await damagedFilesOf(dir, { thorough });
  const extract = path.join(dir, REGION_FILES.source);
  const stored = {
    info,
    extract:
      existsSync(extract) && !damaged.includes(REGION_FILES.source)
        ? extract
        : null,
  };
  if (info && info.format !== REGION_FORMAT) {
    return { ...stored, why: "The region was built by another release." };
  }
  // The extract is read only to rebuild.
  if (pointed && damaged.every((name) => name === REGION_FILES.source))
    return stored;
  return { ...stored, why: `The region in ${dir} is lost or damaged.` };
}

/**
 * What `dataDir` needs in order to serve `source`, or else the region that it
 * has, or else the sample. That is `{ready}` with the region's description when
 * it needs nothing, and otherwise the `identity` to build, the `source` to build
 * it from (none for the sample), and `why` if nobody asked for it.
 */
export default async function planImport(dataDir, source) {
  const { info, extract, why } = await inspect(dataDir, Boolean(source));
  if (source) {
    const fingerprint = await fingerprintOf(source);
    const isSame = fingerprint && fingerprint === info?.fingerprint;
    if (isSame && extract && !why) return { ready: info };
    return {
      identity: { name: regionNameOf(source), sample: false, fingerprint },
      source,
    };
  }
  if (!why) return { ready: info };
  if (info?.sample) return { identity: SAMPLE, why };
  if (info && extract) {
    const { name, sample, fingerprint } = info;
    return { identity: { name, sample, fingerprint }, source: extract, why };
  }
  throw new ImportError(
    `${why} It has no extract to be rebuilt from, so start with --region FILE_OR_URL. For the sample region, remove ${regionsDirOf(dataDir)}. The rides are safe.`,
  );
}
