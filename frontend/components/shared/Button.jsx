import { ActivityIndicator, StyleSheet, Text } from "react-native";
import {
  colors,
  radius,
  shrinking,
  size,
  space,
  type,
} from "@/constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { ink: colors.ground, backgroundColor: colors.deep },
  secondary: { ink: colors.deep, backgroundColor: colors.tint },
  danger: { ink: colors.dangerText, backgroundColor: colors.dangerTint },
  quiet: { ink: colors.deep },
  quietDanger: { ink: colors.dangerText },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  compact,
  loading,
  disabled,
  style,
  ...props
}) {
  const { ink, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text
        style={[
          compact ? type.label : type.button,
          styles.label,
          { color: ink },
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { ...shrinking, textAlign: "center" },
});
