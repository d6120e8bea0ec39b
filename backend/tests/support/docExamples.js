import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT } from "../../../scripts/hashFiles.js";

/** The first code block of a page in docs/ that holds some text. */
export default function exampleIn(page, text) {
  const parts = readFileSync(path.join(ROOT, "docs", page), "utf8").split(
    /^```.*\n/m,
  );
  const found = parts.find((part, i) => i % 2 === 1 && part.includes(text));
  if (!found) throw new Error(`docs/${page} has no example with "${text}".`);
  return found;
}
