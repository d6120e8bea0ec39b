// The engine only chooses roads: times come from our own model. So each graph's
// "speeds" are preferences, and everything else that it reads is normalised.
import { labelOf } from "./roadTags.js";

const SLOWEST = 10; // Valhalla ignores a tagged speed below this.
const FASTEST = 140;
/** How much dearer the engine makes a loose surface. Twisty widens its range of costs with it. */
const LOOSE_FACTOR = 5.7;

const THROUGH_ROADS =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified)$/;

/** A group keeps to main roads unless a lesser one saves this share of the time. */
const SAVING_NEEDED = {
  secondary: 0.15,
  tertiary: 0.3,
  unclassified: 0.35,
  road: 0.35,
  residential: 0.35,
};

const directTags = (road, pace) => ({
  speed: pace * (1 - (SAVING_NEEDED[road.roadClass] ?? 0)),
});

/** The builder takes 5 km/h off a loose road above 15, and 10 from 50. */
const looseSpeedFor = (speed) =>
  speed + (speed >= 44.5 ? 10 : speed >= 15.5 ? 5 : 0);

function twistyTags(road, cost) {
  if (road.ferry) return { speed: SLOWEST };
  // The router is told to shun service roads, which no speed could make dear enough.
  if (road.unpaved || cost > 1 || !THROUGH_ROADS.test(road.roadClass))
    return { speed: SLOWEST, highway: "service" };
  if (road.motorway) return { speed: SLOWEST, surface: "sand" };
  // Far from a route's ends the engine looks only at classified roads. A higher
  // class would crowd them all into its few largest tiles.
  const highway = road.link ? "tertiary_link" : "tertiary";
  return cost > 1 / LOOSE_FACTOR
    ? { highway, surface: "sand", speed: looseSpeedFor(SLOWEST / cost) }
    : { highway, speed: SLOWEST / cost / LOOSE_FACTOR };
}

function highwayOf(road, { highway }) {
  if (road.motorway) return road.link ? "motorway_link" : "motorway";
  const minor = !/^(trunk|primary|secondary|tertiary)/.test(highway);
  return road.unpaved && minor ? "track" : highway;
}

function sharedTags(road, tags, drivingSide) {
  const engine = { oneway: road.oneway, driving_side: drivingSide };
  engine.motor_vehicle =
    road.localOnly || road.lastResort ? "destination" : "yes";
  if (road.toll) engine.toll = "yes";
  if (road.ferry) return { ...engine, route: "ferry" };

  engine.highway = highwayOf(road, tags);
  engine.surface = road.unpaved ? "sand" : "asphalt";
  if (road.roundabout) engine.junction = "roundabout";
  if (tags.tunnel === "yes") engine.tunnel = "yes";
  if (tags.service && tags.service !== "alley") engine.service = tags.service;
  // Keeping to one named road costs less than leaving it.
  if (labelOf(tags)) engine.name = labelOf(tags);
  return engine;
}

/** A way's tags for each graph. `pace` is km/h with its bends allowed for. */
export function engineTagsOf(road, tags, { pace, twistyCost, drivingSide }) {
  const shared = sharedTags(road, tags, drivingSide);
  const isShunned = road.unpaved || road.lastResort;
  const finish = ({ speed, ...own }) => ({
    ...shared,
    ...own,
    // The engine knows no fords, but takes a price for entering an alley.
    ...(road.ford && { highway: "service", service: "alley", surface: "sand" }),
    "maxspeed:practical": String(
      isShunned
        ? SLOWEST
        : Math.round(Math.min(FASTEST, Math.max(SLOWEST, speed))),
    ),
  });
  return {
    direct: finish(directTags(road, pace)),
    twisty: finish(twistyTags(road, twistyCost)),
  };
}
