import { ScrollView } from "react-native";
import { STYLE_LABELS } from "#rules";
import RouteNote from "./RouteNote";
import RouteStatus from "./RouteStatus";
import ToolBar from "./ToolBar";
import { cautionsOf } from "./routeWords";

const tipFor = (points) =>
  points.some((point) => point.shaping)
    ? "Drag a white dot onto the road you want."
    : "Tap the line to reshape it. Hold the map to add a stop.";

/** The foot of step 1 while no tool is open. `onOpen` takes a panel's name. */
export default function PlanSummary({
  plan,
  onNext,
  onRetry,
  onSignIn,
  onAddStop,
  onImport,
  onOpen,
}) {
  const { route, status, rows, points, isReady } = plan;
  const stops = rows.filter(({ role }) => role === "stop").length;
  const styleLabel = STYLE_LABELS[plan.draft.plan.style];
  const isEmpty = rows.length === 0;

  const roads = {
    icon: "options-outline",
    text: styleLabel,
    label: `Roads: ${styleLabel}`,
    onPress: () => onOpen("roads"),
  };
  const more = {
    icon: "ellipsis-horizontal-circle-outline",
    text: "More",
    onPress: () => onOpen("more"),
  };
  const tools = isEmpty
    ? [
        { icon: "download-outline", text: "Import GPX", onPress: onImport },
        roads,
        more,
      ]
    : [
        { icon: "add-circle-outline", text: "Add stop", onPress: onAddStop },
        {
          icon: "list-outline",
          text: stops > 0 ? `Stops (${stops})` : "Stops",
          onPress: () => onOpen("stops"),
        },
        roads,
        {
          icon: "cafe-outline",
          text: "Fuel, café",
          disabled: !isReady,
          onPress: () => onOpen("along"),
        },
        more,
      ];

  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        <RouteStatus
          plan={plan}
          onNext={onNext}
          onRetry={onRetry}
          onSignIn={onSignIn}
        />
        {route && (isReady || status === "loading") && (
          <RouteNote
            cautions={cautionsOf(route)}
            tip={tipFor(points)}
            onPress={() => onOpen("cautions")}
          />
        )}
      </ScrollView>
      <ToolBar tools={tools} />
    </>
  );
}
