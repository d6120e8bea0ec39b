import { StyleSheet, View } from "react-native";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, shadow, size, space } from "@/constants/theme";

export const MAP_BUTTONS_HEIGHT = size.touch - space.sm;

/** `buttons` are IconButton's props, and one with no `onPress` is disabled. */
export default function MapButtons({ buttons }) {
  return (
    <View style={styles.pill}>
      {buttons.map((button) => (
        <IconButton key={button.label} disabled={!button.onPress} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-end",
    flexDirection: "row",
    margin: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
    pointerEvents: "auto",
    ...shadow.raised,
  },
});
