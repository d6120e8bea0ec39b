import { foldWords } from "../../../region/folding.js";
import { isSettlement } from "../../../region/placeKinds.js";
import { roundedOf } from "../../../utils/positions.js";
import { INDEXED_PREFIX } from "./Vocabulary.js";
import { hitOf, keyOf, ranked } from "./ranking.js";

export const RESULTS = 8;
const MOST_SEEDS = 4;
const NEAR_NUMBERS = 20;

const hitsOf = (rows, terms, near) =>
  rows.map((row) => hitOf(row, terms, near)).filter(Boolean);

export const hasWhole = (hits) => hits.some((hit) => hit.whole);

/** The places that have every word, light ones aside. With a `mark`, only those that hold it. */
export function matchEveryWord(index, typed, near, mark) {
  function hitsFor(forgiven) {
    const terms = typed.map((each, i) =>
      index.termOf(each, {
        open: index.vocabulary.has(each.word)
          ? !mark && i === typed.length - 1
          : !mark || each.word.length > INDEXED_PREFIX,
        forgiven,
      }),
    );
    if (forgiven && terms.every((term) => term.corrections.length === 0))
      return [];
    function hitsWith(some) {
      const ids = index.idsWith(some, near, mark);
      if (!mark && !forgiven) ids.push(...index.idsNamed(keyOf(some)));
      const hits = hitsOf(index.rowsOf(ids), terms, near);
      return hits.filter((hit) => hit.missing === 0);
    }
    const hits = hitsWith(terms);
    const needed = terms.filter((term) => !term.light);
    const isSpelt = hits.some(
      (hit) => hit.whole && hit.named.length === terms.length,
    );
    return isSpelt || needed.length === 0 || needed.length === terms.length
      ? hits
      : [...hits, ...hitsWith(needed)];
  }
  const exact = hitsFor(false);
  // One word may be a slip for a better-known place, but several that spell a whole name are not.
  if (exact.length >= RESULTS || (typed.length > 1 && hasWhole(exact)))
    return ranked(exact);
  const isNew = (hit) => !exact.some(({ row }) => row.id === hit.row.id);
  return ranked([...exact, ...hitsFor(true).filter(isNew)]);
}

/**
 * Places that have as many of the terms as any does. From one term, each other
 * is added if some place has it too. A term that found no company starts afresh.
 */
function idsWithSome(index, terms, near) {
  const ids = [];
  const unplaced = new Set(terms);
  for (let seeds = 0; seeds < MOST_SEEDS && unplaced.size > 0;) {
    const [seed] = unplaced;
    unplaced.delete(seed);
    const at = terms.indexOf(seed);
    const together = [];
    for (const term of [...terms.slice(at), ...terms.slice(0, at)]) {
      const found = index.idsWith([...together, term], near);
      if (found.length === 0 && term === seed) break;
      if (found.length === 0) continue;
      seeds += term === seed;
      together.push(term);
      // The name of a town may come after that of any place in it.
      if (!term.later) unplaced.delete(term);
      ids.push(...found, ...index.idsNamed(keyOf(together)));
    }
  }
  return ids;
}

/** The postal code, or else the town, that a search names after its first word. */
function areaAmong(index, terms) {
  const runs = terms.flatMap((_, from) =>
    from === 0
      ? []
      : [1, 2, 3, 4].map((size) => terms.slice(from, from + size)),
  );
  const rows = index
    .rowsOf([...new Set(runs.map(keyOf))].flatMap(index.idsNamed))
    .filter(({ kind }) => kind === "postcode" || isSettlement(kind));
  const areas = ranked(hitsOf(rows, terms.slice(1))).filter((hit) => hit.whole);
  return areas.find(({ row }) => row.kind === "postcode") ?? areas[0];
}

/** Few maps have every house. One with a near number says which part of its street is meant. */
function besideNeighbour(index, street, terms) {
  const typed = terms.find(({ word, later }) => !later && parseInt(word));
  if (street.kind !== "street" || !typed) return street;
  const number = parseInt(typed.word);
  const apart = ({ name }) => Math.abs(parseInt(name) - number);
  const isTownNamed = foldWords(street.town).some((word) =>
    terms.some((term) => term.word === word),
  );
  const [house] = index
    .housesOn(street)
    .filter((each) => !isTownNamed || each.town === street.town)
    .filter((each) => apart(each) <= Math.max(NEAR_NUMBERS, number / 10))
    .sort((a, b) => apart(a) - apart(b));
  const spot = house && index.streetAt(house, street.name);
  return spot
    ? { ...street, ...roundedOf(spot), address: house.address }
    : street;
}

/**
 * The places that have some of the words, for a search with more in it than the
 * map knows. One is offered only if the words clearly name it.
 */
export function matchSomeWords(index, typed, bias) {
  const given = typed.map((each, i) => {
    const isNew = !index.vocabulary.has(each.word);
    const isLong = each.word.length > INDEXED_PREFIX;
    return index.termOf(each, {
      open: isLong && (isNew || i === typed.length - 1),
      forgiven: isLong && isNew,
    });
  });
  const area = areaAmong(index, given);
  const near = area?.row ?? bias;
  const terms = given.map((term) =>
    area?.named.includes(term) ? { ...term, later: true } : term,
  );
  const ids = idsWithSome(
    index,
    terms.filter((term) => !term.light),
    near,
  );
  const hits = ranked(hitsOf(index.rowsOf(ids), terms, near)).filter(
    (hit) => hit.whole || hit.missing === 0 || hit.telling > 1,
  );
  if (hits[0]) hits[0].row = besideNeighbour(index, hits[0].row, terms);
  return hits;
}
