import {
  LIMITS,
  MINUTE,
  RIDE_FIELDS,
  addLocalDays,
  optionsOf,
  toLocalText,
} from "#rules";
import { randomId } from "@/platform/ids";
import { NO_POINTS } from "../points";
import {
  contentOfRide,
  detailsOf,
  isSameContent,
  keysOf,
  originalOf,
} from "./content";
import { NO_HISTORY } from "./history";

/**
 * A ride in the making: a plan with its undo history, a kickoff, and each of
 * `RIDE_FIELDS`.
 *
 * @typedef {object} Draft
 * @property {string} id Names it while the app runs.
 * @property {string} slot Names it in the device's storage.
 * @property {?string} ownerId Null until someone signs in, who then has it.
 * @property {number} changedAt
 * @property {import("#rules").Plan & {title?: string}} plan Each point has an `id`, and either end may be null.
 * @property {?string} title Null until the rider sets it.
 * @property {?string} kickoffLocal Likewise.
 * @property {import("../wish").Wish} wish What suggestions are asked for.
 * @property {boolean} showsClock The rider has asked for the clock in step 1.
 * @property {string} message For an edit, to its riders.
 * @property {?object} original The ride being edited, as `originalOf` gives it.
 * @property {?import("../savedRoutes").RouteLink} savedRoute The one that its plan came from.
 * @property {?string} requestId Makes the tries of one Post or Save one request.
 * @property {import("./content").ContentKeys[]} unanswered What was sent with no word back.
 * @property {import("./content").ContentKeys} [copied] What it held when it was copied from a ride.
 * @property {string} [waitsFor] The saved route that its plan became. Only its step 2 is left.
 * @property {boolean} [isRoutedAfresh] It was stored with no line, and its rider is yet to be told.
 */

export const EMPTY_PLAN = { points: NO_POINTS, ...optionsOf({}) };

/** @returns {Draft} */
export const emptyDraft = () => ({
  id: randomId(),
  slot: randomId(),
  ownerId: null,
  changedAt: 0,
  plan: EMPTY_PLAN,
  ...NO_HISTORY,
  ...detailsOf({}),
  wish: { length: null, rideRoads: [] },
  showsClock: false,
  message: "",
  original: null,
  savedRoute: null,
  requestId: null,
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

/** Whether nothing has been chosen or typed. Step 2 fills in a kickoff by itself. */
export const isBlank = (draft) =>
  !draft.plan.points.some(Boolean) &&
  Object.entries(RIDE_FIELDS).every(
    ([field, { fallback }]) => !draft[field] || draft[field] === fallback,
  );
