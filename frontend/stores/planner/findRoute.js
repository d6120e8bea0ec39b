import { lineKeyOf, planOfRide } from "#rules";
import { fetchRoute } from "@/api/routes";
import { loadRide } from "@/stores/rides";

/** An edited ride's own line, while its points and options are as posted. */
async function savedRouteOf({ original, plan }) {
  const ride = await loadRide({ id: original.id });
  if (lineKeyOf(planOfRide(ride)) !== lineKeyOf(plan)) return null;
  const points = plan.points.map((point, i) => ({
    ...point,
    ...ride.marks[i],
  }));
  return { ...ride, polyline: ride.routePolyline, points };
}

/**
 * The route for a draft's request. A ride outlives the region that it was
 * planned in, so its time and notes can be edited when no road is found now.
 */
export async function findRoute(draft, body, signal) {
  try {
    return await fetchRoute(body, signal);
  } catch (error) {
    const saved =
      error.status === 422 && draft.original && (await savedRouteOf(draft));
    if (saved) return saved;
    throw error;
  }
}
