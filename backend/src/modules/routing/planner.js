import { MESSAGES, hopOptionsOf, isSamePlace, metersBetween } from "#rules";
import HttpError from "../../utils/HttpError.js";
import assemble from "./assembly.js";
import createSegments from "./segments.js";
import createSnapping, { isNearRegion } from "./snapping.js";
import withoutSpurs from "./spurs.js";

const SHORTEST_RIDE_METERS = 50;
const GAP_METERS = 2;

const noRoute = (details) =>
  new HttpError({
    status: 422,
    code: "noRoute",
    message: MESSAGES.noRoute,
    ...details,
  });

/** The point to blame for the first break: the start, if the rest holds together. */
function strandedIndex(segments) {
  const broken = segments.indexOf(null);
  return broken === 0 && segments[1] ? 0 : broken + 1;
}

const hasGap = (arriving, leaving) =>
  metersBetween(arriving.line.at(-1), leaving.line[0]) > GAP_METERS;

/**
 * On a one-way stub the engine arrives at one spot and leaves from another.
 * The point then moves to whichever of them can be both reached and left.
 */
async function closeGaps(hops, between) {
  for (let i = 1; i < hops.length; i++) {
    const [before, after] = [hops[i - 1], hops[i]];
    if (!hasGap(before.segment, after.segment)) continue;
    for (const spot of [after.segment.line[0], before.segment.line.at(-1)]) {
      const [arriving, leaving] = await Promise.all([
        between({ ...before, to: spot }),
        between({ ...after, from: spot }),
      ]);
      if (!arriving || !leaving || hasGap(arriving, leaving)) continue;
      Object.assign(before, { to: spot, segment: arriving });
      Object.assign(after, { from: spot, segment: leaving });
      break;
    }
  }
}

/** Turns points into a line on the region's roads. It knows nothing of places or dates. */
export default function createPlanner(region) {
  const snap = createSnapping(region);
  const segmentBetween = createSegments(region);

  async function snapAll(points) {
    const spots = await Promise.all(points.map(snap));
    const pointIndex = spots.indexOf(null);
    if (pointIndex < 0) return spots;
    const inside = isNearRegion(points[pointIndex], region.info.bounds);
    throw noRoute({
      pointIndex,
      reason: inside ? "noRoadNear" : "outsideRegion",
    });
  }

  async function trace(plan) {
    const { points } = plan;
    const options = hopOptionsOf(plan);
    const between = (hop) => segmentBetween(hop.from, hop.to, hop.options);
    const spots = await snapAll(points);
    const ends = options.map((each, i) => ({
      from: spots[i],
      to: spots[i + 1],
      options: each,
    }));
    const segments = await Promise.all(ends.map(between));
    if (segments.includes(null)) {
      throw noRoute({
        pointIndex: strandedIndex(segments),
        reason: "notConnected",
      });
    }
    const hops = segments.map((segment, i) => ({ ...ends[i], segment }));
    await closeGaps(hops, between);
    const pieces = await withoutSpurs(hops, points, between);
    const route = assemble(pieces, points);
    if (route.distanceMeters >= SHORTEST_RIDE_METERS) return route;
    throw isSamePlace(points[0], points.at(-1))
      ? new HttpError({
          status: 422,
          code: "loopNeedsStop",
          message: MESSAGES.loopNeedsStop,
        })
      : noRoute();
  }

  return { snap, segmentBetween, trace };
}
