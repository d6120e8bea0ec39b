import { ROUTE_STYLES, optionsOf } from "#rules";
import { roundedOf } from "../../../utils/positions.js";
import {
  SAMPLE_METERS,
  differenceOf,
  matchedShareOf,
  stretchesOf,
  samplesOf,
  Track,
  createPicker,
  fittedSegments,
  pointsOfSegments,
  totalOf,
} from "../../fitting/services.js";
import anchorsOf from "./anchors.js";

const FITTING_MS = 6000;
/** Each style tried costs routes, and twisty with a few more points follows whatever extraTwisty would. */
const STYLES = ROUTE_STYLES.filter((style) => style !== "extraTwisty");
const PROBES = 12;
const DEPARTURE_METERS = 60;
const MOST_DEPARTURES = 20;

/** The style that keeps to the track best with no help, and failing that with even help. */
async function segmentsInBestStyle(track, picker, fixed) {
  const evenly = Array.from({ length: PROBES + 1 }, (_, i) =>
    picker.anchorAt((i * track.meters) / PROBES),
  );
  const probes = (await Promise.all(evenly)).filter(Boolean);
  let best;
  for (const style of STYLES) {
    const through = (anchors) =>
      picker.segmentsThrough(anchors, () => optionsOf({ style }));
    const segments = await through(fixed);
    if (totalOf(segments) <= picker.toleranceMeters) return segments;
    const meters = totalOf(await through(probes)) + totalOf(segments) / 100;
    if (!best || meters < 0.9 * best.meters) best = { segments, meters };
  }
  return best.segments;
}

function departuresOf(samples, missed) {
  return stretchesOf(missed)
    .slice(0, MOST_DEPARTURES)
    .sort((a, b) => a.first - b.first)
    .map(({ first, last }) => ({
      ...roundedOf(samples[(first + last) >> 1]),
      distanceMeters: (last - first + 1) * SAMPLE_METERS,
    }))
    .filter(({ distanceMeters }) => distanceMeters >= DEPARTURE_METERS);
}

/** The plan that follows a course's line, with where it leaves it. Null when the line is on no road. */
export default async function planOfLine(course, context) {
  const { router } = context;
  const deadline = performance.now() + FITTING_MS;
  const track = new Track(course.line);
  const fixed = await anchorsOf(course, track, context);
  if (!fixed) return null;
  const picker = createPicker(track, router, { shaping: true });
  const segments = await fittedSegments(
    picker,
    await segmentsInBestStyle(track, picker, fixed),
    () => performance.now() > deadline,
  );
  const plan = {
    points: pointsOfSegments(track, segments),
    style: segments[0].options.style,
  };
  const { line, along } = await router.trace(plan);
  const difference = await differenceOf(track.samples, samplesOf(line, along));
  return {
    ...plan,
    matchedShare: matchedShareOf([difference]),
    departures: departuresOf(track.samples, difference.missed),
  };
}
