import { PALETTE, PRODUCT_NAME } from "#rules";
import { isDrawable, wrap } from "./typeset.js";

export const PADDING = 28;
const TITLE_SIZES = [56, 48, 42, 36, 31, 27, 23, 20];
const TITLE_LEADING = 1.2;
const TITLE_TOP = 66;
const LINE_PITCH = 27;
const STRONG = { color: "#fff", size: 23, weight: 700 };
export const SOFT = { color: "#e6efff", size: 18, weight: 500 };

const oneLine = async (text, style, width) =>
  text && (await isDrawable(text))
    ? (await wrap(text, style, { width, maxLines: 1 })).lines[0]
    : undefined;

export const lineSvg = async (text, y, style, width) =>
  (await oneLine(text, style, width))?.at(PADDING, y) ?? "";

/** A ride's state if it has one to tell, and otherwise who hosts it. */
export async function badgeSvg({ canceled, sample, host }, width) {
  const style = canceled
    ? { size: 19, weight: 800, color: "#fff" }
    : { size: 14, weight: 800, color: PALETTE.deep };
  const text = canceled ? "CANCELED" : sample ? "SAMPLE RIDE" : host;
  const line =
    (await oneLine(text, style, width - 28)) ??
    (await oneLine("GROUP RIDE", style, width));
  const ground = canceled ? PALETTE.danger : "#fff";
  return `<rect x="${PADDING}" y="24" width="${line.width + 28}" height="32" rx="16" fill="${ground}"/>${line.at(PADDING + 14, 40)}`;
}

/** The title at the largest size that fits above `bottom`. */
export async function titleSvg(title, { width, bottom, largest }) {
  const text = (await isDrawable(title)) ? title : PRODUCT_NAME;
  const height = bottom - TITLE_TOP;
  for (const size of TITLE_SIZES.filter((some) => some <= largest)) {
    const leading = size * TITLE_LEADING;
    const maxLines = Math.floor(height / leading);
    const { lines, whole } = await wrap(
      text,
      { ...STRONG, size },
      { width, maxLines },
    );
    if (!whole && size !== TITLE_SIZES.at(-1)) continue;
    const top = TITLE_TOP + (height - lines.length * leading) / 2;
    return lines
      .map((line, i) => line.at(PADDING, top + (i + 0.5) * leading))
      .join("");
  }
}

export function groundSvg({ width, height }, canceled = false) {
  const [from, to] = canceled
    ? [PALETTE.muted, PALETTE.slate]
    : [PALETTE.bright, PALETTE.deep];
  return `<linearGradient id="ground" x2=".35" y2=".7"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient><rect width="${width}" height="${height}" fill="url(#ground)"/>`;
}

/** The words beside a preview's map, as SVG. */
export default async function previewPanel(words, size) {
  const width = size.width - 2 * PADDING;
  const figures = [
    [words.distance, STRONG],
    [words.riding, SOFT],
    [words.kind, SOFT],
  ].filter(([text]) => text);
  const rule = size.height - 26 - figures.length * LINE_PITCH;
  const when = [
    [words.kickoff, STRONG],
    [words.meet, { ...SOFT, color: "#fff", weight: 700 }],
    [words.start, SOFT],
  ].filter(([text]) => text);
  const top = rule - 25 - (when.length - 1) * LINE_PITCH;
  const lines = [
    ...when.map(([text, style], i) => [text, top + i * LINE_PITCH, style]),
    ...figures.map(([text, style], i) => [
      text,
      rule + 26 + i * LINE_PITCH,
      style,
    ]),
  ];
  const parts = await Promise.all([
    groundSvg(size, words.canceled),
    badgeSvg(words, width),
    titleSvg(words.title, { width, bottom: top - 26, largest: 42 }),
    `<path d="M${PADDING} ${rule}h${width}" stroke="#fff" stroke-opacity=".35"/>`,
    ...lines.map((line) => lineSvg(...line, width)),
  ]);
  return parts.join("");
}
