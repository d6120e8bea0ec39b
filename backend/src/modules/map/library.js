import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { digestOf } from "../../utils/ids.js";

const require = createRequire(import.meta.url);
const manifest = require.resolve("maplibre-gl/package.json");
const ours = require.resolve("./createMap.mjs");

const FILES = {
  ...Object.fromEntries(
    [".mjs", "-shared.mjs", "-worker.mjs", ".css"].map((ending) => [
      `maplibre-gl${ending}`,
      path.join(path.dirname(manifest), "dist", `maplibre-gl${ending}`),
    ]),
  ),
  "createMap.mjs": ours,
};

/** It changes with any of the files, so that a browser may keep them for good. */
export const LIBRARY_VERSION = `${require(manifest).version}-${digestOf(readFileSync(ours)).slice(0, 8)}`;
export const LIBRARY_FILES = Object.keys(FILES);

const packed = new Map();

/** One of the files that draw the map in a browser, gzipped once. */
export function libraryFile(name) {
  if (!packed.has(name)) {
    packed.set(
      name,
      readFile(FILES[name]).then((bytes) =>
        promisify(gzip)(bytes, { level: 9 }),
      ),
    );
  }
  return packed.get(name);
}
