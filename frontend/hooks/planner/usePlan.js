import { useEffect, useMemo } from "react";
import {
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
import { selectRider, useSessionStore } from "@/stores/session";

const useDrawing = (points, route, faultyIndex) =>
  useMemo(
    () => drawingOfPlan(points, route, faultyIndex),
    [points, route, faultyIndex],
  );

/** The open draft, its route as `routingOf` describes it, and both ready to draw. */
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
  const drawing = useDrawing(points, route, fault?.index);
  const isReady = status === "ready";

  return {
    ...routing,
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
