import { distancesAlong } from "#rules";
import { rideProfile, totalAt } from "../../../src/region/ridingTime.js";
import { hasFlag } from "../../../src/region/roadTable.js";
import { isTurn, turnBetween } from "../../../src/region/turns.js";

// A flow is as much road as can be ridden with no turn, whatever its names.

/** A bend this near the end of a flow is the corner of a junction. */
const CORNER_METERS = 40;
/** A road's bends are judged with this much more of it on each side. */
const AROUND_METERS = 250;

/** For each end, the one that a rider carries on by without turning, or -1. */
function partnersIn(mesh) {
  const partners = new Int32Array(mesh.endCount).fill(-1);
  function join(a, b) {
    if (partners[a] < 0 && partners[b] < 0) [partners[a], partners[b]] = [b, a];
  }
  for (const ends of mesh.joints()) {
    if (ends.length === 2) join(...ends);
    if (ends.length <= 2) continue;
    const junction = mesh.junctionOf(ends);
    const pairs = [];
    junction.arms.forEach((one, i) =>
      junction.arms.slice(0, i).forEach((other, j) => {
        if (isTurn(junction, one, other) || isTurn(junction, other, one))
          return;
        const angle = Math.abs(turnBetween(one.bearing + 180, other.bearing));
        const rank = Math.max(one.way.rank, other.way.rank);
        pairs.push({ i, j, rank, angle });
      }),
    );
    pairs.sort((a, b) => a.rank - b.rank || a.angle - b.angle);
    for (const { i, j } of pairs) join(ends[i], ends[j]);
  }
  return partners;
}

/** A flow is ridden whole, since a bend may span two of its stretches. */
function measure(stretches, line) {
  const along = distancesAlong(line);
  const length = along.at(-1);
  let [at, until] = [0, stretches[0].meters];
  const { seconds, bendMeters } = rideProfile(line, along, (meters) => {
    while (at < stretches.length - 1 && until <= meters)
      until += stretches[++at].meters;
    return stretches[at].way.road.speed;
  });
  const corner = Math.min(CORNER_METERS, length / 2);
  const bendsTo = (meters) =>
    totalAt(bendMeters, Math.max(corner, Math.min(length - corner, meters)));
  let from = 0;
  for (const stretch of stretches) {
    const to = from + stretch.meters;
    const before = Math.max(0, from - AROUND_METERS);
    const after = Math.min(length, to + AROUND_METERS);
    stretch.seconds = totalAt(seconds, to) - totalAt(seconds, from);
    if (!hasFlag(stretch.way, "roundabout")) {
      stretch.bendMeters = bendsTo(to) - bendsTo(from);
      stretch.bendShare =
        (bendsTo(after) - bendsTo(before)) /
        Math.max(after - before, 2 * AROUND_METERS);
    }
    from = to;
  }
}

/** Gives each of a mesh's stretches its `flow`, its time and its bends. */
export default function findFlows(mesh) {
  let flow = 0;
  for (const chain of mesh.chainsBy(partnersIn(mesh))) {
    const stretches = chain.map((end) => mesh.stretchOf(end));
    flow++;
    for (const stretch of stretches) stretch.flow = flow;
    measure(stretches, mesh.lineOf(chain));
  }
}
