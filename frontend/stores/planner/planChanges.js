import { decodePolyline, nearestOnLine, optionsOf } from "#rules";
import {
  adoptPoints,
  comesBack,
  legStylesOf,
  setLegStyle,
  withoutLegStyles,
} from "./points";

// Edits that touch a plan's options as well as its points. Each takes the plan,
// and returns the fields that change.

/** A shaping point this near to a road holds the line on it. */
const ON_THE_ROAD_METERS = 60;

/** A plan that becomes a loop takes a different way back, until it is a loop no more. */
export function withPoints(plan, points) {
  const isLoopNow = comesBack(points);
  return isLoopNow === comesBack(plan.points)
    ? { points }
    : { points, noRetrace: isLoopNow };
}

/** The style of every leg, or null when they differ. */
export function commonStyleOf({ points, style }) {
  const [first, ...others] = legStylesOf(points, style);
  return others.every((other) => other === first) ? first : null;
}

export const withOneStyle = ({ points }, style) => ({
  style,
  points: withoutLegStyles(points),
});

/** Once all legs agree, their style is the plan's, and a new leg has it too. */
export function withLegStyle(plan, leg, style) {
  const points = setLegStyle(plan.points, leg, style);
  return commonStyleOf({ ...plan, points })
    ? withOneStyle(plan, style)
    : { points };
}

/** Takes a plan that the server has made from this one. */
export const withServedPlan = (plan, served) => ({
  ...optionsOf(served),
  points: adoptPoints(plan.points, served.points),
});

export const withAvoidedRoad = ({ avoidRoads }, { lat, lng }) => ({
  avoidRoads: [
    ...avoidRoads.filter((spot) => spot.lat !== lat || spot.lng !== lng),
    { lat, lng },
  ],
});

export const withoutAvoidedRoad = ({ avoidRoads }, index) => ({
  avoidRoads: avoidRoads.filter((_, i) => i !== index),
});

/** Drops the shaping points that would pull the line back onto some roads. */
export function withoutShapingOn({ points }, polylines) {
  const lines = polylines.map((polyline) => decodePolyline(polyline));
  const isOnThem = (point) =>
    lines.some(
      (line) => nearestOnLine(point, line).offMeters <= ON_THE_ROAD_METERS,
    );
  return {
    points: points.filter((point) => !(point?.shaping && isOnThem(point))),
  };
}
