const MOST_ROADS = 4;
const LEAST_SHARE = 0.06;

/** The few roads that carry a leg, in riding order, from its runs: `{label, meters}`. */
export default function legRoadsOf(runs) {
  const roads = new Map();
  let total = 0;
  for (const { label, meters } of runs) {
    total += meters;
    if (!label) continue;
    if (!roads.has(label)) roads.set(label, { label, meters: 0, moment: 0 });
    const road = roads.get(label);
    road.meters += meters;
    road.moment += meters * (total - meters / 2);
  }
  // A road that is touched early and ridden later goes where most of it is.
  const middleOf = ({ moment, meters }) => moment / meters;
  return [...roads.values()]
    .sort((a, b) => b.meters - a.meters)
    .filter(
      ({ meters }, i) =>
        meters >= LEAST_SHARE * total || (i === 0 && meters > 0),
    )
    .slice(0, MOST_ROADS)
    .sort((a, b) => middleOf(a) - middleOf(b))
    .map(({ label }) => label);
}
