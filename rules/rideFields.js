import { FIELDS } from "./fields.js";

/**
 * One thing that an organizer says of a ride, beside its route and kickoff.
 * With no flags, a field is kept off the public link, changes without a word to
 * riders, and is erased with its organizer's account.
 *
 * @typedef {object} RideField
 * @property {string} label What riders call it, in lower case.
 * @property {import("joi").Schema} schema
 * @property {*} [fallback] Its value until one is given. With none, a new ride must give one.
 * @property {true} [isPublic] The public link's view carries it.
 * @property {true} [isNews] Riders are told when it changes.
 * @property {true} [outlivesAccount] It stays when its organizer's account is deleted.
 * @property {true} [isLong] Cards leave it out.
 * @property {(value: *) => string} [say] A value in the words of that news, if it needs any.
 */

/**
 * The only list of a ride's own fields. Validation, defaults, storage, replies,
 * /api-docs, drafts, news and erasure all follow it.
 *
 * @type {Record<string, RideField>}
 */
export const RIDE_FIELDS = {
  title: { label: "title", schema: FIELDS.title, isPublic: true },
  notes: {
    label: "notes",
    schema: FIELDS.notes,
    fallback: "",
    isPublic: true,
    isNews: true,
    isLong: true,
  },
  meetMinutes: {
    label: "meeting time",
    schema: FIELDS.meetMinutes,
    fallback: 0,
    isPublic: true,
    isNews: true,
    outlivesAccount: true,
  },
  audience: {
    label: "audience",
    schema: FIELDS.audience,
    fallback: "nearby",
    outlivesAccount: true,
  },
};

/** The names of the fields whose row `isWanted` picks, or of them all. */
export const rideFieldKeys = (isWanted = () => true) =>
  Object.keys(RIDE_FIELDS).filter((key) => isWanted(RIDE_FIELDS[key]));

/** Those fields of a ride, a request or a draft, with a default for each one missing. */
export function ownFieldsOf(source, isWanted) {
  const fields = {};
  for (const key of rideFieldKeys(isWanted)) {
    fields[key] =
      source[key] === undefined ? RIDE_FIELDS[key].fallback : source[key];
  }
  return fields;
}

/** Those fields as the keys of a schema. One that starts as null can be set back to it. */
export const ownFieldSchemas = (isWanted) =>
  Object.fromEntries(
    rideFieldKeys(isWanted).map((key) => {
      const { schema, fallback } = RIDE_FIELDS[key];
      return [key, fallback === null ? schema.allow(null) : schema];
    }),
  );

export const isCardField = (field) => !field.isLong;
export const isLongField = (field) => field.isLong;
export const isPublicField = (field) => field.isPublic;
