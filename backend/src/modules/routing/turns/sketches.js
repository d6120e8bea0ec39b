import { ROAD_RANKS, isMinor } from "../../../region/roadTable.js";
import {
  angleBetween,
  isFerry,
  otherArmsOf,
  otherRoadsOf,
} from "../../../region/turns.js";

const AHEAD_DEGREES = 35;
const SIDE_DEGREES = [40, 140];
/** The two sides of a road that is met lie at least this far apart. */
const ACROSS_DEGREES = 130;
const FORK_DEGREES = 60;

function kindOf(arm, junction) {
  if (isMinor(arm.way) || isFerry(arm)) return "minor";
  if (!arm.isOpen || junction.barred.includes(arm)) return "barred";
  return arm.way.rank <= ROAD_RANKS.indexOf("secondary") ? "major" : "road";
}

/** One of a junction's arms, as a sketch has it. */
export const sketchedArm = (arm, junction, angle) => ({
  angle: Math.round(angle),
  kind: kindOf(arm, junction),
});

/** @returns {import("#rules").Sketch} Of some passages that follow each other. */
export function sketchOf(passages) {
  const angleOf = (arm) => angleBetween(passages[0].from, arm);
  return {
    nodes: passages.map(({ junction, from, to }) => ({
      angle: angleOf(to),
      arms: otherArmsOf(junction, from, to).map((arm) =>
        sketchedArm(arm, junction, angleOf(arm)),
      ),
    })),
  };
}

/** The key of `JUNCTION_LABELS` that a rider would know those passages by, if any fits. */
export function junctionKindOf(passages) {
  const others = passages.flatMap(({ junction, from, to }) =>
    otherRoadsOf(junction, from, to),
  );
  const angles = [passages.at(-1).to, ...others].map((arm) =>
    angleBetween(passages[0].from, arm),
  );
  const countBetween = (least, most, side = 1) =>
    angles.filter((angle) => side * angle >= least && side * angle <= most)
      .length;
  const [left, right] = [-1, 1].map((side) =>
    countBetween(...SIDE_DEGREES, side),
  );
  const ahead = countBetween(-AHEAD_DEGREES, AHEAD_DEGREES);
  const isAcross = Math.max(...angles) - Math.min(...angles) >= ACROSS_DEGREES;
  if (isAcross && left && right && left + right + ahead === angles.length)
    return ahead ? "crossroads" : "tee";
  const isFork =
    others.length === 1 &&
    others[0].isOpen &&
    countBetween(-FORK_DEGREES, FORK_DEGREES) === 2;
  return isFork ? "fork" : undefined;
}
