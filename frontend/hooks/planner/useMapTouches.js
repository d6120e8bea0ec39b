import { Keyboard } from "react-native";
import { PURPOSE_OF_KIND } from "#rules";
import {} from "@/stores/planner/drafts";
import { changePoints } from "@/stores/planner/edits";
import { addShapingPoint, movePoint } from "@/stores/planner/points";
import { HANDLE_INDEX } from "./useMapView";

const placeAt = (position, place) =>
  place ? { ...place, purpose: PURPOSE_OF_KIND[place.kind] } : position;

/** "EVF" or "Car park" tells nobody where to be, so such a pin waits for a fuller name. */
function pinAt(position, place) {
  const pin = placeAt(position, place);
  const isVague = ["fuel", "coffee", "food", "meet"].includes(pin.purpose);
  return isVague ? { ...pin, name: undefined } : pin;
}

/** What a finger or a mouse on step 1's map does, as the canvas's handlers. */
export default function useMapTouches(editor, actions) {
  const { plan, camera, tool, spot, search, isWide, loops, ways } = editor;
  const { points, road } = plan;
  const { isSuggesting } = editor;
  const wantsRoad = search?.field === "road" || spot?.isRoad;

  // The map takes no focus, so a name being typed would keep Ctrl+Z and Delete for itself.
  const leaveName = () => tool?.marker && Keyboard.dismiss();

  const shape = (from, to) => changePoints(addShapingPoint, from, road, to);

  // A stray tap must not close a list of choices. Suggestions that wait for a place take it.
  function handlePress(position, { place, isMouse }) {
    if (wantsRoad) editor.openSpot({ ...position, isRoad: true });
    else if (isSuggesting && search)
      editor.fill(search.field, pinAt(position, place));
    else if (tool?.name === "leg" || (spot && !place)) editor.closeSpot();
    else if (isSuggesting) editor.openSpot(placeAt(position, place));
    else if (!isWide && (tool || search)) editor.close();
    else if (place || isMouse || isWide) {
      editor.openSpot(placeAt(position, place));
    }
  }

  function handleLinePress(position, { isMouse }) {
    const { lat, lng } = position;
    if (wantsRoad || isSuggesting) handlePress({ lat, lng }, { isMouse });
    else if (search && !isWide) editor.close();
    else if (road && tool?.name !== "leg") {
      editor.openSpot({
        lat,
        lng,
        isOnLine: true,
        hasHandle: !(isMouse && isWide),
      });
    }
  }

  return {
    onTouch() {
      camera.release();
      leaveName();
    },
    onCenterChange: editor.setCenter,
    onPress: handlePress,
    onLinePress: handleLinePress,
    onLineDrag: road ? shape : undefined,
    onLongPress: (position, { place }) =>
      editor.fill(search?.field, pinAt(position, place)),
    onMarkerPress(index) {
      if (index === HANDLE_INDEX) return;
      leaveName();
      const { id, lat, lng } = points[index];
      const from = isSuggesting ? tool.name : undefined;
      if (wantsRoad) handlePress({ lat, lng }, {});
      else editor.openTool({ name: "point", id, from });
    },
    onMarkerMove(index, position) {
      leaveName();
      if (index === HANDLE_INDEX) shape(spot, position);
      else changePoints(movePoint, index, position);
    },
    onSpotPress({ id, lat, lng, avoided, isWished }) {
      if (isWished) actions.openDay();
      else if (avoided === undefined) editor.show(id);
      else editor.openSpot({ lat, lng, avoided });
    },
    onChoicePress(id) {
      if (tool.name === "leg") actions.takeWay(ways.ways[id]);
      else if (loops.isCurrent) actions.takeLoop(loops.loops[id]);
    },
  };
}
