import { metersBetween } from "#rules";
import { PIN_REACH_METERS } from "../line/snapping.js";
import { SAME_SPOT_METERS, hasFaults, withEnds, withFault } from "./faults.js";
import { avoidedOnlyBy } from "./keepingOff.js";
import mended from "./mending.js";

const AVOIDING_NOTHING = { avoid: [], avoidRoads: [] };

/** The end of some held roads (0 or -1), unless its road has gone. */
const endOf = ({ line, ways }, end) =>
  ways.at(end)?.fault === "gone" ? null : line.at(end);

/**
 * Where a point meets the road, or null. Beside a held line that is where it
 * met it before, though a new map may have a nearer road.
 *
 * @param {?import("./choosing.js").Hold} arriving
 * @param {?import("./choosing.js").Hold} leaving
 */
export async function spotOf(point, arriving, leaving, router) {
  const isBetweenHolds = arriving?.sharesEnd && leaving?.sharesStart;
  const offOf = (end) => metersBetween(point, end);
  const [held] = [
    arriving?.sharesEnd && endOf(arriving.roads, -1),
    leaving?.sharesStart && endOf(leaving.roads, 0),
  ]
    .filter((end) => end && (point.shaping || offOf(end) <= PIN_REACH_METERS))
    .sort((a, b) => offOf(a) - offOf(b));
  // A shaping point whose road has gone needs no other: the detour passes it by.
  if (isBetweenHolds && (held || point.shaping))
    return held ?? leaving.roads.line[0];
  const snapped = await router.snap(point);
  const isSame =
    held && snapped && metersBetween(held, snapped) <= SAME_SPOT_METERS;
  return !held || isSame ? snapped : held;
}

/**
 * A segment on its held roads, with a fault on all that must change. Null when
 * none of them is of use.
 *
 * @returns {Promise<?import("../tracing.js").Routed>}
 */
export async function onHeldRoads(hold, asked, router) {
  const { from, to, options } = asked;
  const roads = withEnds(hold.roads, from, to);
  if (!roads) return null;
  const isNewlyAvoided = await avoidedOnlyBy(options, hold.options, router);
  return {
    ...asked,
    segment: withFault(roads, "avoided", isNewlyAvoided),
    // Asking for a different way back frees a line to move, where it repeats an earlier one.
    isHeld: hold.options.noRetrace || !options.noRetrace,
  };
}

/** A shaping point on an avoided road would pull a new line back onto it, so that is a fault too. */
function withPullsAsFaults(leg, isOnAvoidedRoad) {
  const isOn = (stretch) => stretch && isOnAvoidedRoad(stretch);
  return leg.map(({ segment, isHeld }, i) => {
    const isPulled =
      (i > 0 && isOn(segment.ways[0])) ||
      (i < leg.length - 1 && isOn(segment.ways.at(-1)));
    return isPulled && !isHeld
      ? withFault(segment, "avoided", isOnAvoidedRoad)
      : segment;
  });
}

/**
 * One leg with a way round each of its faults, or null when there is none.
 *
 * @param {import("../tracing.js").Routed[]} leg
 * @returns {Promise<?{leg: import("../tracing.js").Routed[], lost: import("./mending.js").LostStretch[]}>}
 */
export async function mendedLeg(leg, router) {
  const { options } = leg[0];
  const roads =
    options.avoidRoads.length === 0
      ? leg.map(({ segment }) => segment)
      : withPullsAsFaults(
          leg,
          await avoidedOnlyBy(options, { ...options, avoidRoads: [] }, router),
        );
  if (!roads.some(hasFaults)) return { leg, lost: [] };
  const isAvoided = await avoidedOnlyBy(options, AVOIDING_NOTHING, router);
  const found = await mended(roads, { options, isAvoided, router });
  if (!found) return null;
  const routedOn = (segment, i) =>
    !hasFaults(roads[i]) && segment.encodedTail === roads[i].encodedTail
      ? leg[i]
      : {
          from: segment.line[0],
          to: segment.line.at(-1),
          options,
          segment,
          isHeld: true,
        };
  return { leg: found.segments.map(routedOn), lost: found.lost };
}

/** A held segment, led to other ends, or null. */
export async function ledToEnds(routed, router) {
  const segment = withEnds(routed.segment, routed.from, routed.to);
  const found = segment && (await mendedLeg([{ ...routed, segment }], router));
  return found && found.leg[0].segment;
}
