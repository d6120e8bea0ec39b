import { isSamePosition, metersBetween } from "#rules";
import { segmentOf } from "./describe.js";
import { joined } from "./roadLines.js";

const GAP_METERS = 2;

const hasGap = (arriving, leaving) =>
  metersBetween(arriving.line.at(-1), leaving.line[0]) > GAP_METERS;

/**
 * On a one-way stub the engine arrives at one spot and leaves from another.
 * The point then moves to whichever of them can be both reached and left.
 *
 * @param {import("../tracing.js").Routed[]} routed Changed in place.
 */
export async function closeGaps(routed, segmentFor) {
  for (let i = 1; i < routed.length; i++) {
    const [before, after] = [routed[i - 1], routed[i]];
    if (!hasGap(before.segment, after.segment)) continue;
    for (const spot of [after.segment.line[0], before.segment.line.at(-1)]) {
      const [arriving, leaving] = await Promise.all([
        segmentFor({ ...before, to: spot }),
        segmentFor({ ...after, from: spot }),
      ]);
      if (!arriving || !leaving || hasGap(arriving, leaving)) continue;
      Object.assign(before, { to: spot, segment: arriving });
      Object.assign(after, { from: spot, segment: leaving });
      break;
    }
  }
}

/** The segments, each starting exactly where the last one ends. Rounding can leave a metre between them. */
export const endToEnd = (segments) =>
  segments.map((segment, i) => {
    const end = segments[i - 1]?.line.at(-1);
    return !end || isSamePosition(end, segment.line[0])
      ? segment
      : segmentOf(joined([{ line: [end], ways: [] }, segment]));
  });
