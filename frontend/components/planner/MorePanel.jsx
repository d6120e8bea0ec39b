import Row from "@/components/shared/Row";
import Panel from "./Panel";

/** The rarer actions. One without a handler is left out. */
export default function MorePanel({
  isEdit,
  onBackToStart,
  onReverse,
  onImport,
  onDiscard,
  onClose,
}) {
  return (
    <Panel title="More" onClose={onClose}>
      {onBackToStart && (
        <Row
          icon="repeat-outline"
          label="Back to start"
          onPress={onBackToStart}
        />
      )}
      {onReverse && (
        <Row
          icon="swap-vertical-outline"
          label="Reverse the route"
          onPress={() => {
            onReverse();
            onClose();
          }}
        />
      )}
      <Row icon="download-outline" label="Import GPX" onPress={onImport} />
      {onDiscard && (
        <Row
          icon="trash-outline"
          label={isEdit ? "Discard changes" : "Start over"}
          danger
          onPress={onDiscard}
        />
      )}
    </Panel>
  );
}
