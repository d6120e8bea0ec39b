import { optionsOf } from "#rules";
import { asMadeFor, turnedWith } from "./heldLines";
import {
  adoptPoints,
  comesBack,
  legStylesOf,
  setLegOptions,
  withoutLegOption,
} from "./points";

// Edits that touch a plan's options as well as its points. Each takes the plan,
// and returns the fields that change.

/**
 * A plan that becomes a loop takes a different way back, until it is a loop no
 * more. The legs that it already had keep their roads.
 */
export function withPoints(plan, points) {
  const isLoopNow = comesBack(points);
  const options = isLoopNow !== comesBack(plan.points) && {
    noRetrace: isLoopNow,
  };
  const turned = plan.heldLines && turnedWith(plan, points);
  const heldLines = turned && options ? asMadeFor(turned, options) : turned;
  return { points, ...options, heldLines };
}

/** The style of every leg, or null when they differ. */
export function commonStyleOf({ points, style }) {
  const [first, ...others] = legStylesOf(points, style);
  return others.every((other) => other === first) ? first : null;
}

export const withOneStyle = ({ points }, style) => ({
  style,
  points: withoutLegOption(points, "style"),
});

/** Once all legs agree, their style is the plan's, and a new leg has it too. */
export function withLegStyle(plan, leg, style) {
  const points = setLegOptions(plan.points, leg, { style });
  return commonStyleOf({ ...plan, points })
    ? withOneStyle(plan, style)
    : { points };
}

/** Takes a plan that the server has made from this one. */
export const withServedPlan = (plan, served) => ({
  ...optionsOf(served),
  pace: plan.pace,
  heldLines: served.heldLines ?? [],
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
