import Joi from "joi";
import {
  FIELDS,
  PLAN_OPTION_KEYS,
  optionsOf,
  pointSchema,
  whyNotPlan,
} from "#rules";
import { readStored, writeStored } from "@/platform/storage";
import { sendableKeysOf } from "./form";
import { NO_HISTORY } from "./history";
import { emptyDraft } from "./shape";

const KEY = "drafts";
const VERSION = 2;

// Typed text is kept as typed, valid or not: the planner says what is wrong with it.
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
  meetMinutes: FIELDS.meetMinutes,
  notes: typed,
  message: typed,
  audience: FIELDS.audience,
  original: Joi.object({
    id: Joi.string().required(),
    revision: Joi.number().integer().required(),
    timezone: Joi.string().required(),
    kickoffLocal: Joi.string().required(),
    keys: Joi.object(),
  }).allow(null),
  savedRoute: Joi.object({ id: Joi.string(), name: typed }).allow(null),
  requestId: Joi.string().required(),
  unanswered: [Joi.array().items(Joi.object()), Joi.string().allow(null)],
});

const edit = draft.fork("original", (field) => field.invalid(null).required());

const schema = Joi.object({
  version: Joi.valid(VERSION),
  ownerId: Joi.string().allow(null),
  fresh: draft.required(),
  edits: Joi.object().pattern(Joi.string(), edit),
  editingId: Joi.string().allow(null),
  setAside: Joi.object().pattern(Joi.string(), Joi.object()),
  edit: edit.allow(null),
}).required();

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

const withDefaults = (stored) => ({
  ...emptyDraft(),
  ...stored,
  plan: { ...stored.plan, ...optionsOf(stored.plan) },
});

/** It didn't remember the ride's content, save that no ride then had these two set. */
function editFromVersion1(stored) {
  const { audience, meetMinutes } = sendableKeysOf(emptyDraft());
  const original = { ...stored.original, keys: { audience, meetMinutes } };
  return { ...stored, original, unanswered: [] };
}

/** Version 1 had one edit, no owner, and an unanswered Post as its body's text. */
function fromVersion1({ fresh, edit: only, isEditing }) {
  const unanswered = fresh.unanswered
    ? [sendableKeysOf(withDefaults(fresh))]
    : [];
  return {
    ownerId: null,
    fresh: { ...fresh, unanswered },
    edits: only ? { [only.original.id]: editFromVersion1(only) } : {},
    editingId: (isEditing && only?.original.id) || null,
  };
}

/** Undo history is not stored. */
const withEachDraft = (drafts, change) => ({
  ownerId: drafts.ownerId ?? null,
  fresh: { ...change(drafts.fresh), ...NO_HISTORY },
  edits: mapValues(drafts.edits ?? {}, (each) => ({
    ...change(each),
    ...NO_HISTORY,
  })),
  editingId: drafts.editingId ?? null,
  setAside: drafts.setAside ?? {},
});

async function read(key) {
  const stored = await readStored(key, schema);
  if (!stored) return null;
  const drafts = stored.version ? stored : fromVersion1(stored);
  return withEachDraft(drafts, withDefaults);
}

const write = (key, drafts) =>
  writeStored(
    key,
    drafts && { version: VERSION, ...withEachDraft(drafts, (each) => each) },
  );

/** The drafts of the last run, or null when there are none that make sense. */
export const readDrafts = () => read(KEY);
export const writeDrafts = (drafts) => write(KEY, drafts);

/** The drafts of an account that another has followed on this device. */
export const readParkedDrafts = (ownerId) => read(`${KEY}.${ownerId}`);
export const parkDrafts = (ownerId, drafts) =>
  write(`${KEY}.${ownerId}`, drafts);
