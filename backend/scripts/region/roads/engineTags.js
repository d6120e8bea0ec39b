// The engine only chooses roads: times come from our own model. So each graph's
// "speeds" are preferences, and everything else that it reads is normalised.

const SLOWEST = 10; // Valhalla ignores a tagged speed below this.
const FASTEST = 140;

const OPEN_ROADS = /^(motorway|trunk|primary|secondary|tertiary|unclassified)$/;
const STRAIGHT_SPEED = 11;
/** A metre of open road costs less the more the road bends, and least from this share. */
const BEST_BEND_SHARE = 0.23;

/** Bends count only on the open road: never in a town, an estate or a junction. */
function twistyTags(road, bendShare) {
  if (road.ferry || road.unpaved) return { speed: SLOWEST };
  // The router is told to shun service roads, which no speed could make dear enough.
  if (!OPEN_ROADS.test(road.roadClass))
    return { speed: SLOWEST, highway: "service" };
  const counts = !(
    road.inTown ||
    road.link ||
    road.roundabout ||
    road.localOnly ||
    road.roadClass === "motorway"
  );
  if (!counts) return { speed: STRAIGHT_SPEED };
  return {
    speed: STRAIGHT_SPEED / Math.max(0, 1 - bendShare / BEST_BEND_SHARE),
    // Far from a route's ends the engine looks only at classified roads.
    ...(road.roadClass === "unclassified" && { highway: "tertiary" }),
  };
}

function sharedTags(road, tags, drivingSide) {
  const engine = { oneway: road.oneway, driving_side: drivingSide };
  engine.motor_vehicle = road.localOnly ? "destination" : "yes";
  if (road.toll) engine.toll = "yes";
  if (road.ferry) return { ...engine, route: "ferry" };

  const minor = !/^(trunk|primary|secondary|tertiary)/.test(tags.highway);
  engine.highway = road.unpaved && minor ? "track" : tags.highway;
  engine.surface = road.unpaved ? "sand" : "asphalt";
  if (road.roundabout) engine.junction = "roundabout";
  if (tags.tunnel === "yes") engine.tunnel = "yes";
  if (tags.service) engine.service = tags.service;
  // Keeping to one named road costs less than leaving it.
  if (tags.ref || tags.name) engine.name = tags.ref ?? tags.name;
  return engine;
}

/** A way's tags for each graph. `pace` is km/h with its bends allowed for. */
export function engineTagsOf(road, tags, { pace, bendShare, drivingSide }) {
  const shared = sharedTags(road, tags, drivingSide);
  const finish = ({ speed, ...own }) => ({
    ...shared,
    ...own,
    "maxspeed:practical": String(
      Math.round(Math.min(FASTEST, Math.max(SLOWEST, speed))),
    ),
  });
  return {
    direct: finish({ speed: road.unpaved ? SLOWEST : pace }),
    twisty: finish(twistyTags(road, bendShare)),
  };
}
