import { ParseOption, XmlDocument, XmlElement } from "libxml2-wasm";
import { LIMITS, clipText, tidyLine } from "#rules";
import HttpError from "../../../utils/HttpError.js";

export const badFile = (code, message, status = 400) =>
  new HttpError({ status, code, message });

const NOT_GPX = "This is not a GPX file";

function parseXml(bytes) {
  try {
    return XmlDocument.fromBuffer(bytes, {
      option:
        ParseOption.XML_PARSE_NO_XXE |
        ParseOption.XML_PARSE_NONET |
        ParseOption.XML_PARSE_NOBLANKS,
    });
  } catch (error) {
    const { message = error.message, line } =
      error.details?.find(({ level }) => level !== 1) ?? {};
    if (
      !/<\0*\??\0*[xg]\0*[mp]\0*[lx]/.test(
        Buffer.from(bytes.subarray(0, 4096)).toString("latin1"),
      )
    ) {
      throw badFile("notGpx", NOT_GPX);
    }
    throw /encoding|UTF-8/i.test(message)
      ? badFile(
          "gpxEncoding",
          `This file is not in the text encoding it declares (line ${line}). Save it again as UTF-8`,
        )
      : badFile(
          "gpxDamaged",
          `This GPX file is damaged or cut off at line ${line}: ${clipText(tidyLine(message), 120)}`,
        );
  }
}

/** Child elements by local name, since files differ in GPX version and prefixes. */
function childrenOf(element, name) {
  const found = [];
  for (let child = element?.firstChild; child; child = child.next) {
    if (child instanceof XmlElement && child.name === name) found.push(child);
  }
  return found;
}

const childOf = (element, name) => childrenOf(element, name)[0];

const nameOf = (element) =>
  clipText(
    tidyLine(childOf(element, "name")?.content ?? ""),
    LIMITS.placeName.max,
  ).trim();

function positionOf(element) {
  const [lat, lng] = ["lat", "lon"].map((name) =>
    Number(element.attr(name)?.value.trim() || NaN),
  );
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw badFile(
    "gpxDamaged",
    `The point on line ${element.line} has no valid latitude and longitude`,
  );
}

function readRoute(route) {
  const line = [];
  const points = childrenOf(route, "rtept").map((element) => {
    const extensions = childOf(element, "extensions");
    const position = positionOf(element);
    // Garmin keeps the road between two route points inside the first.
    line.push(position);
    for (const between of childrenOf(
      childOf(extensions, "RoutePointExtension"),
      "rpt",
    )) {
      line.push(positionOf(between));
    }
    const silent =
      childOf(extensions, "ShapingPoint") ||
      childOf(element, "type")?.content === "shaping";
    return {
      ...position,
      name: silent ? "" : nameOf(element),
      via: Boolean(childOf(extensions, "ViaPoint")),
    };
  });
  return { name: nameOf(route), points, line };
}

const readTrack = (track) => ({
  name: nameOf(track),
  line: childrenOf(track, "trkseg").flatMap((segment) =>
    childrenOf(segment, "trkpt").map(positionOf),
  ),
});

/** A GPX file's `{name, tracks, routes, waypoints}`. */
export default function readGpx(bytes) {
  if (bytes.length === 0) throw badFile("notGpx", "This file is empty");
  const document = parseXml(bytes);
  try {
    const { root } = document;
    if (root.name !== "gpx") throw badFile("notGpx", NOT_GPX);
    return {
      name: nameOf(childOf(root, "metadata") ?? root),
      tracks: childrenOf(root, "trk").map(readTrack),
      routes: childrenOf(root, "rte").map(readRoute),
      waypoints: childrenOf(root, "wpt").map((element) => ({
        ...positionOf(element),
        name: nameOf(element),
      })),
    };
  } finally {
    document.dispose();
  }
}
