import { planOf } from "#rules";
import { withStyle } from "./legs";
import { nextId } from "./reading";

/** A stop for something, with the line held on both sides of it, was added beside that line. */
const seemsWayside = (points, index) =>
  points[index].purpose &&
  points[index - 1].shaping &&
  points[index + 1].shaping;

/** The points of a plan, each with an id. */
export const pointsFrom = (points) =>
  planOf({ points }).points.map(({ pauseMinutes, ...point }, index, all) => ({
    id: index + 1,
    ...point,
    ...(pauseMinutes && { pauseMinutes }),
    ...(seemsWayside(all, index) && { wayside: true }),
  }));

/**
 * Takes the order, shaping and styles of the points that the server has made of
 * `points`. Those that are still there keep their ids and all else that they had.
 */
export function adoptPoints(points, served) {
  const unused = points.filter(Boolean);
  let id = nextId(points);
  return pointsFrom(served).map((point) => {
    const at = unused.findIndex(
      ({ lat, lng, shaping }) =>
        lat === point.lat && lng === point.lng && shaping === point.shaping,
    );
    return at < 0
      ? { ...point, id: id++ }
      : withStyle(unused.splice(at, 1)[0], point.style);
  });
}
