import { DAY, HOUR, LIMITS, MINUTE } from "./limits.js";
import { MESSAGES } from "./messages.js";
import { finishTimeOf, meetTimeOf } from "./timetable.js";
import { toMillis } from "./zone.js";

// Each `whyNot…` returns null when the action is allowed, and otherwise the
// refusal as the API gives it: `{status, code, message}`.

const refusal = (status, code) => ({ status, code, message: MESSAGES[code] });

export const completionTimeOf = (ride) =>
  toMillis(ride.kickoffAt) + ride.durationSeconds * 1000 + 2 * HOUR;

/** The later of its completion and its timetable's end, since long pauses outlast the first. */
export const closingTimeOf = (ride) =>
  Math.max(completionTimeOf(ride), finishTimeOf(ride));

/** The API's `status`. Words for riders follow `progressOf`, which counts pauses. */
export function rideStatus(ride, now) {
  if (ride.canceledAt) return "canceled";
  return now >= completionTimeOf(ride) ? "completed" : "scheduled";
}

export const isUpcoming = (ride, now) =>
  !ride.canceledAt && toMillis(ride.kickoffAt) > now;

function whyNotUpcoming(ride, now) {
  if (ride.canceledAt) return refusal(409, "rideCanceled");
  return isUpcoming(ride, now) ? null : refusal(409, "rideStarted");
}

export const whyNotRsvp = (ride, userId, now) =>
  ride.organizerId === userId
    ? refusal(403, "organizerRsvp")
    : whyNotUpcoming(ride, now);

export const whyNotEdit = (ride, userId, now) =>
  ride.organizerId === userId
    ? whyNotUpcoming(ride, now)
    : refusal(403, "organizerOnly");

/** A ride can be called off after kickoff too, until it completes. */
export const whyNotCancel = (ride, userId, now) =>
  ride.organizerId === userId && rideStatus(ride, now) === "scheduled"
    ? null
    : whyNotEdit(ride, userId, now);

/** A message changes nothing of the ride, so it can be sent all through the day. */
export function whyNotMessage(ride, userId, now) {
  const refused = whyNotEdit(ride, userId, now);
  if (refused?.code !== "rideStarted") return refused;
  return now < closingTimeOf(ride) ? null : refusal(409, "rideOver");
}

/** The `whyNot…` that a `PATCH` with this body must pass. */
export const ruleForEdit = ({ message, requestId, revision, ...fields }) =>
  message !== undefined && Object.keys(fields).length === 0
    ? whyNotMessage
    : whyNotEdit;

/** `kickoff` is null in a skipped clock hour. */
export const whyNotOnTheClock = (kickoff) =>
  kickoff === null ? refusal(400, "kickoffSkipped") : null;

/** For a kickoff being set or changed. */
export function whyNotKickoff(kickoff, now) {
  if (kickoff === null) return whyNotOnTheClock(kickoff);
  const ahead = toMillis(kickoff) - now;
  if (ahead < LIMITS.kickoffMinMinutes * MINUTE) {
    return refusal(400, "kickoffTooSoon");
  }
  return ahead > LIMITS.kickoffMaxDays * DAY
    ? refusal(400, "kickoffTooFar")
    : null;
}

/** For a kickoff or a meeting time being set or changed. */
export const whyNotMeeting = (ride, now) =>
  meetTimeOf(ride) < now ? refusal(400, "meetingPassed") : null;
