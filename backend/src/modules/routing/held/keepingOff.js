import { includesPosition } from "#rules";
import { hasFlag } from "../../../region/roadTable.js";
import { SLIGHT_METERS } from "../line/retracing.js";
import { sharingWith } from "../line/roadLines.js";
import { pinOf } from "../line/snapping.js";

/**
 * The options that only keep a line off some roads. A change to one of them
 * moves just the held lines that it concerns. A change to any other option
 * routes the segment afresh.
 */
export const KEEPING_OFF = ["avoid", "avoidRoads", "noRetrace"];

const FLAGS_AVOIDED = {
  tolls: "toll",
  ferries: "ferry",
  singleTrack: "narrow",
};

/** Returns a test for the stretches that some options avoid, and `others` do not. */
export async function avoidedOnlyBy(options, others, router) {
  const flags = options.avoid
    .filter((kind) => !others.avoid.includes(kind))
    .map((kind) => FLAGS_AVOIDED[kind]);
  const wayIds = new Set(
    await router.waysAvoided(
      options.avoidRoads.filter(
        (spot) => !includesPosition(others.avoidRoads, spot),
      ),
    ),
  );
  return ({ way }) =>
    wayIds.has(way.id) || flags.some((flag) => hasFlag(way, flag));
}

const allowsMore = (now, then) =>
  (then.noRetrace && !now.noRetrace) ||
  then.avoid.some((kind) => !now.avoid.includes(kind)) ||
  then.avoidRoads.some((spot) => !includesPosition(now.avoidRoads, spot));

/**
 * Whether a held line was a way round something that is now allowed: that is,
 * whether the router would now take it between the segment's two `points`.
 * `earlier` are the held roads before it.
 */
export async function goesRoundNeedlessly(
  hold,
  { points, options, earlier },
  router,
) {
  if (!allowsMore(options, hold.options)) return false;
  const spots = await Promise.all(
    points.map((point) => router.snap(pinOf(point, options))),
  );
  const usual =
    !spots.includes(null) && (await router.segmentBetween(...spots, options));
  if (!usual) return false;
  const mayRetrace = hold.options.noRetrace && !options.noRetrace;
  return (
    usual.ways.some(await avoidedOnlyBy(hold.options, options, router)) ||
    (mayRetrace && sharingWith(earlier)(usual) > SLIGHT_METERS)
  );
}
