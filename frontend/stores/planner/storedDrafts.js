import Joi from "joi";
import { AVOIDABLE, FIELDS, ROUTE_STYLES } from "#rules";
import { readStored, writeStored } from "@/platform/storage";
import { NO_HISTORY, whyNotPlan } from "./draft";

const KEY = "drafts";

const point = Joi.object({
  id: Joi.number().integer().required(),
  lat: FIELDS.lat.required(),
  lng: FIELDS.lng.required(),
  name: FIELDS.placeName,
  ownName: Joi.boolean(),
  shaping: Joi.boolean(),
  pauseMinutes: FIELDS.pauseMinutes,
});

function isSound(points) {
  const ends = [points[0], points[points.length - 1]];
  return (
    points.slice(1, -1).every(Boolean) &&
    !ends.some((end) => end?.shaping) &&
    !whyNotPlan({ points })
  );
}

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
    style: Joi.valid(...ROUTE_STYLES),
    avoid: Joi.array()
      .items(Joi.valid(...AVOIDABLE))
      .unique(),
  }).keys({ title: typed }),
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

/** Undo history is not stored. */
const withoutHistory = ({ fresh, edit, isEditing }) => ({
  fresh: { ...fresh, ...NO_HISTORY },
  edit: edit && { ...edit, ...NO_HISTORY },
  isEditing: isEditing && edit !== null,
});

/** The drafts of the last run, or null when there are none that make sense. */
export async function readDrafts() {
  const stored = await readStored(KEY, draftsSchema);
  return stored && withoutHistory(stored);
}

export const writeDrafts = (drafts) => writeStored(KEY, withoutHistory(drafts));
