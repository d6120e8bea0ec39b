import { StyleSheet, Text, View } from "react-native";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { colors, radius, space, type } from "@/constants/theme";
import Hint from "./Hint";

/** One of a list to choose from, with the `color` of any line that it has. `onPoint` hears a mouse come and go. */
export default function ChoiceRow({
  title,
  aside,
  detail,
  notes = [],
  isCaution,
  color,
  isTaken,
  disabled,
  onPoint,
  onPress,
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isTaken}
      disabled={disabled}
      onHoverIn={() => onPoint?.(true)}
      onHoverOut={() => onPoint?.(false)}
      onPress={onPress}
      style={[styles.row, isTaken && styles.taken]}
    >
      {color && <View style={[styles.swatch, { backgroundColor: color }]} />}
      <View style={styles.words}>
        <View style={styles.titles}>
          <Text style={[styles.title, isCaution && styles.caution]}>
            {title}
          </Text>
          {aside ? <Text style={type.detail}>{aside}</Text> : null}
        </View>
        {detail ? (
          <Text numberOfLines={2} style={type.detail}>
            {detail}
          </Text>
        ) : null}
        {notes.filter(Boolean).map((note) => (
          <Hint key={note}>{note}</Hint>
        ))}
      </View>
      <Icon
        name={isTaken ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        color={isTaken ? colors.primary : colors.muted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + 2,
    borderRadius: radius.control,
  },
  taken: { backgroundColor: colors.tint },
  swatch: { width: 5, alignSelf: "stretch", borderRadius: radius.round },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.sm,
  },
  title: { ...type.strong, flexShrink: 1 },
  caution: { color: colors.cautionText },
  words: { flex: 1 },
});
