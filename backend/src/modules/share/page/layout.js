import { MAP_CREDIT, PALETTE, PRODUCT_NAME } from "#rules";
import { markup, trusted } from "../../../utils/markup.js";
import { fingerprintOf } from "../packed.js";
import { SCRIPT_URL, STYLES } from "./assets.js";

const FAVICON = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><rect width="32" height="32" rx="7" fill="${PALETTE.deep}"/><path d="M8 24c18 0-2-16 16-16" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round"/></svg>`,
)}`;

const BUILD = fingerprintOf(JSON.stringify([STYLES, SCRIPT_URL]));

/**
 * A piece that an open tab replaces when it changes. A kind of page has the same
 * parts in every state, so one with nothing to say is left empty.
 */
export const part = (name, content) =>
  markup`<div data-part="${name}">${content}</div>\n`;

/** `look` is a key of `STYLES`. */
export default function layout({ look, title, head, body }) {
  return markup`<!doctype html>
    <html lang="en">
    <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    ${head}
    <meta name="robots" content="noindex, nofollow">
    <meta name="format-detection" content="date=no, address=no, telephone=no">
    <link rel="icon" href="${FAVICON}">
    <style>${trusted(STYLES[look])}</style>
    </head>
    <body>${body}</body>
    </html>`;
}

/** A page takes no input, so a report is written in the app. */
const reportLink = (slug) =>
  slug && markup`<a href="/app/r/${slug}?report=1">Report this ride</a>`;

/**
 * A page that keeps itself up to date, and whose `parts` are made by `part`.
 * `reportSlug` names the ride that a reader may report from it, and `copy` says
 * what browser/keepCopy.js is to keep for when there is no signal.
 */
export const livePage = ({
  head,
  classes,
  parts,
  footnote,
  reportSlug,
  copy,
  ...page
}) =>
  layout({
    ...page,
    head: markup`${head}
      <script type="module" src="${SCRIPT_URL}"></script>`,
    body: markup`<main class="${page.look} ${classes}" data-build="${BUILD}" data-copy="${copy && JSON.stringify({ ...copy, script: SCRIPT_URL })}">
      ${parts}</main>
      <footer><p>${footnote}
      Times are estimates. Planned with <a href="/app/">${PRODUCT_NAME}</a>.
      Map data <a href="https://www.openstreetmap.org/copyright">${MAP_CREDIT}</a></p>
      <p class="help">${reportLink(reportSlug)}<a href="/privacy">Privacy and contact</a></p></footer>`,
  });
