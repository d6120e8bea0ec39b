import { LinkifyIt } from "linkify-it";

// Only the web: any other scheme stays text.
const finder = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false })
  .add("ftp:", null)
  .add("mailto:", null)
  .add("//", null);

// "Meet at nine.Be early" would pass for an address in Belgium, so one with no
// scheme must show some other sign of being one.
const SURE_SIGN = /^www\.|\/|\.(com|org|net|(co|org|gov)\.[a-z]{2})$/;

const COUNTRY_CODE = /\+\d{1,3}[ -]?/.source;
const AREA_CODE = /\(\+?\d{1,5}\)[ -]?|0\d{2,4} ?\/ ?/.source;
// A blank ends the number after a long group, or before a time or a quantity, as
// in "555 0123 9.30am" and "555 0123 2 bikes".
const GROUP_AND_BLANK =
  /(?!\d{4,} \d\d? [a-z])0?\d{1,5}[ \u00a0](?=\d+\b)(?!\d+[:.,]\d|\d\d? ?(?:[ap]m|mins?|minutes|mi|miles|km)\b)/
    .source;
const DIGIT_GROUPS = new RegExp(
  `(?:${COUNTRY_CODE})?(?:${AREA_CODE})?(?:\\d+[.\u2011–-]|${GROUP_AND_BLANK})*\\d+`,
  "gi",
);
const NO_PHONE = [
  // A decimal, or times such as 09.00-17.30. Dots may part all of the groups.
  /^(?!\+?\d+(\.\d{2,}){2,}$).*\./,
  // A date.
  /^(\d{4}([.-]\d\d?){2}|(\d\d?[ .-]){2}(19|20)\d\d)( \d+)?$/,
  // Times or years, such as 0900-1730.
  /^([0-2]\d[0-5][05]([ /–-]+[0-2]\d[0-5][05])+|(19|20)\d\d[–-]20\d\d)$/,
  // A list, such as of road numbers.
  /^[1-9]\d?([ -]\d\d?){4,}$/,
];
// Islands dial six digits, which could be anything unless the words say to ring.
const ASKS_TO_RING =
  /\b(call|ring|phone|tel|text|mob|mobile|cell|whatsapp)\b[^\d\n]{0,25}$/i;
const NAMES_A_NUMBER =
  /([\w#£$€]|\d[:,]|\b(ref|reference|account|acct?|code|iban|order)\b[ .:]*((no|number)\b[ .:]*)?)$/i;
const DIGITS = { fewest: 6, sure: 8, most: 15 };

function webLinksIn(text) {
  return (finder.match(text) ?? [])
    .filter(({ schema, raw, index, lastIndex }) => {
      const isInMailAddress =
        text[index - 1] === "@" || text[lastIndex] === "@";
      return schema || (!isInMailAddress && SURE_SIGN.test(raw.toLowerCase()));
    })
    .map(({ schema, raw, index }) => ({
      index,
      text: raw,
      url: schema ? raw : `https://${raw}`,
    }));
}

function phoneLinksIn(text) {
  return [...text.matchAll(DIGIT_GROUPS)].flatMap(({ 0: written, index }) => {
    const before = text.slice(Math.max(0, index - 40), index);
    // "+44 (0)1624" shows a zero that is not dialed from abroad.
    const number = written
      .replace(/^(\+\d+ ?)\(0\)/, "$1")
      .replace(/[^\d+]/g, "");
    const digits = number.replace("+", "").length;
    const isPhone =
      digits >= (ASKS_TO_RING.test(before) ? DIGITS.fewest : DIGITS.sure) &&
      digits <= DIGITS.most &&
      !NO_PHONE.some((pattern) => pattern.test(written)) &&
      !NAMES_A_NUMBER.test(before) &&
      !/[\w@]/.test(text.charAt(index + written.length));
    return isPhone ? { index, text: written, url: `tel:${number}` } : [];
  });
}

function splitAt(links, whole) {
  const pieces = [];
  let from = 0;
  for (const { index, text, url } of links) {
    pieces.push({ text: whole.slice(from, index) }, { text, url });
    from = index + text.length;
  }
  return [...pieces, { text: whole.slice(from) }].filter(({ text }) => text);
}

/**
 * Some text in pieces that join back into it. A web address or a phone number
 * has a `url`, which is always http, https or tel.
 *
 * @returns {{text: string, url?: string}[]}
 */
export const splitLinks = (whole) =>
  splitAt(webLinksIn(whole), whole).flatMap((piece) =>
    piece.url ? piece : splitAt(phoneLinksIn(piece.text), piece.text),
  );
