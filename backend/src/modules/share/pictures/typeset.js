import { shape, typefaceFor } from "./fonts.js";

// Text becomes outlines here, so that no user's text is ever part of an SVG and
// no font of the server's is ever asked for.

const segmenter = new Intl.Segmenter("en", { granularity: "grapheme" });
const BREAKS_AFTER = /[\s\-–—/、，。]|\p{Script=Han}|\p{Script=Hiragana}/u;
const NEVER_FIRST = /[、，。！？：）]/u;
const MAX_GRAPHEME_UNITS = 16;

/** The characters that some font has. The rest are left out, never boxed. */
async function drawableIn(text) {
  const characters = [];
  for (const { segment } of segmenter.segment(text.normalize())) {
    const typeface = await typefaceFor(segment);
    if (typeface) {
      characters.push({ text: segment.slice(0, MAX_GRAPHEME_UNITS), typeface });
    }
  }
  return characters;
}

/** False when so much of the text would be left out that the rest misleads. */
export async function isDrawable(text) {
  const letters = text.normalize().replace(/\P{L}/gu, "");
  const drawn = await drawableIn(letters);
  return drawn.length >= [...segmenter.segment(letters)].length * 0.8;
}

function runsOf(characters) {
  const runs = [];
  for (const { text, typeface } of characters) {
    if (runs.at(-1)?.typeface === typeface) runs.at(-1).text += text;
    else runs.push({ text, typeface });
  }
  return runs;
}

const shortened = (path) => path.replace(/(\.\d)\d+/g, "$1");

function glyphSvg({ x, y, scale, layers }, paint) {
  const paths = layers.map(
    ({ path, color }) => `<path d="${shortened(path)}"${paint(color, scale)}/>`,
  );
  return `<g transform="matrix(${scale} 0 0 ${-scale} ${x} ${y})">${paths.join("")}</g>`;
}

const ownColor = (color) =>
  color
    ? ` fill="rgba(${color.red},${color.green},${color.blue},${color.alpha / 255})"`
    : "";

function setLine(characters, { size, weight = 400, color, halo = 0 }) {
  const glyphs = [];
  let width = 0;
  for (const { text, typeface } of runsOf(characters)) {
    const run = shape(typeface, text, weight);
    glyphs.push(
      ...run.glyphs.map((glyph) => ({ ...glyph, x: glyph.x + width })),
    );
    width += run.width;
  }
  const haloPaint = (_, scale) =>
    ` stroke="#fff" stroke-linejoin="round" stroke-width="${(2 * halo) / size / scale}"`;
  const painted = (paint) =>
    glyphs.map((glyph) => glyphSvg(glyph, paint)).join("");
  return {
    width: width * size,
    /** SVG with the line's left end at `x`, and the middle of its capitals at `y`. */
    at: (x, y) =>
      `<g transform="translate(${x} ${y + size * 0.357}) scale(${size})" fill="${color}">${
        halo ? painted(haloPaint) : ""
      }${painted(ownColor)}</g>`,
  };
}

/** One line of text: `{width, at(x, y)}`. `style` is `{size, weight, color, halo}`. */
export const typeset = async (text, style) =>
  setLine(await drawableIn(text), style);

/** How many of the characters fit a width: at least one. */
function countFitting(characters, style, width) {
  let [low, high] = [1, characters.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (setLine(characters.slice(0, middle), style).width <= width)
      low = middle;
    else high = middle - 1;
  }
  return low;
}

function breakBefore(characters, limit) {
  for (let i = limit; i > 0; i--) {
    const [before, after] = [characters[i - 1].text, characters[i].text];
    if (
      after === " " ||
      (BREAKS_AFTER.test(before) && !NEVER_FIRST.test(after))
    ) {
      return i;
    }
  }
  return null;
}

/** Text broken into `lines`. It is not `whole` if a word was split, or it ends in "…". */
export async function wrap(text, style, { width, maxLines }) {
  const lines = [];
  let whole = true;
  let rest = await drawableIn(text);
  while (rest.length > 0) {
    const count = countFitting(rest, style, width);
    if (count < rest.length && lines.length === maxLines - 1) {
      const kept = rest.slice(0, countFitting(rest, style, width - style.size));
      lines.push(setLine([...kept, ...(await drawableIn("…"))], style));
      return { lines, whole: false };
    }
    let end = count < rest.length ? breakBefore(rest, count) : count;
    if (end === null) [end, whole] = [count, false];
    lines.push(setLine(rest.slice(0, end), style));
    rest = rest.slice(end);
    while (rest[0]?.text === " ") rest.shift();
  }
  return { lines, whole };
}
