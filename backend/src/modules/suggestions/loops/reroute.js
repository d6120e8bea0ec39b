import {
  BEST_SCORE,
  SIZE,
  SUMS,
  WORTH,
  lossForMissing,
  scoreOf,
} from "./scoring.js";

/**
 * A loop on the graph: the router's own ways from home through a few arcs.
 *
 * @typedef {object} Loop
 * @property {number[]} waypoints Arcs.
 * @property {number[][]} hops The arcs ridden before each waypoint, and after the last.
 * @property {Float64Array} sums
 */

/**
 * @typedef {object} Aim
 * @property {number} size
 * @property {number} strictness
 * @property {() => number} luck Added to each waypoint's score, so that the best is not always taken.
 */

const SHORTEST_WAYPOINT_METERS = 40;
const LARGEST_SHARE = 1.3;

export const arcsOf = ({ waypoints, hops }) =>
  hops.flatMap((hop, i) =>
    i < waypoints.length ? [...hop, waypoints[i]] : hop,
  );

/** @returns {Loop} */
export const loopOf = ({ waypoints, hops }, tally) => ({
  waypoints,
  hops,
  sums: tally.ride(arcsOf({ waypoints, hops })),
});

/** Whether one point on an arc would make the router ride all of it, between the roots of two trees. */
function canBePinned(graph, arc, out, back) {
  const [near, far] = [graph.head[arc ^ 1], graph.head[arc]];
  if (
    out.arcTo[near] === (arc ^ 1) ||
    graph.meters[arc >> 1] < SHORTEST_WAYPOINT_METERS
  )
    return false;
  return (
    !graph.isOpen[arc ^ 1] ||
    back.arcTo[far] === arc ||
    out.costTo[far] - out.costTo[near] > back.costTo[far] - back.costTo[near]
  );
}

/**
 * The ways `out` from one side of a gap and `back` to the other give, in one
 * pass, the loop through every arc there is. Returns the best arc, or -1.
 */
function bestWaypoint(graph, tally, gap, { size, strictness, luck }) {
  const { head, isOpen, firstArc, nextArc } = graph;
  const { out, back, before, after, count } = gap;
  const rest = tally.ride(before, after);
  const most = LARGEST_SHARE * size - rest[SIZE];
  const outward = tally.totalsOf(out, 0, before.at(-1) ?? -1, most);
  const inward = tally.totalsOf(back, 1, after[0] ?? -1, most);
  const sums = new Float64Array(SUMS);
  let best = -Infinity;
  let bestArc = -1;
  for (const near of out.order) {
    const sizeTo = rest[SIZE] + outward[SUMS * near + SIZE];
    if (sizeTo === Infinity) continue;
    for (let arc = firstArc[near]; arc >= 0; arc = nextArc[arc]) {
      const far = head[arc];
      if (!isOpen[arc] || back.costTo[far] === Infinity) continue;
      const off = Math.abs(
        (sizeTo + tally.sizeOf(arc) + inward[SUMS * far + SIZE]) / size - 1,
      );
      if (BEST_SCORE - strictness * lossForMissing(off) <= best) continue;
      if (!canBePinned(graph, arc, out, back)) continue;
      tally.step(outward, SUMS * near, sums, 0, arc, 0);
      for (let i = 0; i < SUMS; i++)
        sums[i] += rest[i] + inward[SUMS * far + i];
      if (back.arcTo[far] === arc) sums[WORTH] -= tally.turnLossAt(far);
      const bonus = luck();
      if (scoreOf(sums, off, count, strictness) + bonus <= best) continue;
      tally.addOverlap(sums, arc, out, back);
      const score = scoreOf(sums, off, count, strictness) + bonus;
      if (score <= best) continue;
      best = score;
      bestArc = arc;
    }
  }
  graph.work += out.order.length;
  return bestArc;
}

/**
 * A loop with `dropped` waypoints from `index` on replaced by the best one there
 * is, and by none, as far as each can be ridden.
 *
 * @param {Aim} aim
 * @returns {Loop[]}
 */
export default function reroute(
  { waypoints, hops },
  { index, dropped },
  aim,
  { graph, home, tally },
) {
  const { head } = graph;
  const end = index + dropped;
  const before = arcsOf({
    waypoints: waypoints.slice(0, index),
    hops: hops.slice(0, index),
  });
  const after = arcsOf({
    waypoints: waypoints.slice(end),
    hops: [[], ...hops.slice(end + 1)],
  });
  const from = before.length > 0 ? head[before.at(-1)] : home;
  const to = after.length > 0 ? head[after[0] ^ 1] : home;
  const [out, back] = [graph.treeOf(from, 0), graph.treeOf(to, 1)];
  const count = waypoints.length - dropped + 1;
  const arc = bestWaypoint(
    graph,
    tally,
    { out, back, before, after, count },
    aim,
  );

  const filled = (arcs, paths) =>
    loopOf(
      {
        waypoints: waypoints.toSpliced(index, dropped, ...arcs),
        hops: hops.toSpliced(index, dropped + 1, ...paths),
      },
      tally,
    );
  const loops = [];
  if (arc >= 0)
    loops.push(
      filled(
        [arc],
        [graph.pathOf(out, head[arc ^ 1], 0), graph.pathOf(back, head[arc], 1)],
      ),
    );
  if (dropped > 0 && count > 1 && out.costTo[to] < Infinity)
    loops.push(filled([], [graph.pathOf(out, to, 0)]));
  return loops;
}
