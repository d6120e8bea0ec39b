import { choiceColorsOf, decodePolyline } from "#rules";
import useContact from "@/hooks/planner/useContact";
import useSavedRoutes from "@/hooks/planner/useSavedRoutes";
import AlongPanel from "../along/AlongPanel";
import CautionsPanel from "../summary/CautionsPanel";
import Hint from "../parts/Hint";
import ImportPanel from "../saved/ImportPanel";
import LegPanel from "../roads/LegPanel";
import LoopsPanel from "../suggest/LoopsPanel";
import MorePanel from "./MorePanel";
import Panel from "../parts/Panel";
import PointPanel from "../stops/PointPanel";
import RoadOptions from "../roads/RoadOptions";
import StopList from "../stops/StopList";
import ClockPanel from "../clock/ClockPanel";
import DayPanel from "../suggest/DayPanel";
import { cautionsOf } from "../summary/cautions";
import { progressText } from "../routeWords";
import SavedRoutesPanel from "../saved/SavedRoutesPanel";

// Each tool's panel, joined to step 1's two hooks, `editor` and `actions`.

const isRouted = ({ status }) => status === "ready" || status === "loading";

function PointTool({ editor: { plan, tool }, actions, onClose }) {
  const { marker } = tool;
  const { index } = marker;
  const row = plan.rows.find((each) => each.index === index);
  const contact = useContact(row?.point);
  const last = plan.rows.length - 1;
  return (
    <PointPanel
      key={tool.id}
      marker={marker}
      row={row}
      contact={contact}
      fault={marker.faulty && plan.fault.reason}
      isRenaming={tool.isRenaming}
      onRename={(name) => actions.rename(index, name)}
      onRestoreName={(before) => actions.restoreName(index, before)}
      onPurpose={(purpose) => actions.setPurpose(index, purpose)}
      onPause={(minutes) => actions.setPause(index, minutes)}
      onToggleShaping={() => actions.toggleShaping(index)}
      onMakeDestination={
        !plan.endsAreFixed && (() => actions.reorder(row.order, last))
      }
      onRemove={() => actions.remove(tool.id)}
      onClose={onClose}
    />
  );
}

const StopsTool = ({ editor, actions, subtitle, onClose }) => (
  <Panel title="Stops" subtitle={subtitle} scroll={false} onClose={onClose}>
    <StopList plan={editor.plan} actions={actions}>
      <Hint inset>Tap a stop to give it a pause, rename it or move it.</Hint>
    </StopList>
  </Panel>
);

const RoadsTool = ({ editor, actions, subtitle, onClose }) => (
  <Panel title="Roads" subtitle={subtitle} onClose={onClose}>
    <RoadOptions plan={editor.plan} actions={actions} />
  </Panel>
);

function LegTool({ editor, actions, choices, subtitle, onClose }) {
  const { plan, tool } = editor;
  const [from, to] = tool.ends;
  const isShaped = to.index - from.index > 1;
  const isWholeLoop = plan.isLoop && plan.rows.length === 2;
  return (
    <LegPanel
      subtitle={subtitle}
      onClose={onClose}
      title={
        isWholeLoop ? `Loop from ${from.name}` : `${from.name} to ${to.name}`
      }
      legStyle={plan.legStyles[tool.leg]}
      found={editor.ways}
      colors={choiceColorsOf(choices)}
      isRouted={isRouted(plan)}
      onStyle={(style) => actions.setLegStyle(tool.leg, style)}
      onPoint={editor.show}
      onTake={actions.takeWay}
      onUnshape={
        isShaped && !isWholeLoop && (() => actions.unshapeLeg(tool.leg))
      }
    />
  );
}

const AlongTool = ({ editor, actions, subtitle, onClose }) => (
  <AlongPanel
    along={editor.along}
    selectedId={editor.tool.shown}
    isRouted={isRouted(editor.plan)}
    subtitle={subtitle}
    onSelect={(place) => editor.show(place.id, [place])}
    onAdd={actions.addPlace}
    onClose={onClose}
  />
);

function CautionsTool({ editor, actions, subtitle, onClose }) {
  const { line } = editor.plan.drawing;
  function positionsOf({ polyline, fromIndex, toIndex, lat, lng }) {
    if (polyline) return decodePolyline(polyline);
    return fromIndex === undefined
      ? [{ lat, lng }]
      : line.slice(fromIndex, toIndex + 1);
  }
  return (
    <CautionsPanel
      cautions={cautionsOf(editor.plan)}
      subtitle={subtitle}
      onShow={(row, caution) => editor.show(row, positionsOf(caution))}
      actions={actions}
      onClose={onClose}
    />
  );
}

const ImportTool = ({ editor, subtitle, onClose }) => (
  <ImportPanel
    gpx={editor.gpx}
    subtitle={subtitle}
    onShow={(row, departure) => editor.show(row, [departure])}
    onClose={onClose}
  />
);

function SavedTool({ editor, onClose }) {
  const saved = useSavedRoutes({
    onOpened() {
      editor.camera.showPlan();
      editor.close();
    },
  });
  return <SavedRoutesPanel {...saved} onClose={onClose} />;
}

const TOOLS = {
  point: PointTool,
  stops: StopsTool,
  roads: RoadsTool,
  leg: LegTool,
  loops: LoopsPanel,
  day: DayPanel,
  clock: ClockPanel,
  along: AlongTool,
  cautions: CautionsTool,
  import: ImportTool,
  saved: SavedTool,
  more: MorePanel,
};

/** The panel of the open tool. `choices` are the lines on offer, as the map has them. */
export default function ToolPanel({ editor, actions, choices }) {
  const Tool = TOOLS[editor.tool.name];
  return (
    <Tool
      editor={editor}
      actions={actions}
      choices={choices}
      // A wide window has the figures in sight already.
      subtitle={!editor.isWide && progressText(editor.plan)}
      onClose={editor.back}
    />
  );
}
