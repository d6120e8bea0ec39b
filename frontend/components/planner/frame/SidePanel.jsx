import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "@/constants/theme";

/** A wide window's panel: the search at its `top`, the figures at its `foot`, and a list between. */
export default function SidePanel({ top, foot, children }) {
  const safe = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        { paddingTop: safe.top + space.xs, paddingBottom: safe.bottom },
      ]}
    >
      {top}
      <View style={styles.middle}>{children}</View>
      {foot}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  middle: {
    flex: 1,
    overflow: "hidden",
    marginTop: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
