// A search offers whatever may be meant, and the rider chooses. A name in a link
// or a file is taken with nobody looking, so it must leave no doubt.
import { metersBetween } from "#rules";
import { foldWords } from "../../../region/folding.js";
import { KINDS, SETTLEMENT_KINDS } from "../../../region/placeKinds.js";
import { keyOf } from "./ranking.js";
import { isCompassWord, isLight, synonymsOf } from "./words.js";

/** Namesakes are rivals when they lie this far apart, and neither is this much the more important. */
const RIVAL = { meters: 1000, importance: 5 };
/** How far from a place the town or parish in its address may be. */
const POST_TOWN_METERS = 12_000;
/** Every town has a High Street, so these must be in the very town that is named. */
const TOWN_BOUND_KINDS = ["street", "address"];
/** Addresses there end in a state's letters, such as "PA", which the map does not hold. */
const STATE_CODE_COUNTRIES = ["usa", "can", "aus"];

/** One word alone is likelier a far city than the pub or shop that is named after it. */
const mayGoByOneWord = ({ kind }) =>
  [
    ...SETTLEMENT_KINDS,
    ...TOWN_BOUND_KINDS,
    "locality",
    "pass",
    "postcode",
    "road",
  ].includes(kind);

const isIn = (word, words) =>
  [word, ...synonymsOf(word)].some((each) => words.includes(each));

/** The typed words besides one of a place's names, or null if none of them was typed in full. */
function besidesName(row, typed) {
  const said = typed.map(({ word }) => word);
  const naming = typed.filter(({ later }) => !later);
  for (const name of row.names.split("|")) {
    const words = name.split(" ");
    if (words.join("") === keyOf(naming)) return typed.slice(naming.length);
    const needed = words.filter(
      (word) => !isLight(word) || isCompassWord(word),
    );
    if (needed.every((word) => isIn(word, said)))
      return typed.filter(({ word }) => !isIn(word, words));
  }
  return null;
}

/**
 * Returns `sureAmong(rows, typed)`: the one result of a search whose whole name
 * was typed, that lies where the other words say, and that has no rival.
 */
export default function createSureMatch(db, { landmarks, regionWords }) {
  const areaWords = new Set([
    ...regionWords,
    ...db.prepare("SELECT word FROM area_words").pluck().all(),
  ]);
  const hasStateCodes = STATE_CODE_COUNTRIES.some((code) =>
    areaWords.has(code),
  );
  /** Few maps have every house number and postal code. */
  const saysLittle = ({ word, later }) =>
    isLight(word) ||
    /\d/.test(word) ||
    areaWords.has(word) ||
    (later && hasStateCodes && /^[a-z]{2,3}$/.test(word));

  const postTownWordsOf = (row) =>
    TOWN_BOUND_KINDS.includes(row.kind)
      ? []
      : landmarks
          .near(row, SETTLEMENT_KINDS, POST_TOWN_METERS)
          .flatMap(({ name }) => foldWords(name));

  function fits(row, typed, whereWordsOf) {
    const rest = besidesName(row, typed)?.filter((each) => !saysLittle(each));
    if (!rest) return false;
    if (
      typed.filter((each) => !saysLittle(each)).length < 2 &&
      !mayGoByOneWord(row)
    )
      return false;
    const { words, beside } = KINDS[row.kind];
    const known = [row.context, row.names, row.typeWords, words, beside]
      .join(" ")
      .split(/[ |]/);
    const unknown = rest.filter(({ word }) => !isIn(word, known));
    if (unknown.length === 0) return true;
    // Once its town is right, an address may have a street or county that the map lacks.
    const town = [
      ...row.context.split("|")[1].split(" "),
      ...whereWordsOf(row),
    ];
    const isTown = ({ part }) =>
      rest.every((each) => each.part !== part || isIn(each.word, town));
    return unknown.every(({ later }) => later) && rest.some(isTown);
  }

  return function sureAmong(rows, typed) {
    const inTown = rows.filter((row) => fits(row, typed, () => []));
    const [best, ...others] =
      inTown.length > 0
        ? inTown
        : rows.filter((row) => fits(row, typed, postTownWordsOf));
    const isRival = (row) =>
      metersBetween(best, row) > RIVAL.meters &&
      KINDS[best.kind].importance - KINDS[row.kind].importance <
        RIVAL.importance;
    return others.some(isRival) ? undefined : best;
  };
}
