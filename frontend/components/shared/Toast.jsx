import { useEffect } from "react";
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  Text,
  View,
  useWindowDimensions,
} from "react-native";
import {
  colors,
  radius,
  shadow,
  size,
  space,
  tones,
  type,
} from "@/constants/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

const BRIEF_MS = 4000;
const NOTICE_MS = 10_000;
const MS_A_LETTER = 60;
const MOST_OF_WINDOW = 0.4;

const ICONS = {
  info: "notifications-outline",
  success: "checkmark-circle-outline",
  danger: "alert-circle-outline",
};

/**
 * A passing message, which stays long enough to be read. A notice's opens its ride.
 * An `action`, `{label, onPress}`, is offered beside it.
 */
export default function Toast({ toast, onShown, onOpen, onHide }) {
  const { title, text, tone = "info", action } = toast;
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;

  useEffect(() => {
    const words = [toast.title, toast.text].filter(Boolean).join(". ");
    AccessibilityInfo.announceForAccessibility(words);
    onShown(toast);
    const timer = setTimeout(
      () => onHide(toast),
      Math.max(
        toast.notice || toast.action ? NOTICE_MS : BRIEF_MS,
        words.length * MS_A_LETTER,
      ),
    );
    return () => clearTimeout(timer);
  }, [toast, onShown, onHide]);

  function open() {
    onHide(toast);
    onOpen(toast);
  }

  function act() {
    onHide(toast);
    action.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <ScrollView style={{ maxHeight }}>
        <Touchable onPress={open} style={styles.message}>
          <Icon name={ICONS[tone]} color={tones[tone].backgroundColor} />
          <View style={styles.words}>
            {title ? (
              <Text style={[type.label, styles.ink]}>{title}</Text>
            ) : null}
            {text.split("\n").map((line, index) => (
              <Text key={index} style={[type.detail, styles.ink]}>
                {line}
              </Text>
            ))}
          </View>
        </Touchable>
      </ScrollView>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text style={[type.label, styles.ink, styles.actionLabel]}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        color={colors.border}
        onPress={() => onHide(toast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    borderRadius: radius.card,
    backgroundColor: colors.slate,
    ...shadow.raised,
  },
  message: {
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1, gap: space.xs },
  action: {
    justifyContent: "center",
    minWidth: size.touch,
    paddingLeft: space.md,
  },
  actionLabel: { textDecorationLine: "underline" },
  ink: { color: colors.ground },
});
