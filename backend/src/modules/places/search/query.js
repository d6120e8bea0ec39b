import { foldWords } from "../../../region/folding.js";
import { isLight, isStreetWord, isTelling, synonymsOf } from "./words.js";

const MOST_WORDS = 16;
const SHORTEST_PIECE = 3;
const HOUSE_NUMBER = /^\d{1,5}[a-z]?$/;
const POSTAL_CODE = /^(\d{5,6}|[a-z]{1,2}\d{1,3}[a-z]?)$/;
/** "Flat 3", "Suite 200" or "#4", which no map has. */
const UNIT = /(\b(flat|apt|apartment|suite|ste|unit)\b\.?|#)\s*[a-z]?\d+\w?/gi;
const CENTRES = ["town", "city", "village"].flatMap((size) => [
  [size, "centre"],
  [size, "center"],
]);

/**
 * One word of a search.
 *
 * @typedef {object} Typed
 * @property {string} word
 * @property {boolean} light It may be missing from the place that is meant.
 * @property {boolean} later It says where the place is, rather than which.
 * @property {number} part How many commas come before it.
 */

const isNumber = (words) => words?.length === 1 && HOUSE_NUMBER.test(words[0]);

/** How many of the words say which place is meant. The rest of an address says where it is. */
function namingCountOf([first, second = []], words) {
  // "12, Bucks Road" and "Carrer Major, 12" are one part each.
  const isOnePart = isNumber(first) || isNumber(second);
  const street = HOUSE_NUMBER.test(words[0])
    ? words.findIndex((word, i) => i > 1 && isStreetWord(word))
    : -1;
  const postal = words.findIndex((word, i) => i > 1 && POSTAL_CODE.test(word));
  return Math.min(
    first.length + (isOnePart ? second.length : 0),
    street < 0 ? Infinity : street + 1,
    postal < 0 ? Infinity : postal,
  );
}

/** @returns {Typed[]} */
export function typedOf(text, regionWords) {
  const parts = text
    .split(",")
    .map((part, _, all) => foldWords(all[1] ? part.replace(UNIT, "") : part))
    .filter((words) => words.length > 0);
  if (parts.length === 0) return [];
  const words = parts.flat().slice(0, MOST_WORDS);
  const partOfWord = parts.flatMap((some, part) => some.map(() => part));
  const naming = namingCountOf(parts, words);
  // "Douglas, Isle of Man" and "Ramsey town centre" mean the town.
  const ending = [regionWords, ...CENTRES].find(
    (some) =>
      some.length < words.length &&
      words.slice(-some.length).join() === some.join(),
  );
  // "North Street" has no word to spare.
  const canSpare = words.slice(0, naming).some(isTelling);
  return words.map((word, i) => {
    const isEnding = i >= words.length - (ending?.length ?? 0);
    // The letters of "FO-100" are its country's.
    const isCountry =
      /^[a-z]{1,2}$/.test(word) && /^\d{3,5}$/.test(words[i + 1]);
    return {
      word,
      part: partOfWord[i],
      light:
        isEnding ||
        isCountry ||
        (canSpare && isLight(word) && i < words.length - 1),
      later: isEnding || i >= naming,
    };
  });
}

function piecesOf(word, vocabulary) {
  for (let i = word.length - SHORTEST_PIECE; i >= SHORTEST_PIECE; i--) {
    const [head, tail] = [word.slice(0, i), word.slice(i)];
    const tails = [tail, ...synonymsOf(tail)];
    if (vocabulary.has(head) && tails.some((each) => vocabulary.has(each)))
      return [head, tail];
  }
  return [word];
}

/**
 * The same words with their spaces where the map has them ("Mühlbach Straße 7 a",
 * "Berlinerstr"), or null when they already are.
 */
export function respaced(typed, vocabulary) {
  const result = [];
  for (let i = 0; i < typed.length; i++) {
    const { word } = typed[i];
    const next = typed[i + 1]?.word;
    const joined = (next ? [next, ...synonymsOf(next)] : [])
      .map((tail) => word + tail)
      .find((whole) => vocabulary.has(whole) && !/^\d+$/.test(whole));
    const words = joined
      ? [joined]
      : vocabulary.has(word)
        ? [word]
        : piecesOf(word, vocabulary);
    const light = !joined && typed[i].light;
    result.push(...words.map((each) => ({ ...typed[i], word: each, light })));
    if (joined) i++;
  }
  const textOf = (list) => list.map(({ word }) => word).join();
  return textOf(result) === textOf(typed) ? null : result;
}
