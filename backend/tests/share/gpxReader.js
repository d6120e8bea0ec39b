import { XmlDocument } from "libxml2-wasm";

const POINT = "(name )?(cmt )?(desc )?(sym )?(type )?(extensions )?";

/** The children that GPX 1.1's schema allows, in its order, of the elements we write. */
const CHILDREN = {
  gpx: "(metadata )?(wpt )*(rte )*(trk )*(extensions )?",
  metadata:
    "(name )?(desc )?(author )?(copyright )?(link )*(time )?(keywords )?(bounds )?",
  copyright: "(year )?(license )?",
  link: "(text )?(type )?",
  wpt: POINT,
  rtept: POINT,
  trkpt: POINT,
  rte: "(name )?(desc )?(link )*(extensions )?(rtept )*",
  trk: "(name )?(desc )?(link )*(extensions )?(trkseg )*",
  trkseg: "(trkpt )*",
};
const NAMESPACES = {
  g: "http://www.topografix.com/GPX/1/1",
  trp: "http://www.garmin.com/xmlschemas/TripExtensions/v1",
};

function checkOrder(element) {
  if (element.name === "extensions") return;
  const children = element.find("*");
  const names = children.map(({ name }) => `${name} `).join("");
  if (!new RegExp(`^${CHILDREN[element.name] ?? ""}$`).test(names)) {
    throw new Error(
      `GPX 1.1 does not allow <${element.name}> to hold ${names}`,
    );
  }
  children.forEach(checkOrder);
}

/** Parses with libxml2, and throws unless the elements are in GPX 1.1's order. */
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
    checkOrder(document.get("/g:gpx[@version='1.1'][@creator]", NAMESPACES));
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
