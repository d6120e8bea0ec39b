import { ScrollView, StyleSheet } from "react-native";
import { STYLE_LABELS } from "#rules";
import ClockRow from "../clock/ClockRow";
import RouteNote from "./RouteNote";
import RouteStatus from "./RouteStatus";
import ToolBar from "./ToolBar";
import { cautionsOf } from "./cautions";

function tipFor(points, hasMouse) {
  if (hasMouse)
    return "Drag the line to reshape it, or click it for other ways.";
  return points.some((point) => point.shaping)
    ? "Drag a white dot onto the road you want."
    : "Tap the line for other ways. Hold the map to add a stop.";
}

/** A wide window has the stops and the options in sight, and so room for other tools. */
function toolsOf({ rows, style, isReady }, actions, isWide) {
  const tool = (icon, text, onPress) => ({ icon, text, onPress });
  const opening = (name) => () => actions.open(name);
  const stops = rows.filter(({ role }) => role === "stop").length;
  const styleLabel = STYLE_LABELS[style] ?? "Mixed";

  const saved = tool("bookmark-outline", "Saved routes", actions.openSaved);
  const more = tool(
    "ellipsis-horizontal-circle-outline",
    "More",
    opening("more"),
  );
  const roads = !isWide && {
    ...tool("options-outline", styleLabel, opening("roads")),
    label: `Roads: ${styleLabel}`,
  };
  if (rows.length === 0) {
    const importing = tool(
      "download-outline",
      "Import GPX",
      actions.importFile,
    );
    return [saved, importing, roads, actions.discard && more];
  }
  return [
    tool("add-circle-outline", "Add stop", actions.searchForStop),
    !isWide &&
      tool(
        "list-outline",
        stops > 0 ? `Stops (${stops})` : "Stops",
        opening("stops"),
      ),
    roads,
    {
      ...tool("cafe-outline", "Fuel, café", opening("along")),
      disabled: !isReady,
    },
    isWide && saved,
    more,
  ];
}

/** The foot of step 1: the figures beside Next, a warning or a tip, and the tools. */
export default function PlanSummary({ editor, actions, hasMouse, onNext }) {
  const { plan, isWide } = editor;
  const { draft, route, status, points, isReady } = plan;
  const toolBar = (
    <ToolBar tools={toolsOf(plan, actions, isWide).filter(Boolean)} />
  );
  // Beside suggestions, the figures of the route that they are to replace would mislead.
  if (editor.isSuggesting && !editor.loops.taken) return toolBar;
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.status}>
        <RouteStatus
          plan={plan}
          hasMouse={hasMouse}
          onNext={onNext}
          onRetry={actions.retry}
          onSignIn={actions.signIn}
          onSuggest={editor.tool?.name !== "loops" && actions.openLoops}
        />
        {route && (isReady || status === "loading") && (
          <RouteNote
            cautions={cautionsOf(plan)}
            tip={!draft.showsClock && tipFor(points, hasMouse)}
            actions={actions}
          />
        )}
        {draft.showsClock && plan.timedRide && (
          <ClockRow plan={plan} onPress={actions.openClock} />
        )}
      </ScrollView>
      {toolBar}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 0 } });
