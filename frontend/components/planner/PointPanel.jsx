import { StyleSheet, Text, View } from "react-native";
import { roleOf } from "@/components/map/canvasLook";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import { space, type } from "@/constants/theme";
import NameField from "./NameField";
import Panel from "./Panel";
import PauseRow from "./PauseRow";
import { lengthText } from "./routeWords";

/** One marker's tools. `row` is its row among the places; a shaping point has none. */
export default function PointPanel({
  marker,
  row,
  fault,
  isRenaming,
  onRename,
  onPause,
  onToggleShaping,
  onMakeDestination,
  onRemove,
  onClose,
}) {
  const isStop = row?.role === "stop";
  const action = (label, onPress, variant = "secondary") => (
    <Button
      label={label}
      variant={variant}
      compact
      style={styles.action}
      onPress={onPress}
    />
  );
  return (
    <Panel
      title={roleOf(marker)}
      subtitle={row?.leg && `${lengthText(row.leg)} to get here`}
      onClose={onClose}
    >
      {fault && (
        <Banner tone="danger" text={`${fault}. Drag it, or remove it.`} />
      )}
      {row ? (
        <NameField name={row.name} autoFocus={isRenaming} onRename={onRename} />
      ) : (
        <Text style={type.detail}>
          Drag it onto the road you want. The group does not stop here.
        </Text>
      )}
      {isStop && <PauseRow label="Pause" row={row} onChange={onPause} />}
      <View style={styles.actions}>
        {!row && action("Make it a stop", onToggleShaping)}
        {isStop && action("Ride through", onToggleShaping)}
        {isStop && onMakeDestination && action("End here", onMakeDestination)}
        {action("Remove", onRemove, "danger")}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
