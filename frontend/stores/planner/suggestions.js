import { LIMITS, isSamePlace } from "#rules";
import { showFailure } from "@/stores/toast";
import {
  comingSundayMorning,
  currentDraft,
  editDraft,
  kickoffOf,
} from "./drafts";
import { datedPlanOf } from "./routeRequest";

// What step 1 asks the server to suggest, and what it does with the answers.

export { searchPlaces } from "@/api/places";
export {
  fetchChoices as findWays,
  fetchLoops as findLoops,
  fetchPlaceName as findPlaceName,
  fetchPlacesAlong as findPlacesAlong,
} from "@/api/routes";

export const changeWish = (changes) =>
  editDraft(({ wish }) => ({ wish: { ...wish, ...changes } }));

/** Asks that suggestions ride the road at a spot. Past the limit it says so. */
export function wishRoad({ lat, lng, name }) {
  const others = currentDraft().wish.rideRoads.filter(
    (road) => !isSamePlace(road, { lat, lng }),
  );
  if (others.length < LIMITS.rideRoads) {
    changeWish({ rideRoads: [...others, { lat, lng, name }] });
  } else {
    showFailure({
      message: `You can ask for up to ${LIMITS.rideRoads} roads. Remove one under Plan the day`,
    });
  }
}

/** Turns step 1's clock on. It starts at the usual kickoff, by this device's calendar. */
export function showClock() {
  const offsetMinutes = -new Date().getTimezoneOffset();
  const here = { spans: [{ from: 0, offsetMinutes }] };
  editDraft(({ kickoffLocal }) => ({
    showsClock: true,
    kickoffLocal: kickoffLocal ?? comingSundayMorning(here, Date.now()),
  }));
}

/** Places along a draft's line. Until it has a kickoff, times are for the one that step 2 starts from. */
export function placesRequestOf(draft, zone, now) {
  const usual = { kickoffLocal: comingSundayMorning(zone, now) };
  return datedPlanOf(
    draft.plan,
    kickoffOf(draft, zone) ?? kickoffOf(usual, zone),
  );
}
