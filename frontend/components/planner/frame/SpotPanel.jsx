import { placeDetailOf } from "#rules";
import ActionButtons from "../parts/ActionButtons";
import Panel from "../parts/Panel";
import { roadText } from "../routeWords";

function onLine({ spot }, actions) {
  return {
    title: spot.name ?? "On the route",
    subtitle: spot.hasHandle && "Drag the white dot onto the road you want",
    buttons: [
      { label: "Other ways", onPress: () => actions.openLegAt(spot) },
      { label: "Avoid this road", onPress: () => actions.avoidRoad(spot) },
      { label: "Add stop", onPress: () => actions.fill("stop", spot) },
    ],
  };
}

function onAvoidedRoad({ spot, plan }, actions) {
  const { road, isRidden } = plan.avoided[spot.avoided];
  return {
    title: `Avoiding ${roadText(road)}`,
    subtitle: isRidden && "There is no way round, so the route still uses it",
    buttons: [
      {
        label: "Allow this road",
        onPress: () => actions.allowRoad(spot.avoided),
      },
    ],
  };
}

function onPlace({ spot, plan }, actions) {
  const fill = (field) => () => actions.fill(field, spot);
  return {
    title: spot.name ?? "This spot",
    subtitle:
      spot.name && placeDetailOf({ name: spot.name, detail: spot.address }),
    buttons: [
      { label: "Start here", onPress: fill("from") },
      { label: "Add stop", onPress: plan.rows.length > 0 && fill("stop") },
      { label: "End here", onPress: fill("to") },
    ],
  };
}

/** What can be done with the tapped spot: in a phone's sheet, or a wide map's callout. */
export default function SpotPanel({ editor, actions }) {
  const { spot } = editor;
  const describe = spot.isOnLine
    ? onLine
    : spot.avoided === undefined
      ? onPlace
      : onAvoidedRoad;
  const { buttons, ...words } = describe(editor, actions);
  return (
    <Panel {...words} closeLabel={null} onClose={editor.closeSpot}>
      <ActionButtons actions={buttons} />
    </Panel>
  );
}
