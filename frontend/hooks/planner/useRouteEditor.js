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

/** Marks the rows of a list on the map, each with its row's number as its id. */
const spotsOf = (list, icon, label) =>
  list.map(({ lat, lng }, id) => ({ id, lat, lng, icon, label }));

/**
 * Step 1's state, and what a touch or a search does to it. `tool` is the open
 * panel: null, `{name, shown?}`, or `{name: "point", id, isRenaming?}`.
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

  function spotProps() {
    const selectedSpotId = tool?.shown;
    const departures =
      tool?.name === "import" && gpx.outcome.report?.departures;
    if (departures) {
      const label = "The plan leaves the file's line here";
      return {
        spots: spotsOf(departures, "git-branch-outline", label),
        selectedSpotId,
      };
    }
    if (tool?.name === "cautions") {
      const warnings = plan.route?.warnings ?? [];
      return {
        spots: spotsOf(warnings, "warning-outline", "Warning"),
        selectedSpotId,
      };
    }
    return {
      spots: along.spots?.filter(({ isStop }) => !isStop),
      selectedSpotId: along.selectedId,
      onSpotPress: ({ id }) => along.select(id),
    };
  }

  /** Zooms to a row of the open panel's list. */
  function show(row, positions) {
    setTool({ ...tool, shown: row });
    camera.showClose(positions);
  }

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
    spotProps: spotProps(),
    mapHandlers,
    boxHandlers,
    openSearch,
    openTool,
    selectPoint,
    show,
    makeLoop,
    close,
  };
}
