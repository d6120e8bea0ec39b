import {
  isDrawable,
  typeset,
  wrap,
} from "../../src/modules/share/pictures/typeset.js";

const STYLE = { size: 20, color: "#000" };
const svgOf = async (text) => (await typeset(text, STYLE)).at(0, 0);
const outlinesOf = async (text) =>
  [...(await svgOf(text)).matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);

describe("text in pictures", () => {
  it("is outlines alone, so no installed font is asked for", async () => {
    const svg = await svgOf('<text font-family="x">Tórshavn 黄山 🏍️');
    expect(new Set(svg.match(/(?<=<)\w+/g))).toEqual(new Set(["g", "path"]));
  });

  // A missing character would be blank, or the same box as every other.
  it.each(["éøðßŁőșệ", "ΩЖї", "黄山安徽騎車あカ"])(
    "has a shape of its own for each of %s",
    async (text) => {
      expect(new Set(await outlinesOf(text)).size).toBe([...text].length);
    },
  );

  it.each(["🏍️", "🏍", "☕", "🇮🇲", "👍🏽", "👨‍👩‍👧", "1️⃣"])(
    "draws %s as one emoji in colour",
    async (emoji) => {
      expect((await typeset(emoji, STYLE)).width).toBeCloseTo(STYLE.size);
      expect(await svgOf(emoji)).toContain('fill="rgba(');
    },
  );

  it("joins a letter and its separate accent", async () => {
    expect(await svgOf("e\u0301")).toBe(await svgOf("é"));
  });

  it("leaves out what no font has, and knows when that is most of it", async () => {
    expect(await svgOf("Run\u{10ffff}")).toBe(await svgOf("Run"));
    expect(await isDrawable("Sunday run 🏍️")).toBe(true);
    expect(await isDrawable("جولة الأحد")).toBe(false);
  });

  it.each([
    ["The long way round", true],
    ["周日黄山骑行，欢迎参加", true],
    ["Großglocknerstraße", false],
    ["word ".repeat(30), false],
  ])("wraps %s within its box", async (text, whole) => {
    const wrapped = await wrap(text, STYLE, { width: 100, maxLines: 3 });
    expect(wrapped.whole).toBe(whole);
    expect(wrapped.lines.length).toBeLessThanOrEqual(3);
    for (const line of wrapped.lines)
      expect(line.width).toBeLessThanOrEqual(100);
  });
});
