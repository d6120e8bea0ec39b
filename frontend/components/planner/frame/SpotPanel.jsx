import { placeDetailOf } from "#rules";
import ContactLinks from "../along/ContactLinks";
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

function onPlace({ spot, plan, isSuggesting }, actions) {
  const fill = (field) => () => actions.fill(field, spot);
  // Someone who is still choosing A and B is offered nothing more.
  const mayBeRoad =
    spot.kind === "pass" || (!spot.kind && (isSuggesting || plan.route));
  return {
    title: spot.name ?? "This spot",
    subtitle:
      spot.name && placeDetailOf({ name: spot.name, detail: spot.address }),
    buttons: [
      { label: "Start here", onPress: fill("from") },
      { label: "Add stop", onPress: plan.rows.length > 0 && fill("stop") },
      { label: "End here", onPress: fill("to") },
      { label: "Ride this road", onPress: mayBeRoad && fill("road") },
    ],
  };
}

function onRoad({ spot }, actions) {
  return {
    title: spot.name ?? "This road",
    subtitle: "Tap the map again if this is not the one",
    buttons: [
      {
        label: "Ride this road",
        variant: "primary",
        onPress: () => actions.fill("road", spot),
      },
    ],
  };
}

function describerOf({ isOnLine, isRoad, avoided }) {
  if (isOnLine) return onLine;
  if (isRoad) return onRoad;
  return avoided === undefined ? onPlace : onAvoidedRoad;
}

/** What can be done with the tapped spot: in a phone's sheet, or a wide map's callout. */
export default function SpotPanel({ editor, actions }) {
  const { spot } = editor;
  const { buttons, ...words } = describerOf(spot)(editor, actions);
  return (
    <Panel {...words} closeLabel={null} onClose={editor.closeSpot}>
      <ContactLinks place={spot} />
      <ActionButtons actions={buttons} />
    </Panel>
  );
}
