import { bearingBetween, distancesAlong, metersBetween } from "#rules";
import {
  ROAD_FLAGS,
  ROAD_RANKS,
  isMinor,
} from "../../../src/region/roadTable.js";
import { bearingFrom, isFerry, isOnRing } from "../../../src/region/turns.js";
import { keyOfSpot, roundedOf } from "../../../src/utils/positions.js";
import { labelOf, roadClassOf } from "./roadTags.js";

/** A sign this near a junction, and no nearer to another, is for that junction. */
const SIGN_METERS = 30;
const RING_METERS = 90;
const SPOT_METERS = 2;
const NUDGES = [-2e-8, 2e-8];
const GIVE_WAY_SIGNS = ["give_way", "stop"];

/** A point as a stored line has it: rounded by the engine, and again by us. */
function asStored(point) {
  const { lat, lng } = roundedOf(point);
  return { lat: Math.round(lat * 1e5) / 1e5, lng: Math.round(lng * 1e5) / 1e5 };
}

/** The keys under which a line may have a point. One that is exactly half way may be rounded either way. */
export const spotsOf = ({ lat, lng }) =>
  new Set(
    NUDGES.flatMap((north) =>
      NUDGES.map((east) =>
        keyOfSpot(asStored({ lat: lat + north, lng: lng + east })),
      ),
    ),
  );

/** A joint's ends, with those of any joint so close that a stored line has one point for both. */
export function endsAtSpot(mesh, ends) {
  const spotOf = (end) =>
    keyOfSpot(asStored(mesh.store.pointAt(mesh.nodeOf(end))));
  return ends.flatMap((end) => {
    const far = end ^ 1;
    return mesh.stretchOf(end).meters < SPOT_METERS &&
      spotOf(far) === spotOf(end)
      ? mesh.endsAt(mesh.nodeOf(far)).filter((other) => other !== far)
      : [end];
  });
}

function bearingsOf(line, index, step) {
  const here = asStored(line[index]);
  let next = here;
  for (let i = index + step; line[i]; i += step) {
    next = asStored(line[i]);
    if (keyOfSpot(next) !== keyOfSpot(here)) break;
  }
  return {
    bearing: Math.round(bearingFrom(line, index, step)),
    stepBearing: Math.round(bearingBetween(here, next)),
    stepMeters: Math.round(metersBetween(here, next)),
  };
}

/** The arms of the proper roads that a motorcycle may not use, by node. */
export class BarredArms extends Map {
  #store;

  constructor(store) {
    super();
    this.#store = store;
  }

  /** Takes any way that can't be ridden, and passes over what is no proper road. */
  add(tags, refs) {
    const rank = ROAD_RANKS.indexOf(roadClassOf(tags));
    if (rank < 0 || isMinor({ rank })) return;
    const way = { rank, flags: 0, label: labelOf(tags) };
    for (const nodes of this.#store.runsOf(refs)) {
      const line = this.#store.lineOf(nodes);
      nodes.forEach((node, index) => {
        const arms = [1, -1]
          .filter((step) => line[index + step])
          .map((step) => ({
            way,
            ...bearingsOf(line, index, step),
            isOpen: tags.oneway !== (step > 0 ? "-1" : "yes"),
            givesWay: false,
          }));
        this.set(node, arms.concat(this.get(node) ?? []));
      });
    }
  }
}

/** A small one-way ring is a roundabout to a rider, whether or not the map calls it one. */
export function markSmallRings(ways, store) {
  for (const way of ways) {
    const { nodes, road } = way;
    const isRing =
      nodes[0] === nodes.at(-1) && road.oneway !== "no" && !isMinor(way);
    if (isRing && distancesAlong(store.lineOf(nodes)).at(-1) < RING_METERS)
      way.flags |= ROAD_FLAGS.roundabout;
  }
}

function hasGiveWaySign(mesh, end) {
  const { signs, store } = mesh;
  const nodes = mesh.nodesOf([end]);
  const at = nodes.findIndex(
    (node, i) => i > 0 && GIVE_WAY_SIGNS.includes(signs.get(store.ids[node])),
  );
  if (at < 0) return false;
  const along = distancesAlong(store.lineOf(nodes));
  const isForFarEnd =
    along[at] > along.at(-1) / 2 && mesh.endsAt(nodes.at(-1)).length > 2;
  return along[at] <= SIGN_METERS && !isForFarEnd;
}

/** Whether a joint of a `RoadMesh` is more than one road carrying on. */
export function isJunction(mesh, ends) {
  if (ends.length !== 2) return ends.length > 2;
  const [one, other] = ends.map((end) => mesh.stretchOf(end));
  return (
    mesh.barredArms.has(mesh.nodeOf(ends[0])) ||
    [isFerry, isOnRing].some((is) => is(one) !== is(other))
  );
}

/** @returns {import("../../../src/region/turns.js").Junction} */
export function junctionOf(mesh, ends) {
  const { signs, store, barredArms } = mesh;
  const node = mesh.nodeOf(ends[0]);
  const arms = ends.map((end) => {
    const { way, first, last } = mesh.stretchOf(end);
    const line = store.lineOf(way.nodes);
    return {
      way,
      ...(end & 1 ? bearingsOf(line, last, -1) : bearingsOf(line, first, 1)),
      isOpen: mesh.isOpen(end),
      givesWay: hasGiveWaySign(mesh, end),
    };
  });
  const barred = barredArms.get(node) ?? [];
  return { arms, barred, sign: signs.get(store.ids[node]) };
}
