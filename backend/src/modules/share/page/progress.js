import { formatClockAfter, timetableOf, toMillis } from "#rules";

/**
 * Where a ride stands by its timetable. `phase` is upcoming, underWay, finished
 * or canceled. Under way, `next` is the row that the group is at or riding to.
 */
export function progressOf(view, now) {
  if (view.canceledAt) return { phase: "canceled" };
  if (now < toMillis(view.kickoffAt)) return { phase: "upcoming" };
  const rows = timetableOf(view);
  const next = rows.findIndex((row) => now < (row.leaveAt ?? row.arriveAt));
  if (next < 0) return { phase: "finished" };

  const clock = (time) => formatClockAfter(time, now, view.zone);
  const { place, arriveAt, leaveAt } = rows[next];
  const where =
    now >= arriveAt
      ? `at ${place.name}, leaving at ${clock(leaveAt)}`
      : `between ${rows[next - 1].place.name} and ${place.name}, due there at ${clock(arriveAt)}`;
  // The time is named so that the words stay true in a tab left open.
  const text = `At ${clock(now)} the timetable puts the group ${where}.`;
  return { phase: "underWay", next, place, text };
}
