import {
  boundsAround,
  decodePolyline,
  metersBetween,
  nearestOnLine,
  resample,
} from "#rules";
import { foldWords } from "../../../region/folding.js";

const CONNECTOR = /\s*[&@/]\s*|\s+(?:and|at|x|und|ecke|et)\s+/gi;
const LEAD_IN = /^(the )?(corner|junction|intersection) of /i;
const MOST_READINGS = 3;
const MOST_AREAS = 3;
const AREA_METERS = 12_000;
/** Streets are stored to within 8 m, and are compared every 10. */
const STEP_METERS = 10;
const MEETS_METERS = 18;
const SAME_JUNCTION_METERS = 250;

/** Each way to read some text as two streets: "Alder Ave & Quarry Rd". */
export function streetPairsIn(text) {
  const plain = text.replace(LEAD_IN, "");
  return [...plain.matchAll(CONNECTOR)]
    .slice(0, MOST_READINGS)
    .map(({ index, 0: connector }) => [
      plain.slice(0, index),
      plain.slice(index + connector.length),
    ]);
}

const keyOf = (text) => foldWords(text).join("");

function meetingOf(a, b) {
  const margin = MEETS_METERS / 20_000;
  const isApart =
    a.west > b.east + margin ||
    b.west > a.east + margin ||
    a.south > b.north + margin ||
    b.south > a.north + margin;
  if (isApart) return null;
  const [line, other] = [a, b].map((piece) => decodePolyline(piece.line));
  const spot = [...resample(line, STEP_METERS), line.at(-1)]
    .map((point) => nearestOnLine(point, other))
    .reduce((best, each) => (each.offMeters < best.offMeters ? each : best));
  return spot.offMeters <= MEETS_METERS ? spot : null;
}

/**
 * Returns `junctionsOf(first, second)`: where two streets meet, as `{name, lat,
 * lng}`. Each is `{text, rows}`: as typed, and the streets that it may be.
 */
export default function createJunctions(db) {
  const piecesIn = db.prepare(
    `SELECT * FROM streets WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
     AND (name IN (SELECT value FROM json_each(?))
       OR instr(';' || lower(replace(ref, ' ', '')) || ';', ?))`,
  );

  /** A numbered road goes by many names, and is called by its number if that was typed. */
  function piecesOf({ text, rows }, bounds) {
    const key = keyOf(text);
    const isNumbered = (piece) =>
      piece.ref?.split(";").map(keyOf).includes(key);
    const names = JSON.stringify(rows.map((row) => row.name));
    const pieces = piecesIn.all(bounds, names, `;${key};`);
    const numbered = pieces.filter(isNumbered);
    return numbered.length > 0
      ? numbered.map((piece) => ({ ...piece, name: piece.ref }))
      : pieces;
  }

  return function junctionsOf(first, second) {
    const centres = [];
    for (const row of first.rows) {
      if (centres.every((at) => metersBetween(at, row) > AREA_METERS / 2))
        centres.push(row);
    }
    const found = [];
    for (const centre of centres.slice(0, MOST_AREAS)) {
      const bounds = boundsAround(centre, AREA_METERS);
      const others = piecesOf(second, bounds);
      for (const a of others.length > 0 ? piecesOf(first, bounds) : []) {
        for (const b of others) {
          const spot = a.name !== b.name && meetingOf(a, b);
          if (spot) found.push({ ...spot, name: `${a.name} & ${b.name}` });
        }
      }
    }
    const kept = [];
    for (const spot of found.sort((a, b) => a.offMeters - b.offMeters)) {
      if (kept.every((at) => metersBetween(at, spot) > SAME_JUNCTION_METERS))
        kept.push(spot);
    }
    return kept;
  };
}
