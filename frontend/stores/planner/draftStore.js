import { create } from "zustand";
import { randomId } from "@/platform/ids";
import { emptyDraft } from "./draft";
import { writeDrafts } from "./storedDrafts";

/**
 * A new ride and each edit are separate drafts, so that opening one never costs another.
 *
 * @typedef {object} Drafts
 * @property {?string} ownerId Whose they are. Null until someone signs in, who then has them.
 * @property {import("./draft").Draft} fresh
 * @property {Record<string, import("./draft").Draft>} edits By ride id.
 * @property {?string} editingId The edit that is open, in place of `fresh`.
 * @property {Record<string, object>} setAside By saved route, the step 2 of a draft that became it.
 */

/** @returns {Drafts} */
export const noDrafts = (ownerId = null) => ({
  ownerId,
  fresh: emptyDraft(randomId()),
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

/** Changes the open draft, or the one with that `requestId` if it is still kept. */
export function updateDraft(change, requestId = currentDraft().requestId) {
  const { fresh, edits } = getState();
  const draft = [fresh, ...Object.values(edits)].find(
    (each) => each.requestId === requestId,
  );
  const changed = draft && change(draft);
  if (changed === draft) return;
  keepDrafts(
    draft === fresh
      ? { fresh: changed }
      : { edits: { ...edits, [draft.original.id]: changed } },
  );
}

export function closeDraft({ requestId, original }) {
  const { edits, editingId } = getState();
  if (!original) return updateDraft(() => emptyDraft(randomId()), requestId);
  const { [original.id]: closed, ...others } = edits;
  if (closed?.requestId !== requestId) return;
  keepDrafts({
    edits: others,
    editingId: editingId === original.id ? null : editingId,
  });
}
