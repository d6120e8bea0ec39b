import { formatMinutes } from "#rules";
import Row from "@/components/shared/Row";
import Panel from "../parts/Panel";

/** The rarer actions. One that makes no sense just now is left out. */
export default function MorePanel({ editor: { plan }, actions, onClose }) {
  const reverse = () => {
    actions.reverse();
    onClose();
  };
  const rows = [
    ["time-outline", "Leaving time and pace", actions.openClock],
    [
      "sparkles-outline",
      `Make it about ${formatMinutes(plan.roomyMinutes)}`,
      actions.fillIn,
    ],
    ["sunny-outline", "Plan the day", actions.openDay],
    ["sync-outline", "Suggest a loop", actions.openLoops],
    ["repeat-outline", "Back to start", actions.backToStart],
    ["swap-vertical-outline", "Reverse the route", actions.reverse && reverse],
    ["bookmark-outline", "Saved routes", actions.openSaved],
    ["download-outline", "Import GPX", actions.importFile],
  ];
  return (
    <Panel title="More" onClose={onClose}>
      {rows.map(
        ([icon, label, onPress]) =>
          onPress && (
            <Row key={label} icon={icon} label={label} onPress={onPress} />
          ),
      )}
      {actions.discard && (
        <Row
          icon="trash-outline"
          label={plan.draft.original ? "Discard changes" : "Start over"}
          danger
          onPress={actions.discard}
        />
      )}
    </Panel>
  );
}
