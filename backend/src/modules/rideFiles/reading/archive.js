import path from "node:path/posix";
import { unescape } from "node:querystring";
import { Unzip, UnzipInflate, unzipSync } from "fflate";
import { LIMITS, MESSAGES } from "#rules";
import HttpError from "../../../utils/HttpError.js";
import badFile, { notARideFile, overLimit } from "./badFile.js";

/** Small enough that what one chunk swells to is no harm. */
const CHUNK_BYTES = 4096;
const MOST_ENTRIES = 10_000;
const MOST_READ = 50;
const RIDE_FILE = /^(?!__MACOSX\/).*\.(kml|gpx|tcx|itn)$/i;

export const isZip = (bytes) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;

const damaged = () =>
  badFile("gpxDamaged", "This KMZ file is damaged or cut off");

function orDamaged(unzip) {
  try {
    unzip();
  } catch (error) {
    throw error instanceof HttpError ? error : damaged();
  }
}

function namesIn(bytes) {
  const names = [];
  function filter({ name }) {
    if (names.push(name) > MOST_ENTRIES)
      throw overLimit(MOST_ENTRIES, "files inside it");
    return false;
  }
  orDamaged(() => unzipSync(bytes, { filter }));
  return names;
}

/** One file of a zip. It is measured as it swells, since a zip's own sizes may lie. */
function extract(bytes, name, mostBytes) {
  const chunks = [];
  let [size, isWhole] = [0, false];
  const unzip = new Unzip((file) => {
    if (isWhole || file.name !== name) return;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      if (size > mostBytes)
        throw badFile(
          "tooLarge",
          `${MESSAGES.gpxTooLarge}, once it is unzipped`,
          413,
        );
      chunks.push(chunk);
      isWhole = isLast;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  orDamaged(() => {
    for (let at = 0; at < bytes.length && !isWhole; at += CHUNK_BYTES) {
      const end = at + CHUNK_BYTES;
      unzip.push(bytes.subarray(at, end), end >= bytes.length);
    }
  });
  if (!isWhole) throw damaged();
  return Buffer.concat(chunks);
}

/** A link made on Windows may differ from its file in case and slashes. */
const keyOf = (name) =>
  path.join("/", name.replaceAll("\\", "/")).normalize().toLowerCase();

/**
 * The ride files in a zip. `main` names the one to start from, and all that
 * `read` gives counts toward one limit of size.
 */
export default function openArchive(bytes) {
  const names = namesIn(bytes).filter((name) => RIDE_FILE.test(name));
  if (names.length === 0) throw notARideFile();
  const byKey = new Map(names.map((name) => [keyOf(name), name]));
  let [readCount, bytesLeft] = [0, LIMITS.gpxBytes];
  return {
    main:
      byKey.get("/doc.kml") ??
      names.find((name) => !name.includes("/")) ??
      names[0],

    /** The name of the file that a link in the file `from` leads to, if it is in here. */
    resolve: (link, from) =>
      [unescape(link), link]
        .flatMap((each) => [`${path.dirname(keyOf(from))}/${each}`, each])
        .map((each) => byKey.get(keyOf(each)))
        .find(Boolean),

    read(name) {
      if (++readCount > MOST_READ) throw overLimit(MOST_READ, "linked files");
      const file = extract(bytes, name, bytesLeft);
      bytesLeft -= file.length;
      return file;
    },
  };
}
