import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

const require = createRequire(import.meta.url);
const manifest = require.resolve("maplibre-gl/package.json");

export const LIBRARY_VERSION = require(manifest).version;
export const LIBRARY_FILES = [
  "maplibre-gl.mjs",
  "maplibre-gl-shared.mjs",
  "maplibre-gl-worker.mjs",
  "maplibre-gl.css",
];

const packed = new Map();

/** One of MapLibre's files, gzipped once. */
export function libraryFile(name) {
  if (!packed.has(name)) {
    const file = path.join(path.dirname(manifest), "dist", name);
    packed.set(
      name,
      readFile(file).then((bytes) => promisify(gzip)(bytes, { level: 9 })),
    );
  }
  return packed.get(name);
}
