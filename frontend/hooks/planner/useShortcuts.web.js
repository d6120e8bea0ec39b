import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

const PLAIN_KEYS = { Delete: "remove", Backspace: "remove", Escape: "close" };

function commandOf({ key, ctrlKey, metaKey, shiftKey, altKey }) {
  if (altKey) return undefined;
  if (!ctrlKey && !metaKey) return PLAIN_KEYS[key];
  const letter = key.toLowerCase();
  if (letter === "z") return shiftKey ? "redo" : "undo";
  return letter === "y" && ctrlKey ? "redo" : undefined;
}

/** A dialog keeps all its keys, and a text field those that edit its text. */
function isForTarget({ target }, command) {
  if (target.closest("dialog, [role=dialog]")) return true;
  if (!target.matches("input, textarea") || command === "close") return false;
  return command === "remove" || target.value !== "";
}

export default function useShortcuts(commands) {
  const isFocused = useIsFocused();

  const handleKey = useEffectEvent((event) => {
    const command = commandOf(event);
    if (!commands[command] || isForTarget(event, command)) return;
    event.preventDefault();
    commands[command]();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listening = new AbortController();
    // In the capture phase, as a text field lets no key bubble.
    window.addEventListener("keydown", (event) => handleKey(event), {
      capture: true,
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [isFocused]);
}
