import { StyleSheet, Text, View } from "react-native";
import { colors, shadow } from "@/constants/theme";
import BadgeTarget from "./BadgeTarget";

const RADIUS = 13;
const LETTER_WIDTH = 7.2;
const MAX_WIDTH = 200;

/** The pill's size is set from its text, so that it is known before it is drawn. */
export function choiceShapeOf({ label }) {
  const width = Math.min(MAX_WIDTH, label.length * LETTER_WIDTH + 22);
  return { radius: RADIUS, stretch: Math.ceil(width / 2) - RADIUS };
}

/** A choice's label, in its line's colour. */
export default function ChoiceBadge({ choice }) {
  const { label, color, selected } = choice;
  const width = 2 * (RADIUS + choiceShapeOf(choice).stretch);
  const [ink, backgroundColor] = selected
    ? [colors.ground, color]
    : [color, colors.ground];
  return (
    <BadgeTarget>
      <View style={[styles.pill, { width, backgroundColor, borderColor: ink }]}>
        <Text
          style={[styles.label, { color: ink }]}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
    </BadgeTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    justifyContent: "center",
    ...shadow.raised,
  },
  label: {
    fontSize: 12.5,
    fontWeight: "700",
    textAlign: "center",
    userSelect: "none",
  },
});
