import { HALT_KINDS, planOf, whyNotOnTheClock } from "#rules";
import { kickoffOf, timezoneAt, zoneOf } from "../../lib/timeZones.js";
import { WAYSIDE_KINDS } from "../../region/placeKinds.js";
import { refuse } from "../../utils/refusals.js";
import withArrivals from "./arrivals.js";
import { mayNeedStops, offersAmong } from "./offers.js";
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

  /** The stops that a suggested ride lacks: a halt that suits the hour, and fuel. */
  async function offersOn(traced, request) {
    const { points } = planOf(request);
    const ride = { points, legs: traced.legs, marks: traced.marks };
    if (!mayNeedStops(ride)) return [];
    const found = await placesOnRoute(traced, request, ["fuel", ...HALT_KINDS]);
    const [from, to] = [found[0]?.arriveAt, found.at(-1)?.arriveAt];
    const zone = from && zoneOf(timezoneAt(points[0]), from, to);
    return offersAmong(found, { ...ride, zone });
  }

  return {
    offersOn,
    placesAlong: async (request, caller) =>
      placesOnRoute(await routing.routerFor(caller).trace(request), request),
  };
}
