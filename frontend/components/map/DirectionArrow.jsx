import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";

const triangle = (side, color, top) => ({
  position: "absolute",
  top,
  borderLeftWidth: side / 2,
  borderRightWidth: side / 2,
  borderBottomWidth: side,
  borderLeftColor: "transparent",
  borderRightColor: "transparent",
  borderBottomColor: color,
});

/**
 * An arrowhead on the line. The map never rotates, so north is up. Apple Maps
 * sizes a marker from the frame of its first view, so that one is not turned.
 */
export default function DirectionArrow({ bearing }) {
  const transform = [{ rotate: `${bearing}deg` }];
  return (
    <View collapsable={false} style={styles.box}>
      <View style={[styles.box, { transform }]}>
        <View style={styles.outline} />
        <View style={styles.head} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 22, height: 22, alignItems: "center" },
  outline: triangle(16, colors.ground, 1),
  head: triangle(11.5, colors.deep, 4),
});
