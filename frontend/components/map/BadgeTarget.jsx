import { StyleSheet, View } from "react-native";
import { size } from "@/constants/theme";

/**
 * A thumb-sized box with a badge in its middle. Apple Maps sizes a marker from
 * its first view, so React Native must not flatten this one away.
 */
export default function BadgeTarget({ style, children }) {
  return (
    <View collapsable={false} style={[styles.target, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
