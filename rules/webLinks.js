import { LinkifyIt } from "linkify-it";

// Only the web: any other scheme stays text.
const finder = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false })
  .add("ftp:", null)
  .add("mailto:", null)
  .add("//", null);

// "Meet at nine.Be early" would pass for an address in Belgium, so one with no
// scheme must show some other sign of being one.
const SURE_SIGN = /^www\.|\/|\.(com|org|net|(co|org|gov)\.[a-z]{2})$/;

/**
 * Some text in pieces that join back into it. A web address has a `url`, which
 * is always http or https.
 *
 * @returns {{text: string, url?: string}[]}
 */
export function splitWebLinks(text) {
  const pieces = [];
  let from = 0;
  for (const { schema, raw, index, lastIndex } of finder.match(text) ?? []) {
    const isInMailAddress = text[index - 1] === "@" || text[lastIndex] === "@";
    if (!schema && (isInMailAddress || !SURE_SIGN.test(raw.toLowerCase()))) {
      continue;
    }
    pieces.push(
      { text: text.slice(from, index) },
      { text: raw, url: schema ? raw : `https://${raw}` },
    );
    from = lastIndex;
  }
  return [...pieces, { text: text.slice(from) }].filter((piece) => piece.text);
}
