import { LRUCache } from "lru-cache";
import { DAY, MINUTE, toLocalText } from "#rules";
import { zoneOf } from "../../lib/timeZones.js";

// The library is large, and most rides pass no dated road, so it loads on demand.
const schedules = new LRUCache({
  max: 1000,
  ignoreFetchAbort: true,
  async fetchMethod(when) {
    const { default: OpeningHours } = await import("opening_hours");
    // Holidays need a country's calendar, which we lack. The rest of the rule still holds.
    const text = when.replace(/\s*,\s*[PS]H\b|\b[PS]H\s*,\s*/g, "");
    try {
      return text.split(/\s+AND\s+/i).map((part) => new OpeningHours(part));
    } catch {
      return []; // Not about time: a weight, snow, a permit.
    }
  },
});

async function holds(when, wallClock) {
  const parts = await schedules.fetch(when);
  return parts.length > 0 && parts.every((part) => part.getState(wallClock));
}

async function isClosed({ closed, rules }, wallClock) {
  let state = closed;
  for (const { open, when } of rules)
    if (await holds(when, wallClock)) state = !open;
  return state;
}

/** The dated stretches that are shut when the group enters or leaves them. */
export default async function closedStretches(
  stretches,
  { kickoffAt, pauses, timezone },
) {
  const found = [];
  for (const stretch of stretches) {
    const paused = pauses
      .slice(0, stretch.leg)
      .reduce((sum, minutes) => sum + minutes, 0);
    const checks = [stretch.fromSeconds, stretch.toSeconds].map((seconds) => {
      const time = kickoffAt + paused * MINUTE + seconds * 1000;
      // The library reads a Date's local fields, so these are set to the ride's wall clock.
      return isClosed(
        stretch.closure,
        new Date(toLocalText(time, zoneOf(timezone, time - DAY, time))),
      );
    });
    if ((await Promise.all(checks)).includes(true)) found.push(stretch);
  }
  return found;
}
