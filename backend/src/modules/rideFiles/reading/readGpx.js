import positionOf from "./positionOf.js";
import { childOf, childrenOf, elementsAt, nameOf } from "./xml.js";

const positionIn = (element) =>
  positionOf(
    ["lat", "lon"].map((name) => element.attr(name)?.value),
    () => `The point on line ${element.line}`,
  );

function readRoute(route) {
  const line = [];
  const points = childrenOf(route, "rtept").map((element) => {
    const extensions = childOf(element, "extensions");
    const position = positionIn(element);
    // Garmin keeps the road between two route points inside the first.
    line.push(position);
    for (const between of childrenOf(
      childOf(extensions, "RoutePointExtension"),
      "rpt",
    )) {
      line.push(positionIn(between));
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
  line: elementsAt(track, "trkseg", "trkpt").map(positionIn),
});

/** @returns {Partial<import("./readFile.js").RideFile>} */
export default function readGpx(root) {
  return {
    name: nameOf(childOf(root, "metadata") ?? root),
    tracks: childrenOf(root, "trk").map(readTrack),
    routes: childrenOf(root, "rte").map(readRoute),
    waypoints: childrenOf(root, "wpt").map((element) => ({
      ...positionIn(element),
      name: nameOf(element),
    })),
  };
}
