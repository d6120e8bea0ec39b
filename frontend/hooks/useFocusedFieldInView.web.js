/** A browser scrolls to the focused field by itself. */
export default function useFocusedFieldInView() {
  return null;
}
