import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT, hashFiles } from "../../../scripts/hashFiles.js";
import importRegion from "../../scripts/region/importRegion.js";
import { currentRegionDir } from "../../src/region/files.js";
import { digestOf } from "../../src/utils/ids.js";
import { sharedFile } from "./needs.js";

export { SAMPLE_PLACES } from "../../scripts/region/sample/geography.js";

const CACHE = path.join(
  ROOT,
  "node_modules/.cache/test-regions",
  // All that lint lets the importer reach, and the libraries that it runs on.
  hashFiles([
    "backend/scripts/region",
    "backend/src/region",
    "backend/src/utils",
    "backend/src/lib/timeZones.js",
    "rules",
    "package-lock.json",
  ]),
);

export const EXTRACTS = [
  "isle-of-man",
  "faroe-islands",
  "andorra",
  "anhui",
  "harrisburg",
  "rutland",
];

export const sourceOf = (name) =>
  sharedFile(
    name.startsWith("cases")
      ? `${name}/roads.osm.pbf`
      : `data/osm/${name}.osm.pbf`,
  );

/** The folder of "sample", an extract or a folder of cases, imported once for each version of it and the importer. */
export async function testRegionDir(name) {
  const source = name === "sample" ? undefined : sourceOf(name);
  const version = source ? digestOf(readFileSync(source)).slice(0, 8) : "";
  const dataDir = path.join(CACHE, `${path.basename(name)}.${version}`);
  // Imports into one folder take turns, so a second test file waits and finds it done.
  if (!currentRegionDir(dataDir)) await importRegion(dataDir, { source });
  return currentRegionDir(dataDir);
}
