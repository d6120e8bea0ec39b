import { useState } from "react";
import { StyleSheet, Text, TextInput, View } from "react-native";
import { colors, radius, size, space, type } from "@/constants/theme";

/** A labelled input. Its error takes the place of its hint. */
export default function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden style={type.label}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : hint ? (
        <Text style={type.detail}>{hint}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: size.control,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.control,
    outlineStyle: "solid",
    outlineWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
    fontSize: type.body.fontSize,
  },
  multiline: { minHeight: 2 * size.control, textAlignVertical: "top" },
  focused: { borderColor: colors.primary, backgroundColor: colors.ground },
  invalid: { borderColor: colors.danger },
  error: { ...type.detail, color: colors.dangerText },
});
