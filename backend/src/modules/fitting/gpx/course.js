import { distancesAlong, metersBetween } from "#rules";
import { badFile } from "./readGpx.js";

const CONTINUES_METERS = 1000;
/** A route with this many points, this close together, is a track in all but name. */
const DENSE = { points: 40, stepMeters: 250 };
/** Names that a program made up: "RPT014", "Point 3", "27". */
const SERIAL_NAME =
  /^(rpt|rtept|wpt?|pt|point|position|waypoint|via|shaping( point)?)?[\s_#-]*\d*$/i;

/** The first part, and those after it that carry on from where it ends. */
function joinParts(parts, noun, notes) {
  const usable = parts.filter((part) => part.line.length > 1);
  const joined = usable.slice(0, 1);
  for (const part of usable.slice(1)) {
    const continues =
      metersBetween(joined.at(-1).line.at(-1), part.line[0]) < CONTINUES_METERS;
    // Programs save one ride twice, in full and thinned out.
    const repeats =
      [0, -1].every(
        (end) =>
          metersBetween(joined.at(-1).line.at(end), part.line.at(end)) < 1,
      ) && part.name === joined.at(-1).name;
    if (continues && !repeats) joined.push(part);
  }
  if (joined.length < usable.length) {
    notes.push(
      `${usable.length - joined.length} of the file's ${usable.length} ${noun} did not continue the first, and were left out`,
    );
  }
  return {
    name: joined[0]?.name,
    line: joined.flatMap((part) => part.line),
    points: joined.flatMap((part) => part.points ?? []),
  };
}

const isMeant = (point) => point.via || !SERIAL_NAME.test(point.name);

/**
 * What a file says of one ride: the `line` to follow, if it has one, and
 * `points`, with `stop` set on those that someone named. They are in riding
 * order unless `unordered`.
 */
export default function courseOf({ name, tracks, routes, waypoints }) {
  const notes = [];
  const track = joinParts(tracks, "tracks", notes);
  const route = joinParts(routes, "routes", track.line.length > 0 ? [] : notes);
  const title = track.name || route.name || name;
  const asPoints = (points) =>
    points.map(({ via, ...point }) => ({
      ...point,
      stop: isMeant({ via, ...point }),
    }));

  const isDense =
    route.line.length > route.points.length ||
    (route.line.length > DENSE.points &&
      distancesAlong(route.line).at(-1) / route.line.length < DENSE.stepMeters);
  const line = track.line.length > 0 ? track.line : isDense ? route.line : null;
  if (line) {
    const vias = asPoints(route.points).filter((point) => point.stop);
    const named =
      vias.length > 0
        ? vias
        : asPoints(waypoints).filter((point) => point.stop);
    return { title, notes, line, points: named, unordered: vias.length === 0 };
  }
  const points = asPoints(route.points.length > 0 ? route.points : waypoints);
  if (points.length > 1) return { title, notes, line: null, points };
  const hasAny =
    points.length > 0 ||
    [...tracks, ...routes].some((part) => part.line.length > 0);
  throw badFile(
    "gpxEmpty",
    hasAny
      ? "This GPX file has only one point, and a ride needs two"
      : "This GPX file has no points",
  );
}
