import {
  LIMITS,
  encodePolyline,
  hopOptionsOf,
  isSamePlace,
  planOf,
  whyNotPlan,
} from "#rules";
import { faultsAmong } from "../faults.js";
import { MARKS, WANTED } from "../marks.js";
import {
  bendShareOf,
  figuresOf,
  sharedShareOf,
  stepsOf,
  turnsRoundIn,
} from "../measures.js";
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

/** Where a leg's two places are among a plan's points. */
const endsOf = ({ points }, leg) =>
  points.flatMap((point, i) => (point.shaping ? [] : [i])).slice(leg, leg + 2);

function withLeg(plan, leg, shaping, style) {
  const [first, last] = endsOf(plan, leg);
  const end = { ...plan.points[last] };
  if (style) end.style = style === plan.style ? undefined : style;
  const points = plan.points.toSpliced(
    first + 1,
    last - first,
    ...shaping,
    end,
  );
  return planOf({ ...plan, points });
}

async function choiceOf(plan, leg, { planner, preview, kickoff }) {
  const route = await planner.trace(plan);
  const [first, last] = endsOf(plan, leg);
  const [fromIndex, toIndex] = [first, last].map(
    (i) => route.marks[i].lineIndex,
  );
  const line = route.line.slice(fromIndex, toIndex + 1);
  const options = hopOptionsOf(plan)[first];
  const faults = faultsAmong(
    (await preview(plan)).warnings,
    options,
    kickoff,
  ).filter((fault) => fault.toIndex > fromIndex && fault.fromIndex < toIndex);
  return {
    ...{ plan, route, options, faults, line, fromIndex, toIndex },
    ...route.legs[leg],
    steps: stepsOf(line),
    segments: route.segments.slice(first, last),
  };
}

/** The road that a choice rides most of, and the others least. */
function roadApartOf({ segments }, others) {
  const metersByRoad = (some) => {
    const roads = new Map();
    for (const { ways, along } of some)
      for (const {
        way: { label },
        from,
        to,
      } of ways)
        if (label)
          roads.set(label, (roads.get(label) ?? 0) + along[to] - along[from]);
    return roads;
  };
  const theirs = others.map((other) => metersByRoad(other.segments));
  let [best, most] = [null, 0];
  for (const [label, meters] of metersByRoad(segments)) {
    const more =
      meters - Math.max(0, ...theirs.map((roads) => roads.get(label) ?? 0));
    if (more > most) [best, most] = [label, more];
  }
  return best;
}

function replyOf(choice, _, choices) {
  const { plan, route, line, fromIndex, toIndex, roads } = choice;
  const bendShare = Math.round(1000 * bendShareOf(line)) / 1000;
  const polyline = encodePolyline(line);
  return {
    plan,
    ...figuresOf(route),
    roads,
    leg: {
      ...figuresOf({ ...choice, polyline, bendShare }),
      fromIndex,
      toIndex,
    },
    by: roadApartOf(
      choice,
      choices.filter((other) => other !== choice),
    ),
  };
}

/** The reply to `POST /route/choices`. */
export default async function choicesOf(request, tools) {
  const { planner, planAlong, loopsFrom } = tools;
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
    const choice = await choiceOf(other, leg, tools);
    const isNew = ({ kind }) =>
      !present.faults.some((fault) => fault.kind === kind);
    if (
      !(sharedOf(choice) <= MARKS.shared) ||
      choice.faults.some(isNew) ||
      turnsRoundIn(choice.line) > 0
    )
      return false;
    return chosen.push(choice) > 0;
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
    });
    return offer(fitted.plan.points.slice(1, -1));
  }

  async function offerWays() {
    const spots = await Promise.all(ends.map(planner.snap));
    const finder = createWayFinder(...spots, options, planner);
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
      let isAdded = false;
      for (
        let tries = 0;
        !isAdded && tries < MOST_TRIED && ways.length > 0;
        tries++
      )
        isAdded = await offerWay(ways.shift());
      if (!isAdded) return;
    }
  }

  if (!isSamePlace(...ends)) await offerWays();
  else if (last > first + 1) await offerLoops();
  return { choices: chosen.map(replyOf), note: NOTES[chosen.length - 1] };
}
