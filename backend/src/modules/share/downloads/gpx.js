import {
  MAP_CREDIT,
  PRODUCT_NAME,
  decodePolyline,
  formatClock,
  simplifyLine,
  timetableOf,
  toIso,
} from "#rules";
import { markup } from "../markup.js";
import { isLoop, kickoffText, marked, summaryText } from "../wording.js";
import garminPointsOf from "./garminPoints.js";

const GARMIN_TRACK_POINTS = 10_000;

// GPX allows -180 but not 180, and no exponent in a number.
const position = ({ lat, lng }) =>
  markup`lat="${lat.toFixed(5)}" lon="${lng.toFixed(5).replace(/^180/, "-180")}"`;

const metadata = (view) => markup`<metadata>
  <name>${marked(view, view.title)}</name>
  <desc>${kickoffText(view)}. ${summaryText(view)}. Route data ${MAP_CREDIT}</desc>
  <copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright>
  <link href="${view.shareUrl}"><text>${view.title}</text></link>
  <time>${toIso(view.updatedAt)}</time>
  </metadata>\n`;

function waypoints(view) {
  const clock = (time) => formatClock(time, view.zone);
  const describe = ({ arriveAt, leaveAt }, i) => {
    if (!arriveAt) return [`Start, leave ${clock(leaveAt)}`, "Flag, Green"];
    if (!leaveAt) return [`Finish, about ${clock(arriveAt)}`, "Flag, Red"];
    return [`Stop ${i}, leave ${clock(leaveAt)}`, "Flag, Blue"];
  };
  const rows = timetableOf(view);
  return (isLoop(view) ? rows.slice(0, -1) : rows).map((row, i) => {
    const [description, symbol] = describe(row, i);
    return markup`<wpt ${position(row.place)}><name>${row.place.name}</name><desc>${description}</desc><sym>${symbol}</sym></wpt>\n`;
  });
}

const routePoint = (point) =>
  markup`<rtept ${position(point)}><name>${point.name}</name><extensions><trp:${point.via ? "ViaPoint" : "ShapingPoint"}/></extensions></rtept>\n`;

const route = (view, points) => markup`<rte>
  <name>${marked(view, view.title)}</name>
  <extensions><trp:Trip><trp:TransportationMode>Motorcycling</trp:TransportationMode></trp:Trip></extensions>
  ${points.map(routePoint)}</rte>\n`;

const track = (view, line) => markup`<trk>
  <name>${marked(view, view.title)}</name>
  <trkseg>
  ${line.map((point) => markup`<trkpt ${position(point)}/>\n`)}</trkseg>
  </trk>\n`;

const gpx = (view, content) =>
  String(markup`<?xml version="1.0" encoding="UTF-8"?>
  <gpx version="1.1" creator="${PRODUCT_NAME}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:trp="http://www.garmin.com/xmlschemas/TripExtensions/v1">
  ${[metadata(view), waypoints(view), content]}</gpx>\n`);

function thinned(line, maxPoints) {
  let result = line;
  for (let meters = 1; result.length > maxPoints; meters *= 2) {
    result = simplifyLine(result, meters);
  }
  return result;
}

/** The stops and the exact track. */
export const routeGpxOf = (view) =>
  gpx(view, track(view, decodePolyline(view.routePolyline)));

/** The same, with a route for a unit that works out the roads itself. */
export function garminGpxOf(view) {
  const line = decodePolyline(view.routePolyline);
  return gpx(view, [
    route(view, garminPointsOf(view, line)),
    track(view, thinned(line, GARMIN_TRACK_POINTS)),
  ]);
}
