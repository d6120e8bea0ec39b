import { useEffect, useId } from "react";
import { bannerShown, dismissToast, openNotice } from "@/stores/notices";
import { addCover, useToastStore } from "@/stores/toast";

/** For a modal: while it is open, toasts show inside it. Gives its id. */
export function useCover() {
  const id = useId();
  useEffect(() => addCover(id), [id]);
  return id;
}

/** The id of the modal that is open on top, if any. */
export const useTopCover = () =>
  useToastStore(({ covers }) => covers[covers.length - 1]);

const HANDLERS = {
  onShown: ({ notice }) => notice && bannerShown(notice),
  onOpen: ({ notice }) => notice && openNotice(notice),
  onHide: dismissToast,
};

/** The toasts to draw in a modal, or with no `cover` over the screens. */
export default function useToasts(cover) {
  const toasts = useToastStore((state) => state.toasts);
  const isOnTop = useTopCover() === cover;
  // Notices take turns, and the answer to a tap never waits behind them.
  const banner = toasts.find(({ notice }) => notice);
  const shown = toasts.filter((toast) => toast === banner || !toast.notice);
  return { toasts: isOnTop ? shown : [], handlers: HANDLERS };
}
