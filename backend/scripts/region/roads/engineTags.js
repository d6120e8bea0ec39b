// The engine only chooses roads: times come from our own model. So each graph's
// "speeds" are preferences, and everything else that it reads is normalised.

const SLOWEST = 10; // Valhalla ignores a tagged speed below this.

const OPEN_ROADS = new Map([
  ["trunk", 0.9],
  ["primary", 1],
  ["secondary", 1],
  ["tertiary", 1],
  ["unclassified", 0.9],
]);
const TWISTY = { straight: 30, perBendShare: 330, most: 140, town: 24 };

function twistySpeed(road, bendShare) {
  if (road.roadClass === "motorway") return TWISTY.town;
  const weight = OPEN_ROADS.get(road.roadClass);
  if (!weight || road.localOnly) return SLOWEST;
  if (road.inTown || road.link || road.roundabout) return TWISTY.town;
  const speed = TWISTY.straight + TWISTY.perBendShare * bendShare;
  return weight * Math.min(TWISTY.most, speed);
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
  const withSpeed = (speed) => ({
    ...shared,
    "maxspeed:practical": String(
      road.unpaved ? SLOWEST : Math.max(SLOWEST, Math.round(speed)),
    ),
  });
  return {
    direct: withSpeed(pace),
    twisty: withSpeed(road.ferry ? SLOWEST : twistySpeed(road, bendShare)),
  };
}
