import {
  decodePolyline,
  formatClock,
  isLoopRide,
  simplifyLine,
  timetableOf,
} from "#rules";
import gpxOf from "../../../lib/gpx.js";
import { kickoffText, marked, summaryText } from "../wording.js";

const GARMIN_TRACK_POINTS = 10_000;

function waypointsOf(view) {
  const clock = (time) => formatClock(time, view.zone);
  const describe = ({ arriveAt, leaveAt }, i) => {
    if (!arriveAt) return [`Start, leave ${clock(leaveAt)}`, "Flag, Green"];
    if (!leaveAt) return [`Finish, about ${clock(arriveAt)}`, "Flag, Red"];
    return [`Stop ${i}, leave ${clock(leaveAt)}`, "Flag, Blue"];
  };
  const rows = timetableOf(view);
  return (isLoopRide(view) ? rows.slice(0, -1) : rows).map((row, i) => {
    const [description, symbol] = describe(row, i);
    return { ...row.place, description, symbol };
  });
}

const fileOf = (view, parts) =>
  gpxOf({
    name: marked(view, view.title),
    summary: `${kickoffText(view)}. ${summaryText(view)}`,
    link: { href: view.shareUrl, text: view.title },
    time: view.updatedAt,
    waypoints: waypointsOf(view),
    ...parts,
  });

function thinned(line, maxPoints) {
  let result = line;
  for (let meters = 1; result.length > maxPoints; meters *= 2) {
    result = simplifyLine(result, meters);
  }
  return result;
}

/** The stops and the exact track. */
export const routeGpxOf = (view) =>
  fileOf(view, { line: decodePolyline(view.routePolyline) });

/** The track alone: given waypoints or a route, Calimoto plans through those instead. */
export const trackGpxOf = (view) =>
  fileOf(view, { waypoints: [], line: decodePolyline(view.routePolyline) });

/** The stops and the track, with a route for a unit that works out the roads itself. */
export function garminGpxOf(view, { garminPoints }) {
  const [start, finish] = [garminPoints[0], garminPoints.at(-1)];
  const name =
    finish.name === start.name ? `${finish.name} (finish)` : finish.name;
  return fileOf(view, {
    routePoints: garminPoints.with(-1, { ...finish, name }),
    line: thinned(decodePolyline(view.routePolyline), GARMIN_TRACK_POINTS),
  });
}
