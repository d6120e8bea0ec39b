import { StyleSheet, Text, View } from "react-native";
import { colors, space, type } from "@/constants/theme";

/** Figures side by side, each `{value, label}`. */
export default function Figures({ figures, valueStyle }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text style={[type.figure, styles.centered, valueStyle]}>
            {value}
          </Text>
          <Text style={[type.caption, styles.centered, styles.label]}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "29%",
    gap: space.xxs,
    paddingHorizontal: space.xs,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  centered: { textAlign: "center" },
  label: { color: colors.primary },
});
