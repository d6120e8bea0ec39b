import { ScrollView, StyleSheet, Text, View } from "react-native";
import Button from "@/components/shared/Button";
import IconButton from "@/components/shared/IconButton";
import { colors, space, type } from "@/constants/theme";

/**
 * One of the planner's tools. `pinned` stays above what scrolls and `footer` below
 * it. That goes back to its top when `scrollKey` changes. With `scroll` off, the
 * children scroll for themselves. With `closeLabel` null, a cross closes it.
 */
export default function Panel({
  title,
  subtitle,
  closeLabel = "Done",
  scroll = true,
  scrollKey,
  pinned,
  footer,
  onClose,
  children,
}) {
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={2}
            numberOfLines={2}
            style={type.heading}
          >
            {title}
          </Text>
          {subtitle ? <Text style={type.detail}>{subtitle}</Text> : null}
        </View>
        {closeLabel ? (
          <Button
            label={closeLabel}
            variant="secondary"
            compact
            onPress={onClose}
          />
        ) : (
          <IconButton
            icon="close"
            label="Close"
            color={colors.muted}
            style={styles.cross}
            onPress={onClose}
          />
        )}
      </View>
      {pinned && <View style={styles.body}>{pinned}</View>}
      {scroll ? (
        <ScrollView
          key={scrollKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.body, styles.footer]}>{footer}</View>}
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
  footer: {
    paddingTop: space.sm,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  cross: { marginRight: -space.sm },
  titles: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
