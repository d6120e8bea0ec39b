import { distancesAlong } from "#rules";
import { ROAD_FLAGS, ROAD_RANKS } from "../../../src/region/roadTable.js";
import readOsm from "../osm/readOsm.js";
import { ferrySpeedOf, labelOf, roadOf } from "./roadTags.js";

/**
 * One of the extract's ways that a motorcycle may use.
 *
 * @typedef {object} MappedWay
 * @property {number} osmId
 * @property {object} road Its `roadOf`, with the few raw tags that the engine reads.
 * @property {number} rank
 * @property {number} flags
 * @property {string} label
 * @property {string} name
 * @property {number[]} nodes Indexes of the `NodeStore`.
 */

function flagsOf(road) {
  let flags =
    (road.oneway !== "-1" && ROAD_FLAGS.forward) |
    (road.oneway !== "yes" && ROAD_FLAGS.backward);
  for (const name in ROAD_FLAGS) if (road[name]) flags |= ROAD_FLAGS[name];
  return flags;
}

/** Adds the other roads to `barredArms`. @returns {Promise<MappedWay[]>} */
export default async function readRoads(
  { file, found, progress },
  store,
  barredArms,
) {
  // All ways are held at once, so those of one kind share its description.
  const kinds = new Map();
  function shared(road) {
    const key = JSON.stringify(Object.values(road));
    return kinds.get(key) ?? kinds.set(key, road).get(key);
  }

  const ways = [];
  await readOsm(file, {
    progress,
    way({ id, tags, refs }) {
      const hasTollBooth = refs.some((ref) => found.tollBooths.has(ref));
      const road = roadOf(tags, { hasTollBooth });
      if (!road) return barredArms.add(tags, refs);
      const { highway, tunnel, service } = tags;
      for (const nodes of store.runsOf(refs)) {
        const speed = road.ferry
          ? ferrySpeedOf(tags, distancesAlong(store.lineOf(nodes)).at(-1))
          : road.speed;
        ways.push({
          osmId: id,
          road: shared({ ...road, speed, highway, tunnel, service }),
          rank: ROAD_RANKS.indexOf(road.roadClass),
          flags: flagsOf(road),
          label: labelOf(tags),
          name: tags.name?.trim() ?? "",
          nodes: nodes.slice(), // A copy has no spare room.
        });
      }
    },
  });
  return ways;
}
