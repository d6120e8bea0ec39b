import {
  FIELDS,
  RIDE_FIELDS,
  check,
  formatList,
  heldPlanOfRide,
  optionsOf,
  ownFieldsOf,
  planOf,
  planSchema,
  roadsKeyOf,
  toLocalText,
} from "#rules";
import { hasEnds, pointsFrom } from "../points";

/**
 * The part of a draft that a ride also has: its plan, its kickoff and each of
 * `RIDE_FIELDS`. To compare two, each field is reduced to a key, which is its
 * text as the server would store it. `roads` stands for the plan's line, and is
 * missing until that is known.
 *
 * @typedef {Record<string, string>} ContentKeys
 */

const tidied = (schema, value) => {
  const checked = check(schema, value);
  return checked.message ? value : checked.value;
};

const DETAILS = {
  ...RIDE_FIELDS,
  kickoffLocal: { label: "kickoff", schema: FIELDS.kickoffLocal },
};
const CONTENT = { plan: { label: "route" }, ...DETAILS };
const CONTENT_FIELDS = Object.keys(CONTENT);

/** The fields of step 2. One that has no default is null until it is set. */
export function detailsOf(source) {
  const values = { ...source, ...ownFieldsOf(source) };
  return Object.fromEntries(
    Object.keys(DETAILS).map((field) => [field, values[field] ?? null]),
  );
}

/** Any plan, ready to edit. */
export const editablePlanOf = (plan) => ({
  points: pointsFrom(plan.points),
  ...optionsOf(plan),
  heldLines: plan.heldLines ?? [],
  rerouted: undefined,
});

export const contentOfRide = (ride) => ({
  ...detailsOf(ride),
  plan: editablePlanOf(heldPlanOfRide(ride)),
  kickoffLocal: toLocalText(ride.kickoffAt, ride.zone),
});

/** The `ContentKeys` of a plan alone. */
export const planKeysOf = (plan) =>
  hasEnds(plan.points)
    ? {
        plan: JSON.stringify(tidied(planSchema, planOf(plan))),
        ...(plan.heldLines?.length > 0 && { roads: roadsKeyOf(plan) }),
      }
    : { plan: JSON.stringify({ points: plan.points }) };

/** @returns {ContentKeys} */
export const keysOf = (content) => ({
  ...planKeysOf(content.plan),
  ...Object.fromEntries(
    Object.entries(detailsOf(content)).map(([field, value]) => [
      field,
      JSON.stringify(tidied(DETAILS[field].schema, value)),
    ]),
  ),
});

export const isSamePlan = (a, b) =>
  a.plan === b.plan && (!a.roads || !b.roads || a.roads === b.roads);

const agreeOn = (field, a, b) =>
  field === "plan" ? isSamePlan(a, b) : a[field] === b[field];

export const isSameContent = (a, b) =>
  CONTENT_FIELDS.every((field) => agreeOn(field, a, b));

/** What an edit remembers of the ride that it started from. */
export function originalOf(ride) {
  const content = contentOfRide(ride);
  return {
    id: ride.id,
    revision: ride.revision,
    timezone: ride.timezone,
    kickoffLocal: content.kickoffLocal,
    latestChange: JSON.stringify(ride.changes[0] ?? null),
    keys: keysOf(content),
  };
}

export const hasUnsavedChanges = (edit) =>
  !isSameContent(keysOf(edit), edit.original.keys) ||
  Boolean(edit.message.trim()) ||
  edit.unanswered.length > 0;

/** Whether a Save that went unanswered did send the draft's message. */
function hasSentMessage({ message, original, unanswered }, ride) {
  const since = ride.changes.slice(0, ride.revision - original.revision);
  const sent = tidied(FIELDS.message, message);
  return (
    unanswered.length > 0 && since.some((change) => change.message === sent)
  );
}

/**
 * An edit carried over to the ride as it is now. Each field that the organizer
 * changed here stays theirs, and the rest follow the ride. `elsewhere` names the
 * fields that something other than this draft changed, and `replaced` those of
 * them that saving would overwrite.
 */
export function rebased(edit, ride) {
  const content = contentOfRide(ride);
  const [mine, theirs] = [keysOf(edit), keysOf(content)];
  const base =
    ride.revision === edit.original.revision ? theirs : edit.original.keys;
  const draft = { ...edit, original: originalOf(ride), unanswered: [] };
  const [elsewhere, replaced] = [[], []];
  for (const field of CONTENT_FIELDS) {
    const isOwn = [base, mine, ...edit.unanswered].some((keys) =>
      agreeOn(field, keys, theirs),
    );
    if (isOwn) continue;
    elsewhere.push(CONTENT[field].label);
    if (agreeOn(field, mine, base)) draft[field] = content[field];
    else replaced.push(CONTENT[field].label);
  }
  if (hasSentMessage(edit, ride)) draft.message = "";
  // Undoing must not bring back a route that the organizer never chose here.
  if (draft.plan !== edit.plan) Object.assign(draft, { past: [], future: [] });
  return { draft, elsewhere, replaced };
}

/** What `rebased` did, for the organizer, or null when nobody else changed a thing. */
export function rebaseText({ elsewhere, replaced }) {
  if (elsewhere.length === 0) return null;
  const outcome =
    replaced.length > 0
      ? `Saving replaces the ${formatList(replaced)} with yours`
      : "That is taken in, and your changes are kept";
  return `The ride's ${formatList(elsewhere)} changed somewhere else. ${outcome}`;
}
