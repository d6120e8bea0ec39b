import { legOptionsOf, planOf, withLegOptions } from "#rules";
import { nextId } from "./reading";

/** The points of a plan, each with an id. */
export const pointsFrom = (points) =>
  planOf({ points }).points.map(({ pauseMinutes, ...point }, index) => ({
    id: index + 1,
    ...point,
    ...(pauseMinutes && { pauseMinutes }),
  }));

/**
 * Takes the order, shaping and leg options of the points that the server has made of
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
      : withLegOptions(unused.splice(at, 1)[0], legOptionsOf(point));
  });
}
