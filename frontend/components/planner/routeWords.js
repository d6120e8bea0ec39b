import {
  MESSAGES,
  curvinessOf,
  formatDistance,
  formatDuration,
  formatRoad,
  cautionsOf as cautionsOfRoute,
} from "#rules";
import { READER } from "@/config/reader";

/** Tolls, ferries and motorways are kept off by the plan's options instead. */
const AVOIDED_BY_SPOT = ["closed", "ford", "unpaved", "narrow"];

/** The parts that there are, on one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

/** "42 km · 51 min", of a route or a leg. */
export const lengthText = ({ distanceMeters, durationSeconds }) =>
  dotted(
    formatDistance(distanceMeters, READER),
    formatDuration(durationSeconds),
  );

/** "Curvy (18%)" */
export function curvinessText({ bendShare }) {
  const { label, percent } = curvinessOf(bendShare);
  return `${label} (${percent}%)`;
}

/** One line under a panel's title, on where the route stands. */
export function progressText({ status, route }) {
  if (status === "ready") {
    return dotted(lengthText(route), curvinessOf(route.bendShare).label);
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

const stretchesOf = ({ warnings, fuelGaps }) =>
  cautionsOfRoute({ warnings, fuelGaps }, READER, Infinity).map(
    ({ kind, text, warnings: [warning] }) => ({
      ...warning,
      text,
      isClosure: kind === "closed",
      isAvoidable: AVOIDED_BY_SPOT.includes(kind),
    }),
  );

const unavoidedOf = (avoided, avoidRoads) =>
  avoidRoads.flatMap((spot, i) =>
    avoided[i].isRidden
      ? {
          ...spot,
          text: `Still on ${roadText(avoided[i].road)}: there is no way round`,
        }
      : [],
  );

const movedOf = (rows) =>
  rows
    .filter(
      ({ offMeters, marker, index }) => offMeters && marker.index === index,
    )
    .map(({ name, point: { lat, lng }, offMeters }) => ({
      lat,
      lng,
      text: `${name}: ${movedText(offMeters)}`,
    }));

/**
 * What a plan's route warns of, as `{text, lat?, lng?, fromIndex?, toIndex?,
 * isClosure?, isAvoidable?}`. Closures lead, and then what is not as it was asked for.
 */
export function cautionsOf({ route, rows, draft, avoided, isReady }) {
  if (!route) return [];
  const { avoidRoads } = draft.plan;
  const isAvoided = ({ lat, lng }) =>
    avoidRoads.some((spot) => spot.lat === lat && spot.lng === lng);
  const stretches = stretchesOf(route).map((stretch) => ({
    ...stretch,
    isAvoidable: isReady && stretch.isAvoidable && !isAvoided(stretch),
  }));
  return [
    ...stretches.filter(({ isClosure }) => isClosure),
    ...unavoidedOf(avoided, avoidRoads),
    ...movedOf(rows),
    ...stretches.filter(({ isClosure }) => !isClosure),
  ];
}
