import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";

/** A chevron on the line. The map never rotates, so north is up. */
export default function DirectionArrow({ bearing, color }) {
  const transform = [{ rotate: `${bearing}deg` }];
  return (
    <View style={[styles.disc, { backgroundColor: color, transform }]}>
      <View style={styles.chevron} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 14,
    height: 14,
    borderRadius: 7,
    alignItems: "center",
    justifyContent: "center",
  },
  chevron: {
    width: 6.5,
    height: 6.5,
    marginTop: 2.5,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderColor: colors.ground,
    transform: [{ rotate: "45deg" }],
  },
});
