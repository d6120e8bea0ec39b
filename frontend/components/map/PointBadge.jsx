import { StyleSheet, Text, View } from "react-native";
import { MARKER_RADIUS } from "#rules";
import { colors } from "@/constants/theme";
import BadgeTarget from "./BadgeTarget";

/** One marker of a drawing, in the middle of a thumb-sized target. */
export default function PointBadge({ marker, selected = false }) {
  const { kind, label, color, faulty } = marker;
  return (
    <BadgeTarget style={selected && styles.selected}>
      {kind === "shaping" && !faulty ? (
        <View style={[styles.disc, styles.shaping, { borderColor: color }]} />
      ) : (
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Text style={styles.label} allowFontScaling={false}>
            {faulty ? "!" : label}
          </Text>
        </View>
      )}
    </BadgeTarget>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: `${colors.primary}40` },
  disc: {
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderRadius: MARKER_RADIUS,
    borderWidth: 2.5,
    borderColor: colors.ground,
    alignItems: "center",
    justifyContent: "center",
    boxShadow: `0 1px 3px ${colors.slate}66`,
  },
  shaping: {
    width: 17,
    height: 17,
    borderWidth: 3.5,
    backgroundColor: colors.ground,
  },
  label: {
    color: colors.ground,
    fontSize: 14,
    fontWeight: "700",
    userSelect: "none",
  },
});
