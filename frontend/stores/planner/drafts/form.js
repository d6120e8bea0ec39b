import {
  FIELDS,
  MESSAGES,
  check,
  fromLocalText,
  isLocalText,
  ownFieldSchemas,
  ownFieldsOf,
  rideFieldsOfPlan,
  wallClock,
  whyNotKickoff,
  whyNotMeeting,
} from "#rules";
import { hasEnds } from "../points";
import { isSameContent, keysOf } from "./content";
import suggestedTitle from "./suggestedTitle";

const USUAL_KICKOFF = "09:00";

/** The title as typed, or until then an imported file's, or one that follows the route. */
export const titleOf = ({ title, plan }) =>
  title ?? plan.title ?? suggestedTitle(plan.points);

/** The draft's content as it would be sent. */
export const sendableKeysOf = (draft) =>
  keysOf(
    hasEnds(draft.plan.points) ? { ...draft, title: titleOf(draft) } : draft,
  );

/** Whether the draft has been sent with no answer, and is still what every try sent. */
export const isAsSent = (draft) =>
  draft.unanswered.length > 0 &&
  draft.unanswered.every((keys) => isSameContent(keys, sendableKeysOf(draft)));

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

function kickoffErrorsOf(draft, route, now) {
  const kickoffAt = kickoffOf(draft, route.zone);
  if (kickoffAt === undefined) return { kickoff: MESSAGES.kickoffInvalid };
  const isSet = setsKickoff(draft, route);
  const kickoff = isSet && whyNotKickoff(kickoffAt, now)?.message;
  if (kickoff) return { kickoff };
  const { meetMinutes, original } = draft;
  const meeting =
    (isSet || original.keys.meetMinutes !== String(meetMinutes)) &&
    whyNotMeeting({ kickoffAt, meetMinutes }, now);
  return { kickoff: null, ...(meeting && { meetMinutes: meeting.message }) };
}

const fieldsOf = (draft) => ownFieldsOf({ ...draft, title: titleOf(draft) });

/** A message, or null, for each field of step 2. */
export function errorsOf(draft, route, now) {
  const values = { ...fieldsOf(draft), message: draft.message };
  const schemas = { ...ownFieldSchemas(), message: FIELDS.message };
  const errors = Object.entries(schemas).map(([field, schema]) => [
    field,
    check(schema, values[field]).message,
  ]);
  return {
    ...Object.fromEntries(errors),
    ...kickoffErrorsOf(draft, route, now),
  };
}

/** The body of `POST /rides`, or of `PATCH /rides/:id` for an edit, less its revision and request id. */
export const rideBodyOf = (draft, route) => ({
  ...fieldsOf(draft),
  ...(setsKickoff(draft, route) && { kickoffLocal: draft.kickoffLocal }),
  ...rideFieldsOfPlan(draft.plan),
  heldLines: draft.plan.heldLines,
  ...(draft.message && { message: draft.message }),
});

/** The draft in a ride's shape, for the parts that show a ride. */
export const previewOf = (draft, route) => ({
  ...route,
  ...rideFieldsOfPlan(draft.plan),
  ...fieldsOf(draft),
  kickoffAt: kickoffOf(draft, route.zone) ?? null,
});
