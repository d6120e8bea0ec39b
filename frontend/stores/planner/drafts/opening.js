import { fetchMyRides } from "@/api/account";
import { loadRide } from "@/stores/rides";
import { currentRider } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { hasUnsavedChanges, rebaseText, rebased } from "./content";
import { isAsSent } from "./form";
import { amended } from "./history";
import { draftToEdit } from "./shape";
import {
  currentDraft,
  dropDraft,
  editDraft,
  loadDrafts,
  openDraft,
  ownDrafts,
} from "./store";

/** How long the planner waits to hear whether its draft is already a ride. */
const LEARN_WAIT_MS = 2000;

/**
 * Asks whether a Post that got no answer made a ride. If so, that is no longer a
 * draft. One that has changed since stays, and its next Post asks what is meant.
 */
async function learnIfPosted() {
  const inDoubt = () =>
    ownDrafts().filter((draft) => !draft.original && isAsSent(draft));
  if (inDoubt().length === 0 || !currentRider()) return;
  // With no answer now, the next Post finds out.
  const mine = await fetchMyRides().catch(() => null);
  for (const draft of inDoubt()) {
    const ride = mine?.posted.find(
      (each) => each.requestId === draft.requestId,
    );
    if (!ride) continue;
    dropDraft(draft);
    showToast({
      text: `Your earlier Post went through: “${ride.title}” is in My rides`,
    });
  }
}

export async function restoreDrafts() {
  await loadDrafts();
  let timer;
  await Promise.race([
    learnIfPosted(),
    new Promise((resolve) => (timer = setTimeout(resolve, LEARN_WAIT_MS))),
  ]);
  clearTimeout(timer);
}

/** Opens a whole ride to edit. Returns what to tell the organizer of unsaved changes, or null. */
export function openEdit(ride) {
  const earlier = ownDrafts().find(({ original }) => original?.id === ride.id);
  const carried = earlier && rebased(earlier, ride);
  const resumes = carried && hasUnsavedChanges(carried.draft);
  if (earlier && !resumes) dropDraft(earlier);
  openDraft(resumes ? carried.draft : draftToEdit(ride));
  if (!resumes) return null;
  return ["Your unsaved changes are back", rebaseText(carried)]
    .filter(Boolean)
    .join(". ");
}

/** Carries the open edit over to the ride as the server now has it, and says what that did. */
export async function reloadEdit() {
  const { original, id } = currentDraft();
  const ride = await loadRide({ id: original.id });
  let carried;
  editDraft((edit) => (carried = rebased(edit, ride)).draft, { id });
  return carried ? rebaseText(carried) : null;
}

/** Starts again: from nothing, or from the ride as the server now has it. */
export async function startOver() {
  const draft = currentDraft();
  const ride = draft.original && (await loadRide({ id: draft.original.id }));
  dropDraft(draft);
  if (ride) openDraft(draftToEdit(ride));
}

/** The organizer has read where the route could not keep its roads. That is no step to undo. */
export const dismissChanges = () =>
  editDraft((draft) => ({
    ...amended({ rerouted: undefined })(draft),
    isRoutedAfresh: false,
  }));
