import path from "node:path";
import Database from "better-sqlite3";
import {
  GRAPHS,
  REGION_FILES,
  currentRegionDir,
  readRegionJson,
} from "./files.js";
import { openNetwork } from "./network.js";
import { readRoadTable } from "./roadTable.js";
import { openGraph } from "./valhalla.js";

/** Opens an imported region's folder, read-only. */
export async function openRegion(dir) {
  const [placesDb, mapDb, roadsDb] = ["places", "map", "roads"].map(
    (name) =>
      new Database(path.join(dir, REGION_FILES[name]), { readonly: true }),
  );
  for (const db of [placesDb, roadsDb]) db.pragma(`mmap_size = ${2 ** 30}`);
  mapDb.pragma("cache_size = -2000");
  const network = openNetwork(dir);
  return {
    dir,
    info: readRegionJson(dir, "info"),
    graphs: Object.fromEntries(
      GRAPHS.map((name) => [name, openGraph(path.join(dir, name))]),
    ),
    roads: { ...readRoadTable(roadsDb), otherSidesOf: network.otherSidesOf },
    network,
    placesDb,
    mapDb,
    close() {
      placesDb.close();
      mapDb.close();
      roadsDb.close();
      network.close();
    },
  };
}

export async function openCurrentRegion(dataDir) {
  const dir = currentRegionDir(dataDir);
  if (!dir) throw new Error(`No region has been imported into ${dataDir}.`);
  return openRegion(dir);
}
