/** Runs `{undo, redo, remove, close}` from a keyboard, which only the web twin listens to. */
export default function useShortcuts() {}
