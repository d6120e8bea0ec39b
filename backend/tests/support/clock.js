import { toMillis } from "#rules";

/** A clock that tests move. It stands still from `start`, or else follows real time. */
export function createTestClock(start) {
  const base = start === undefined ? Date.now : () => toMillis(start);
  let shift = 0;
  return {
    now: () => base() + shift,
    advance(millis) {
      shift += millis;
    },
    set(time) {
      shift = toMillis(time) - base();
    },
  };
}
