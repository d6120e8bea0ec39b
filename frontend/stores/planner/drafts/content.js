import {
  FIELDS,
  check,
  optionsOf,
  planOf,
  planOfRide,
  planSchema,
  toLocalText,
} from "#rules";
import { hasEnds, pointsFrom } from "../points";

/**
 * The part of a draft that a ride also has. To compare two, each field is
 * reduced to a key: its text as the server would store it.
 *
 * @typedef {Record<"plan" | "title" | "kickoffLocal" | "meetMinutes" | "notes" | "audience", string>} ContentKeys
 */

const tidied = (schema, value) => {
  const checked = check(schema, value);
  return checked.message ? value : checked.value;
};

const CONTENT = {
  plan: {
    label: "route",
    tidy: (plan) =>
      hasEnds(plan.points) ? tidied(planSchema, planOf(plan)) : plan,
  },
  title: { label: "title", tidy: (title) => tidied(FIELDS.title, title) },
  kickoffLocal: { label: "kickoff" },
  meetMinutes: { label: "meeting time" },
  notes: { label: "notes", tidy: (notes) => tidied(FIELDS.notes, notes) },
  audience: { label: "audience" },
};

const CONTENT_FIELDS = Object.keys(CONTENT);

/** Any plan, ready to edit. */
export const editablePlanOf = (plan) => ({
  points: pointsFrom(plan.points),
  ...optionsOf(plan),
});

export const contentOfRide = (ride) => ({
  plan: editablePlanOf(planOfRide(ride)),
  title: ride.title,
  kickoffLocal: toLocalText(ride.kickoffAt, ride.zone),
  meetMinutes: ride.meetMinutes,
  notes: ride.notes,
  audience: ride.audience,
});

export const planKeyOf = (plan) => JSON.stringify(CONTENT.plan.tidy(plan));

/** @returns {ContentKeys} */
export const keysOf = (content) =>
  Object.fromEntries(
    Object.entries(CONTENT).map(([field, { tidy = (value) => value }]) => [
      field,
      JSON.stringify(tidy(content[field])),
    ]),
  );

export const isSameContent = (a, b) =>
  CONTENT_FIELDS.every((field) => a[field] === b[field]);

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
    const isOwn = [base, mine, ...edit.unanswered].some(
      (keys) => keys[field] === theirs[field],
    );
    if (isOwn) continue;
    elsewhere.push(CONTENT[field].label);
    if (mine[field] === base[field]) draft[field] = content[field];
    else replaced.push(CONTENT[field].label);
  }
  if (hasSentMessage(edit, ride)) draft.message = "";
  // Undoing must not bring back a route that the organizer never chose here.
  if (draft.plan !== edit.plan) Object.assign(draft, { past: [], future: [] });
  return { draft, elsewhere, replaced };
}

const listText = (words) =>
  [words.slice(0, -1).join(", "), words[words.length - 1]]
    .filter(Boolean)
    .join(" and ");

/** What `rebased` did, for the organizer, or null when nobody else changed a thing. */
export function rebaseText({ elsewhere, replaced }) {
  if (elsewhere.length === 0) return null;
  const outcome =
    replaced.length > 0
      ? `Saving replaces the ${listText(replaced)} with yours`
      : "That is taken in, and your changes are kept";
  return `The ride's ${listText(elsewhere)} changed somewhere else. ${outcome}`;
}
