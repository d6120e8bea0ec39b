import { StyleSheet } from "react-native";
import { colors, radius, size } from "@/constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `label` is what a screen reader says. */
export default function IconButton({
  icon,
  color = colors.deep,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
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
});
