import { PALETTE } from "#rules";
import { markup, trusted } from "../../../utils/markup.js";
import { STYLES } from "./assets.js";

const FAVICON = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><rect width="32" height="32" rx="7" fill="${PALETTE.deep}"/><path d="M8 24c18 0-2-16 16-16" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round"/></svg>`,
)}`;

export default function layout({ title, head, body }) {
  return markup`<!doctype html>
    <html lang="en">
    <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    ${head}
    <meta name="robots" content="noindex, nofollow">
    <meta name="format-detection" content="date=no, address=no">
    <link rel="icon" href="${FAVICON}">
    <style>${trusted(STYLES)}</style>
    </head>
    <body>${body}</body>
    </html>`;
}
