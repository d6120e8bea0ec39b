const WAYPOINTS = 90;
const SHORTEST_METERS = 120;
/** A ride crosses about this many of the squares that waypoints are spread over. */
const SQUARES_CROSSED = 16;
/** A road whose every metre is worth this much more is e times as likely to get a waypoint. */
const TELLING_WORTH = 0.15;
/** Roads are about this much longer than the crow flies. */
const WINDING = 1.25;

/** The least that going by a node adds to the crow's way between two of some others. */
function detourBy(node, nodes, { east, north }) {
  const apart = (a, b) => Math.hypot(east[a] - east[b], north[a] - north[b]);
  let least = Infinity;
  nodes.forEach((from, i) => {
    const to = nodes[i + 1] ?? from;
    least = Math.min(
      least,
      apart(from, node) + apart(node, to) - apart(from, to),
    );
  });
  return least;
}

/**
 * The spots that a ride may be sent through: on the better roads within reach of
 * its `gates`, and one at most for each road in each square of the map.
 *
 * @returns {import("./spots.js").Spot[]}
 */
export default function waypointsOn(
  graph,
  { worths, gates, aboutMeters, random },
) {
  const { links, head, east, north } = graph;
  const joined = new Set(gates.flatMap((gate) => gate.joined));
  const nodes = gates.map(({ spot }) => graph.nodeOf(spot.link.a));
  const squareOf = (meters) =>
    Math.floor((meters * SQUARES_CROSSED) / aboutMeters);
  const roads = new Map();
  links.forEach((link, i) => {
    if (link.meters < SHORTEST_METERS || !joined.has(link)) return;
    const node = head[2 * i];
    const tip = [2 * i + 1, 2 * i].findIndex((arc) => graph.leadsNowhere(arc));
    const far = (WINDING * detourBy(node, nodes, graph)) / aboutMeters;
    const weight =
      (link.meters *
        Math.exp(Math.min(1, worths[i] / link.meters / TELLING_WORTH))) /
      (1 + (3 * link.dullMeters + link.laneMeters) / link.meters) /
      (1 + (1.4 * far) ** 8) /
      (tip < 0 ? 1 : 3);
    const key = `${squareOf(east[node])} ${squareOf(north[node])} ${link.bFlow} ${tip}`;
    const road = roads.get(key) ?? { weight: 0, most: -1 };
    roads.set(key, road);
    road.weight += weight;
    if (weight > road.most)
      Object.assign(road, {
        most: weight,
        spot: { link, share: tip < 0 ? 0.5 : tip },
      });
  });
  // Sorting by this is a draw in which each road's chance goes by its weight.
  return [...roads.values()]
    .map(({ spot, weight }) => ({
      spot,
      order: -Math.log(random()) / weight ** 2,
    }))
    .sort((a, b) => a.order - b.order)
    .slice(0, WAYPOINTS)
    .map(({ spot }) => spot);
}
