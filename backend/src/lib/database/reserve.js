import { randomBytes } from "node:crypto";
import { appendFile, stat, statfs, truncate } from "node:fs/promises";
import path from "node:path";

// SQLite needs 32 KB of new files before it can even read. So the server keeps
// some disk in hand, and gives back enough for one start at a time.
const RESERVE_BYTES = 2 ** 20;
const BYTES_A_START = 2 ** 16;

const fileIn = (dataDir) => path.join(dataDir, "reserved-space");

const sizeIn = async (dataDir) =>
  (await stat(fileIn(dataDir)).catch(() => null))?.size ?? 0;

/** Tops the reserve up, if the disk can spare that. */
export async function keepReserve(dataDir) {
  const lacking = RESERVE_BYTES - (await sizeIn(dataDir));
  const { bavail, bsize } = await statfs(dataDir);
  if (lacking <= 0 || bavail * bsize < 2 * RESERVE_BYTES) return;
  // Random, since some file systems store zeros in no space.
  await appendFile(fileIn(dataDir), randomBytes(lacking));
}

/** Frees a little of the reserve. Gives false when none is left. */
export async function spendReserve(dataDir) {
  const size = await sizeIn(dataDir);
  if (size > 0)
    await truncate(fileIn(dataDir), Math.max(0, size - BYTES_A_START));
  return size > 0;
}
