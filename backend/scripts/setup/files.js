import { existsSync, readFileSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export const WRITTEN_BY_SETUP =
  "# Written by `ride-organizer setup`, which replaces it each time it runs.";

/** A file's text, or null when there is no such file. */
export const textIn = (file) =>
  existsSync(file) ? readFileSync(file, "utf8") : null;

/** Replaces a file in one step, so that a crash or a full disk leaves the old one whole. */
export async function replaceFile(file, content, mode = 0o644) {
  const partial = `${file}.partial`;
  await mkdir(path.dirname(file), { recursive: true });
  await rm(partial, { force: true });
  await writeFile(partial, content, { mode, flush: true });
  await rename(partial, file);
}
