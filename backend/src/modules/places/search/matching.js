import { isSettlement } from "../../../region/placeKinds.js";
import { INDEXED_PREFIX } from "./Vocabulary.js";
import { hitOf, keyOf, ranked } from "./ranking.js";

export const RESULTS = 8;
const MOST_SEEDS = 4;

const hitsOf = (rows, terms, near) =>
  rows.map((row) => hitOf(row, terms, near)).filter(Boolean);

/** The places that have every word, light ones aside. With a `mark`, only those that hold it. */
export function matchEveryWord(index, typed, near, mark) {
  function hitsFor(forgiven) {
    const terms = typed.map((each, i) =>
      index.termOf(each, {
        open:
          (!mark && i === typed.length - 1) || !index.vocabulary.has(each.word),
        forgiven,
      }),
    );
    if (forgiven && terms.every((term) => term.corrections.length === 0))
      return [];
    const needed = terms.filter((term) => !term.light);
    const readings = [terms];
    if (needed.length > 0 && needed.length < terms.length)
      readings.push(needed);
    const ids = readings.flatMap((some) => [
      ...index.idsWith(some, near, mark),
      ...(mark || forgiven ? [] : index.idsNamed(keyOf(some))),
    ]);
    return hitsOf(index.rowsOf(ids), terms, near).filter(
      (hit) => hit.missing === 0,
    );
  }
  const exact = hitsFor(false);
  if (exact.length >= RESULTS) return ranked(exact);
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
  return hitsOf(index.rowsOf(ids), terms, near).filter(
    (hit) => hit.whole || hit.missing === 0 || hit.telling > 1,
  );
}
