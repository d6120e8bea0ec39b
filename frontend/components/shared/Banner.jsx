import { StyleSheet, Text, View } from "react-native";
import { radius, size, space, tones, type } from "@/constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const ICONS = {
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  caution: "warning-outline",
  danger: "alert-circle-outline",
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
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? ICONS[tone]} color={color} />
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
