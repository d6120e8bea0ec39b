import { StyleSheet, Text, View } from "react-native";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { radius, size, space, tones, type } from "@/constants/theme";
import Hint from "../parts/Hint";

/** The line under the figures: the first of the route's warnings, or else a tip. */
export default function RouteNote({ cautions, tip, onPress, onAvoid }) {
  const [first, ...more] = cautions;
  if (!first) return tip ? <Hint inset>{tip}</Hint> : null;
  const { color, backgroundColor } =
    tones[first.isClosure ? "danger" : "caution"];
  const offersAvoid = first.isClosure && first.isAvoidable;
  return (
    <View style={[styles.note, { backgroundColor }]}>
      <Touchable onPress={onPress} style={styles.opener}>
        <Icon name="warning-outline" size={18} color={color} />
        <Text numberOfLines={2} style={[styles.words, { color }]}>
          {first.text}
        </Text>
        {more.length > 0 && (
          <Text style={[type.label, { color }]}>+{more.length} more</Text>
        )}
        {!offersAvoid && (
          <Icon name="chevron-forward" size={16} color={color} />
        )}
      </Touchable>
      {offersAvoid && (
        <Touchable onPress={() => onAvoid(first)} style={styles.avoid}>
          <Text style={[styles.avoidText, { color }]}>Avoid</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.control,
  },
  opener: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  words: { ...type.detail, flex: 1 },
  avoid: {
    justifyContent: "center",
    paddingRight: space.md,
    minWidth: size.touch,
  },
  avoidText: { ...type.label, textDecorationLine: "underline" },
});
