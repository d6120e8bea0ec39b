import {
  MESSAGES,
  curvinessOf,
  formatDistance,
  formatDuration,
  fuelGapText,
  warningText,
} from "#rules";
import { UNITS } from "@/config/units";

/** "42 km · 51 min", of a route or a leg. */
export const lengthText = ({ distanceMeters, durationSeconds }) =>
  `${formatDistance(distanceMeters, UNITS)} · ${formatDuration(durationSeconds)}`;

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
export function cautionsOf({ warnings, fuelGaps }) {
  const cautions = [
    ...warnings.map((warning, row) => ({
      ...warning,
      row,
      text: warningText(warning, UNITS),
      isClosure: warning.kind === "closed",
    })),
    ...fuelGaps.map((gap) => ({ text: fuelGapText(gap, UNITS) })),
  ];
  return [
    ...cautions.filter(({ isClosure }) => isClosure),
    ...cautions.filter(({ isClosure }) => !isClosure),
  ];
}
