import { tidyName } from "../../../region/placeNames.js";
import openArchive, { isZip } from "./archive.js";
import badFile, { notARideFile } from "./badFile.js";
import readGpx from "./readGpx.js";
import readItn, { isItn } from "./readItn.js";
import readKml from "./readKml.js";
import readTcx from "./readTcx.js";
import { localNameOf, readXml } from "./xml.js";

/**
 * All that a file holds, whatever its format.
 *
 * @typedef {object} RideFile
 * @property {string} name
 * @property {{name: string, line: object[], mayBeDrawn?: true}[]} tracks A KML line may be drawn by hand, where others are recorded or routed.
 * @property {{name: string, line: object[], points: object[]}[]} routes
 * @property {{name: string, line: object[]}[]} outlines Its polygons, each of which may be a loop or an area.
 * @property {{name: string, lat?: number, lng?: number, address?: string}[]} waypoints Each has a position, or else an address.
 * @property {string[]} links The other files that it links to, and that were not read.
 * @property {Loss[]} losses
 */

/** @typedef {{count: number, note: string}} Loss How many things were left out, and why. */

const XML_READERS = new Map([
  ["gpx", readGpx],
  ["kml", readKml],
  ["TrainingCenterDatabase", readTcx],
]);
const LISTS = ["tracks", "routes", "outlines", "waypoints", "links", "losses"];

function readOne(bytes) {
  if (bytes.length === 0) throw badFile("notGpx", "This file is empty");
  if (isItn(bytes)) return readItn(bytes);
  return readXml(bytes, (root) => {
    const read = XML_READERS.get(localNameOf(root));
    if (!read) throw notARideFile();
    return read(root);
  });
}

/** A zip's main file and those that it links to inside the zip, each once. Nothing else is ever opened. */
function readLinked(archive) {
  const seen = new Set();
  function follow(name) {
    if (seen.has(name)) return [];
    seen.add(name);
    const { links = [], ...file } = readOne(archive.read(name));
    const targets = links.map((link) => archive.resolve(link, name));
    return [
      { ...file, links: links.filter((_, i) => !targets[i]) },
      ...targets.filter(Boolean).flatMap(follow),
    ];
  }
  return follow(archive.main);
}

const linkText = (link) =>
  /^https?:/i.test(link)
    ? "a map online"
    : `a map that is not inside it, “${tidyName(link)}”`;

/** Reads GPX, KML, TCX or ITN, or a zip of them such as a KMZ. @returns {RideFile} */
export default function readFile(bytes) {
  const files = isZip(bytes)
    ? readLinked(openArchive(bytes))
    : [readOne(bytes)];
  const file = {
    name: files.find(({ name }) => name)?.name ?? "",
    ...Object.fromEntries(
      LISTS.map((key) => [key, files.flatMap((each) => each[key] ?? [])]),
    ),
  };
  const { links } = file;
  if (links.length === 0) return file;
  if (LISTS.every((key) => key === "links" || file[key].length === 0)) {
    throw badFile(
      "gpxEmpty",
      `This file only links to ${linkText(links[0])}. Export it again without the network link`,
    );
  }
  const note = `Not everything was imported: the file also links to ${linkText(links[0])}`;
  return { ...file, losses: [...file.losses, { count: links.length, note }] };
}
