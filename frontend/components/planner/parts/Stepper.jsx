import { StyleSheet, Text, View } from "react-native";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, type } from "@/constants/theme";

/** Steps a `value`, shown as `text`, through rising `steps`. `noun` names its buttons. */
export default function Stepper({ label, noun, steps, value, text, onChange }) {
  const shorter = steps.filter((step) => step < value).pop();
  const longer = steps.find((step) => step > value);
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Shorter ${noun}`}
        disabled={shorter === undefined}
        onPress={() => onChange(shorter)}
      />
      <Text aria-live="polite" style={styles.value}>
        {text}
      </Text>
      <IconButton
        icon="add"
        label={`Longer ${noun}`}
        disabled={longer === undefined}
        onPress={() => onChange(longer)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  value: { ...type.label, minWidth: 72, textAlign: "center" },
});
