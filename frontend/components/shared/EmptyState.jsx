import { StyleSheet, Text, View } from "react-native";
import { space, type } from "@/constants/theme";
import Button from "./Button";
import Emblem from "./Emblem";

/** Says why there is nothing to show, and what to do next. */
export default function EmptyState({
  icon,
  title,
  text,
  actionLabel,
  busy,
  onAction,
  children,
}) {
  return (
    <View style={styles.state}>
      <Emblem icon={icon} />
      <Text
        role="heading"
        aria-level={2}
        style={[type.heading, styles.centered]}
      >
        {title}
      </Text>
      <Text style={[type.detail, styles.centered]}>{text}</Text>
      <View style={styles.actions}>
        <Button label={actionLabel} loading={busy} onPress={() => onAction()} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.xl,
  },
  centered: { textAlign: "center" },
  actions: { alignSelf: "stretch", gap: space.xs, marginTop: space.md },
});
