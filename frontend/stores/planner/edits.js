import { linePlanOf } from "#rules";
import { fetchRoute, fetchWaysideStop } from "@/api/routes";
import { showToast } from "@/stores/toast";
import { currentDraft, editDraft } from "./drafts";
import {
  withAvoidedRoad,
  withPoints,
  withServedPlan,
  withoutShapingOn,
} from "./planChanges";
import {
  NO_POINTS,
  backToStart,
  pointsFrom,
  removePoint,
  renamePoint,
  restoreName,
  setPause,
  shapingOf,
} from "./points";
import { editAndRefine } from "./routing";

// Step 1's edits of the open draft. Each is one step of its history.

const currentPlan = () => currentDraft().plan;

/** Applies one of the edits in points/, and says when that costs a leg its shaping. */
export function changePoints(edit, ...details) {
  const plan = currentPlan();
  const points = edit(plan.points, ...details);
  const ids = new Set(points.map((point) => point?.id));
  const losesShaping = shapingOf(plan.points).some(({ id }) => !ids.has(id));
  if (editDraft({ plan: withPoints(plan, points) }) && losesShaping) {
    showToast({ text: "The legs that changed lost their shaping points" });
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

/**
 * Puts a place in the plan by an `edit` such as `addStop`. For a stop beside the
 * line, the server then holds the rest of the line as it was.
 */
export function putPlace(edit, place, road) {
  const plan = currentPlan();
  const points = edit(plan.points, place, road);
  const isNew = ({ id }) => !plan.points.some((point) => point?.id === id);
  if (!points.some((point) => point?.wayside && isNew(point))) {
    changePoints(() => points);
    return;
  }
  const { lat, lng, alongMeters } = place;
  const body = { plan: linePlanOf(plan), stop: { lat, lng }, alongMeters };
  editAndRefine({ points }, async (signal) => {
    const served = await fetchWaysideStop(body, signal);
    return withServedPlan(currentPlan(), served.plan);
  });
}

/** Keeps the route off the road at a spot, although shaping points held it there. */
export function avoidRoadAt(spot) {
  const changes = withAvoidedRoad(currentPlan(), spot);
  if (shapingOf(currentPlan().points).length === 0) {
    editDraft({ plan: changes });
    return;
  }
  editAndRefine(changes, async (signal) => {
    const { avoided } = await fetchRoute(linePlanOf(currentPlan()), signal);
    return withoutShapingOn(currentPlan(), avoided.at(-1).polylines);
  });
}

/** Replaces the points with those of a pasted directions link. */
export const takePoints = (points) =>
  editDraft({
    plan: {
      noRetrace: false,
      ...withPoints({ points: NO_POINTS }, pointsFrom(points)),
      title: undefined,
    },
  });

/** Takes a suggested loop. Trying several in a row undoes as one. */
export function takeLoop({ plan }) {
  const points = backToStart([currentPlan().points[0], null]);
  editDraft(
    { plan: { ...withServedPlan({ points }, plan), title: undefined } },
    { run: "loop" },
  );
}

/** Takes another way for a leg, in the same manner. */
export const takeWay = ({ plan }, leg) =>
  editDraft(
    { plan: withServedPlan(currentPlan(), plan) },
    { run: `way ${leg}` },
  );
