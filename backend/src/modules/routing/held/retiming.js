import { heldLinesOf, roughlyRetimed } from "#rules";
import assemble from "../line/assembly.js";
import { hasFaults } from "./faults.js";

/** A route's closures, with the times at which the group is on each scaled by `scaleAt(meters)`. */
const closuresScaled = ({ closures }, scaleAt) =>
  closures.map((closure) => ({
    ...closure,
    fromSeconds: closure.fromSeconds * scaleAt(closure.fromMeters),
    toSeconds:
      closure.toSeconds * scaleAt(closure.fromMeters + closure.distanceMeters),
  }));

/**
 * The stored route of a plan, timed at another pace. Its line never moves.
 *
 * @returns {Promise<import("#rules").Route>}
 */
export default async function retimed(route, plan, pace, router) {
  const segments = [];
  for (const { polyline } of heldLinesOf(plan, route))
    segments.push(await router.lay(polyline));

  if (segments.length < plan.points.length - 1 || segments.some(hasFaults)) {
    const rough = roughlyRetimed(route, plan.pace, pace);
    const scale = rough.durationSeconds / route.durationSeconds;
    return { ...rough, closures: closuresScaled(route, () => scale) };
  }

  const was = assemble(segments, plan);
  const now = assemble(segments, { ...plan, pace });
  return {
    ...route,
    durationSeconds: now.durationSeconds,
    legs: route.legs.map((leg, i) => ({
      ...leg,
      durationSeconds: now.legs[i].durationSeconds,
    })),
    closures: closuresScaled(
      route,
      (meters) => now.secondsAt(meters) / was.secondsAt(meters) || 1,
    ),
  };
}
