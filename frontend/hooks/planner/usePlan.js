import { useEffect, useMemo } from "react";
import {
  previewOf,
  restoreDrafts,
  selectDraft,
  showDraft,
  useDraftStore,
} from "@/stores/planner/drafts";
import { commonStyleOf } from "@/stores/planner/planChanges";
import { drawingOfPlan, faultOf, placeRowsOf } from "@/stores/planner/planView";
import {
  comesBack,
  hasEnds,
  isLoop,
  legStylesOf,
} from "@/stores/planner/points";
import { routingOf, useRouteStore, watchRoute } from "@/stores/planner/routing";
import { minutesLate, roomyMinutesOf } from "@/stores/planner/wish";
import { selectRider, useSessionStore } from "@/stores/session";

function useDrawing({ points, rerouted }, route, faultyIndex, isReady) {
  const lost = route?.detours?.length > 0 ? route.detours : rerouted;
  return useMemo(
    () => drawingOfPlan(points, route, { faultyIndex, lost, isReady }),
    [points, route, faultyIndex, lost, isReady],
  );
}

/**
 * The open draft, its route as `routingOf` describes it, and both ready to draw.
 * `timedRide` is the two in a ride's shape, once they make a timetable.
 */
export default function usePlan() {
  const draft = useDraftStore(selectDraft);
  const isRestored = useDraftStore((state) => state.isRestored);
  const rider = useSessionStore(selectRider);
  const routing = routingOf(draft, useRouteStore(), Boolean(rider));

  useEffect(() => {
    restoreDrafts();
    return watchRoute();
  }, []);
  useEffect(() => (isRestored ? showDraft() : undefined), [isRestored]);

  const { points } = draft.plan;
  const { route, status } = routing;
  const fault = faultOf(points, routing);
  const isReady = status === "ready";
  const drawing = useDrawing(draft.plan, route, fault?.index, isReady);
  const ride = route && previewOf(draft, route);
  const timedRide =
    ride?.kickoffAt && ride.legs.length === ride.stops.length + 1 ? ride : null;

  return {
    ...routing,
    timedRide,
    minutesLate: route
      ? minutesLate(draft, Math.round(route.durationSeconds / 60))
      : 0,
    roomyMinutes: route && roomyMinutesOf(route),
    draft,
    points,
    isRestored,
    isReady,
    isLoop: isLoop(points),
    comesBack: comesBack(points),
    endsAreFixed: isLoop(points) || !hasEnds(points),
    style: commonStyleOf(draft.plan),
    legStyles: legStylesOf(points, draft.plan.style),
    avoided: draft.plan.avoidRoads.map(
      (_, index) => (isReady && route.avoided?.[index]) || {},
    ),
    fault,
    drawing,
    rows: placeRowsOf(points, drawing, isReady ? route : null, fault),
    road: isReady
      ? {
          line: drawing.line,
          lineIndexes: route.points.map(({ lineIndex }) => lineIndex),
        }
      : null,
  };
}
