import { ScrollView, StyleSheet, Text, View } from "react-native";
import Button from "@/components/shared/Button";
import { space, type } from "@/constants/theme";

/**
 * One of the planner's tools, open under the map. `pinned` stays above what
 * scrolls. With `scroll` off, the children scroll for themselves.
 */
export default function Panel({
  title,
  subtitle,
  closeLabel = "Done",
  scroll = true,
  pinned,
  onClose,
  children,
}) {
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} style={type.heading}>
            {title}
          </Text>
          {subtitle ? <Text style={type.detail}>{subtitle}</Text> : null}
        </View>
        <Button
          label={closeLabel}
          variant="secondary"
          compact
          onPress={onClose}
        />
      </View>
      {pinned && <View style={styles.body}>{pinned}</View>}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
