import { LIMITS, heldLinesOf, isSamePlace, planOf, whyNotPlan } from "#rules";
import { STYLE_PRICES } from "../../../region/prices.js";
import { nullWhereNoRoute } from "../faults.js";
import findLoops from "../loops/findLoops.js";
import wishOf from "../loops/wish.js";
import { MARKS, WANTED } from "../marks.js";
import { sharedShareOf } from "../measures.js";
import { choiceOf, endsOf, isWorseThan, replyOf, withLeg } from "./choice.js";
import createWayFinder from "./ways.js";

/** Another way may take this many times as long as the present one, and this much more. */
const LONGEST = { times: 2, seconds: 600 };
const MOST_TRIED = 4;

const NOTES = [
  "The map has no other reasonable way for this leg.",
  "The map has only one other reasonable way for this leg.",
];

/** The other of quick and twisty, in the order to try them. A leg that keeps off motorways still does. */
function otherStylesOf(style, planStyle) {
  if (STYLE_PRICES[style].graph === "direct") return ["twisty"];
  return planStyle === "noMotorways" ? [planStyle] : ["fastest", "noMotorways"];
}

/** The reply to `POST /route/choices`. */
export default async function choicesOf(request, tools) {
  const { leg } = request;
  const plan = planOf(request);
  const present = await choiceOf(
    { ...plan, heldLines: request.heldLines },
    leg,
    tools,
  );
  const heldLines = heldLinesOf(plan, present.route);
  const options = { ...present.options, pace: plan.pace };
  const [first, last] = endsOf(plan, leg);
  const ends = [first, last].map((i) => plan.points[i]);
  const longest = LONGEST.times * present.durationSeconds + LONGEST.seconds;
  const chosen = [present];
  const sharedOf = ({ steps }) =>
    Math.max(...chosen.map((choice) => sharedShareOf(choice.steps, steps)));

  /** Adds a choice if, as the router rides it, it is clearly another and no worse a road. */
  async function offer(shaping, style) {
    const other = withLeg(plan, leg, shaping, style);
    // The other legs stay where they are, though with `noRetrace` they depend on this one.
    if (heldLines.length > last - first)
      other.heldLines = heldLines.toSpliced(first, last - first);
    if (whyNotPlan(other)) return false;
    const choice = await choiceOf(other, leg, tools).catch(nullWhereNoRoute);
    const isOffered =
      choice &&
      choice.durationSeconds <= longest &&
      sharedOf(choice) <= MARKS.shared &&
      !isWorseThan(choice, present, tools.kickoff);
    if (isOffered) chosen.push(choice);
    return isOffered;
  }

  async function offerLoops() {
    const { min, max } = LIMITS.loopMinutes;
    const minutes = Math.min(max, Math.max(min, present.durationSeconds / 60));
    const wish = wishOf({ start: ends[0], options, minutes });
    for (const found of (await findLoops(wish, tools)).rides)
      if (chosen.length < WANTED) await offer(found.plan.points.slice(1, -1));
  }

  async function offerWays() {
    if (last > first + 1 || request.heldLines) await offer([]);
    for (const style of otherStylesOf(options.style, plan.style))
      if (await offer([], style)) break;
    if (chosen.length === WANTED) return;
    const seconds = Math.min(...chosen.map((choice) => choice.durationSeconds));
    const nextWay = await createWayFinder(
      { ends, options, seconds, longest },
      tools,
    );
    const otherLegs = options.noRetrace
      ? [present.route.segments.toSpliced(first, last - first)]
      : [];
    for (let tries = 0; tries < MOST_TRIED && chosen.length < WANTED; tries++) {
      const known = [...chosen.map(({ segments }) => segments), ...otherLegs];
      const shaping = await nextWay(known).catch(nullWhereNoRoute);
      if (shaping) await offer(shaping);
    }
  }

  if (!isSamePlace(...ends)) await offerWays();
  else if (last > first + 1) await offerLoops();
  return {
    choices: chosen.map((choice) => replyOf(choice, chosen)),
    note: NOTES[chosen.length - 1],
  };
}
