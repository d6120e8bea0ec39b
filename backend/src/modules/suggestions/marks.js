/** How many loops, or ways for a leg, are offered. */
export const WANTED = 3;

/**
 * The most that a good loop misses its time or distance by, rides twice and
 * shares with another, and the bend share that the first should have, and
 * the one aimed at, since a line's bends measure a little differently each time it shifts.
 */
export const MARKS = {
  off: 0.1,
  retraced: 0.1,
  shared: 0.7,
  bends: 0.17,
  surelyBends: 0.185,
};

export const isGood = ({ off, retraced }) =>
  Math.abs(off) <= MARKS.off && retraced <= MARKS.retraced;
