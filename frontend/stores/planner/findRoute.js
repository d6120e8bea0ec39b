import {
  heldLinesOf,
  heldPlanOfRide,
  isWhollyHeld,
  roadsKeyOf,
  roughlyRetimed,
} from "#rules";
import { fetchRoute } from "@/api/routes";
import { loadRide } from "@/stores/rides";

/** A ride's stored route in the shape of an answer to `body`, or null once its route has been edited. */
function postedRouteOf(ride, body) {
  const plan = heldPlanOfRide(ride);
  if (roadsKeyOf(plan) !== roadsKeyOf(body)) return null;
  return {
    ...roughlyRetimed(ride, plan.pace, body.pace),
    polyline: ride.routePolyline,
    points: plan.points.map((point, i) => ({ ...point, ...ride.marks[i] })),
  };
}

/**
 * A ride's line stays as it was posted until its route is edited, even where
 * the map has lost its roads, so that is the line to show. Its `detours` are
 * then the stretches that can't be ridden, and `linesRound` go round them.
 */
async function routeOfEdit({ id }, asked, signal) {
  const body = {
    ...asked,
    // A draft from an earlier release holds no line.
    heldLines:
      asked.heldLines ?? heldPlanOfRide(await loadRide({ id })).heldLines,
  };
  const posted = async () =>
    isWhollyHeld(body) && postedRouteOf(await loadRide({ id }), body);

  const route = await fetchRoute(body, signal).catch(async (error) => {
    const stored = error.status === 422 && (await posted());
    if (!stored) throw error;
    return stored;
  });
  const linesRound = heldLinesOf(body, route);
  const hasMoved =
    roadsKeyOf({ ...body, heldLines: linesRound }) !== roadsKeyOf(body);
  const stored = hasMoved && (await posted());
  if (!stored) return route;
  const { zone, avoided, rerouted } = route;
  return { ...stored, zone, avoided, detours: rerouted, linesRound };
}

/** The route for a draft's request. */
export const findRoute = ({ original }, body, signal) =>
  original ? routeOfEdit(original, body, signal) : fetchRoute(body, signal);
