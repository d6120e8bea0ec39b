import { distancesAlong, metersBetween } from "#rules";
import { paceOf } from "../../../src/region/ridingTime.js";
import PointGrid from "../../../src/utils/PointGrid.js";
import readOsm from "../osm/readOsm.js";
import { isGoodToRide, roadOf } from "./roadTags.js";

/** The bend shares of a region's open roads at which it is all lowland, and all hills. */
const [LOWLAND_SHARE, HILLS_SHARE] = [0.075, 0.12];
const TOWN_METERS = { city: 5000, town: 1800 };
/** Past this many roads, ever fewer are measured. */
const MOST_MEASURED = 20_000;

/**
 * Reads the ways once, for what no one way says. Returns how `lowland` the region
 * is, from 0 to 1, and `isBuiltUp(road, run)`: whether a road is among the
 * streets of a town or city, as many are with no limit or lights mapped.
 */
export default async function readCountryside(file, nodes, settlements) {
  const onStreet = new Uint8Array(nodes.ids.length);
  let [seen, meters, bendMeters] = [0, 0, 0];
  await readOsm(file, {
    way({ tags, refs }) {
      if (tags.highway === "residential") {
        for (const index of nodes.runsOf(refs).flat()) onStreet[index] = 1;
      }
      if (!tags.highway) return;
      const every = Math.ceil(++seen / MOST_MEASURED);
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

  const towns = new PointGrid(
    TOWN_METERS.city,
    settlements.filter(({ kind }) => TOWN_METERS[kind]),
  );
  const isByTown = (point) =>
    towns.someAround(
      point,
      TOWN_METERS.city,
      (town) => metersBetween(town, point) < TOWN_METERS[town.kind],
    );
  const belowHills = HILLS_SHARE - (bendMeters / meters || 0);
  return {
    lowland: Math.min(
      1,
      Math.max(0, belowHills / (HILLS_SHARE - LOWLAND_SHARE)),
    ),
    isBuiltUp: (road, run) =>
      (road.inTown || run.some((index) => onStreet[index])) &&
      isByTown(nodes.pointAt(run[run.length >> 1])),
  };
}
