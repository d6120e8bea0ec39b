import { StyleSheet, View } from "react-native";
import Icon from "@/components/shared/Icon";
import { colors, radius, tones } from "@/constants/theme";
import BadgeTarget from "./BadgeTarget";

const SIDE = 26;
/** Out to the tile's rounded corners. */
export const SPOT_RADIUS = 15;

/** Something beside the route that is not one of its points: a café, say. */
export default function SpotBadge({ spot, selected = false }) {
  const { icon, tone = "caution" } = spot;
  const { color } = tones[tone];
  return (
    <BadgeTarget>
      <View
        style={[
          styles.tile,
          { borderColor: colors[tone] },
          selected && [styles.selected, { backgroundColor: color }],
        ]}
      >
        <Icon name={icon} size={16} color={selected ? colors.ground : color} />
      </View>
    </BadgeTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIDE,
    height: SIDE,
    borderRadius: radius.control,
    borderWidth: 1.5,
    backgroundColor: colors.ground,
    alignItems: "center",
    justifyContent: "center",
  },
  selected: { borderColor: colors.ground, transform: [{ scale: 1.25 }] },
});
