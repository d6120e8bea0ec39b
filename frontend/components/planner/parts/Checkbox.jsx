import { StyleSheet, Text } from "react-native";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { size, space, type } from "@/constants/theme";

/** `label` is for screen readers, where `text` alone says too little. */
export default function Checkbox({ text, label, isOn, onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.box}
    >
      <Icon name={isOn ? "checkbox" : "square-outline"} size={24} />
      <Text style={styles.text}>{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    maxWidth: "100%",
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  text: { ...type.body, flexShrink: 1 },
});
