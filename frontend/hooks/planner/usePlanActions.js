import { LIMITS, MESSAGES, isInBounds } from "#rules";
import { confirm } from "@/platform/confirm";
import { currentPosition } from "@/platform/location";
import { isBlank, redo, undo } from "@/stores/planner/draft";
import {
  editPlan,
  editPoints,
  pauseAt,
  renameAt,
  startOver,
  updateDraft,
} from "@/stores/planner/drafts";
import {
  insertStop,
  removePoint,
  reorderPlaces,
  reverse,
  shapingOf,
  stopsOf,
  toggleShaping,
} from "@/stores/planner/points";
import { retryRoute } from "@/stores/planner/routing";
import { showFailure, showToast } from "@/stores/toast";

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

/** What step 1's buttons do. An action that makes no sense just now is undefined. */
export default function usePlanActions(editor) {
  const { plan, region, camera } = editor;
  const { draft, points } = plan;
  const when = (isPossible, action) => (isPossible ? action : undefined);

  function reorder(from, to) {
    const lost =
      shapingOf(points).length -
      shapingOf(reorderPlaces(points, from, to)).length;
    editPoints(reorderPlaces, from, to);
    if (lost > 0) {
      showToast({ text: "The legs that changed lost their shaping points" });
    }
  }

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

  return {
    undo: when(draft.past.length > 0, () => updateDraft(undo)),
    redo: when(draft.future.length > 0, () => updateDraft(redo)),
    reverse: when(points.some(Boolean), () => editPoints(reverse)),
    backToStart: when(points[0] && !plan.isLoop, editor.makeLoop),
    discard: when(!isBlank(draft), discard),
    remove: (index) => editPoints(removePoint, index),
    toggleShaping: (index) => editPoints(toggleShaping, index),
    addSpot: (spot) => editPoints(insertStop, spot.insertAt, spot),
    setRoads: (changes) => editPlan(changes),
    rename: renameAt,
    setPause: pauseAt,
    retry: retryRoute,
    reorder,
    locate,
    searchForStop,
  };
}
