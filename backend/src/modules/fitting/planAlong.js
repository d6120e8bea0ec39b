import { LIMITS, segmentOptionsOf, planOf } from "#rules";
import { roundedOf } from "../../utils/positions.js";
import { spurBetween } from "../routing/services.js";
import { differenceOf, matchedShareOf, samplesOf } from "./likeness.js";
import createPicker, { anchorsOf } from "./picker.js";
import Track from "./track.js";

const MOST_TRIED_SPANS = 2 * LIMITS.shapingPoints;
const TURNAROUND_METERS = 40;

const placeCountOf = (spans) =>
  anchorsOf(spans).filter(({ place }) => place).length;

/** The spans with the shaping points that they need, as far as a plan has room. */
export async function fittedSpans(picker, spans, isOutOfTime = () => false) {
  return picker.withFewerPoints(
    await picker.withMorePoints(
      spans,
      ({ length }) => length >= MOST_TRIED_SPANS || isOutOfTime(),
    ),
    placeCountOf(spans) - 1 + LIMITS.shapingPoints,
  );
}

/** A plan's points. Where the track turns round, a shaping point's spur would be cut off, so it becomes a stop. */
export function pointsOfSpans(track, spans) {
  let room = LIMITS.stops + 2 - placeCountOf(spans);
  return anchorsOf(spans).map(({ place, spot, meters }, i) => {
    if (place) return place;
    const [before, after] = [spans[i - 1].segment, spans[i].segment];
    const turnsRound =
      before &&
      after &&
      spurBetween(before, after).meters > TURNAROUND_METERS &&
      track.turnsRoundAt(meters);
    return turnsRound && room-- > 0
      ? roundedOf(spot)
      : { ...roundedOf(spot), shaping: true };
  });
}

/**
 * The plan with the fewest shaping points that follows `line`. `places` are its
 * start, stops and finish, each with a `lineIndex`. `hints` are indexes of the
 * line at which points are likely to be needed.
 */
export default async function planAlong(
  { line, places, options, hints = [], toleranceMeters },
  router,
) {
  const track = new Track(line);
  const picker = createPicker(track, router, {
    shaping: true,
    toleranceMeters,
  });
  const ends = [0, line.length - 1].map((lineIndex) => ({
    ...roundedOf(line[lineIndex]),
    lineIndex,
  }));
  const anchors = (
    await Promise.all([
      ...(places ?? ends).map(async ({ lineIndex, ...place }) => ({
        meters: track.along[lineIndex],
        spot: await router.snap(place),
        place,
      })),
      ...hints
        .map((index) => track.along[index])
        .filter((meters) => meters > 0 && meters < track.meters)
        .map((meters) => picker.anchorAt(track.clearOfJunctions(meters))),
    ])
  )
    .filter(Boolean)
    .sort((a, b) => a.meters - b.meters);
  const planThrough = (points) => planOf({ ...options, points });
  const first = planThrough(
    anchors.map(({ place, spot }) => place ?? { ...spot, shaping: true }),
  );
  // The router's own refusal says which place is on no road.
  if (anchors.some(({ spot }) => !spot)) await router.trace(first);

  const hops = segmentOptionsOf(first);
  const spans = await fittedSpans(
    picker,
    await picker.spansThrough(anchors, (i) => hops[i]),
  );
  const plan = planThrough(pointsOfSpans(track, spans));
  const route = await router.trace(plan);
  const got = samplesOf(route.line, route.along);
  return {
    plan,
    route,
    matchedShare: matchedShareOf([await differenceOf(track.samples, got)]),
  };
}
