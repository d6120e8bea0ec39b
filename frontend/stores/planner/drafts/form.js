import {
  FIELDS,
  LIMITS,
  MESSAGES,
  check,
  clipText,
  fromLocalText,
  isLocalText,
  rideFieldsOfPlan,
  wallClock,
  whyNotKickoff,
} from "#rules";
import { hasEnds, isLoop, nameOf } from "../points";
import { keysOf } from "./content";

const USUAL_KICKOFF = "09:00";

/** "Market Street, Peel" and "Near Peel" are both Peel. */
const townOf = (point) =>
  nameOf(point)
    .split(", ")
    .pop()
    .replace(/^Near /, "");

function suggestedTitle(points) {
  const [from, to] = [points[0], points[points.length - 1]].map(townOf);
  const title = isLoop(points) ? `Loop from ${from}` : `${from} to ${to}`;
  return clipText(title, LIMITS.title.max);
}

/** The title as typed, or until then an imported file's, or one that follows the route. */
export const titleOf = ({ title, plan }) =>
  title ?? plan.title ?? suggestedTitle(plan.points);

/** The draft's content as it would be sent. */
export const sendableKeysOf = (draft) =>
  keysOf(
    hasEnds(draft.plan.points) ? { ...draft, title: titleOf(draft) } : draft,
  );

/** The kickoff that step 2 starts from. */
export function comingSundayMorning(zone, now) {
  const today = wallClock(now, zone);
  const sunday = today.add(7 - today.day(), "day");
  return `${sunday.format("YYYY-MM-DD")}T${USUAL_KICKOFF}`;
}

/** Epoch milliseconds; null in a skipped hour, and undefined when it is no time. */
export const kickoffOf = ({ kickoffLocal }, zone) =>
  isLocalText(kickoffLocal) && kickoffLocal.startsWith("20")
    ? fromLocalText(kickoffLocal, zone)
    : undefined;

/** A start moved into another zone moves the kickoff with it. */
const setsKickoff = ({ original, kickoffLocal }, route) =>
  original?.kickoffLocal !== kickoffLocal ||
  original.timezone !== route.timezone;

function kickoffError(draft, route, now) {
  if (!setsKickoff(draft, route)) return null;
  const kickoff = kickoffOf(draft, route.zone);
  if (kickoff === undefined) return MESSAGES.kickoffInvalid;
  return whyNotKickoff(kickoff, now)?.message ?? null;
}

/** A message, or null, for each field of step 2. */
export const errorsOf = (draft, route, now) => ({
  title: check(FIELDS.title, titleOf(draft)).message,
  kickoff: kickoffError(draft, route, now),
  notes: check(FIELDS.notes, draft.notes).message,
  message: check(FIELDS.message, draft.message).message,
});

/** The body of `POST /rides`, or of `PATCH /rides/:id` for an edit, less its revision. */
export const rideBodyOf = (draft, route) => ({
  title: titleOf(draft),
  notes: draft.notes,
  meetMinutes: draft.meetMinutes,
  audience: draft.audience,
  ...(setsKickoff(draft, route) && { kickoffLocal: draft.kickoffLocal }),
  ...rideFieldsOfPlan(draft.plan),
  requestId: draft.requestId,
  ...(draft.message && { message: draft.message }),
});

/** The draft in a ride's shape, for the parts that show a ride. */
export const previewOf = (draft, route) => ({
  ...route,
  ...rideFieldsOfPlan(draft.plan),
  meetMinutes: draft.meetMinutes,
  kickoffAt: kickoffOf(draft, route.zone) ?? null,
});
