import { createWriteStream } from "node:fs";
import { constants, copyFile, stat } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import ImportError from "./ImportError.js";

const isUrl = (source) => /^https?:\/\//i.test(source);

export const locateSource = (source, workDir) =>
  isUrl(source) ? source : path.resolve(workDir, source);

/** "Isle of Man" for `isle-of-man-latest.osm.pbf`. */
export function regionNameOf(source) {
  const words = path
    .basename(isUrl(source) ? new URL(source).pathname : source)
    .replace(/([-_](latest|\d{6,}))?(\.osm)?(\.pbf)?$/i, "")
    .split(/[-_\s]+/)
    .filter(Boolean);
  const titled = words.map((word, i) =>
    i > 0 && /^(of|and|the|de|la)$/.test(word)
      ? word
      : word[0].toUpperCase() + word.slice(1),
  );
  return titled.join(" ") || "Region";
}

async function download(url, target, progress) {
  try {
    const reply = await fetch(url);
    if (!reply.ok) throw new Error(`the server answered ${reply.status}`);
    const total = Number(reply.headers.get("content-length"));
    let received = 0;
    await pipeline(
      reply.body,
      async function* count(chunks) {
        for await (const chunk of chunks) {
          received += chunk.length;
          if (total) progress(Math.min(1, received / total));
          yield chunk;
        }
      },
      createWriteStream(target),
    );
  } catch (error) {
    throw new ImportError(
      `The download failed: ${(error.cause ?? error).message}.`,
    );
  }
}

/** Changes when a file does. A URL is fetched each time it is asked for. */
export async function fingerprintOf(source) {
  if (isUrl(source) && URL.canParse(source)) return null;
  const found = await stat(source).catch(() => null);
  if (!found) throw new ImportError("There is no such file.");
  if (!found.isFile())
    throw new ImportError("That is a folder, not an .osm.pbf file.");
  return `${path.resolve(source)} ${found.size} ${found.mtimeMs}`;
}

/** The region keeps its source, so that a later release can rebuild it unasked. */
export const fetchSource = (source, target, progress) =>
  isUrl(source)
    ? download(source, target, progress)
    : copyFile(source, target, constants.COPYFILE_FICLONE);
