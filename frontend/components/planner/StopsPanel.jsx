import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { size, space, type } from "@/constants/theme";
import Panel from "./Panel";
import StopGrip from "./StopGrip";
import StopRow from "./StopRow";

/** The places in order. With `endsAreFixed`, as on a loop, only the stops move. */
export default function StopsPanel({
  rows,
  subtitle,
  endsAreFixed,
  onReorder,
  onPause,
  onRename,
  onRemove,
  onClose,
}) {
  const [openId, setOpenId] = useState(null);
  const movable = rows.filter(({ role }) => role === "stop" || !endsAreFixed);

  function renderRow(row) {
    const at = movable.indexOf(row);
    const moveTo = (other) =>
      at >= 0 && other ? () => onReorder(row.order, other.order) : undefined;
    const { id } = row.point;
    return (
      <StopRow
        row={row}
        isOpen={id === openId}
        grip={at >= 0 ? <StopGrip /> : <View style={styles.noGrip} />}
        onToggle={() => setOpenId(id === openId ? null : id)}
        onUp={moveTo(movable[at - 1])}
        onDown={moveTo(movable[at + 1])}
        onPause={(minutes) => onPause(row.index, minutes)}
        onRename={() => onRename(row)}
        onRemove={() => onRemove(row.index)}
      />
    );
  }

  function renderFixed(role) {
    const row = endsAreFixed && rows.find((row) => row.role === role);
    return row ? renderRow(row) : null;
  }

  return (
    <Panel title="Stops" subtitle={subtitle} scroll={false} onClose={onClose}>
      <GestureHandlerRootView style={styles.list}>
        <ReorderableList
          data={movable}
          keyExtractor={({ point }) => String(point.id)}
          renderItem={({ item }) => renderRow(item)}
          onReorder={({ from, to }) =>
            onReorder(movable[from].order, movable[to].order)
          }
          ListHeaderComponent={renderFixed("start")}
          ListFooterComponent={
            <>
              {renderFixed("finish")}
              <Text style={styles.tip}>
                Tap a stop to give it a pause, rename it or move it.
              </Text>
            </>
          }
        />
      </GestureHandlerRootView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  noGrip: { width: size.touch },
  tip: {
    ...type.caption,
    fontWeight: "400",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
