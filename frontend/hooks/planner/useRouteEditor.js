import { useState } from "react";
import useIsWide from "@/hooks/useIsWide";
import { changePoints, takePoints } from "@/stores/planner/edits";
import {
  addStop,
  backToStart,
  clearEnd,
  dropPin,
  lastOf,
  setDestination,
  setStart,
} from "@/stores/planner/points";
import { changeWish, wishRoad } from "@/stores/planner/suggestions";
import { useRegionStore } from "@/stores/region";
import useAlong from "./useAlong";
import useCamera from "./useCamera";
import useGpxImport from "./useGpxImport";
import useLoops from "./useLoops";
import usePlan from "./usePlan";
import usePointSearch from "./usePointSearch";
import useSpot from "./useSpot";
import useTool from "./useTool";
import useWays from "./useWays";

const FIELD_EDITS = {
  from: setStart,
  stop: addStop,
  lunch: (points, place, road) =>
    addStop(points, { ...place, purpose: "food" }, road),
  to: setDestination,
};

/**
 * Step 1's state: the plan, and the `search`, `tool` and tapped `spot` that are
 * open over it. Opening one closes the others, though the two panels that ask for
 * suggestions wait while a place is chosen for them.
 */
export default function useRouteEditor() {
  const plan = usePlan();
  const isWide = useIsWide();
  const region = useRegionStore((state) => state.region);
  const camera = useCamera(region);
  const [center, setCenter] = useState(null);
  const [tool, setTool] = useTool(plan);
  const [spot, setSpot] = useSpot(plan);
  const box = usePointSearch(center ?? region?.center, (place) => pick(place));
  const { search } = box;

  const isSuggesting = ["loops", "day"].includes(tool?.name);
  if (isSuggesting && !plan.points[0] && !search) setTool(null);

  const along = useAlong(plan, tool?.name === "along");
  const loops = useLoops(plan, tool);
  const ways = useWays(plan, tool?.leg ?? null);
  const gpx = useGpxImport({
    onChosen: () => openTool({ name: "import" }),
    onImported: camera.showPlan,
  });

  function openTool(next) {
    gpx.cancel();
    box.closeSearch();
    setSpot(null);
    setTool(next);
  }
  const close = () => openTool(null);

  function openSearch(field, query) {
    if (!isSuggesting) close();
    box.openSearch(field, query);
  }

  function openSpot(next) {
    // Beside a wide map, a list can stay open while the rider looks around.
    if (tool?.marker || !(isWide || isSuggesting)) close();
    box.closeSearch();
    setSpot(next);
  }

  /** Opens the "loops" or the "day" tool, which need a start. */
  function openSuggestions(next) {
    openTool(next);
    if (!plan.points[0]) box.openSearch("from");
    camera.showPlan();
    if (!plan.draft.wish.length && plan.route) {
      changeWish({ length: { minutes: plan.roomyMinutes } });
    }
  }

  /** Gives a place to a search's field, or with no field to the next end or stop that needs one. */
  function fill(field, place) {
    if (field === "road") wishRoad(place);
    else changePoints(FIELD_EDITS[field] ?? dropPin, place, plan.road);
    box.closeSearch();
    setSpot(null);
    if (field === "road" && !isSuggesting) openSuggestions({ name: "loops" });
  }

  function pick(place) {
    camera.showPlan();
    if (place.kind === "route") {
      takePoints(place.points);
      close();
      return;
    }
    // A directions link with only a destination, pasted into From.
    if (search.field === "from" && place.role === "finish" && !isSuggesting) {
      fill("to", place);
      if (!plan.points[0]) box.openSearch("from");
      return;
    }
    fill(search.field, place);
    const lacksEnd = search.field === "from" && !lastOf(plan.points);
    if (lacksEnd && !isSuggesting) box.openSearch("to");
  }

  function clear(field) {
    changePoints(clearEnd, field === "from" ? 0 : plan.points.length - 1);
    openSearch(field);
  }

  function makeLoop() {
    changePoints(backToStart);
    camera.showPlan();
    if (isSuggesting) box.closeSearch();
    else close();
  }

  /** Marks a row of the open panel's list, and zooms to its `positions` if given. */
  function show(row, positions) {
    setTool({ ...tool, shown: row });
    if (positions) camera.showClose(positions);
  }

  /** One step back: from a spot or a search, or from a panel to the one that opened it. */
  function back() {
    if (spot) setSpot(null);
    else if (search) box.closeSearch();
    else openTool(tool?.from ? { name: tool.from } : null);
  }

  return {
    ...{ plan, region, camera, isWide, isSuggesting, tool, spot, search },
    ...{ along, loops, ways, gpx },
    ...{ openTool, openSearch, openSpot, openSuggestions, close, show },
    ...{ fill, pick, clear, makeLoop, setCenter },
    closeSpot: () => setSpot(null),
    back,
  };
}
