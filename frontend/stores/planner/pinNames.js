import { fetchPlaceName } from "@/api/routes";
import { withPinName } from "./draft";
import { currentDraft, updateDraft } from "./drafts";
import { needsName } from "./points";

export const giveName = (place, requestId) =>
  updateDraft((draft) => withPinName(draft, place), requestId);

const asking = new Set();

async function lookUp({ lat, lng }, requestId) {
  const key = `${requestId} ${lat} ${lng}`;
  if (asking.has(key)) return;
  asking.add(key);
  // After a failure the pin takes its name from the route.
  const place = await fetchPlaceName({ lat, lng }).catch(() => null);
  if (place) giveName({ ...place, lat, lng }, requestId);
  asking.delete(key);
}

/** Names the open draft's dropped pins, whether or not they make a route. */
export function lookUpNames() {
  const { plan, requestId } = currentDraft();
  for (const point of plan.points.filter(needsName)) lookUp(point, requestId);
}
