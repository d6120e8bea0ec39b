import { keywordsOf } from "../osm/tagValues.js";
import { MODES, entriesOf } from "./accessTags.js";

const KEYS = [...MODES.map((mode) => `restriction:${mode}`), "restriction"];
const ROLES = /^(from|via|to)$/;

/**
 * The turn restriction that a relation puts on motorcycles, or null. A plan has
 * no date, so one that holds only at some times is kept at all times.
 */
export function restrictionOf(tags) {
  if (!tags.type?.startsWith("restriction")) return null;
  const excepted = keywordsOf(tags.except);
  if (MODES.some((mode) => excepted.includes(mode))) return null;
  const keys = KEYS.includes(tags.type) ? KEYS : KEYS.slice(0, -1);
  for (const key of keys) {
    const dated = entriesOf(tags[`${key}:conditional`] ?? "");
    const values = [tags[key], ...dated.map(({ value }) => value)];
    const restriction = values.find((value) => /^(no|only)_/.test(value));
    if (restriction || tags[key]) return restriction ?? null;
  }
  return null;
}

/** Restrictions as relations of the graphs, whose ways and nodes have new numbers. */
export function renumberRestrictions(restrictions, nodes, wayNumbers) {
  const renumber = ({ type, ref }) =>
    type === "way" ? wayNumbers.get(ref) : nodes.indexOf(ref) + 1;
  return restrictions
    .map(({ restriction, members }, i) => ({
      id: i + 1,
      tags: { type: "restriction", restriction },
      members: members
        .filter(({ role }) => ROLES.test(role))
        .map((member) => ({ ...member, ref: renumber(member) })),
    }))
    .filter(({ members }) => members.every(({ ref }) => ref > 0));
}
