import { distancesAlong, metersBetween } from "#rules";
import { paceOf } from "../../../src/region/ridingTime.js";
import PointGrid from "../../../src/utils/PointGrid.js";
import readOsm from "../osm/readOsm.js";
import { isGoodToRide, roadOf } from "./roadTags.js";

const BEST_BEND_SHARE = 0.23;
const LEAST_HILL_COST = 0.075;
/** Blind bends with no room to pass are half the fun. */
const SINGLE_TRACK_WORTH = 0.5;

/** The bend shares of a region's open roads at which it is all lowland, and all hills. */
const [LOWLAND_SHARE, HILLS_SHARE] = [0.075, 0.12];
/** In the lowlands, a road that bends this much has lost most of its cost. */
const LOWLAND_BENDS = 0.07;
const BUILT_UP_METERS = { city: 5000, town: 1800 };
const MOST_SAMPLED = 20_000;

const worthOf = (road, bendShare) =>
  bendShare * (road.narrow ? SINGLE_TRACK_WORTH : 1);

/** How much a twisty ride wants a road, from 0 to 1, by the share of it that bends. */
export const twistinessOf = (road, bendShare) =>
  isGoodToRide(road)
    ? Math.min(1, worthOf(road, bendShare) / BEST_BEND_SHARE)
    : 0;

/** The share of a region's open roads that bends. A large one is sampled ever more thinly. */
async function usualBendShareOf(file, nodes) {
  let [seen, meters, bendMeters] = [0, 0, 0];
  await readOsm(file, {
    way({ tags, refs }) {
      if (!tags.highway) return;
      const every = Math.ceil(++seen / MOST_SAMPLED);
      const road = seen % every === 0 && roadOf(tags);
      if (!road || !isGoodToRide(road)) return;
      for (const line of nodes.linesOf(refs)) {
        const along = distancesAlong(line);
        const { bendShare } = paceOf(line, along, road.speed);
        meters += every * along.at(-1);
        bendMeters += every * along.at(-1) * bendShare;
      }
    },
  });
  return bendMeters / meters || 0;
}

/**
 * How `lowland` a region is, from 0 to 1, and `costOf(road, line, bendShare)`:
 * what a metre of a through road costs a twisty ride, from 1 for a straight one.
 *
 * In the hills, cost falls evenly with bends, and only open roads count. That
 * finds little where bends are scarce. So in a lowland region any road that bends
 * at all is cheap, through villages too, and rides go a longer way to find them.
 */
export async function createTwistyCosts(file, nodes, settlements) {
  const usual = await usualBendShareOf(file, nodes);
  const hills = Math.min(
    1,
    Math.max(0, (usual - LOWLAND_SHARE) / (HILLS_SHARE - LOWLAND_SHARE)),
  );
  const towns = new PointGrid(
    BUILT_UP_METERS.city,
    settlements.filter(({ kind }) => BUILT_UP_METERS[kind]),
  );
  const isBuiltUp = (point) =>
    towns.someAround(
      point,
      BUILT_UP_METERS.city,
      (town) => metersBetween(town, point) < BUILT_UP_METERS[town.kind],
    );

  function lowlandCostOf(road, line, bendShare) {
    if (!isGoodToRide({ ...road, inTown: false })) return 1;
    if (road.inTown && isBuiltUp(line[0])) return 1;
    return Math.exp(-((worthOf(road, bendShare) / LOWLAND_BENDS) ** 2));
  }

  const hillCostOf = (road, bendShare) =>
    Math.max(LEAST_HILL_COST, 1 - twistinessOf(road, bendShare));

  return {
    lowland: 1 - hills,
    costOf: (road, line, bendShare) =>
      hills * hillCostOf(road, bendShare) +
      (1 - hills) * lowlandCostOf(road, line, bendShare),
  };
}
