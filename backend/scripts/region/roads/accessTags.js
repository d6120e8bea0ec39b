// Who may pass and when, after OpenStreetMap's "Key:access", "Key:oneway" and
// "Conditional restrictions": a narrower mode beats a wider one, a direction
// beats both ways, a condition beats none, and the last one that holds wins.
import { datedPartsOf, unbracketed } from "../../../src/region/conditions.js";
import { keywordsOf } from "../osm/tagValues.js";

/**
 * What the map says of one way past: the usual `access` ("open", "local",
 * "closed", or undefined where it is silent) and the dated exceptions.
 *
 * @typedef {object} Passage
 * @property {string} [access]
 * @property {import("../../../src/region/roadTable.js").ClosureRule[]} rules
 */

export const MODES = ["motorcycle", "motor_vehicle", "vehicle"];
/** Every key that is read here. */
export const PASSAGE_KEY =
  /^(access|vehicle|motor_vehicle|motorcycle|oneway|locked|highway|junction|opening_hours|seasonal|ford)(:|$)/;
const OPEN = /^(yes|designated|permissive|public|official|unknown)$/;
const LOCAL_ONLY = /^(destination|customers?|discouraged)$/;
const CLOSED =
  /^(no|private|agricultural|forestry|delivery|permits?|permit_holder|licen[cs]e|emergency|military|psv|bus|taxi|hov|residents?|restricted|disabled|employees|impassable)$/;

/** "open", "local", "closed", or undefined for a value that can't be read. */
export function readAccess(value) {
  const words = keywordsOf(value);
  if (words.some((word) => OPEN.test(word))) return "open";
  if (words.some((word) => LOCAL_ONLY.test(word))) return "local";
  return words.some((word) => CLOSED.test(word)) ? "closed" : undefined;
}

/** A rule that gives the map's words on any day. */
const unreadable = (text) => ({ open: null, when: "24/7", text });

const OUTER_SEMICOLON = /;(?![^(]*\))/;

/** A semicolon parts entries, but also the values of one, and its spans of time. */
function entryTextsOf(conditional) {
  const texts = [];
  for (const piece of conditional.split(OUTER_SEMICOLON)) {
    if (!piece.trim()) continue;
    const startsEntry = piece.includes("@") || readAccess(piece);
    if (texts.length === 0 || (startsEntry && texts.at(-1).includes("@")))
      texts.push(piece.trim());
    else texts.push(`${texts.pop()};${piece}`);
  }
  return texts;
}

/** A `:conditional` tag's entries that can hold for us, as `{value, when, text}`. */
export function entriesOf(conditional) {
  return entryTextsOf(conditional)
    .map((text) => {
      const [, value = "", when = "24/7"] = /^([^@]*)@(.*)$/.exec(text) ?? [];
      return { value: value.trim(), when: unbracketed(when), text };
    })
    .filter(({ when }) => datedPartsOf(when));
}

/** Reads keys from the weightiest down, until one gives the usual access. */
function passageBy(tags, keys, read) {
  const rules = [];
  for (const key of keys) {
    const entries = entriesOf(tags[`${key}:conditional`] ?? "");
    for (const { value, when, text } of entries.reverse()) {
      const access = read(value, key);
      if (access && datedPartsOf(when).length === 0) return { access, rules };
      rules.unshift({ open: access ? access === "open" : null, when, text });
    }
    if (!tags[key]) continue;
    const access = read(tags[key], key);
    if (access) return { access, rules };
    rules.unshift(unreadable(`${key}=${tags[key]}`));
  }
  return { rules };
}

/** By the access tags, in one direction or with none. @returns {Passage} */
export const accessOf = (tags, direction) =>
  passageBy(
    tags,
    [...MODES, "access"].flatMap((mode) =>
      direction ? [`${mode}:${direction}`, mode] : [mode],
    ),
    readAccess,
  );

const ONEWAY_VALUES = [
  [/^(yes|true|1)$/, ["forward"]],
  [/^(-1|reverse)$/, ["backward"]],
  [/^(no|false|0|alternating)$/, ["forward", "backward"]],
];

/** By the one-way tags. "reversible" is left unread: the map gives no hours. @returns {Passage} */
export function flowOf(tags, direction) {
  const implied =
    tags.highway === "motorway" ||
    /^(roundabout|circular)$/.test(tags.junction);
  // `motorcycle:backward=yes` lifts a one-way rule, as plain `motorcycle=yes` does not.
  const keys = MODES.flatMap((mode) => [
    ...(OPEN.test(tags[`${mode}:${direction}`])
      ? [`${mode}:${direction}`]
      : []),
    `oneway:${mode}`,
  ]);
  return passageBy(
    { ...(implied && { oneway: "yes" }), ...tags },
    [...keys, "oneway"],
    (value, key) => {
      if (!key.startsWith("oneway")) return readAccess(value);
      const [, ways] = ONEWAY_VALUES.find(([word]) => word.test(value)) ?? [];
      return ways && (ways.includes(direction) ? "open" : "closed");
    },
  );
}

const openOnly = (when, text) => ({
  access: "closed",
  rules: [{ open: true, when, text }],
});

/** By `opening_hours`, `seasonal` and `locked`. @returns {Passage[]} */
export function hoursOf(tags) {
  const { opening_hours: hours = "24/7", seasonal = "no" } = tags;
  const locks = { yes: "closed", no: "open" };
  return [
    hours !== "24/7" && openOnly(hours, `opening_hours=${hours}`),
    // On a ford it is the water that is seasonal.
    seasonal !== "no" &&
      !tags.ford &&
      openOnly(seasonal.replaceAll(";", ","), `seasonal=${seasonal}`),
    passageBy(tags, ["locked"], (value) =>
      Object.hasOwn(locks, value) ? locks[value] : undefined,
    ),
  ].filter(Boolean);
}

export const isNeverOpen = ({ access, rules }) =>
  access === "closed" && rules.every(({ open }) => open === false);

/** The passages that are shut at some times, as the region keeps them. */
export const closuresOf = (passages) =>
  passages
    .filter(
      ({ access, rules }) =>
        access === "closed" || rules.some(({ open }) => !open),
    )
    .map(({ access, rules }) => ({ closed: access === "closed", rules }));
