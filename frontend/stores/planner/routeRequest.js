import { linePlanOf, toIso } from "#rules";
import { kickoffOf } from "./draft";
import { hasEnds, lacksLoopStop } from "./points";

/**
 * What to ask `POST /route` for a draft, or null when it has no route yet.
 * `key` tells requests apart, and `lineKey` lines. The kickoff goes along once
 * a `zone` is known, so that the warnings include closures on that date.
 */
export function requestOf(draft, zone) {
  const { points } = draft.plan;
  if (!hasEnds(points) || lacksLoopStop(points)) return null;
  const line = linePlanOf(draft.plan);
  const kickoff = zone && kickoffOf(draft, zone);
  const body = kickoff
    ? {
        ...line,
        points: line.points.map((point, i) => ({
          ...point,
          pauseMinutes: points[i].pauseMinutes,
        })),
        kickoffAt: toIso(kickoff),
      }
    : line;
  const keyOf = (value) => JSON.stringify([draft.requestId, value]);
  return { body, key: keyOf(body), lineKey: keyOf(line) };
}
