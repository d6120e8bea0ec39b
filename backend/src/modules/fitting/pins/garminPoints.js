import { isSamePlace, metersBetween } from "#rules";
import filledByShape from "./byShape.js";

export const GARMIN_POINTS = 50;

/** A unit ends a loop at once unless a via point lies well away from its start. */
function announceFarPoint(points) {
  const away = (point) => metersBetween(points[0], point);
  const farthest = points.reduce((a, b) => (away(b) > away(a) ? b : a));
  if (!points.some((point) => point.via && away(point) >= away(farthest) / 2)) {
    Object.assign(farthest, { name: "Turning point", via: true });
  }
}

/** A unit's router is not ours, so the points that ours can spare are used too. */
export default function garminPointsOf(ride, anchors) {
  const points = filledByShape(ride, anchors, GARMIN_POINTS).map(
    (anchor, i) => ({
      name: `Shaping ${i}`,
      ...ride.pointOf(anchor),
      via: Boolean(anchor.place),
    }),
  );
  if (isSamePlace(ride.places[0].place, ride.places.at(-1).place))
    announceFarPoint(points);
  return points;
}
