import { linePlanOf } from "#rules";
import { fetchRoute, fetchWaysideStop } from "@/api/routes";
import { showToast } from "@/stores/toast";
import { currentDraft, editPlan, editPoints } from "./drafts";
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
  restoreName,
  shapingOf,
} from "./points";
import { editAndRefine } from "./routing";

// Step 1's edits of the open draft. Each is one step of its history.

const currentPlan = () => currentDraft().plan;

/** Applies one of the edits in planChanges.js, with its other arguments. */
export const changePlan = (change, ...details) =>
  editPlan(change(currentPlan(), ...details));

/** Applies one of the edits in points/, and says when that costs a leg its shaping. */
export function changePoints(edit, ...details) {
  const plan = currentPlan();
  const points = edit(plan.points, ...details);
  const ids = new Set(points.map((point) => point?.id));
  const losesShaping = shapingOf(plan.points).some(({ id }) => !ids.has(id));
  if (editPlan(withPoints(plan, points)) && losesShaping) {
    showToast({ text: "The legs that changed lost their shaping points" });
  }
}

/** By id, so that asking twice removes nothing else. */
export function removeById(id) {
  const { points } = currentPlan();
  const index = points.findIndex((point) => point?.id === id);
  if (index < 0) return;
  (points[index].shaping ? editPoints : changePoints)(removePoint, index);
}

/** Undoes a renaming within its own step of the history. `before` is the point as it was. */
export const restoreNameAt = (index, before) =>
  editPlan(
    { points: restoreName(currentPlan().points, index, before) },
    `name ${before.id}`,
  );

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
    editPlan(changes);
    return;
  }
  editAndRefine(changes, async (signal) => {
    const { avoided } = await fetchRoute(linePlanOf(currentPlan()), signal);
    return withoutShapingOn(currentPlan(), avoided.at(-1).polylines);
  });
}

/** Replaces the points with those of a pasted directions link. */
export const takePoints = (points) =>
  editPlan({
    noRetrace: false,
    ...withPoints({ points: NO_POINTS }, pointsFrom(points)),
    title: undefined,
  });

/** Takes a suggested loop. Trying several in a row undoes as one. */
export function takeLoop({ plan }) {
  const points = backToStart([currentPlan().points[0], null]);
  editPlan({ ...withServedPlan({ points }, plan), title: undefined }, "loop");
}

/** Takes another way for a leg, in the same manner. */
export const takeWay = ({ plan }, leg) =>
  editPlan(withServedPlan(currentPlan(), plan), `way ${leg}`);
