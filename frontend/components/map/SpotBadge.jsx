import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";
import Icon from "@/components/shared/Icon";

/** Something beside the route that is not one of its points: a café, say. */
export default function SpotBadge({ spot, selected = false }) {
  return (
    <View style={styles.target}>
      <View style={[styles.tile, selected && styles.selected]}>
        <Icon
          name={spot.icon}
          size={16}
          color={selected ? colors.ground : colors.cautionText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
  },
  tile: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.caution,
    backgroundColor: colors.ground,
    alignItems: "center",
    justifyContent: "center",
  },
  selected: {
    backgroundColor: colors.cautionText,
    borderColor: colors.ground,
    transform: [{ scale: 1.25 }],
  },
});
