import { open, readFile, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { tileArchiveOf } from "../../../src/region/valhallaConfig.js";

const BLOCK_BYTES = 512;

const octal = (number, digits) => number.toString(8).padStart(digits, "0");

function tarHeaderOf(name, size) {
  const header = Buffer.alloc(BLOCK_BYTES);
  header.write(name, 0);
  header.write(octal(0o644, 7), 100);
  header.write(octal(size, 11), 124);
  header.write(" ".repeat(8), 148);
  header.write("0", 156);
  header.write("ustar\u000000", 257);
  const checksum = header.reduce((sum, byte) => sum + byte);
  header.write(`${octal(checksum, 6)}\0`, 148);
  return header;
}

/**
 * Replaces a graph's tiles with one tar file. The engine maps that into memory,
 * where it would read loose tiles into a cache for each thread of each process.
 */
export default async function packTiles(tileDir) {
  const loose = await readdir(tileDir);
  const names = (await readdir(tileDir, { recursive: true }))
    .filter((name) => name.endsWith(".gph"))
    .sort();
  const archive = await open(tileArchiveOf(tileDir), "w");
  try {
    for (const name of names) {
      const tile = await readFile(path.join(tileDir, name));
      const padding = Buffer.alloc(-tile.length & (BLOCK_BYTES - 1));
      await archive.writeFile([tarHeaderOf(name, tile.length), tile, padding]);
    }
    await archive.writeFile(Buffer.alloc(2 * BLOCK_BYTES));
  } finally {
    await archive.close();
  }
  for (const name of loose)
    await rm(path.join(tileDir, name), { recursive: true });
}
