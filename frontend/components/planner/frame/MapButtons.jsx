import { StyleSheet, View } from "react-native";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, shadow, size, space } from "@/constants/theme";

export const MAP_BUTTONS_HEIGHT = size.touch - space.sm;

/** Undo, Redo and the camera's button, which float over the map. */
export default function MapButtons({ plan, actions }) {
  const buttons = [
    ["arrow-undo-outline", "Undo", actions.undo],
    ["arrow-redo-outline", "Redo", actions.redo],
    plan.route
      ? ["scan-outline", "Show the whole route", actions.showPlan]
      : ["locate-outline", "Show where I am", actions.locate],
  ];
  return (
    <View style={styles.pill}>
      {buttons.map(([icon, label, onPress]) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          disabled={!onPress}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-end",
    flexDirection: "row",
    margin: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
    pointerEvents: "auto",
    ...shadow.raised,
  },
});
