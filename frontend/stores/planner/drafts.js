import { DAY, whyNotPlan } from "#rules";
import { randomId } from "@/platform/ids";
import { loadRide } from "@/stores/rides";
import { showFailure } from "@/stores/toast";
import { draftToEdit, emptyDraft, withPlan } from "./draft";
import { hasUnsavedChanges, rebaseText, rebased } from "./draftContent";
import { loadDrafts } from "./draftOwner";
import {
  currentDraft,
  keepDrafts,
  updateDraft,
  useDraftStore,
} from "./draftStore";
import { renamePoint, setPause } from "./points";
import { learnIfPosted } from "./unansweredPost";

export { forgetDrafts } from "./draftOwner";
export {
  currentDraft,
  selectDraft,
  updateDraft,
  useDraftStore,
} from "./draftStore";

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

export const setFields = (fields) =>
  updateDraft((draft) => ({ ...draft, ...fields }));

/** One undoable change of the plan. Past a limit it says so, and returns false. */
export function editPlan(changes, run) {
  const plan = { ...currentDraft().plan, ...changes };
  const message = whyNotPlan(plan);
  if (message) showFailure({ message });
  else updateDraft((draft) => withPlan(draft, plan, run));
  return !message;
}

/** Applies one of the edits in points.js, with its other arguments. */
export const editPoints = (edit, ...details) =>
  editPlan({ points: edit(currentDraft().plan.points, ...details) });

const editInRun = (edit, run) => (index, value) => {
  const { points } = currentDraft().plan;
  editPlan(
    { points: edit(points, index, value) },
    `${run} ${points[index].id}`,
  );
};

/** Each letter typed or step tapped is saved, and one undo takes back them all. */
export const renameAt = editInRun(renamePoint, "name");
export const pauseAt = editInRun(setPause, "pause");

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
      [ride.id]: resumes ? carried.draft : draftToEdit(ride, randomId()),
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
  const { original, requestId } = currentDraft();
  const ride = await loadRide({ id: original.id });
  let carried;
  updateDraft((edit) => (carried = rebased(edit, ride)).draft, requestId);
  return carried ? rebaseText(carried) : null;
}

/** Starts again: from nothing, or from the ride as the server now has it. */
export async function startOver() {
  const { original, requestId } = currentDraft();
  const clean = original
    ? draftToEdit(await loadRide({ id: original.id }), randomId())
    : emptyDraft(randomId());
  updateDraft(() => clean, requestId);
}
