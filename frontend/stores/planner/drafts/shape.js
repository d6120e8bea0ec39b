import { LIMITS, MINUTE, addLocalDays, optionsOf, toLocalText } from "#rules";
import { randomId } from "@/platform/ids";
import { NO_POINTS } from "../points";
import { contentOfRide, isSameContent, keysOf, originalOf } from "./content";
import { NO_HISTORY } from "./history";

/**
 * A ride in the making: a plan with its undo history, and the fields of step 2.
 *
 * @typedef {object} Draft
 * @property {string} id
 * @property {import("#rules").Plan & {title?: string}} plan Each point has an `id`, and either end may be null.
 * @property {?string} title Null until the rider sets it.
 * @property {?string} kickoffLocal Likewise.
 * @property {number} meetMinutes
 * @property {string} notes
 * @property {string} audience
 * @property {string} message For an edit, to its riders.
 * @property {?object} original The ride being edited, as `originalOf` gives it.
 * @property {?{id: string, name: string, planKey: string}} savedRoute The one that its plan came from.
 * @property {string} requestId Makes its tries one request.
 * @property {import("./content").ContentKeys[]} unanswered What was sent with no word back.
 * @property {import("./content").ContentKeys} [copied] What it held when it was copied from a ride.
 */

export const EMPTY_PLAN = { points: NO_POINTS, ...optionsOf({}) };

/** @returns {Draft} */
export const emptyDraft = () => ({
  id: randomId(),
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
  requestId: randomId(),
  unanswered: [],
});

const copyOf = (ride) => ({
  ...emptyDraft(),
  ...contentOfRide(ride),
});

export const draftToEdit = (ride) => ({
  ...copyOf(ride),
  original: originalOf(ride),
});

/** The same weekday and wall-clock time, in the first later week still to come. */
export function draftToRepeat(ride, now) {
  const draft = copyOf(ride);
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
