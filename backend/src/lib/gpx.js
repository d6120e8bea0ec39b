import { MAP_CREDIT, PRODUCT_NAME, toIso } from "#rules";
import { markup, trusted } from "../utils/markup.js";

export const GPX_TYPE = "application/gpx+xml; charset=utf-8";

// GPX allows -180 but not 180, and no exponent in a number.
const position = ({ lat, lng }) =>
  trusted(
    `lat="${lat.toFixed(5)}" lon="${lng.toFixed(5).replace(/^180/, "-180")}"`,
  );

const element = (tag, text) => text && markup`<${tag}>${text}</${tag}>`;

/** Units file points by name, so a second "Peel" becomes "Peel (2)". */
function namedApart(points) {
  const taken = new Set();
  return points.map((point) => {
    let { name } = point;
    for (let count = 2; name && taken.has(name.toLowerCase()); count++) {
      name = `${point.name} (${count})`;
    }
    taken.add(name?.toLowerCase());
    return { ...point, name };
  });
}

const metadata = ({ name, summary, link, time }) => markup`<metadata>
  <name>${name}</name>
  <desc>${summary && `${summary}. `}Route data ${MAP_CREDIT}</desc>
  <copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright>
  ${link && markup`<link href="${link.href}"><text>${link.text}</text></link>`}
  <time>${toIso(time)}</time>
  </metadata>\n`;

const waypoint = (point) =>
  markup`<wpt ${position(point)}>${element("name", point.name)}${element("desc", point.description)}${element("sym", point.symbol)}</wpt>\n`;

const routePoint = (point) =>
  markup`<rtept ${position(point)}><name>${point.name}</name><extensions><trp:${point.via ? "ViaPoint" : "ShapingPoint"}/></extensions></rtept>\n`;

const route = ({ name, routePoints }) => markup`<rte>
  <name>${name}</name>
  <extensions><trp:Trip><trp:TransportationMode>Motorcycling</trp:TransportationMode></trp:Trip></extensions>
  ${namedApart(routePoints).map(routePoint)}</rte>\n`;

// Figures need no escaping, and there are thousands.
const trackPoint = (point) => trusted(`<trkpt ${position(point)}/>\n`);

const track = ({ name, line }) => markup`<trk>
  <name>${name}</name>
  <trkseg>
  ${line.map(trackPoint)}</trkseg>
  </trk>\n`;

/**
 * A GPX 1.1 file of `waypoints` and a track along `line`. With `routePoints`,
 * it also has a route for a Garmin unit, which announces those marked `via`.
 */
export default function gpxOf(file) {
  return String(markup`<?xml version="1.0" encoding="UTF-8"?>
  <gpx version="1.1" creator="${PRODUCT_NAME}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:trp="http://www.garmin.com/xmlschemas/TripExtensions/v1">
  ${[metadata(file), namedApart(file.waypoints).map(waypoint), file.routePoints && route(file), track(file)]}</gpx>\n`);
}
