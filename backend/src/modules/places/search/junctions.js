import {
  boundsAround,
  decodePolyline,
  metersBetween,
  nearestOnLine,
  pointBetween,
} from "#rules";
import { foldWords } from "../../../region/folding.js";

const CONNECTOR = /\s*[&@/]\s*|\s+(?:and|at|x|und|ecke|et)\s+/gi;
const LEAD_IN = /^(the )?(corner|junction|intersection) of /i;
const MOST_READINGS = 3;
const MOST_AREAS = 3;
const MOST_STRETCHES = 300;
const AREA_METERS = 12_000;
/** Streets are stored to within 8 m. */
const MEETS_METERS = 15;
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

function areClose(a, b) {
  const margin = MEETS_METERS / 20_000;
  return (
    a.west <= b.east + margin &&
    b.west <= a.east + margin &&
    a.south <= b.north + margin &&
    b.south <= a.north + margin
  );
}

const sideOf = (a, b, point) =>
  (b.lng - a.lng) * (point.lat - a.lat) - (b.lat - a.lat) * (point.lng - a.lng);

/** Where two stretches of street cross, or one ends on the other. */
function meetingOf(first, second) {
  const [line, other] = [first, second].map((stretch) =>
    decodePolyline(stretch.line),
  );
  for (let i = 1; i < line.length; i++) {
    for (let j = 1; j < other.length; j++) {
      const [a, b, c, d] = [line[i - 1], line[i], other[j - 1], other[j]];
      const [from, to] = [sideOf(c, d, a), sideOf(c, d, b)];
      if (from * to < 0 && sideOf(a, b, c) * sideOf(a, b, d) < 0)
        return { ...pointBetween(a, b, from / (from - to)), offMeters: 0 };
    }
  }
  const spot = [0, -1]
    .flatMap((end) => [
      nearestOnLine(line.at(end), other),
      nearestOnLine(other.at(end), line),
    ])
    .reduce((best, each) => (each.offMeters < best.offMeters ? each : best));
  return spot.offMeters <= MEETS_METERS ? spot : null;
}

/**
 * Returns `junctionsOf(first, second)`: where two streets meet, as `{name, lat,
 * lng}`. Each is `{text, rows}`: as typed, and the streets that it may be.
 */
export default function createJunctions(db) {
  const stretchesIn = db.prepare(
    `SELECT * FROM streets WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
     AND (name IN (SELECT value FROM json_each(?))
       OR instr(';' || lower(replace(ref, ' ', '')) || ';', ?)) LIMIT ${MOST_STRETCHES}`,
  );

  /** A numbered road goes by many names, and is called by its number if that was typed. */
  function stretchesOf({ text, rows }, bounds) {
    const key = keyOf(text);
    const isNumbered = (stretch) =>
      stretch.ref?.split(";").map(keyOf).includes(key);
    const names = JSON.stringify(rows.map((row) => row.name));
    const stretches = stretchesIn.all(bounds, names, `;${key};`);
    const numbered = stretches.filter(isNumbered);
    return numbered.length > 0
      ? numbered.map((stretch) => ({ ...stretch, name: stretch.ref }))
      : stretches;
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
      const others = stretchesOf(second, bounds);
      for (const a of others.length > 0 ? stretchesOf(first, bounds) : []) {
        for (const b of others) {
          const spot = a.name !== b.name && areClose(a, b) && meetingOf(a, b);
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
