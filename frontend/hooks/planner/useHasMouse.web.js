import { useSyncExternalStore } from "react";

const query = matchMedia("(hover: hover) and (pointer: fine)");

function subscribe(onChange) {
  query.addEventListener("change", onChange);
  return () => query.removeEventListener("change", onChange);
}

export default function useHasMouse() {
  return useSyncExternalStore(subscribe, () => query.matches);
}
