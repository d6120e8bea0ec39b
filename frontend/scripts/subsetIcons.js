const fs = require("node:fs/promises");
const path = require("node:path");
const subsetFont = require("subset-font");
const { APP_DIR } = require("./expo");

const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCE_FOLDERS = ["app", "components", "hooks", "stores"];

async function stringsInSource() {
  const strings = new Set();
  for (const folder of SOURCE_FOLDERS.map((name) => path.join(APP_DIR, name))) {
    for (const name of await fs.readdir(folder, { recursive: true })) {
      if (!/\.jsx?$/.test(name)) continue;
      const source = await fs.readFile(path.join(folder, name), "utf8");
      for (const [, string] of source.matchAll(/"([a-z-]+)"/g))
        strings.add(string);
    }
  }
  return strings;
}

/** Writes Ionicons' font and glyph map to `folder`, cut down to the icons that the source names in full. */
async function subsetIcons(folder) {
  const named = await stringsInSource();
  const glyphs = Object.entries(
    require(`${ICONS}/glyphmaps/Ionicons.json`),
  ).filter(([name]) => named.has(name));
  const font = await subsetFont(
    await fs.readFile(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, code]) => code)),
  );
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, "Ionicons.ttf"), font);
  await fs.writeFile(
    path.join(folder, "Ionicons.json"),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
}

module.exports = { subsetIcons };
