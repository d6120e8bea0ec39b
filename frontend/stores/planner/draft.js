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
  rideFieldsOfPlan,
  toLocalText,
  wallClock,
  whyNotKickoff,
} from "#rules";
import {
  contentOfRide,
  isSameContent,
  keysOf,
  originalOf,
} from "./draftContent";
import { NO_POINTS, hasEnds, isLoop, nameOf, nameUnnamed } from "./points";

export { editablePlanOf } from "./draftContent";

/**
 * A ride in the making: a plan with its undo history, and the fields of step 2.
 *
 * @typedef {object} Draft
 * @property {import("#rules").Plan & {title?: string}} plan Each point has an `id`, and either end may be null.
 * @property {?string} title Null until the rider sets it.
 * @property {?string} kickoffLocal Likewise.
 * @property {number} meetMinutes
 * @property {string} notes
 * @property {string} audience
 * @property {string} message For an edit, to its riders.
 * @property {?object} original The ride being edited, as `originalOf` gives it.
 * @property {?{id: string, name: string, planKey: string}} savedRoute The one that its plan came from.
 * @property {string} requestId Names the draft, and makes its tries one request.
 * @property {import("./draftContent").ContentKeys[]} unanswered What was sent with no word back.
 * @property {import("./draftContent").ContentKeys} [copied] What it held when it was copied from a ride.
 */

const UNDO_STEPS = 100;
const USUAL_KICKOFF = "09:00";

export const EMPTY_PLAN = { points: NO_POINTS, ...optionsOf({}) };

export const NO_HISTORY = { past: [], future: [], run: null };

/** @returns {Draft} */
export const emptyDraft = (requestId) => ({
  plan: EMPTY_PLAN,
  ...NO_HISTORY,
  title: null,
  kickoffLocal: null,
  meetMinutes: 0,
  notes: "",
  audience: "nearby",
  message: "",
  original: null,
  savedRoute: null,
  requestId,
  unanswered: [],
});

const copyOf = (ride, requestId) => ({
  ...emptyDraft(requestId),
  ...contentOfRide(ride),
});

export const draftToEdit = (ride, requestId) => ({
  ...copyOf(ride, requestId),
  original: originalOf(ride),
});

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
  const repeat = { ...draft, kickoffLocal };
  return { ...repeat, copied: keysOf(repeat) };
}

/** Whether it holds nothing but what another "Ride this again" would give. */
export const isUntouched = (draft) =>
  Boolean(draft.copied) && isSameContent(keysOf(draft), draft.copied);

export const isBlank = ({ plan, title, notes }) =>
  !plan.points.some(Boolean) && !title && !notes;

export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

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
