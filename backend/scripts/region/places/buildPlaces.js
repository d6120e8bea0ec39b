import path from "node:path";
import { REGION_FILES } from "../../../src/region/files.js";
import { cellWordsOf } from "../../../src/region/placeCells.js";
import { foldWords, spellingsOf } from "../../../src/region/folding.js";
import { KINDS } from "../../../src/region/placeKinds.js";
import openScratchDatabase from "../scratchDatabase.js";
import collectPlaces from "./collectPlaces.js";

const SCHEMA = `
  CREATE TEMP TABLE found (same, weight, importance, kind, name, aliases, town, context, lat, lng);
  CREATE TABLE places (id INTEGER PRIMARY KEY, name, kind, town, lat, lng, key, names);
  CREATE VIRTUAL TABLE place_words USING fts5(
    words, content='', columnsize=0, detail=none, tokenize=ascii, prefix='1 2 3');
  CREATE VIRTUAL TABLE streets USING rtree(id, west, east, south, north, +name, +line)`;

// SQLite takes the plain columns from the row that holds max(). A postal code
// lies amid the places that use it.
const MERGED = `
  SELECT kind, name, aliases, town, context, max(weight),
    iif(kind = 'postcode', avg(lat), lat) AS lat,
    iif(kind = 'postcode', avg(lng), lng) AS lng
  FROM found GROUP BY same ORDER BY importance DESC, sum(weight) DESC`;

const FINISH = `
  CREATE INDEX places_by_key ON places (key);
  CREATE INDEX places_by_kind ON places (kind);
  INSERT INTO place_words (place_words) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, place_words, row);
  CREATE TABLE words AS
    SELECT term AS word, doc AS count FROM vocabulary WHERE term NOT LIKE '§%';
  COMMIT`;

const round = (degrees) => Math.round(degrees * 1e6) / 1e6;

const foldAll = (texts) =>
  [...new Set(texts.flatMap(spellingsOf))].map((text) =>
    foldWords(text).join(" "),
  );

/** Builds the place index, and returns its best-known place, if it has any. */
export default async function buildPlaces({ file, dir, found, progress }) {
  const db = openScratchDatabase(path.join(dir, REGION_FILES.places), SCHEMA);
  await collectPlaces(db, {
    file,
    found,
    progress: (share) => progress(share / 2),
  });

  const insertPlace = db.prepare(
    "INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
  );
  const insertWords = db.prepare(
    "INSERT INTO place_words (rowid, words) VALUES (?, ?)",
  );
  const total = db.prepare("SELECT count(*) FROM found").pluck().get();
  let id = 0;
  for (const row of db.prepare(MERGED).iterate()) {
    const { name, kind, town, lat, lng } = row;
    const names = [
      ...new Set(foldAll([name, ...row.aliases.split("\n")])),
    ].filter(Boolean);
    if (names.length === 0) continue;
    const key = names[0].replaceAll(" ", "");
    insertPlace.run(
      ++id,
      name,
      kind,
      town,
      round(lat),
      round(lng),
      key,
      names.join("|"),
    );
    const context = foldAll([`${town} ${row.context}`]);
    insertWords.run(
      id,
      [...names, ...context, KINDS[kind].words, ...cellWordsOf(row)].join(" "),
    );
    if (id % 10_000 === 0) progress(0.5 + id / total / 2);
  }
  db.exec(FINISH);
  const bestKnown = db.prepare("SELECT name FROM places WHERE id = 1").get();
  db.close();
  return { bestKnown };
}
