import { hasKeyword, keywordsOf } from "../osm/tagValues.js";
import { accessOf, closuresOf, hoursOf, isNeverOpen } from "./accessTags.js";
import { isFord, tollOf } from "./roadTags.js";

// These list the barriers that let a motorcycle through. Any other stops it,
// unless its access tags say otherwise, as OpenStreetMap's "Barriers" has it.
const GATE = /^(?!kissing_gate$)(.*gates?|sliding_beam)$/;
const OPENING =
  /^(no|none|entrance|sally_port|arch|archway|coupure|cattle_grid|toll_booth|toll_gantry|border_control|checkpoint|kerb|chicane|height_restrictor|width_restrictor)$/;
const CROSSING_GATE = /^(yes|lights|(full|half|double_half)(_barriers?)?)$/;
/** What stands beside a gate, and not across the road: "gate;stile", "lift_gate,lights". */
const BESIDE = /^(kissing_gate|(horse_|turn)?stile|lights)$/;

/** The keys of a node that is only a spot on the road. Any other makes it a thing of its own. */
const SPOT_KEY =
  /^(access|vehicle|motor_vehicle|motorcycle|motorcar|moped|mofa|hgv|goods|psv|bus|taxi|bicycle|foot|horse|ford|entrance|noexit|traffic_sign|name|ref|ele|note|comment|description|fixme|source|check_date|survey|created_by)(:|$)/i;

function letsThrough({ barrier, railway }) {
  const barriers = keywordsOf(barrier);
  const opens = (word) =>
    GATE.test(word) ||
    OPENING.test(word) ||
    (railway === "level_crossing" && CROSSING_GATE.test(word));
  return (
    barriers.some(opens) &&
    barriers.every((word) => opens(word) || BESIDE.test(word))
  );
}

function passagesOf(tags) {
  if (!tags.barrier) {
    // The access of a car park or a footpath's crossing is not that of the road it is mapped on.
    const isSpot = Object.keys(tags).every((key) => SPOT_KEY.test(key));
    return isSpot ? [accessOf(tags)] : [];
  }
  const { access, rules } = accessOf(tags);
  // A bollard that is only said to be shut at some hours sinks at the others.
  const stands = !letsThrough(tags) && rules.every(({ open }) => open);
  return [
    { access: access ?? (stands ? "closed" : "open"), rules },
    ...hoursOf(tags),
  ];
}

function engineTagsOf(tags, { ford, closures }) {
  // The engine knows no fords, and no borders either, so one stands for the other.
  if (ford) return { barrier: "border_control" };
  if (closures.length > 0 || hasKeyword(tags.barrier, GATE))
    return { barrier: "gate", access: "yes" };
  return tags.highway === "traffic_signals" ? { highway: tags.highway } : null;
}

/** The engine is never told of one: asked to avoid tolls, it would shun it even on a road that is free for motorcycles. */
export const isTollBooth = (tags) =>
  (hasKeyword(tags.barrier, /^toll_/) || tags.highway === "toll_gantry") &&
  tollOf(tags) !== false;

/**
 * What a node means to a road through it, or null: the `tags` that the engine
 * needs, and any `hazard` to warn of, as `{ford, closures}`.
 */
export default function roadNodeOf(tags) {
  const passages = passagesOf(tags);
  if (tags.impassable === "yes" || passages.some(isNeverOpen))
    return { tags: { barrier: "gate", access: "no" } };
  const hazard = { ford: isFord(tags), closures: closuresOf(passages) };
  const engineTags = engineTagsOf(tags, hazard);
  const isHazard = hazard.ford || hazard.closures.length > 0;
  return engineTags && { tags: engineTags, ...(isHazard && { hazard }) };
}
