import { accessOf, closuresOf, hoursOf, isNeverOpen } from "./accessTags.js";
import { isFord } from "./roadTags.js";

const WALLS =
  /^(bollard|block|jersey_barrier|cycle_barrier|motorcycle_barrier|stile|kissing_gate|turnstile|full-height_turnstile|debris|log|wall|fence|chain|rope|planter|bus_trap|tank_trap|spikes)$/;

function passagesOf(tags) {
  const { access, rules } = accessOf(tags);
  // A bollard that is only said to be shut at some hours sinks at the others.
  const stands = WALLS.test(tags.barrier) && rules.every(({ open }) => open);
  return [
    { access: access ?? (stands ? "closed" : "open"), rules },
    ...hoursOf(tags),
  ];
}

function engineTagsOf(tags, { ford, closures }) {
  // The engine knows no fords, and no borders either, so one stands for the other.
  if (ford) return { barrier: "border_control" };
  if (tags.barrier === "toll_booth" || tags.highway === "toll_gantry")
    return { barrier: "toll_booth" };
  if (closures.length > 0 || /gate$/.test(tags.barrier))
    return { barrier: "gate", access: "yes" };
  return tags.highway === "traffic_signals" ? { highway: tags.highway } : null;
}

/**
 * What a node means to a road through it, or null: the `tags` that the engine
 * needs, and any `hazard` to warn of, as `{ford, closures}`.
 */
export default function roadNodeOf(tags) {
  if (!tags.barrier && !tags.highway && !tags.ford) return null;
  const passages = tags.barrier ? passagesOf(tags) : [];
  if (passages.some(isNeverOpen))
    return { tags: { barrier: "gate", access: "no" } };
  const hazard = { ford: isFord(tags), closures: closuresOf(passages) };
  const engineTags = engineTagsOf(tags, hazard);
  const isHazard = hazard.ford || hazard.closures.length > 0;
  return engineTags && { tags: engineTags, ...(isHazard && { hazard }) };
}
