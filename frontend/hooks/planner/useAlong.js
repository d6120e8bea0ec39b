import { useState } from "react";
import { isStopAt } from "@/stores/planner/points";
import { findPlacesAlong, placesRequestOf } from "@/stores/planner/suggestions";
import useAnswer from "./useAnswer";

/**
 * The `places` of one `kind` along a plan's line, while `isOpen`, and the `day`
 * (`{kickoffAt, zone}`) that their times are for. The last ones stay while the
 * next load, so that the list keeps its place.
 */
export default function useAlong({ draft, route, isReady, points }, isOpen) {
  const [now] = useState(Date.now);
  const [kind, setKind] = useState("fuel");
  const body =
    isOpen && isReady ? placesRequestOf(draft, route.zone, now) : null;
  const find = async (asked, signal) => ({
    places: await findPlacesAlong(asked, signal),
    day: { kickoffAt: asked.kickoffAt, zone: route.zone },
  });
  const { value, ...answer } = useAnswer(find, body, { isOpen });

  const places = value?.places
    .filter((place) => place.kind === kind)
    .map((place) => ({ ...place, isStop: isStopAt(points, place) }));
  return { ...answer, kind, setKind, places, day: value?.day };
}
