import { StyleSheet, Text, View } from "react-native";
import { colors, shrinking, space, type } from "@/constants/theme";
import Icon from "./Icon";

/** A short line of text behind a small icon. */
export default function Fact({ icon, text, style }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color={colors.muted} style={styles.icon} />
      <Text style={[styles.text, style]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: space.xs },
  icon: { marginTop: space.xxs },
  text: { ...type.detail, ...shrinking },
});
