import { turnedRound } from "../roads/RoadMesh.js";
import { isThroughRoad } from "../roads/twistiness.js";

/** A dead end shorter than this is no ride, even where there is no loop. */
const WORTH_RIDING_METERS = 1500;
const LINK_METERS = 4000;

/** For each stretch, 1 where it is a through road with no ford or barrier on it. */
function throughRoadsOf(mesh, { roadNodeTags, roadHazards }) {
  const isBlocked = (node) =>
    roadNodeTags.get(mesh.store.ids[node])?.access === "no" ||
    roadHazards.get(mesh.store.ids[node])?.ford;
  return Uint8Array.from(
    mesh.stretches,
    ({ way: { road } }, i) =>
      isThroughRoad(road) &&
      !road.ford &&
      !mesh.nodesOf([2 * i]).some(isBlocked),
  );
}

/** Takes short dead ends out of `isKept`. A long one stays, right to its farthest tip. */
function dropShortDeadEnds(mesh, isKept) {
  const [peeled, deepestAt] = [[], new Map()];
  const tips = Array.from(mesh.joints(), ([end]) => mesh.nodeOf(end));
  while (tips.length > 0) {
    const tip = tips.pop();
    const [end, other] = mesh.endsAt(tip).filter((each) => isKept[each >> 1]);
    if (end === undefined || other !== undefined) continue;
    const [base, deeper] = [mesh.nodeOf(end ^ 1), deepestAt.get(tip)];
    const depth = mesh.stretchOf(end).meters + (deeper?.depth ?? 0);
    peeled.push({ index: end >> 1, depth, deeper });
    isKept[end >> 1] = 0;
    if (!(deepestAt.get(base)?.depth > depth))
      deepestAt.set(base, peeled.at(-1));
    tips.push(base);
  }
  for (const branch of peeled) {
    if (branch.depth < WORTH_RIDING_METERS) continue;
    for (let on = branch; on && !isKept[on.index]; on = on.deeper)
      isKept[on.index] = 1;
  }
}

/** A chain in parts of about equal length. A ring has at least two, so that each has two ends. */
function cutUp(chain, mesh) {
  const meters = chain.reduce(
    (sum, end) => sum + mesh.stretchOf(end).meters,
    0,
  );
  const isRing = mesh.nodeOf(chain[0]) === mesh.nodeOf(chain.at(-1) ^ 1);
  const count = Math.max(isRing ? 2 : 1, Math.ceil(meters / LINK_METERS));
  const cutAt = (i) => Math.round((i * chain.length) / count);
  return Array.from({ length: count }, (_, i) =>
    chain.slice(cutAt(i), cutAt(i + 1)),
  ).filter(
    (part) =>
      part.length > 0 && mesh.nodeOf(part[0]) !== mesh.nodeOf(part.at(-1) ^ 1),
  );
}

/** The through roads from junction to junction, as chains of a mesh's ends, in a direction that may be ridden. */
export default function chainsOfLinks(mesh, found) {
  const isKept = throughRoadsOf(mesh, found);
  dropShortDeadEnds(mesh, isKept);
  const partners = new Int32Array(mesh.endCount).fill(-1);
  for (const ends of mesh.joints()) {
    const [a, b, fork] = ends.filter((end) => isKept[end >> 1]);
    const carriesOn =
      b !== undefined &&
      fork === undefined &&
      mesh.isOpen(a) === mesh.isOpen(b ^ 1) &&
      mesh.isOpen(b) === mesh.isOpen(a ^ 1);
    if (carriesOn) [partners[a], partners[b]] = [b, a];
  }
  const chains = [];
  for (const chain of mesh.chainsBy(partners)) {
    if (isKept[chain[0] >> 1])
      chains.push(
        ...cutUp(mesh.isOpen(chain[0]) ? chain : turnedRound(chain), mesh),
      );
  }
  return chains;
}
