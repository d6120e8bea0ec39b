import { fetchPlaceName } from "@/api/routes";
import { currentDraft, editDraft, withPinName } from "./drafts";
import { needsName } from "./points";

export const giveName = (place, draftId) =>
  editDraft((draft) => withPinName(draft, place), { id: draftId });

const asking = new Set();

async function lookUp({ lat, lng }, draftId) {
  const key = `${draftId} ${lat} ${lng}`;
  if (asking.has(key)) return;
  asking.add(key);
  // After a failure the pin takes its name from the route.
  const place = await fetchPlaceName({ lat, lng }).catch(() => null);
  if (place) giveName({ ...place, lat, lng }, draftId);
  asking.delete(key);
}

/** Names the open draft's dropped pins, whether or not they make a route. */
export function lookUpNames() {
  const { plan, id } = currentDraft();
  for (const point of plan.points.filter(needsName)) lookUp(point, id);
}
