import { foldWords } from "../../../region/folding.js";
import { keyOf } from "./ranking.js";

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
 * Returns `withWholeRoads(rows, typed)`: a search's results with each whole
 * road in place of the streets that are parts of it.
 */
export default function createWholeRoads(db) {
  const roadAt = db.prepare(
    `SELECT rowid, 'road' AS kind, name, address, lat, lng FROM roads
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

  return function withWholeRoads(rows, typed) {
    const listed = new Set();
    return rows.flatMap((row) => {
      const road = row.kind === "street" && wholeOf(row, typed);
      if (!road) return [row];
      if (listed.has(road.rowid)) return [];
      listed.add(road.rowid);
      return [{ ...row, ...road }];
    });
  };
}
