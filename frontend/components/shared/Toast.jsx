import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";
import { colors, radius, shadow, space, tones, type } from "@/constants/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

const BRIEF_MS = 4000;
const NOTICE_MS = 10_000;

const ICONS = {
  info: "notifications-outline",
  success: "checkmark-circle-outline",
  danger: "alert-circle-outline",
};

/** A passing message. One about a ride stays longer, and opens that ride. */
export default function Toast({ toast, onOpen, onHide }) {
  const { id, title, text, rideId, tone = "info" } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      [title, text].filter(Boolean).join(". "),
    );
    const timer = setTimeout(() => onHide(id), rideId ? NOTICE_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [id, title, text, rideId, onHide]);

  function open() {
    onHide(id);
    if (rideId) onOpen(toast);
  }

  return (
    <View role="alert" style={styles.toast}>
      <Touchable onPress={open} style={styles.message}>
        <Icon
          name={ICONS[tone]}
          size={22}
          color={tones[tone].backgroundColor}
        />
        <View style={styles.words}>
          {title ? (
            <Text numberOfLines={2} style={[type.label, styles.ink]}>
              {title}
            </Text>
          ) : null}
          <Text style={[type.detail, styles.ink]}>{text}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss"
        color={colors.border}
        onPress={() => onHide(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: colors.slate,
    ...shadow.raised,
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1 },
  ink: { color: colors.ground },
});
