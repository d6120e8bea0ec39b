import { metersBetween } from "#rules";
import { KINDS, isSettlement } from "../../region/placeKinds.js";

// Points, on the scale of a kind's importance.
const WHOLE_NAME = 42;
const PART_OF_NAME = 24;
const NAME_BEGINS_SO = 5;
const KIND_ASKED_FOR = 30;
const PER_DOUBLING_OF_DISTANCE = 4;

/** How well a typed word stands for a word of a name, from 0 to 1. */
function likeness(term, word) {
  if (word === term.word || term.synonyms.includes(word)) return 1;
  if (term.open && word.startsWith(term.word)) {
    return 0.5 + (0.4 * term.word.length) / word.length;
  }
  return term.corrections.includes(word) ? 0.8 : 0;
}

function nameScore(terms, name, key) {
  const words = name.split(" ");
  const joined = words.join("");
  if (joined === key) return WHOLE_NAME + NAME_BEGINS_SO;
  const likenesses = words.map((word) =>
    Math.max(...terms.map((term) => likeness(term, word))),
  );
  const covered = likenesses.reduce((sum, value) => sum + value) / words.length;
  const begins = likenesses[0] > 0 || joined.startsWith(key);
  // Words that the name leaves unexplained matched only the place's town or kind.
  const explained =
    terms.filter((term) => words.some((word) => likeness(term, word))).length /
    terms.length;
  const whole = likenesses.every(Boolean) ? WHOLE_NAME : PART_OF_NAME;
  return (
    whole * covered * (0.25 + 0.75 * explained) + (begins ? NAME_BEGINS_SO : 0)
  );
}

/** Null for a place that matches only by its town or postal code. */
export function scoreOf(row, { terms, key, near }) {
  const { importance, words } = KINDS[row.kind];
  const kindWords = words.split(" ");
  const asked = terms.filter((term) => kindWords.includes(term.word));
  const byName = () =>
    Math.max(
      ...row.names.split("|").map((name) => nameScore(terms, name, key)),
    );
  // "fuel" means the nearest station, not one that happens to be called Fuel.
  const match =
    asked.length === terms.length
      ? WHOLE_NAME + NAME_BEGINS_SO
      : Math.max(byName(), asked.length > 0 ? KIND_ASKED_FOR : 0);
  if (match === 0) return null;
  const doublings = near ? Math.log2(1 + metersBetween(near, row) / 2000) : 0;
  const perDoubling =
    PER_DOUBLING_OF_DISTANCE / (isSettlement(row.kind) ? 2 : 1);
  return importance + match - doublings * perDoubling;
}
