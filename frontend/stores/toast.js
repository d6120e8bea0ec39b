import { create } from "zustand";

/**
 * `toasts` are `{id, text, title?, tone?, notice?}`, shown over whichever screen
 * is open. `covers` names the sheets and other modals that are open, topmost last.
 */
export const useToastStore = create(() => ({ toasts: [], covers: [] }));

let lastId = 0;

/** Drops the toasts that `isGone` picks, and adds any that are given. */
export const replaceToasts = (isGone, ...added) =>
  useToastStore.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => !isGone(toast)),
      ...added.map((toast) => ({ ...toast, id: ++lastId })),
    ],
  }));

export const hideToast = (id) => replaceToasts((toast) => toast.id === id);

/** The answer to a tap. It replaces the last, and never a notice's banner. */
export const showToast = (toast) =>
  replaceToasts(({ notice }) => !notice, toast);

export const showFailure = ({ message }) =>
  showToast({ text: message, tone: "danger" });

/** Returns the function that takes the cover away again. */
export function addCover(id) {
  useToastStore.setState(({ covers }) => ({ covers: [...covers, id] }));
  return () =>
    useToastStore.setState(({ covers }) => ({
      covers: covers.filter((other) => other !== id),
    }));
}
