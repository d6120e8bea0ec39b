import { linePlanOf, planOf, toIso } from "#rules";
import { kickoffOf } from "./drafts";
import { hasEnds, lacksLoopStop } from "./points";

/** A plan with all that decides when the group is where. `kickoff` is in epoch milliseconds. */
export function datedPlanOf(plan, kickoff) {
  const line = linePlanOf(plan);
  const pauses = planOf(plan).points.map((point) => point.pauseMinutes);
  return {
    ...line,
    points: line.points.map((point, i) => ({
      ...point,
      pauseMinutes: pauses[i],
    })),
    kickoffAt: toIso(kickoff),
  };
}

/**
 * What to ask `POST /route` for a draft, or null when it has no route yet.
 * `key` tells requests apart, and `lineKey` lines. The kickoff goes along once
 * a `zone` is known, so that the warnings include closures on that date.
 */
export function requestOf(draft, zone) {
  const { plan, id } = draft;
  if (!hasEnds(plan.points) || lacksLoopStop(plan.points)) return null;
  const line = linePlanOf(plan);
  const kickoff = zone && kickoffOf(draft, zone);
  const body = kickoff ? datedPlanOf(plan, kickoff) : line;
  const keyOf = (value) => JSON.stringify([id, value]);
  return { body, key: keyOf(body), lineKey: keyOf(line) };
}
