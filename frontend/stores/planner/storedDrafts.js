import Joi from "joi";
import { PLAN_OPTION_KEYS, optionsOf, pointSchema, whyNotPlan } from "#rules";
import { readStored, writeStored } from "@/platform/storage";
import { NO_HISTORY } from "./draft";

const KEY = "drafts";

const point = pointSchema.keys({
  id: Joi.number().integer().required(),
  ownName: Joi.boolean(),
});

const isSound = (points) =>
  points.slice(1, -1).every(Boolean) && !whyNotPlan({ points });

const required = (keys) =>
  Joi.object(keys).fork(Object.keys(keys), (field) => field.required());

// Typed text is kept as typed, valid or not: step 2 says what is wrong with it.
const typed = Joi.string().allow("");

const draft = required({
  plan: required({
    points: Joi.array()
      .min(2)
      .items(point.allow(null))
      .unique((a, b) => a !== null && a.id === b?.id)
      .custom((points, helpers) =>
        isSound(points) ? points : helpers.error("any.invalid"),
      ),
  }).keys({ ...PLAN_OPTION_KEYS, title: typed }),
  title: typed.allow(null),
  kickoffLocal: Joi.string()
    .pattern(/^[\d-]*T[\d:]*$/)
    .allow(null),
  notes: typed,
  original: required({
    id: Joi.string(),
    revision: Joi.number().integer(),
    timezone: Joi.string(),
    kickoffLocal: Joi.string(),
  }).allow(null),
  requestId: Joi.string(),
  unanswered: Joi.string().allow(null),
});

const draftsSchema = required({
  fresh: draft,
  edit: draft.allow(null),
  isEditing: Joi.boolean(),
});

/** Undo history is not stored, and a plan gains any option that it lacks. */
const tidied = (each) => ({
  ...each,
  ...NO_HISTORY,
  plan: { ...each.plan, ...optionsOf(each.plan) },
});

const withoutHistory = ({ fresh, edit, isEditing }) => ({
  fresh: tidied(fresh),
  edit: edit && tidied(edit),
  isEditing: isEditing && edit !== null,
});

/** The drafts of the last run, or null when there are none that make sense. */
export async function readDrafts() {
  const stored = await readStored(KEY, draftsSchema);
  return stored && withoutHistory(stored);
}

export const writeDrafts = (drafts) => writeStored(KEY, withoutHistory(drafts));
