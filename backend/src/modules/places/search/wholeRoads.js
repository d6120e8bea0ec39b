import { foldWords } from "../../../region/folding.js";
import { keyOf, ranked } from "./ranking.js";

/** Over a street, on the scale of a kind's importance. */
const HEAD_START = 6;

/** Whether a search picks out one part of a street, by its town or by a house number. */
function saysWhereOn({ names, context }, typed) {
  const [own, around] = [names, context].map((text) => text.split(/[ |]/));
  return typed.some(
    ({ word, light }) =>
      !light &&
      !own.some((each) => each.startsWith(word)) &&
      (around.includes(word) || /\d/.test(word)),
  );
}

/**
 * Returns `withWholeRoads(hits, typed)`: a search's hits with each whole
 * road in place of the streets that are parts of it.
 */
export default function createWholeRoads(db) {
  // Below zero, its id is no place's.
  const roadAt = db.prepare(
    `SELECT -rowid AS id, 'road' AS kind, name, address, lat, lng FROM roads
     WHERE key = ? AND ? BETWEEN south AND north AND ? BETWEEN west AND east`,
  );

  function wholeOf(street, typed) {
    const named = (key) => roadAt.get(key, street.lat, street.lng);
    const asTyped = named(keyOf(typed));
    if (asTyped || saysWhereOn(street, typed)) return asTyped;
    return (
      named(keyOf(typed.filter(({ light }) => !light))) ??
      named(foldWords(street.name).join(""))
    );
  }

  return (hits, typed) =>
    ranked(
      hits.map((hit) => {
        const road = hit.row.kind === "street" && wholeOf(hit.row, typed);
        const score = hit.score + HEAD_START;
        return road ? { ...hit, row: { ...hit.row, ...road }, score } : hit;
      }),
    );
}
