import { DOMParser } from "@xmldom/xmldom";
import iconv from "iconv-lite";
import { ParseOption, XmlDocument } from "libxml2-wasm";
import { clipText, tidyLine } from "#rules";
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

const ROOT = "(\\w{1,20}:)?(gpx|kml|TrainingCenterDatabase)";
const ROOT_START = new RegExp(`<${ROOT}`);
const ROOT_END = new RegExp(`</${ROOT}\\s*>`, "g");

function refusalOf(bytes, faults) {
  // Without its NULs, UTF-16 reads as well as any other encoding.
  const text = bytes.toString("latin1").replaceAll("\0", "");
  const head = text.slice(0, 4096);
  if (!head.includes("<?xml") && !ROOT_START.test(head)) return notARideFile();
  const harmful = faults.find(({ message }) => !HARMLESS.test(message));
  if (/encoding|UTF-8/i.test(harmful?.message)) {
    return badFile(
      "gpxEncoding",
      `This file is not in the text encoding it declares (line ${harmful.line}). Save it again as UTF-8`,
    );
  }
  // The parser reports only its first hundred faults, which may leave out the last.
  const endings = text.match(ROOT_END) ?? [];
  if (endings.length === 1 && !harmful) return null;
  if (endings.length === 0 && ROOT_START.test(text)) {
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

const parseLoosely = (bytes, encoding) =>
  XmlDocument.fromBuffer(bytes, {
    option: OPTIONS | ParseOption.XML_PARSE_NOERROR,
    encoding,
  });

/** The text of a name, an address or a link. CDATA is matched too, so that none is sought inside it. */
const NAMING_TEXT =
  /<!\[CDATA\[.*?(?:\]\]>|$)|(?<=[<:](?:name|address|href)>)([^<]+)/gis;

/** Some text as xmldom reads it, with its signs written by their numbers. */
function inNumbers(text) {
  // As XHTML it also knows the web's entities, such as "&eacute;".
  const { textContent } = new DOMParser({ onError() {} }).parseFromString(
    `<p>${text}</p>`,
    "application/xhtml+xml",
  ).documentElement;
  return textContent.replace(
    /[^\w\s]/gu,
    (sign) => `&#${sign.codePointAt(0)};`,
  );
}

/**
 * From a file's first fault on, libxml2 drops each ampersand that is not written
 * by its number, even that of "B&amp;B". xmldom keeps them, but runs out of
 * memory on a large file, so it reads only the names.
 */
function parseKeepingAmpersands(bytes) {
  const loose = parseLoosely(bytes);
  const encoding = loose.encoding ?? "utf-8";
  if (!iconv.encodingExists(encoding)) return loose;
  const given = iconv.decode(bytes, encoding);
  const kept = given.replace(NAMING_TEXT, (whole, text) =>
    text?.includes("&") ? inNumbers(text) : whole,
  );
  if (kept === given) return loose;
  loose.dispose();
  return parseLoosely(Buffer.from(kept), "utf-8");
}

/** Some bytes as a libxml2 document, which the caller must dispose of. */
export default function parseXml(bytes) {
  try {
    return XmlDocument.fromBuffer(bytes, { option: OPTIONS });
  } catch (error) {
    const faults = error.details?.filter(({ level }) => level > WARNING);
    const refusal = faults?.length ? refusalOf(bytes, faults) : notARideFile();
    if (refusal) throw refusal;
    return parseKeepingAmpersands(bytes);
  }
}
