import { create } from "zustand";

/** A queue of `{id, text, title?, tone?, rideId?}`, shown over whichever screen is open. */
export const useToastStore = create(() => ({ toasts: [] }));

let lastId = 0;

const keepToasts = (keep, ...added) =>
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(keep), ...added],
  }));

export const hideToast = (id) => keepToasts((toast) => toast.id !== id);

/** The newest word on a ride replaces the last, as one plain message does another. */
export const showToast = (toast) =>
  keepToasts(({ rideId }) => rideId !== toast.rideId, {
    ...toast,
    id: ++lastId,
  });

export const showFailure = ({ message }) =>
  showToast({ text: message, tone: "danger" });
