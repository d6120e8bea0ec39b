import { DAY } from "#rules";
import { loadRide } from "@/stores/rides";
import { hasUnsavedChanges, rebaseText, rebased } from "./content";
import { draftToEdit, emptyDraft } from "./shape";
import {
  currentDraft,
  editDraft,
  keepDrafts,
  loadDrafts,
  useDraftStore,
} from "./store";
import { learnIfPosted } from "./unansweredPost";

/** How long the planner waits to hear whether its draft is already a ride. */
const LEARN_WAIT_MS = 2000;

export async function restoreDrafts() {
  await loadDrafts();
  let timer;
  await Promise.race([
    learnIfPosted(),
    new Promise((resolve) => (timer = setTimeout(resolve, LEARN_WAIT_MS))),
  ]);
  clearTimeout(timer);
}

export const openFresh = () => keepDrafts({ editingId: null });

const isWorthKeeping = (edit) =>
  hasUnsavedChanges(edit) &&
  Date.parse(edit.original.kickoffLocal) > Date.now() - 2 * DAY;

/** Opens a whole ride to edit. Returns what to tell the organizer of unsaved changes, or null. */
export function openEdit(ride) {
  const { [ride.id]: earlier, ...others } = useDraftStore.getState().edits;
  const carried = earlier && rebased(earlier, ride);
  const resumes = carried && hasUnsavedChanges(carried.draft);
  const kept = Object.entries(others).filter(([, edit]) =>
    isWorthKeeping(edit),
  );
  keepDrafts({
    edits: {
      ...Object.fromEntries(kept),
      [ride.id]: resumes ? carried.draft : draftToEdit(ride),
    },
    editingId: ride.id,
  });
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
  const { original, id } = currentDraft();
  const clean = original
    ? draftToEdit(await loadRide({ id: original.id }))
    : emptyDraft();
  editDraft(clean, { id });
}
