import { metersBetween } from "#rules";
import { KINDS, isSettlement } from "../../../region/placeKinds.js";
import { isLight, isStreetWord, isTelling } from "./words.js";

// Points, on the scale of a kind's importance.
const WHOLE_NAME = 42;
const PART_OF_NAME = 24;
const NAME_BEGINS_SO = 5;
const KIND_ASKED_FOR = 30;
const PER_DOUBLING_OF_DISTANCE = 4;
const PER_LIGHT_WORD_MISSING = 3;
const PER_LATER_WORD_MISSING = 10;
const HALF_A_STREET = 15;
const TYPE_NOT_IN_NAME = 10;

/** What a light or later word counts for, against any other. */
const MINOR = 0.3;
const CORRECTED = 0.8;

const isMain = (term) => !term.light && !term.later;
const weightOf = (terms) =>
  terms.reduce((sum, term) => sum + (isMain(term) ? 1 : MINOR), 0);

export const keyOf = (terms) => terms.map(({ word }) => word).join("");

/** How well a typed word stands for a word of a name, from 0 to 1. */
function likeness(term, word) {
  if (word === term.word || term.synonyms.includes(word)) return 1;
  if (term.open && word.startsWith(term.word)) {
    return 0.5 + (0.4 * term.word.length) / word.length;
  }
  return term.corrections.includes(word) ? CORRECTED : 0;
}

const isAmong = (term, words) => words.some((word) => likeness(term, word));

/** How the terms fit one name: its `points`, the terms `used`, and whether it was typed `whole`. */
function nameFit(terms, name, key) {
  const words = name.split(" ");
  const joined = words.join("");
  if (joined === key)
    return { points: WHOLE_NAME + NAME_BEGINS_SO, used: terms, whole: true };
  const runsTogether = joined.startsWith(key);
  // Riders say "Sulby Glen" for Sulby Glen Road, but "Peel" is never Peel Road.
  const canSpare = (word) =>
    isLight(word) || (runsTogether && terms.length > 1 && isStreetWord(word));
  let [typed, size, typedCount, telling, lacking] = [0, 0, 0, 0, 0];
  for (const word of words) {
    let best = 0;
    for (const term of terms) best = Math.max(best, likeness(term, word));
    typed += best;
    size += best || !canSpare(word) ? 1 : MINOR;
    typedCount += best >= CORRECTED;
    telling += best >= CORRECTED && isTelling(word);
    lacking += !best && !canSpare(word);
  }
  const isComplete = lacking === 0 && (telling > 0 || size === words.length);
  const begins = runsTogether || terms.some((term) => likeness(term, words[0]));
  // Words that the name leaves unexplained matched only the place's town or kind.
  const used = terms.filter((term) => isAmong(term, words));
  const explained = 0.25 + (0.75 * weightOf(used)) / weightOf(terms);
  return {
    points:
      ((isComplete ? WHOLE_NAME : PART_OF_NAME) * typed * explained) / size +
      (begins ? NAME_BEGINS_SO : 0),
    used: runsTogether ? terms : used,
    whole: (isComplete && telling > 0) || typedCount === words.length,
    telling,
  };
}

/** "fuel" means the nearest station, not one that happens to be called Fuel. */
function kindFit(terms, row) {
  const { words, beside } = KINDS[row.kind];
  const own = `${words} ${row.typeWords}`.split(" ");
  const besides = beside.split(" ");
  const used = terms.filter(
    (term) => isAmong(term, own) || isAmong(term, besides),
  );
  if (!terms.some(({ word }) => own.includes(word))) return { points: 0, used };
  const rest = terms.filter((term) => !used.includes(term));
  if (!rest.some(isMain)) {
    // A clinic may be mapped as a hospital, but a hospital is called one.
    const isSure = terms.some(
      ({ word }) => words.includes(word) || row.names.includes(word),
    );
    const doubt = isSure ? 0 : TYPE_NOT_IN_NAME;
    return { points: WHOLE_NAME + NAME_BEGINS_SO - doubt, used, whole: true };
  }
  // "Park Road" asks for no park.
  const saysWhere = rest.some(({ word }) => isTelling(word));
  return { points: saysWhere ? KIND_ASKED_FOR : 0, used };
}

/**
 * How well a place fits a search.
 *
 * @typedef {object} Hit
 * @property {object} row
 * @property {number} score
 * @property {number} missing How many of the main words it does not account for.
 * @property {boolean} whole Its whole name was typed, or its kind and no other name.
 * @property {number} telling How many telling words of its name were typed.
 * @property {object[]} named The terms in its name.
 */

/** Null for a place that matches only by where it is. @returns {?Hit} */
export function hitOf(row, terms, near) {
  const key = keyOf(terms);
  const name = row.names
    .split("|")
    .map((each) => nameFit(terms, each, key))
    .reduce((a, b) => (b.points > a.points ? b : a));
  const kind = kindFit(terms, row);
  const points = Math.max(name.points, kind.points);
  if (points === 0) return null;

  let [missing, penalty] = [0, 0];
  for (const term of terms) {
    if (name.used.includes(term) || kind.used.includes(term)) continue;
    const [street, town] = row.context
      .split("|")
      .map((text) => text.split(" "));
    if (isAmong(term, town) || isAmong(term, row.names.split(/[ |]/))) continue;
    if (isAmong(term, street)) {
      // "petrol ramsey" means the town, and not Ramsey Road.
      const isLone = !terms.some(
        (other) => other !== term && isAmong(other, street),
      );
      if (isLone && street.length > 1) penalty += HALF_A_STREET;
    } else if (isMain(term)) missing++;
    else
      penalty += term.light ? PER_LIGHT_WORD_MISSING : PER_LATER_WORD_MISSING;
  }
  const doublings = near ? Math.log2(1 + metersBetween(near, row) / 2000) : 0;
  penalty +=
    (doublings * PER_DOUBLING_OF_DISTANCE) / (isSettlement(row.kind) ? 2 : 1);
  return {
    row,
    score: KINDS[row.kind].importance + points - penalty,
    missing,
    whole: Boolean(name.whole || kind.whole),
    telling: name.telling ?? 0,
    named: name.used,
  };
}

/** The best first, and each place once. */
export function ranked(hits) {
  const seen = new Set();
  return hits
    .sort(
      (a, b) =>
        a.missing - b.missing || b.score - a.score || a.row.id - b.row.id,
    )
    .filter(({ row }) => !seen.has(row.id) && seen.add(row.id));
}
