import { encodePolyline, segmentOptionsOf, planOf } from "#rules";
import { faultsAmong } from "../faults.js";
import { bendShareOf, figuresOf, stepsOf, turnsRoundIn } from "../measures.js";

/** A fault that is longer by less than this is the same one. */
const SAME_FAULT_METERS = 100;

/** Where a leg's two places are among a plan's points. */
export const endsOf = ({ points }, leg) =>
  points.flatMap((point, i) => (point.shaping ? [] : [i])).slice(leg, leg + 2);

/** A plan with other shaping points in one leg, and perhaps another style for it. */
export function withLeg(plan, leg, shaping, style) {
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

/** A whole plan as the router rides it, with the line, figures and warnings of one leg. */
export async function choiceOf(plan, leg, { router, previewOf }) {
  const route = await router.trace(plan);
  const [first, last] = endsOf(plan, leg);
  const [fromIndex, toIndex] = [first, last].map(
    (i) => route.marks[i].lineIndex,
  );
  const line = route.line.slice(fromIndex, toIndex + 1);
  const options = segmentOptionsOf(plan)[first];
  const preview = await previewOf(route, plan);
  const warnings = preview.warnings.filter(
    (each) => each.toIndex > fromIndex && each.fromIndex < toIndex,
  );
  return {
    ...{ plan, route, preview, options, warnings, line, fromIndex, toIndex },
    ...route.legs[leg],
    steps: stepsOf(line),
    segments: route.segments.slice(first, last),
  };
}

/** Whether a choice has more of any kind of fault than the present one, or a spur. */
export function isWorseThan(choice, present, kickoff) {
  const faultsOf = ({ warnings }) =>
    faultsAmong(warnings, present.options, kickoff);
  const metersOf = (one, kind) =>
    faultsOf(one)
      .filter((fault) => fault.kind === kind)
      .reduce(
        (sum, fault) => sum + SAME_FAULT_METERS + fault.distanceMeters,
        0,
      );
  return (
    turnsRoundIn(choice.line).length > 0 ||
    faultsOf(choice).some(
      ({ kind }) =>
        metersOf(choice, kind) >= metersOf(present, kind) + SAME_FAULT_METERS,
    )
  );
}

function metersByRoadOf({ segments }) {
  const roads = new Map();
  for (const { ways, along } of segments) {
    for (const { way, from, to } of ways) {
      const before = roads.get(way.label) ?? 0;
      if (way.label) roads.set(way.label, before + along[to] - along[from]);
    }
  }
  return roads;
}

/** The road that a choice rides most of, and the others least. */
function roadApartOf(choice, others) {
  const theirs = others.map(metersByRoadOf);
  let [best, most] = [null, 0];
  for (const [label, meters] of metersByRoadOf(choice)) {
    const more =
      meters - Math.max(0, ...theirs.map((roads) => roads.get(label) ?? 0));
    if (more > most) [best, most] = [label, more];
  }
  return best;
}

export function replyOf(choice, choices) {
  const { plan, route, line, fromIndex, toIndex, roads } = choice;
  const bendShare = Math.round(1000 * bendShareOf(line)) / 1000;
  const polyline = encodePolyline(line);
  return {
    plan,
    ...figuresOf(route),
    character: choice.preview.character,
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
