import { createHash } from "node:crypto";
import { readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const NOT_SOURCE = /^(\.|node_modules$|dist|build$|ios$|android$|tests$)/;

/** A digest of some of the project's files and folders, less their builds and tests. */
export function hashFiles(names) {
  const hash = createHash("sha256");
  function add(name) {
    const file = path.join(ROOT, name);
    if (statSync(file).isFile())
      return hash.update(name).update(readFileSync(file));
    for (const child of readdirSync(file).sort()) {
      if (!NOT_SOURCE.test(child)) add(path.join(name, child));
    }
  }
  names.forEach(add);
  return hash.digest("hex").slice(0, 16);
}
