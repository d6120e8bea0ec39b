import badFile from "./badFile.js";
import { childOf, childrenOf, nameOf } from "./xml.js";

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

/** @returns {import("./readFile.js").RideFile} */
export default function readGpx(root) {
  return {
    name: nameOf(childOf(root, "metadata") ?? root),
    tracks: childrenOf(root, "trk").map(readTrack),
    routes: childrenOf(root, "rte").map(readRoute),
    waypoints: childrenOf(root, "wpt").map((element) => ({
      ...positionOf(element),
      name: nameOf(element),
    })),
  };
}
