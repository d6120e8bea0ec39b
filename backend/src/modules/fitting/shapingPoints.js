import { LIMITS } from "#rules";
import { roundedOf } from "../../utils/positions.js";
import { spurBetween } from "../routing/services.js";
import { anchorsOf } from "./picker.js";

const MOST_TRIED_SEGMENTS = 2 * LIMITS.shapingPoints;
const TURNAROUND_METERS = 40;

const placeCountOf = (segments) =>
  anchorsOf(segments).filter(({ place }) => place).length;

/** The segments with the shaping points that they need, as far as a plan has room. */
export async function fittedSegments(
  picker,
  segments,
  isOutOfTime = () => false,
) {
  return picker.withFewerPoints(
    await picker.withMorePoints(
      segments,
      ({ length }) => length >= MOST_TRIED_SEGMENTS || isOutOfTime(),
    ),
    placeCountOf(segments) - 1 + LIMITS.shapingPoints,
  );
}

/** A plan's points. Where the track turns round, a shaping point's spur would be cut off, so it becomes a stop. */
export function pointsOfSegments(track, segments) {
  let room = LIMITS.stops + 2 - placeCountOf(segments);
  return anchorsOf(segments).map(({ place, spot, meters }, i) => {
    if (place) return place;
    const [before, after] = [segments[i - 1].found, segments[i].found];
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
