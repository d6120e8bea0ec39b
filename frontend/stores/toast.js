import { create } from "zustand";

const SHOWN_MS = 6000;

/** `toast` is `{text, title?, tone?, rideId?}`, shown over whichever screen is open. */
export const useToastStore = create(() => ({ toast: null }));

let timer;

export function hideToast() {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}

export function showToast(toast) {
  clearTimeout(timer);
  useToastStore.setState({ toast });
  timer = setTimeout(hideToast, SHOWN_MS);
}

export const showFailure = ({ message }) =>
  showToast({ text: message, tone: "danger" });
