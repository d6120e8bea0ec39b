import Row from "@/components/shared/Row";
import Panel from "../parts/Panel";

/** The rarer actions. One that makes no sense just now is left out. */
export default function MorePanel({ isEdit, actions, onClose }) {
  const reverse = () => {
    actions.reverse();
    onClose();
  };
  const rows = [
    ["sparkles-outline", "Suggest a loop", actions.openLoops],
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
          label={isEdit ? "Discard changes" : "Start over"}
          danger
          onPress={actions.discard}
        />
      )}
    </Panel>
  );
}
