import { create } from "zustand";
import { whyNotPlan } from "#rules";
import { randomId } from "@/platform/ids";
import { loadRide } from "@/stores/rides";
import { showFailure } from "@/stores/toast";
import {
  draftToEdit,
  draftToRepeat,
  emptyDraft,
  hasSameContent,
  withPlan,
} from "./draft";
import { renamePoint, setPause } from "./points";
import { readDrafts, writeDrafts } from "./storedDrafts";

const noDrafts = () => ({
  fresh: emptyDraft(randomId()),
  edit: null,
  isEditing: false,
});

/**
 * What the rider has asked for. A new ride (`fresh`) and an edit are separate
 * drafts, so that opening one never costs the other.
 */
export const useDraftStore = create(() => ({
  ...noDrafts(),
  isRestored: false,
}));

const { getState, setState } = useDraftStore;

export const selectDraft = (state) =>
  state.isEditing ? state.edit : state.fresh;

export const currentDraft = () => selectDraft(getState());

function keep(changes) {
  setState(changes);
  writeDrafts(getState());
}

export async function restoreDrafts() {
  if (getState().isRestored) return;
  const stored = await readDrafts();
  if (!getState().isRestored) setState({ ...stored, isRestored: true });
}

/** For signing out: the next rider on this device starts clean. */
export const forgetDrafts = () => keep({ ...noDrafts(), isRestored: true });

/** Changes the open draft, or the one with that `requestId` if it is still kept. */
export function updateDraft(change, requestId = currentDraft().requestId) {
  for (const slot of ["fresh", "edit"]) {
    const draft = getState()[slot];
    if (draft?.requestId !== requestId) continue;
    const changed = change(draft);
    if (changed !== draft) keep({ [slot]: changed });
  }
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

export const openFresh = () => keep({ isEditing: false });

export const openRepeat = (ride) =>
  keep({
    fresh: draftToRepeat(ride, randomId(), Date.now()),
    isEditing: false,
  });

/** Returns true when it carries on from unsaved changes to that ride. */
export function openEdit(ride) {
  const clean = draftToEdit(ride, randomId());
  const { edit } = getState();
  const resumes =
    edit?.original?.id === ride.id &&
    edit.original.revision === ride.revision &&
    !hasSameContent(edit, clean);
  keep({ edit: resumes ? edit : clean, isEditing: true });
  return resumes;
}

/** Starts again: from nothing, or from the ride as the server now has it. */
export async function startOver() {
  const { original, requestId } = currentDraft();
  const clean = original
    ? draftToEdit(await loadRide({ id: original.id }), randomId())
    : emptyDraft(randomId());
  updateDraft(() => clean, requestId);
}

export function closeDraft({ requestId }) {
  const { fresh, edit } = getState();
  if (edit?.requestId === requestId) keep({ edit: null, isEditing: false });
  if (fresh.requestId === requestId) keep({ fresh: emptyDraft(randomId()) });
}
