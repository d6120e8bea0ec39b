import { ParseOption, XmlDocument, XmlElement } from "libxml2-wasm";
import { clipText, tidyLine } from "#rules";
import { tidyName } from "../../../region/placeNames.js";
import badFile, { notARideFile } from "./badFile.js";

const OPTIONS =
  ParseOption.XML_PARSE_NO_XXE |
  ParseOption.XML_PARSE_NONET |
  ParseOption.XML_PARSE_NOBLANKS |
  ParseOption.XML_PARSE_BIG_LINES |
  ParseOption.XML_PARSE_RECOVER;

/** Faults of real programs' exports, from which the parser recovers with every point. */
const HARMLESS =
  /^(XML declaration allowed only|xmlParseEntityRef: no name|EntityRef: expecting|Entity '.*' not defined|Namespace prefix|Extra content at the end)/;
const WARNING = 1;

function refusalOf(bytes, faults) {
  // Without its NULs, UTF-16 reads as well as any other encoding.
  const text = Buffer.from(bytes).toString("latin1").replaceAll("\0", "");
  if (!/<(\?xml|(\w{1,20}:)?(gpx|kml))/.test(text.slice(0, 4096)))
    return notARideFile();
  const harmful = faults.find(({ message }) => !HARMLESS.test(message));
  if (/encoding|UTF-8/i.test(harmful?.message)) {
    return badFile(
      "gpxEncoding",
      `This file is not in the text encoding it declares (line ${harmful.line}). Save it again as UTF-8`,
    );
  }
  // The parser reports only its first hundred faults, which may leave out the last.
  const endings = text.match(/<\/(\w{1,20}:)?(gpx|kml)\s*>/g) ?? [];
  if (endings.length === 1 && !harmful) return null;
  if (endings.length === 0 && /<(\w{1,20}:)?(gpx|kml)/.test(text)) {
    const lines = text.trimEnd().split("\n").length;
    return badFile(
      "gpxDamaged",
      `This file is cut off at line ${lines}. Export or download it again`,
    );
  }
  const { line, message } = harmful ?? faults.at(-1);
  return badFile(
    "gpxDamaged",
    `This file is damaged at line ${line}: ${clipText(tidyLine(message), 120)}`,
  );
}

function parse(bytes) {
  try {
    return XmlDocument.fromBuffer(bytes, { option: OPTIONS });
  } catch (error) {
    const faults = error.details?.filter(({ level }) => level > WARNING);
    const refusal = faults?.length ? refusalOf(bytes, faults) : notARideFile();
    if (refusal) throw refusal;
    return XmlDocument.fromBuffer(bytes, {
      option: OPTIONS | ParseOption.XML_PARSE_NOERROR,
    });
  }
}

/** What `read(root)` makes of some XML. */
export async function readXml(bytes, read) {
  const document = parse(bytes);
  try {
    return await read(document.root);
  } finally {
    document.dispose();
  }
}

/** Child elements by local name, since files differ in version and prefixes. */
export function childrenOf(element, name) {
  const found = [];
  for (let child = element?.firstChild; child; child = child.next) {
    if (child instanceof XmlElement && child.name === name) found.push(child);
  }
  return found;
}

export const childOf = (element, name) => childrenOf(element, name)[0];

// An ampersand that the parser dropped leaves two spaces.
export const nameIn = (text = "") => tidyName(text.replace(/ {2,}/g, " "));

export const nameOf = (element) => nameIn(childOf(element, "name")?.content);
