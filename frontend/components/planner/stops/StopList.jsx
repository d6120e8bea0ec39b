import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { formatMinutes, legTextsOf, rideClockOf, timetableOf } from "#rules";
import { READER } from "@/config/reader";
import { size, space } from "@/constants/theme";
import ActionButtons from "../parts/ActionButtons";
import LegRow from "./LegRow";
import StopGrip from "./StopGrip";
import StopRow from "./StopRow";

/** "Leave 11:00", "12:05 to 13:05" and "Back 14:00": one for each place. */
function timeTextsOf({ timedRide, isLoop }) {
  const clock = rideClockOf(timedRide, READER);
  return timetableOf(timedRide).map(({ arriveAt, leaveAt }) => {
    if (arriveAt === null) return `Leave ${clock(leaveAt)}`;
    if (leaveAt === null)
      return `${isLoop ? "Back" : "Arrive"} ${clock(arriveAt)}`;
    return [...new Set([arriveAt, leaveAt])].map(clock).join(" to ");
  });
}

/**
 * The places in order with the legs between them, and then `children`. On a loop,
 * and while an end is missing, only the stops move.
 */
export default function StopList({ plan, actions, children }) {
  const { rows, endsAreFixed } = plan;
  const [openId, setOpenId] = useState(null);
  const movable = rows.filter(({ role }) => role === "stop" || !endsAreFixed);
  const legTexts = plan.isReady ? legTextsOf(plan.route.legs, READER) : [];
  const times = plan.isReady && plan.timedRide ? timeTextsOf(plan) : [];
  const isDayOut = plan.isLoop || rows.length > 2;

  function renderRow(row) {
    const { order, point } = row;
    const at = movable.indexOf(row);
    const moveTo = (other) =>
      at >= 0 && other ? () => actions.reorder(order, other.order) : undefined;
    return (
      <View>
        {order > 0 && plan.request && (
          <LegRow
            toName={row.name}
            texts={legTexts[order - 1]}
            legStyle={plan.style ? null : plan.legStyles[order - 1]}
            onPress={() => actions.openLeg(row)}
          />
        )}
        <StopRow
          row={
            plan.isLoop && row.role === "finish"
              ? { ...row, name: `Back to ${row.name}` }
              : row
          }
          times={times[order]}
          isOpen={point.id === openId}
          grip={at >= 0 ? <StopGrip /> : <View style={styles.noGrip} />}
          onToggle={() => setOpenId(point.id === openId ? null : point.id)}
          onUp={moveTo(movable[at - 1])}
          onDown={moveTo(movable[at + 1])}
          onPause={(minutes) => actions.setPause(row.index, minutes)}
          onRename={() => actions.openPoint(row)}
          onRemove={() => actions.remove(point.id)}
        />
      </View>
    );
  }

  function renderFixed(role) {
    const row = endsAreFixed && rows.find((row) => row.role === role);
    return row ? renderRow(row) : null;
  }

  return (
    <GestureHandlerRootView style={styles.list}>
      <ReorderableList
        data={movable}
        keyExtractor={({ point }) => String(point.id)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => renderRow(item)}
        onReorder={({ from, to }) =>
          actions.reorder(movable[from].order, movable[to].order)
        }
        ListHeaderComponent={renderFixed("start")}
        ListFooterComponent={
          <>
            {renderFixed("finish")}
            {isDayOut && plan.route && (
              <View style={styles.day}>
                <ActionButtons
                  actions={[
                    {
                      label: "Times",
                      icon: "time-outline",
                      onPress: actions.openClock,
                    },
                    {
                      label: `Make it about ${formatMinutes(plan.roomyMinutes)}`,
                      icon: "sparkles-outline",
                      onPress: actions.fillIn,
                    },
                  ]}
                />
              </View>
            )}
            {children}
          </>
        }
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  noGrip: { width: size.touch },
});
