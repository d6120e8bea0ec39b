import useRequireSignIn from "@/hooks/useRequireSignIn";
import { editDraft } from "@/stores/planner/drafts";
import { changePoints } from "@/stores/planner/edits";
import { backToStart } from "@/stores/planner/points";
import { changeWish, showClock } from "@/stores/planner/suggestions";

/** Those of step 1's actions that ask for suggestions or set the clock. */
export default function useDayActions(editor, guard) {
  const { plan, tool } = editor;
  const { draft } = plan;
  const requireSignIn = useRequireSignIn();

  const suggest = (next) =>
    requireSignIn(
      () => editor.openSuggestions(next),
      "Sign in to get suggestions",
    );

  function fillIn() {
    suggest({ name: "loops" });
    changeWish({ length: { minutes: plan.roomyMinutes } });
  }

  function openDay() {
    if (tool?.asLoop && plan.request) changePoints(backToStart);
    showClock();
    suggest({ name: "day" });
  }

  function openClock() {
    showClock();
    editor.openTool({
      name: "clock",
      from: tool?.name === "stops" ? "stops" : undefined,
    });
  }

  return {
    changeWish,
    dropRoad: guard((dropped) =>
      changeWish({
        rideRoads: draft.wish.rideRoads.filter((each) => each !== dropped),
      }),
    ),
    setKickoff: (kickoffLocal) => editDraft({ kickoffLocal }),
    openLoops: () => suggest({ name: "loops", asLoop: true }),
    findRides: () => suggest({ name: "loops" }),
    fillIn: plan.route ? fillIn : undefined,
    openDay,
    openClock,
  };
}
