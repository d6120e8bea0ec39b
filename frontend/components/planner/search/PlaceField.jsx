import { useEffect, useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Icon from "@/components/shared/Icon";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, size, space, type } from "@/constants/theme";

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** A row of the From/To box. It shows `name`, or `query` while it is searching. */
export default function PlaceField({
  label,
  name,
  query,
  color,
  onFocus,
  onChange,
  onSubmit,
  onArrow,
  onClear,
}) {
  const input = useRef(null);
  const isActive = query !== null;
  const value = query ?? name ?? "";

  useEffect(() => {
    if (isActive) input.current.focus();
    else input.current.blur();
  }, [isActive]);

  function handleKey(event) {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    onArrow(step);
  }

  return (
    <View style={[styles.row, isActive && styles.active]}>
      <Icon name="location-outline" color={color} />
      <TextInput
        ref={input}
        aria-label={label}
        value={value}
        placeholder={name ?? label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        onFocus={isActive ? undefined : onFocus}
        onChangeText={onChange}
        onKeyPress={handleKey}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={`Clear ${label}`}
          color={colors.muted}
          onPress={isActive ? () => onChange("") : onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  active: {
    backgroundColor: colors.ground,
    boxShadow: `inset 0 0 0 2px ${colors.primary}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: space.xxs,
    color: colors.text,
    fontSize: type.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
    textOverflow: "ellipsis",
  },
});
