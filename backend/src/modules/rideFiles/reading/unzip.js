import { Unzip, UnzipInflate } from "fflate";
import { LIMITS, MESSAGES } from "#rules";
import HttpError from "../../../utils/HttpError.js";
import badFile, { notARideFile } from "./badFile.js";

/** Small enough that what one piece swells to is no harm. */
const PIECE_BYTES = 4096;
const RIDE_FILE = /^(?!__MACOSX\/).*\.(kml|gpx)$/i;

/** The first KML or GPX file in a zip. It is measured as it swells, since a zip's own sizes may lie. */
export default function unzipRideFile(bytes) {
  const pieces = [];
  let [size, isFound, isWhole] = [0, false, false];
  const unzip = new Unzip((file) => {
    if (isFound || !RIDE_FILE.test(file.name)) return;
    isFound = true;
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      size += piece.length;
      if (size > LIMITS.gpxBytes)
        throw badFile(
          "tooLarge",
          `${MESSAGES.gpxTooLarge}, once it is unzipped`,
          413,
        );
      pieces.push(piece);
      isWhole = isLast;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  const damaged = () =>
    badFile("gpxDamaged", "This KMZ file is damaged or cut off");
  try {
    for (let at = 0; at < bytes.length && !isWhole; at += PIECE_BYTES) {
      const end = at + PIECE_BYTES;
      unzip.push(bytes.subarray(at, end), end >= bytes.length);
    }
  } catch (error) {
    throw error instanceof HttpError ? error : damaged();
  }
  if (!isWhole) throw isFound ? damaged() : notARideFile();
  return Buffer.concat(pieces);
}
