// What the importer, the router and the loop search must agree on. Prices are in
// metres of straight main road.

/** For each style, the graph that it is routed on and what a turn costs there. */
export const STYLE_PRICES = {
  fastest: { graph: "direct", turnMeters: 250 },
  noMotorways: { graph: "direct", turnMeters: 250 },
  twisty: { graph: "twisty", turnMeters: 700 },
  extraTwisty: { graph: "twisty", turnMeters: 30 },
};

const SPEED = 19.5;
/** How much dearer the engine makes the surface that all of the twisty graph has. */
const SURFACE_FACTOR = 8.85;

/**
 * On the twisty graph a way's "speed" stands for its price, and a straight main
 * road has this one. Roads too dear for any speed pass as service roads.
 */
export const TWISTY_GRAPH = {
  speed: SPEED,
  serviceFactor: 9,
  secondsAMeter: (SURFACE_FACTOR * 3.6) / SPEED,
};
