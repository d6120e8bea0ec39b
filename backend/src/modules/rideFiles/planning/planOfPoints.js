import { LIMITS, simplifyLine } from "#rules";
import { roundedOf } from "../../../utils/positions.js";
import badFile from "../reading/badFile.js";
import { stopsThatFit } from "./stops.js";

const MOST_POINTS = 5000;

/** The plan of a course with no line, whose own points are all there is. Null when under two are near roads. */
export default async function planOfPoints({ points }, { router, losses }) {
  if (points.length > MOST_POINTS) {
    throw badFile(
      "gpxTooLong",
      `This file has no line, and over ${MOST_POINTS} separate points, the limit for an import`,
      422,
    );
  }
  const spots = await Promise.all(points.map(router.snap));
  const reachable = points.filter((_, i) => spots[i]);
  if (reachable.length < 2) return null;
  const far = points.length - reachable.length;
  losses.add(
    far,
    `${far} of the file's ${points.length} points ${far === 1 ? "was" : "were"} left out, being far from the region's roads`,
  );

  const named = reachable.slice(1, -1).filter((point) => point.stop);
  const stops = new Set([
    reachable[0],
    ...stopsThatFit(named, losses),
    reachable.at(-1),
  ]);
  const shapingOf = (line) =>
    new Set(line.filter((point) => !stops.has(point)));
  let shaping = shapingOf(reachable);
  for (let meters = 25; shaping.size > LIMITS.shapingPoints; meters *= 1.5)
    shaping = shapingOf(simplifyLine(reachable, meters));
  const kept = reachable.filter(
    (point) => stops.has(point) || shaping.has(point),
  );
  losses.add(
    reachable.length - kept.length,
    `The file has more points than a ride has room for. The ${kept.length} that matter most to its shape were kept`,
  );
  return {
    points: kept.map((point) => ({
      ...roundedOf(point),
      ...(stops.has(point)
        ? point.stop && point.name && { name: point.name }
        : { shaping: true }),
    })),
    style: "fastest",
    matchedShare: kept.length / points.length,
    departures: [],
  };
}
