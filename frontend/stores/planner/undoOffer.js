import { replaceToasts, showToast } from "@/stores/toast";
import { currentDraft, editDraft, undo, useDraftStore } from "./drafts";

/** Says what else the last edit did, with Undo. The offer ends at the next step, which it would undo instead. */
export function offerUndo(text) {
  const { id, past } = currentDraft();
  const action = { label: "Undo", onPress: () => editDraft(undo) };
  showToast({ text, action });
  const stop = useDraftStore.subscribe(() => {
    const draft = currentDraft();
    if (draft.id === id && draft.past.length === past.length) return;
    stop();
    replaceToasts((toast) => toast.action === action);
  });
}
