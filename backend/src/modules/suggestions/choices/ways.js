import { totalAt } from "../../../region/ridingTime.js";
import { factorFor } from "../../routing/services.js";
import { stepsOf } from "../measures.js";

/**
 * One way between a leg's two ends.
 *
 * @typedef {object} Way
 * @property {import("../../routing/line/describe.js").Segment} segment
 * @property {object} steps Its `stepsOf`.
 * @property {number} seconds
 * @property {number} bendShare
 * @property {string} [style] The style that gives it with no shaping point, if one does.
 */

/** How much dearer the roads already on offer are made. A little finds a near way, and a lot a wholly other one. */
const factorsFor = (options) => [
  ...new Set([1.5, 3, factorFor(options, 2), factorFor(options, 8)]),
];

/** @returns {?Way} */
function wayOf(segment, style) {
  if (!segment || segment.line.length < 2) return null;
  const meters = segment.along.at(-1);
  return {
    segment,
    style,
    steps: stepsOf(segment.line),
    seconds: totalAt(segment.seconds, meters),
    bendShare: totalAt(segment.bendMeters, meters) / meters,
  };
}

/** Returns what finds ways between two snapped points, for a leg with these options. */
export default function createWayFinder(from, to, options, router) {
  const find = async (style, keepOff) =>
    wayOf(
      await router.segmentBetween(from, to, { ...options, style }, keepOff),
      keepOff ? undefined : style,
    );
  const all = async (finding) => (await Promise.all(finding)).filter(Boolean);

  /** The other of quick and twisty. A leg that keeps off motorways still does. */
  async function inOtherStyle(planStyle) {
    if (options.style !== "twisty") return find("twisty");
    const fastest = planStyle !== "noMotorways" && (await find("fastest"));
    const hasMotorway = ({ stretches }) =>
      stretches.some(({ kind }) => kind === "motorway");
    return fastest && !hasMotorway(fastest.segment)
      ? fastest
      : find("noMotorways");
  }

  return {
    plain: (planStyle) => all([find(options.style), inOtherStyle(planStyle)]),
    keepingOff: (segments) =>
      all(
        factorsFor(options).map((factor) =>
          find(options.style, { segments, factor }),
        ),
      ),
  };
}
