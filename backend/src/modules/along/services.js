import { planOf, whyNotOnTheClock } from "#rules";
import { kickoffOf, timezoneAt } from "../../lib/timeZones.js";
import { WAYSIDE_KINDS } from "../../region/placeKinds.js";
import { refuse } from "../../utils/refusals.js";
import withArrivals from "./arrivals.js";
import placesAlongRoute from "./placesAlongRoute.js";

export { placeAlong } from "./apiDocs.js";

export const USES = ["routing", "places"];

export default function createAlongService({ routing, places }) {
  /** `request` is a plan, with a kickoff or none, and `traced` what a router's `trace` made of it. */
  async function placesOnRoute(traced, request, kinds = WAYSIDE_KINDS) {
    const offers = placesAlongRoute(traced, places, kinds);
    const { points } = planOf(request);
    const timezone = timezoneAt(points[0]);
    const kickoffAt = kickoffOf(request, timezone);
    if (kickoffAt === undefined) return offers;
    refuse(whyNotOnTheClock(kickoffAt));
    const { marks } = traced;
    return withArrivals(offers, { points, marks, kickoffAt, timezone });
  }

  return {
    placesOnRoute,
    placesAlong: async (request, caller) =>
      placesOnRoute(await routing.routerFor(caller).trace(request), request),
  };
}
