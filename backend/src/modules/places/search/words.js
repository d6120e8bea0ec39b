const listOf = (text) => text.split(" ");

/** Each line is a short form, then the long ones that it stands for. */
const STREET_WORDS = [
  "st saint sankt sant street",
  "ste sainte",
  "str strasse straat",
  "rd road",
  "ave avenue",
  "av avenue avinguda avenida",
  "avda avinguda avenida",
  "ln lane",
  "dr drive",
  "blvd boulevard",
  "bd boulevard",
  "hwy highway",
  "pkwy parkway",
  "tpke turnpike",
  "rte route",
  "sq square",
  "pl place platz placa plaza",
  "ct court",
  "cl close",
  "cir circle",
  "cres crescent",
  "ter terrace",
  "c carrer calle",
  "ctra carretera",
].map(listOf);

const COMPASS_WORDS = [
  "n north",
  "s south",
  "e east",
  "w west",
  "ne northeast",
  "nw northwest",
  "se southeast",
  "sw southwest",
].map(listOf);

const OTHER_WORDS = [
  "mt mount",
  "ft fort",
  "center centre",
  "harbor harbour",
  "1st first",
  "2nd second",
  "3rd third",
  "4th fourth",
  "5th fifth",
  "6th sixth",
  "7th seventh",
  "8th eighth",
  "9th ninth",
  "10th tenth",
].map(listOf);

const SYNONYMS = new Map();
const addSynonym = (word, other) =>
  SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), other]);
for (const [short, ...longs] of [
  ...STREET_WORDS,
  ...COMPASS_WORDS,
  ...OTHER_WORDS,
]) {
  for (const long of longs) {
    addSynonym(short, long);
    addSynonym(long, short);
  }
}

/** A short form stands for each long one, and a long one for the short. */
export const synonymsOf = (word) => SYNONYMS.get(word) ?? [];

const LIGHT = new Set([
  ...listOf("the and of at in on near nearest"),
  ...listOf("el els la las le les los l il de del dels des du d di et y i"),
  ...listOf("der die das am im und"),
  ...COMPASS_WORDS.flat(),
]);
const COMPASS = new Set(COMPASS_WORDS.flat());
const STREETS = new Set(STREET_WORDS.flat());

export const isCompassWord = (word) => COMPASS.has(word);

export const isStreetWord = (word) => STREETS.has(word);

/** A word that people add to a name, or leave out of it, without meaning another place. */
export const isLight = (word) => LIGHT.has(word);

/** A word that says which place is meant, unlike "the", "road" or "12". */
export const isTelling = (word) =>
  !isLight(word) && !isStreetWord(word) && !/^\d+$/.test(word);
