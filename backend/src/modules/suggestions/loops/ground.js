import { STYLE_PRICES } from "../../../region/prices.js";
import { pinOf } from "../../routing/services.js";
import { linksAround, unwantedAmong } from "./area.js";
import gateOf from "./gates.js";
import Paths from "./Paths.js";
import roadsToRide from "./rideRoads.js";
import RoadGraph from "./RoadGraph.js";
import { cutAt } from "./spots.js";
import waypointsOn from "./waypoints.js";
import { sizeOf } from "./wish.js";
import worthsOf from "./worth.js";

/**
 * Something that a ride is sent through. A **tour** is a list of them.
 *
 * @typedef {object} Waypoint
 * @property {number} index
 * @property {import("./spots.js").Spot} [spot] A place that is far from any through road has none.
 * @property {import("#rules").PlanPoint} [place]
 * @property {{meters: number, seconds: number}} lead From its place to its spot.
 * @property {number} road Which of the roads to ride it is on, or -1.
 */

/**
 * @typedef {object} Ground What a search runs on.
 * @property {RoadGraph} graph
 * @property {Paths} paths
 * @property {Waypoint[]} places
 * @property {Waypoint[][]} roads Three for each road to ride.
 * @property {Waypoint[]} free The rest.
 * @property {(link: object) => boolean} isUnwanted
 */

/** As in the router, a shunned road is used only to save a very long way round. */
const SHUNNED = { factor: 20, meters: 20_000 };
/** Of a ride's length, from one free waypoint to the next. */
const LONGEST_PATH_SHARE = 0.55;

/**
 * Chooses waypoints, and finds the way between each two at the router's own
 * prices. `legs` are the router's between the wish's places, where it has any.
 *
 * @returns {Promise<Ground>}
 */
export default async function groundOf(wish, { legs, random }, tools) {
  const { network, router, lineOf, pause } = tools;
  const { aboutMeters, options } = wish;
  const whole = new RoadGraph(
    await linksAround(network, wish, pause),
    wish.places[0],
  );
  const unwanted = await unwantedAmong(whole.links, wish, tools);
  const roads = roadsToRide(whole, wish, lineOf);
  const gatesByPoint = new Map();
  const gates = [];
  for (const place of wish.places) {
    const point = await router.snap(pinOf(place, options));
    if (!gatesByPoint.has(point))
      gatesByPoint.set(point, await gateOf(point, whole, wish, tools));
    gates.push(gatesByPoint.get(point));
  }
  const free = waypointsOn(whole, {
    worths: worthsOf(whole, wish, unwanted),
    gates: gates.filter(Boolean),
    aboutMeters,
    random,
  });
  const all = [
    ...wish.places.map((place, i) => ({ place, ...gates[i] })),
    ...roads.flatMap((spots, road) => spots.map((spot) => ({ spot, road }))),
    ...free.map((spot) => ({ spot })),
  ].map(
    ({ spot, place, lead = { meters: 0, seconds: 0 }, road = -1 }, index) => ({
      index,
      spot,
      place,
      lead,
      road,
    }),
  );
  await pause();

  const { links, junctions } = cutAt(
    whole.links,
    all.map(({ spot }) => spot),
  );
  const graph = new RoadGraph(links, wish.places[0]);
  const nodes = junctions.map((junction) => graph.nodeOf(junction));
  await pause();
  const { graph: priceKey, turnMeters } = STYLE_PRICES[options.style];
  const waysFrom = graph.createSearch((link) => {
    const cost = link[priceKey] + link.turns * turnMeters;
    return unwanted.shunned.has(link.id)
      ? SHUNNED.factor * cost + SHUNNED.meters
      : cost;
  }, turnMeters);
  const paths = new Paths(
    all.length,
    graph,
    wish,
    worthsOf(graph, wish, unwanted),
  );
  for (const from of all) {
    await pause();
    const isFixed = from.place || from.road >= 0;
    const arcsTo = waysFrom(
      nodes[from.index],
      isFixed ? Infinity : LONGEST_PATH_SHARE * aboutMeters,
    );
    for (const to of all) {
      const isThere = from.spot && nodes[to.index] === nodes[from.index];
      const arcs = isThere ? [] : arcsTo(nodes[to.index]);
      if (!arcs) continue;
      paths.set(from, to, arcs, {
        size: sizeOf(from.lead, wish) + sizeOf(to.lead, wish),
        meters: from.lead.meters + to.lead.meters,
      });
    }
  }
  // Places that only a ferry or a back road joins keep the router's own way.
  legs?.forEach(({ distanceMeters: meters, durationSeconds }, i) => {
    const size = wish.measure === "seconds" ? durationSeconds : meters;
    if (!paths.has(all[i], all[i + 1]))
      paths.set(all[i], all[i + 1], [], { size, meters });
  });

  return {
    graph,
    paths,
    places: all.filter(({ place }) => place),
    roads: roads.map((_, i) => all.filter(({ road }) => road === i)),
    free: all.slice(all.length - free.length),
    isUnwanted: ({ id }) => unwanted.shunned.has(id) || unwanted.shut.has(id),
  };
}
