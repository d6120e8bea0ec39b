import { appendFileSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { LINK_FLAGS } from "../../../src/region/network.js";
import { isGoodToRide } from "../roads/roadTags.js";

// The roads' builder leaves the through roads in a file of whole numbers, from
// which the network is built while the routing graphs are.

/**
 * @typedef {object} SpooledRoad
 * @property {number} way Its number in the routing graphs.
 * @property {number} flags Of `LINK_FLAGS`.
 * @property {number} isLane
 * @property {number} bendPercent How much its bends count.
 * @property {number} dullPercent
 * @property {number} speed km/h
 * @property {number} direct What a kilometre costs on that routing graph, in metres of town street.
 * @property {number} twisty Likewise.
 * @property {Int32Array} run Its nodes' indexes, the way that it may be ridden.
 */

const FIELDS = [
  ...["way", "flags", "isLane", "bendPercent", "dullPercent"],
  ...["speed", "direct", "twisty"],
];
const NUMBERS_IN_WRITE = 2 ** 16;
const TOWN_SPEED = 45;

/** How much a metre of each kind of road takes from a ride. The worst that applies counts. One-way roads are mostly dual carriageways. */
const DULL_PERCENT = {
  motorway: 200,
  oneway: 200,
  inTown: 100,
  narrow: 90,
  lane: 30,
};

/** Many a village street is the same winding road, with a lower limit. */
const TOWN_BEND_PERCENT = 60;

const fileOf = (dir) => path.join(dir, "network.roads");

const isThroughRoad = (road) =>
  /^(motorway|trunk|primary|secondary|tertiary|unclassified)$/.test(
    road.roadClass,
  ) && !(road.unpaved || road.ford || road.localOnly || road.lastResort);

function bendPercentOf(road) {
  if (isGoodToRide(road)) return 100;
  return isGoodToRide({ ...road, inTown: false }) ? TOWN_BEND_PERCENT : 0;
}

function fieldsOf({ id, road, tags, twistyCost }) {
  const kinds = {
    ...road,
    oneway: /^(yes|-1)$/.test(tags.direct.oneway),
    lane: road.roadClass === "unclassified",
  };
  const valuesOf = (table) =>
    Object.entries(table).map(([kind, value]) => (kinds[kind] ? value : 0));
  return {
    way: id,
    flags: valuesOf(LINK_FLAGS).reduce((all, flag) => all | flag),
    isLane: kinds.lane,
    bendPercent: bendPercentOf(road),
    dullPercent: Math.max(...valuesOf(DULL_PERCENT)),
    speed: road.speed,
    direct: (1000 * TOWN_SPEED) / tags.direct["maxspeed:practical"],
    twisty: 1000 * twistyCost,
  };
}

/** `add` takes each road as `extractRoads` tells of it. */
export function openRoadSpool(dir) {
  let numbers = [];
  function flush() {
    appendFileSync(fileOf(dir), Int32Array.from(numbers));
    numbers = [];
  }
  return {
    add(written) {
      const { run, road, tags } = written;
      if (!isThroughRoad(road)) return;
      const fields = fieldsOf(written);
      numbers.push(
        ...FIELDS.map((name) => Math.round(fields[name])),
        run.length,
      );
      for (const index of tags.direct.oneway === "-1" ? run.toReversed() : run)
        numbers.push(index);
      if (numbers.length >= NUMBERS_IN_WRITE) flush();
    },
    close: flush,
  };
}

/**
 * Reads the spool, and removes it.
 *
 * @returns {SpooledRoad[]}
 */
export function takeSpooledRoads(dir) {
  const { buffer, byteOffset, length } = readFileSync(fileOf(dir));
  rmSync(fileOf(dir));
  const numbers = new Int32Array(buffer, byteOffset, length / 4);
  const roads = [];
  for (let at = 0; at < numbers.length;) {
    const road = {};
    for (const name of FIELDS) road[name] = numbers[at++];
    const count = numbers[at++];
    road.run = numbers.subarray(at, (at += count));
    roads.push(road);
  }
  return roads;
}
