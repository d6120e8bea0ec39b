/** Length as every limit counts it: code points of the trimmed text. */
export const textLength = (text) => Array.from(text.trim()).length;

/** False for text that no database or file can hold: NUL, or half a surrogate pair. */
export const isStorableText = (text) => !/[\0\ud800-\udfff]/u.test(text);

const withoutControls = (text) =>
  text.replace(/[^\P{Cc}\n\t]|[\ufffe\uffff]/gu, "");

/** Text with plain line breaks and no other control characters. */
export const tidyParagraphs = (text) =>
  withoutControls(text.replace(/\r\n?|[\u2028\u2029]/g, "\n")).trim();

/** Text on one line, with no control characters. */
export const tidyLine = (text) => tidyParagraphs(text).replace(/[\n\t]+/g, " ");

// Joiners, direction marks, variation selectors, and letters drawn as a blank.
const UNSEEN =
  /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|\u17b4|\u17b5|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

/** What a reader would see of some text. Emoji and some scripts need the rest, so it is only for judging. */
export const visibleText = (text) => text.replace(UNSEEN, "").trim();

export const clipText = (text, max) => Array.from(text).slice(0, max).join("");
