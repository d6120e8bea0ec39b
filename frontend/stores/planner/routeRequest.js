import { digestOfLine, linePlanOf, planOf, toIso } from "#rules";
import { kickoffOf } from "./drafts";
import { hasEnds, lacksLoopStop } from "./points";

/** A plan with all that decides its line and its riding times. */
const timedPlanOf = (plan) => ({
  ...linePlanOf(plan),
  pace: plan.pace,
  heldLines: plan.heldLines,
});

/** A plan with all that decides when the group is where. `kickoff` is in epoch milliseconds. */
export function datedPlanOf(plan, kickoff) {
  const timed = timedPlanOf(plan);
  const pauses = planOf(plan).points.map((point) => point.pauseMinutes);
  return {
    ...timed,
    points: timed.points.map((point, i) => ({
      ...point,
      pauseMinutes: pauses[i],
    })),
    kickoffAt: toIso(kickoff),
  };
}

/** A draft's request with this body. `key` tells requests apart, and `lineKey` lines. */
export function keyedRequest(draftId, body) {
  const { heldLines, ...asked } = body;
  const keyOf = (value) =>
    JSON.stringify([draftId, value, heldLines?.map(digestOfLine)]);
  return { body, key: keyOf(asked), lineKey: keyOf(linePlanOf(asked)) };
}

/**
 * What to ask `POST /route` for a draft, or null when it has no route yet. The
 * kickoff goes along once a `zone` is known, so that the warnings include
 * closures on that date.
 */
export function requestOf(draft, zone) {
  const { plan, id } = draft;
  if (!hasEnds(plan.points) || lacksLoopStop(plan.points)) return null;
  const kickoff = zone && kickoffOf(draft, zone);
  return keyedRequest(
    id,
    kickoff ? datedPlanOf(plan, kickoff) : timedPlanOf(plan),
  );
}
