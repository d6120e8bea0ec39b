import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import * as harfbuzz from "harfbuzzjs";
import decompress from "woff2-encoder/decompress";

const require = createRequire(import.meta.url);

/** Fontsource families, in order of preference. Add one to draw another script. */
const FAMILIES = ["noto-sans", "noto-sans-sc"];
const EMOJI_FILE = require.resolve("twemoji-colr-font/twemoji.woff2");
const EMOJI =
  /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

const parseRanges = (text) =>
  text.split(",").map((range) => {
    const [first, last = first] = range.slice("U+".length).split("-");
    return [parseInt(first, 16), parseInt(last, 16)];
  });

// A family comes as many small files, each for some ranges of Unicode, with
// the commonest listed last. Only the files that a picture needs are opened.
const SUBSETS = FAMILIES.flatMap((family) => {
  const folder = `@fontsource-variable/${family}`;
  return Object.entries(require(`${folder}/unicode.json`))
    .reverse()
    .map(([name, ranges]) => ({
      ranges: parseRanges(ranges),
      file: require.resolve(
        `${folder}/files/${family}-${name.replace(/[[\]]/g, "")}-wght-normal.woff2`,
      ),
    }));
});

async function open(file) {
  const bytes = await decompress(readFileSync(file));
  const face = new harfbuzz.Face(new harfbuzz.Blob(bytes));
  return {
    face,
    font: new harfbuzz.Font(face),
    codePoints: new Set(face.collectUnicodes()),
    colors: face.getColorPalettes()[0]?.colors,
  };
}

const opened = new Map();

/** The typeface that can draw one character as a reader sees it, or null. */
export async function typefaceFor(grapheme) {
  const code = grapheme.codePointAt(0);
  const files = SUBSETS.filter(({ ranges }) =>
    ranges.some(([first, last]) => code >= first && code <= last),
  ).map(({ file }) => file);
  for (const file of EMOJI.test(grapheme) ? [EMOJI_FILE, ...files] : files) {
    if (!opened.has(file)) opened.set(file, open(file));
    const typeface = await opened.get(file);
    if (typeface.codePoints.has(code)) return typeface;
  }
  return null;
}

const buffer = new harfbuzz.Buffer();

/**
 * Text of one typeface as outlines, measured in ems: `{x, y, scale, layers}`
 * for each glyph, where a layer is `{path, color?}`, and the total `width`.
 */
export function shape({ face, font, colors }, text, weight) {
  font.setVariations([new harfbuzz.Variation("wght", weight)]);
  buffer.reset();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);

  const scale = 1 / face.upem;
  const layersOf = (id) =>
    colors
      ? face.getGlyphColorLayers(id).map(({ glyph, colorIndex }) => ({
          path: font.glyphToPath(glyph),
          color: colors[colorIndex],
        }))
      : [{ path: font.glyphToPath(id) }];
  const glyphs = [];
  let width = 0;
  for (const glyph of buffer.getGlyphInfosAndPositions()) {
    // Glyph 0 is the box for a missing character.
    if (glyph.codepoint === 0) continue;
    const x = width + glyph.xOffset * scale;
    const y = -glyph.yOffset * scale;
    glyphs.push({ x, y, scale, layers: layersOf(glyph.codepoint) });
    width += glyph.xAdvance * scale;
  }
  return { glyphs, width };
}
