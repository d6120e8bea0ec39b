import { distancesAlong, metersBetween, nearestOnLine } from "#rules";
import badFile, { overLimit } from "./badFile.js";
import { isSketch, pointsOfSketch } from "./sketches.js";
import withoutStrays from "./strays.js";

/**
 * One ride that a file offers.
 *
 * @typedef {object} Course
 * @property {string} name
 * @property {?object[]} line What to follow, where the file has more than a few points.
 * @property {object[]} points With `stop` set on those that someone named.
 * @property {boolean} unordered Whether the points may be in any order.
 * @property {number} distanceMeters Along the line, or straight from point to point.
 * @property {number} strays How many fixes were left out of the line.
 * @property {number} partCount How many of the file's tracks or routes it joins.
 */

const MOST_PARTS = 1000;
const PINS_TRIED = 20;
const ON_OUTLINE_METERS = 300;
const CONTINUES_METERS = 1000;
/** Points this many, and this close together, are a track in all but name. */
const DENSE = { points: 40, stepMeters: 250 };
/** Names that a program made up: "RPT014", "Point 3", "27". */
const SERIAL_NAME =
  /^(rpt|rtept|wpt?|pt|point|position|waypoint|via|shaping( point)?)?[\s_#-]*\d*$/i;

const lengthOf = (line) => distancesAlong(line).at(-1);
const isDense = (line) =>
  line.length > DENSE.points && lengthOf(line) / line.length < DENSE.stepMeters;

const asPoints = (points) =>
  points.map(({ via, ...point }) => ({
    ...point,
    stop: via || !SERIAL_NAME.test(point.name),
  }));
const stopsAmong = (points) => asPoints(points).filter((point) => point.stop);

/** Programs save one ride twice, in full and thinned out. */
const repeats = (a, b) =>
  a.name === b.name &&
  [0, -1].every((end) => metersBetween(a.line.at(end), b.line.at(end)) < 1) &&
  Math.abs(a.meters - b.meters) <= 0.1 * a.meters;

/** The tracks or routes that have a line, each once and without its stray fixes. */
function partsOf(given) {
  if (given.length > MOST_PARTS)
    throw overLimit(MOST_PARTS, "tracks or routes");
  return given
    .map((part) => {
      const line = withoutStrays(part.line);
      const strays = part.line.length - line.length;
      return { ...part, line, strays, meters: lengthOf(line) };
    })
    .filter(({ line }) => line.length > 1)
    .filter((part, i, all) => i === 0 || !repeats(all[i - 1], part));
}

/** Each chain of parts that carry on from one another, and then each of its parts alone. */
function choicesAmong(parts) {
  const chains = [];
  for (const part of parts) {
    const chain = chains.findLast(
      (each) =>
        metersBetween(each.at(-1).line.at(-1), part.line[0]) < CONTINUES_METERS,
    );
    if (chain) chain.push(part);
    else chains.push([part]);
  }
  return chains.flatMap((chain) =>
    chain.length > 1 ? [chain, ...chain.map((part) => [part])] : [chain],
  );
}

function courseOf(parts, { name, routePoints, waypoints, hasLine }) {
  const joined = parts.flatMap((part) => part.line);
  const course = {
    name: parts[0].name || name,
    distanceMeters: Math.round(lengthOf(joined)),
    strays: parts.reduce((sum, part) => sum + part.strays, 0),
    partCount: parts.length,
  };
  if (!hasLine(joined))
    return { ...course, strays: 0, line: null, points: asPoints(routePoints) };
  const vias = stopsAmong(routePoints);
  const unordered = vias.length === 0;
  const points = unordered ? waypoints : vias;
  return parts[0].mayBeDrawn && isSketch(joined, points)
    ? { ...course, line: null, points: pointsOfSketch(joined, points) }
    : { ...course, line: joined, points, unordered };
}

/** A polygon is a loop to ride, unless it only marks an area among pins that lie off its edge. */
function loopsAmong({ outlines, waypoints }) {
  const tried = waypoints.slice(0, PINS_TRIED);
  const isPassed = (pin, line) =>
    nearestOnLine(pin, line).offMeters < ON_OUTLINE_METERS;
  return partsOf(outlines).filter(
    ({ line }) =>
      tried.length < 2 ||
      tried.filter((pin) => isPassed(pin, line)).length >= tried.length / 2,
  );
}

/**
 * The rides that a file offers: its tracks, or else its polygons, or else its
 * routes, or else its waypoints.
 *
 * @returns {Course[]}
 */
export default function coursesOf(file) {
  const tracks =
    file.tracks.length > 0 ? partsOf(file.tracks) : loopsAmong(file);
  const routes = partsOf(file.routes);
  const pins = partsOf([
    { name: "", line: file.waypoints, points: file.waypoints },
  ]);
  const parts = [tracks, routes, pins].find(({ length }) => length > 0);
  if (!parts) {
    const hasAny = [
      ...file.tracks,
      ...file.routes,
      { line: file.waypoints },
    ].some(({ line }) => line.length > 0);
    throw badFile(
      "gpxEmpty",
      hasAny
        ? "This file has only one point, and a ride needs two"
        : "This file has no points",
    );
  }

  // A track's stops are in the route that was saved with it.
  function routesOf(part) {
    if (part.points) return [part];
    if (routes.length === tracks.length) return [routes[tracks.indexOf(part)]];
    return tracks.length === 1 ? routes : [];
  }
  const waypoints = stopsAmong(file.waypoints);
  return choicesAmong(parts).map((chain) => {
    const routePoints = chain.flatMap(routesOf).flatMap(({ points }) => points);
    const hasLine = (line) =>
      parts === tracks || line.length > routePoints.length || isDense(line);
    return courseOf(chain, {
      name: file.name,
      routePoints,
      waypoints,
      hasLine,
    });
  });
}
