/**
 * How someone reads distances, clocks and dates. Every function that words one
 * takes this last.
 *
 * @typedef {object} Reader
 * @property {"km" | "mi"} units
 * @property {boolean} hour12
 * @property {boolean} monthFirst
 */

/** For notices, mail, previews and files. @type {Reader} */
export const ANY_READER = { units: "km", hour12: false, monthFirst: false };

// Tables, not Intl, so that Hermes, Node and every browser agree. An entry is a
// country, or a language in one.
const setOf = (list) => new Set(list.split(" "));
const MILES = setOf("US GB IM JE GG LR MM PR GU VI AS MP");
const HOUR_12 = setOf(
  "US PR GU VI AS MP en-CA AU NZ IN PK BD PH MY SG HK TW KR EG SA AE JO MX CO VE LR JM",
);
const MONTH_FIRST = setOf("en-US PR GU VI AS MP en-CA PH CN TW JP KR HU");

/** The reader with a language tag such as "en-GB". @returns {Reader} */
export function readerOf(locale = "") {
  const [, language = "", country = ""] =
    /^([a-z]{2,3})(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z0-9])/i.exec(locale) ??
    [];
  const place = country.toUpperCase();
  const isIn = (set) =>
    set.has(place) || set.has(`${language.toLowerCase()}-${place}`);
  return {
    units: isIn(MILES) ? "mi" : "km",
    hour12: isIn(HOUR_12),
    monthFirst: isIn(MONTH_FIRST),
  };
}
