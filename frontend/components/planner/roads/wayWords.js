import { formatMinutes } from "#rules";
import { roadText } from "../routeWords";

/** Below this much bend, a ratio to it would say more than a rider could feel. */
const FEW_BENDS_METERS = 400;

const BEND_RATIOS = [
  [0.4, "far fewer bends"],
  [0.6, "half the bends"],
  [0.85, "fewer bends"],
  [1.18, null],
  [1.75, "more bends"],
  [2.5, "twice the bends"],
  [3.5, "three times the bends"],
  [Infinity, "far more bends"],
];

const minutesOf = ({ leg }) => Math.round(leg.durationSeconds / 60);
const bendMetersOf = ({ leg }) => leg.bendShare * leg.distanceMeters;

/** "+12 min", against the `first` way. */
export function extraTimeText(way, first) {
  const extra = minutesOf(way) - minutesOf(first);
  if (extra === 0) return "Same time";
  return `${extra > 0 ? "+" : "−"}${formatMinutes(Math.abs(extra))}`;
}

/** "4 more turns", against the `first` way, or null when they have as many. */
export function extraTurnsText(way, first) {
  const extra = way.character?.turns - first.character?.turns;
  if (!extra) return null;
  const count = Math.abs(extra);
  return `${count} ${extra > 0 ? "more" : "fewer"} ${count === 1 ? "turn" : "turns"}`;
}

function bendsText(way, first) {
  const [mine, theirs] = [bendMetersOf(way), bendMetersOf(first)];
  if (Math.abs(mine - theirs) < FEW_BENDS_METERS) return null;
  if (theirs < FEW_BENDS_METERS) return "more bends";
  return BEND_RATIOS.find(([below]) => mine / theirs < below)[1];
}

/** "+12 min, twice the bends, by the A18", against the `first` way. */
export function wayText(way, first) {
  if (way === first) {
    const roads = way.roads.map(roadText);
    const last = roads.pop();
    if (!last) return "As planned";
    return roads.length > 0
      ? `By ${roads.join(", ")} and ${last}`
      : `By ${last}`;
  }
  return [
    extraTimeText(way, first),
    bendsText(way, first),
    way.by && `by ${roadText(way.by)}`,
  ]
    .filter(Boolean)
    .join(", ");
}
