import { UNLIMITED } from "../../../region/valhallaConfig.js";

const SHUNNING = {
  motorways: { firm: { exclude_highways: true }, soft: { use_highways: 0 } },
  tolls: { firm: { exclude_tolls: true }, soft: { use_tolls: 0 } },
  ferries: { firm: { exclude_ferries: true }, soft: { use_ferry: 0 } },
};

// The importer passes fords off as alleys and borders.
const fordPrice = (seconds) => ({
  alley_penalty: seconds,
  country_crossing_cost: seconds,
});

/** The engine takes no greater price. */
const MOST_SECONDS = 43_200;

function twistyCostsOf({ lowland }) {
  // In the lowlands the engine's own view of bends is used too, which makes a straight road up to 7 times dearer.
  const straightKm = 1750 * (1 + 6 * lowland ** 2);
  return {
    use_curvature: (1 + lowland) / 2,
    // Through roads are searched all the way, and not only near the ends.
    hierarchy_limits: {
      1: { max_up_transitions: UNLIMITED, expand_within_distance: UNLIMITED },
    },
    service_factor: 17,
    maneuver_penalty: 50 * (1 - lowland),
    gate_penalty: straightKm,
    use_ferry: 0.25 * (1 - lowland),
    ferry_cost: straightKm,
    ...fordPrice(Math.min(MOST_SECONDS, 15 * straightKm)),
  };
}

/** What the importer's tags for each graph rely on. Prices are in the graph's own seconds. */
const GRAPH_COSTS = { direct: () => fordPrice(900), twisty: twistyCostsOf };

export const graphNameOf = ({ style }) =>
  style === "twisty" ? "twisty" : "direct";

/**
 * The engine's options, in the order to try them. Avoided roads are ruled out;
 * where that leaves no way, the fewest kinds are let back in, as a last resort.
 */
export function costingsOf(options, roads) {
  const costs = GRAPH_COSTS[graphNameOf(options)](roads);
  const { style, avoid } = options;
  const shunned = style === "fastest" ? avoid : ["motorways", ...avoid];
  const allowing = (allowed) =>
    Object.assign(
      { use_trails: 0, use_tracks: 0, ...costs },
      ...shunned.map(
        (kind) => SHUNNING[kind][allowed.includes(kind) ? "soft" : "firm"],
      ),
    );
  const singly = shunned.map((kind) => [kind]);
  return [[], ...singly, ...(shunned.length > 1 ? [shunned] : [])].map(
    allowing,
  );
}

/** A factor that keeps this style off a road as `factor` keeps fastest off it. A good road starts cheap in twisty. */
export const factorFor = (options, factor) =>
  graphNameOf(options) === "twisty" ? 4 * factor : factor;
