import { StyleSheet, Text, View } from "react-native";
import { formatDuration } from "#rules";
import PointBadge from "@/components/map/PointBadge";
import IconButton from "@/components/shared/IconButton";
import Touchable from "@/components/shared/Touchable";
import { colors, space, type } from "@/constants/theme";
import PauseStepper from "./PauseStepper";
import { lengthText } from "./routeWords";

/** An open row's pause is in its stepper, which must not move under the thumb. */
function detailOf({ role, leg, point }, isOpen) {
  if (role === "start") return "Start";
  const pause = role === "stop" && !isOpen && point.pauseMinutes;
  return [
    leg && lengthText(leg),
    pause && `${formatDuration(pause * 60)} pause`,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** A place in the list. Opened, it shows its pause and the buttons that move it. */
export default function StopRow({
  row,
  isOpen,
  grip,
  onToggle,
  onUp,
  onDown,
  onPause,
  onRename,
  onRemove,
}) {
  const { name, marker, role, fault, point } = row;
  const detail = fault ?? detailOf(row, isOpen);
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.row, isOpen && styles.open]}
    >
      <View style={styles.line}>
        <Touchable
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.place}
        >
          <PointBadge marker={marker} />
          <View style={styles.words}>
            <Text numberOfLines={1} style={type.strong}>
              {name}
            </Text>
            {detail ? (
              <Text style={[type.detail, fault && styles.fault]}>{detail}</Text>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          color={colors.muted}
          onPress={onRemove}
        />
        {grip}
      </View>
      {isOpen && (
        <View style={styles.tools}>
          <View style={styles.pause}>
            {role === "stop" && (
              <PauseStepper
                name={name}
                minutes={point.pauseMinutes}
                onChange={onPause}
              />
            )}
          </View>
          <IconButton icon="pencil-outline" label="Rename" onPress={onRename} />
          <IconButton
            icon="arrow-up-outline"
            label="Move up"
            disabled={!onUp}
            onPress={onUp}
          />
          <IconButton
            icon="arrow-down-outline"
            label="Move down"
            disabled={!onDown}
            onPress={onDown}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, backgroundColor: colors.ground },
  open: { backgroundColor: colors.tint },
  line: { flexDirection: "row", alignItems: "center" },
  place: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  words: { flex: 1 },
  fault: { color: colors.dangerText },
  tools: { flexDirection: "row", flexWrap: "wrap", paddingBottom: space.sm },
  pause: { flexGrow: 1, alignItems: "flex-start", paddingLeft: space.xs },
});
