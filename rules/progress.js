import { formatClockAfter, isSameDay } from "./format.js";
import { HOUR } from "./limits.js";
import { finishTimeOf, meetTimeOf, timetableOf } from "./timetable.js";
import { toMillis } from "./zone.js";

/**
 * @typedef {object} Progress
 * @property {"upcoming" | "underWay" | "finished" | "canceled"} phase
 * @property {string} label The phase in a word or two.
 * @property {number} [next] Under way, the timetable's row that the group is at or riding to.
 * @property {import("./plan.js").PlanPoint} [place] That row's place.
 * @property {string} [text] Where the timetable puts the group.
 */

const LABELS = {
  upcoming: "It’s on",
  underWay: "Under way",
  finished: "Finished",
  canceled: "Canceled",
};

const inPhase = (phase) => ({ phase, label: LABELS[phase] });

/** How far a ride has got by its timetable, pauses included. @returns {Progress} */
export function progressOf(ride, now, reader) {
  if (ride.canceledAt) return inPhase("canceled");
  if (now < toMillis(ride.kickoffAt)) return inPhase("upcoming");
  const rows = timetableOf(ride);
  const next = rows.findIndex((row) => now < (row.leaveAt ?? row.arriveAt));
  if (next < 0) return inPhase("finished");

  const clock = (time) => formatClockAfter(time, now, ride.zone, reader);
  const { place, arriveAt, leaveAt } = rows[next];
  const where =
    now >= arriveAt
      ? `at ${place.name}, leaving at ${clock(leaveAt)}`
      : `between ${rows[next - 1].place.name} and ${place.name}, due there at ${clock(arriveAt)}`;
  // The time is named so that the words stay true on a screen left open.
  const text = `At ${clock(now)} the timetable puts the group ${where}.`;
  return { ...inPhase("underWay"), next, place, text };
}

/** Whether the ride is still to come or under way. */
export const isLive = (ride, now) =>
  ["upcoming", "underWay"].includes(progressOf(ride, now).phase);

/** Riders come early and finish late, which around midnight is on another date. */
const DAY_MARGIN_MS = 3 * HOUR;

/** Whether it is the day of the ride, in its own zone. */
export function isOnTheDay(ride, now) {
  const [meet, finish] = [meetTimeOf(ride), finishTimeOf(ride)];
  return (
    (now > meet - DAY_MARGIN_MS && now < finish + DAY_MARGIN_MS) ||
    isSameDay(now, ride.kickoffAt, ride.zone)
  );
}
