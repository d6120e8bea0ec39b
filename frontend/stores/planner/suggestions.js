import { FIELDS, check } from "#rules";
import { comingSundayMorning, kickoffOf } from "./drafts";
import { commonStyleOf } from "./planChanges";
import { datedPlanOf } from "./routeRequest";

// What step 1 asks the server to suggest, as the bodies of its calls.

export {
  fetchChoices as findWays,
  fetchLoops as findLoops,
  fetchPlaceName as findPlaceName,
  fetchPlacesAlong as findPlacesAlong,
} from "@/api/routes";

/**
 * Loops from a draft's start. `wish` is `{minutes or distanceMeters, heading?,
 * seed}`. Nobody rides a loop to get there soonest, so the plan's style counts
 * only when it is to keep off motorways.
 */
export function loopsRequestOf({ plan, kickoffLocal }, wish) {
  const { lat, lng } = plan.points[0];
  const hasDate =
    kickoffLocal && !check(FIELDS.kickoffLocal, kickoffLocal).message;
  return {
    start: { lat, lng },
    ...wish,
    style: commonStyleOf(plan) === "noMotorways" ? "noMotorways" : "twisty",
    avoid: plan.avoid,
    avoidRoads: plan.avoidRoads,
    ...(hasDate && { kickoffLocal }),
  };
}

/** Places along a draft's line. Until it has a kickoff, times are for the one that step 2 starts from. */
export function placesRequestOf(draft, zone, now) {
  const usual = { kickoffLocal: comingSundayMorning(zone, now) };
  return datedPlanOf(
    draft.plan,
    kickoffOf(draft, zone) ?? kickoffOf(usual, zone),
  );
}
