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
  const isVague = ["fuel", "food", "meet"].includes(pin.purpose);
  return isVague ? { ...pin, name: undefined } : pin;
}

/** What a finger or a mouse on step 1's map does, as the canvas's handlers. */
export default function useMapTouches(editor, actions) {
  const { plan, camera, tool, spot, search, isWide, loops, ways } = editor;
  const { points, road } = plan;
  const isChoosing = tool?.name === "loops" || tool?.name === "leg";

  const shape = (from, to) => changePoints(addShapingPoint, from, road, to);

  // A stray tap must not close a list of choices. Loops that wait for their start take it.
  function handlePress(position, { place, isMouse }) {
    if (isChoosing && search) editor.fill("from", pinAt(position, place));
    else if (isChoosing || (spot && !place)) editor.closeSpot();
    else if (!isWide && (tool || search)) editor.close();
    else if (place || isMouse || isWide) {
      editor.openSpot(placeAt(position, place));
    }
  }

  function handleLinePress(position, { isMouse }) {
    if (search && !isWide) editor.close();
    else if (road && !isChoosing) {
      editor.openSpot({
        lat: position.lat,
        lng: position.lng,
        isOnLine: true,
        hasHandle: !(isMouse && isWide),
      });
    }
  }

  return {
    onTouch: camera.release,
    onCenterChange: editor.setCenter,
    onPress: handlePress,
    onLinePress: handleLinePress,
    onLineDrag: road ? shape : undefined,
    onLongPress: (position, { place }) =>
      editor.fill(search?.field, pinAt(position, place)),
    onMarkerPress(index) {
      if (index === HANDLE_INDEX) return;
      editor.openTool({ name: "point", id: points[index].id });
    },
    onMarkerMove(index, position) {
      if (index === HANDLE_INDEX) shape(spot, position);
      else changePoints(movePoint, index, position);
    },
    onSpotPress({ id, lat, lng, avoided }) {
      if (avoided === undefined) editor.show(id);
      else editor.openSpot({ lat, lng, avoided });
    },
    onChoicePress(id) {
      if (tool.name === "leg") actions.takeWay(ways.ways[id]);
      else if (loops.isCurrent) actions.takeLoop(loops.loops[id]);
    },
  };
}
