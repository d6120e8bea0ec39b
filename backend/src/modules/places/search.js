import { cellWordsAround } from "../../region/placeCells.js";
import { foldWords } from "../../region/folding.js";
import { placeOfRow } from "../../region/placeKinds.js";
import { scoreOf } from "./ranking.js";
import Vocabulary, { INDEXED_PREFIX } from "./Vocabulary.js";

const RESULTS = 8;
const CANDIDATES = 10;
const MOST_WORDS = 16;
const HOUSE_NUMBER = /^\d{1,4}[a-z]?$/;
const SYNONYMS = [
  "st saint sankt sant street",
  "ste sainte",
  "str strasse",
  "rd road",
  "ave av avenue avinguda avenida",
  "mt mount",
  "ln lane",
  "dr drive",
  "blvd boulevard",
  "hwy highway",
  "sq square",
  "n north",
  "s south",
  "e east",
  "w west",
].map((line) => line.split(" "));

/** A short form stands for each long one, and a long one for the short. */
const synonymsOf = (word) =>
  SYNONYMS.flatMap(([short, ...long]) =>
    word === short ? long : long.includes(word) ? [short] : [],
  );

// Folded words hold only letters and digits, so quoting makes them plain text to FTS5.
const anyOf = (words, extra = []) =>
  `(${[...words.map((word) => `"${word}"`), ...extra].join(" OR ")})`;

const byScore = (a, b) => b.score - a.score || a.id - b.id;

/** The query's words, then plainer readings to fall back on when nothing is found. */
function* readingsOf(text, regionWords) {
  const words = foldWords(text).slice(0, MOST_WORDS);
  // "Douglas, Isle of Man": the region's own name says nothing.
  const [first, ...rest] = text.split(",");
  if (foldWords(rest.join()).join() === regionWords.join())
    yield foldWords(first).slice(0, MOST_WORDS);
  yield words;
  // Few maps have every house, and its street is the next best thing.
  const street = words.filter((word) => !HOUSE_NUMBER.test(word));
  if (street.length === words.length - 1 && /^\D{3,}$/.test(street.join("")))
    yield street;
  // A postal code with its country's letters: "FO-100".
  if (/^[a-z]{1,2},\d{3,5}$/.test(words.join())) yield words.slice(1);
  // A county or country that the index does not know.
  if (rest.length > 0)
    yield* readingsOf(
      [first, ...rest.slice(0, Math.min(2, rest.length - 1))].join(),
      regionWords,
    );
}

export default function createSearch(db, regionName) {
  const regionWords = foldWords(regionName);
  const vocabulary = new Vocabulary(
    db.prepare("SELECT word, count FROM words").raw().all(),
  );
  // Ids rise as importance falls, so the first matches are the best-known.
  const matching = db
    .prepare(
      `SELECT rowid FROM place_words WHERE place_words MATCH ? LIMIT ${CANDIDATES}`,
    )
    .pluck();
  const named = db
    .prepare(
      `SELECT id FROM places WHERE key BETWEEN ? AND ? ORDER BY key, id LIMIT 4`,
    )
    .pluck();
  const rowsOf = db.prepare(
    `SELECT id, name, kind, town, lat, lng, names FROM places
     WHERE id IN (SELECT value FROM json_each(?))`,
  );

  function termOf(word, isLast, forgiving) {
    const open = /^[a-z0-9]+$/.test(word) && (isLast || !vocabulary.has(word));
    const synonyms = synonymsOf(word);
    const corrections = forgiving ? vocabulary.correctionsOf(word) : [];
    const indexed = open && word.length <= INDEXED_PREFIX;
    const completions = open && !indexed ? vocabulary.completionsOf(word) : [];
    const match = anyOf(
      [...synonyms, ...corrections, ...completions],
      [indexed ? `"${word}"*` : `"${word}"`],
    );
    return { word, open, synonyms, corrections, match };
  }

  function candidatesFor(terms, key, near) {
    const match = terms.map((term) => term.match).join(" AND ");
    const ids = matching.all(match);
    if (near && ids.length === CANDIDATES) {
      for (const cells of cellWordsAround(near)) {
        const local = matching.all(`${match} AND ${anyOf(cells)}`);
        ids.push(...local);
        if (local.length === CANDIDATES) break;
      }
    }
    // The whole name run together forgives spaces and hyphens in the wrong place.
    ids.push(...named.all(key, key.length > INDEXED_PREFIX ? `${key}~` : key));
    return rowsOf.all(JSON.stringify(ids));
  }

  function ranked(words, near, forgiving) {
    const terms = words.map((word, i) =>
      termOf(word, i === words.length - 1, forgiving),
    );
    const key = words.join("");
    const rows = candidatesFor(terms, key, near);
    for (const row of rows) row.score = scoreOf(row, { terms, key, near });
    return rows.filter((row) => row.score !== null).sort(byScore);
  }

  function find(words, near) {
    const exact = ranked(words, near, false);
    if (exact.length >= RESULTS) return exact;
    const forgiven = ranked(words, near, true).filter(
      (row) => !exact.some(({ id }) => id === row.id),
    );
    return [...exact, ...forgiven].sort(byScore);
  }

  return function search(text, near) {
    for (const words of readingsOf(text, regionWords)) {
      const rows = words.length > 0 ? find(words, near) : [];
      if (rows.length === 0) continue;
      const wantsHouse =
        /\d/.test(text) || rows.every((row) => row.kind === "address");
      return rows
        .filter((row) => wantsHouse || row.kind !== "address")
        .slice(0, RESULTS)
        .map(placeOfRow);
    }
    return [];
  };
}
