import { StyleSheet, Text, View } from "react-native";
import { PURPOSE_LABELS, formatMinutes } from "#rules";
import PointBadge from "@/components/map/PointBadge";
import IconButton from "@/components/shared/IconButton";
import Touchable from "@/components/shared/Touchable";
import { colors, size, space, type } from "@/constants/theme";
import PauseStepper from "./PauseStepper";
import { dotted, movedText } from "../routeWords";

/** The pause is left out where the row's times, or its stepper, already show it. */
function detailOf({ role, point, address }, hidesPause) {
  const { purpose, pauseMinutes } = role === "stop" ? point : {};
  return dotted(
    PURPOSE_LABELS[purpose],
    !hidesPause && pauseMinutes && `${formatMinutes(pauseMinutes)} pause`,
    address,
  );
}

/** A place in the list. Opened, it shows its pause and the buttons that move it. */
export default function StopRow({
  row,
  times,
  isOpen,
  grip,
  onToggle,
  onUp,
  onDown,
  onPause,
  onRename,
  onRemove,
}) {
  const { name, marker, role, fault, offMeters, point } = row;
  const detail =
    fault ??
    (offMeters ? movedText(offMeters) : detailOf(row, isOpen || times));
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
            {detail || times ? (
              <Text
                numberOfLines={isOpen || fault || offMeters ? 3 : 1}
                style={[
                  type.detail,
                  offMeters && styles.moved,
                  fault && styles.fault,
                ]}
              >
                {times ? <Text style={styles.times}>{times}</Text> : null}
                {times && detail ? " · " : ""}
                {detail}
              </Text>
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
    minHeight: size.control,
    paddingVertical: space.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  words: { flex: 1 },
  times: { fontWeight: "600", color: colors.deep },
  moved: { color: colors.cautionText },
  fault: { color: colors.dangerText },
  tools: { flexDirection: "row", flexWrap: "wrap", paddingBottom: space.sm },
  pause: { flexGrow: 1, alignItems: "flex-start", paddingLeft: space.xs },
});
