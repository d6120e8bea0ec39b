import { StyleSheet, Text, View } from "react-native";
import { colors, size, space, type } from "@/constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** An icon, a label over its detail, and `children` at the far end. */
export default function Row({
  icon,
  label,
  detail,
  danger,
  onPress,
  children,
  ...props
}) {
  const Frame = onPress || props.href ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row} {...props}>
      <Icon name={icon} color={danger ? colors.dangerText : colors.primary} />
      <View style={styles.words}>
        <Text style={[type.body, danger && styles.danger]}>{label}</Text>
        {detail ? <Text style={type.detail}>{detail}</Text> : null}
      </View>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  danger: { color: colors.dangerText },
});
