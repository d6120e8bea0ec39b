import { useState } from "react";
import { LIMITS, MESSAGES, decodePolyline, isInBounds } from "#rules";
import useRequireSignIn from "@/hooks/useRequireSignIn";
import { confirm } from "@/platform/confirm";
import { currentPosition } from "@/platform/location";
import {
  dismissChanges,
  editDraft,
  isBlank,
  redo,
  startOver,
  undo,
} from "@/stores/planner/drafts";
import {
  avoidRoadAt,
  changePoints,
  pauseAt,
  removeById,
  renameAt,
  restoreNameAt,
  setLegStyle,
  setStyle,
  takeDetours,
  takeLoop,
  takeWay,
} from "@/stores/planner/edits";
import { withoutAvoidedRoad } from "@/stores/planner/planChanges";
import {
  addStop,
  reorderPlaces,
  reverse,
  setPurpose,
  spotOn,
  stopsOf,
  toggleShaping,
  unshapeLeg,
} from "@/stores/planner/points";
import { retryRoute } from "@/stores/planner/routing";
import { showFailure, showToast } from "@/stores/toast";
import useDayActions from "./useDayActions";

const START_OVER = {
  title: "Start over?",
  message: "The route, title and notes of this draft will be gone.",
  confirmLabel: "Start over",
};
const DISCARD = {
  title: "Discard your changes?",
  message: "The ride stays as it was posted.",
  confirmLabel: "Discard",
};

const setPlan = (plan) => editDraft({ plan });

const when = (isPossible, action) => (isPossible ? action : undefined);

/** What step 1's buttons do. An action that makes no sense just now is undefined. */
export default function usePlanActions(editor) {
  const { plan, region, camera, tool } = editor;
  const { draft, points, rows, road } = plan;
  const requireSignIn = useRequireSignIn();
  const [shifts, setShifts] = useState(0);

  /** For an action that moves something else under the finger. The screen counts `shifts`. */
  const guard =
    (action) =>
    (...details) => {
      setShifts(shifts + 1);
      action(...details);
    };

  async function locate() {
    const position = await currentPosition();
    if (!position) {
      showToast({
        text: "Can't tell where you are. Search for a town instead",
      });
    } else if (region && !isInBounds(position, region.bounds)) {
      showToast({ text: `You're outside the mapped region, ${region.name}` });
    } else camera.showAround(position);
  }

  async function discard() {
    if (!(await confirm(draft.original ? DISCARD : START_OVER))) return;
    await startOver().catch(showFailure);
    camera.showPlan();
    editor.close();
  }

  function searchForStop() {
    if (stopsOf(points).length < LIMITS.stops) editor.openSearch("stop");
    else showFailure({ message: MESSAGES.tooManyStops });
  }

  /** `row` is that of the leg's end. */
  function openLeg({ point }) {
    const from = tool?.name === "stops" ? tool.name : undefined;
    editor.openTool({ name: "leg", id: point.id, from });
    camera.showPlan();
  }

  function openLegAt(position) {
    const { gap } = spotOn(road, position);
    openLeg(rows.find(({ index }) => index >= gap));
  }

  /** The way round may lie well outside the view. */
  function avoidRoad(spot) {
    avoidRoadAt(spot);
    camera.showPlan();
  }

  const open = (name) => editor.openTool({ name });

  /** A stretch that has been lost may be short, so the map goes to it at once. */
  function openCautions({ polyline }) {
    open("cautions");
    if (polyline) camera.showClose(decodePolyline(polyline));
  }

  return {
    ...useDayActions(editor, guard),
    shifts,
    undo: when(draft.past.length > 0, () => editDraft(undo)),
    redo: when(draft.future.length > 0, () => editDraft(redo)),
    reverse: when(rows.length > 0, () => changePoints(reverse)),
    backToStart: when(points[0] && !plan.isLoop, editor.makeLoop),
    discard: when(!isBlank(draft), discard),
    remove: guard(removeById),
    removeSelected: when(tool?.marker, () => removeById(tool.id)),
    reorder: guard((from, to) => changePoints(reorderPlaces, from, to)),
    toggleShaping: guard((index) => changePoints(toggleShaping, index)),
    addPlace: (place) => changePoints(addStop, place, road),
    fill: guard(editor.fill),
    rename: renameAt,
    restoreName: restoreNameAt,
    setPause: pauseAt,
    setPurpose: (index, purpose) => changePoints(setPurpose, index, purpose),
    setOptions: setPlan,
    setStyle,
    setLegStyle,
    unshapeLeg: guard((leg) => setPlan({ points: unshapeLeg(points, leg) })),
    avoidRoad: guard(avoidRoad),
    allowRoad: guard((index) => setPlan(withoutAvoidedRoad(draft.plan, index))),
    takeLoop,
    takeDetours,
    dismissChanges,
    takeWay: (way) => takeWay(way, tool.leg),
    open,
    openLeg,
    openLegAt,
    openPoint: ({ point }) =>
      editor.openTool({ name: "point", id: point.id, isRenaming: true }),
    openCautions,
    openSaved: () =>
      requireSignIn(() => open("saved"), "Sign in to keep routes"),
    signIn: () => requireSignIn(),
    importFile: editor.gpx.start,
    showPlan: camera.showPlan,
    retry: retryRoute,
    locate,
    searchForStop,
  };
}
