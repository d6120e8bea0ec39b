import { kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import badFile from "./badFile.js";
import { childOf, nameIn, nameOf } from "./xml.js";

function positionOf([lng, lat], name) {
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw badFile(
    "gpxDamaged",
    `A point of “${name || "a place with no name"}” has no valid longitude and latitude`,
  );
}

/** A KML file's lines as tracks, and its pins as waypoints. @returns {import("./readFile.js").RideFile} */
export default function readKml(root) {
  // The converter needs a DOM. What it is made from has been checked already.
  const { features } = kml(
    new DOMParser({ onError() {} }).parseFromString(
      root.toString({ format: false }),
      "text/xml",
    ),
  );
  const [tracks, waypoints] = [[], []];
  for (const { geometry, properties } of features) {
    const name = nameIn(String(properties.name ?? ""));
    const shapes = geometry?.geometries ?? [geometry];
    const positionsIn = (type) =>
      shapes
        .filter((shape) => shape?.type === type)
        .flatMap(({ coordinates }) =>
          type === "Point" ? [coordinates] : coordinates,
        )
        .map((each) => positionOf(each, name));
    const line = positionsIn("LineString");
    if (line.length > 0) tracks.push({ name, line });
    for (const point of positionsIn("Point"))
      waypoints.push({ ...point, name });
  }
  const isLink = ({ properties }) =>
    properties["@geometry-type"] === "networklink";
  if (features.length > 0 && features.every(isLink)) {
    throw badFile(
      "gpxEmpty",
      "This file only links to a map online. Export it again without the network link",
    );
  }
  return {
    name: nameOf(childOf(root, "Document")),
    tracks,
    routes: [],
    waypoints,
  };
}
