import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** Rises when the importer's output changes; an older region is imported again. */
export const REGION_FORMAT = 3;

export const GRAPHS = ["direct", "twisty"];

export const REGION_FILES = {
  info: "region.json",
  manifest: "manifest.json",
  inUse: "in-use.lock",
  source: "source.osm.pbf",
  roads: "roads.sqlite",
  places: "places.sqlite",
  map: "map.sqlite",
};

export const regionsDirOf = (dataDir) => path.join(dataDir, "regions");

/** The file that names the folder being served. Replacing it is the swap. */
export const pointerFileOf = (dataDir) =>
  path.join(regionsDirOf(dataDir), "current");

export function currentRegionDir(dataDir) {
  const pointer = pointerFileOf(dataDir);
  return existsSync(pointer)
    ? path.join(regionsDirOf(dataDir), readFileSync(pointer, "utf8").trim())
    : null;
}

export const readRegionJson = (dir, name) =>
  JSON.parse(readFileSync(path.join(dir, REGION_FILES[name]), "utf8"));
