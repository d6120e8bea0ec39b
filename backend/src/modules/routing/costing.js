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

/** Prices are in each graph's own seconds. A straight kilometre is 330 of twisty's. */
const GRAPH_COSTS = {
  direct: { ...fordPrice(900) },
  twisty: { ...fordPrice(5000), service_factor: 3 },
};

export const graphNameOf = ({ style }) =>
  style === "twisty" ? "twisty" : "direct";

/**
 * The engine's options, in the order to try them. Avoided roads are ruled out;
 * where that leaves no way, the fewest kinds are let back in, as a last resort.
 */
export function costingsOf(options) {
  const { style, avoid } = options;
  const shunned = style === "fastest" ? avoid : ["motorways", ...avoid];
  const allowing = (allowed) =>
    Object.assign(
      { use_trails: 0, use_tracks: 0, ...GRAPH_COSTS[graphNameOf(options)] },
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
