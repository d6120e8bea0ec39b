import { PALETTE, PRODUCT_NAME } from "#rules";
import { isDrawable, typeset, wrap } from "./typeset.js";

const PADDING = 28;
const TITLE_SIZES = [42, 36, 31, 27, 23, 20];
const TITLE_LEADING = 1.2;
const TITLE_AREA = { top: 66, height: 160 };
const WHITE = { color: "#fff" };
const SOFT = { color: "#e6efff" };

async function badgeSvg({ canceled, sample }) {
  const text = canceled ? "CANCELED" : sample ? "SAMPLE RIDE" : "GROUP RIDE";
  const color = canceled ? "#fff" : PALETTE.deep;
  const line = await typeset(text, {
    size: canceled ? 19 : 14,
    weight: 800,
    color,
  });
  const ground = canceled ? PALETTE.danger : "#fff";
  return `<rect x="${PADDING}" y="24" width="${line.width + 28}" height="32" rx="16" fill="${ground}"/>${line.at(PADDING + 14, 40)}`;
}

/** The title at the largest size that fits. */
async function titleSvg(title, width) {
  const text = (await isDrawable(title)) ? title : PRODUCT_NAME;
  for (const size of TITLE_SIZES) {
    const leading = size * TITLE_LEADING;
    const maxLines = Math.floor(TITLE_AREA.height / leading);
    const style = { ...WHITE, size, weight: 700 };
    const { lines, whole } = await wrap(text, style, { width, maxLines });
    if (!whole && size !== TITLE_SIZES.at(-1)) continue;
    const top =
      TITLE_AREA.top + (TITLE_AREA.height - lines.length * leading) / 2;
    return lines
      .map((line, i) => line.at(PADDING, top + (i + 0.5) * leading))
      .join("");
  }
}

async function lineSvg(text, y, style, width) {
  if (!(await isDrawable(text))) return "";
  const { lines } = await wrap(text, style, { width, maxLines: 1 });
  return lines[0].at(PADDING, y);
}

/** The words beside a preview's map, as SVG. */
export default async function previewPanel(words, { width, height }) {
  const room = width - 2 * PADDING;
  const [from, to] = words.canceled
    ? [PALETTE.muted, PALETTE.slate]
    : [PALETTE.bright, PALETTE.deep];
  const rule = height - 84;
  return [
    `<linearGradient id="ground" x2=".35" y2=".7"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`,
    `<rect width="${width}" height="${height}" fill="url(#ground)"/>`,
    await badgeSvg(words),
    await titleSvg(words.title, room),
    await lineSvg(
      words.kickoff,
      rule - 55,
      { ...WHITE, size: 23, weight: 700 },
      room,
    ),
    await lineSvg(
      words.start,
      rule - 25,
      { ...SOFT, size: 18, weight: 500 },
      room,
    ),
    `<path d="M${PADDING} ${rule}h${room}" stroke="#fff" stroke-opacity=".35"/>`,
    await lineSvg(
      words.distance,
      rule + 26,
      { ...WHITE, size: 23, weight: 700 },
      room,
    ),
    await lineSvg(
      words.riding,
      rule + 55,
      { ...SOFT, size: 18, weight: 500 },
      room,
    ),
  ].join("");
}
