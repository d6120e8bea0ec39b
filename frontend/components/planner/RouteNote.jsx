import { StyleSheet, Text, View } from "react-native";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { colors, radius, size, space, type } from "@/constants/theme";

/** The line under the figures: the first of the route's warnings, or else a tip. */
export default function RouteNote({ cautions, tip, onPress }) {
  const [first, ...more] = cautions;
  if (!first) {
    return tip ? <Text style={styles.tip}>{tip}</Text> : null;
  }
  const [color, backgroundColor] = first.isClosure
    ? [colors.dangerText, colors.dangerTint]
    : [colors.cautionText, colors.cautionTint];
  return (
    <Touchable onPress={onPress} style={[styles.note, { backgroundColor }]}>
      <Icon name="warning-outline" size={18} color={color} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={[type.detail, { color }]}>
          {first.text}
        </Text>
      </View>
      {more.length > 0 && (
        <Text style={[type.label, { color }]}>+{more.length} more</Text>
      )}
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  tip: {
    ...type.caption,
    fontWeight: "400",
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
