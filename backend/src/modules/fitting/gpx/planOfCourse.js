import {
  LIMITS,
  ROUTE_STYLES,
  optionsOf,
  clipText,
  decodePolyline,
  distancesAlong,
  simplifyLine,
} from "#rules";
import { isNearRegion } from "../../routing/services.js";
import anchorsOf, { stopsThatFit } from "./anchors.js";
import { fittedSpans, pointsOfSpans } from "../planAlong.js";
import createPicker, { totalOf } from "../picker.js";
import Track from "../track.js";
import {
  SAMPLE_METERS,
  differenceOf,
  matchedShareOf,
  runsOf,
  samplesOf,
} from "../likeness.js";
import { badFile } from "./readGpx.js";

const LONGEST_KM = 3000;
const FITTING_MS = 6000;
const PROBES = 12;
const DEPARTURE_METERS = 60;
const MOST_DEPARTURES = 20;

const rounded = ({ lat, lng, name, shaping }) => ({
  lat: Math.round(lat * 1e6) / 1e6,
  lng: Math.round(lng * 1e6) / 1e6,
  ...(shaping ? { shaping } : name && { name }),
});

/** A route with no line: its own points are the plan. */
async function pointsOfRoute({ points, notes }, planner) {
  const spots = await Promise.all(points.slice(0, 1000).map(planner.snap));
  const reachable = points.filter((_, i) => spots[i]);
  if (reachable.length < 2) {
    throw badFile(
      "gpxOffRoad",
      "This file's points are not near roads of the mapped region",
      422,
    );
  }
  if (reachable.length < points.length) {
    notes.push(
      `${points.length - reachable.length} of the file's ${points.length} points were left out, being far from the region's roads`,
    );
  }
  const stops = new Set([
    reachable[0],
    ...stopsThatFit(
      reachable.slice(1, -1).filter((point) => point.stop),
      notes,
    ),
    reachable.at(-1),
  ]);
  const shapingOf = (line) => line.filter((point) => !stops.has(point));
  let shaping = shapingOf(reachable);
  for (let meters = 25; shaping.length > LIMITS.shapingPoints; meters *= 1.5) {
    shaping = shapingOf(simplifyLine(reachable, meters));
  }
  return reachable
    .filter((point) => stops.has(point) || shaping.includes(point))
    .map((point) =>
      rounded({
        ...point,
        name: point.stop && point.name,
        shaping: !stops.has(point),
      }),
    );
}

/** The style that keeps to the track best with no help, and failing that with even help. */
async function spansInBestStyle(track, picker, fixed) {
  const evenly = Array.from({ length: PROBES + 1 }, (_, i) =>
    picker.anchorAt((i * track.meters) / PROBES),
  );
  const probes = (await Promise.all(evenly)).filter(Boolean);
  let best;
  for (const style of ROUTE_STYLES) {
    const through = (anchors) =>
      picker.spansThrough(anchors, () => optionsOf({ style }));
    const spans = await through(fixed);
    if (totalOf(spans) <= picker.toleranceMeters) return spans;
    const meters = totalOf(await through(probes)) + totalOf(spans) / 100;
    if (!best || meters < 0.9 * best.meters) best = { spans, meters };
  }
  return best.spans;
}

function departuresOf(samples, missed) {
  return runsOf(missed)
    .slice(0, MOST_DEPARTURES)
    .sort((a, b) => a.first - b.first)
    .map(({ first, last }) => ({
      ...rounded(samples[(first + last) >> 1]),
      distanceMeters: (last - first + 1) * SAMPLE_METERS,
    }))
    .filter(({ distanceMeters }) => distanceMeters >= DEPARTURE_METERS);
}

async function planOfLine(course, planner, bounds) {
  if (distancesAlong(course.line).at(-1) > LONGEST_KM * 1000) {
    throw badFile(
      "gpxTooLong",
      `This file's line is over ${LONGEST_KM} km, the limit for one ride`,
      422,
    );
  }
  const deadline = performance.now() + FITTING_MS;
  const track = new Track(course.line);
  const { samples } = track;
  const picker = createPicker(track, planner, { shaping: true });
  const fixed = (await anchorsOf(course, samples, planner, bounds)).map(
    ({ index, point, spot }) => ({
      meters: track.metersAtSample(index),
      spot,
      place: rounded(point),
    }),
  );
  const spans = await fittedSpans(
    picker,
    await spansInBestStyle(track, picker, fixed),
    () => performance.now() > deadline,
  );
  const plan = {
    points: pointsOfSpans(track, spans),
    style: spans[0].options.style,
  };
  const { polyline } = await planner.trace(plan);
  const difference = differenceOf(samples, samplesOf(decodePolyline(polyline)));
  return {
    ...plan,
    matchedShare: Math.floor(matchedShareOf([difference]) * 1000) / 1000,
    departures: departuresOf(samples, difference.missed),
  };
}

/** A file's course as a plan for `POST /route`, with where it leaves the file's line. */
export default async function planOfCourse(course, planner, { name, bounds }) {
  if (
    !(course.line ?? course.points).some((point) => isNearRegion(point, bounds))
  ) {
    throw badFile(
      "gpxOutsideRegion",
      `This ride is outside the mapped region (${name})`,
      422,
    );
  }
  const plan = course.line
    ? await planOfLine(course, planner, bounds)
    : {
        points: await pointsOfRoute(course, planner),
        style: "fastest",
        matchedShare: 1,
        departures: [],
      };
  return {
    ...plan,
    title: clipText(course.title, LIMITS.title.max).trim() || undefined,
    notes: course.notes,
  };
}
