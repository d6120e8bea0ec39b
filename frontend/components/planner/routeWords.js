import {
  MESSAGES,
  characterWordsOf,
  formatDistance,
  formatDuration,
  formatRoad,
} from "#rules";
import { READER } from "@/config/reader";

/** The parts that there are, on one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

/** "42 km · 51 min", of a route or a leg. */
export const lengthText = ({ distanceMeters, durationSeconds }) =>
  dotted(
    formatDistance(distanceMeters, READER),
    formatDuration(durationSeconds),
  );

/** "Sweeping main roads", or nothing for a route that was stored with no character. */
export const kindText = (route) => characterWordsOf(route, READER)?.kind;

/** One line under a panel's title, on where the route stands. */
export function progressText({ status, route }) {
  if (status === "ready") {
    return dotted(lengthText(route), characterWordsOf(route, READER)?.turns);
  }
  if (status === "loading") return "Finding the road…";
  return status === "needsStop" ? MESSAGES.loopNeedsStop : null;
}

/** "Moved 420 m to the nearest road" */
export const movedText = (offMeters) =>
  `Moved ${formatDistance(offMeters, READER)} to the nearest road`;

/** "the A18", "road 50" or "Ballamodha Straight", and "a road" for one with no name. */
export function roadText(road) {
  if (!road) return "a road";
  return /^\p{Lu}{1,3}-?\d/u.test(road) ? `the ${road}` : formatRoad(road);
}

/** "Mountain Road", or "the road near Laxey" for a spot that is named for a town. */
export const wishedRoadText = ({ name }) =>
  roadText(name).replace(/^Near /, "the road near ");

export const rideRoadText = (road) => `Ride ${wishedRoadText(road)}`;

/** Crossing an avoided road, or using a little of it to reach a stop, is not worth a word. */
const STILL_RIDDEN_METERS = 200;

/** "0.4 mi still ridden", or null. */
export const stillRiddenText = ({ riddenMeters }) =>
  riddenMeters > STILL_RIDDEN_METERS
    ? `${formatDistance(riddenMeters, READER)} still ridden`
    : null;
