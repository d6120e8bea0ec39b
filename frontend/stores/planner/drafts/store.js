import { create } from "zustand";
import { whyNotPlan } from "#rules";
import { useSessionStore } from "@/stores/session";
import { showFailure } from "@/stores/toast";
import { withPlan } from "./history";
import { emptyDraft, isBlank } from "./shape";
import {
  parkDrafts,
  readDrafts,
  readParkedDrafts,
  writeDrafts,
} from "./storage";

/**
 * A new ride and each edit are separate drafts, so that opening one never costs another.
 *
 * @typedef {object} Drafts
 * @property {?string} ownerId Whose they are. Null until someone signs in, who then has them.
 * @property {import("./shape").Draft} fresh
 * @property {Record<string, import("./shape").Draft>} edits By ride id.
 * @property {?string} editingId The edit that is open, in place of `fresh`.
 * @property {Record<string, object>} setAside By saved route, the step 2 of a draft that became it.
 */

/** @returns {Drafts} */
const noDrafts = (ownerId = null) => ({
  ownerId,
  fresh: emptyDraft(),
  edits: {},
  editingId: null,
  setAside: {},
});

export const useDraftStore = create(() => ({
  ...noDrafts(),
  isRestored: false,
}));

const { getState, setState } = useDraftStore;

export const selectDraft = ({ fresh, edits, editingId }) =>
  edits[editingId] ?? fresh;

export const currentDraft = () => selectDraft(getState());

export function keepDrafts(changes) {
  setState(changes);
  writeDrafts(getState());
}

/**
 * The one way to change a draft: the open one, or the one with that `id` if it
 * is still kept. `changes` are its new fields, or a function from the draft to
 * them. Their `plan` need hold only what changes, and makes a step of the undo
 * history unless they set the history themselves. Steps in a row with the same
 * `run` undo as one. A plan past a limit is refused aloud, and gives false.
 */
export function editDraft(changes, { id = currentDraft().id, run } = {}) {
  const { fresh, edits } = getState();
  const draft = [fresh, ...Object.values(edits)].find((each) => each.id === id);
  if (!draft) return false;
  const fields = typeof changes === "function" ? changes(draft) : changes;
  if (fields === draft) return true;
  let next = { ...draft, ...fields };
  if (fields.plan && !fields.past) {
    const plan = { ...draft.plan, ...fields.plan };
    const message = whyNotPlan(plan);
    if (message) {
      showFailure({ message });
      return false;
    }
    next = withPlan({ ...next, plan: draft.plan }, plan, run);
  }
  keepDrafts(
    draft === fresh
      ? { fresh: next }
      : { edits: { ...edits, [draft.original.id]: next } },
  );
  return true;
}

export function closeDraft({ id, original }) {
  if (!original) return editDraft(emptyDraft(), { id });
  const { edits, editingId } = getState();
  const { [original.id]: closed, ...others } = edits;
  if (closed?.id !== id) return;
  keepDrafts({
    edits: others,
    editingId: editingId === original.id ? null : editingId,
  });
}

async function takeBackParked(ownerId) {
  const parked = await readParkedDrafts(ownerId);
  const isFree = getState().ownerId === ownerId && isBlank(getState().fresh);
  if (!parked || !isFree) return;
  keepDrafts({ ...parked, edits: { ...parked.edits, ...getState().edits } });
  await parkDrafts(ownerId, null);
}

/**
 * Drafts outlast their owner's session, so that signing in again carries on.
 * When somebody else signs in, they are put away until their owner is back.
 */
async function followSession() {
  const id = useSessionStore.getState().user?.id;
  const drafts = getState();
  if (!id || !drafts.isRestored) return;
  if (drafts.ownerId === null) keepDrafts({ ownerId: id });
  else if (drafts.ownerId !== id) {
    parkDrafts(drafts.ownerId, drafts);
    keepDrafts(noDrafts(id));
  }
  await takeBackParked(id);
}

/** Resolves once the store holds what this device kept for whoever is signed in. */
export async function loadDrafts() {
  if (!getState().isRestored) {
    const stored = await readDrafts();
    if (!getState().isRestored) setState({ ...stored, isRestored: true });
  }
  await followSession();
}

useSessionStore.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) loadDrafts();
});

/** For signing out: the next rider on this device starts clean. */
export function forgetDrafts() {
  const { ownerId } = getState();
  if (ownerId) parkDrafts(ownerId, null);
  keepDrafts({ ...noDrafts(), isRestored: true });
}
