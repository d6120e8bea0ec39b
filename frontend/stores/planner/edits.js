import { currentDraft, editDraft } from "./drafts";
import {
  withAvoidedRoad,
  withLegStyle,
  withOneStyle,
  withPoints,
  withServedPlan,
} from "./planChanges";
import {
  NO_POINTS,
  backToStart,
  legStylesOf,
  pointsFrom,
  removePoint,
  renamePoint,
  restoreName,
  setPause,
  shapingOf,
  straightenLeg,
} from "./points";
import { currentRouting } from "./routing";
import { offerUndo } from "./undoOffer";

// Step 1's edits of the open draft. Each is one step of its history.

const currentPlan = () => currentDraft().plan;

/** Applies one of the edits in points/, and says when that costs a leg its shaping. */
export function changePoints(edit, ...details) {
  const plan = currentPlan();
  const points = edit(plan.points, ...details);
  const ids = new Set(points.map((point) => point?.id));
  const losesShaping = shapingOf(plan.points).some(({ id }) => !ids.has(id));
  if (editDraft({ plan: withPoints(plan, points) }) && losesShaping) {
    offerUndo("The legs that changed lost their shaping points");
  }
}

/** By id, so that asking twice removes nothing else. */
export function removeById(id) {
  const { points } = currentPlan();
  const index = points.findIndex((point) => point?.id === id);
  if (index < 0) return;
  if (points[index].shaping) {
    editDraft({ plan: { points: removePoint(points, index) } });
  } else changePoints(removePoint, index);
}

const editInRun = (edit, name) => (index, value) => {
  const { points } = currentPlan();
  editDraft(
    { plan: { points: edit(points, index, value) } },
    { run: `${name} ${points[index].id}` },
  );
};

/** Each letter typed or step tapped is saved, and one undo takes back them all. */
export const renameAt = editInRun(renamePoint, "name");
export const restoreNameAt = editInRun(restoreName, "name");
export const pauseAt = editInRun(setPause, "pause");

/** Shaping points on the road stay, passed by, so that allowing it again brings the line back. */
export const avoidRoadAt = (spot) =>
  editDraft({ plan: withAvoidedRoad(currentPlan(), spot) });

/** The fastest way needs no shaping, save on a leg that it alone makes a loop. */
function restyle(changes, legs, style) {
  const points =
    style === "fastest"
      ? legs.reduce(straightenLeg, changes.points)
      : changes.points;
  editDraft({ plan: { ...changes, points } });
  const count = changes.points.length - points.length;
  if (count > 0)
    offerUndo(
      `Fastest cleared ${count === 1 ? "1 shaping point" : `${count} shaping points`}`,
    );
}

export const setLegStyle = (leg, style) =>
  restyle(withLegStyle(currentPlan(), leg, style), [leg], style);

export function setStyle(style) {
  const plan = currentPlan();
  restyle(
    withOneStyle(plan, style),
    [...legStylesOf(plan.points).keys()],
    style,
  );
}

/** Leaves a posted line for the way round the stretches that can no longer be ridden. */
export const takeDetours = () =>
  editDraft({ plan: { heldLines: currentRouting().route.linesRound } });

/** What a plan loses when another route takes its place. */
const OF_THE_OLD_ROUTE = { title: undefined, rerouted: undefined };

/** Replaces the points with those of a pasted directions link. */
export const takePoints = (points) =>
  editDraft({
    plan: {
      noRetrace: false,
      ...withPoints({ points: NO_POINTS }, pointsFrom(points)),
      heldLines: [],
      ...OF_THE_OLD_ROUTE,
    },
  });

/** Takes a suggested ride. The places that it keeps stay as they are, and trying several in a row undoes as one. */
export function takeLoop({ plan: served }) {
  const plan = currentPlan();
  const changes = withServedPlan(
    { ...plan, points: backToStart(plan.points) },
    served,
  );
  editDraft({ plan: { ...changes, ...OF_THE_OLD_ROUTE } }, { run: "loop" });
}

/** Takes another way for a leg, in the same manner. */
export const takeWay = ({ plan }, leg) =>
  editDraft(
    { plan: withServedPlan(currentPlan(), plan) },
    { run: `way ${leg}` },
  );
