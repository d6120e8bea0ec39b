import { LIMITS } from "#rules";

/** At most `count` of some items, spread evenly over them. */
export const evenly = (items, count) =>
  items.length <= count
    ? items
    : Array.from(
        { length: count },
        (_, i) => items[Math.floor(((i + 0.5) * items.length) / count)],
      );

/** Keeps the stops that a ride has room for, and says so. `total` counts any set aside already. */
export function stopsThatFit(stops, losses, total = stops.length) {
  const kept = evenly(stops, LIMITS.stops);
  losses.add(
    total - kept.length,
    `The file names ${total} stops, and a ride has room for ${LIMITS.stops}. The rest are not stops here`,
  );
  return kept;
}
