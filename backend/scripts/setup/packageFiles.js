import { existsSync, readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

const manifestOf = (dir) =>
  JSON.parse(readFileSync(path.join(dir, "package.json"), "utf8"));

/** The folder in which Node would find a package for code in `dir`, if any. */
function findPackage(name, dir) {
  const found = path.join(dir, "node_modules", name);
  if (existsSync(path.join(found, "package.json"))) return found;
  return dir === path.dirname(dir)
    ? null
    : findPackage(name, path.dirname(dir));
}

/** The folders of the installed packages that the one in `root` needs in order to run. */
function dependencyDirsOf(root) {
  const dirs = new Set([root]);
  for (const dir of dirs) {
    const manifest = manifestOf(dir);
    const peers = Object.keys(manifest.peerDependencies ?? {}).filter(
      (name) => !manifest.peerDependenciesMeta?.[name]?.optional,
    );
    const own = { ...manifest.dependencies, ...manifest.optionalDependencies };
    for (const name of [...Object.keys(own), ...peers]) {
      const found = findPackage(name, dir);
      if (found) dirs.add(found);
    }
  }
  return [...dirs].slice(1);
}

function filesAt(place, leftOut) {
  if (leftOut.includes(place) || !existsSync(place)) return [];
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place).flatMap((name) =>
    filesAt(path.join(place, name), leftOut),
  );
}

/**
 * What the package in `root` runs on, whether it is a clone or was installed: the
 * `files` of its package.json, and its dependencies. Gives `[file, name]`, where
 * the names lay out a copy as `package/` with a `node_modules/` beside it.
 */
export default function packageFilesOf(root) {
  const { files } = manifestOf(root);
  const isLeftOut = (name) => name.startsWith("!");
  const leftOut = files
    .filter(isLeftOut)
    .map((name) => path.join(root, name.slice(1)));
  const nameOf = (file) =>
    file.startsWith(root + path.sep)
      ? path.join("package", path.relative(root, file))
      : file.slice(file.indexOf("/node_modules/") + 1);
  return [
    ...["package.json", "README.md", ...files]
      .filter((name) => !isLeftOut(name))
      .flatMap((name) => filesAt(path.join(root, name), leftOut)),
    ...dependencyDirsOf(root).flatMap((dir) =>
      filesAt(dir, [path.join(dir, "node_modules")]),
    ),
  ].map((file) => [file, nameOf(file)]);
}
