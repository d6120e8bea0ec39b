import { Pressable, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import Icon from "@/components/shared/Icon";
import { colors, size } from "@/constants/theme";

/** Drags its row. Keyboards and screen readers use the row's buttons instead. */
export default function StopGrip() {
  const drag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="stop-grip"
      onPressIn={drag}
      style={styles.grip}
    >
      <Icon name="reorder-two-outline" size={24} color={colors.muted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    touchAction: "none",
  },
});
