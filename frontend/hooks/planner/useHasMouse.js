/** Whether hints should speak of clicks and keys. */
export default function useHasMouse() {
  return false;
}
