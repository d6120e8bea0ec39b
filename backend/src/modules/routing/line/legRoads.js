const MOST_ROADS = 4;
const LEAST_SHARE = 0.06;
/** A road takes its place once this much of it is ridden, and not where it is only touched. */
const BEGUN_SHARE = 0.25;

/** The few roads that carry a leg, in riding order, from its stretches: `{label, meters}`. */
export default function legRoadsOf(stretches) {
  const lengths = new Map();
  let total = 0;
  for (const { label, meters } of stretches) {
    total += meters;
    if (label && meters > 0)
      lengths.set(label, (lengths.get(label) ?? 0) + meters);
  }
  const unridden = new Map(
    [...lengths]
      .sort((a, b) => b[1] - a[1])
      .filter(([, meters], i) => i === 0 || meters >= LEAST_SHARE * total)
      .slice(0, MOST_ROADS)
      .map(([label, meters]) => [label, BEGUN_SHARE * meters]),
  );
  const roads = [];
  for (const { label, meters } of stretches) {
    if (!unridden.has(label)) continue;
    unridden.set(label, unridden.get(label) - meters);
    if (unridden.get(label) > 0) continue;
    unridden.delete(label);
    roads.push(label);
  }
  return roads;
}
