import { existsSync } from "node:fs";
import path from "node:path";
import { lockAlone, lockShared } from "../utils/fileLock.js";
import { REGION_FILES } from "./files.js";

const lockFileOf = (dir) => path.join(dir, REGION_FILES.inUse);

/** Keeps imports from removing a region's folder, until the function that it gives is called. */
export const holdRegion = (dir) => lockShared(lockFileOf(dir)) ?? (() => {});

/** Whether a running server holds this folder. */
export function isRegionHeld(dir) {
  if (!existsSync(lockFileOf(dir))) return false;
  const release = lockAlone(lockFileOf(dir));
  release?.();
  return !release;
}
