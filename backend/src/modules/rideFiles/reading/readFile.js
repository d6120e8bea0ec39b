import badFile, { notARideFile } from "./badFile.js";
import readGpx from "./readGpx.js";
import { readXml } from "./xml.js";

/**
 * All that a file holds, whatever its format.
 *
 * @typedef {object} RideFile
 * @property {string} name
 * @property {{name: string, line: object[]}[]} tracks
 * @property {{name: string, line: object[], points: object[]}[]} routes
 * @property {{lat: number, lng: number, name: string}[]} waypoints
 */

const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;

/** Reads GPX, KML or KMZ. The last two need libraries that load only then. @returns {Promise<RideFile>} */
export default async function readFile(given) {
  const bytes = isZip(given)
    ? (await import("./unzip.js")).default(given)
    : given;
  if (bytes.length === 0) throw badFile("notGpx", "This file is empty");
  return readXml(bytes, async (root) => {
    if (root.name === "gpx") return readGpx(root);
    if (root.name === "kml")
      return (await import("./readKml.js")).default(root);
    throw notARideFile();
  });
}
