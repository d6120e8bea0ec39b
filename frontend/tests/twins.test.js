import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";

const APP_DIR = path.dirname(require.resolve("../package.json"));

const webTwins = [
  "api",
  "app",
  "components",
  "config",
  "hooks",
  "platform",
  "stores",
].flatMap((folder) =>
  readdirSync(path.join(APP_DIR, folder), { recursive: true })
    .filter((name) => /\.web\.jsx?$/.test(name))
    .map((name) => path.join(folder, name)),
);

/** Read from the source, as a web twin can't be loaded on the phone's side. */
function exportsOf(file) {
  const source = readFileSync(path.join(APP_DIR, file), "utf8");
  const found = source.matchAll(
    /^export (?:(default)|(?:async )?(?:function|const|class) (\w+)|(.*))/gm,
  );
  return [...found]
    .map(([, isDefault, name, other]) => isDefault ?? name ?? other)
    .sort();
}

test("the app has web twins", () => {
  expect(webTwins).toContain("platform/notifications.web.js");
});

test.each(webTwins)("%s exports what its phone twin does", (file) => {
  const exported = exportsOf(file);
  expect(exported).not.toEqual([]);
  expect(exported).toEqual(exportsOf(file.replace(".web.", ".")));
});
