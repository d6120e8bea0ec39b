import path from "node:path";
import { REGION_FILES } from "../../../src/region/files.js";
import { STREET_WORD, cellWordsOf } from "../../../src/region/placeCells.js";
import { foldWords, spellingsOf } from "../../../src/region/folding.js";
import {
  KINDS,
  LANDMARK_KINDS,
  isSettlement,
} from "../../../src/region/placeKinds.js";
import { addressText } from "../../../src/region/placeNames.js";
import createStreetFinder from "../../../src/region/placeStreets.js";
import { roundedOf } from "../../../src/utils/positions.js";
import openScratchDatabase from "../scratchDatabase.js";
import areaWordsOf from "./areaWords.js";
import collectPlaces from "./collectPlaces.js";
import { UNNAMED } from "./placeTags.js";

// A place's `own` words are its names and what it is. Its `context` is
// where it is: its street, then its town and postal code.
const SCHEMA = `
  CREATE TEMP TABLE found (same, weight, importance, kind, name, aliases, typeWords,
    street, town, within, context, hours, phone, website, lat, lng);
  CREATE TABLE places (id INTEGER PRIMARY KEY, name, kind, town, address, hours, phone, website,
    lat, lng, key, names, typeWords, context);
  CREATE VIRTUAL TABLE place_words USING fts5(
    own, context, content='', columnsize=0, detail=column, tokenize=ascii, prefix='1 2 3');
  CREATE TABLE area_words (word);
  CREATE VIRTUAL TABLE streets USING rtree(id, west, east, south, north, +name, +ref, +line);
  CREATE VIRTUAL TABLE landmarks USING rtree(id, west, east, south, north, +kind)`;

const TWIN_DEGREES = 0.0003;

/** A station is often mapped twice, as a point and as a roof, and only one has its name. */
function dropUnnamedTwins(db) {
  const mayBeUnnamed = `kind IN ('${Object.keys(UNNAMED).join("', '")}')`;
  db.exec(`CREATE INDEX temp.twins ON found (kind, lat) WHERE ${mayBeUnnamed}`);
  const drop = db.prepare(`
    DELETE FROM found AS plain WHERE kind = :kind AND name = :name AND EXISTS (
      SELECT 1 FROM found INDEXED BY twins
      WHERE ${mayBeUnnamed} AND kind = :kind AND name <> :name
        AND lat BETWEEN plain.lat - :near AND plain.lat + :near
        AND abs(lng - plain.lng) < :near)`);
  for (const [kind, name] of Object.entries(UNNAMED))
    drop.run({ kind, name, near: TWIN_DEGREES });
}

// SQLite takes the plain columns from the row that holds max(). A postal code
// lies amid the places that use it.
const MERGED = `
  SELECT kind, name, aliases, typeWords, street, town, within, context, hours, phone, website,
    max(weight),
    iif(kind = 'postcode', avg(lat), lat) AS lat,
    iif(kind = 'postcode', avg(lng), lng) AS lng
  FROM found GROUP BY same ORDER BY importance DESC, sum(weight) DESC`;

const FINISH = `
  CREATE INDEX places_by_key ON places (key);
  CREATE INDEX places_by_kind ON places (kind);
  INSERT INTO landmarks SELECT id, lng, lng, lat, lat, kind FROM places
    WHERE kind IN ('${LANDMARK_KINDS.join("', '")}');
  INSERT INTO place_words (place_words) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, place_words, row);
  CREATE TABLE words (word PRIMARY KEY, count) WITHOUT ROWID;
  INSERT INTO words SELECT term, doc FROM vocabulary WHERE term NOT LIKE '§%';
  COMMIT`;

const foldAll = (texts) =>
  [...new Set(texts.flatMap(spellingsOf))].map((text) =>
    foldWords(text).join(" "),
  );

const wordsOf = (text) =>
  [...new Set(foldAll([text]).join(" ").split(" "))].join(" ");

const standsOnAStreet = (kind) =>
  !isSettlement(kind) &&
  !["street", "address", "postcode", "locality"].includes(kind);

/** Builds the place index, and returns its best-known place, if it has any. */
export default async function buildPlaces({ file, dir, found, progress }) {
  const db = openScratchDatabase(path.join(dir, REGION_FILES.places), SCHEMA);
  await collectPlaces(db, {
    file,
    found,
    progress: (share) => progress(share / 2),
  });
  dropUnnamedTwins(db);
  db.prepare("INSERT INTO area_words SELECT value FROM json_each(?)").run(
    JSON.stringify([...areaWordsOf(found)]),
  );

  const streetAt = createStreetFinder(db);
  const insertPlace = db.prepare(
    "INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
  );
  const insertWords = db.prepare(
    "INSERT INTO place_words (rowid, own, context) VALUES (?, ?, ?)",
  );
  const total = db.prepare("SELECT count(*) FROM found").pluck().get();
  let id = 0;
  for (const row of db.prepare(MERGED).iterate()) {
    const { name, kind, town, within, typeWords } = row;
    const names = [
      ...new Set(foldAll([name, ...row.aliases.split("\n")])),
    ].filter(Boolean);
    if (names.length === 0) continue;
    const { lat, lng } = roundedOf(row);
    const street = standsOnAStreet(kind) && (row.street || streetAt(row)?.name);
    const context = [street || "", `${town} ${row.context}`].map(wordsOf);
    insertPlace.run(
      ++id,
      name,
      kind,
      town,
      addressText(street, town && { name: town, within }),
      row.hours,
      row.phone,
      row.website,
      lat,
      lng,
      names[0].replaceAll(" ", ""),
      names.join("|"),
      typeWords,
      context.join("|"),
    );
    const { words, beside } = KINDS[kind];
    const marks = kind === "street" ? [STREET_WORD] : [];
    insertWords.run(
      id,
      [...names, words, typeWords].join(" "),
      [...context, beside, ...marks, ...cellWordsOf(row)].join(" "),
    );
    if (id % 10_000 === 0) progress(0.5 + id / total / 2);
  }
  db.exec(FINISH);
  const bestKnown = db.prepare("SELECT name FROM places WHERE id = 1").get();
  db.close();
  return { bestKnown };
}
