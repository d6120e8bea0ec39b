import { XmlElement } from "libxml2-wasm";
import { tidyName } from "../../../region/placeNames.js";
import parseXml from "./parseXml.js";

/** What `read(root)` makes of some XML. */
export function readXml(bytes, read) {
  const document = parseXml(bytes);
  try {
    return read(document.root);
  } finally {
    document.dispose();
  }
}

/** Files differ in version and prefixes, so elements go by this. An undeclared prefix is left in a name. */
export const localNameOf = ({ name }) => name.slice(name.indexOf(":") + 1);

/** The child elements of one name, or all of them. */
export function childrenOf(element, name) {
  const found = [];
  for (let child = element?.firstChild; child; child = child.next) {
    if (child instanceof XmlElement && (!name || localNameOf(child) === name))
      found.push(child);
  }
  return found;
}

export const childOf = (element, name) => childrenOf(element, name)[0];

/** All the elements at the end of a path of names. */
export const elementsAt = (element, ...path) =>
  path.reduce(
    (found, name) => found.flatMap((each) => childrenOf(each, name)),
    [element],
  );

/** A child's text on one line, with single spaces. */
export const textOf = (element, name) =>
  childOf(element, name)?.content.replace(/\s+/g, " ").trim() ?? "";

export const nameOf = (element, name = "name") =>
  tidyName(textOf(element, name));
