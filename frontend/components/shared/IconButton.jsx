import { StyleSheet } from "react-native";
import { colors, radius, shadow, size } from "@/constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `label` is what a screen reader says. `raised` is for use over a map. */
export default function IconButton({
  icon,
  color = colors.deep,
  raised,
  style,
  ...props
}) {
  return (
    <Touchable
      style={[styles.button, raised && styles.raised, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  raised: { backgroundColor: colors.ground, ...shadow.raised },
});
