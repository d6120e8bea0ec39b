import { StyleSheet, Text, View } from "react-native";
import { colors, radius, size, space, type } from "@/constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const TONES = {
  info: [colors.deep, colors.tint, "information-circle-outline"],
  success: [colors.success, colors.successTint, "checkmark-circle-outline"],
  caution: [colors.cautionText, colors.cautionTint, "warning-outline"],
  danger: [colors.dangerText, colors.dangerTint, "alert-circle-outline"],
};

export default function Banner({
  tone = "info",
  icon,
  title,
  text,
  actionLabel,
  onAction,
  style,
}) {
  const [color, backgroundColor, toneIcon] = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.words}>
        {title ? <Text style={[type.label, { color }]}>{title}</Text> : null}
        {text ? <Text style={[type.detail, { color }]}>{text}</Text> : null}
      </View>
      {actionLabel ? (
        <Touchable onPress={onAction} style={styles.action}>
          <Text style={[type.label, styles.actionLabel, { color }]}>
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
