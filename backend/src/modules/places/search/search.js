import { metersBetween } from "#rules";
import { foldWords } from "../../../region/folding.js";
import { STREET_WORD } from "../../../region/placeCells.js";
import { placeOfRow } from "../../../region/placeKinds.js";
import { addressText, tidyName } from "../../../region/placeNames.js";
import { roundedOf } from "../../../utils/positions.js";
import createJunctions, { streetPairsIn } from "./junctions.js";
import {
  RESULTS,
  hasWhole,
  matchEveryWord,
  matchSomeWords,
} from "./matching.js";
import { respaced, typedOf } from "./query.js";
import { ranked } from "./ranking.js";
import createSureMatch from "./sureMatch.js";
import createWholeRoads from "./wholeRoads.js";

/**
 * `search(text, near)` gives the places that some words name, the likeliest
 * first. `matchName` gives those as `found`, and any that leaves no doubt as `sure`.
 */
export default function createSearch(
  db,
  index,
  { regionName, settlements, landmarks },
) {
  const regionWords = foldWords(regionName);
  const junctionsOf = createJunctions(db);
  const withWholeRoads = createWholeRoads(db);
  const sureAmong = createSureMatch(db, { landmarks, regionWords });

  function hitsFor(typed, near) {
    // A place that has all of an address's words may only share its street, and
    // the lone letter of "A 9" begins some word of almost any place.
    const needsWhole =
      typed.some(({ later }) => later) || /^[a-z]$/.test(typed[0].word);
    const isSettled = (hits) => (needsWhole ? hasWhole(hits) : hits.length > 0);
    const hits = matchEveryWord(index, typed, near);
    if (isSettled(hits)) return hits;
    const other = respaced(typed, index.vocabulary);
    if (other) hits.push(...matchEveryWord(index, other, near));
    if (isSettled(hits) || typed.length === 1) return ranked(hits);
    for (const reading of other ? [typed, other] : [typed])
      hits.push(...matchSomeWords(index, reading, near));
    return ranked(hits);
  }

  function streetsNamed(text, near) {
    const typed = typedOf(text, regionWords);
    const hits =
      typed.length > 0 ? matchEveryWord(index, typed, near, STREET_WORD) : [];
    const best = hits.filter((hit) => hit.whole || !hasWhole(hits));
    return { text, rows: best.map(({ row }) => row) };
  }

  function rowOfJunction(spot) {
    const address = addressText("", settlements.around(spot));
    return {
      ...roundedOf(spot),
      name: tidyName(spot.name),
      kind: "junction",
      address,
      names: foldWords(spot.name).join(" "),
      context: `|${foldWords(address).join(" ")}`,
    };
  }

  function junctionsIn(text, bias) {
    const [streets, ...where] = text.split(",");
    const pairs = streetPairsIn(streets);
    if (pairs.length === 0) return [];
    const near = placesNamed(where.join(), bias)[0] ?? bias;
    const away = (spot) => (near ? metersBetween(near, spot) : 0);
    return pairs
      .map((pair) => pair.map((side) => streetsNamed(side, near)))
      .filter((sides) => sides.every(({ rows }) => rows.length > 0))
      .flatMap((sides) => junctionsOf(...sides))
      .sort((a, b) => away(a) - away(b))
      .map(rowOfJunction);
  }

  function placesNamed(text, near, orJunctions) {
    const typed = typedOf(text, regionWords);
    if (typed.length === 0) return [];
    const hits = hitsFor(typed, near);
    const isFound = hits[0]?.whole && hits[0].missing === 0;
    const rows = withWholeRoads(hits, typed).map(({ row }) => row);
    const wantsHouse =
      /\d/.test(text) || rows.every((row) => row.kind === "address");
    return [
      ...(orJunctions && !isFound ? junctionsIn(text, near) : []),
      ...rows.filter((row) => wantsHouse || row.kind !== "address"),
    ];
  }

  const rowsFor = (text, near) =>
    placesNamed(text, near, true).slice(0, RESULTS);

  return {
    search: (text, near) => rowsFor(text, near).map(placeOfRow),
    matchName(text, near) {
      const rows = rowsFor(text, near);
      const sure = sureAmong(rows, typedOf(text, regionWords));
      return { found: rows.map(placeOfRow), sure: sure && placeOfRow(sure) };
    },
  };
}
