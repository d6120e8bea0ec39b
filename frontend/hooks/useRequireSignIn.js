import { currentRider, promptSignIn } from "@/stores/session";

function requireSignIn(then, reason) {
  if (currentRider()) then?.();
  else promptSignIn({ then, reason });
}

/** `requireSignIn(then, reason?)` runs `then` now, or once Sign-in has returned here. */
export default function useRequireSignIn() {
  return requireSignIn;
}
