import { AppState } from "react-native";

/** Calls `handler` each time the app returns to the foreground. Returns a stop function. */
export function onForeground(handler) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") handler();
  });
  return () => subscription.remove();
}
