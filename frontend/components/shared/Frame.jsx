import { StyleSheet, View } from "react-native";
import { colors, shadow, size } from "@/constants/theme";

/**
 * Holds a screen to a phone's width: in the middle of the window, or as a panel
 * beside a `map` that fills the rest. The children keep their state between the two.
 */
export default function Frame({ map, children }) {
  return (
    <View style={styles.window}>
      <View style={[styles.column, map && styles.panel]}>{children}</View>
      {map ? <View style={styles.map}>{map}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    backgroundColor: colors.tint,
  },
  column: {
    flex: 1,
    maxWidth: size.column,
    overflow: "hidden",
    backgroundColor: colors.ground,
    ...shadow.card,
  },
  panel: { maxWidth: size.panel, zIndex: 1, ...shadow.raised },
  map: { flex: 1 },
});
