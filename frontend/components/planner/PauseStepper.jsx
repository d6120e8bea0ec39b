import { StyleSheet, Text, View } from "react-native";
import { LIMITS, formatDuration } from "#rules";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, type } from "@/constants/theme";

const STEPS = [
  ...[0, 5, 10, 15, 20, 30, 45, 60, 75, 90, 120, 150],
  ...Array.from(
    { length: LIMITS.pauseMinutes / 60 - 2 },
    (_, i) => 60 * (i + 3),
  ),
];

export default function PauseStepper({ name, minutes = 0, onChange }) {
  const shorter = STEPS.filter((step) => step < minutes).pop();
  const longer = STEPS.find((step) => step > minutes);
  return (
    <View role="group" aria-label={`Pause at ${name}`} style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Shorter pause"
        disabled={shorter === undefined}
        onPress={() => onChange(shorter)}
      />
      <Text aria-live="polite" style={styles.value}>
        {minutes > 0 ? formatDuration(minutes * 60) : "No pause"}
      </Text>
      <IconButton
        icon="add"
        label="Longer pause"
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
