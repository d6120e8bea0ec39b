// The engine only chooses roads: times come from our own model. So each graph's
// "speeds" are preferences, and everything else that it reads is normalised.
import { TWISTY_GRAPH } from "../../../src/region/prices.js";

const SLOWEST = 10; // Valhalla ignores a tagged speed below this.
const FASTEST = 140;
const MAIN_ROAD_SPEED = 80;
const CHEAP_PRICE = 0.2;

/** A group keeps to main roads unless a lesser one saves this share of the time. */
const SAVING_NEEDED = {
  secondary: 0.15,
  tertiary: 0.3,
  unclassified: 0.35,
  road: 0.35,
  residential: 0.35,
};

/** The builder takes 5 km/h off a loose road above 15, and 10 from 50. */
const looseSpeedFor = (speed) =>
  speed + (speed >= 45 ? 10 : speed >= 16 ? 5 : 0);

const isShunned = (road) => road.unpaved || road.lastResort;

const wholeSpeed = (road, speed) =>
  isShunned(road)
    ? SLOWEST
    : Math.round(Math.min(FASTEST, Math.max(SLOWEST, speed)));

/** `pace` is a way's true km/h, with its bends allowed for. */
const directSpeedOf = ({ road, pace }) =>
  wholeSpeed(road, pace * (1 - (SAVING_NEEDED[road.roadClass] ?? 0)));

/**
 * How the twisty graph says a price. Speeds alone have too narrow a range, so the
 * surface and the class help. Both surfaces are dear ones, which drowns out what
 * the engine adds by itself in dense areas.
 */
function disguiseOf({ road, price }) {
  const { surfaces, serviceFactor } = TWISTY_GRAPH;
  const surface = price < CHEAP_PRICE ? "sand" : "grass";
  const isService = TWISTY_GRAPH.speed / price < SLOWEST;
  const unit =
    (TWISTY_GRAPH.speed * (isService ? serviceFactor : 1) * surfaces[surface]) /
    surfaces.grass;
  const speed = wholeSpeed(
    road,
    road.motorway || road.ferry ? 0 : unit / price,
  );
  return { surface, isService, speed, price: unit / speed };
}

/** What the engine will charge for a metre of a way on each graph, in metres of straight main road. */
export const enginePricesOf = (way) => ({
  direct: MAIN_ROAD_SPEED / directSpeedOf(way),
  twisty: disguiseOf(way).price,
});

function twistyTags(way) {
  const { road, flows } = way;
  const { surface, isService, speed } = disguiseOf(way);
  if (road.ferry) return { speed };
  const tags = {
    surface,
    speed: looseSpeedFor(speed),
    // The engine charges for a turn wherever the name changes.
    name: flows.map((flow) => `f${flow}`).join(";"),
  };
  if (isService) return { ...tags, highway: "service" };
  if (road.motorway) return tags;
  // Far from a route's ends it looks only at classified roads, and a higher class
  // would crowd them all into its few largest tiles. Entering a link is free, so
  // a roundabout costs one turn.
  return { ...tags, highway: road.roundabout ? "tertiary_link" : "tertiary" };
}

function directTags(way) {
  const { road, label } = way;
  const tags = { speed: directSpeedOf(way) };
  if (road.ferry) return tags;
  tags.surface = road.unpaved ? "sand" : "asphalt";
  if (road.roundabout) tags.junction = "roundabout";
  if (road.tunnel === "yes") tags.tunnel = "yes";
  if (road.service && road.service !== "alley") tags.service = road.service;
  // Keeping to one named road costs less than leaving it.
  if (label) tags.name = label;
  return tags;
}

function highwayOf(road) {
  const { highway } = road;
  if (road.motorway) return road.link ? "motorway_link" : "motorway";
  const minor = !/^(trunk|primary|secondary|tertiary)/.test(highway);
  return road.unpaved && minor ? "track" : highway;
}

function sharedTags(road, drivingSide) {
  const engine = { oneway: road.oneway, driving_side: drivingSide };
  engine.motor_vehicle =
    road.localOnly || road.lastResort ? "destination" : "yes";
  if (road.toll) engine.toll = "yes";
  if (road.ferry) return { ...engine, route: "ferry" };
  engine.highway = highwayOf(road);
  // The engine knows no single track, but can be told to keep off bridges.
  if (road.narrow) engine.bridge = "yes";
  return engine;
}

/** The tags, for each graph, of a way: `{road, label, flows, pace, price}`. */
export function engineTagsOf(way, drivingSide) {
  const shared = sharedTags(way.road, drivingSide);
  const finish = ({ speed, ...own }) => ({
    ...shared,
    ...own,
    // The engine knows no fords, but takes a price for entering an alley.
    ...(way.road.ford && {
      highway: "service",
      service: "alley",
      surface: "sand",
    }),
    "maxspeed:practical": String(speed),
  });
  return {
    direct: finish(directTags(way)),
    twisty: finish(twistyTags(way)),
  };
}
