import { StyleSheet, Text, View } from "react-native";
import { colors } from "@/constants/theme";

/** One marker of a drawing, in the middle of a thumb-sized target. */
export default function PointBadge({ marker, selected = false }) {
  const { kind, label, color, faulty } = marker;
  return (
    <View style={[styles.target, selected && styles.selected]}>
      {kind === "shaping" && !faulty ? (
        <View style={[styles.disc, styles.shaping, { borderColor: color }]} />
      ) : (
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Text style={styles.label} allowFontScaling={false}>
            {faulty ? "!" : label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center",
  },
  selected: { backgroundColor: `${colors.primary}40` },
  disc: {
    width: 30,
    height: 30,
    borderRadius: 15,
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
