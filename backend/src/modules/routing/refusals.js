import { MESSAGES, isSamePlace } from "#rules";
import HttpError from "../../utils/HttpError.js";
import { isNearRegion } from "./line/snapping.js";

const noRoute = (details) =>
  new HttpError({
    status: 422,
    code: "noRoute",
    message: MESSAGES.noRoute,
    ...details,
  });

export const tooShort = (points) =>
  isSamePlace(points[0], points.at(-1))
    ? noRoute({ code: "loopNeedsStop", message: MESSAGES.loopNeedsStop })
    : noRoute();

export const offRoad = (points, pointIndex, bounds) =>
  noRoute({
    pointIndex,
    reason: isNearRegion(points[pointIndex], bounds)
      ? "noRoadNear"
      : "outsideRegion",
  });

/** The point to blame for the first break in a route. */
async function strandedIndex(routed, router) {
  const broken = routed.findIndex(({ segment }) => !segment);
  if (broken > 0) return broken + 1;
  const [first, second] = routed;
  if (second?.segment) return 0;
  const isSkippable =
    second &&
    !isSamePlace(first.from, second.to) &&
    (await router.segmentBetween(first.from, second.to, first.options));
  if (isSkippable) return 1;
  // With no third point to judge by, the one with fewer roads around it is cut off.
  const [start, next] = await Promise.all(
    [first.from, first.to].map(router.reachOf),
  );
  return start < next ? 0 : 1;
}

export const notConnected = async (routed, router) =>
  noRoute({
    pointIndex: await strandedIndex(routed, router),
    reason: "notConnected",
  });
