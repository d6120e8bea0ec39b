import { distancesAlong, pointAlong } from "#rules";

const clamp = (share) => Math.max(0, Math.min(1, share));

/**
 * The shares of the way along a waypoint at which points would make the router
 * ride all of it. One does, if the router reaches it from the near end and
 * leaves by the far one.
 */
function pinSharesOf(graph, arc, out, back) {
  if (!graph.isOpen[arc ^ 1]) return [0.5];
  const [near, far] = [graph.head[arc ^ 1], graph.head[arc]];
  const balanceOf = ({ costTo }) =>
    clamp(0.5 + (costTo[far] - costTo[near]) / (2 * graph.costs[arc >> 1]));
  const [latest, earliest] = [balanceOf(out), balanceOf(back)];
  return earliest < latest ? [(earliest + latest) / 2] : [0.1, 0.9];
}

/** A loop's `line` from the start, and as `hints` the indexes at which it will need shaping points. */
export default function courseOf(loop, { graph, home, lead, lineOf }) {
  const { waypoints, hops } = loop;
  const line = [...lead.out];
  const hints = [];
  const lineOfArc = (arc) => {
    const own = lineOf(graph.links[arc >> 1]);
    return arc & 1 ? own.toReversed() : own;
  };
  function ride(points) {
    for (const point of points) {
      const last = line.at(-1);
      if (last?.lat !== point.lat || last.lng !== point.lng) line.push(point);
    }
  }

  function rideWaypoint(arc, i) {
    const points = lineOfArc(arc);
    const [last, next] = [waypoints[i - 1], waypoints[i + 1]];
    const turnsRound = (hops[i + 1][0] ?? next) === (arc ^ 1);
    const shares = turnsRound
      ? [1]
      : pinSharesOf(
          graph,
          arc,
          graph.treeOf(i > 0 ? graph.head[last] : home, 0),
          graph.treeOf(next === undefined ? home : graph.head[next ^ 1], 1),
        );
    const along = distancesAlong(points);
    let done = 0;
    for (const share of shares) {
      const { index, ...pin } = pointAlong(points, share * along.at(-1), along);
      ride([...points.slice(done, (done = index + 1)), pin]);
      hints.push(line.length - 1);
    }
    ride(points.slice(done));
  }

  hops.forEach((hop, i) => {
    for (const arc of hop) ride(lineOfArc(arc));
    if (i < waypoints.length) rideWaypoint(waypoints[i], i);
  });
  ride(lead.back);
  return { line, hints };
}
