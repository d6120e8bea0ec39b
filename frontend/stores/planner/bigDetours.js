import { formatDistance } from "#rules";
import { READER } from "@/config/reader";
import { confirm } from "@/platform/confirm";
import { currentDraft, editDraft, undo } from "./drafts";
import { requestOf } from "./routeRequest";

/** Any way round leaves some good road, back to the last junction. More than this is another ride. */
const DISPLACED_METERS = 5000;

const distanceText = (meters) => formatDistance(meters, READER);

/**
 * Asks before an edit stands that takes much more off the route than it names.
 * On "no", the plan goes back to the one that the `earlier` answer was for.
 */
export async function confirmBigDetour(route, earlier) {
  if (!earlier || !(route.displacedMeters > DISPLACED_METERS)) return;
  const draft = currentDraft();
  const step = draft.past
    .map((plan) => requestOf({ ...draft, plan })?.lineKey)
    .lastIndexOf(earlier.lineKey);
  if (step < 0) return;
  const cause = route.rerouted.some(({ reason }) => reason === "barred")
    ? "Some roads can't be ridden this way, and going round"
    : "The way round";
  const isTaken = await confirm({
    title: "More of the route must move",
    message: `${cause} also misses ${distanceText(route.displacedMeters)} of your other roads. The ride would be ${distanceText(route.distanceMeters)}, and was ${distanceText(earlier.route.distanceMeters)}.`,
    confirmLabel: "Change the route",
    cancelLabel: "Keep it as it was",
  });
  if (isTaken) return;
  editDraft((now) => now.past.slice(step).reduce(undo, now), { id: draft.id });
}
