import {
  FIELDS,
  LIMITS,
  MESSAGES,
  MINUTE,
  addLocalDays,
  check,
  clipText,
  fromLocalText,
  isLocalText,
  optionsOf,
  planOfRide,
  rideFieldsOfPlan,
  toLocalText,
  wallClock,
  whyNotKickoff,
} from "#rules";
import { NO_POINTS, isLoop, nameOf, nameUnnamed, pointsFrom } from "./points";

// A draft is a `plan` (`{points, style, avoid, title?}`) with its undo history, and the
// fields of step 2. `title` and `kickoffLocal` are null until the rider sets
// them. `original` names the ride being edited, and is null for a new one.
// `unanswered` is the body of a Post whose outcome is not known.

const UNDO_STEPS = 100;
const USUAL_KICKOFF = "09:00";

export const EMPTY_PLAN = { points: NO_POINTS, ...optionsOf({}) };

export const NO_HISTORY = { past: [], future: [], run: null };

export const emptyDraft = (requestId) => ({
  plan: EMPTY_PLAN,
  ...NO_HISTORY,
  title: null,
  kickoffLocal: null,
  notes: "",
  original: null,
  requestId,
  unanswered: null,
});

/** Any plan, ready to edit. */
export const editablePlanOf = (plan) => ({
  points: pointsFrom(plan.points),
  ...optionsOf(plan),
});

const copyOf = (ride, requestId) => ({
  ...emptyDraft(requestId),
  plan: editablePlanOf(planOfRide(ride)),
  title: ride.title,
  kickoffLocal: toLocalText(ride.kickoffAt, ride.zone),
  notes: ride.notes,
});

export function draftToEdit(ride, requestId) {
  const draft = copyOf(ride, requestId);
  const { id, revision, timezone } = ride;
  const { kickoffLocal } = draft;
  return { ...draft, original: { id, revision, timezone, kickoffLocal } };
}

/** The same weekday and wall-clock time, in the first later week still to come. */
export function draftToRepeat(ride, requestId, now) {
  const draft = copyOf(ride, requestId);
  const soonest = toLocalText(
    now + LIMITS.kickoffMinMinutes * MINUTE,
    ride.zone,
  );
  let { kickoffLocal } = draft;
  do kickoffLocal = addLocalDays(kickoffLocal, 7);
  while (kickoffLocal <= soonest);
  return { ...draft, kickoffLocal };
}

export const isBlank = ({ plan, title, notes }) =>
  !plan.points.some(Boolean) && !title && !notes;

export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const hasSameContent = (a, b) =>
  ["plan", "title", "kickoffLocal", "notes"].every((field) =>
    isSame(a[field], b[field]),
  );

/**
 * One undoable step. Steps in a row that name the same `run`, such as the
 * letters of a name, undo as one.
 */
export function withPlan(draft, plan, run = null) {
  if (isSame(plan, draft.plan)) return draft;
  const past =
    run !== null && run === draft.run
      ? draft.past
      : [...draft.past, draft.plan].slice(-UNDO_STEPS);
  return { ...draft, plan, past, future: [], run };
}

export function undo(draft) {
  const { plan, past, future } = draft;
  if (past.length === 0) return draft;
  return {
    ...draft,
    plan: past[past.length - 1],
    past: past.slice(0, -1),
    future: [plan, ...future],
    run: null,
  };
}

export function redo(draft) {
  const { plan, past, future } = draft;
  if (future.length === 0) return draft;
  return {
    ...draft,
    plan: future[0],
    past: [...past, plan],
    future: future.slice(1),
    run: null,
  };
}

/** Names a pin in every step of the history, without adding a step. */
export function withPinName(draft, place) {
  const named = (plan) => {
    const points = nameUnnamed(plan.points, place);
    return points === plan.points ? plan : { ...plan, points };
  };
  const { plan, past, future } = draft;
  if ([plan, ...past, ...future].every((step) => named(step) === step)) {
    return draft;
  }
  return {
    ...draft,
    plan: named(plan),
    past: past.map(named),
    future: future.map(named),
  };
}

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
});

/** The body of `POST /rides`, or of `PATCH /rides/:id` for an edit. */
export const rideBodyOf = (draft, route) => ({
  title: titleOf(draft),
  notes: draft.notes,
  ...(setsKickoff(draft, route) && { kickoffLocal: draft.kickoffLocal }),
  ...rideFieldsOfPlan(draft.plan),
  requestId: draft.requestId,
  ...(draft.original && { revision: draft.original.revision }),
});

/** The draft in a ride's shape, for the parts that show a ride. */
export const previewOf = (draft, route) => ({
  ...route,
  ...rideFieldsOfPlan(draft.plan),
  kickoffAt: kickoffOf(draft, route.zone) ?? null,
});
