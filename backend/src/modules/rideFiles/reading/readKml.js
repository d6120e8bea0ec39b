import { isSamePlace } from "#rules";
import positionOf from "./positionOf.js";
import { childOf, childrenOf, localNameOf, nameOf, textOf } from "./xml.js";

const FOLDERS = /^(Document|Folder)$/;
const SHAPE_GROUPS =
  /^(MultiGeometry|GeometryCollection|MultiTrack|Polygon|outerBoundaryIs)$/;

/** An element's children, with those of any that only group others in their place. */
const membersOf = (element, groups) =>
  childrenOf(element).flatMap((child) =>
    groups.test(localNameOf(child)) ? membersOf(child, groups) : [child],
  );

/** A shape's positions, each as `[longitude, latitude, height]` in text. */
function tuplesOf(shape) {
  if (localNameOf(shape) === "Track") {
    return childrenOf(shape, "coord")
      .map(({ content }) => content.trim())
      .filter(Boolean)
      .map((tuple) => tuple.split(/\s+/));
  }
  // Blanks part the tuples, unless they stand beside a comma.
  const text = textOf(shape, "coordinates").replace(/ ?, ?/g, ",");
  return text ? text.split(" ").map((tuple) => tuple.split(",")) : [];
}

function readPlacemark(placemark) {
  const name = nameOf(placemark);
  const shapes = membersOf(placemark, SHAPE_GROUPS);
  const describe = () => `A point of “${name || "a place with no name"}”`;
  // A fourth number means decimal commas, or tuples run together.
  const positionsIn = (...kinds) =>
    shapes
      .filter((shape) => kinds.includes(localNameOf(shape)))
      .flatMap(tuplesOf)
      .map(([lng, lat, , extra]) =>
        positionOf(extra ? [] : [lat, lng], describe),
      );
  return {
    name,
    line: positionsIn("LineString", "Track"),
    outline: positionsIn("LinearRing"),
    pins: positionsIn("Point"),
    address: textOf(placemark, "address"),
  };
}

const closed = (ring) =>
  isSamePlace(ring[0], ring.at(-1)) ? ring : [...ring, ring[0]];

function waypointsOf({ name, line, outline, pins, address }) {
  const isPlaced = line.length + outline.length + pins.length > 0;
  return address && !isPlaced
    ? [{ name, address }]
    : pins.map((pin) => ({ ...pin, name }));
}

/** A KML file's lines as tracks, and its pins as waypoints. @returns {Partial<import("./readFile.js").RideFile>} */
export default function readKml(root) {
  const features = membersOf(root, FOLDERS);
  const all = (kind) => features.filter((each) => localNameOf(each) === kind);
  const placemarks = all("Placemark").map(readPlacemark);
  return {
    name: nameOf(childOf(root, "Document")),
    tracks: placemarks
      .filter(({ line }) => line.length > 0)
      .map(({ name, line }) => ({ name, line, mayBeDrawn: true })),
    outlines: placemarks
      .filter(({ outline }) => outline.length > 0)
      .map(({ name, outline }) => ({
        name,
        line: closed(outline),
        mayBeDrawn: true,
      })),
    waypoints: placemarks.flatMap(waypointsOf),
    links: all("NetworkLink")
      .map((link) => childOf(link, "Link") ?? childOf(link, "Url"))
      .map((link) => textOf(link, "href")),
  };
}
