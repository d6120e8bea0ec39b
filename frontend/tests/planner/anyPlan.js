import fc from "fast-check";
import { pointsFrom } from "@/stores/planner/points";

// A grid a kilometre wide, so that two places are the same or clearly apart.
export const position = fc
  .tuple(fc.nat(30), fc.nat(30))
  .map(([y, x]) => ({ lat: 54 + y / 100, lng: -4.7 + x / 60 }));

const middle = fc
  .tuple(position, fc.boolean())
  .map(([at, shaping]) => ({ ...at, shaping }));

/** The points of a plan that has both its ends. */
export const plan = fc
  .tuple(position, fc.array(middle, { maxLength: 10 }), position)
  .map(([start, between, end]) => pointsFrom([start, ...between, end]));
