import Joi from "joi";
import { PLAN_OPTION_KEYS, optionsOf, pointSchema, whyNotPlan } from "#rules";
import { hasEnds } from "../points";
import { keysOf } from "./content";
import { sendableKeysOf } from "./form";
import { NO_HISTORY } from "./history";
import { EMPTY_PLAN, emptyDraft } from "./shape";

// What a stored draft looks like, in this version and the two before it.

const VERSION = 3;

// What was entered is kept, valid or not: the planner says what is wrong with it.
const typed = Joi.string().allow("");

const point = pointSchema.keys({
  id: Joi.number().integer().required(),
  name: typed,
});

const isSound = (points) =>
  points.slice(1, -1).every(Boolean) && !whyNotPlan({ points });

// Only what every version has is required. The rest has a default.
const draft = Joi.object({
  plan: Joi.object({
    points: Joi.array()
      .min(2)
      .items(point.allow(null))
      .unique((a, b) => a !== null && a.id === b?.id)
      .custom((points, helpers) =>
        isSound(points) ? points : helpers.error("any.invalid"),
      )
      .required(),
    ...PLAN_OPTION_KEYS,
    title: typed,
  }).required(),
  title: typed.allow(null),
  kickoffLocal: Joi.string()
    .pattern(/^[\d-]*T[\d:]*$/)
    .allow(null),
  message: typed,
  original: Joi.object({
    id: Joi.string().required(),
    revision: Joi.number().integer().required(),
    timezone: Joi.string().required(),
    kickoffLocal: Joi.string().required(),
    keys: Joi.object(),
  }).allow(null),
  savedRoute: Joi.object({ id: Joi.string(), name: typed }).allow(null),
  requestId: Joi.string().allow(null).required(),
  unanswered: [Joi.array().items(Joi.object()), Joi.string().allow(null)],
});

export const DRAFT_SCHEMA = draft
  .keys({ version: Joi.valid(VERSION).required() })
  .prefs({ allowUnknown: true })
  .required();

/** Versions 1 and 2 kept all of an account's drafts as one value. */
export const BUNDLE_SCHEMA = Joi.object({
  version: Joi.valid(2),
  fresh: draft.required(),
  edit: draft.allow(null),
  edits: Joi.object().pattern(Joi.string(), draft),
  setAside: Joi.object().pattern(Joi.string(), Joi.object()),
}).required();

/** Undo history is not stored. */
export const toStored = ({ id, past, future, run, ...kept }) => ({
  version: VERSION,
  ...kept,
});

/** Keys that were made before a field or an option existed get its default. */
function renewed({ roads, ...stored }) {
  const values = Object.entries(stored).map(([field, key]) => [
    field,
    JSON.parse(key),
  ]);
  return {
    ...keysOf({ plan: EMPTY_PLAN, ...Object.fromEntries(values) }),
    roads,
  };
}

export function fromStored({ version, ...stored }) {
  const whole = { ...emptyDraft(), ...stored, ...NO_HISTORY };
  const withKeys = (holder) =>
    holder && { ...holder, keys: renewed(holder.keys ?? {}) };
  return {
    ...whole,
    plan: { ...whole.plan, ...optionsOf(whole.plan) },
    original: withKeys(whole.original),
    savedRoute: withKeys(whole.savedRoute),
    unanswered: whole.unanswered.map(renewed),
    copied: whole.copied && renewed(whole.copied),
  };
}

/** Version 1 had one edit, and kept an unanswered Post as its body's text. */
function version2Of({ fresh, edit, isEditing }) {
  const answered = { ...fresh, unanswered: [] };
  const unanswered = fresh.unanswered
    ? [sendableKeysOf(fromStored(answered))]
    : [];
  const id = edit?.original?.id;
  return {
    fresh: { ...fresh, unanswered },
    edits: id ? { [id]: { ...edit, unanswered: [] } } : {},
    editingId: isEditing ? id : null,
  };
}

/** A bundle's drafts, led by the one that was open. */
export function fromBundle(bundle) {
  const {
    ownerId = null,
    fresh,
    edits = {},
    editingId,
    setAside = {},
  } = bundle.version ? bundle : version2Of(bundle);
  const { [editingId]: open, ...others } = edits;
  const waiting = Object.entries(setAside).map(([waitsFor, details]) => ({
    ...details,
    waitsFor,
  }));
  const isRoutedAfresh = hasEnds(fresh.plan.points);
  const linkOf = ({ planKey, ...route }) => ({
    ...route,
    revision: 1,
    keys: { plan: planKey },
  });
  return [
    open,
    { ...fresh, isRoutedAfresh },
    ...Object.values(others),
    ...waiting,
  ]
    .filter(Boolean)
    .map(({ savedRoute, ...each }) =>
      fromStored({
        ...each,
        ownerId,
        // Two tabs that upgrade at once then write the same slots.
        slot: each.requestId ?? each.waitsFor,
        savedRoute: savedRoute ? linkOf(savedRoute) : null,
      }),
    );
}
