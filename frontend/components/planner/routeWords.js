import {
  MESSAGES,
  curvinessOf,
  formatDistance,
  formatDuration,
  cautionsOf as cautionsOfRoute,
} from "#rules";
import { READER } from "@/config/reader";

/** "42 km · 51 min", of a route or a leg. */
export const lengthText = ({ distanceMeters, durationSeconds }) =>
  `${formatDistance(distanceMeters, READER)} · ${formatDuration(durationSeconds)}`;

/** "Curvy (18%)" */
export function curvinessText({ bendShare }) {
  const { label, percent } = curvinessOf(bendShare);
  return `${label} (${percent}%)`;
}

/** One line under a panel's title, on where the route stands. */
export function progressText({ status, route, error }) {
  if (status === "ready")
    return `${lengthText(route)} · ${curvinessOf(route.bendShare).label}`;
  if (status === "loading") return "Finding the road…";
  if (status === "needsStop") return MESSAGES.loopNeedsStop;
  return status === "failed" ? error.message : null;
}

/** A route's warnings as `{text, isClosure, row?, fromIndex?, toIndex?}`, closures first. */
export const cautionsOf = ({ warnings, fuelGaps }) =>
  cautionsOfRoute({ warnings, fuelGaps }, READER, Infinity).map(
    ({ kind, text, warnings: [warning] }) => ({
      ...warning,
      row: warning && warnings.indexOf(warning),
      text,
      isClosure: kind === "closed",
    }),
  );
