import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RouteCanvas from "@/components/map/RouteCanvas";
import FromToBox from "@/components/planner/search/FromToBox";
import MapButtons, {
  MAP_BUTTONS_HEIGHT,
} from "@/components/planner/frame/MapButtons";
import MapOverlay from "@/components/planner/frame/MapOverlay";
import PlanOutline from "@/components/planner/frame/PlanOutline";
import PlanSummary from "@/components/planner/summary/PlanSummary";
import RouteTrouble from "@/components/planner/summary/RouteTrouble";
import SidePanel from "@/components/planner/frame/SidePanel";
import SpotPanel from "@/components/planner/frame/SpotPanel";
import ToolPanel from "@/components/planner/frame/ToolPanel";
import Frame from "@/components/shared/Frame";
import Loading from "@/components/shared/Loading";
import TapShield from "@/components/shared/TapShield";
import useHasMouse from "@/hooks/planner/useHasMouse";
import useMapTouches from "@/hooks/planner/useMapTouches";
import useMapView from "@/hooks/planner/useMapView";
import usePlanActions from "@/hooks/planner/usePlanActions";
import useRecentStarts from "@/hooks/planner/useRecentStarts";
import useRouteEditor from "@/hooks/planner/useRouteEditor";
import useShortcuts from "@/hooks/planner/useShortcuts";

const SHEET_SIZES = {
  loops: "steady",
  day: "tall",
  clock: "tall",
  more: "tall",
};

export default function PlanRouteScreen({ navigation }) {
  const editor = useRouteEditor();
  const actions = usePlanActions(editor);
  const view = useMapView(editor);
  const touches = useMapTouches(editor, actions);
  const safe = useSafeAreaInsets();
  const hasMouse = useHasMouse();
  const recentStarts = useRecentStarts();
  const [covered, setCovered] = useState({ top: 0, bottom: 0 });
  const { plan, tool, spot, search, isWide } = editor;
  useShortcuts({
    undo: actions.undo,
    redo: actions.redo,
    remove: actions.removeSelected,
    close: editor.back,
  });
  if (!plan.isRestored) return <Loading />;

  const parts = { editor, plan, actions, hasMouse };
  const box = (
    <FromToBox
      {...parts}
      recentStarts={recentStarts}
      onLeave={navigation.goBack}
    />
  );
  const summary = (
    <PlanSummary {...parts} onNext={() => navigation.navigate("PlanDetails")} />
  );
  const toolPanel = tool && <ToolPanel {...parts} choices={view.choices} />;
  const spotPanel = spot && <SpotPanel {...parts} />;
  const buttons = <MapButtons {...parts} />;
  const canvas = (props) => (
    <RouteCanvas
      interactive
      region={editor.region}
      style={StyleSheet.absoluteFill}
      {...view}
      {...touches}
      {...props}
    />
  );

  const wide = () => (
    <Frame
      map={
        <>
          {canvas({
            controls: true,
            insets: {
              top: safe.top,
              topButtons: MAP_BUTTONS_HEIGHT,
              bottom: safe.bottom,
            },
            callout: spot && {
              lat: spot.lat,
              lng: spot.lng,
              content: <View style={styles.callout}>{spotPanel}</View>,
            },
          })}
          <View style={[styles.corner, { top: safe.top }]}>{buttons}</View>
        </>
      }
    >
      <SidePanel top={box} foot={summary}>
        {toolPanel || <PlanOutline {...parts} />}
        <TapShield key={tool?.name} />
      </SidePanel>
    </Frame>
  );

  const sheet = (
    <>
      {spotPanel || toolPanel || summary}
      {tool && <RouteTrouble {...parts} />}
      <TapShield key={spot ? "spot" : tool?.name} />
    </>
  );
  const narrow = () => (
    <>
      {canvas({ insets: { ...covered, buttons: MAP_BUTTONS_HEIGHT } })}
      <MapOverlay
        top={(search || !tool) && box}
        buttons={!search && buttons}
        bottom={!search && sheet}
        size={spot ? undefined : SHEET_SIZES[tool?.name]}
        onCover={(side) => setCovered((sides) => ({ ...sides, ...side }))}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      {isWide ? wide() : narrow()}
      {actions.shifts > 0 && <TapShield key={actions.shifts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  corner: { position: "absolute", right: 0 },
  callout: { width: 380 },
});
