import { XmlDocument } from "libxml2-wasm";

const NAMESPACES = {
  g: "http://www.topografix.com/GPX/1/1",
  trp: "http://www.garmin.com/xmlschemas/TripExtensions/v1",
};

const isDecimalIn = (low, isLowEnough) => (text) =>
  /^[+-]?\d+(\.\d+)?$/.test(text) && +text >= low && isLowEnough(+text);
const isAnything = () => true;

const POINT = {
  children: "(name )?(cmt )?(desc )?(sym )?(type )?(extensions )?",
  attributes: {
    lat: isDecimalIn(-90, (lat) => lat <= 90),
    lon: isDecimalIn(-180, (lon) => lon < 180),
  },
};

/**
 * The rules of GPX 1.1's schema and of Garmin's TripExtensions, for the elements
 * we write: the children in order, the attributes, and the text. Any other
 * element holds only text.
 */
const RULES = {
  gpx: {
    children: "(metadata )?(wpt )*(rte )*(trk )*(extensions )?",
    attributes: { version: (text) => text === "1.1", creator: isAnything },
  },
  metadata: {
    children:
      "(name )?(desc )?(author )?(copyright )?(link )*(time )?(keywords )?(bounds )?",
  },
  copyright: {
    children: "(year )?(license )?",
    attributes: { author: isAnything },
  },
  license: { text: URL.canParse },
  link: { children: "(text )?(type )?", attributes: { href: URL.canParse } },
  time: { text: (text) => /^\d{4}-\d\d-\d\dT[\d:]{8}(\.\d+)?Z$/.test(text) },
  wpt: POINT,
  rtept: POINT,
  trkpt: POINT,
  rte: { children: "(name )?(desc )?(link )*(extensions )?(rtept )*" },
  trk: { children: "(name )?(desc )?(link )*(extensions )?(trkseg )*" },
  trkseg: { children: "(trkpt )*" },
  "rte extensions": { children: "trp:Trip " },
  "rtept extensions": { children: "trp:(ViaPoint|ShapingPoint) " },
  "trp:Trip": { children: "(trp:TransportationMode )?" },
  "trp:ViaPoint": { children: "" },
  "trp:ShapingPoint": { children: "" },
};

const PREFIXES = { [NAMESPACES.g]: "", [NAMESPACES.trp]: "trp:" };
const nameOf = (node) => `${PREFIXES[node.namespaceUri] ?? "?:"}${node.name}`;

function check(element, parent) {
  const name = nameOf(element);
  const rule = RULES[`${parent} ${name}`] ?? RULES[name] ?? {};
  const { attributes = {}, text = isAnything } = rule;
  const children = element.find("*");
  const names = children.map((child) => `${nameOf(child)} `).join("");
  const isValid =
    new RegExp(`^${rule.children ?? ""}$`).test(names) &&
    element.attrs.length === Object.keys(attributes).length &&
    element.attrs.every((each) => attributes[each.name]?.(each.value)) &&
    (rule.children === undefined
      ? text(element.content)
      : !element.get("text()[normalize-space()]"));
  if (!isValid) throw new Error(`A <${name}> breaks its schema`);
  children.forEach((child) => check(child, name));
}

/** Parses with libxml2, and throws unless the file keeps to `RULES`. */
export default function readGpx(text) {
  const document = XmlDocument.fromBuffer(Buffer.from(text));
  const points = (path) =>
    document.find(path, NAMESPACES).map((node) => ({
      lat: Number(node.attr("lat").value),
      lng: Number(node.attr("lon").value),
      name: node.get("g:name", NAMESPACES)?.content,
      role: node.get("g:extensions/trp:*", NAMESPACES)?.name,
    }));
  try {
    check(document.get("/g:gpx", NAMESPACES));
    return {
      name: document.get("//g:metadata/g:name", NAMESPACES).content,
      waypoints: points("//g:wpt"),
      route: points("//g:rtept"),
      track: points("//g:trkpt").map(({ lat, lng }) => ({ lat, lng })),
    };
  } finally {
    document.dispose();
  }
}
