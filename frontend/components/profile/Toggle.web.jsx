import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/constants/theme";

/** Drawn, as react-native-web's Switch would be a second control inside the row. */
export default function Toggle({ value }) {
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
  },
});
