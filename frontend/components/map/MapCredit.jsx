import { StyleSheet, Text } from "react-native";
import { MAP_CREDIT } from "#rules";
import { colors } from "@/constants/theme";

export default function MapCredit({ region, bottom }) {
  return (
    <Text style={[styles.credit, { bottom }]} maxFontSizeMultiplier={1.2}>
      {region?.sample ? `Sample region\n${MAP_CREDIT}` : MAP_CREDIT}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    left: 6,
    marginBottom: 3,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 4,
    overflow: "hidden",
    fontSize: 10,
    color: colors.slate,
    backgroundColor: `${colors.ground}cc`,
    pointerEvents: "none",
  },
});
