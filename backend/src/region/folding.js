import anyAscii from "any-ascii";

// Scripts written with no spaces: each character counts as a word.
const UNSPACED =
  "\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Hangul}\\p{sc=Thai}";
const PIECES = new RegExp(
  `([${UNSPACED}])|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`,
  "gu",
);
const APOSTROPHES = /['’‘ʼ`´]/g;
const WRITTEN_OUT = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** The words of a name or a query, without case, accents or punctuation. */
export function foldWords(text) {
  const plain = text.replace(APOSTROPHES, "").normalize("NFKC").toLowerCase();
  return Array.from(
    plain.matchAll(PIECES),
    ([piece, unspaced]) =>
      unspaced ??
      anyAscii(piece)
        .toLowerCase()
        .replace(/[^a-z0-9]/g, ""),
  ).filter(Boolean);
}

/** A name as it stands, as typed on a keyboard without its letters, and with "d'" or "l'" set apart. */
export const spellingsOf = (name) => [
  name,
  name.toLowerCase().replace(/[äöüøå]/g, (letter) => WRITTEN_OUT[letter]),
  name.replace(/\b([dl])['’]/gi, "$1 "),
];
