import { LIMITS, isSamePlace, planOf, whyNotPlan } from "#rules";
import { nullWhereNoRoute } from "../faults.js";
import { MARKS, WANTED } from "../marks.js";
import { sharedShareOf } from "../measures.js";
import { choiceOf, endsOf, isWorseThan, replyOf, withLeg } from "./choice.js";
import createWayFinder from "./ways.js";

/** Another way may take this many times as long as the present one, and this much more. */
const LONGEST = { times: 2, seconds: 600 };
const MOST_TRIED = 4;
/** Keeping off a road also dodges about near its ends, which is not worth a shaping point. */
const TOLERANCE = { meters: 6000, share: 0.15 };

const NOTES = [
  "The map has no other reasonable way for this leg.",
  "The map has only one other reasonable way for this leg.",
];

/** The reply to `POST /route/choices`. */
export default async function choicesOf(request, tools) {
  const { router, planAlong, loopsFrom } = tools;
  const { leg } = request;
  const plan = planOf(request);
  const present = await choiceOf(plan, leg, tools);
  const { options } = present;
  const [first, last] = endsOf(plan, leg);
  const ends = [first, last].map((i) => plan.points[i]);
  const chosen = [present];
  const sharedOf = ({ steps }) =>
    Math.max(...chosen.map((choice) => sharedShareOf(choice.steps, steps)));

  /** Adds a choice if, as the router rides it, it is clearly another and no worse a road. */
  async function offer(shaping, style) {
    const other = withLeg(plan, leg, shaping, style);
    if (!shaping.every((point) => point.shaping) || whyNotPlan(other))
      return false;
    const choice = await choiceOf(other, leg, tools).catch(nullWhereNoRoute);
    const isOffered =
      choice &&
      sharedOf(choice) <= MARKS.shared &&
      !isWorseThan(choice, present);
    if (isOffered) chosen.push(choice);
    return isOffered;
  }

  async function offerLoops() {
    const { min, max } = LIMITS.loopMinutes;
    const minutes = Math.min(max, Math.max(min, present.durationSeconds / 60));
    for (const found of await loopsFrom({ start: ends[0], options, minutes }))
      if (chosen.length < WANTED) await offer(found.plan.points.slice(1, -1));
  }

  async function offerWay({ segment: { line, along }, style }) {
    if (style) return offer([], style === options.style ? undefined : style);
    const fitted = await planAlong({
      line,
      places: ends.map((end, i) => ({
        ...end,
        lineIndex: i * (line.length - 1),
      })),
      options: { ...options, noRetrace: false },
      toleranceMeters: Math.min(
        TOLERANCE.meters,
        TOLERANCE.share * along.at(-1),
      ),
    }).catch(nullWhereNoRoute);
    return fitted && offer(fitted.plan.points.slice(1, -1));
  }

  async function offerWays() {
    const spots = await Promise.all(ends.map(router.snap));
    const finder = createWayFinder(...spots, options, router);
    const otherLegs = options.noRetrace
      ? present.route.segments.toSpliced(first, last - first)
      : [];
    const longest = LONGEST.times * present.durationSeconds + LONGEST.seconds;
    const lossOf = (way) =>
      way.seconds / present.durationSeconds +
      1.5 * sharedOf(way) ** 2 -
      2 * way.bendShare -
      (way.style ? 0.2 : 0);
    let ways = await finder.plain(plan.style);
    while (chosen.length < WANTED) {
      const known = [
        ...chosen.flatMap((choice) => choice.segments),
        ...otherLegs,
      ];
      ways = [...ways, ...(await finder.keepingOff(known))]
        .filter(
          (way) => way.seconds <= longest && sharedOf(way) <= MARKS.shared,
        )
        .sort((a, b) => lossOf(a) - lossOf(b));
      const count = chosen.length;
      for (const way of ways.slice(0, MOST_TRIED)) {
        ways.shift();
        if (await offerWay(way)) break;
      }
      if (chosen.length === count) return;
    }
  }

  if (!isSamePlace(...ends)) await offerWays();
  else if (last > first + 1) await offerLoops();
  return {
    choices: chosen.map((choice) => replyOf(choice, chosen)),
    note: NOTES[chosen.length - 1],
  };
}
