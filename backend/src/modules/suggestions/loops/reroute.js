import {
  METERS,
  TWICE,
  SIZE,
  SUMS,
  WORTH,
  priceOf,
  roughScoreOf,
  scoreOf,
} from "./scoring.js";

/**
 * A loop on the graph: the router's own ways from home through a few arcs.
 *
 * @typedef {object} Loop
 * @property {number[]} waypoints Arcs.
 * @property {number[][]} hops The arcs ridden before each waypoint, and after the last.
 * @property {number} price Of its waypoints.
 * @property {Float64Array} sums
 */

/**
 * @typedef {object} Aim
 * @property {number} size
 * @property {number} strictness
 * @property {number} luck The most that chance adds to a waypoint's score, so that the best is not always taken.
 * @property {() => number} random
 */

const SHORTEST_WAYPOINT_METERS = 40;
const LARGEST_SHARE = 1.3;

export function arcsOf({ waypoints, hops }) {
  const arcs = [];
  hops.forEach((hop, i) => {
    for (const arc of hop) arcs.push(arc);
    if (i < waypoints.length) arcs.push(waypoints[i]);
  });
  return arcs;
}

const priceOfAll = (graph, waypoints) =>
  waypoints.reduce((sum, arc) => sum + priceOf(graph, arc), 0);

/** @returns {Loop} */
export const loopOf = ({ waypoints, hops }, { graph, tally }) => ({
  waypoints,
  hops,
  price: priceOfAll(graph, waypoints),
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
function bestWaypoint(graph, tally, gap, { size, strictness, luck, random }) {
  const { head, isOpen, firstArc, nextArc } = graph;
  const { figures } = tally;
  const { out, back, before, after, price } = gap;
  const rest = tally.ride(before, after);
  const most = LARGEST_SHARE * size - rest[SIZE];
  const outward = tally.totalsOf(out, 0, before.at(-1) ?? -1, most);
  const inward = tally.totalsOf(back, 1, after[0] ?? -1, most);
  const sums = new Float64Array(SUMS);
  let best = -Infinity;
  let bestArc = -1;
  for (let n = 0; n < out.order.length; n++) {
    const near = out.order[n];
    if (outward[SUMS * near + SIZE] === Infinity) continue;
    for (let arc = firstArc[near]; arc >= 0; arc = nextArc[arc]) {
      const far = head[arc];
      if (!isOpen[arc] || back.costTo[far] === Infinity) continue;
      const a = SUMS * near;
      const b = SUMS * far;
      const own = SUMS * (arc >> 1);
      const total =
        rest[SIZE] + outward[a + SIZE] + figures[own + SIZE] + inward[b + SIZE];
      if (total === Infinity) continue;
      const off = Math.abs(total / size - 1);
      const turning = back.arcTo[far] === arc ? tally.turnLossAt(far) : 0;
      const atMost = roughScoreOf(
        rest[WORTH] -
          turning +
          outward[a + WORTH] +
          figures[own + WORTH] +
          inward[b + WORTH],
        rest[TWICE] + outward[a + TWICE] + inward[b + TWICE],
        rest[METERS] +
          outward[a + METERS] +
          figures[own + METERS] +
          inward[b + METERS],
        off,
        price,
        strictness,
      );
      if (atMost + luck <= best) continue;
      const bonus = luck * random();
      if (atMost + bonus <= best) continue;
      if (!canBePinned(graph, arc, out, back)) continue;
      tally.step(outward, a, sums, 0, arc, 0);
      for (let i = 0; i < SUMS; i++) sums[i] += rest[i] + inward[b + i];
      const paid = price + priceOf(graph, arc);
      if (scoreOf(sums, off, paid, strictness) + bonus <= best) continue;
      tally.addOverlap(sums, arc, out, back);
      const score = scoreOf(sums, off, paid, strictness) + bonus;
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
  const others = waypoints.toSpliced(index, dropped);
  const price = priceOfAll(graph, others);
  const arc = bestWaypoint(
    graph,
    tally,
    { out, back, before, after, price },
    aim,
  );

  const filled = (arcs, paths) =>
    loopOf(
      {
        waypoints: waypoints.toSpliced(index, dropped, ...arcs),
        hops: hops.toSpliced(index, dropped + 1, ...paths),
      },
      { graph, tally },
    );
  const loops = [];
  if (arc >= 0)
    loops.push(
      filled(
        [arc],
        [graph.pathOf(out, head[arc ^ 1], 0), graph.pathOf(back, head[arc], 1)],
      ),
    );
  if (dropped > 0 && others.length > 0 && out.costTo[to] < Infinity)
    loops.push(filled([], [graph.pathOf(out, to, 0)]));
  return loops;
}
