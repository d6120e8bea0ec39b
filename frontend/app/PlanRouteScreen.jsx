import { useState } from "react";
import { StyleSheet, View } from "react-native";
import RouteCanvas from "@/components/map/RouteCanvas";
import FromToBox from "@/components/planner/FromToBox";
import MapButtons, {
  MAP_BUTTONS_HEIGHT,
} from "@/components/planner/MapButtons";
import MapOverlay from "@/components/planner/MapOverlay";
import PlanSummary from "@/components/planner/PlanSummary";
import ToolPanel from "@/components/planner/ToolPanel";
import Loading from "@/components/shared/Loading";
import usePlanActions from "@/hooks/planner/usePlanActions";
import useRouteEditor from "@/hooks/planner/useRouteEditor";
import useRequireSignIn from "@/hooks/useRequireSignIn";

export default function PlanRouteScreen({ navigation }) {
  const editor = useRouteEditor();
  const actions = usePlanActions(editor);
  const requireSignIn = useRequireSignIn();
  const [covered, setCovered] = useState({ top: 0, bottom: 0 });
  const { plan, camera, tool, search } = editor;
  if (!plan.isRestored) return <Loading />;

  const nameAt = (role) => plan.rows.find((row) => row.role === role)?.name;

  const box = (
    <FromToBox
      heading={plan.draft.original ? "Edit ride" : "Plan ride"}
      fromName={nameAt("start")}
      toName={plan.isLoop ? `Back to ${nameAt("start")}` : nameAt("finish")}
      search={search}
      onBack={search ? editor.close : navigation.goBack}
      onReverse={actions.reverse}
      onBackToStart={actions.backToStart}
      {...editor.boxHandlers}
    />
  );

  const buttons = [
    { icon: "arrow-undo-outline", label: "Undo", onPress: actions.undo },
    { icon: "arrow-redo-outline", label: "Redo", onPress: actions.redo },
    plan.route
      ? {
          icon: "scan-outline",
          label: "Show the whole route",
          onPress: camera.showPlan,
        }
      : {
          icon: "locate-outline",
          label: "Show where I am",
          onPress: actions.locate,
        },
  ];

  const sheet = tool ? (
    <ToolPanel editor={editor} actions={actions} />
  ) : (
    <PlanSummary
      plan={plan}
      onNext={() => navigation.navigate("PlanDetails")}
      onRetry={actions.retry}
      onSignIn={() => requireSignIn()}
      onAddStop={actions.searchForStop}
      onImport={editor.gpx.start}
      onOpen={(name) => editor.openTool({ name })}
    />
  );

  return (
    <View style={styles.screen}>
      <RouteCanvas
        interactive
        drawing={plan.drawing}
        region={editor.region}
        dimmed={!plan.isReady}
        frame={search ? null : camera.frame}
        insets={{ ...covered, buttons: MAP_BUTTONS_HEIGHT }}
        selectedIndex={editor.selected?.index}
        style={StyleSheet.absoluteFill}
        {...editor.spotProps}
        {...editor.mapHandlers}
      />
      <MapOverlay
        top={!tool && box}
        buttons={!search && <MapButtons buttons={buttons} />}
        bottom={!search && sheet}
        onCover={(side) => setCovered((sides) => ({ ...sides, ...side }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
