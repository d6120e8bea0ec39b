import AlongPanel from "./AlongPanel";
import CautionsPanel from "./CautionsPanel";
import ImportPanel from "./ImportPanel";
import MorePanel from "./MorePanel";
import PointPanel from "./PointPanel";
import RoadsPanel from "./RoadsPanel";
import StopsPanel from "./StopsPanel";
import { cautionsOf, progressText } from "./routeWords";

/** The panel of the open tool. `editor` and `actions` are step 1's two hooks. */
export default function ToolPanel({ editor, actions }) {
  const { plan, tool, camera, selected, along, gpx } = editor;
  const { rows, draft } = plan;
  const common = { subtitle: progressText(plan), onClose: editor.close };
  const endsAreFixed = plan.isLoop || plan.status === "incomplete";

  switch (tool.name) {
    case "point": {
      const { index } = selected;
      const row = rows.find((row) => row.index === index);
      return (
        <PointPanel
          key={tool.id}
          marker={selected}
          row={row}
          fault={selected.faulty && plan.fault.reason}
          isRenaming={tool.isRenaming}
          onRename={(name) => actions.rename(index, name)}
          onPause={(minutes) => actions.setPause(index, minutes)}
          onToggleShaping={() => actions.toggleShaping(index)}
          onMakeDestination={
            !endsAreFixed && (() => actions.reorder(row.order, rows.length - 1))
          }
          onRemove={() => actions.remove(index)}
          onClose={editor.close}
        />
      );
    }
    case "stops":
      return (
        <StopsPanel
          {...common}
          rows={rows}
          endsAreFixed={endsAreFixed}
          onReorder={actions.reorder}
          onPause={actions.setPause}
          onRename={({ marker }) => editor.selectPoint(marker.index, true)}
          onRemove={actions.remove}
        />
      );
    case "roads":
      return (
        <RoadsPanel
          {...common}
          routeStyle={draft.plan.style}
          avoid={draft.plan.avoid}
          onChange={actions.setRoads}
        />
      );
    case "along":
      return (
        <AlongPanel
          {...common}
          kind={along.kind}
          spots={along.spots}
          selectedId={along.selectedId}
          error={along.error}
          canAdd={along.isCurrent}
          onKind={along.setKind}
          onRetry={along.retry}
          onSelect={(spot) => {
            along.select(spot.id);
            camera.showClose([spot]);
          }}
          onAdd={actions.addSpot}
        />
      );
    case "cautions":
      return (
        <CautionsPanel
          {...common}
          cautions={plan.route ? cautionsOf(plan.route) : []}
          onShow={({ row, fromIndex, toIndex }) =>
            editor.show(row, plan.drawing.line.slice(fromIndex, toIndex + 1))
          }
        />
      );
    case "import":
      return (
        <ImportPanel
          {...common}
          outcome={gpx.outcome}
          onShow={(row, departure) => editor.show(row, [departure])}
          onPickAgain={gpx.start}
        />
      );
    default:
      return (
        <MorePanel
          isEdit={Boolean(draft.original)}
          onBackToStart={actions.backToStart}
          onReverse={actions.reverse}
          onImport={gpx.start}
          onDiscard={actions.discard}
          onClose={editor.close}
        />
      );
  }
}
