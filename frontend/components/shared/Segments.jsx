import { StyleSheet, Text, View } from "react-native";
import { colors, radius, size, space, type } from "@/constants/theme";
import Touchable from "./Touchable";

/** One choice among `options`, each `{value, label}`. */
export default function Segments({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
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
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.ground },
  label: { ...type.label, color: colors.muted, textAlign: "center" },
  chosenLabel: { color: colors.deep },
});
