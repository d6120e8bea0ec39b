// What the importer, the router and the loop search must agree on. Prices are in
// metres of straight main road.

/** For each style, the graph that it is routed on and what a turn costs there. */
export const STYLE_PRICES = {
  fastest: { graph: "direct", turnMeters: 250 },
  noMotorways: { graph: "direct", turnMeters: 250 },
  twisty: { graph: "twisty", turnMeters: 1200 },
  extraTwisty: { graph: "twisty", turnMeters: 100 },
};

const SPEED = 19.5;
/** How much dearer the engine makes each of the two surfaces that the twisty graph has. */
const SURFACES = { grass: 8.85, sand: 4.85 };

/**
 * On the twisty graph a way's "speed" stands for its price, and a straight main
 * road has this one. Roads too dear for any speed pass as service roads.
 */
export const TWISTY_GRAPH = {
  speed: SPEED,
  surfaces: SURFACES,
  serviceFactor: 9,
  secondsAMeter: (SURFACES.grass * 3.6) / SPEED,
};
