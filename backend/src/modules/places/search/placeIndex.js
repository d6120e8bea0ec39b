import { boundsAround } from "#rules";
import { cellWordsAround } from "../../../region/placeCells.js";
import createStreetFinder from "../../../region/placeStreets.js";
import Vocabulary, { INDEXED_PREFIX } from "./Vocabulary.js";
import { synonymsOf } from "./words.js";

const CANDIDATES = 10;
const MOST_HOUSES = 500;

/**
 * A typed word, with the words of the index that it may stand for.
 *
 * @typedef {import("./query.js").Typed & {open: boolean, synonyms: string[], corrections: string[], match: string}} Term
 */

// Folded words hold only letters and digits, so quoting makes them plain text to FTS5.
const anyOf = (words, extra = []) =>
  `(${[...words.map((word) => `"${word}"`), ...extra].join(" OR ")})`;

const NO_WORD = anyOf([]);

/** Looks words up in the region's text index. */
export default function openPlaceIndex(db) {
  const vocabulary = new Vocabulary(db);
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
  const rows = db.prepare(
    `SELECT id, name, kind, town, address, phone, website, lat, lng, names, typeWords, context
     FROM places WHERE id IN (SELECT value FROM json_each(?))`,
  );
  const houses = db.prepare(
    `SELECT name, town, address, lat, lng FROM place_words CROSS JOIN places ON id = place_words.rowid
     WHERE place_words MATCH ? AND kind = 'address' LIMIT ${MOST_HOUSES}`,
  );
  const anyIn = db.prepare(
    `SELECT 1 FROM place_words CROSS JOIN places ON id = place_words.rowid
     WHERE place_words MATCH ? AND lng >= ? AND lat >= ? AND lng <= ? AND lat <= ?`,
  );

  /** An `open` word may be unfinished, and a `forgiven` one misspelt. @returns {Term} */
  function termOf(typed, { open: mayBeOpen, forgiven }) {
    const { word, light, later } = typed;
    const open = mayBeOpen && /^[a-z0-9]+$/.test(word);
    const synonyms = synonymsOf(word);
    const corrections = forgiven ? vocabulary.correctionsOf(word) : [];
    const indexed = open && word.length <= INDEXED_PREFIX;
    const completions = open && !indexed ? vocabulary.completionsOf(word) : [];
    const known = [word, ...synonyms].filter((each) => vocabulary.has(each));
    const words = [...known, ...corrections, ...completions];
    const match = anyOf(words, indexed ? [`"${word}"*`] : []);
    return { word, light, later, open, synonyms, corrections, match };
  }

  /** The best-known places that have every term (and `mark`), and the nearest. */
  function idsWith(terms, near, mark) {
    const each = terms.map((term) => term.match);
    if (each.includes(NO_WORD)) return [];
    const marks = mark ? [`"${mark}"`] : [];
    const few =
      each.length > 1 && matching.all([...each, ...marks].join(" AND "));
    if (few && few.length < CANDIDATES) return few;
    // Among many, those that only stand in the town or on the street must not crowd out the rest.
    const own = `own: (${each.join(" OR ")})`;
    const match = [...(few ? each : []), own, ...marks].join(" AND ");
    const ids = matching.all(match);
    if (near && ids.length === CANDIDATES) {
      for (const cells of cellWordsAround(near)) {
        const local = matching.all(`${match} AND ${anyOf(cells)}`);
        ids.push(...local);
        if (local.length === CANDIDATES) break;
      }
    }
    return ids;
  }

  return {
    vocabulary,
    streetAt: createStreetFinder(db),
    termOf,
    idsWith,
    /** The addresses that have a street's name, in its part of the region. */
    housesOn(street) {
      const words = street.names.split("|")[0].split(" ");
      const own = words.map((word) => anyOf([word, ...synonymsOf(word)]));
      return houses.all(
        `own: (${own.join(" AND ")}) AND ${anyOf(cellWordsAround(street)[0])}`,
      );
    },
    hasAnyIn: (point, meters) =>
      Boolean(
        anyIn.get(
          anyOf(cellWordsAround(point)[0]),
          boundsAround(point, meters),
        ),
      ),
    /** By the whole name run together, which forgives spaces and hyphens in the wrong place. */
    idsNamed: (key) =>
      named.all(key, key.length > INDEXED_PREFIX ? `${key}~` : key),
    rowsOf: (ids) => (ids.length > 0 ? rows.all(JSON.stringify(ids)) : []),
  };
}
