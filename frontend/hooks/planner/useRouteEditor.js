import { useState } from "react";
import { editPoints } from "@/stores/planner/drafts";
import {
  addShapingPoint,
  addStop,
  backToStart,
  clearEnd,
  dropPin,
  movePoint,
  setDestination,
  setStart,
} from "@/stores/planner/points";
import { useRegionStore } from "@/stores/region";
import useCamera from "./useCamera";
import useGpxImport from "./useGpxImport";
import usePlan from "./usePlan";
import usePointSearch from "./usePointSearch";
import useSpots from "./useSpots";

const FIELD_EDITS = { from: setStart, stop: addStop, to: setDestination };

const departureSpot = ({ lat, lng }, id) => ({
  id,
  lat,
  lng,
  icon: "git-branch-outline",
  label: "The plan leaves the file's line here",
});

/**
 * Step 1's state, and what a touch or a search does to it. `tool` is the open
 * panel: null, `{name}`, or `{name: "point", id, isRenaming?}`.
 */
export default function useRouteEditor() {
  const plan = usePlan();
  const region = useRegionStore((state) => state.region);
  const camera = useCamera(plan.drawing, region);
  const [center, setCenter] = useState(null);
  const [chosenTool, setTool] = useState(null);

  // A point's panel closes with the point, whatever removed it.
  const selected = plan.drawing.markers.find(
    ({ index }) => plan.points[index].id === chosenTool?.id,
  );
  if (chosenTool?.name === "point" && !selected) setTool(null);
  const tool = chosenTool?.name === "point" && !selected ? null : chosenTool;

  const along = useSpots(plan, tool?.name === "along");
  const gpx = useGpxImport({
    onChosen: () => setTool({ name: "import" }),
    onImported: camera.showPlan,
  });
  const { search, openSearch, closeSearch } = usePointSearch(
    center ?? region?.center,
    (place) => pick(place),
  );

  function openTool(next) {
    gpx.cancel();
    closeSearch();
    setTool(next);
  }
  const close = () => openTool(null);

  function pick(place) {
    editPoints(FIELD_EDITS[search.field], place, plan.road);
    camera.showPlan();
    if (search.field === "from" && !plan.points.at(-1)) openSearch("to");
    else closeSearch();
  }

  function makeLoop() {
    editPoints(backToStart);
    camera.showPlan();
    close();
  }

  const selectPoint = (index, isRenaming) =>
    openTool({ name: "point", id: plan.points[index].id, isRenaming });

  const mapHandlers = {
    onTouch: camera.release,
    onCenterChange: setCenter,
    onPress: close,
    onMarkerPress: (index) => selectPoint(index),
    onMarkerMove: (index, position) => editPoints(movePoint, index, position),
    onLinePress(position) {
      if (search) closeSearch();
      else if (plan.road) editPoints(addShapingPoint, position, plan.road);
    },
    onLongPress(position) {
      editPoints(FIELD_EDITS[search?.field] ?? dropPin, position, plan.road);
      closeSearch();
    },
  };

  const departures = tool?.name === "import" && gpx.outcome.report?.departures;
  const spotProps = departures
    ? { spots: departures.map(departureSpot) }
    : {
        spots: along.spots?.filter(({ isStop }) => !isStop),
        selectedSpotId: along.selectedId,
        onSpotPress: ({ id }) => along.select(id),
      };

  const boxHandlers = {
    onSearch: openSearch,
    onPick: pick,
    onClear(field) {
      editPoints(clearEnd, field === "from" ? 0 : plan.points.length - 1);
      openSearch(field);
    },
  };

  return {
    plan,
    region,
    camera,
    tool,
    selected,
    search,
    along,
    gpx,
    spotProps,
    mapHandlers,
    boxHandlers,
    openSearch,
    openTool,
    selectPoint,
    makeLoop,
    close,
  };
}
