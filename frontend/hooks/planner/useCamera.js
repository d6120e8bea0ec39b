import { useState } from "react";
import { boundsAround, boundsOf } from "#rules";

const PLAN = "plan";
/** How much shows around a lone point: enough to choose the next one. */
const AROUND_METERS = 9000;
const CLOSE_METERS = 600;

function planFrame({ bounds, markers, line }, region) {
  if (markers.length === 1 && line.length === 0) {
    return boundsAround(markers[0], AROUND_METERS);
  }
  return bounds ?? region?.bounds ?? null;
}

/**
 * What the map keeps in view. It follows the plan, or the choices on offer,
 * until the rider touches the map, so that a drag or a dropped pin never moves it.
 */
export default function useCamera(region) {
  const [target, setTarget] = useState(PLAN);
  return {
    frameOf: (drawing, choicesBounds) =>
      target === PLAN ? (choicesBounds ?? planFrame(drawing, region)) : target,
    release: () => setTarget(null),
    showPlan: () => setTarget(PLAN),
    showAround: (position) => setTarget(boundsAround(position, AROUND_METERS)),
    showClose: (positions) => {
      const [west, south, east, north] = boundsAround(
        positions[0],
        CLOSE_METERS,
      );
      const corners = [
        { lat: south, lng: west },
        { lat: north, lng: east },
      ];
      setTarget(boundsOf([...positions, ...corners]));
    },
  };
}
