import { StyleSheet, Text, View } from "react-native";
import { colors, radius, size, space, type } from "@/constants/theme";
import Touchable from "./Touchable";

const hasWords = ({ label }) => label.includes(" ");

/** One choice among `options`, each `{value, label}`. */
export default function Segments({ label, options, value, onChange, style }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !options.some(hasWords) && styles.rows, style]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasWords(option) && styles.wraps,
              chosen && styles.chosen,
            ]}
          >
            <Text style={[styles.label, chosen && styles.chosenLabel]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radius.control,
  },
  // Where room is short, labels wrap between their words, or else the row does.
  wraps: { flexShrink: 1 },
  rows: { flexWrap: "wrap" },
  chosen: { borderColor: colors.primary, backgroundColor: colors.ground },
  label: { ...type.label, color: colors.muted, textAlign: "center" },
  chosenLabel: { color: colors.deep },
});
