import {
  heldLinesOf,
  legOptionsOf,
  planOf,
  whyNotPlan,
  withLegOptions,
} from "#rules";
import { passOf } from "../../utils/positions.js";
import { refuse } from "../../utils/refusals.js";

/** How far from the `alongMeters` asked for the line may pass the stop. */
const PASS_METERS = 1500;

/** The stop in place, with the options of the leg that it splits. */
function inserted(plan, stop, index) {
  const legEnd = plan.points.find((point, i) => i >= index && !point.shaping);
  const points = plan.points.toSpliced(
    index,
    0,
    withLegOptions(stop, legOptionsOf(legEnd)),
  );
  const message = whyNotPlan({ points });
  if (message) refuse({ status: 400, code: "badInput", message });
  return planOf({ ...plan, points });
}

/**
 * `{plan, index}`: the plan with a stop where its line passes, and the stop's
 * place in it. The plan holds the old line, so the stop costs only its detour.
 */
export default async function withStop({ plan, stop, alongMeters }, router) {
  const old = await router.trace(plan).catch((error) => {
    if (error.code !== "loopNeedsStop") throw error;
  });
  if (!old) return { plan: inserted(plan, stop, 1), index: 1 };

  const reach =
    alongMeters === undefined
      ? []
      : [alongMeters - PASS_METERS, alongMeters + PASS_METERS];
  const pass = passOf(stop, old, ...reach);
  const next = old.marks.findIndex(({ meters }) => meters > pass.meters);
  const index = next < 0 ? old.marks.length - 1 : next;
  const held = {
    ...inserted(plan, stop, index),
    heldLines: heldLinesOf(plan, old),
  };
  const heldLines = heldLinesOf(held, await router.trace(held));
  return { plan: { ...held, heldLines }, index };
}
