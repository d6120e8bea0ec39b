import Joi from "joi";
import { AUDIENCES, LIMITS } from "./limits.js";
import { MESSAGES } from "./messages.js";
import {
  clipText,
  isStorableText,
  textLength,
  tidyLine,
  tidyParagraphs,
  visibleText,
} from "./text.js";
import { isLocalText, toIso } from "./zone.js";

const JOI_OPTIONS = { errors: { wrap: { label: false } } };

/** `{value, message}`: the tidied value, or a message fit to show a rider. */
export function check(schema, input) {
  const { value, error } = schema.validate(input, JOI_OPTIONS);
  return { value, message: error ? error.details[0].message : null };
}

/** The schema of text that a rider types, which it tidies: by default, onto one line. */
export function textField(label, { min, max }, tidy = tidyLine) {
  const lengthMessage =
    min > 0
      ? `${label} must be ${min} to ${max} characters`
      : `${label} can be up to ${max} characters`;
  return Joi.string()
    .min(0)
    .description(lengthMessage)
    .custom((raw, helpers) => {
      if (!isStorableText(raw)) {
        return helpers.message(`${label} has a character that isn't text`);
      }
      const value = tidy(raw);
      const seen = visibleText(value);
      if (textLength(seen) < min || textLength(value) > max) {
        return helpers.message(lengthMessage);
      }
      return seen ? value : "";
    });
}

const INSTANT =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const isNearOurTime = (time) => time >= "2000" && time < "2200";

const kickoffAt = Joi.string()
  .description("ISO 8601, with Z or an offset")
  .custom((value, helpers) =>
    isLocalText(INSTANT.exec(value)?.[1]) &&
    isNearOurTime(value) &&
    !Number.isNaN(Date.parse(value))
      ? toIso(value)
      : helpers.message("kickoffAt must be a time like 2027-03-28T08:00:00Z"),
  );

const kickoffLocal = Joi.string()
  .description("The wall clock at the start, like 2027-03-28T09:00")
  .custom((value, helpers) =>
    isLocalText(value) && isNearOurTime(value)
      ? value
      : helpers.message(MESSAGES.kickoffInvalid),
  );

const lettersOf = (name) =>
  visibleText(name)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

const displayName = textField("Name", LIMITS.displayName).custom(
  (name, helpers) =>
    lettersOf(name) === lettersOf(MESSAGES.formerRider)
      ? helpers.message(
          `"${MESSAGES.formerRider}" is kept for deleted accounts`,
        )
      : name,
);

const HAS_LINK = /https?:\/\/|\w\.[a-z]{2,}\//i;

/** As much of a search as the server takes. */
export const clipQuery = (typed) =>
  clipText(
    typed.trim(),
    LIMITS[HAS_LINK.test(typed) ? "pastedLink" : "query"].max,
  );

const wholeUpTo = (max) => Joi.number().integer().min(0).max(max);

/** Single fields, for forms and for the validators that the server builds. */
export const FIELDS = {
  lat: Joi.number().min(-90).max(90).unsafe(),
  lng: Joi.number().min(-180).max(180).unsafe(),
  email: Joi.string()
    .trim()
    .lowercase()
    .max(254)
    .email({ tlds: false, allowUnicode: false })
    .messages({
      "string.empty": "Enter your e-mail address",
      "string.email": "Enter an e-mail address like name@example.com",
    }),
  displayName,
  title: textField("Title", LIMITS.title),
  notes: textField("Notes", LIMITS.notes, tidyParagraphs),
  message: textField("A message", LIMITS.message),
  cancelReason: textField("The reason", LIMITS.cancelReason),
  reportReason: textField("A report", LIMITS.reportReason),
  placeName: textField("A place name", LIMITS.placeName),
  placeDetail: textField("A place's street and town", LIMITS.placeDetail),
  routeName: textField("A route's name", LIMITS.routeName),
  requestId: textField("requestId", { min: 1, max: 100 }),
  query: Joi.alternatives().conditional(Joi.string().pattern(HAS_LINK), {
    then: textField("A link", LIMITS.pastedLink),
    otherwise: textField("A search", LIMITS.query),
  }),
  pauseMinutes: wholeUpTo(LIMITS.pauseMinutes),
  meetMinutes: wholeUpTo(LIMITS.meetMinutes),
  revision: wholeUpTo(2 ** 31 - 1),
  audience: Joi.string().valid(...AUDIENCES),
  kickoffAt,
  kickoffLocal,
};

/** The keys of any schema that has a position. */
export const POSITION = {
  lat: FIELDS.lat.required(),
  lng: FIELDS.lng.required(),
};
