/** How many loops, or ways for a leg, are offered. */
export const WANTED = 3;

/** The most that a good ride misses its time or distance by, rides twice, and shares with another. */
export const MARKS = { off: 0.1, retraced: 0.1, shared: 0.7 };

export const isGood = ({ off, retraced }) =>
  Math.abs(off) <= MARKS.off && retraced <= MARKS.retraced;
