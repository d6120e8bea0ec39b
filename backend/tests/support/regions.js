import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from "node:fs";
import path from "node:path";
import { ROOT, hashFiles } from "../../../scripts/hashFiles.js";
import importRegion from "../../scripts/region/importRegion.js";
import { currentRegionDir } from "../../src/lib/regionFiles.js";
import { sharedFile } from "./needs.js";

export { SAMPLE_PLACES } from "../../scripts/region/sample/geography.js";

const CACHE = path.join(
  ROOT,
  "node_modules/.cache/test-regions",
  hashFiles([
    "backend/scripts/region",
    "backend/src/modules/places",
    "backend/src/modules/map/layers.js",
    "backend/src/modules/routing/ridingTime.js",
    "backend/src/lib/valhallaConfig.js",
  ]),
);

export const EXTRACTS = [
  "isle-of-man",
  "faroe-islands",
  "andorra",
  "anhui",
  "harrisburg",
];

export const sourceOf = (name) =>
  sharedFile(
    name === "cases" ? "cases/roads.osm.pbf" : `data/osm/${name}.osm.pbf`,
  );

/** The folder of "sample", "cases" or an extract, imported once for each version of the importer. */
export async function testRegionDir(name) {
  const dataDir = path.join(CACHE, name);
  if (!existsSync(dataDir)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(`${dataDir}-`);
    await importRegion(draft, {
      source: name === "sample" ? undefined : sourceOf(name),
    });
    try {
      renameSync(draft, dataDir);
    } catch {
      rmSync(draft, { recursive: true }); // Another test file got there first.
    }
  }
  return currentRegionDir(dataDir);
}
