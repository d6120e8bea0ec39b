import { kindsAvoidedBy } from "#rules";
import { STYLE_PRICES, TWISTY_GRAPH } from "../../../region/prices.js";
import { UNLIMITED } from "../../../region/valhallaConfig.js";

const SHUNNING = {
  motorways: { firm: { exclude_highways: true }, soft: { use_highways: 0 } },
  tolls: { firm: { exclude_tolls: true }, soft: { use_tolls: 0 } },
  ferries: { firm: { exclude_ferries: true }, soft: { use_ferry: 0 } },
  // The importer passes single track off as bridges.
  singleTrack: { firm: { exclude_bridges: true }, soft: {} },
};

// The importer passes fords off as alleys and borders.
const fordPrice = (seconds) => ({
  alley_penalty: seconds,
  country_crossing_cost: seconds,
});

/** What the importer's tags for the twisty graph rely on. Prices are in the graph's own seconds. */
const twistyCostsOf = ({ turnMeters }) => ({
  // Through roads are searched all the way, and not only near the ends.
  hierarchy_limits: {
    1: { max_up_transitions: UNLIMITED, expand_within_distance: UNLIMITED },
  },
  service_factor: TWISTY_GRAPH.serviceFactor,
  maneuver_penalty: turnMeters * TWISTY_GRAPH.secondsAMeter,
  destination_only_penalty: 3000 * TWISTY_GRAPH.secondsAMeter,
  use_ferry: 0.1,
  ferry_cost: 1000 * TWISTY_GRAPH.secondsAMeter,
  ...fordPrice(15_000 * TWISTY_GRAPH.secondsAMeter),
});

export const graphNameOf = ({ style }) => STYLE_PRICES[style].graph;

/**
 * The engine's options, in the order to try them. Avoided roads are ruled out;
 * where that leaves no way, the fewest kinds are let back in, as a last resort.
 */
export function costingsOf(options) {
  const costs =
    graphNameOf(options) === "twisty"
      ? twistyCostsOf(STYLE_PRICES[options.style])
      : fordPrice(900);
  const shunned = kindsAvoidedBy(options);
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
