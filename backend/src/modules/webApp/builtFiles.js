import { stat } from "node:fs/promises";
import path from "node:path";

const SUFFIXES = { br: ".br", gzip: ".gz" };

const isPlainName = (part) => /^[^./\\][^/\\]*$/.test(part);

const isFile = (file) =>
  stat(file).then(
    (found) => found.isFile(),
    () => false,
  );

/** `{name, type, encoding?}` of a file in the build, precompressed if it can be, or null. */
export async function findBuiltFile(root, parts, accepts) {
  const name = parts.join("/");
  if (!parts.every(isPlainName) || !(await isFile(path.join(root, name)))) {
    return null;
  }
  const type = path.extname(name) || "bin";
  for (const [encoding, suffix] of Object.entries(SUFFIXES)) {
    if (accepts(encoding) && (await isFile(path.join(root, name + suffix)))) {
      return { name: name + suffix, type, encoding };
    }
  }
  return { name, type };
}
